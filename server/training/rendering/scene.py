"""Places a rendered pack on a background and simulates a phone camera."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from training.rendering.lighting import Lighting, sample_lighting
from training.rendering.pack import RenderedPack, render_pack
from training.rendering.pack_design import sample_pack_design
from training.rendering.surroundings import draw_finger, render_background
from training.rendering.textures import (
    FloatArray,
    blur_image,
    sample_noise,
    shift_image,
    to_float_array,
)

NO_PACK_PROBABILITY = 0.05
UNIT_CORNERS = to_float_array([[0, 0], [1, 0], [1, 1], [0, 1]])


@dataclass(frozen=True)
class Scene:
    """An RGB image with its labels.

    A row of `pockets` is centre x, centre y, width, height (in pixels) and 1 if full, else 0.
    The channels of `segmentation` mark visible pills, torn backing and dents.
    """

    image: NDArray[np.uint8]
    pockets: FloatArray
    segmentation: NDArray[np.uint8]


def sample_corners(rng: Generator, pack_size: tuple[float, float], size: int) -> FloatArray:
    """Return the pack's corners in the image after rotation, stretch and perspective."""
    angle = rng.normal(0, 0.08) if rng.random() < 0.85 else rng.uniform(0, np.pi)
    angle += rng.integers(4) * np.pi / 2
    rotation = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    corners = (UNIT_CORNERS - 0.5 + rng.normal(0, 0.022, (4, 2))) * pack_size
    corners = corners @ rotation * [1, np.exp(rng.uniform(-0.35, 0.35))]
    corners -= corners.min(axis=0)
    corners *= size * min((1 - 0.4 * rng.random() ** 2) / corners.max(), 0.16)
    return to_float_array(corners + (size - corners.max(axis=0)) * rng.uniform(0.1, 0.9, 2))


def composite_pack(
    rng: Generator, image: FloatArray, pack: RenderedPack, corners: FloatArray, lighting: Lighting
) -> tuple[FloatArray, NDArray[np.uint8]]:
    """Draw `pack` and its shadow into `image`; return the pockets' boxes and the segmentation."""
    height, width = image.shape[:2]
    source_corners = to_float_array(UNIT_CORNERS * pack.mask.shape[::-1])
    homography = cv2.getPerspectiveTransform(source_corners, corners)
    colour, mask, transmittance, segmentation = (
        to_float_array(cv2.warpPerspective(layer, homography, (width, height)))
        for layer in (
            pack.colour * pack.mask[..., None],
            pack.mask,
            pack.transmittance,
            pack.segmentation,
        )
    )
    elevation = width * rng.uniform(0.005, 0.05)
    shadow = shift_image(mask, *(-component * elevation for component in lighting.direction))
    shadow = to_float_array(cv2.blur(shadow, (int(elevation) + 2, int(elevation) + 2)))
    image *= ((1 - shadow * rng.uniform(0.05, 0.6)) * (1 - mask + transmittance))[..., None]
    image += colour
    outlines = [
        cv2.perspectiveTransform(line[None], homography)[0] for line in pack.pocket_outlines
    ]
    boxes = to_float_array(
        [[*(line.min(axis=0) + line.max(axis=0)) / 2, *np.ptp(line, axis=0)] for line in outlines]
    )
    return boxes, (segmentation * 255).astype(np.uint8)


def simulate_camera(rng: Generator, image: FloatArray) -> NDArray[np.uint8]:
    """Apply uneven light, white balance, highlight roll-off, blur, sharpening and noise."""
    illumination = np.exp(sample_noise(rng, image.shape, 3) * rng.uniform(0.02, 0.25))
    if rng.random() < 0.2:
        shadow = np.clip(sample_noise(rng, image.shape, 3) * rng.uniform(2, 10), 0, 1)
        illumination *= 1 - shadow * rng.uniform(0.1, 0.5)
    balance = 1 + rng.normal(0.02, 0.05) * np.array([1, 0, -1]) + rng.normal(0, 0.012, 3)
    image = image * illumination[..., None] * to_float_array(balance * rng.uniform(0.6, 1.2))
    squared = image * image
    image = image / np.sqrt(np.sqrt(1 + 0.8 * squared * squared))
    image = blur_image(
        image, rng.uniform(0.6, 1.4) if rng.random() < 0.06 else rng.uniform(0.1, 0.4)
    )
    if rng.random() < 0.7:
        image += (image - blur_image(image, 1.2)) * rng.uniform(0.2, 1.4)
    noise = rng.standard_normal((*image.shape[:2], 1), dtype=np.float32)
    return np.clip((image + noise * 0.015 * rng.random() ** 3) * 255, 0, 255).astype(np.uint8)


def render_random_scene(rng: Generator, size: int, max_pocket_count: int) -> Scene:
    lighting = sample_lighting(rng)
    image = render_background(rng, size, lighting)
    if rng.random() < NO_PACK_PROBABILITY:
        return Scene(
            simulate_camera(rng, image),
            np.zeros((0, 5), np.float32),
            np.zeros(image.shape, np.uint8),
        )
    design = sample_pack_design(rng, max_pocket_count)
    full_states = rng.random(len(design.pocket_centres)) < rng.uniform(0, 1)
    corners = sample_corners(rng, design.size, size)
    pixels_per_unit = float(np.sqrt(cv2.contourArea(corners) / np.prod(design.size)))
    pack = render_pack(rng, design, full_states.tolist(), lighting, max(pixels_per_unit * 1.15, 12))
    boxes, segmentation = composite_pack(rng, image, pack, corners, lighting)
    for _ in range(rng.integers(1, 4) if rng.random() < 0.25 else 0):
        draw_finger(rng, image, corners, lighting)
    pockets = to_float_array(np.column_stack([boxes, full_states]))
    return Scene(simulate_camera(rng, image), pockets, segmentation)
