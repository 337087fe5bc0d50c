"""Decodes the training footage into a cache and splits it into training and validation frames.

Usage: python -m training.interpolation.footage FOOTAGE_DIRECTORY WORK_DIRECTORY
"""

import argparse
import subprocess
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

MAXIMUM_CLIP_HEIGHT = 480
MAXIMUM_FRAME_COUNT = 520
STILL_SIZE = 512
VALIDATION_FRAME_COUNT = 21


@dataclass
class Clip:
    name: str
    frames: np.ndarray
    """uint8 YUV 4:4:4, shaped [frame, height, width, 3]."""
    differences: np.ndarray
    """Mean absolute luma difference between each frame and the next, in 8-bit codes."""

    @property
    def validation_range(self) -> range:
        """Frame indices that training never reads."""
        start = (len(self.frames) - VALIDATION_FRAME_COUNT) * 3 // 5
        return range(start, start + VALIDATION_FRAME_COUNT)


def decode_clip(path: Path) -> np.ndarray:
    probe = ["ffprobe", "-v", "quiet", "-select_streams", "v:0", "-of", "csv=p=0"]
    size = subprocess.check_output([*probe, "-show_entries", "stream=width,height", path], text=True)
    width, height = map(int, size.split()[0].split(",")[:2])
    scale = min(1, MAXIMUM_CLIP_HEIGHT / height)
    width, height = round(width * scale), round(height * scale)
    command = ["ffmpeg", "-v", "quiet", "-i", path, "-frames:v", str(MAXIMUM_FRAME_COUNT)]
    command += ["-vf", f"scale={width}:{height}:flags=lanczos", "-fps_mode", "passthrough"]
    samples = subprocess.check_output([*command, "-pix_fmt", "yuv444p", "-f", "rawvideo", "-"])
    planes = np.frombuffer(samples, np.uint8).reshape(-1, 3, height, width)
    return np.ascontiguousarray(planes.transpose(0, 2, 3, 1))


def decode_still(path: Path) -> np.ndarray:
    image = cv2.imread(str(path))
    side = min(image.shape[:2])
    square = cv2.resize(image[:side, :side], (STILL_SIZE, STILL_SIZE), interpolation=cv2.INTER_AREA)
    return cv2.cvtColor(square, cv2.COLOR_BGR2YCrCb)[..., [0, 2, 1]]


def write_cache(footage_directory: Path, work_directory: Path) -> None:
    for name in ("frames", "differences"):
        (work_directory / name).mkdir(parents=True, exist_ok=True)
    stills = [decode_still(path) for path in sorted((footage_directory / "stills").iterdir())]
    np.save(work_directory / "stills.npy", np.ascontiguousarray(np.stack(stills)))
    for path in sorted((footage_directory / "video").iterdir()):
        frames = decode_clip(path)
        luma = frames[:, ::4, ::4, 0].astype(np.float32)
        differences = np.abs(np.diff(luma, axis=0)).mean(axis=(1, 2))
        np.save(work_directory / "frames" / f"{path.stem}.npy", frames)
        np.save(work_directory / "differences" / f"{path.stem}.npy", differences)


def load_stills(work_directory: Path) -> np.ndarray:
    return np.asarray(np.load(work_directory / "stills.npy", mmap_mode="r"))


def load_clips(work_directory: Path) -> list[Clip]:
    return [
        Clip(
            path.stem,
            np.asarray(np.load(path, mmap_mode="r")),
            np.load(work_directory / "differences" / path.name),
        )
        for path in sorted((work_directory / "frames").iterdir())
    ]


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("footage_directory", type=Path, help="holds stills/ and video/")
    parser.add_argument("work_directory", type=Path)
    arguments = parser.parse_args()
    write_cache(arguments.footage_directory, arguments.work_directory)
