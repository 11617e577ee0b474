"""Shades a whole pack, seen from above, into a colour layer and a transmittance layer."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering import pockets
from training.rendering.lighting import Lighting, compute_normals
from training.rendering.pack_design import Material, PackDesign
from training.rendering.pills import sample_pills
from training.rendering.sheet import Sheet, build_sheet
from training.rendering.textures import (
    FloatArray,
    blend_images,
    blur_image,
    create_coordinate_grid,
    sample_noise,
    sample_text_mask,
    shift_image,
    to_float_array,
)

PARALLAX_ITERATION_COUNT = 6


@dataclass(frozen=True)
class RenderedPack:
    """The pack over a background is `colour + transmittance * background` inside `mask`."""

    colour: FloatArray
    transmittance: FloatArray
    mask: FloatArray
    segmentation: FloatArray
    pocket_outlines: list[FloatArray]


class PocketLayers:
    """Pack-sized maps that pockets are drawn into. Heights are in pixels."""

    def __init__(self, design: PackDesign, shape: tuple[int, ...], pixels_per_unit: float) -> None:
        self.design, self.pixels_per_unit = design, pixels_per_unit
        self.pocket_mask, self.tear_mask, self.pill_mask, self.dent_mask, self.ink_mask = (
            np.zeros(shape, np.float32) for _ in range(5)
        )
        self.dome_height, self.backing_height, self.pill_height = (
            np.zeros(shape, np.float32) for _ in range(3)
        )
        self.pill_colour = np.zeros((*shape, 3), np.float32)
        self.outlines: list[FloatArray] = []
        self.x, self.y = create_coordinate_grid(*shape)

    def draw_pocket(self, rng: Generator, centre: FloatArray, is_full: bool) -> None:
        shape, scale = self.design.pocket_shape, self.pixels_per_unit
        sine, cosine = float(np.sin(shape.angle)), float(np.cos(shape.angle))
        extent = 1.25 + (shape.half_length - 1) * np.abs([sine, cosine])
        left, top = np.maximum((centre - extent) * scale, 0).astype(int)
        right, bottom = ((centre + extent) * scale).astype(int)
        region = np.s_[top:bottom, left:right]
        x, y = self.x[region] / scale - centre[0], self.y[region] / scale - centre[1]
        grid = pockets.PocketGrid(x * cosine + y * sine, y * cosine - x * sine, scale)
        inset = grid.compute_inset(shape)
        mask, dome = grid.compute_mask(inset), pockets.build_dome(shape, inset)
        is_outline = np.abs(inset) * scale < 1
        self.outlines.append(np.stack([self.x[region][is_outline], self.y[region][is_outline]], 1))
        self.pocket_mask[region] = np.maximum(self.pocket_mask[region], mask)

        # A transparent dome can spring back after use; an opaque one is empty only if it is dented.
        if not is_full and (not self.design.is_transparent or rng.random() < 0.85):
            intact_dome, dome = dome, pockets.crush_dome(rng, self.design, grid, dome)
            self.dent_mask[region] += np.abs(intact_dome - dome) * 8
        dome *= 1 + sample_noise(rng, dome.shape, 6) * 0.02 * rng.random() ** 4
        self.dome_height[region] += dome * scale
        if is_full and self.design.material is not Material.ALUMINIUM:
            pills = sample_pills(rng, self.design, grid)
            self.pill_mask[region] += pills.mask * mask
            self.pill_height[region] += pills.height_map * pills.mask * scale
            self.pill_colour[region] += pills.colour * (mask > 0)[..., None]
        elif self.design.is_transparent:
            self.tear_mask[region] += pockets.sample_tear_mask(rng, grid, inset)
            creases = pockets.sample_creases(rng, grid, 6) * np.clip(inset * 5, 0, 1)
            self.backing_height[region] += creases * scale * rng.uniform(0.15, 0.8)
            if rng.random() < 0.15:
                text = sample_text_mask(rng, mask.shape, scale * rng.uniform(0.3, 0.8))
                self.ink_mask[region] += text * (inset > 0.2) * rng.uniform(0.2, 0.8)


def compute_shadow(height_map: FloatArray, lighting: Lighting, scale: float) -> FloatArray:
    """Return cast shadow plus ambient occlusion, from 0 (lit) to 1."""
    offset_x, offset_y = (-component * scale * 0.4 for component in lighting.direction)
    smoothed = blur_image(height_map, scale * 0.12)
    cast = np.maximum(shift_image(smoothed, offset_x, offset_y) - height_map - scale * 0.08, 0)
    occlusion = np.maximum(smoothed - height_map, 0)
    return to_float_array(np.minimum((cast * 3 + occlusion * 3) / scale, 1))


def shade_sheet(design: PackDesign, lighting: Lighting, height_map: FloatArray) -> FloatArray:
    mixed_map = (
        design.metalness * lighting.metal_map + (1 - design.metalness) * lighting.diffuse_map
    )
    return compute_normals(height_map).sample_map(mixed_map)


def shade_opaque_pack(
    rng: Generator, lighting: Lighting, sheet: Sheet, layers: PocketLayers
) -> FloatArray:
    design, scale = layers.design, layers.pixels_per_unit
    height_map = sheet.curvature + sheet.relief * (1 - layers.pocket_mask) + layers.dome_height
    shading = shade_sheet(design, lighting, height_map)
    shadow = compute_shadow(layers.dome_height, lighting, scale)
    albedo = blend_images(sheet.colour, design.sheet_colour, layers.pocket_mask)
    if design.material is Material.OPAQUE_PLASTIC:
        # The plastic is translucent: foil darkens the seal, and light scatters inside the dome.
        albedo *= (1 - (1 - layers.pocket_mask) * 0.35 * rng.random() ** 1.5)[..., None]
        show_through = blur_image(layers.pill_mask, scale * 0.12) * max(0, rng.uniform(-0.2, 0.3))
        albedo = blend_images(albedo, design.pill_colours[0], show_through)
        scattered = (1 + blur_image(shading, scale * 0.1)) / 2
        shading += (scattered - shading) * rng.uniform(0, 0.6)
        shadow *= 1 - layers.pocket_mask * rng.uniform(0.3, 0.9)
    highlights = compute_normals(height_map).sample_map(lighting.highlight_map)
    colour = albedo * shading * (1 - shadow * rng.uniform(0.1, 0.7))[..., None]
    return to_float_array(colour + highlights * 0.6 * rng.random() ** 2.5)


def shade_transparent_pack(
    rng: Generator, lighting: Lighting, sheet: Sheet, layers: PocketLayers
) -> tuple[FloatArray, FloatArray]:
    """Return the colour and transmittance of backing, pills and film together."""
    design, scale = layers.design, layers.pixels_per_unit
    backing = sheet.curvature + sheet.relief * (1 - layers.pocket_mask) + layers.backing_height
    solid_height = layers.pill_mask * scale * 0.45 + layers.dome_height * rng.uniform(0.05, 0.3)
    shade = 1 - compute_shadow(solid_height, lighting, scale) * rng.uniform(0.05, 0.75)
    shade *= (1 - layers.tear_mask) * (1 - layers.ink_mask)
    shade *= 1 + layers.pocket_mask * rng.uniform(-0.2, 0.25)
    colour = sheet.colour * shade_sheet(design, lighting, backing) * shade[..., None]
    pill_shading = compute_normals(layers.pill_height).sample_map(
        lighting.diffuse_map ** rng.uniform(0.4, 1.1) * rng.uniform(0.8, 1.1)
        + lighting.highlight_map * 0.4 * rng.random() ** 3
    )
    colour = blend_images(colour, layers.pill_colour * pill_shading, layers.pill_mask)

    film = compute_normals(sheet.curvature + layers.dome_height)
    haze = layers.pocket_mask * 0.3 * rng.random() ** 2
    reflectance = np.minimum(film.tilt ** rng.uniform(1, 2.5) * rng.uniform(0.3, 1.2) + haze, 0.9)
    # Light trapped in the film leaves at steep walls, so they also reflect the opposite side.
    reflection_map = (lighting.metal_map + lighting.metal_map[::-1, ::-1] * rng.random()) * 0.4
    reflection = film.sample_map(to_float_array(reflection_map + rng.uniform(0, 0.45)))
    # Walls mirror the knurling and the tablet, which breaks their reflection into fragments.
    fragments = sample_noise(rng, shade.shape, int(len(shade) / scale * rng.uniform(3, 9)))
    reflection *= np.exp(fragments * film.tilt * rng.uniform(0, 1))[..., None]
    reflectance *= 1 - layers.pill_mask * rng.uniform(0.4, 1)
    colour = blend_images(colour, reflection, reflectance) * design.film_tint
    glare = (0.15 + 0.85 * layers.pocket_mask) * rng.uniform(0.15, 1.2)
    colour += film.sample_map(lighting.highlight_map) * glare[..., None]
    return colour, layers.tear_mask * (1 - reflectance) * rng.uniform(0.6, 1)


def render_pack(
    rng: Generator,
    design: PackDesign,
    full_states: Sequence[bool],
    lighting: Lighting,
    pixels_per_unit: float,
) -> RenderedPack:
    sheet = build_sheet(design, pixels_per_unit)
    layers = PocketLayers(design, sheet.mask.shape, pixels_per_unit)
    pocket_rngs = rng.spawn(len(full_states))
    for index, is_full in enumerate(full_states):
        layers.draw_pocket(pocket_rngs[index], design.pocket_centres[index], is_full)
    if design.is_transparent:
        colour, transmittance = shade_transparent_pack(rng, lighting, sheet, layers)
    else:
        colour, transmittance = shade_opaque_pack(rng, lighting, sheet, layers), layers.tear_mask

    # Parallax: an oblique camera sees each point displaced in proportion to its height.
    height_map = blur_image(layers.dome_height, pixels_per_unit * 0.15)
    elevation = np.full_like(height_map, height_map.max() * 0.7)
    slope_x, slope_y = rng.triangular(-0.65, 0, 0.65, 2).tolist()
    for _ in range(PARALLAX_ITERATION_COUNT):
        map_x, map_y = layers.x + elevation * slope_x, layers.y + elevation * slope_y
        elevation += (cv2.remap(height_map, map_x, map_y, cv2.INTER_LINEAR) - elevation) * 0.6
    visible_pills = layers.pill_mask * design.is_transparent
    segmentation = np.minimum(np.dstack([visible_pills, layers.tear_mask, layers.dent_mask]), 1)
    colour, transmittance, segmentation = (
        to_float_array(cv2.remap(layer, map_x, map_y, cv2.INTER_LINEAR))
        for layer in (colour, transmittance, segmentation)
    )
    return RenderedPack(colour, transmittance, sheet.mask, segmentation, layers.outlines)
