"""Generates noisy, motion-compensated frame windows with their clean centre frames.

Each example is uint8 [6, 6, S, S]: the clean frame, the noisy frame and its neighbours at
`NEIGHBOR_OFFSETS`, each packed as four luma phases and two chroma planes.
"""

from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from training.common.arguments import create_parser
from training.common.ffmpeg import compress_h264
from training.common.footage import (
    SOURCE_KINDS,
    TILE_SIZE,
    Footage,
    animate_picture,
    join_mosaic,
    load_footage,
    sample_sequence,
    split_mosaic,
)
from training.denoise.motion import write_motion_model
from training.denoise.noise import Sequence, add_camera_noise, add_white_noise, quantize

NEIGHBOR_OFFSETS = np.array([-1, 1, -2, 2])
FRAME_COUNT = 5
CENTRE_INDEX = 2
GRID_SIZE = 3
MOTION_INPUT_SIZE = 160
SOURCE_PROBABILITIES = (0.56, 0.34, 0.1)

# Degradation: mosaic count in the training set.
MOSAIC_COUNTS = {"white": 110, "camera": 25, "camera-compressed": 70, "clean": 35}
VALIDATION_MOSAIC_COUNT = 2
CRF_RANGE = (14, 25)


def add_foreground(frames: np.ndarray, footage: Footage, rng: np.random.Generator) -> np.ndarray:
    """Overlays independently moving blobs, whose occlusions teach the network to leave no trails."""
    picture = footage.photographs[rng.integers(len(footage.photographs))]
    field = rng.standard_normal((rng.integers(5, 40),) * 2, np.float32)
    field = cv2.resize(field, picture.shape[:0:-1], interpolation=cv2.INTER_CUBIC)
    alpha = quantize((field - rng.uniform(0.3, 1.5)) * rng.uniform(1000, 8000))
    layer = animate_picture(np.concatenate([picture, alpha[None]]), FRAME_COUNT, rng)
    velocity = np.rint(rng.normal(0, rng.choice([0, 4, 14]), 2)).astype(int)
    layer = np.stack([np.roll(frame, velocity * (i - CENTRE_INDEX), (1, 2)) for i, frame in enumerate(layer)])
    opacity = layer[:, 3:] / np.float32(255)
    return frames * (1 - opacity) + layer[:, :3] * opacity


def sample_scene(footage: Footage, kind: str, rng: np.random.Generator) -> Sequence:
    frames = sample_sequence(footage, kind, FRAME_COUNT, 3, rng).astype(np.float32)
    if kind != "video" and rng.random() < 0.55:
        frames = add_foreground(frames, footage, rng)
    if rng.random() < 0.15:  # Exposure change.
        frames[:, 0] *= 1 + rng.normal(0, 0.015) * (np.arange(FRAME_COUNT) - CENTRE_INDEX)[:, None, None]
    if rng.random() < 0.1:  # Scene cut.
        cut_count = rng.integers(1, CENTRE_INDEX + 1)
        frames[:cut_count] = sample_sequence(footage, "photograph", cut_count, 3, rng)
    frames = frames[:: rng.choice([1, -1])]
    chroma = sum(frames[:, 1:, row::2, column::2] for row in (0, 1) for column in (0, 1)) / 4
    return quantize(frames[:, 0]), quantize(chroma)


def degrade_scenes(scenes: list[Sequence], degradation: str, rng: np.random.Generator) -> list[Sequence]:
    if degradation == "clean":
        return scenes
    add_noise = add_white_noise if degradation == "white" else add_camera_noise
    noisy = [add_noise(*scene, rng) for scene in scenes]
    if degradation != "camera-compressed":
        return noisy
    luma, chroma = (join_mosaic(np.stack(planes)) for planes in zip(*noisy, strict=True))
    luma, chroma = compress_h264(luma, chroma, rng.uniform(*CRF_RANGE))
    return list(zip(split_mosaic(luma, GRID_SIZE), split_mosaic(chroma, GRID_SIZE), strict=True))


class MotionCompensator:
    """Warps a neighbouring frame onto the current one with the model that the app runs."""

    def __init__(self, model: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(model, options)
        pixel_size = np.full((1, 2, 1, 1), 2 / MOTION_INPUT_SIZE, np.float32)
        positions = np.indices((MOTION_INPUT_SIZE,) * 2, np.float32)[None, ::-1]
        self.constants = {"grid": (positions + 0.5) * pixel_size - 1, "pixel_size": pixel_size}

    def warp_frame(self, current_luma: np.ndarray, luma: np.ndarray, chroma: np.ndarray) -> Sequence:
        inputs = {"current": reduce_luma(current_luma), "neighbor": reduce_luma(luma), **self.constants}
        flow = self.session.run(None, inputs)[0][0].transpose(1, 2, 0)
        return warp_plane(luma, flow, 2), np.stack([warp_plane(plane, flow, 1) for plane in chroma])


def reduce_luma(luma: np.ndarray) -> np.ndarray:
    reduced = cv2.resize(luma / np.float32(255), None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    return np.pad(reduced, (0, MOTION_INPUT_SIZE - len(reduced)), "edge")[None, None]


def warp_plane(plane: np.ndarray, flow: np.ndarray, factor: int) -> np.ndarray:
    """Warps `plane`, whose resolution is `factor` times that of the motion model's input."""
    offsets = cv2.resize(flow * factor, (MOTION_INPUT_SIZE * factor,) * 2)[: len(plane), : len(plane)]
    y, x = np.indices(plane.shape, np.float32)
    return cv2.remap(
        plane, x + offsets[..., 0], y + offsets[..., 1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )


def pack_frame(luma: np.ndarray, chroma: np.ndarray) -> np.ndarray:
    return np.stack([*(luma[row::2, column::2] for row in (0, 1) for column in (0, 1)), *chroma])


def sample_neighbor_offsets(rng: np.random.Generator) -> np.ndarray:
    """Returns `NEIGHBOR_OFFSETS`, or their substitutes at a clip's ends or among repeated frames."""
    variants = [
        NEIGHBOR_OFFSETS,
        np.abs(NEIGHBOR_OFFSETS) * rng.choice([1, -1]),
        (NEIGHBOR_OFFSETS + rng.integers(2)) // 2,
        NEIGHBOR_OFFSETS * 0,
    ]
    return rng.choice(variants, p=[0.84, 0.07, 0.03, 0.06])


def generate_examples(
    footage: Footage,
    kinds: np.ndarray,
    degradation: str,
    compensator: MotionCompensator,
    rng: np.random.Generator,
) -> np.ndarray:
    scenes = [sample_scene(footage, kind, rng) for kind in kinds]
    examples = np.empty((len(scenes), 1 + FRAME_COUNT, 6, TILE_SIZE // 2, TILE_SIZE // 2), np.uint8)
    degraded = degrade_scenes(scenes, degradation, rng)
    for example, scene, (luma, chroma) in zip(examples, scenes, degraded, strict=True):
        example[0] = pack_frame(*(planes[CENTRE_INDEX] for planes in scene))
        example[1] = pack_frame(luma[CENTRE_INDEX], chroma[CENTRE_INDEX])
        example[2:] = [
            pack_frame(*compensator.warp_frame(luma[CENTRE_INDEX], luma[index], chroma[index]))
            for index in CENTRE_INDEX + sample_neighbor_offsets(rng)
        ]
    return examples


def write_training_set(footage: Footage, compensator: MotionCompensator, directory: Path) -> None:
    rng = np.random.default_rng(1)
    examples = [
        generate_examples(footage, kinds, degradation, compensator, rng)
        for degradation, count in MOSAIC_COUNTS.items()
        for kinds in rng.choice(SOURCE_KINDS, (count, GRID_SIZE**2), p=SOURCE_PROBABILITIES)
    ]
    np.save(directory / "train.npy", np.concatenate(examples))


def write_validation_sets(footage: Footage, compensator: MotionCompensator, directory: Path) -> None:
    """Writes each degradation with its examples in equal groups, ordered as `SOURCE_KINDS`."""
    for degradation in MOSAIC_COUNTS:
        rng = np.random.default_rng(0)
        examples = [
            generate_examples(footage, np.repeat(kind, GRID_SIZE**2), degradation, compensator, rng)
            for kind in np.repeat(SOURCE_KINDS, VALIDATION_MOSAIC_COUNT)
        ]
        np.save(directory / f"validation-{degradation}.npy", np.concatenate(examples))


def main() -> None:
    parser = create_parser(__doc__, "footage_directory", "dataset_directory")
    arguments = parser.parse_args()
    cv2.setNumThreads(0)
    directory = arguments.dataset_directory
    directory.mkdir(parents=True, exist_ok=True)
    write_motion_model(directory / "motion.onnx")
    compensator = MotionCompensator(directory / "motion.onnx")

    rng = np.random.default_rng(0)
    write_validation_sets(
        load_footage(arguments.footage_directory, "validation", rng), compensator, directory
    )
    write_training_set(load_footage(arguments.footage_directory, "train", rng), compensator, directory)


if __name__ == "__main__":
    main()
