"""The noise-reduction network.

Frames are packed at chroma resolution as six channels: four luma phases, then U and V. A gate
network compares each motion-compensated neighbour with the current frame, and weights it in a
temporal average. A spatial network then removes the remaining noise.
"""

from dataclasses import dataclass
from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

from training.common.layers import TiledConv, create_residual_trunk, crop_to_match

PACKED_CHANNEL_COUNT = 6
# Channels through which the gate network passes its noise estimate to the spatial network.
CONTEXT_CHANNEL_COUNT = 4
BAND_COUNT = 6
# Energy of half a code value, below which differences are rounding error.
ENERGY_FLOOR = (0.5 / 255) ** 2
# Together these map the logarithm of typical band energies to about [-1, 1].
ENERGY_GAIN = (255 / 6) ** 2
LOG_ENERGY_GAIN = 0.4
FEATURE_GAIN = 16
# A neighbour's weight reaches 1, because a bilinear warp roughly halves its noise variance.
CURRENT_FRAME_WEIGHT = 0.5


@dataclass(frozen=True)
class Architecture:
    neighbor_count: int
    gate_channel_count: int
    channel_count: int
    layer_count: int


ARCHITECTURES = {
    "normal": Architecture(neighbor_count=2, gate_channel_count=12, channel_count=16, layer_count=2),
    "medium": Architecture(neighbor_count=4, gate_channel_count=16, channel_count=24, layer_count=2),
    "high": Architecture(neighbor_count=4, gate_channel_count=24, channel_count=32, layer_count=4),
}


def create_cosine_basis(size: int) -> torch.Tensor:
    """Returns the orthonormal 2D DCT basis, shaped [size * size, 1, size, size]."""
    indices = torch.arange(size)
    basis = functional.normalize(torch.cos(torch.pi / size * torch.outer(indices, indices + 0.5)))
    return torch.kron(basis, basis).view(-1, 1, size, size)


def create_band_filters() -> tuple[torch.Tensor, torch.Tensor]:
    """Returns the DCT of a 4x4 pixel cell, and the weights that average its energies into bands.

    The bands are luma DC, low, middle and high frequencies, chroma DC and chroma AC.
    """
    transform = torch.zeros(24, PACKED_CHANNEL_COUNT, 2, 2)
    transform[:16, :4] = functional.pixel_unshuffle(create_cosine_basis(4), 2)
    transform[16:20, 4:5] = transform[20:, 5:] = create_cosine_basis(2)
    luma_bands = [0, 1, 2, 2, 1, 1, 2, 3, 2, 2, 3, 3, 2, 3, 3, 3]
    membership = functional.one_hot(torch.tensor(luma_bands + [4, 5, 5, 5] * 2)).T.float()
    return transform, functional.normalize(membership, p=1)[..., None, None]


class DenoiseNetwork(nn.Module):
    def __init__(self, accuracy: str) -> None:
        super().__init__()
        architecture = ARCHITECTURES[accuracy]
        self.neighbor_count = architecture.neighbor_count
        transform, band_weight = create_band_filters()
        self.register_buffer("transform", transform, persistent=False)
        self.register_buffer("band_weight", band_weight * ENERGY_GAIN, persistent=False)
        self.register_buffer("band_bias", torch.full([BAND_COUNT], ENERGY_FLOOR * ENERGY_GAIN), False)

        gate_width = architecture.gate_channel_count
        self.gate = nn.Sequential(
            TiledConv(BAND_COUNT * (1 + self.neighbor_count), gate_width, 1),
            nn.ReLU(),
            TiledConv(gate_width, gate_width, 3),
            nn.ReLU(),
            TiledConv(gate_width, gate_width, 3, dilation=2),
            nn.ReLU(),
            TiledConv(gate_width, self.neighbor_count + CONTEXT_CHANNEL_COUNT, 3),
        )
        self.stem = nn.Conv2d(2 * PACKED_CHANNEL_COUNT + CONTEXT_CHANNEL_COUNT, architecture.channel_count, 3)
        self.trunk = create_residual_trunk(architecture.channel_count, architecture.layer_count)
        self.head = TiledConv(architecture.channel_count, PACKED_CHANNEL_COUNT, 3)
        self.shrinkage = TiledConv(architecture.channel_count, architecture.channel_count, 1)
        nn.init.zeros_(self.head.weight)
        nn.init.zeros_(self.head.bias)

    def compute_stem_weight(self) -> torch.Tensor:
        """Returns kernels for (merged frame, temporal correction, context) that ignore the frame's level."""
        merged, correction, context = self.stem.weight.split(PACKED_CHANNEL_COUNT, 1)
        merged = merged - merged.mean((2, 3), keepdim=True)
        return torch.cat([merged * FEATURE_GAIN, correction * FEATURE_GAIN, context], 1)

    def measure_bands(self, packed: torch.Tensor) -> torch.Tensor:
        coefficients = functional.conv2d(packed, self.transform, stride=2)
        return functional.conv2d(coefficients.square_(), self.band_weight, self.band_bias)

    def forward(self, current: torch.Tensor, neighbors: list[torch.Tensor]) -> torch.Tensor:
        """Denoises `current` [N, 6, H, W], less the border that unpadded convolutions consume."""
        differences = [neighbor - current for neighbor in neighbors]
        energies = torch.cat([self.measure_bands(packed) for packed in (current, *differences)], 1)
        logits, context = self.gate(energies.log_() * LOG_ENERGY_GAIN).tensor_split([self.neighbor_count], 1)
        weights = logits.sigmoid()
        weights = weights / (weights.sum(1, keepdim=True) + CURRENT_FRAME_WEIGHT)
        weights, context = (
            functional.interpolate(cells.contiguous(), scale_factor=2, mode="bilinear")
            for cells in (weights, context)
        )

        correction = sum(
            weight * crop_to_match(difference, weight)
            for weight, difference in zip(weights.split(1, 1), differences, strict=True)
        )
        merged = crop_to_match(current, correction) + correction
        features = torch.cat([merged, correction, context], 1).contiguous(memory_format=torch.channels_last)
        features = functional.conv2d(features, self.compute_stem_weight(), self.stem.bias)
        # As in a Wiener filter, each linear feature is scaled by the estimated share of noise in it.
        shrinkage = self.shrinkage(self.trunk(features)).sigmoid()
        residual = self.head(crop_to_match(features, shrinkage) * shrinkage) / FEATURE_GAIN
        return crop_to_match(merged, residual) + residual


def load_network(checkpoint: Path, accuracy: str) -> DenoiseNetwork:
    network = DenoiseNetwork(accuracy)
    network.load_state_dict(torch.load(checkpoint))
    return network.eval()
