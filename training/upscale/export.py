"""Exports an upscaler checkpoint as an ONNX model.

The model maps `luma` [1, 1, H + 2 * radius, W + 2 * radius] to `phases` [1, factor * factor, H, W],
the output pixels of each input pixel in row-major order.
"""

from pathlib import Path

import onnxruntime
import torch
from torch import nn
from torch.nn import functional

from training.common.arguments import create_network_parser
from training.common.export import ModelWriter, count_weights
from training.upscale.network import (
    FEATURE_GAIN,
    LUMA_KERNEL_SIZE,
    UpscaleNetwork,
    load_network,
)

PROBE_SIZE = 48


@torch.no_grad()
def export_network(network: UpscaleNetwork, path: Path) -> None:
    flat_residual = network.compute_residual(torch.zeros(1, 1, PROBE_SIZE, PROBE_SIZE))
    radius = (PROBE_SIZE - flat_residual.shape[-1]) // 2
    # The residual is the same for every flat input. Removing it makes flat colours exact.
    head_bias = network.head.bias / FEATURE_GAIN - flat_residual[0, :, 0, 0]

    writer = ModelWriter()
    luma = writer.add_input("luma", 1)
    stem_weight = network.stem.compute_weight() * FEATURE_GAIN
    features = writer.add_convolution(luma, stem_weight, network.stem.bias)
    features = writer.add_layers(features, network.trunk)
    if network.filters:
        filter_radius = LUMA_KERNEL_SIZE // 2 + network.head.kernel_size[0] // 2
        responses = writer.add_convolution(
            writer.add_crop(luma, radius - filter_radius), network.filters.compute_weight() * FEATURE_GAIN
        )
        features = writer.add_node("Mul", features, responses)
    residual = writer.add_convolution(features, network.head.weight / FEATURE_GAIN, head_bias)
    interpolated = writer.add_convolution(
        writer.add_crop(luma, radius - LUMA_KERNEL_SIZE // 2),
        network.compute_interpolation_weight(),
    )
    writer.add_output("phases", writer.add_node("Add", interpolated, residual), network.factor**2)
    writer.save(
        path,
        factor=network.factor,
        radius=radius,
        channel_count=max(layer.out_channels for layer in network.modules() if isinstance(layer, nn.Conv2d)),
        multiply_adds=count_weights(network),
    )


@torch.no_grad()
def verify_model(network: UpscaleNetwork, path: Path) -> None:
    """Raises unless the model at `path` matches `network` to within half an 8-bit code value."""
    luma = torch.rand(1, 1, PROBE_SIZE, PROBE_SIZE)
    (phases,) = onnxruntime.InferenceSession(path).run(None, {"luma": luma.numpy()})
    output = functional.pixel_shuffle(torch.from_numpy(phases), network.factor)
    torch.testing.assert_close(output, network(luma), atol=0.5 / 255, rtol=0)


def main() -> None:
    parser = create_network_parser(__doc__, "checkpoint", "model")
    arguments = parser.parse_args()
    network = load_network(arguments.checkpoint, arguments.accuracy)
    export_network(network, arguments.model)
    verify_model(network, arguments.model)


if __name__ == "__main__":
    main()
