"""Prints the gain of an upscaler checkpoint over Lanczos on validation sets."""

import torch
from torch.nn import functional

from training.common.arguments import create_network_parser
from training.common.layers import crop_border
from training.common.metrics import format_scores, measure_psnr
from training.upscale.dataset import TilePairs, resize_lanczos
from training.upscale.network import UpscaleNetwork, load_network

# At least the radius of every network.
PADDING = 16
# Output pixels this close to the edge contain parts of the adjacent tiles of the mosaic.
BORDER = 12


@torch.no_grad()
def measure_gains(network: UpscaleNetwork, degraded: torch.Tensor, clean: torch.Tensor) -> torch.Tensor:
    output = network(functional.pad(degraded, [PADDING] * 4, "replicate"))
    output = crop_border(output, (output.shape[-1] - degraded.shape[-1] * network.factor) // 2)
    network_psnr, lanczos_psnr = (
        measure_psnr(crop_border(resize_lanczos(tiles, clean.shape[-1]) - clean, BORDER))
        for tiles in (output, degraded)
    )
    return network_psnr - lanczos_psnr


def main() -> None:
    parser = create_network_parser(__doc__, "dataset_directory", "checkpoint")
    parser.add_argument("cases", nargs="+", help="keys of prepare.VALIDATION_CASES")
    arguments = parser.parse_args()
    network = load_network(arguments.checkpoint, arguments.accuracy)

    for case in arguments.cases:
        pairs = TilePairs(arguments.dataset_directory, f"validation-{case}")
        batches = ((torch.tensor(tiles)[:, None] / 255).split(2) for tiles in (pairs.degraded, pairs.clean))
        gains = [measure_gains(network, *batch) for batch in zip(*batches, strict=True)]
        print(f"{case}: {format_scores(torch.cat(gains))} over Lanczos")


if __name__ == "__main__":
    main()
