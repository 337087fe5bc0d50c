"""Trains the networks that follow motion estimation, on flows from the trained motion network.

Usage: python -m training.interpolation.train_synthesis WORK_DIRECTORY --minutes MINUTES
"""

import argparse
from collections import deque
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor

from training.common.trainer import train_model

from .arguments import parse_training_arguments
from .footage import load_clips, load_stills
from .interpolator import Crop, Synthesizer, Window, analyze_frames
from .losses import SynthesisLoss
from .motion import FULL_ARCHITECTURE, load_motion_step
from .samples import ClipSampler, augment_frames, convert_frames
from .scenes import SceneGenerator

WINDOW_SIZE = 192
CROP_SIZE = 96
BATCH_SIZE = 5
REPLAY_CAPACITY = 500
"""Each step adds one example, so its motion is estimated once for about BATCH_SIZE uses."""

REAL_PROBABILITY = 0.45
NEIGHBOUR_PROBABILITY = 0.87
SOURCE_TIMES = [-1, 0, 1, 2]
ACCURACY_WEIGHTS = [16, 8, 16]


@dataclass
class Example:
    window: Window
    times: list[float]
    targets: Tensor


class SynthesisTask:
    def __init__(self, arguments: argparse.Namespace, random: np.random.Generator):
        self.random = random
        self.scenes = SceneGenerator(
            load_stills(arguments.work_directory), WINDOW_SIZE, random, overlay_probability=0.3
        )
        self.clips = ClipSampler(load_clips(arguments.work_directory), random)
        self.motion = load_motion_step(FULL_ARCHITECTURE, arguments.work_directory)
        self.examples = deque((self.create_example() for _ in range(40)), REPLAY_CAPACITY)

    def render_generated_frames(self) -> tuple[np.ndarray, list[float]]:
        random = self.random
        speed = np.exp(random.uniform(0.5, 3.4))
        scene = self.scenes.create_scene(speed, random.choice([0, 0.1, 0.25, 0.5, 0.8]))
        times = [random.uniform(0.35, 0.65), random.uniform(0.05, 0.95)]
        scene_times = np.array(SOURCE_TIMES + times) - 0.5
        if random.random() < 0.1:
            # The motion starts or stops abruptly at one frame of the pair, which must not bend it.
            limit_time = (np.minimum, np.maximum)[random.integers(2)]
            scene_times = limit_time(scene_times, random.choice([-0.5, 0.5]))
        return np.stack([scene.render(time) for time in scene_times]), times

    def crop_real_frames(self) -> tuple[np.ndarray, list[float]]:
        random = self.random
        stride = random.choice([2, 2, 2, 3, 4, 4, 5])
        frames = self.clips.choose_frames(list(range(3 * stride + 1)))[:: random.choice([1, -1])]
        chosen = frames[::stride] + frames[stride + 1 : 2 * stride]
        crops = self.clips.crop_frames(chosen, WINDOW_SIZE, random.choice([1, 1, 1.4, 2]))
        return crops, [index / stride for index in range(1, stride)]

    def create_example(self) -> Example:
        random = self.random
        is_real = random.random() < REAL_PROBABILITY
        crops, times = self.crop_real_frames() if is_real else self.render_generated_frames()
        frames = augment_frames(convert_frames(crops), SOURCE_TIMES + times, random)
        if random.random() < 0.25:
            frames[:4, 0] += torch.randn_like(frames[:4, 0]) * random.uniform(0, 0.008)
        if random.random() < 0.04:
            # A flash in an outer frame must not reach the frames between the inner two.
            frames[random.choice([0, 3]), 0].add_(random.uniform(0.05, 0.4)).clamp_(0, 1)
        return Example(analyze_frames(self.motion, frames[:4])[1], times, frames[4:, :1].clone())

    def choose_corner(self, window: Window) -> np.ndarray:
        """Returns the top left corner of the more changing of two random crops."""
        change = (window.lumas[0, 1, 0] - window.lumas[0, 2, 0]).abs()
        limit = (WINDOW_SIZE - CROP_SIZE) // 4
        corners = self.random.normal(limit / 2, limit / 3, (2, 2)).round().clip(0, limit).astype(int)
        return max(corners * 4, key=lambda c: change[c[0] :, c[1] :][:CROP_SIZE, :CROP_SIZE].sum())

    def create_batch(self) -> tuple[Window, Tensor, Tensor, Crop]:
        self.examples.append(self.create_example())
        windows, times, targets = [], [], []
        for index in self.random.integers(len(self.examples), size=BATCH_SIZE):
            example = self.examples[index]
            target_index = self.random.integers(len(example.times))
            neighbours = (self.random.random(2) < NEIGHBOUR_PROBABILITY).tolist()
            windows.append(example.window.remove_neighbours(*neighbours))
            times.append(example.times[target_index])
            targets.append(example.targets[target_index])
        columns = zip(*(vars(window).values() for window in windows), strict=True)
        crop = create_crop([self.choose_corner(window) for window in windows])
        time = torch.tensor(times).float().view(-1, 1, 1, 1)
        return Window(*map(torch.cat, columns)), time, torch.stack(targets), crop

    def compute_loss(self, model: Synthesizer) -> Tensor:
        window, time, targets, crop = self.create_batch()
        loss = SynthesisLoss(window, crop(targets), crop)
        predictions = zip(model(window, time, crop), ACCURACY_WEIGHTS, strict=True)
        return sum(weight * loss.evaluate(prediction) for prediction, weight in predictions)


def create_crop(corners: list[np.ndarray]) -> Crop:
    def crop_planes(planes: Tensor) -> Tensor:
        reduction = WINDOW_SIZE // planes.shape[-1]
        size = CROP_SIZE // reduction
        samples = planes.expand(len(corners), -1, -1, -1).unbind()
        offsets = np.array(corners) // reduction
        return torch.stack(
            [
                sample[:, top : top + size, left : left + size]
                for sample, (top, left) in zip(samples, offsets, strict=True)
            ]
        )

    return crop_planes


if __name__ == "__main__":
    arguments = parse_training_arguments(__doc__)
    train_model(Synthesizer(), SynthesisTask, arguments.work_directory / "synthesis.pt", arguments)
