"""Trains the motion network on generated scenes and on real clips with a teacher flow.

Usage: python -m training.interpolation.train_motion WORK_DIRECTORY --minutes MINUTES
"""

import argparse

import numpy as np
import torch
from torch import Tensor

from training.common.trainer import train_model

from .arguments import parse_training_arguments
from .footage import load_clips, load_stills
from .layers import average_window, create_grid, create_pixel_size, resize, sample, upsample
from .motion import FULL_ARCHITECTURE, MotionStep, estimate_motion
from .samples import ClipSampler, FlowTeacher, augment_frames, convert_frames
from .scenes import SceneGenerator

CROP_SIZE = 96
GENERATED_COUNT = 2
REAL_COUNT = 1
TIMES = [-0.5, 0, 0.5]
LEVEL_WEIGHTS = [1, 0.7, 0.5, 0.35]
PHOTOMETRIC_WEIGHT = 0.7


class MotionTask:
    def __init__(self, arguments: argparse.Namespace, random: np.random.Generator):
        self.random = random
        self.scenes = SceneGenerator(
            load_stills(arguments.work_directory), CROP_SIZE, random, overlay_probability=0.17
        )
        self.clips = ClipSampler(load_clips(arguments.work_directory), random)
        self.teacher = FlowTeacher()

    def create_generated_sample(self) -> tuple[np.ndarray, np.ndarray]:
        scene = self.scenes.create_scene(speed=np.exp(self.random.uniform(0.6, 2.9)))
        return np.stack([scene.render(time) for time in TIMES]), scene.compute_flows(0)

    def create_real_sample(self) -> tuple[np.ndarray, np.ndarray]:
        stride = self.random.choice([1, 1, 2, 2, 3])
        frames = self.clips.choose_frames([0, stride, 2 * stride])[:: self.random.choice([1, -1])]
        crops = self.clips.crop_frames(frames, CROP_SIZE, self.random.choice([2, 2, 3, 4]))
        return crops, self.teacher.compute_flows(*crops)

    def create_batch(self) -> tuple[Tensor, Tensor]:
        samples = [self.create_generated_sample() for _ in range(GENERATED_COUNT)]
        samples += [self.create_real_sample() for _ in range(REAL_COUNT)]
        frames = torch.stack(
            [augment_frames(convert_frames(crops), TIMES, self.random) for crops, _ in samples]
        )
        noise_levels = torch.rand(len(samples), 1, 1, 1) ** 4 * 0.015
        frames[:, ::2, 0] += torch.randn_like(frames[:, ::2, 0]) * noise_levels
        return frames, torch.from_numpy(np.stack([flows for _, flows in samples]))

    def compute_loss(self, model: MotionStep) -> Tensor:
        frames, target_flows = self.create_batch()
        levels = estimate_motion(model, frames[:, 0], frames[:, 2])
        return compute_motion_loss(levels, LEVEL_WEIGHTS, frames, target_flows)


def compute_motion_loss(
    levels: list[tuple[Tensor, Tensor]], level_weights: list[float], frames: Tensor, target_flows: Tensor
) -> Tensor:
    """levels holds the flow and state of the finest pyramid level, then of any coarser ones."""
    first, middle, second = frames.unbind(1)
    target = (target_flows[:, 2:] - target_flows[:, :2]) / CROP_SIZE
    # The teacher is often wrong at occlusions, so real samples lean on the photometric loss.
    sample_weights = torch.tensor([1] * GENERATED_COUNT + [0.5] * REAL_COUNT).view(-1, 1, 1, 1)
    # A wrong vector costs most where a cross-fade would be wrong.
    fade_error = (middle - (first + second) / 2).abs().sum(1, keepdim=True)
    importance = sample_weights * (0.5 + (average_window(fade_error, 4, 2) * 14).clamp(max=2))
    loss = 0
    for (flow, _), weight in zip(levels, level_weights, strict=True):
        target, importance = resize(target, flow.shape[2:]), resize(importance, flow.shape[2:])
        error = (flow - target) * 2 / create_pixel_size(*flow.shape[2:])
        loss += weight * ((error.square().sum(1) + 1e-3) ** 0.35 * importance[:, 0]).mean()

    flow, state = levels[0]
    grid, flow = create_grid(CROP_SIZE, CROP_SIZE), upsample(flow)
    prediction = torch.lerp(
        sample(first[:, :1], grid - flow),
        sample(second[:, :1], grid + flow),
        torch.sigmoid(upsample(state[:, :1])),
    )
    squared_error = (prediction - middle[:, :1]).square().mean((1, 2, 3))
    return loss + PHOTOMETRIC_WEIGHT * torch.log1p(squared_error / 3e-4).mean()


if __name__ == "__main__":
    arguments = parse_training_arguments(__doc__)
    checkpoint = arguments.work_directory / f"{FULL_ARCHITECTURE.name}.pt"
    train_model(MotionStep(FULL_ARCHITECTURE), MotionTask, checkpoint, arguments)
