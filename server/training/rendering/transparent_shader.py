"""The shader for packs and trays whose pills and backing show through clear film."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import Material
from training.rendering.pocket_layers import PocketLayers
from training.rendering.ray_marching import trace_camera_rays
from training.rendering.shading import ShadedPack, ShadingInputs, sample_metal_map
from training.rendering.textures import (
    FloatArray,
    blur_image,
    remap_image,
    sample_log_uniform,
    sample_noise,
    tint_image,
    tint_mask,
    to_float_array,
)
from training.rendering.vectors import (
    compute_normals,
)


def compute_crease_mask(layers: PocketLayers) -> FloatArray:
    curvature = np.abs(cv2.Laplacian(layers.dent_depth, cv2.CV_32F)) * layers.pixels_per_unit
    return to_float_array(np.clip(curvature / 15 - 0.15, 0, 1))


def shade_backing(rng: Generator, inputs: ShadingInputs) -> FloatArray:
    layers = inputs.layers
    sag = blur_image(layers.pocket_mask, layers.pixels_per_unit * 0.2) * layers.pixels_per_unit
    normals = inputs.compute_surface_normals(layers.backing_height + sag * rng.uniform(-0.1, 0.03))
    radiance = inputs.shade_specular(normals, sample_metal_map(rng, inputs.lighting, 0.09))
    is_paper = layers.design.material is Material.TRAY or rng.random() < 0.04
    diffuse_ratio = rng.uniform(0.7, 1) if is_paper else 0.45 * rng.random() ** 1.5
    radiance += (inputs.shade_diffuse(normals, 0.1) - radiance) * diffuse_ratio
    # Film sealed onto the foil traps light, so the seal is darker than the foil inside a pocket.
    shade = (1 - layers.seal_mask * rng.uniform(-0.1, 0.3)) * rng.uniform(0.6, 1.1)
    shade *= (1 - layers.tear_mask) * layers.backing_shade * (1 - layers.pill_mask)
    # The foil and the wall beside a pill mirror its colour.
    nearby_colour, nearby_pill = (
        blur_image(layer, layers.pixels_per_unit * 0.1)
        for layer in (layers.pill_colour, layers.pill_mask)
    )
    mirroring = layers.pocket_mask * max(0, rng.uniform(-0.8, 1.8))
    absorption = (tint_mask(nearby_pill) - nearby_colour) * tint_mask(mirroring)
    radiance *= np.maximum(1 - absorption, 0)
    return radiance * inputs.sheet.colour * tint_mask(to_float_array(shade))


def shade_pills(rng: Generator, inputs: ShadingInputs) -> FloatArray:
    layers = inputs.layers
    normals = compute_normals(inputs.sheet.curvature + layers.pill_height)
    radiance = inputs.shade_diffuse(normals, wrap=rng.uniform(0.1, 1.1)) * rng.uniform(0.85, 1.3)
    gloss_map = inputs.lighting.build_gloss_map(sample_log_uniform(rng, 0.03, 0.15))
    gloss = inputs.shade_specular(normals, gloss_map * max(0, rng.uniform(-0.05, 0.05)))
    return to_float_array(radiance * layers.pill_colour + gloss * tint_mask(layers.pill_mask))


def shade_film(rng: Generator, inputs: ShadingInputs) -> tuple[FloatArray, FloatArray]:
    """Return the light that the clear film adds, and its opacity."""
    layers, lighting, shape = inputs.layers, inputs.lighting, inputs.layers.dome_height.shape
    unit_count = max(shape) / layers.pixels_per_unit
    ripples = sample_noise(rng, shape, int(unit_count * rng.uniform(2, 5))) * layers.pocket_mask
    ripples *= layers.pixels_per_unit * 0.012 * rng.random() ** 1.7
    normals = inputs.compute_surface_normals(layers.dome_height + ripples, rng.uniform(0.1, 0.8))
    gloss_map = lighting.build_gloss_map(sample_log_uniform(rng, 0.015, 0.08))
    reflectance = inputs.compute_fresnel(normals, rng.uniform(0.04, 0.13))
    # Light trapped in the film leaves at walls and whitened creases, broken up by the knurling.
    fragments = sample_noise(rng, shape, int(unit_count * rng.uniform(2, 8))) * rng.uniform(
        0.1, 1.2
    )
    wall = np.square(1 - normals.z) * layers.pocket_mask
    haze = layers.pocket_mask * 0.2 * rng.random() ** 4
    haze += compute_crease_mask(layers) * 0.6 * rng.random() ** 1.5
    wall_opacity = wall * (1 - layers.pill_mask * rng.uniform(0.4, 1)) * rng.uniform(0.15, 1)
    scattering = haze + wall_opacity * np.exp(fragments) * sample_log_uniform(rng, 0.2, 1.6)
    colour = inputs.shade_specular(normals, gloss_map) * tint_mask(reflectance * normals.z)
    colour += inputs.shade_diffuse(normals, wrap=1.5) * tint_mask(to_float_array(scattering))
    return colour, to_float_array(np.minimum(reflectance * normals.z + haze + wall_opacity, 0.9))


def compute_wall_distortion(rng: Generator, inputs: ShadingInputs) -> tuple[FloatArray, FloatArray]:
    """Return the x and y offsets by which steep film displaces the foil seen through it."""
    layers = inputs.layers
    normals = compute_normals(layers.dome_height)
    beside_pill = np.maximum(1 - 2 * blur_image(layers.pill_mask, layers.pixels_per_unit * 0.05), 0)
    strength = (1 - normals.z) * beside_pill * layers.pixels_per_unit * rng.triangular(-0.3, 0, 0.8)
    return (
        remap_image(normals.x * strength, *inputs.dome_hits),
        remap_image(normals.y * strength, *inputs.dome_hits),
    )


def shade_transparent_pack(rng: Generator, inputs: ShadingInputs) -> ShadedPack:
    layers = inputs.layers
    pill_x, pill_y = trace_camera_rays(layers.pill_height, inputs.camera_rays)
    offset_x, offset_y = compute_wall_distortion(rng, inputs)
    contents = shade_backing(rng, inputs) + shade_pills(rng, inputs)
    contents = remap_image(contents, pill_x + offset_x, pill_y + offset_y)
    film, opacity = (remap_image(layer, *inputs.dome_hits) for layer in shade_film(rng, inputs))
    film_transmittance = tint_mask(1 - opacity, layers.design.film_tint)
    return ShadedPack(
        colour=contents * film_transmittance + tint_image(film, np.sqrt(layers.design.film_tint)),
        transmittance=film_transmittance * tint_mask(layers.tear_mask * rng.uniform(0.5, 1.2)),
    )
