"""Trains the upscaler of one accuracy level and scale."""

import math

import numpy as np
import torch

from training.common.arguments import create_network_parser
from training.common.layers import crop_border, crop_to_match
from training.common.trainer import add_training_arguments, compute_log_error, train_network
from training.upscale.dataset import TilePairs, resize_lanczos
from training.upscale.network import UpscaleNetwork, load_network, transfer_weights

# Accuracy: (batch size, patch size). A deeper network needs more context in each patch.
BATCH_SHAPES = {"normal": (24, 28), "medium": (20, 28), "high": (10, 36)}
ERROR_FLOOR = 1e-4


def main() -> None:
    parser = create_network_parser(__doc__)
    add_training_arguments(parser)
    parser.add_argument("--scale", choices=["1.5", "2", "3", "4"], required=True)
    arguments = parser.parse_args()
    torch.set_num_threads(1)

    pairs = TilePairs(arguments.dataset_directory, f"train-{arguments.scale}x")
    network = UpscaleNetwork(arguments.accuracy, math.ceil(pairs.scale))
    if arguments.initial_checkpoint:
        transfer_weights(load_network(arguments.initial_checkpoint, arguments.accuracy), network)
    rng = np.random.default_rng()

    def compute_loss() -> torch.Tensor:
        degraded, clean = pairs.sample_batch(*BATCH_SHAPES[arguments.accuracy], rng)
        output = network(degraded)
        output = resize_lanczos(output, round(output.shape[-1] * pairs.scale / network.factor))
        error = output - crop_to_match(clean, output)
        return compute_log_error(crop_border(error, network.factor), ERROR_FLOOR)

    train_network(network, compute_loss, arguments)


if __name__ == "__main__":
    main()
