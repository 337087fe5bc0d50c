"""Trains the small motion network to replace the full one on the finest pyramid level.

Usage: python -m training.interpolation.distill_motion WORK_DIRECTORY --minutes MINUTES
"""

import argparse

import numpy as np
from torch import Tensor
from torch.nn import functional

from training.common.trainer import train_model

from .arguments import parse_training_arguments
from .layers import encode_signed
from .motion import (
    FULL_ARCHITECTURE,
    SMALL_ARCHITECTURE,
    MotionStep,
    estimate_motion,
    load_motion_step,
    refine_motion,
)
from .train_motion import LEVEL_WEIGHTS, MotionTask, compute_motion_loss

STATE_WEIGHT = 0.5


class DistillationTask(MotionTask):
    def __init__(self, arguments: argparse.Namespace, random: np.random.Generator):
        super().__init__(arguments, random)
        self.full_step = load_motion_step(FULL_ARCHITECTURE, arguments.work_directory).requires_grad_(False)

    def compute_loss(self, model: MotionStep) -> Tensor:
        frames, target_flows = self.create_batch()
        first, _, second = frames.unbind(1)
        (_, target_state), coarser, *_ = estimate_motion(self.full_step, first, second)
        flow, state = refine_motion(model, first, second, *coarser)
        # The trajectory network was trained on the full network's state, and reads it in this encoding.
        state_loss = functional.l1_loss(encode_signed(state, 4), encode_signed(target_state, 4))
        motion_loss = compute_motion_loss([(flow, state)], LEVEL_WEIGHTS[:1], frames, target_flows)
        return motion_loss + STATE_WEIGHT * state_loss


if __name__ == "__main__":
    arguments = parse_training_arguments(__doc__)
    checkpoint = arguments.work_directory / f"{SMALL_ARCHITECTURE.name}.pt"
    train_model(MotionStep(SMALL_ARCHITECTURE), DistillationTask, checkpoint, arguments)
