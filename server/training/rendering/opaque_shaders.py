"""Shaders for packs that hide their pills: aluminium and white plastic."""

import numpy as np
from numpy.random import Generator

from training.rendering.ray_marching import trace_reflected_rays
from training.rendering.shading import ShadedPack, ShadingInputs, sample_metal_map
from training.rendering.textures import (
    blend_images,
    blur_image,
    remap_image,
    sample_log_uniform,
    tint_mask,
    to_float_array,
)
from training.rendering.vectors import (
    VectorField,
    reflect_rays,
)


def shade_aluminium_pack(rng: Generator, inputs: ShadingInputs) -> ShadedPack:
    layers, lighting = inputs.layers, inputs.lighting
    grain = rng.standard_normal(layers.dome_height.shape, np.float32) * 0.04 * rng.random() ** 2
    normals = inputs.compute_surface_normals(layers.dome_height + grain)
    metal_map = sample_metal_map(rng, lighting, min_roughness=0.06)
    rays = reflect_rays(inputs.camera_rays, normals)
    hit_mask, *hits = trace_reflected_rays(layers.dome_height, rays, layers.pixels_per_unit)
    smooth = inputs.compute_surface_normals(layers.dome_height, relief=0.4 * rng.random() ** 2)
    hit_normals = VectorField(
        *(remap_image(axis, *hits) for axis in (smooth.x, smooth.y, smooth.z))
    )
    second_bounce = lighting.compute_colour(
        metal_map, reflect_rays(rays, hit_normals), remap_image(inputs.visibility, *hits)
    )
    second_bounce = blur_image(second_bounce, layers.pixels_per_unit * rng.uniform(0.02, 0.07))
    first_bounce = lighting.compute_colour(metal_map, rays, inputs.visibility)
    radiance = blend_images(first_bounce, second_bounce * rng.uniform(0.3, 0.8), hit_mask)
    radiance += (inputs.shade_diffuse(normals, 0.1) - radiance) * 0.3 * rng.random() ** 4
    lacquer_map = lighting.build_gloss_map(rng.uniform(0.02, 0.08)) * 0.08 * rng.random() ** 1.5
    lacquer = lighting.compute_colour(lacquer_map, rays, inputs.visibility)
    colour = radiance * inputs.sheet.colour + lacquer * tint_mask(1 - hit_mask)
    return ShadedPack(remap_image(colour, *inputs.dome_hits), np.zeros_like(colour))


def shade_opaque_plastic_pack(rng: Generator, inputs: ShadingInputs) -> ShadedPack:
    layers, scale = inputs.layers, inputs.layers.pixels_per_unit
    normals = inputs.compute_surface_normals(layers.dome_height, relief=rng.uniform(0.2, 1))
    # The plastic is translucent: light scatters inside it, and foil, pills and holes show through.
    radiance = inputs.shade_diffuse(normals, wrap=rng.uniform(0.05, 0.6))
    scattered = blur_image(radiance, scale * rng.uniform(0.04, 0.2))
    radiance += (scattered - radiance) * rng.uniform(0.05, 0.6)
    cavity = np.maximum(layers.dent_depth - blur_image(layers.dent_depth, scale * 0.15), 0) / scale
    translucency = 0.45 * rng.random() ** 2
    shade = 1 - layers.seal_mask * 0.5 * rng.random()
    shade *= 1 - blur_image(layers.tear_mask, scale * 0.2) * translucency * rng.random()
    shade /= 1 + cavity * rng.uniform(0, 8)
    albedo = blend_images(inputs.sheet.colour, layers.design.sheet_colour, layers.pocket_mask)
    pill_absorption = tint_mask(layers.pill_mask * rng.uniform(0.6, 1)) - layers.pill_colour
    albedo *= 1 - blur_image(pill_absorption, scale * rng.uniform(0.08, 0.2)) * translucency
    gloss_map = inputs.lighting.build_gloss_map(sample_log_uniform(rng, 0.02, 0.15))
    colour = blend_images(
        albedo * radiance * tint_mask(to_float_array(shade)),
        inputs.shade_specular(normals, gloss_map),
        inputs.compute_fresnel(normals, 0.05) * normals.z * sample_log_uniform(rng, 0.15, 1.2),
    )
    return ShadedPack(remap_image(colour, *inputs.dome_hits), np.zeros_like(colour))
