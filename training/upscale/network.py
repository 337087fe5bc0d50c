"""The luma super-resolution network."""

import math
from dataclasses import dataclass, replace
from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

from training.common.layers import TiledConv, ZeroSumConv, create_residual_trunk, crop_border, crop_to_match

# The size of every kernel that reads luma directly.
LUMA_KERNEL_SIZE = 5
# Local differences between samples are about 1/8 of the range; this brings them to about 1.
FEATURE_GAIN = 8
RESIDUAL_EXPANSION = 2
INITIAL_GATE = 0.3


@dataclass(frozen=True)
class Architecture:
    stem_channel_count: int
    channel_count: int
    layer_count: int
    is_gated: bool
    """The trunk only weighs the responses of linear filters, which suits a network with few weights."""
    head_kernel_size: int = 3


ARCHITECTURES = {
    "normal": Architecture(stem_channel_count=20, channel_count=8, layer_count=3, is_gated=True),
    "medium": Architecture(stem_channel_count=32, channel_count=16, layer_count=3, is_gated=True),
    "high": Architecture(stem_channel_count=16, channel_count=16, layer_count=12, is_gated=False),
}


def get_architecture(accuracy: str, factor: int) -> Architecture:
    if accuracy == "normal" and factor > 2:
        # The head grows with the square of `factor`; this keeps the total under 3,000 multiply-adds.
        return replace(ARCHITECTURES[accuracy], stem_channel_count=16, head_kernel_size=1)
    return ARCHITECTURES[accuracy]


def create_gate_trunk(architecture: Architecture) -> nn.Sequential:
    """Returns layers that map the stem's features to one gain from -1 to 1 for each channel."""
    channel_count = architecture.channel_count
    trunk = nn.Sequential(nn.ReLU(), TiledConv(architecture.stem_channel_count, channel_count, 1))
    for _ in range(architecture.layer_count):
        convolution = TiledConv(channel_count, channel_count, 3)
        # Starting near the identity keeps the units of so narrow a layer active.
        convolution.weight.data *= 0.5
        convolution.weight.data[:, :, 1, 1] += torch.eye(channel_count) * 0.8
        trunk.extend([nn.ReLU(), convolution])
    for convolution in trunk[1::2]:
        nn.init.zeros_(convolution.bias)
    nn.init.constant_(trunk[-1].bias, INITIAL_GATE)
    return trunk.append(nn.Hardtanh())


def create_bicubic_kernels(factor: int) -> torch.Tensor:
    """Returns one kernel per output phase, shaped [factor * factor, 1, 5, 5]."""
    size = LUMA_KERNEL_SIZE
    impulses = torch.eye(size * size).view(-1, 1, size, size)
    responses = functional.interpolate(impulses, scale_factor=factor, mode="bicubic")
    centre = crop_border(responses, size // 2 * factor)
    return centre.reshape(size * size, -1).T.reshape(-1, 1, size, size)


class UpscaleNetwork(nn.Module):
    """A learned linear interpolation filter plus a non-linear residual, for a whole `factor`."""

    def __init__(self, accuracy: str, factor: int) -> None:
        super().__init__()
        architecture = get_architecture(accuracy, factor)
        channel_count = architecture.channel_count
        self.factor = factor
        self.stem = ZeroSumConv(1, architecture.stem_channel_count, LUMA_KERNEL_SIZE)
        if architecture.is_gated:
            self.trunk = create_gate_trunk(architecture)
            self.filters = ZeroSumConv(1, channel_count, LUMA_KERNEL_SIZE, bias=False)
        else:
            self.trunk = create_residual_trunk(channel_count, architecture.layer_count, RESIDUAL_EXPANSION)
            self.filters = None
        self.head = TiledConv(channel_count, factor**2, architecture.head_kernel_size)
        self.interpolation = ZeroSumConv(1, factor**2, LUMA_KERNEL_SIZE, bias=False)
        self.register_buffer("bicubic", create_bicubic_kernels(factor), persistent=False)
        for parameter in (self.stem.bias, self.head.weight, self.head.bias, self.interpolation.weight):
            nn.init.zeros_(parameter)

    def compute_interpolation_weight(self) -> torch.Tensor:
        return self.bicubic + self.interpolation.compute_weight()

    def compute_residual(self, luma: torch.Tensor) -> torch.Tensor:
        scaled_luma = luma * FEATURE_GAIN
        features = self.trunk(self.stem(scaled_luma))
        if self.filters:
            features = features * crop_to_match(self.filters(scaled_luma), features)
        return self.head(features) / FEATURE_GAIN

    def forward(self, luma: torch.Tensor) -> torch.Tensor:
        """Upscales `luma` [N, 1, H, W], less the border that unpadded convolutions consume."""
        residual = self.compute_residual(luma)
        interpolated = functional.conv2d(luma, self.compute_interpolation_weight())
        phases = crop_to_match(interpolated, residual) + crop_to_match(residual, interpolated)
        return functional.pixel_shuffle(phases, self.factor)


def get_factor(weights: dict[str, torch.Tensor]) -> int:
    return math.isqrt(len(weights["head.bias"]))


def load_network(checkpoint: Path, accuracy: str) -> UpscaleNetwork:
    weights = torch.load(checkpoint)
    network = UpscaleNetwork(accuracy, get_factor(weights))
    network.load_state_dict(weights)
    return network.eval()


def transfer_weights(target: UpscaleNetwork, checkpoint: Path) -> None:
    """Loads `checkpoint` into `target`, interpolating the output phases where the factors differ."""
    weights = torch.load(checkpoint)
    factor = get_factor(weights)
    for name in ("head.weight", "head.bias", "interpolation.weight"):
        phases = weights[name].reshape(1, factor, factor, -1).permute(0, 3, 1, 2)
        phases = functional.interpolate(phases, target.factor, mode="bilinear")
        weights[name] = phases.permute(0, 2, 3, 1).reshape(-1, *weights[name].shape[1:])
    target.load_state_dict(weights)
