"""Places a rendered pack on a background and labels its pockets."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from training.rendering.camera import simulate_camera
from training.rendering.hands import draw_fingers, sample_covering_fingers, sample_holding_finger
from training.rendering.lighting import Lighting
from training.rendering.pack import RenderedPack, Viewpoint, render_pack
from training.rendering.pack_design import PackDesign
from training.rendering.pack_layout import UNIT_CORNERS
from training.rendering.pocket_layers import PocketContents
from training.rendering.surroundings import render_background
from training.rendering.textures import FloatArray, shift_image, tint_mask, to_float_array


@dataclass(frozen=True)
class Shot:
    """How one photo is taken. `corners` are the pack's, in pixels."""

    image_shape: tuple[int, int]
    corners: FloatArray
    viewpoint: Viewpoint
    lighting: Lighting
    background_seed: int
    camera_seed: int
    has_covering_hand: bool = False


@dataclass(frozen=True)
class Scene:
    """An RGB image with its labels.

    A row of `pockets` is centre x, centre y, width, height (in pixels) and 1 if full, else 0.
    The channels of `segmentation` mark visible pills, torn backing and dents.
    `sheet_mask` marks the part of the pack that no finger covers.
    """

    image: NDArray[np.uint8]
    pockets: FloatArray
    segmentation: NDArray[np.uint8]
    sheet_mask: FloatArray


def composite_pack(
    rng: Generator, image: FloatArray, pack: RenderedPack, corners: FloatArray, lighting: Lighting
) -> tuple[FloatArray, NDArray[np.uint8], FloatArray]:
    """Draw `pack` and its shadow into `image`; return its boxes, segmentation and mask."""
    height, width = image.shape[:2]
    source_corners = to_float_array(UNIT_CORNERS * pack.mask.shape[::-1])
    homography = cv2.getPerspectiveTransform(source_corners, corners)
    colour, mask, transmittance, segmentation = (
        to_float_array(cv2.warpPerspective(layer, homography, (width, height)))
        for layer in (
            pack.shaded.colour * tint_mask(pack.mask),
            pack.mask,
            pack.shaded.transmittance,
            pack.segmentation,
        )
    )
    elevation, lamp = width * rng.uniform(0.005, 0.05), lighting.lamps[0]
    shadow = shift_image(mask, *(-lamp.heading * lamp.zenith * elevation))
    shadow = to_float_array(cv2.blur(shadow, (int(elevation) + 2, int(elevation) + 2)))
    image *= tint_mask(1 - shadow * rng.uniform(0.05, 0.6)) * (tint_mask(1 - mask) + transmittance)
    image += colour
    outlines = [
        cv2.perspectiveTransform(line[None], homography)[0] for line in pack.pocket_outlines
    ]
    boxes = to_float_array(
        [[*(line.min(axis=0) + line.max(axis=0)) / 2, *np.ptp(line, axis=0)] for line in outlines]
    )
    return boxes, (segmentation * 255).astype(np.uint8), mask


def render_scene(
    rng: Generator, design: PackDesign, contents: Sequence[PocketContents], shot: Shot
) -> Scene:
    background_rng = np.random.default_rng(shot.background_seed)
    radiance = render_background(background_rng, shot.image_shape, shot.lighting)
    pack = render_pack(rng, design, contents, shot.lighting, shot.viewpoint)
    boxes, segmentation, mask = composite_pack(rng, radiance, pack, shot.corners, shot.lighting)
    finger_count = rng.integers(1, 4) if rng.random() < 0.25 else 0
    fingers = [sample_holding_finger(rng, shot.corners, len(mask)) for _ in range(finger_count)]
    if shot.has_covering_hand:
        fingers += sample_covering_fingers(rng, shot.corners, len(mask))
    draw_fingers(rng, radiance, mask, fingers, shot.lighting)
    pockets = to_float_array(np.column_stack([boxes, [pocket.is_full for pocket in contents]]))
    image = simulate_camera(np.random.default_rng(shot.camera_seed), radiance)
    return Scene(image, pockets, segmentation, mask)
