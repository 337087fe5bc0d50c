"""Draws the content that photographs lack: text, line art, flat shapes and hard-edged patterns."""

import functools
import string
import subprocess

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

PICTURE_SIZE = 384
TEXT_CHARACTERS = list(string.ascii_lowercase * 3 + string.ascii_uppercase + string.digits + " " * 16)


@functools.cache
def list_fonts() -> list[str]:
    """Returns the paths of the installed outline fonts that cover English."""
    listing = subprocess.check_output(["fc-list", "-f", "%{file}\n", ":lang=en"], text=True)
    return sorted(path for path in listing.splitlines() if path.endswith((".ttf", ".otf")))


def sample_colour(rng: np.random.Generator) -> tuple[int, ...]:
    """Returns an RGB colour; near-black and near-white are frequent, as in real graphics."""
    level = rng.beta(0.6, 0.6) * 255
    return tuple(int(value) for value in np.clip(level + rng.normal(0, 35, 3), 0, 255))


def sample_log_uniform(rng: np.random.Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def draw_shape(canvas: Image.Image, rng: np.random.Generator) -> None:
    draw = ImageDraw.Draw(canvas)
    centre = rng.uniform(0, canvas.width, 2)
    radius = sample_log_uniform(rng, 0.02, 0.3) * canvas.width * rng.uniform(0.4, 1, 2)
    box = [*(centre - radius), *(centre + radius)]
    outline_width = int(rng.uniform(0, 0.012) * canvas.width)
    kind = rng.choice(["ellipse", "rectangle", "polygon"])
    if kind == "ellipse":
        draw.ellipse(box, sample_colour(rng), sample_colour(rng), outline_width)
    elif kind == "rectangle":
        draw.rectangle(box, sample_colour(rng), sample_colour(rng), outline_width)
    else:
        corners = centre + rng.normal(0, 1, (rng.integers(3, 6), 2)) * radius
        draw.polygon(corners.ravel().tolist(), sample_colour(rng))


def draw_curve(canvas: Image.Image, rng: np.random.Generator) -> None:
    start, control, end = rng.uniform(0, canvas.width, (3, 2))
    position = np.linspace(0, 1, rng.choice([2, 48]))[:, None]
    points = (1 - position) ** 2 * start + 2 * position * (1 - position) * control
    points += position**2 * end
    width = max(1, round(sample_log_uniform(rng, 0.002, 0.02) * canvas.width))
    ImageDraw.Draw(canvas).line(points.ravel().tolist(), sample_colour(rng), width, "curve")


def paste_rotated(canvas: Image.Image, layer: Image.Image, rng: np.random.Generator) -> None:
    angle = rng.choice([0, rng.normal(0, 6), rng.uniform(0, 360)])
    rotated = layer.rotate(angle, Image.Resampling.BILINEAR, expand=True)
    left, top = rng.integers(0, canvas.width, 2) - np.array(rotated.size) // 2
    canvas.paste(rotated, (int(left), int(top)), rotated)


def draw_text(canvas: Image.Image, rng: np.random.Generator) -> None:
    font_size = sample_log_uniform(rng, 0.028, 0.16) * canvas.width
    font = ImageFont.truetype(rng.choice(list_fonts()), font_size)
    lines = ["".join(rng.choice(TEXT_CHARACTERS, 24)) for _ in range(rng.integers(1, 6))]
    colour = sample_colour(rng)
    layer = Image.new("RGBA", (canvas.width * 2 // 3, canvas.width // 3), (*colour, 0))
    stroke_width = round(font_size / 16) if rng.random() < 0.15 else 0
    ImageDraw.Draw(layer).text(
        (0, 0), "\n".join(lines), colour, font, stroke_width=stroke_width, stroke_fill="black"
    )
    paste_rotated(canvas, layer, rng)


def draw_pattern(canvas: Image.Image, rng: np.random.Generator) -> None:
    size = int(rng.uniform(0.2, 0.55) * canvas.width)
    period = sample_log_uniform(rng, 0.011, 0.09) * canvas.width
    rows, columns = np.mgrid[:size, :size].astype(np.float32)
    perspective = 1 + float(rng.choice([0, rng.uniform(-0.3, 0.3)])) * rows / size
    x, y = columns / period * perspective, rows / period * perspective
    duty_cycle = rng.uniform(0.2, 0.7)
    kind = rng.choice(["stripes", "stripes", "checks", "grid", "dots", "rings", "cells"])
    if kind == "stripes":
        mask = (x if rng.random() < 0.5 else y) % 1 < duty_cycle
    elif kind == "checks":
        mask = (x % 1 < 0.5) ^ (y % 1 < 0.5)
    elif kind == "grid":
        mask = (x % 1 > duty_cycle / 2) & (y % 1 > duty_cycle / 2)
    elif kind == "dots":
        mask = np.hypot(x % 1 - 0.5, y % 1 - 0.5) < duty_cycle * 0.7
    elif kind == "rings":
        mask = np.hypot(x - x.mean(), y - y.mean()) % 1 < duty_cycle
    else:
        mask = (rng.random((64, 64)) < 0.5)[y.astype(int) % 64, x.astype(int) % 64]
    background_alpha = rng.choice([0, 255, 255])
    palette = np.array([(*sample_colour(rng), background_alpha), (*sample_colour(rng), 255)])
    paste_rotated(canvas, Image.fromarray(palette.astype(np.uint8)[mask.astype(int)]), rng)


def draw_graphic(photograph: np.ndarray, rng: np.random.Generator) -> np.ndarray:
    """Returns a uint8 RGB picture of random elements on `photograph` or on a flat colour."""
    supersampling = rng.choice([1, 2, 3], p=[0.15, 0.35, 0.5])
    canvas_size = (int(PICTURE_SIZE * supersampling),) * 2
    if rng.random() < 0.5:
        canvas = Image.fromarray(cv2.resize(photograph, canvas_size))
    else:
        canvas = Image.new("RGB", canvas_size, sample_colour(rng))
    elements = [draw_shape, draw_curve, draw_text, draw_pattern]
    for draw_element in rng.choice(elements, rng.integers(10, 22), p=rng.dirichlet([2, 2, 1.5, 1.5])):
        draw_element(canvas, rng)
    reduction = [Image.Resampling.BOX, Image.Resampling.BICUBIC, Image.Resampling.LANCZOS]
    return np.asarray(canvas.resize((PICTURE_SIZE, PICTURE_SIZE), reduction[rng.integers(3)]))
