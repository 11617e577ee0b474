"""Image-based lighting: a random environment map, looked up by surface normal."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.textures import (
    FloatArray,
    blur_image,
    create_coordinate_grid,
    sample_noise,
    to_float_array,
)

MAP_SIZE = 64


@dataclass(frozen=True)
class Lighting:
    diffuse_map: FloatArray
    metal_map: FloatArray
    highlight_map: FloatArray
    direction: tuple[float, float]


@dataclass(frozen=True)
class Normals:
    """Surface normals as environment map coordinates; `tilt` is 0 when flat and 1 when vertical."""

    map_x: FloatArray
    map_y: FloatArray
    tilt: FloatArray

    def sample_map(self, environment_map: FloatArray) -> FloatArray:
        return to_float_array(cv2.remap(environment_map, self.map_x, self.map_y, cv2.INTER_LINEAR))


def compute_normals(height_map: FloatArray) -> Normals:
    slope_x = to_float_array(cv2.Sobel(height_map, cv2.CV_32F, 1, 0, ksize=1, scale=0.5))
    slope_y = to_float_array(cv2.Sobel(height_map, cv2.CV_32F, 0, 1, ksize=1, scale=0.5))
    normal_z = 1 / np.sqrt(1 + slope_x * slope_x + slope_y * slope_y)
    radius = (MAP_SIZE - 1) / 2
    return Normals(
        map_x=radius * (1 - slope_x * normal_z),
        map_y=radius * (1 - slope_y * normal_z),
        tilt=1 - normal_z,
    )


def sample_lighting(rng: Generator) -> Lighting:
    x, y = (axis / (MAP_SIZE - 1) * 2 - 1 for axis in create_coordinate_grid(MAP_SIZE, MAP_SIZE))
    z = np.sqrt(np.clip(1 - x * x - y * y, 0, 1))
    diffuse = np.repeat((rng.uniform(0.15, 1.1) * (0.5 + 0.5 * z))[..., None], 3, axis=2)
    highlights = np.zeros_like(diffuse)
    directions = []
    for light_index in range(rng.integers(1, 4)):
        azimuth, zenith = rng.uniform(0, 2 * np.pi), rng.uniform(0.1, 1.3)
        unit_x, unit_y = float(np.cos(azimuth)), float(np.sin(azimuth))
        colour = (1 if light_index == 0 else rng.uniform(0.2, 0.9)) * (
            1 + rng.normal(0, 0.06) * np.array([1, 0, -1])
        )
        incidence = (x * unit_x + y * unit_y) * np.sin(zenith) + z * np.cos(zenith)
        diffuse += np.clip(incidence, 0, 1)[..., None] * colour
        half_angle = np.sin(zenith / 2)
        distance = ((x - unit_x * half_angle) / rng.uniform(0.05, 0.22)) ** 2
        distance += ((y - unit_y * half_angle) / rng.uniform(0.05, 0.22)) ** 2
        highlights += np.exp(-(distance**1.5))[..., None] * colour
        directions.append((unit_x * zenith, unit_y * zenith))

    room = np.exp(rng.uniform(0.1, 0.6) * sample_noise(rng, z.shape, int(rng.integers(4, 12))))
    room *= 0.15 + 0.85 * z ** rng.uniform(0.5, 5)
    reflection = to_float_array(room[..., None] + highlights * rng.uniform(2, 10))
    metal = blur_image(reflection, rng.uniform(1.5, 5)) ** rng.uniform(0.55, 1)
    centre = MAP_SIZE // 2
    return Lighting(
        diffuse_map=blur_image(diffuse / diffuse[centre, centre].mean(), 2) ** 0.75,
        metal_map=to_float_array(
            metal / np.sqrt(metal[centre, centre].mean() * metal[z > 0.8].mean())
        ),
        highlight_map=to_float_array(highlights / (1 + 3 * highlights[centre, centre].mean())),
        direction=directions[0],
    )
