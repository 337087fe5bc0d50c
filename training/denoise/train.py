"""Trains the denoiser of one accuracy level."""

import argparse

import numpy as np
import torch

from training.common.arguments import create_network_parser
from training.common.layers import crop_border
from training.common.metrics import compute_log_error
from training.common.trainer import add_training_arguments, train_model
from training.denoise.network import DenoiseNetwork

BATCH_SIZE = 10
PATCH_SIZE = 32
ERROR_FLOOR = 6e-5
# On large frames, the app saves memory by passing the two nearest neighbours twice.
NEAREST_NEIGHBORS_PROBABILITY = 0.06


def sample_patch(examples: np.ndarray, rng: np.random.Generator) -> np.ndarray:
    """Returns a flipped and rotated patch. Each symmetry also permutes the luma phases."""
    top, left = rng.integers(examples.shape[-1] - PATCH_SIZE + 1, size=2)
    patch = examples[rng.integers(len(examples)), ..., top : top + PATCH_SIZE, left : left + PATCH_SIZE]
    if rng.random() < NEAREST_NEIGHBORS_PROBABILITY:
        patch = patch[[0, 1, 2, 3, 2, 3][: len(patch)]]
    row_step, column_step, transposition = rng.integers(2, size=3) * 2 - 1
    patch = patch[..., ::row_step, ::column_step]
    phases = np.arange(4).reshape(2, 2)[::row_step, ::column_step]
    if transposition > 0:
        patch, phases = patch.swapaxes(-1, -2), phases.T
    return patch[:, [*phases.ravel(), *rng.permutation([4, 5])]]


class DenoiseTask:
    def __init__(self, arguments: argparse.Namespace, rng: np.random.Generator) -> None:
        self.examples = np.asarray(np.load(arguments.dataset_directory / "train.npy", mmap_mode="r"))
        self.rng = rng

    def compute_loss(self, model: DenoiseNetwork) -> torch.Tensor:
        examples = self.examples[:, : 2 + model.neighbor_count]
        patches = np.stack([sample_patch(examples, self.rng) for _ in range(BATCH_SIZE)], 1)
        clean, current, *neighbors = torch.from_numpy(np.ascontiguousarray(patches)) / 255
        error = model(current, neighbors) - crop_border(clean, 1)
        return compute_log_error(crop_border(error, 1), ERROR_FLOOR)


def main() -> None:
    parser = create_network_parser(__doc__, "dataset_directory", "checkpoint")
    add_training_arguments(parser)
    arguments = parser.parse_args()
    train_model(DenoiseNetwork(arguments.accuracy), DenoiseTask, arguments.checkpoint, arguments)


if __name__ == "__main__":
    main()
