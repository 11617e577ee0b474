"""Renders a whole pack in its own plane, as seen from a nearby camera."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting
from training.rendering.opaque_shaders import shade_aluminium_pack, shade_opaque_plastic_pack
from training.rendering.pack_design import Material, PackDesign
from training.rendering.pocket_layers import PocketContents, PocketLayers
from training.rendering.ray_marching import sample_visibility, trace_camera_rays
from training.rendering.shading import ShadedPack, ShadingInputs
from training.rendering.sheet import build_sheet
from training.rendering.textures import (
    FloatArray,
    create_coordinate_grid,
    remap_image,
    to_float_array,
)
from training.rendering.transparent_shader import shade_transparent_pack
from training.rendering.vectors import VectorField, build_unit_vectors

SHADERS = {
    Material.ALUMINIUM: shade_aluminium_pack,
    Material.OPAQUE_PLASTIC: shade_opaque_plastic_pack,
    Material.CLEAR: shade_transparent_pack,
    Material.TRAY: shade_transparent_pack,
}


@dataclass(frozen=True)
class Viewpoint:
    """`slope` is the camera's x and y offset from the pack's centre, divided by `distance`.

    `distance` is a multiple of the pack's longer side.
    """

    slope: tuple[float, float]
    distance: float
    pixels_per_unit: float


@dataclass(frozen=True)
class RenderedPack:
    shaded: ShadedPack
    mask: FloatArray
    segmentation: FloatArray
    pocket_outlines: list[FloatArray]


def build_camera_rays(viewpoint: Viewpoint, height: int, width: int) -> VectorField:
    x, y = create_coordinate_grid(height, width)
    distance = viewpoint.distance * max(height, width)
    rays = build_unit_vectors(
        to_float_array((x - width / 2) / distance - viewpoint.slope[0]),
        to_float_array((y - height / 2) / distance - viewpoint.slope[1]),
    )
    return replace(rays, z=-rays.z)


def sample_bend(rng: Generator, height: int, width: int) -> FloatArray:
    """Return the height map of a pack that rests at a tilt and has curled with use."""
    x, y = create_coordinate_grid(height, width)
    bend = np.zeros_like(x)
    for offset, length in ((x - width / 2, width), (y - height / 2, height)):
        tilt, curl, edge_curl = rng.laplace(0, [0.03, 0.07, 0.1]).tolist()
        bend += offset * (tilt + offset / length * (curl + offset / length * edge_curl))
    return bend


def build_segmentation(inputs: ShadingInputs) -> FloatArray:
    layers = inputs.layers
    pills, tears = (
        mask * layers.design.is_transparent for mask in (layers.pill_mask, layers.tear_mask)
    )
    dents = to_float_array(np.abs(layers.dent_depth) * 10 / layers.pixels_per_unit)
    pills, dents = (remap_image(mask, *inputs.dome_hits) for mask in (pills, dents))
    return to_float_array(np.minimum(np.dstack([pills, tears, dents]), 1))


def render_pack(
    rng: Generator,
    design: PackDesign,
    contents: Sequence[PocketContents],
    lighting: Lighting,
    viewpoint: Viewpoint,
) -> RenderedPack:
    sheet = build_sheet(design, viewpoint.pixels_per_unit)
    layers = PocketLayers(design, sheet.mask.shape, viewpoint.pixels_per_unit)
    for centre, pocket_contents in zip(design.layout.pocket_centres, contents, strict=True):
        layers.draw_pocket(centre, pocket_contents)
    layers.draw_stiffeners()
    shadow_casters = layers.dome_height
    if design.is_transparent:
        shadow_casters = np.maximum(
            layers.pill_height * rng.uniform(0.7, 1.3), layers.dome_height * rng.uniform(0, 0.25)
        )
    camera_rays = build_camera_rays(viewpoint, *sheet.mask.shape)
    inputs = ShadingInputs(
        sheet=replace(sheet, curvature=sheet.curvature + sample_bend(rng, *sheet.mask.shape)),
        layers=layers,
        lighting=lighting,
        visibility=sample_visibility(rng, lighting, shadow_casters, viewpoint.pixels_per_unit),
        camera_rays=camera_rays,
        dome_hits=trace_camera_rays(layers.dome_height, camera_rays),
    )
    shaded = SHADERS[design.material](np.random.default_rng([design.texture_seed, 1]), inputs)
    return RenderedPack(shaded, sheet.mask, build_segmentation(inputs), layers.outlines)
