"""A training loop whose learning rate schedule follows the elapsed time."""

import argparse
import copy
import time
from collections.abc import Callable
from pathlib import Path

import torch

from training.common.soap import Soap

WARMUP_STEPS = 100
DECAY_FRACTION = 0.7
WEIGHT_DECAY = 0.005
AVERAGE_INTERVAL_STEPS = 8
AVERAGE_WEIGHT = 0.04
CHECKPOINT_INTERVAL_SECONDS = 120


def add_training_arguments(parser: argparse.ArgumentParser) -> None:
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("checkpoint", type=Path, help="file that receives the weights")
    parser.add_argument("--minutes", type=float, required=True, help="wall-clock duration")
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--initial-checkpoint", type=Path, help="weights to start from")


def train_network(
    network: torch.nn.Module,
    compute_loss: Callable[[], torch.Tensor],
    arguments: argparse.Namespace,
) -> None:
    """Minimises `compute_loss` and saves a moving average of the weights as the checkpoint."""
    torch.set_flush_denormal(True)
    network.to(memory_format=torch.channels_last)
    average = copy.deepcopy(network).requires_grad_(False)
    optimiser = Soap(network.parameters(), WEIGHT_DECAY)
    start_time = checkpoint_time = time.monotonic()
    step = 0

    while (progress := (time.monotonic() - start_time) / (arguments.minutes * 60)) < 1:
        step += 1
        schedule = min(step / WARMUP_STEPS, 1, (1 - progress) / DECAY_FRACTION)
        optimiser.param_groups[0]["lr"] = arguments.learning_rate * schedule
        optimiser.zero_grad()
        compute_loss().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        optimiser.step()

        if step % AVERAGE_INTERVAL_STEPS == 0:
            for averaged, current in zip(average.parameters(), network.parameters(), strict=True):
                averaged.lerp_(current.detach(), AVERAGE_WEIGHT)
        if time.monotonic() - checkpoint_time > CHECKPOINT_INTERVAL_SECONDS:
            checkpoint_time = time.monotonic()
            torch.save(average.state_dict(), arguments.checkpoint)
            print(f"step {step}, {progress:.0%}", flush=True)

    torch.save(average.state_dict(), arguments.checkpoint)
    print(f"finished after {step} steps")


def compute_log_error(error: torch.Tensor, floor: float) -> torch.Tensor:
    """Returns the mean over patches of log(mean squared `error` + `floor`).

    This is the mean PSNR up to sign and scale, so high-contrast patches do not dominate a batch.
    `floor` limits the weight of patches that are already nearly exact.
    """
    return (error.square().mean((1, 2, 3)) + floor).log().mean()
