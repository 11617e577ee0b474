"""Array helpers and procedural textures. Colours are linear float32 RGB; white paper is 1."""

import colorsys
import string

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float32]

DISPLAY_GAMMA = 2.2


def to_float_array(values: ArrayLike) -> FloatArray:
    return np.asarray(values, dtype=np.float32)


def blur_image(image: FloatArray, sigma: float) -> FloatArray:
    return to_float_array(cv2.GaussianBlur(image, (0, 0), max(sigma, 0.05)))


def shift_image(image: FloatArray, offset_x: float, offset_y: float) -> FloatArray:
    matrix = to_float_array([[1, 0, offset_x], [0, 1, offset_y]])
    return to_float_array(cv2.warpAffine(image, matrix, (image.shape[1], image.shape[0])))


def remap_image(image: FloatArray, map_x: FloatArray, map_y: FloatArray) -> FloatArray:
    return to_float_array(
        cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    )


def tint_mask(mask: FloatArray, colour: ArrayLike = (1, 1, 1)) -> FloatArray:
    """Return `mask[..., None] * colour`, which NumPy computes several times more slowly."""
    return to_float_array(cv2.merge([mask * channel for channel in to_float_array(colour)]))


def tint_image(image: FloatArray, colour: ArrayLike) -> FloatArray:
    """Return `image * colour`, which NumPy computes several times more slowly."""
    return to_float_array(cv2.transform(image, np.diag(to_float_array(colour))))


def fill_image(shape: tuple[int, ...], colour: ArrayLike) -> FloatArray:
    return tint_mask(np.ones(shape[:2], np.float32), colour)


def blend_images(bottom: FloatArray, top: FloatArray, alpha: FloatArray) -> FloatArray:
    """`bottom` and `top` are each an image or one colour."""
    bottom, top = (
        fill_image(alpha.shape, layer) if layer.ndim == 1 else layer for layer in (bottom, top)
    )
    return to_float_array(bottom + (top - bottom) * tint_mask(alpha))


def create_coordinate_grid(height: int, width: int) -> tuple[FloatArray, FloatArray]:
    x, y = np.meshgrid(np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32))
    return x, y


def compute_segment_distance(
    shape: tuple[int, ...], start: FloatArray, end: FloatArray
) -> FloatArray:
    """Return each pixel's distance from the line segment between `start` and `end`."""
    x, y = create_coordinate_grid(*shape[:2])
    x, y, axis = x - float(start[0]), y - float(start[1]), to_float_array(end - start)
    along = np.clip((x * axis[0] + y * axis[1]) / (axis @ axis + 1e-3), 0, 1)
    return to_float_array(cv2.magnitude(x - along * axis[0], y - along * axis[1]))


def sample_log_uniform(rng: Generator, minimum: float, maximum: float) -> float:
    return float(minimum * (maximum / minimum) ** rng.random())


def sample_noise(rng: Generator, shape: tuple[int, ...], cell_count: int) -> FloatArray:
    """Return smooth noise with about `cell_count` features per axis and unit variance."""
    cells = rng.standard_normal((cell_count, cell_count), dtype=np.float32)
    return to_float_array(cv2.resize(cells, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC))


def sample_colour(
    rng: Generator, saturation: tuple[float, float], value: tuple[float, float]
) -> FloatArray:
    """Return a colour whose hue is biased towards red to yellow, like tablets, wood and skin."""
    hue = rng.uniform(-0.04, 0.17) % 1 if rng.random() < 0.55 else rng.random()
    display_colour = colorsys.hsv_to_rgb(hue, rng.uniform(*saturation), rng.uniform(*value))
    return to_float_array(np.power(display_colour, DISPLAY_GAMMA))


def sample_text_mask(rng: Generator, shape: tuple[int, ...], line_height: float) -> FloatArray:
    """Return a mask filled with lines of random characters, `line_height` pixels apart."""
    mask = np.zeros(shape[:2], np.uint8)
    alphabet = list(string.ascii_letters + string.digits + " " * 12)
    font, step = int(rng.integers(0, 5)), max(4, int(line_height))
    for baseline in range(int(step * 0.8), shape[0] + step, step):
        text = "".join(rng.choice(alphabet, 3 * shape[1] // step + 1))
        cv2.putText(mask, text, (0, baseline), font, step / 36, (255,), 1 + step // 22, cv2.LINE_AA)
    return to_float_array(mask / 255)
