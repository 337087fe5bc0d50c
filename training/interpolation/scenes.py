"""Layered scenes cut from still pictures, with exact motion at any instant.

Time is measured in source frame intervals. The pair to interpolate is at -0.5 and 0.5.
"""

import string
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

OVERSAMPLING = 2
"""Sprite pixels per scene pixel, so that bilinear rendering is equally sharp at every phase."""


@dataclass
class Layer:
    sprite: np.ndarray
    """uint8 YUV and alpha, premultiplied."""
    path: np.ndarray
    """Polynomial coefficients in time (rows, constant first) of x, y, angle and two log scales."""
    is_tiled: bool = False

    def get_transform(self, time: float) -> np.ndarray:
        x, y, angle, scale_x, scale_y = time ** np.arange(len(self.path)) @ self.path
        rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
        transform = np.eye(3)
        transform[:2, :2] = rotation * np.exp([scale_x, scale_y]) / OVERSAMPLING
        transform[:2, 2] = (x, y) - transform[:2, :2] @ np.full(2, len(self.sprite) / 2)
        return transform

    def render(self, time: float, size: int) -> np.ndarray:
        border = cv2.BORDER_REFLECT if self.is_tiled else cv2.BORDER_CONSTANT
        transform = self.get_transform(time)[:2]
        return cv2.warpAffine(self.sprite, transform, (size, size), borderMode=border)


@dataclass
class Scene:
    layers: list[Layer]
    size: int

    def render(self, time: float) -> np.ndarray:
        image = self.layers[0].render(time, self.size)
        for layer in self.layers[1:]:
            foreground = layer.render(time, self.size)
            transparency = cv2.merge([255 - foreground[..., 3]] * 4)
            image = cv2.add(cv2.multiply(image, transparency, scale=1 / 255), foreground)
        return image[..., :3]

    def compute_flows(self, time: float) -> np.ndarray:
        """Returns the displacement in pixels from time to each frame of the pair: [4, size, size]."""
        rows, columns = np.indices((self.size, self.size), np.float32).reshape(2, -1)
        positions = np.stack([columns, rows, np.ones_like(rows)])
        flows = np.zeros((4, self.size**2), np.float32)
        for layer in self.layers:
            inverse = np.linalg.inv(layer.get_transform(time))
            steps = [(layer.get_transform(end) @ inverse - np.eye(3))[:2] for end in (-0.5, 0.5)]
            is_covered = layer.render(time, self.size)[..., 3].reshape(-1) > 80
            np.copyto(flows, np.vstack(steps).astype(np.float32) @ positions, where=is_covered)
        return flows.reshape(4, self.size, self.size)


class SceneGenerator:
    def __init__(self, stills: np.ndarray, size: int, random: Generator, overlay_probability: float):
        self.overlay_probability = overlay_probability
        self.stills = stills
        self.size = size
        self.random = random

    def create_scene(self, speed: float, acceleration: float = 0) -> Scene:
        """speed is in pixels per interval, and acceleration is relative to speed."""
        random = self.random
        shutter = random.choice([0, random.uniform(0, 0.6)])
        camera = self.create_path(speed * random.choice([0, 0.05, 0.3, 1, 1]), 3, acceleration)
        camera[0, :2] = self.size / 2
        sprite_size = self.size * 3
        background = self.create_sprite(np.full((sprite_size, sprite_size), 255, np.uint8))
        layers = [Layer(blur_sprite(background, camera, shutter), camera, is_tiled=True)]
        if random.random() < 0.15:
            path = camera.copy()
            path[1:] *= random.choice([1, random.uniform(1, 1.6)])
            layers.append(Layer(self.create_sprite(self.draw_fence(), flat_chance=0.8), path, True))
        for _ in range(random.integers(1, 9)):
            extent = np.exp(random.uniform(np.log(0.17), np.log(1.4)))
            path = self.create_path(speed * random.choice([0.3, 1, 1]), extent, acceleration)
            path[1:, :2] += camera[1:, :2] * random.integers(2)
            path[0, 2] = np.arctan2(path[1, 1], path[1, 0])
            sprite = self.create_sprite(self.draw_object(int(extent * self.size * OVERSAMPLING)))
            layers.append(Layer(blur_sprite(sprite, path, shutter), path))
        if random.random() < self.overlay_probability:
            layers.append(self.create_overlay())
        elif random.random() < 0.08:
            ticker = self.create_overlay()
            ticker.path[1, random.integers(2)] = random.normal(0, 3)
            layers.append(ticker)
        return Scene(layers, self.size)

    def create_path(self, speed: float, extent: float, acceleration: float) -> np.ndarray:
        random = self.random
        deformation = min(0.25, speed / (extent * self.size)) * random.choice([0, 0.4, 1])
        spread = np.array([speed, speed, deformation * 1.3, deformation / 2, deformation / 2])
        if random.random() < 0.3:
            spread[random.integers(2)] *= random.choice([0, 0.1])
        order_scales = np.array([0, 1, acceleration / 2, acceleration**2 / 6])
        path = random.normal(size=(4, 5)) * spread * order_scales[:, None]
        # The sprite's x axis follows the velocity, so motion blur is a horizontal box filter.
        path[0, :3] = *random.uniform(0, self.size, 2), np.arctan2(path[1, 1], path[1, 0])
        return path

    def create_sprite(self, alpha: np.ndarray, flat_chance: float = 0.15) -> np.ndarray:
        random = self.random
        still = self.stills[random.integers(len(self.stills))]
        side = int(np.clip(len(alpha) * np.exp(random.uniform(-1.1, 0.4)), 4, len(still)))
        top, left = random.integers(0, len(still) - side + 1, 2)
        texture = still[top : top + side, left : left + side]
        texture = cv2.resize(texture, alpha.shape, interpolation=cv2.INTER_CUBIC)
        if side > len(alpha) * 0.7:
            texture = cv2.GaussianBlur(texture, (3, 3), 0)
        if random.random() < flat_chance:
            colour = np.array([[[random.uniform(0, 255), *random.normal(128, 15, 2)]]], np.uint8)
            contrast = random.uniform(0, 0.25)
            fill = cv2.resize(colour, alpha.shape, interpolation=cv2.INTER_NEAREST)
            texture = cv2.addWeighted(texture, contrast, fill, 1 - contrast, 0)
        if random.random() < 0.3:
            # Without moving lettering, the networks learn that all text is a still overlay.
            glyphs = self.draw_text(len(alpha), len(alpha) // 50 + 1)
            ink = cv2.multiply(glyphs, np.full_like(glyphs, random.choice([20, 60, 235])), scale=1 / 255)
            texture[..., 0] = cv2.add(cv2.multiply(texture[..., 0], 255 - glyphs, scale=1 / 255), ink)
        opaque = cv2.cvtColor(texture, cv2.COLOR_RGB2RGBA)
        return cv2.multiply(opaque, cv2.merge([alpha] * 4), scale=1 / 255)

    def draw_object(self, side: int) -> np.ndarray:
        """Returns the alpha of a blob, a polygon or a jointed limb."""
        random = self.random
        alpha = np.zeros((side, side), np.uint8)
        points = (random.uniform(0.15, 0.85, (random.integers(3, 7), 2)) * side).astype(np.int32)
        shape = random.integers(4)
        if shape <= 1:
            axes = (random.uniform(0.12, 0.4, 2) * side).astype(int).tolist()
            cv2.ellipse(alpha, (side // 2,) * 2, axes, random.uniform(0, 180), 0, 360, 255, -1)
        if shape in (1, 2):
            thickness = max(2, int(side * random.uniform(0.02, 0.2)))
            cv2.polylines(alpha, [points[:4]], False, 255, thickness)
        if shape == 3:
            cv2.fillPoly(alpha, [cv2.convexHull(points)], 255)
        return cv2.GaussianBlur(alpha, (0, 0), random.uniform(0.7, 1.6))

    def draw_fence(self) -> np.ndarray:
        random = self.random
        side = self.size * 4
        period = random.uniform(10, 56)
        bars = (np.arange(side) % period < period * random.uniform(0.1, 0.5)).astype(np.uint8) * 255
        has_columns, has_rows = [(1, 0), (0, 1), (1, 1)][random.choice(3, p=[0.45, 0.1, 0.45])]
        alpha = np.maximum(bars[None] * has_columns, bars[:, None] * has_rows)
        angle = random.choice([0, random.uniform(0, 90)])
        rotation = cv2.getRotationMatrix2D((side / 2, side / 2), angle, 1)
        return cv2.GaussianBlur(cv2.warpAffine(alpha, rotation, alpha.shape), (3, 3), 0)

    def draw_text(self, side: int, line_count: int) -> np.ndarray:
        random = self.random
        glyphs = np.zeros((side, side), np.uint8)
        for _ in range(line_count):
            text = "".join(random.choice(list(string.ascii_letters + string.digits + "    "), 12))
            origin = int(random.integers(-side // 3, side // 2)), int(random.integers(10, side))
            font, scale = int(random.integers(0, 5)), random.uniform(0.4, self.size / 60)
            cv2.putText(glyphs, text, origin, font, scale, 255, int(random.integers(1, 4)))
        return glyphs

    def create_overlay(self) -> Layer:
        """Returns a still layer of captions, with a panel or a letterbox bar at random."""
        random = self.random
        side = self.size * OVERSAMPLING + 4
        glyphs = self.draw_text(side, random.integers(0, 4))
        alpha = cv2.dilate(glyphs, np.ones((random.choice([1, 1, 5]),) * 2, np.uint8))
        if random.random() < 0.3:
            (left, top), (width, height) = random.integers(0, side, 2), random.integers(3, 70, 2)
            panel = np.s_[top : top + height, left : left + width]
            alpha[panel] = glyphs[panel] = random.choice([255, 255, 160])
        if random.random() < 0.45:
            np.rot90(alpha, random.integers(4))[: random.integers(6, side // 3)] = 255
        colour = [random.choice([235, random.uniform(16, 235)]), *random.normal(128, 12, 2), 255]
        black = [16, 128, 128, 255]
        planes = [
            cv2.addWeighted(glyphs, (value - base) / 255, alpha, base / 255, 0)
            for value, base in zip(colour, black, strict=True)
        ]
        path = np.array([[self.size / 2, self.size / 2, 0, 0, 0], [0] * 5])
        return Layer(cv2.blur(cv2.merge(planes), (2, 2)), path)


def blur_sprite(sprite: np.ndarray, path: np.ndarray, shutter: float) -> np.ndarray:
    """Applies the motion blur of an exposure that lasts shutter intervals."""
    length = min(np.hypot(*path[1, :2]) * shutter * OVERSAMPLING, len(sprite) / 4)
    return cv2.blur(sprite, (int(length / 2) * 2 + 1, 1)) if length >= 2 else sprite
