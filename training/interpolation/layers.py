"""Building blocks that export to the ONNX operators which both back ends support.

A grid holds sampling positions as [batch, 2, height, width], x first, from -1 to 1 across the
frame. Flows use the same unit, so resizing a flow never rescales its values.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional


def create_grid(height: int, width: int) -> Tensor:
    """Returns the position of every sample centre."""
    rows = (torch.arange(height) * 2 + 1) / height - 1
    columns = (torch.arange(width) * 2 + 1) / width - 1
    return torch.stack(torch.meshgrid(columns, rows, indexing="xy"))[None]


def create_pixel_size(height: int, width: int) -> Tensor:
    """Returns the width and height of one pixel in grid units."""
    return torch.tensor([2 / width, 2 / height]).view(1, 2, 1, 1)


def sample(image: Tensor, grid: Tensor, mode: str = "bilinear") -> Tensor:
    return functional.grid_sample(image, grid.permute(0, 2, 3, 1), mode, "border", False)


def resize(image: Tensor, size: tuple[int, int]) -> Tensor:
    return functional.interpolate(image, size=size, mode="bilinear")


def upsample(image: Tensor, factor: float = 2.0) -> Tensor:
    return functional.interpolate(image, scale_factor=factor, mode="bilinear")


def pad_edges(image: Tensor, margin: int) -> Tensor:
    return functional.pad(image, (margin,) * 4, mode="replicate")


def average_window(image: Tensor, size: int, stride: int) -> Tensor:
    """Box filter whose output is exactly 1/stride of the input size."""
    margin = (size - stride) // 2
    return functional.avg_pool2d(pad_edges(image, margin) if margin else image, size, stride)


def apply_low_pass(image: Tensor) -> Tensor:
    """The binomial filter that precedes every halving, against aliasing."""
    taps = torch.tensor([0.25, 0.5, 0.25])
    channel_count = int(image.shape[1])
    kernel = (taps[:, None] * taps).repeat(channel_count, 1, 1, 1)
    return functional.conv2d(pad_edges(image, 1), kernel, groups=channel_count)


def encode_cost(cost: Tensor) -> Tensor:
    """Maps an absolute difference to about -1.5..2. The logarithm turns contrast into an offset."""
    return torch.log(cost * 33 + 0.13) * 0.7


def encode_signed(value: Tensor, knee: float) -> Tensor:
    """Maps an unbounded value to -3..3, linearly below knee."""
    return value * 3 / (value.abs() + knee)


def encode_outside(grid: Tensor, pixel_size: Tensor) -> Tensor:
    """Returns 0 where grid samples inside the frame and up to 2 where it samples outside."""
    return ((grid.abs() - 1) / pixel_size + 0.5).clamp(0, 1).sum(1, keepdim=True)


def concatenate_features(features: list[Tensor]) -> Tensor:
    """Concatenates channels into the memory layout that trains fastest on a CPU."""
    return torch.cat(features, 1).contiguous(memory_format=torch.channels_last)


def create_convolution(
    input_count: int, output_count: int, size: int = 3, stride: int = 1, dilation: int = 1
) -> nn.Sequential:
    padding = dilation * ((size - 1) // 2)
    convolution = nn.Conv2d(input_count, output_count, size, stride, padding, dilation)
    nn.init.kaiming_normal_(convolution.weight, a=0.7)
    return nn.Sequential(convolution, nn.LeakyReLU(0.1, inplace=True))


def create_head(input_count: int, output_count: int, size: int = 1) -> nn.Conv2d:
    """A linear output layer that starts near zero, so an untrained network changes little."""
    head = nn.Conv2d(input_count, output_count, size, padding=size // 2)
    nn.init.normal_(head.weight, std=0.01 / size)
    nn.init.zeros_(head.bias)
    return head


class ContextBlock(nn.Module):
    """A residual branch at half size: a wide receptive field for a quarter of the cost.

    It is enlarged bilinearly. A pixel shuffle leaves a checkerboard, which long vectors make visible.
    """

    def __init__(self, channel_count: int, context_count: int):
        super().__init__()
        self.reduce = create_convolution(channel_count, context_count, stride=2)
        self.body = nn.Sequential(
            create_convolution(context_count, context_count),
            create_convolution(context_count, context_count, dilation=2),
        )
        self.expand = nn.Conv2d(context_count, channel_count, 1)

    def forward(self, features: Tensor) -> Tensor:
        context = self.reduce(features)
        context = context + self.body(context)
        return features + upsample(self.expand(context))


def measure_distance(difference: Tensor) -> Tensor:
    """Returns the L1 norm over channels."""
    return difference.abs().sum(1, keepdim=True)


def encode_distances(differences: list[Tensor]) -> Tensor:
    """Returns one channel of encoded matching cost for each image difference."""
    return encode_cost(torch.cat([measure_distance(value) for value in differences], 1))


def encode_lengths(flows: list[Tensor], pixel_size: Tensor) -> Tensor:
    """Returns one channel of logarithmic length for each flow."""
    lengths = torch.cat([measure_distance(flow / pixel_size) for flow in flows], 1)
    return torch.log(lengths + 0.15) * 0.6


def mix(first: Tensor, second: Tensor, weight: Tensor | float) -> Tensor:
    """Same as torch.lerp, which exports to twice as many operators."""
    return first + (second - first) * weight


def select_candidate(candidates: list[Tensor], logits: Tensor) -> Tensor:
    """Returns the softmax-weighted mean of candidates, with one logit channel for each."""
    weights = torch.exp((logits * 2).clamp(-10, 10))
    return sum_weighted(candidates, weights / weights.sum(1, keepdim=True))


def sum_weighted(terms: list[Tensor], weights: Tensor) -> Tensor:
    products = [term * weights[:, index : index + 1] for index, term in enumerate(terms)]
    return sum(products[1:], products[0])
