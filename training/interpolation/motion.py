"""The motion network: one pyramid step, whose weights serve any level.

The flow is anchored halfway between the two frames. The content at grid position x is found at
x - flow in the first frame and at x + flow in the second. One flow cell covers 2x2 level pixels.
"""

from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layers import (
    ContextBlock,
    apply_low_pass,
    average_window,
    concatenate_features,
    create_convolution,
    create_grid,
    create_head,
    create_pixel_size,
    encode_cost,
    encode_outside,
    encode_signed,
    pad_edges,
    resize,
    sample,
    upsample,
)

STATE_CHANNEL_COUNT = 12
"""Channels passed from level to level. Channel 0 is the logit of the second frame's visibility."""

MINIMUM_LEVEL_SIZE = 12

CHROMA_SHIFTS = [(0, 0), (1, 0), (-1, 0), (0, 1), (0, -1)]


@dataclass(frozen=True)
class MotionArchitecture:
    name: str
    search_radius: int
    neighbour_offsets: list[tuple[int, int]]
    """Cells whose vectors are tried as candidates, which moves a motion boundary to an object edge."""
    channel_count: int
    context_channel_count: int


FULL_ARCHITECTURE = MotionArchitecture(
    name="motion",
    search_radius=2,
    neighbour_offsets=[(2, 0), (-2, 0), (0, 2), (0, -2), (4, 4), (-4, 4), (4, -4), (-4, -4)],
    channel_count=32,
    context_channel_count=56,
)

SMALL_ARCHITECTURE = MotionArchitecture(
    name="motion-small",
    search_radius=1,
    neighbour_offsets=[(3, 0), (-3, 0), (0, 3), (0, -3)],
    channel_count=16,
    context_channel_count=16,
)
"""Normal accuracy uses it on the finest level, which holds three quarters of the pyramid's pixels."""


def list_luma_shifts(radius: int) -> list[tuple[float, float]]:
    steps = range(-radius, radius + 1)
    return [(x, y) for y in steps for x in steps] + [(0.5, 0), (-0.5, 0), (0, 0.5), (0, -0.5)]


def create_difference_kernel(shifts: list[tuple[float, float]], radius: int) -> Tensor:
    """Convolution weights that give first(x - shift) - second(x + shift) for every shift."""
    kernel = torch.zeros(len(shifts), 2, 2 * radius + 1, 2 * radius + 1)
    for index, (x, y) in enumerate(shifts):
        # A half-pixel shift moves only the second frame, by a whole pixel.
        kernel[index, 0, radius - int(y), radius - int(x)] = 1
        kernel[index, 1, radius + int(2 * y) - int(y), radius + int(2 * x) - int(x)] = -1
    return kernel


class LucasKanade(nn.Module):
    """Solves for the sub-pixel flow correction that aligns two luma planes in each 2x2 cell."""

    def __init__(self):
        super().__init__()
        sobel = torch.tensor([[-1.0, 0, 1], [-2, 0, 2], [-1, 0, 1]]) / 8
        self.register_buffer("kernel", torch.stack([sobel, sobel.T])[:, None], persistent=False)

    def forward(self, first: Tensor, second: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the correction in pixels and three channels that describe its reliability."""
        gradient = functional.conv2d(pad_edges(first + second, 1), self.kernel)
        cross = gradient[:, :1] * gradient[:, 1:]
        products = torch.cat([gradient * gradient, cross, gradient * (first - second)], 1)
        xx, yy, xy, xt, yt = average_window(products, 4, 2).split([1] * 5, 1)
        damping = (xx + yy) * 0.02 + 1e-4
        xx, yy = xx + damping, yy + damping
        solution = torch.cat([yy * xt - xy * yt, xx * yt - xy * xt], 1) / (xx * yy - xy * xy)
        structure = [encode_cost(torch.cat([xx, yy], 1).sqrt()), xy * 2 / (xx + yy)]
        return solution.clamp(-1.5, 1.5), torch.cat(structure, 1)


class MotionStep(nn.Module):
    """Refines a flow from fixed matching evidence, so the weights only learn how to weigh it."""

    def __init__(self, architecture: MotionArchitecture):
        super().__init__()
        self.architecture = architecture
        luma_shifts = list_luma_shifts(architecture.search_radius)
        shifts = torch.tensor(luma_shifts).T
        constants = {
            "luma_kernel": create_difference_kernel(luma_shifts, architecture.search_radius),
            "chroma_kernel": create_difference_kernel(CHROMA_SHIFTS, 1),
            "shift_kernel": torch.cat([shifts, torch.ones_like(shifts[:1])])[..., None, None],
        }
        for name, value in constants.items():
            self.register_buffer(name, value, persistent=False)
        self.lucas_kanade = LucasKanade()
        candidate_count = len(architecture.neighbour_offsets) + 2
        cost_count = len(luma_shifts) + len(CHROMA_SHIFTS) + candidate_count
        input_count = cost_count + 2 * (candidate_count - 1) + 15 + STATE_CHANNEL_COUNT
        channel_count = architecture.channel_count
        self.encoder = nn.Sequential(
            create_convolution(input_count, channel_count * 3 // 2, size=1),
            create_convolution(channel_count * 3 // 2, channel_count, size=1),
            ContextBlock(channel_count, architecture.context_channel_count),
        )
        self.decoder = nn.Sequential(*(create_convolution(channel_count, channel_count) for _ in range(2)))
        self.output_counts = [candidate_count, 2, 1, 1, STATE_CHANNEL_COUNT]
        self.head = create_head(channel_count, sum(self.output_counts))
        self.head.bias.data[0] = 1.5

    def match_locally(self, first: Tensor, second: Tensor) -> tuple[list[Tensor], Tensor, Tensor]:
        """Compares two aligned images. Returns features and two proposed corrections in pixels."""
        lumas = concatenate_features([first[:, :1], second[:, :1]])
        lumas = pad_edges(lumas, self.architecture.search_radius)
        costs = average_window(functional.conv2d(lumas, self.luma_kernel).abs(), 2, 2)
        likelihood = torch.exp(encode_cost(average_window(costs, 3, 1)) * -7)
        moments = functional.conv2d(likelihood, self.shift_kernel)
        best_shift = moments[:, :2] / moments[:, 2:]
        subpixel_shift, structure = self.lucas_kanade(first[:, :1], second[:, :1])

        first, second = average_window(first, 2, 2), average_window(second, 2, 2)
        blue_costs, red_costs = (
            functional.conv2d(pad_edges(torch.cat(planes, 1), 1), self.chroma_kernel).abs()
            for planes in ([first[:, 1:2], second[:, 1:2]], [first[:, 2:], second[:, 2:]])
        )
        features = [
            encode_cost(costs),
            encode_cost(blue_costs + red_costs),
            best_shift,
            subpixel_shift * 2,
            structure,
            (first + second - 1) * 2,
            encode_signed(first - second, 0.1),
        ]
        return features, best_shift, subpixel_shift

    def forward(
        self,
        first: Tensor,
        second: Tensor,
        flow: Tensor,
        state: Tensor,
        pixel_grid: Tensor,
        pixel_size: Tensor,
    ) -> tuple[Tensor, Tensor]:
        cell_grid = average_window(pixel_grid, 2, 2)
        pixel_flow = upsample(flow)
        features, best_shift, subpixel_shift = self.match_locally(
            sample(first, pixel_grid - pixel_flow), sample(second, pixel_grid + pixel_flow)
        )
        candidates = list_candidates(flow, self.architecture.neighbour_offsets)
        differences = [
            sample(first, cell_grid - candidate) - sample(second, cell_grid + candidate)
            for candidate in candidates
        ]
        costs = torch.cat([value.abs().sum(1, keepdim=True) for value in differences], 1)
        offsets = [(candidate - flow) / pixel_size for candidate in candidates[1:]]
        offsets_x = torch.cat([offset[:, :1] for offset in offsets], 1)
        offsets_y = torch.cat([offset[:, 1:] for offset in offsets], 1)
        features += [
            encode_cost(costs),
            encode_signed(offsets_x, 3),
            encode_signed(offsets_y, 3),
            encode_outside(cell_grid - flow, pixel_size),
            encode_outside(cell_grid + flow, pixel_size),
            state,
        ]

        hidden = self.encoder(concatenate_features(features))
        output = self.head(hidden + self.decoder(hidden)).contiguous()
        logits, residual, shift_gain, subpixel_gain, state = output.split(self.output_counts, 1)
        # Softmax over channels is several times slower than this in onnxruntime's WASM build.
        weights = torch.exp((logits * 2).clamp(-10, 10))
        weights = weights[:, 1:] / weights.sum(1, keepdim=True)
        selection = [(weights * axis).sum(1, keepdim=True) for axis in (offsets_x, offsets_y)]
        correction = residual + shift_gain * best_shift + (subpixel_gain + 0.3) * subpixel_shift
        return flow + (torch.cat(selection, 1) + correction) * pixel_size, state


def list_candidates(flow: Tensor, neighbour_offsets: list[tuple[int, int]]) -> list[Tensor]:
    """Returns the flow itself, zero motion (for overlays) and the neighbours' vectors."""
    margin = 5
    padded = pad_edges(flow, margin)
    neighbours = [
        padded[:, :, margin + y : y - margin, margin + x : x - margin] for x, y in neighbour_offsets
    ]
    return [flow, flow * 0, *neighbours]


def build_pyramid(image: Tensor) -> list[Tensor]:
    """Returns the levels from fine to coarse. Every side is a multiple of 4."""
    levels = [image]
    while min(levels[-1].shape[2:]) >= 2 * MINIMUM_LEVEL_SIZE:
        size = tuple((side + 4) // 8 * 4 for side in levels[-1].shape[2:])
        levels.append(resize(apply_low_pass(levels[-1]), size))
    return levels


def refine_motion(
    step: MotionStep, first: Tensor, second: Tensor, flow: Tensor, state: Tensor
) -> tuple[Tensor, Tensor]:
    """Returns the flow and state of one pyramid level, given those of the coarser level."""
    height, width = first.shape[2:]
    cell_size = (height // 2, width // 2)
    return step(
        first,
        second,
        resize(flow.detach(), cell_size),
        resize(state, cell_size),
        create_grid(height, width),
        create_pixel_size(height, width),
    )


def estimate_motion(step: MotionStep, first: Tensor, second: Tensor) -> list[tuple[Tensor, Tensor]]:
    """Returns the flow and state of every pyramid level, from fine to coarse."""
    estimate = torch.zeros(len(first), 2, 1, 1), torch.zeros(len(first), STATE_CHANNEL_COUNT, 1, 1)
    estimates = []
    for level in reversed(build_pyramid(torch.cat([first, second]))):
        estimate = refine_motion(step, *level.chunk(2), *estimate)
        estimates.append(estimate)
    return estimates[::-1]


def load_motion_step(architecture: MotionArchitecture, work_directory: Path) -> MotionStep:
    step = MotionStep(architecture).to(memory_format=torch.channels_last)
    step.load_state_dict(torch.load(work_directory / f"{architecture.name}.pt"))
    return step
