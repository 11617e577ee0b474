"""Turns linear radiance into the picture that a phone would save."""

from io import BytesIO

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image

from training.rendering.textures import (
    DISPLAY_GAMMA,
    FloatArray,
    blur_image,
    sample_log_uniform,
    tint_image,
    tint_mask,
    to_float_array,
)

MOTION_KERNEL_SIZE = 9


def apply_tone_curve(radiance: FloatArray, contrast: float = 1) -> FloatArray:
    """Return display values from 0 to 1, with highlights rolled off."""
    squared = radiance * radiance
    return to_float_array((squared / (1 + squared)) ** (contrast / DISPLAY_GAMMA / 2))


def apply_motion_blur(rng: Generator, image: FloatArray) -> FloatArray:
    kernel = np.zeros((MOTION_KERNEL_SIZE, MOTION_KERNEL_SIZE), np.float32)
    centre, offset = MOTION_KERNEL_SIZE // 2, rng.integers(-2, 3, 2)
    cv2.line(kernel, (centre - offset).tolist(), (centre + offset).tolist(), (1,))
    return to_float_array(cv2.filter2D(image, -1, kernel / kernel.sum()))


def apply_jpeg_compression(image: NDArray[np.uint8], quality: int) -> NDArray[np.uint8]:
    file = BytesIO()
    Image.fromarray(image).save(file, "JPEG", quality=quality)
    return np.asarray(Image.open(file))


def simulate_camera(rng: Generator, radiance: FloatArray) -> NDArray[np.uint8]:
    """Apply exposure, white balance, flare, a tone curve, blur, sharpening, noise and JPEG."""
    metered = np.minimum(radiance[::8, ::8], 5)
    exposure = sample_log_uniform(rng, 0.32, 1.25) / (np.quantile(metered, 0.8) + 0.05)
    balance = np.exp(rng.normal(0.03, 0.09) * np.array([1, 0, -1]) + rng.normal(0, 0.025, 3))
    exposed = tint_image(radiance, balance * exposure) + 0.05 * rng.random() ** 6
    image = apply_tone_curve(exposed, contrast=rng.uniform(1.1, 1.9))
    is_out_of_focus = rng.random() < 0.08
    image = blur_image(image, rng.uniform(0.7, 1.7) if is_out_of_focus else rng.uniform(0.1, 0.5))
    if rng.random() < 0.04:
        image = apply_motion_blur(rng, image)
    if rng.random() < 0.75:
        image += (image - blur_image(image, rng.uniform(0.8, 2))) * rng.uniform(0.2, 1.3)
    noise = rng.standard_normal(image.shape[:2], dtype=np.float32) * 0.015 * rng.random() ** 3
    pixels = np.clip((image + tint_mask(noise)) * 255, 0, 255).astype(np.uint8)
    return apply_jpeg_compression(pixels, quality=int(rng.integers(68, 97)))
