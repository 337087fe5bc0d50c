"""Loads the training footage and samples short, square, clean sequences from it."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from training.common.ffmpeg import read_video
from training.common.graphics import draw_graphic

TILE_SIZE = 288
SEQUENCE_LENGTH = 8
SPLITS = ("train", "validation")
SOURCE_KINDS = ("photograph", "video", "graphic")
SOURCE_PROBABILITIES = (0.52, 0.26, 0.22)

VALIDATION_STILL_INTERVAL = 12
VALIDATION_VIDEOS = ("sam2_04_coffee", "opencv_box")
MAX_STILL_SIZE = 1024
VIDEO_FRAME_LIMIT = 280
SEQUENCES_PER_VIDEO = 10

RGB_TO_LIMITED_BT709 = np.array(
    [[0.1826, 0.6142, 0.0620, 16], [-0.1006, -0.3386, 0.4392, 128], [0.4392, -0.3989, -0.0403, 128]]
)


@dataclass
class Footage:
    """uint8 limited-range YUV 4:4:4 pictures [3, H, W] and sequences [T, 3, H, W]."""

    photographs: list[np.ndarray]
    graphics: list[np.ndarray]
    sequences: list[np.ndarray]


def convert_to_yuv(rgb: np.ndarray) -> np.ndarray:
    return np.ascontiguousarray(cv2.transform(rgb, RGB_TO_LIMITED_BT709).transpose(2, 0, 1))


def read_still(path: Path) -> np.ndarray:
    rgb = cv2.cvtColor(cv2.imread(str(path)), cv2.COLOR_BGR2RGB)
    factor = min(1, MAX_STILL_SIZE / max(rgb.shape))
    return cv2.resize(rgb, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA)


def read_sequences(path: Path) -> list[np.ndarray]:
    frames = read_video(path, VIDEO_FRAME_LIMIT)
    starts = range(0, len(frames) - SEQUENCE_LENGTH, VIDEO_FRAME_LIMIT // SEQUENCES_PER_VIDEO)
    return [frames[start : start + SEQUENCE_LENGTH].copy() for start in starts]


def load_footage(
    directory: Path, split: str, rng: np.random.Generator, graphics_per_still: int = 1
) -> Footage:
    """Loads one of `SPLITS` from `directory`/stills and `directory`/video."""
    is_validation = split == "validation"
    stills = [
        read_still(path)
        for index, path in enumerate(sorted((directory / "stills").iterdir()))
        if (index % VALIDATION_STILL_INTERVAL == 0) == is_validation
    ]
    sequences = [
        sequence
        for path in sorted((directory / "video").iterdir())
        if (path.stem in VALIDATION_VIDEOS) == is_validation
        for sequence in read_sequences(path)
    ]
    return Footage(
        photographs=[convert_to_yuv(still) for still in stills],
        graphics=[convert_to_yuv(draw_graphic(still, rng)) for still in stills * graphics_per_still],
        sequences=sequences,
    )


def sample_crop(frames: np.ndarray, rng: np.random.Generator) -> np.ndarray:
    top, left = (rng.integers(size - TILE_SIZE + 1) for size in frames.shape[-2:])
    return frames[..., top : top + TILE_SIZE, left : left + TILE_SIZE]


def measure_detail(sequence: np.ndarray) -> float:
    return float(cv2.Laplacian(sequence[0, 0], cv2.CV_32F).std())


def animate_picture(picture: np.ndarray, frame_count: int, rng: np.random.Generator) -> np.ndarray:
    """Moves a virtual camera over `picture` [C, H, W].

    Half of the sequences pan by whole pixels, which keeps the picture's full sharpness. The others
    also rotate and zoom, which softens them as a lens does.
    """
    size = np.array(picture.shape[:0:-1])
    centre = rng.uniform(TILE_SIZE / 2, np.maximum(size - TILE_SIZE / 2, TILE_SIZE / 2))
    velocity = rng.normal(0, rng.choice([0, 0.4, 1.5, 4]), 2)
    is_resampled = rng.random() < 0.5
    angle, angle_step = rng.normal(0, 0.2), rng.normal(0, 0.002) * np.abs(velocity).mean()
    pitch, pitch_step = rng.uniform(0.6, 1.05), rng.normal(0, 0.002) * np.abs(velocity).mean()
    flags = cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP
    frames = np.empty((frame_count, len(picture), TILE_SIZE, TILE_SIZE), np.uint8)
    for index, frame in enumerate(frames):
        position = centre + velocity * index
        if is_resampled:
            cosine, sine = np.cos(angle + angle_step * index), np.sin(angle + angle_step * index)
            linear = (pitch + pitch_step * index) * np.array([[cosine, -sine], [sine, cosine]])
            matrix = np.column_stack([linear, position - linear.sum(1) * TILE_SIZE / 2])
        else:
            matrix = np.column_stack([np.eye(2), np.round(position - TILE_SIZE / 2)])
        for plane, output in zip(picture, frame, strict=True):
            cv2.warpAffine(plane, matrix, output.shape, output, flags, cv2.BORDER_REFLECT)
    return frames


def sample_sequence(
    footage: Footage, kind: str, frame_count: int, plane_count: int, rng: np.random.Generator
) -> np.ndarray:
    """Returns uint8 frames [frame_count, plane_count, TILE_SIZE, TILE_SIZE] of source `kind`."""
    if kind == "video":
        areas = np.array([sequence[0, 0].size for sequence in footage.sequences])
        # Much of the video is blank wall, so the most detailed of three crops is kept.
        indices = rng.choice(len(areas), 3, p=areas / areas.sum())
        crops = [sample_crop(footage.sequences[index], rng) for index in indices]
        return max(crops, key=measure_detail)[:frame_count, :plane_count]
    pictures = footage.photographs if kind == "photograph" else footage.graphics
    return animate_picture(pictures[rng.integers(len(pictures))][:plane_count], frame_count, rng)


def join_mosaic(tiles: np.ndarray) -> np.ndarray:
    """Joins tiles [G * G, ..., S, S] into [..., G * S, G * S], so one ffmpeg run degrades all."""
    grid_size = round(len(tiles) ** 0.5)
    return np.block([list(row) for row in np.split(tiles, grid_size)])


def split_mosaic(mosaic: np.ndarray, grid_size: int) -> np.ndarray:
    """Inverts `join_mosaic`."""
    rows = np.split(mosaic, grid_size, axis=-2)
    return np.stack([tile for row in rows for tile in np.split(row, grid_size, axis=-1)])
