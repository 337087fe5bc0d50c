"""Network layers shared by the upscaler and the denoiser."""

import torch
from torch import nn
from torch.nn import functional


def crop_border(tensor: torch.Tensor, border: int) -> torch.Tensor:
    return tensor[..., border:-border, border:-border] if border else tensor


def crop_to_match(tensor: torch.Tensor, reference: torch.Tensor) -> torch.Tensor:
    """Crops an equal border from each side of `tensor` if it is larger than `reference`."""
    return crop_border(tensor, max(0, tensor.shape[-1] - reference.shape[-1]) // 2)


class ZeroSumConv(nn.Conv2d):
    """An unpadded convolution whose kernels sum to zero, so it ignores the absolute level."""

    def compute_weight(self) -> torch.Tensor:
        return self.weight - self.weight.mean((2, 3), keepdim=True)

    def forward(self, samples: torch.Tensor) -> torch.Tensor:
        features = functional.conv2d(samples, self.compute_weight(), self.bias)
        return features.contiguous(memory_format=torch.channels_last)


class TiledConv(nn.Conv2d):
    """A convolution that pads only in training.

    Padding lets every pixel of a small patch contribute to the loss. Without it, an exported
    network gives the same result on a tile as on the whole frame.
    """

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        padding = self.dilation[0] * (self.kernel_size[0] // 2) if self.training else 0
        return functional.conv2d(features, self.weight, self.bias, 1, padding, self.dilation)


class ResidualBlock(nn.Module):
    """Two convolutions. The activation between them has `expansion` times `channel_count` channels."""

    def __init__(self, channel_count: int, expansion: int) -> None:
        super().__init__()
        self.first = TiledConv(channel_count, channel_count * expansion, 3)
        self.second = TiledConv(channel_count * expansion, channel_count, 3)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        residual = self.second(self.first(features).relu_())
        return residual + crop_border(features, 0 if self.training else 2)


def create_residual_trunk(channel_count: int, layer_count: int, expansion: int = 1) -> nn.Sequential:
    """Returns `layer_count` 3x3 convolutions in residual pairs."""
    return nn.Sequential(*(ResidualBlock(channel_count, expansion) for _ in range(layer_count // 2)))
