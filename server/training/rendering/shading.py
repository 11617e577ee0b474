"""What the shaders share. A shader turns the geometry of one kind of pack into radiance.

A shader's `rng` is seeded by the product, so its surface finish is the same in every photo.
"""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting
from training.rendering.pocket_layers import PocketLayers
from training.rendering.sheet import Sheet
from training.rendering.textures import (
    FloatArray,
    sample_log_uniform,
    to_float_array,
)
from training.rendering.vectors import (
    VectorField,
    compute_dot_product,
    compute_normals,
    reflect_rays,
)


@dataclass(frozen=True)
class ShadingInputs:
    """`dome_hits` is the x and y at which each of `camera_rays` meets the domes."""

    sheet: Sheet
    layers: PocketLayers
    lighting: Lighting
    visibility: FloatArray
    camera_rays: VectorField
    dome_hits: tuple[FloatArray, FloatArray]

    def compute_surface_normals(self, height_map: FloatArray, relief: float = 1) -> VectorField:
        seal = self.sheet.relief * self.layers.seal_mask * relief
        return compute_normals(self.sheet.curvature + seal + height_map)

    def shade_diffuse(self, normals: VectorField, wrap: float) -> FloatArray:
        diffuse_map = self.lighting.build_diffuse_map(wrap)
        return self.lighting.compute_colour(diffuse_map, normals, self.visibility)

    def shade_specular(self, normals: VectorField, light_map: FloatArray) -> FloatArray:
        rays = reflect_rays(self.camera_rays, normals)
        return self.lighting.compute_colour(light_map, rays, self.visibility)

    def compute_fresnel(self, normals: VectorField, base_reflectance: float) -> FloatArray:
        grazing = 1 - np.abs(compute_dot_product(self.camera_rays, normals))
        return to_float_array(base_reflectance + 0.7 * np.square(np.square(grazing)))


@dataclass(frozen=True)
class ShadedPack:
    """Over a background, the pack looks like `colour + transmittance * background`."""

    colour: FloatArray
    transmittance: FloatArray


def sample_metal_map(rng: Generator, lighting: Lighting, min_roughness: float) -> FloatArray:
    roughness = sample_log_uniform(rng, min_roughness, 0.32)
    # Rolled foil scatters more across its grain than along it.
    anisotropy = sample_log_uniform(rng, 0.7, 1.4)
    haze = sample_log_uniform(rng, 0.06, 0.55)
    return lighting.build_metal_map((roughness * anisotropy, roughness / anisotropy), haze)
