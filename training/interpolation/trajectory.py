"""The trajectory network, which runs once per pair.

It bends each cell's straight path with the motion of the pairs before and after. A trajectory is
six channels: the flow, and the acceleration at the first and at the second frame.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layers import (
    ContextBlock,
    concatenate_features,
    create_convolution,
    create_head,
    encode_lengths,
    encode_signed,
    measure_distance,
    pad_edges,
    sample,
    sum_weighted,
    upsample,
)
from .motion import STATE_CHANNEL_COUNT

CONTEXT_CHANNEL_COUNT = 6
"""Learned channels for the blend network. 0 is a visibility logit and 1 ranks overlapping cells."""

TRAJECTORY_LAYOUT = [6, 6, 6, CONTEXT_CHANNEL_COUNT + 4]
"""The cell's own trajectory, those of the foreground near and far, then context and outer steps."""


def blur_widely(field: Tensor, radius: int) -> Tensor:
    """Separable box filter at half size, which reaches about 2 * radius cells."""
    size = 2 * radius + 1
    reduced = pad_edges(functional.avg_pool2d(field, 2), radius)
    rows = functional.avg_pool2d(reduced, (1, size), 1)
    return upsample(functional.avg_pool2d(rows, (size, 1), 1))


def average_weighted(field: Tensor, weight: Tensor, radius: int) -> Tensor:
    sums = blur_widely(concatenate_features([weight, field * weight]), radius).contiguous()
    return sums[:, 1:] / sums[:, :1]


def get_availability(intervals: Tensor) -> Tensor:
    """Returns 1 for each neighbouring pair that exists, and 0 where its interval is 0."""
    return (intervals * 100).clamp(0, 1)


def compute_displacement(trajectory: Tensor, time: Tensor) -> Tensor:
    """Returns the offset from a cell to its content at time, on a cubic through both frames."""
    flow, start, end = trajectory.split([2, 2, 2], 1)
    bend = time * (time - 1) / 6
    return flow * (time * 2 - 1) + start * (bend * (2 - time)) + end * (bend * (1 + time))


class TrajectoryNetwork(nn.Module):
    def __init__(self):
        super().__init__()
        self.body = nn.Sequential(
            create_convolution(23 + STATE_CHANNEL_COUNT, 24, size=1),
            ContextBlock(24, 24),
            create_convolution(24, 16),
        )
        self.output_counts = [4, 4, 2, 2, CONTEXT_CHANNEL_COUNT]
        self.head = create_head(16, sum(self.output_counts))
        self.head.bias.data[:8] = torch.tensor([0.3, 0, 0.5, 0, 0, 0.3, 0, 0.5])

    def forward(
        self,
        previous_flow: Tensor,
        flow: Tensor,
        next_flow: Tensor,
        state: Tensor,
        intervals: Tensor,
        cell_grid: Tensor,
        pixel_size: Tensor,
    ) -> Tensor:
        """intervals holds the durations of the previous and next pair, relative to this one."""
        availability = get_availability(intervals)
        has_previous, has_next = availability.split([1, 1], 1)
        previous_interval, next_interval = intervals.clamp(0.01, 100).split([1, 1], 1)
        before = sample(previous_flow, cell_grid - flow * (1 + previous_interval)) * has_previous
        after = sample(next_flow, cell_grid + flow * (1 + next_interval)) * has_next
        start = (flow - before / previous_interval) * (has_previous * 4 / (1 + previous_interval))
        end = (after / next_interval - flow) * (has_next * 4 / (1 + next_interval))

        disagreement = measure_distance((start - end) / pixel_size) + 1
        smooth = average_weighted(torch.cat([start, end], 1), 1 / (disagreement * disagreement), 3)
        smooth_start, smooth_end = smooth.split([2, 2], 1)
        accelerations = [start, end, smooth_start, smooth_end]
        relative_flow = flow - blur_widely(flow, 7)
        vectors = [*accelerations, flow, before, after, relative_flow, start - end, start + end]
        vectors += [smooth_start - smooth_end, start - smooth_start, end - smooth_end]
        signed = torch.cat([value / pixel_size for value in (flow, relative_flow, start, end)], 1)
        features = [
            encode_lengths(vectors, pixel_size),
            encode_signed(signed, 4),
            encode_signed(state, 4),
            availability + flow * 0,
        ]

        output = self.head(self.body(concatenate_features(features))).contiguous()
        start_gains, end_gains, residual, salience, context = output.split(self.output_counts, 1)
        refined = [sum_weighted(accelerations, gains) for gains in (start_gains, end_gains)]
        trajectory = torch.cat([flow + residual * (pixel_size * 0.2), *refined], 1)

        # What moves against its surroundings is usually in front. Spreading its trajectory lets
        # the cells that it will cover find it by sampling, without a scatter operator.
        relative_speed = measure_distance(relative_flow / pixel_size) + 0.1
        weights = relative_speed * relative_speed * torch.exp(salience.clamp(-5, 5))
        near = average_weighted(trajectory.detach(), weights[:, :1], 2)
        far = average_weighted(trajectory.detach(), weights[:, 1:] * relative_speed, 5)
        visibility = context[:, :1] + state[:, :1]
        outer_steps = [before * -2, after * 2]
        return torch.cat([trajectory, near, far, visibility, context[:, 1:], *outer_steps], 1)
