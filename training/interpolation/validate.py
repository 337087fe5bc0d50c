"""Prints the luma PSNR of each accuracy on the frames that training never reads.

Usage: python -m training.interpolation.validate WORK_DIRECTORY
"""

import argparse
from pathlib import Path

import numpy as np
import torch

from training.common.trainer import limit_threads

from .footage import Clip, load_clips
from .interpolator import ACCURACIES, Synthesizer, analyze_frames, load_synthesizer
from .layers import mix
from .motion import FULL_ARCHITECTURE, SMALL_ARCHITECTURE, MotionStep, load_motion_step
from .samples import CUT_DIFFERENCE, convert_frames

FRAME_COUNT = 13
MINIMUM_MEAN_DIFFERENCE = 1.5


@torch.no_grad()
def measure_clip(
    motion: MotionStep, small_motion: MotionStep, model: Synthesizer, clip: Clip, stride: int
) -> np.ndarray:
    """Keeps every stride-th frame. Returns the PSNR of a cross-fade and of each accuracy."""
    height, width = (side // 8 * 8 for side in clip.frames.shape[1:3])
    start = clip.validation_range.start
    frames = convert_frames(clip.frames[start : start + FRAME_COUNT, :height, :width])
    normal_windows = analyze_frames(motion, frames[::stride], small_motion)
    errors = []
    for index, window in enumerate(analyze_frames(motion, frames[::stride])):
        for step in range(1, stride):
            time = torch.full((1, 1, 1, 1), step / stride)
            normal, _, _ = model(normal_windows[index], time)
            _, medium, high = model(window, time)
            lumas = [mix(window.lumas[:, 1], window.lumas[:, 2], time), normal.luma, medium.luma, high.luma]
            target = frames[index * stride + step, 0]
            errors.append([(luma - target).square().mean().item() for luma in lumas])
    return -10 * np.log10(np.mean(errors, 0))


def has_continuous_motion(clip: Clip) -> bool:
    differences = clip.differences[clip.validation_range]
    return differences.mean() > MINIMUM_MEAN_DIFFERENCE and differences.max() < CUT_DIFFERENCE


def print_scores(work_directory: Path) -> None:
    motion = load_motion_step(FULL_ARCHITECTURE, work_directory)
    small_motion = load_motion_step(SMALL_ARCHITECTURE, work_directory)
    model = load_synthesizer(work_directory)
    clips = [clip for clip in load_clips(work_directory) if has_continuous_motion(clip)]
    for stride in (2, 4):
        print(f"stride {stride}: cross-fade,", ", ".join(ACCURACIES))
        scores = {clip.name: measure_clip(motion, small_motion, model, clip, stride) for clip in clips}
        scores["mean"] = np.mean(list(scores.values()), 0)
        for name, values in scores.items():
            print(f"  {name[:24]:24}", *(f"{value:6.2f}" for value in values))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    limit_threads()
    print_scores(parser.parse_args().work_directory)
