"""Exports a denoiser checkpoint as an ONNX model.

The model maps the packed frames `current`, `neighbor0`, `neighbor1`, ..., each
[1, 6, H + 2 * radius, W + 2 * radius] with even sides, to `denoised` [1, 6, H, W].
"""

import functools
from pathlib import Path

import onnxruntime
import torch
from torch import nn

from training.common.arguments import create_network_parser
from training.common.export import ModelWriter, count_weights
from training.denoise.network import (
    CONTEXT_CHANNEL_COUNT,
    CURRENT_FRAME_WEIGHT,
    FEATURE_GAIN,
    LOG_ENERGY_GAIN,
    PACKED_CHANNEL_COUNT,
    DenoiseNetwork,
    load_network,
)

PROBE_SIZE = 48


def measure_radius(module: nn.Module) -> int:
    layers = [layer for layer in module.modules() if isinstance(layer, nn.Conv2d)]
    return sum(layer.dilation[0] * (layer.kernel_size[0] // 2) for layer in layers)


def count_multiply_adds(network: DenoiseNetwork) -> int:
    """Returns the multiply-adds of all convolutions per luma pixel."""
    band_count = (network.transform.numel() + network.band_weight.numel()) * (1 + network.neighbor_count)
    gate_count = count_weights(network.gate)
    return round((band_count + gate_count) / 16 + (count_weights(network) - gate_count) / 4)


def add_gate(writer: ModelWriter, network: DenoiseNetwork, frames: list[str]) -> tuple[str, str]:
    """Returns the neighbours' weights and the context, from the current frame and the differences."""
    add = writer.add_node
    energies = []
    for frame in frames:
        coefficients = writer.add_convolution(frame, network.transform, strides=[2, 2])
        squares = add("Mul", coefficients, coefficients)
        energies.append(writer.add_convolution(squares, network.band_weight, network.band_bias))
    cells = add("Log", add("Concat", *energies, axis=1))
    cells = writer.add_convolution(cells, network.gate[0].weight * LOG_ENERGY_GAIN, network.gate[0].bias)
    cells = writer.add_layers(cells, network.gate[1:])

    count = network.neighbor_count
    weights = add("Sigmoid", writer.add_channel_slice(cells, 0, count))
    total = writer.add_convolution(weights, torch.ones(1, count, 1, 1), torch.tensor([CURRENT_FRAME_WEIGHT]))
    context = writer.add_channel_slice(cells, count, count + CONTEXT_CHANNEL_COUNT)
    return writer.add_upsample(add("Div", weights, total), 2), writer.add_upsample(context, 2)


@torch.no_grad()
def export_network(network: DenoiseNetwork, path: Path) -> None:
    writer = ModelWriter()
    add = writer.add_node
    names = ["current", *(f"neighbor{index}" for index in range(network.neighbor_count))]
    current, *neighbors = (writer.add_input(name, PACKED_CHANNEL_COUNT) for name in names)
    differences = [add("Sub", neighbor, current) for neighbor in neighbors]
    weights, context = add_gate(writer, network, [current, *differences])

    gate_radius = 2 * measure_radius(network.gate)
    terms = [
        add("Mul", writer.add_crop(difference, gate_radius), writer.add_channel_slice(weights, i, i + 1))
        for i, difference in enumerate(differences)
    ]
    correction = functools.reduce(functools.partial(add, "Add"), terms)
    merged = add("Add", writer.add_crop(current, gate_radius), correction)

    trunk_radius = measure_radius(network.trunk)
    features = add("Concat", merged, correction, context, axis=1)
    features = writer.add_convolution(features, network.compute_stem_weight(), network.stem.bias)
    shrinkage = add("Sigmoid", writer.add_layers(features, nn.Sequential(*network.trunk, network.shrinkage)))
    noise = add("Mul", writer.add_crop(features, trunk_radius), shrinkage)
    residual = writer.add_convolution(
        noise, network.head.weight / FEATURE_GAIN, network.head.bias / FEATURE_GAIN
    )
    spatial_radius = measure_radius(network) - measure_radius(network.gate)
    denoised = add("Add", writer.add_crop(merged, spatial_radius), residual)
    writer.add_output("denoised", denoised, PACKED_CHANNEL_COUNT)
    writer.save(
        path,
        neighbor_count=network.neighbor_count,
        radius=gate_radius + spatial_radius,
        channel_count=network.stem.out_channels,
        multiply_adds=count_multiply_adds(network),
    )


@torch.no_grad()
def verify_model(network: DenoiseNetwork, path: Path) -> None:
    """Raises unless the model at `path` matches `network`."""
    session = onnxruntime.InferenceSession(path)
    frames = 0.5 + 0.03 * torch.randn(
        1 + network.neighbor_count, 1, PACKED_CHANNEL_COUNT, PROBE_SIZE, PROBE_SIZE
    )
    inputs = {value.name: frame.numpy() for value, frame in zip(session.get_inputs(), frames, strict=True)}
    denoised = torch.from_numpy(session.run(None, inputs)[0])
    torch.testing.assert_close(denoised, network(frames[0], list(frames[1:])), atol=1e-4, rtol=0)


def main() -> None:
    parser = create_network_parser(__doc__, "checkpoint", "model")
    arguments = parser.parse_args()
    network = load_network(arguments.checkpoint, arguments.accuracy)
    export_network(network, arguments.model)
    verify_model(network, arguments.model)


if __name__ == "__main__":
    main()
