"""Trains the upscaler of one accuracy level and scale."""

import argparse
import math

import numpy as np
import torch

from training.common.arguments import create_network_parser
from training.common.layers import crop_border, crop_to_match
from training.common.metrics import compute_log_error
from training.common.trainer import add_training_arguments, train_model
from training.upscale.dataset import PatchSampler, resize_lanczos
from training.upscale.network import LUMA_KERNEL_SIZE, UpscaleNetwork, transfer_weights

BATCH_PIXEL_COUNT = 20_000
ERROR_FLOOR = 1e-4


class UpscaleTask:
    def __init__(self, arguments: argparse.Namespace, rng: np.random.Generator) -> None:
        self.sampler = PatchSampler(arguments.dataset_directory, f"train-{arguments.scale}x", rng)
        self.batch_size = BATCH_PIXEL_COUNT // arguments.patch_size**2
        self.input_size = arguments.patch_size + LUMA_KERNEL_SIZE - 1

    def compute_loss(self, model: UpscaleNetwork) -> torch.Tensor:
        degraded, clean = self.sampler.sample_batch(self.batch_size, self.input_size)
        output = model(degraded)
        output = resize_lanczos(output, round(output.shape[-1] * self.sampler.pairs.scale / model.factor))
        error = output - crop_to_match(clean, output)
        return compute_log_error(crop_border(error, model.factor), ERROR_FLOOR)


def main() -> None:
    parser = create_network_parser(__doc__, "dataset_directory", "checkpoint")
    add_training_arguments(parser)
    parser.add_argument("--scale", choices=["1.5", "2", "3", "4"], required=True)
    parser.add_argument(
        "--patch-size",
        type=int,
        default=16,
        help="even side in input pixels; small patches converge faster, large ones teach a wider context",
    )
    arguments = parser.parse_args()
    network = UpscaleNetwork(arguments.accuracy, math.ceil(float(arguments.scale)))
    train_model(network, UpscaleTask, arguments.checkpoint, arguments, transfer_weights)


if __name__ == "__main__":
    main()
