"""Random room lighting, as high dynamic range maps of the hemisphere above the pack.

A map has one channel for the room and one for each lamp, so that each casts its own shadow.
Maps use the Lambert azimuthal equal-area projection, with the horizon on the unit circle.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.textures import (
    FloatArray,
    blur_image,
    create_coordinate_grid,
    remap_image,
    sample_log_uniform,
    sample_noise,
    to_float_array,
)
from training.rendering.vectors import VectorField

MAP_SIZE = 96
ROUGH_MAP_SIZE = 32
LAMP_COUNT = 3
TORCH_PROBABILITY = 0.06
MAP_X, MAP_Y = (
    (axis + 0.5) / MAP_SIZE * 2 - 1 for axis in create_coordinate_grid(MAP_SIZE, MAP_SIZE)
)
PIXEL_SOLID_ANGLE = 2 * (2 / MAP_SIZE) ** 2


@dataclass(frozen=True)
class Lamp:
    """A torch, bulb, tube or window. `half_size` is in map units; angles are in radians."""

    azimuth: float
    zenith: float
    half_size: tuple[float, float]
    strength: float

    @property
    def heading(self) -> FloatArray:
        return to_float_array([np.cos(self.azimuth), np.sin(self.azimuth)])


@dataclass(frozen=True)
class Lighting:
    """`colours` is the 4 x 3 matrix that turns a map's channels into RGB."""

    lamps: list[Lamp]
    room_strength: float
    radiance_map: FloatArray
    colours: FloatArray

    def build_gloss_map(self, roughness: float) -> FloatArray:
        return blur_image(self.radiance_map, roughness * MAP_SIZE / 2)

    def build_metal_map(self, roughness: tuple[float, float], haze: float) -> FloatArray:
        """Return the radiance blurred by `roughness` along x and y, plus a wide `haze` lobe."""
        size = (ROUGH_MAP_SIZE, ROUGH_MAP_SIZE)
        radiance = to_float_array(cv2.resize(self.radiance_map, size, interpolation=cv2.INTER_AREA))
        sigma_x, sigma_y = (value * ROUGH_MAP_SIZE / 2 for value in roughness)
        lobe = to_float_array(cv2.GaussianBlur(radiance, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y))
        return lobe * (1 - haze) + blur_image(radiance, ROUGH_MAP_SIZE / 4) * haze

    def build_diffuse_map(self, wrap: float) -> FloatArray:
        """Return irradiance by surface normal. `wrap` stands for bounced and scattered light."""
        squared_radius = np.minimum(MAP_X**2 + MAP_Y**2, 1)
        z, spread = 1 - squared_radius, np.sqrt(2 - squared_radius)
        channels = [self.room_strength * (1 + wrap + z) / (2 + wrap)]
        for lamp in self.lamps:
            sideways = (MAP_X * lamp.heading[0] + MAP_Y * lamp.heading[1]) * spread
            incidence = sideways * np.sin(lamp.zenith) + z * np.cos(lamp.zenith)
            channels.append(lamp.strength * np.maximum(incidence + wrap, wrap / 2) / (1 + wrap))
        return to_float_array(np.dstack(channels))

    def compute_colour(
        self, light_map: FloatArray, directions: VectorField, visibility: FloatArray | float = 1
    ) -> FloatArray:
        """Look up `directions` in `light_map`. A downward ray is mirrored by the sheet."""
        radius = len(light_map) / 2
        scale = radius / np.sqrt(1 + np.abs(directions.z))
        channels = remap_image(
            light_map, directions.x * scale + (radius - 0.5), directions.y * scale + (radius - 0.5)
        )
        return to_float_array((channels * visibility) @ self.colours)


def sample_lamp(rng: Generator, strength: float) -> Lamp:
    azimuth, zenith, kind = rng.uniform(0, 2 * np.pi), rng.triangular(0.15, 0.75, 1.3), rng.random()
    if kind < TORCH_PROBABILITY:
        return Lamp(azimuth, rng.uniform(0.02, 0.25), (0.025, 0.025), strength)
    if kind < 0.42:
        radius = sample_log_uniform(rng, 0.02, 0.14)
        return Lamp(azimuth, zenith, (radius, radius), strength)
    if kind < 0.65:
        return Lamp(azimuth, zenith, (rng.uniform(0.015, 0.05), rng.uniform(0.1, 0.5)), strength)
    window_size = (rng.uniform(0.1, 0.3), rng.uniform(0.15, 0.45))
    return Lamp(azimuth, rng.uniform(0.7, 1.3), window_size, strength)


def sample_patch(rng: Generator, centre: FloatArray, half_size: tuple[float, float]) -> FloatArray:
    """Return the map mask of a rounded rectangle at a random angle."""
    angle = rng.uniform(0, np.pi)
    sine, cosine = float(np.sin(angle)), float(np.cos(angle))
    x, y = MAP_X - centre[0], MAP_Y - centre[1]
    across = np.square((x * cosine + y * sine) / half_size[0])
    along = np.square((y * cosine - x * sine) / half_size[1])
    return to_float_array(np.clip(1.5 - across * across - along * along, 0, 1))


def sample_room_radiance(rng: Generator) -> FloatArray:
    """Return walls and furniture with a mean of 1, darkened overhead by the phone and its user."""
    noise = sample_noise(rng, MAP_X.shape, int(rng.integers(4, 14)))
    room = np.exp(np.tanh(noise * rng.uniform(0.5, 4)) * rng.uniform(0.1, 0.9))
    room *= np.exp((MAP_X**2 + MAP_Y**2) * rng.uniform(-2, 0.5))
    for spread, size in ((0.12, rng.uniform(0.08, 0.2)), (0.45, rng.uniform(0.15, 0.35))):
        centre = to_float_array(rng.normal(0, spread, 2))
        room *= 1 - sample_patch(rng, centre, (size, size * 1.8)) * rng.uniform(0.2, 0.9)
    return to_float_array(room / room.mean())


def sample_lighting(rng: Generator) -> Lighting:
    """Return lighting under which level white paper has a radiance of about 1."""
    strengths = [1.0, *(rng.random() ** 2.2 for _ in range(LAMP_COUNT - 1))]
    lamps = [sample_lamp(rng, strength) for strength in strengths]
    room_strength = sample_log_uniform(rng, 0.06, 1.8)
    channels = [sample_room_radiance(rng) * room_strength]
    for lamp in lamps:
        centre = to_float_array(lamp.heading * np.sqrt(1 - np.cos(lamp.zenith)))
        patch = sample_patch(rng, centre, lamp.half_size)
        channels.append(patch * lamp.strength * np.pi / (patch.sum() * PIXEL_SOLID_ANGLE))
    warmth = rng.normal(0, rng.uniform(0.02, 0.4), LAMP_COUNT + 1)
    colours = np.exp(np.outer(warmth, [1, 0, -1]))
    irradiances = [room_strength, *(lamp.strength * np.cos(lamp.zenith) for lamp in lamps)]
    colours /= irradiances @ colours
    return Lighting(
        lamps, room_strength, to_float_array(np.dstack(channels)), to_float_array(colours)
    )
