"""Where a product's pockets, ribs and studs lie. Lengths are in pocket half-widths."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.rendering.textures import FloatArray, to_float_array

UNIT_CORNERS = to_float_array([[0, 0], [1, 0], [1, 1], [0, 1]])
SPLIT_GRID_PROBABILITY = 0.2


@dataclass(frozen=True)
class Stiffener:
    """A rib or stud: formed like a pocket, but never filled. A round stud has equal ends."""

    start: FloatArray
    end: FloatArray
    radius: float


@dataclass(frozen=True)
class PackLayout:
    pocket_centres: FloatArray
    pitch: FloatArray
    size: FloatArray
    stiffeners: tuple[Stiffener, ...] = ()
    logo_centre: FloatArray | None = None


@dataclass(frozen=True)
class LayoutOptions:
    """`stiffener_probability` applies separately to a frame and to a header with studs."""

    pocket_counts: range
    stiffener_probability: float


def sample_grid_cells(rng: Generator, pitch: FloatArray, pocket_counts: range) -> FloatArray:
    """Return (column, row) positions, some grids staggered, hollow, split or with gaps."""
    while True:
        column_count, row_count = rng.integers(1, 8, 2).tolist()
        aspect_ratio = column_count * pitch[0] / (row_count * pitch[1])
        if column_count * row_count in pocket_counts and 0.22 < aspect_ratio < 3.6:
            break
    cells = to_float_array(list(np.ndindex(column_count, row_count)))
    if rng.random() < 0.12:
        cells[:, 0] += cells[:, 1] % 2 / 2
    if min(column_count, row_count) > 2 and rng.random() < 0.12:
        is_on_edge = ((cells < 1) | (cells >= [column_count - 1, row_count - 1])).any(axis=1)
        cells = cells[is_on_edge]
    elif len(cells) > 5 and rng.random() < 0.35:
        gap_count = 1 if rng.random() < 0.6 else int(rng.integers(1, len(cells) // 2))
        cells = np.delete(cells, rng.choice(len(cells), gap_count, replace=False), axis=0)
    elif len(cells) > 5 and rng.random() < SPLIT_GRID_PROBABILITY:
        positions = cells[:, rng.integers(2)]
        positions += (positions > positions.mean()) * rng.uniform(0.2, 1.5)
    return to_float_array(cells - cells.min(axis=0))


def add_frame(rng: Generator, layout: PackLayout, max_stud_radius: float) -> PackLayout:
    """Widen the margins for ribs along the edges, studs in the corners, or both."""
    rib_radius, stud_radius = rng.uniform(0.2, 0.75), max_stud_radius * rng.uniform(0.45, 1)
    has_ribs, has_studs = [(True, False), (False, True), (True, True)][rng.integers(3)]
    radius = max(rib_radius * has_ribs, stud_radius * has_studs)
    inset = radius + rng.uniform(0.25, 0.9)
    border = to_float_array(inset + radius + rng.uniform(-0.3, 0.6, 2))
    size = layout.size + 2 * border
    corners = to_float_array(inset + UNIT_CORNERS * (size - 2 * inset))
    stiffeners = [Stiffener(corner, corner, stud_radius) for corner in corners if has_studs]
    clearance, edge_step = max(0, rng.uniform(-2.5, 2.5)), 1 if rng.random() < 0.7 else 2
    for index in range(rng.integers(edge_step), 4, edge_step) if has_ribs else ():
        start, end = corners[index - 1], corners[index]
        trim = np.sign(end - start) * clearance
        stiffeners.append(Stiffener(start + trim, end - trim, rib_radius))
    return PackLayout(layout.pocket_centres + border, layout.pitch, size, tuple(stiffeners))


def add_header(rng: Generator, layout: PackLayout, max_stud_radius: float) -> PackLayout:
    """Lengthen the sheet for a logo, and for studs in line with some columns of pockets."""
    radius = max_stud_radius * rng.uniform(0.35, 0.8)
    half_axis = to_float_array([0, radius * max(0, rng.uniform(-0.6, 1.2))])
    half_height = max(float(half_axis[1]) + radius, 0.6) + rng.uniform(0.25, 0.8)
    width, y = float(layout.size[0]), float(layout.size[1]) + half_height - 0.2
    logo_half_width = width * rng.uniform(0, 0.4)
    centres = [to_float_array([x, y]) for x in np.unique(layout.pocket_centres[:, 0])]
    studs = tuple(
        Stiffener(centre - half_axis, centre + half_axis, radius)
        for centre in centres
        if abs(centre[0] - width / 2) > logo_half_width
    )
    size, logo_centre = to_float_array([[width, y + half_height], [width / 2, y]])
    return PackLayout(layout.pocket_centres, layout.pitch, size, studs, logo_centre)


def sample_pack_layout(
    rng: Generator,
    options: LayoutOptions,
    pocket_extent: FloatArray,
    max_gap: float,
    max_stud_radius: float,
) -> PackLayout:
    gap = (0.2 + max_gap * rng.random() ** 1.6) * rng.uniform(0.6, 1.3, 2)
    pitch = to_float_array(2 * pocket_extent + gap)
    margin = pocket_extent + rng.uniform(0.3, 1.5, 2)
    centres = to_float_array(sample_grid_cells(rng, pitch, options.pocket_counts) * pitch + margin)
    size = centres.max(axis=0) + margin + rng.uniform(0, 1.6, 2) * (rng.random(2) < 0.3)
    layout, kind = PackLayout(centres, pitch, to_float_array(size)), rng.random()
    if kind < options.stiffener_probability:
        return add_frame(rng, layout, max_stud_radius)
    if kind < 2 * options.stiffener_probability:
        return add_header(rng, layout, max_stud_radius)
    return layout
