"""Renders one pack at several stages of use, for the preview's camera and for the tests."""

import argparse
from pathlib import Path

import cv2
import numpy as np

from training.rendering.camera import apply_tone_curve
from training.rendering.lighting import sample_lighting
from training.rendering.pack import Viewpoint, render_pack
from training.rendering.pack_design import Material, PackDesign, PocketShape
from training.rendering.pack_layout import PackLayout
from training.rendering.pocket_layers import PocketContents
from training.rendering.scene import composite_pack
from training.rendering.textures import FloatArray, blend_images, blur_image, to_float_array

WIDTH, HEIGHT = 1200, 1600
MAX_EMPTIED_COUNT = 3
LIGHTING_SEED = 0
VIEWPOINT = Viewpoint(slope=(0, 0.1), distance=2.5, pixels_per_unit=90)
PILL_COLOUR = to_float_array([0.93, 0.9, 0.82])
PACK_CORNERS = to_float_array([[290, 170], [900, 180], [915, 1420], [275, 1410]])
SAMPLE_DESIGN = PackDesign(
    material=Material.CLEAR,
    pocket_shape=PocketShape(
        half_length=1,
        corner_radius=1,
        is_ellipse=False,
        angle=0,
        dome_height=0.7,
        wall_width=0.4,
        wall_exponent=0.7,
        rim_width=0,
    ),
    layout=PackLayout(
        pocket_centres=to_float_array(
            [[1.8 + 3 * column, 1.8 + 2.6 * row] for row, column in np.ndindex(5, 2)]
        ),
        pitch=to_float_array([3, 2.6]),
        size=to_float_array([6.6, 14]),
    ),
    sheet_colour=to_float_array([0.64, 0.65, 0.67]),
    film_tint=to_float_array([1, 1, 1]),
    pill_colours=(PILL_COLOUR, PILL_COLOUR),
    pill_scale=0.84,
    pill_roundness=0.35,
    pill_side_height=0.25,
    seal_clearance=0.05,
    texture_seed=3,
)


def render_table() -> FloatArray:
    grain = np.random.default_rng(0).random((5, 180), np.float32)
    grain = to_float_array(cv2.resize(grain, (WIDTH, HEIGHT), interpolation=cv2.INTER_CUBIC))
    return blend_images(
        to_float_array([0.2, 0.1, 0.05]), to_float_array([0.14, 0.07, 0.035]), grain
    )


def render_sample(
    emptied_count: int, design: PackDesign = SAMPLE_DESIGN, first_damage_seed: int = 0
) -> FloatArray:
    lighting = sample_lighting(np.random.default_rng(LIGHTING_SEED))
    contents = [
        PocketContents(index >= emptied_count, first_damage_seed + index, pose_seed=index)
        for index in range(len(design.layout.pocket_centres))
    ]
    pack = render_pack(np.random.default_rng(1), design, contents, lighting, VIEWPOINT)
    camera_shake = np.random.default_rng(emptied_count).normal(0, 7, (4, 2))
    corners, image = to_float_array(PACK_CORNERS + camera_shake), render_table()
    composite_pack(np.random.default_rng(0), image, pack, corners, lighting)
    return blur_image(image, 1)


def encode_jpeg(radiance: FloatArray) -> bytes:
    pixels = (apply_tone_curve(radiance * 1.2, contrast=1.4)[..., ::-1] * 255).astype(np.uint8)
    return cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, 65])[1].tobytes()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    (output_directory / "table.jpg").write_bytes(encode_jpeg(render_table()))
    for count in range(MAX_EMPTIED_COUNT + 1):
        (output_directory / f"emptied-{count}.jpg").write_bytes(encode_jpeg(render_sample(count)))


if __name__ == "__main__":
    main()
