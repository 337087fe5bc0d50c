"""Generates pairs of degraded and clean luma tiles for each scale."""

from pathlib import Path

import cv2
import numpy as np

from training.common.arguments import create_parser
from training.common.ffmpeg import compress_h264, scale_luma
from training.common.footage import (
    SEQUENCE_LENGTH,
    SOURCE_KINDS,
    SOURCE_PROBABILITIES,
    Footage,
    join_mosaic,
    load_footage,
    sample_sequence,
    split_mosaic,
)
from training.upscale.dataset import ERROR_CELL_SIZE

GRID_SIZE = 6
SCALE_FILTERS = ("bicubic", "area", "lanczos", "bilinear")
HIGH_QUALITY_FILTER_PROBABILITIES = (0.7, 0.14, 0.12, 0.04)
LOW_QUALITY_FILTER_PROBABILITIES = (0.3, 0.55, 0.08, 0.07)
HIGH_QUALITY_CRF_RANGE = (1, 12)
LOW_QUALITY_CRF_RANGE = (18, 29)
FRAMES_PER_COMPRESSED_MOSAIC = 2
OVERLAY_PROBABILITY = 0.12
GRAPHICS_PER_STILL = 4

# Scale: the counts of uncompressed, high-quality and low-quality mosaics.
MOSAIC_COUNTS = {1.5: (40, 16, 18), 2: (120, 56, 88), 3: (60, 22, 26), 4: (130, 45, 50)}

# Name: (scale, filter, CRF or None for no compression).
VALIDATION_CASES = {
    "2x": (2, "bicubic", None),
    "2x-compressed": (2, "area", 23),
    "1.5x": (1.5, "bicubic", None),
    "3x": (3, "bicubic", None),
    "4x": (4, "bicubic", None),
}


def draw_overlays(frames: np.ndarray, rng: np.random.Generator) -> None:
    """Draws static, pixel-aligned boxes on `frames` [T, H, W], like letterbox bars and captions."""
    for _ in range(rng.integers(3, 12)):
        top, left = rng.integers(frames.shape[-1], size=2)
        height, width = rng.permutation([rng.integers(2, 50), rng.integers(20, 250)])
        frames[:, top : top + height, left : left + width] = rng.choice([16, 235, rng.integers(16, 236)])


def generate_pairs(
    footage: Footage,
    kinds: np.ndarray,
    scale: float,
    scale_filter: str,
    crf: float | None,
    rng: np.random.Generator,
) -> tuple[np.ndarray, np.ndarray]:
    """Returns the degraded and the clean tiles of one mosaic whose sources are `kinds`."""
    frame_count = 1 if crf is None else SEQUENCE_LENGTH
    tiles = np.stack([sample_sequence(footage, kind, frame_count, 1, rng)[:, 0] for kind in kinds])
    for tile in tiles:
        if rng.random() < OVERLAY_PROBABILITY:
            draw_overlays(tile, rng)
    clean = join_mosaic(tiles)
    size = round(clean.shape[-1] / scale)
    degraded = scale_luma(clean, size, scale_filter)
    if crf is not None:
        chroma = np.full((frame_count, 2, size // 2, size // 2), 128, np.uint8)
        degraded, _ = compress_h264(degraded, chroma, crf)
        indices = rng.choice(frame_count, FRAMES_PER_COMPRESSED_MOSAIC, replace=False)
        degraded, clean = degraded[indices], clean[indices]
    return (
        np.concatenate(split_mosaic(degraded, GRID_SIZE)),
        np.concatenate(split_mosaic(clean, GRID_SIZE)),
    )


def measure_cell_errors(degraded: np.ndarray, clean: np.ndarray) -> np.ndarray:
    """Returns the mean squared error of bicubic interpolation in each cell of one tile."""
    error = cv2.resize(degraded, clean.shape, interpolation=cv2.INTER_CUBIC).astype(np.float32) - clean
    cell_count = len(degraded) // ERROR_CELL_SIZE
    return cv2.resize(error**2, (cell_count, cell_count), interpolation=cv2.INTER_AREA)


def write_training_set(footage: Footage, scale: float, directory: Path) -> None:
    rng = np.random.default_rng(round(scale * 10))
    uncompressed_count, high_quality_count, low_quality_count = MOSAIC_COUNTS[scale]
    high_quality_crfs = [None] * uncompressed_count + [
        *rng.uniform(*HIGH_QUALITY_CRF_RANGE, high_quality_count)
    ]
    low_quality_crfs = rng.uniform(*LOW_QUALITY_CRF_RANGE, low_quality_count)
    degradations = [(crf, HIGH_QUALITY_FILTER_PROBABILITIES) for crf in high_quality_crfs]
    degradations += [(crf, LOW_QUALITY_FILTER_PROBABILITIES) for crf in low_quality_crfs]
    pairs = []
    for crf, probabilities in degradations:
        scale_filter = rng.choice(SCALE_FILTERS, p=probabilities)
        kinds = rng.choice(SOURCE_KINDS, GRID_SIZE**2, p=SOURCE_PROBABILITIES)
        pairs.append(generate_pairs(footage, kinds, scale, scale_filter, crf, rng))
    degraded, clean = map(np.concatenate, zip(*pairs, strict=True))
    errors = np.stack(list(map(measure_cell_errors, degraded, clean)))
    for name, array in {"degraded": degraded, "clean": clean, "errors": errors}.items():
        np.save(directory / f"train-{scale}x-{name}.npy", array)


def write_validation_sets(footage: Footage, directory: Path) -> None:
    """Writes each case with its tiles in equal groups, ordered as `SOURCE_KINDS`."""
    for name, degradation in VALIDATION_CASES.items():
        rng = np.random.default_rng(0)
        pairs = [
            generate_pairs(footage, np.repeat(kind, GRID_SIZE**2), *degradation, rng) for kind in SOURCE_KINDS
        ]
        degraded, clean = zip(*pairs, strict=True)
        np.save(directory / f"validation-{name}-degraded.npy", np.concatenate(degraded))
        np.save(directory / f"validation-{name}-clean.npy", np.concatenate(clean))


def main() -> None:
    parser = create_parser(__doc__, "footage_directory", "dataset_directory")
    arguments = parser.parse_args()
    cv2.setNumThreads(0)
    arguments.dataset_directory.mkdir(parents=True, exist_ok=True)

    rng = np.random.default_rng(0)
    footage = load_footage(arguments.footage_directory, "validation", rng)
    write_validation_sets(footage, arguments.dataset_directory)
    footage = load_footage(arguments.footage_directory, "train", rng, GRAPHICS_PER_STILL)
    for scale in MOSAIC_COUNTS:
        write_training_set(footage, scale, arguments.dataset_directory)


if __name__ == "__main__":
    main()
