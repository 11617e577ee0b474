"""Assembles the geometry of all pockets into pack-sized maps."""

from dataclasses import dataclass

import numpy as np

from training.rendering.backing import sample_torn_backing
from training.rendering.dents import crush_dome, scuff_dome
from training.rendering.pack_design import Material, PackDesign
from training.rendering.pills import sample_pills
from training.rendering.pockets import PocketGrid, build_dome, compute_profile
from training.rendering.textures import (
    FloatArray,
    compute_segment_distance,
    sample_noise,
    tint_mask,
)

Region = tuple[slice, slice]


@dataclass(frozen=True)
class PocketContents:
    """Equal seeds give the same dents and tears, or the same pose of pill or flap."""

    is_full: bool
    damage_seed: int
    pose_seed: int


class PocketLayers:
    """Heights are in pixels. `pill_colour` is premultiplied by `pill_mask`."""

    def __init__(self, design: PackDesign, shape: tuple[int, ...], pixels_per_unit: float) -> None:
        self.design, self.pixels_per_unit = design, pixels_per_unit
        self.pocket_mask, self.tear_mask, self.pill_mask = (
            np.zeros(shape, np.float32) for _ in range(3)
        )
        self.dome_height, self.dent_depth, self.backing_height, self.pill_height = (
            np.zeros(shape, np.float32) for _ in range(4)
        )
        self.seal_mask, self.backing_shade = np.ones(shape, np.float32), np.ones(shape, np.float32)
        self.pill_colour = np.zeros((*shape, 3), np.float32)
        self.outlines: list[FloatArray] = []

    def draw_pocket(self, centre: FloatArray, contents: PocketContents) -> None:
        region, grid = self._locate_pocket(centre)
        inset = grid.compute_inset(self.design.pocket_shape)
        rows, columns = np.nonzero(np.abs(inset) * self.pixels_per_unit < 1)
        outline = np.column_stack([columns + region[1].start, rows + region[0].start])
        self.outlines.append(outline.astype(np.float32))
        self.pocket_mask[region] = np.maximum(self.pocket_mask[region], grid.compute_mask(inset))
        self.seal_mask[region] *= 1 - grid.compute_mask(inset + self.design.seal_clearance)
        self._draw_dome(region, grid, contents)
        if self.design.material is Material.ALUMINIUM:
            return
        pose_rng = np.random.default_rng(contents.pose_seed)
        if contents.is_full:
            pills = sample_pills(pose_rng, self.design, grid)
            mask = pills.mask * grid.compute_mask(inset)
            self.pill_mask[region] += mask
            self.pill_colour[region] += pills.colour * tint_mask(mask)
            height_map = (pills.height_map + self.design.pill_side_height) * mask
            self.pill_height[region] += height_map * self.pixels_per_unit
        else:
            tear_rng = np.random.default_rng([contents.damage_seed, 1])
            backing = sample_torn_backing(tear_rng, pose_rng, grid, inset)
            self.tear_mask[region] = np.maximum(self.tear_mask[region], backing.opening_mask)
            self.backing_height[region] += backing.height_map * self.pixels_per_unit
            self.backing_shade[region] *= backing.shade

    def draw_stiffeners(self) -> None:
        rng, scale = np.random.default_rng([self.design.texture_seed, 2]), self.pixels_per_unit
        wall_width, height_ratio = rng.uniform(0.3, 1), rng.uniform(0.3, 1)
        wrinkle_height = scale * 0.05 * rng.random() ** 2
        for stiffener in self.design.layout.stiffeners:
            radius, ends = stiffener.radius * scale, np.array([stiffener.start, stiffener.end])
            left, top = np.maximum(ends.min(axis=0) * scale - radius - 2, 0).astype(int)
            right, bottom = (ends.max(axis=0) * scale + radius + 2).astype(int)
            region = np.s_[top:bottom, left:right]
            shape = self.seal_mask[region].shape
            inset = radius - compute_segment_distance(shape, *ends * scale - [left, top])
            mask = np.clip(inset + 0.5, 0, 1)
            dome = compute_profile(inset / radius, wall_width, 0.7) * radius * height_ratio
            length = max(shape)
            wrinkles = sample_noise(rng, (length, length), 2 + int(3 * length / scale))
            self.backing_height[region] += wrinkles[: shape[0], : shape[1]] * mask * wrinkle_height
            self.dome_height[region] = np.maximum(self.dome_height[region], dome)
            self.pocket_mask[region] = np.maximum(self.pocket_mask[region], mask)
            self.seal_mask[region] *= 1 - mask

    def _locate_pocket(self, centre: FloatArray) -> tuple[Region, PocketGrid]:
        shape, scale = self.design.pocket_shape, self.pixels_per_unit
        sine, cosine = float(np.sin(shape.angle)), float(np.cos(shape.angle))
        extent = 1.3 + (shape.half_length - 1) * np.abs([sine, cosine])
        left, top = np.maximum((centre - extent) * scale, 0).astype(int)
        right, bottom = ((centre + extent) * scale).astype(int)
        rows, columns = np.mgrid[top:bottom, left:right].astype(np.float32)
        x, y = columns / scale - centre[0], rows / scale - centre[1]
        grid = PocketGrid(x * cosine + y * sine, y * cosine - x * sine, scale)
        return np.s_[top:bottom, left:right], grid

    def _draw_dome(self, region: Region, grid: PocketGrid, contents: PocketContents) -> None:
        rng = np.random.default_rng(contents.damage_seed)
        dome = scuff_dome(rng, self.design, grid, build_dome(self.design.pocket_shape, grid))
        # A transparent dome can spring back after use; an opaque one is empty only if it is dented.
        if not contents.is_full and (not self.design.is_transparent or rng.random() < 0.88):
            intact_dome, dome = dome, crush_dome(rng, self.design, grid, dome)
            self.dent_depth[region] += (intact_dome - dome) * self.pixels_per_unit
        self.dome_height[region] += dome * self.pixels_per_unit
