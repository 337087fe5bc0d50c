"""Prints the PSNR of a denoiser checkpoint on the validation sets."""

import numpy as np
import torch

from training.common.arguments import create_network_parser
from training.common.layers import crop_border, crop_to_match
from training.common.metrics import format_scores, measure_psnr
from training.denoise.network import load_network

# At least the radius of every network, so that all are scored on the same pixels.
BORDER = 16


@torch.no_grad()
def main() -> None:
    parser = create_network_parser(__doc__, "dataset_directory", "checkpoint")
    arguments = parser.parse_args()
    network = load_network(arguments.checkpoint, arguments.accuracy)

    for path in sorted(arguments.dataset_directory.glob("validation-*.npy")):
        scores = []
        for examples in torch.from_numpy(np.load(path)).split(2):
            clean, current, *neighbors = examples.transpose(0, 1) / 255
            clean = crop_border(clean, BORDER)
            output = network(current, neighbors[: network.neighbor_count])
            error = crop_to_match(output, clean) - clean
            noise = crop_border(current, BORDER) - clean
            scores.append(torch.stack([measure_psnr(part) for part in (noise[:, :4], *error.split(4, 1))]))
        before, luma, chroma = torch.cat(scores, 1)
        print(f"{path.stem}: luma {before.mean():.2f} -> {format_scores(luma)}, chroma {chroma.mean():.2f}")


if __name__ == "__main__":
    main()
