"""Trains the small motion network to replace the full one on the finest pyramid level.

Usage: python -m training.interpolation.distill_motion WORK_DIRECTORY --minutes MINUTES
"""

import argparse

import numpy as np
from torch import Tensor
from torch.nn import functional

from training.common.arguments import create_parser
from training.common.trainer import add_training_arguments, train_model

from .layers import encode_signed
from .motion import (
    FULL_ARCHITECTURE,
    SMALL_ARCHITECTURE,
    MotionStep,
    estimate_motion,
    load_motion_step,
    refine_motion,
)
from .train_motion import MotionTask, compute_motion_loss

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
        return compute_motion_loss([(flow, state)], frames, target_flows) + STATE_WEIGHT * state_loss


if __name__ == "__main__":
    parser = create_parser(__doc__, "work_directory")
    add_training_arguments(parser)
    arguments = parser.parse_args()
    checkpoint = arguments.work_directory / f"{SMALL_ARCHITECTURE.name}.pt"
    train_model(MotionStep(SMALL_ARCHITECTURE), DistillationTask, checkpoint, arguments)
