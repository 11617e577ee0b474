"""Per-pixel unit vectors. The z axis points up from the pack."""

from dataclasses import dataclass

import cv2
import numpy as np

from training.rendering.textures import FloatArray, to_float_array


@dataclass(frozen=True)
class VectorField:
    x: FloatArray
    y: FloatArray
    z: FloatArray


def build_unit_vectors(slope_x: FloatArray, slope_y: FloatArray) -> VectorField:
    """Return (`slope_x`, `slope_y`, 1), normalised."""
    z = to_float_array(1 / np.sqrt(1 + slope_x * slope_x + slope_y * slope_y))
    return VectorField(slope_x * z, slope_y * z, z)


def compute_normals(height_map: FloatArray) -> VectorField:
    return build_unit_vectors(
        to_float_array(cv2.Sobel(height_map, cv2.CV_32F, 1, 0, ksize=1, scale=-0.5)),
        to_float_array(cv2.Sobel(height_map, cv2.CV_32F, 0, 1, ksize=1, scale=-0.5)),
    )


def compute_dot_product(first: VectorField, second: VectorField) -> FloatArray:
    return to_float_array(first.x * second.x + first.y * second.y + first.z * second.z)


def reflect_rays(rays: VectorField, normals: VectorField) -> VectorField:
    """Return the direction in which each ray travels after a mirror reflection."""
    length = 2 * compute_dot_product(rays, normals)
    return VectorField(
        rays.x - length * normals.x, rays.y - length * normals.y, rays.z - length * normals.z
    )
