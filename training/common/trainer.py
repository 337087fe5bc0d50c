"""Trains one model for a fixed time in several single-threaded processes.

Each process applies its updates to shared weights without locking. Unlike an OpenMP team, this
loses no speed to barriers when other programs compete for the cores.
"""

import argparse
import copy
import time
from collections.abc import Callable
from pathlib import Path
from typing import Protocol

import cv2
import numpy as np
import torch
from torch import Tensor, multiprocessing, nn

from training.common.soap import Soap

WARMUP_STEP_COUNT = 100
DECAY_FRACTION = 0.7
WEIGHT_DECAY = 0.01
AVERAGE_DECAY = 0.99
CHECKPOINT_INTERVAL_SECONDS = 120


class Task(Protocol):
    def compute_loss(self, model: nn.Module) -> Tensor:
        """Returns the loss on a new random batch."""


TaskFactory = Callable[[argparse.Namespace, np.random.Generator], Task]


def add_training_arguments(parser: argparse.ArgumentParser) -> None:
    parser.add_argument("--minutes", type=float, required=True, help="wall-clock duration")
    parser.add_argument("--process-count", type=int, default=1)
    parser.add_argument("--learning-rate", type=float, default=2e-3)
    parser.add_argument("--initial-checkpoint", type=Path, help="weights to start from")


def limit_threads() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)


def load_weights(model: nn.Module, checkpoint: Path) -> None:
    model.load_state_dict(torch.load(checkpoint))


def train_model(
    model: nn.Module,
    create_task: TaskFactory,
    checkpoint: Path,
    arguments: argparse.Namespace,
    load_initial_weights: Callable[[nn.Module, Path], None] = load_weights,
) -> None:
    """Minimises the task's loss and saves a moving average of the weights as checkpoint."""
    if arguments.initial_checkpoint:
        load_initial_weights(model, arguments.initial_checkpoint)
    model.to(memory_format=torch.channels_last).share_memory()
    multiprocessing.spawn(run_worker, (model, create_task, checkpoint, arguments), arguments.process_count)


def run_worker(
    rank: int,
    shared_model: nn.Module,
    create_task: TaskFactory,
    checkpoint: Path,
    arguments: argparse.Namespace,
) -> None:
    limit_threads()
    task = create_task(arguments, np.random.default_rng())
    model = copy.deepcopy(shared_model)
    average_model = copy.deepcopy(shared_model)
    optimizer = Soap()
    start_time = checkpoint_time = time.monotonic()
    losses = []
    step_count = 0
    while (progress := (time.monotonic() - start_time) / (arguments.minutes * 60)) < 1:
        step_count += 1
        schedule = min(1, step_count / WARMUP_STEP_COUNT, (1 - progress) / DECAY_FRACTION)
        blend_weights(model, shared_model, 1)
        model.zero_grad()
        loss = task.compute_loss(model)
        loss.backward()
        if nn.utils.clip_grad_norm_(model.parameters(), 1).isfinite():
            apply_gradients(shared_model, model, optimizer, arguments.learning_rate * schedule)
        if rank > 0:
            continue
        losses.append(loss.item())
        blend_weights(average_model, shared_model, 1 - AVERAGE_DECAY)
        if time.monotonic() - checkpoint_time > CHECKPOINT_INTERVAL_SECONDS:
            print(f"{progress:.0%} step {step_count} loss {np.mean(losses):.4f}", flush=True)
            save_checkpoint(average_model, checkpoint)
            checkpoint_time, losses = time.monotonic(), []
    if rank == 0:
        save_checkpoint(average_model, checkpoint)
    print(f"process {rank} finished after {step_count} steps")


@torch.no_grad()
def blend_weights(target: nn.Module, source: nn.Module, weight: float) -> None:
    for parameter, value in zip(target.parameters(), source.parameters(), strict=True):
        parameter.lerp_(value, weight)


@torch.no_grad()
def apply_gradients(target: nn.Module, source: nn.Module, optimizer: Soap, learning_rate: float) -> None:
    for shared, local in zip(target.parameters(), source.parameters(), strict=True):
        shared -= learning_rate * (optimizer.compute_direction(local) + WEIGHT_DECAY * local)


def save_checkpoint(model: nn.Module, path: Path) -> None:
    temporary_path = path.with_suffix(".partial")
    torch.save(model.state_dict(), temporary_path)
    temporary_path.replace(path)
