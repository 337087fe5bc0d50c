"""The reduced-size networks that run once per new frame.

Both output fields: per-cell instructions from which rendering.py builds the full-size frame.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layers import (
    ContextBlock,
    average_window,
    concatenate_features,
    create_convolution,
    create_head,
    encode_cost,
    encode_distances,
    encode_lengths,
    encode_outside,
    encode_signed,
    mix,
    pad_edges,
    sample,
    select_candidate,
    upsample,
)
from .trajectory import (
    CONTEXT_CHANNEL_COUNT,
    TRAJECTORY_LAYOUT,
    compute_displacement,
    get_availability,
)

CONTROL_COUNT = 5
"""Logits of the second frame's weight, softness, stillness, sharpening and blur."""

FIELD_LAYOUT = [4, CONTROL_COUNT, 3, 4]
"""Flows to both frames, controls, a blurred YUV picture, and the steps on to the outer frames."""

BLEND_FEATURE_COUNT = 16


def warp_pair(first: Tensor, second: Tensor, flows: Tensor, grid: Tensor) -> tuple[Tensor, Tensor]:
    return sample(first, grid + flows[:, :2]), sample(second, grid + flows[:, 2:])


def estimate_distance(first: Tensor, second: Tensor) -> Tensor:
    """Estimates the L1 distance over Y, U and V from two luma planes, which take a third of the sampling."""
    return (first - second).abs() * 1.3 + 0.003


def extrapolate_flows(flows: Tensor, intervals: Tensor) -> Tensor:
    """Extends flows in a straight line to the outer frames.

    Background that is hidden in one frame of the pair still matches on the other side.
    """
    to_first, to_second = flows.split([2, 2], 1)
    step = to_second - to_first
    return torch.cat([to_first - step * intervals[:, :1], to_second + step * intervals[:, 1:]], 1)


def correct_flows(flows: Tensor, residual: Tensor, time: Tensor, pixel_size: Tensor) -> Tensor:
    """Adds residual, in pixels. The flow to a frame stays zero as time reaches that frame."""
    return flows + residual * torch.cat([pixel_size * time, pixel_size * (1 - time)], 1)


def encode_stillness(*images: Tensor) -> Tensor:
    """Returns two channels that mark cells with an overlay: detail that four frames share in place."""
    previous, first, second, following = (image[:, :1] for image in images)
    change = (first - second).abs() + (previous - following).abs()
    least_change = -functional.max_pool2d(-change, 2)
    shared, unshared = (
        (plane - average_window(plane, 3, 1)).abs() for plane in (first + second, first - second)
    )
    shared_detail = average_window(shared - unshared, 2, 2)
    return torch.cat([encode_cost(least_change), encode_signed(shared_detail, 0.05)], 1)


class BlendNetwork(nn.Module):
    """Finds the trajectory that crosses each cell at time, and how far to trust each frame."""

    def __init__(self):
        super().__init__()
        self.selector = nn.Sequential(create_convolution(17, 16, size=1), create_convolution(16, 8))
        self.selector_head = create_head(8, 4)
        self.encoder = create_convolution(28 + CONTEXT_CHANNEL_COUNT, BLEND_FEATURE_COUNT, size=1)
        self.body = nn.Sequential(
            create_convolution(BLEND_FEATURE_COUNT, 16, dilation=2),
            create_convolution(16, BLEND_FEATURE_COUNT),
        )
        self.head = create_head(BLEND_FEATURE_COUNT, 4 + CONTROL_COUNT)
        self.head.bias.data[4:] = torch.tensor([0, -3, -2, 1, -2.5])

    def select_flows(
        self,
        first: Tensor,
        second: Tensor,
        trajectories: list[Tensor],
        rank: Tensor,
        time: Tensor,
        cell_grid: Tensor,
        pixel_size: Tensor,
    ) -> tuple[Tensor, Tensor]:
        flow = trajectories[0][:, :2]
        guesses = [compute_displacement(trajectory, time) for trajectory in trajectories]
        unmoved = torch.cat([-flow - guesses[0], flow - guesses[0], rank], 1)
        candidates = [sample(unmoved, cell_grid - guess) for guess in guesses] + [unmoved]
        with torch.no_grad():
            differences, vectors = [], []
            for candidate, guess in zip(candidates, [*guesses, flow * 0], strict=True):
                to_first, to_second = candidate[:, :2], candidate[:, 2:4]
                differences.append(estimate_distance(*warp_pair(first, second, candidate[:, :4], cell_grid)))
                vectors += [to_first + to_second + guess * 2, to_second - to_first - flow * 2]
            evidence = [encode_distances(differences), encode_lengths([*vectors, flow], pixel_size)]
        ranks = [candidate[:, 4:] for candidate in candidates]
        features = self.selector(concatenate_features(evidence + ranks))
        logits = self.selector_head(features).contiguous()
        return select_candidate([candidate[:, :4] for candidate in candidates], logits), features

    def forward(
        self,
        previous: Tensor,
        first: Tensor,
        second: Tensor,
        following: Tensor,
        trajectories: Tensor,
        time: Tensor,
        intervals: Tensor,
        cell_grid: Tensor,
        pixel_size: Tensor,
    ) -> tuple[Tensor, Tensor]:
        own, near, far, extras = trajectories.split(TRAJECTORY_LAYOUT, 1)
        flows, selector_features = self.select_flows(
            first[:, :1], second[:, :1], [own, near, far], extras[:, 1:2], time, cell_grid, pixel_size
        )
        with torch.no_grad():
            first_grid, second_grid = cell_grid + flows[:, :2], cell_grid + flows[:, 2:]
            anchor, flow = (first_grid + second_grid) * 0.5, (second_grid - first_grid) * 0.5
            from_first, from_second = sample(first, first_grid), sample(second, second_grid)
            outer_flows = extrapolate_flows(flows, intervals)
            from_previous, from_following = warp_pair(
                previous[:, :1], following[:, :1], outer_flows, cell_grid
            )
            differences = [
                from_first - from_second,
                estimate_distance(from_previous, from_first[:, :1]),
                estimate_distance(from_following, from_second[:, :1]),
                average_window((first[:, :1] - second[:, :1]).abs(), 2, 2),
                from_first[:, :1] - average_window(from_first[:, :1], 3, 1),
                from_second[:, :1] - average_window(from_second[:, :1], 3, 1),
            ]
            # The last two vectors are long where the foreground covers that end of the path.
            vectors = [
                flow,
                flow - average_window(flow, 3, 1),
                flow - far[:, :2],
                flow - sample(own[:, :2], first_grid + far[:, :2]),
                flow - sample(own[:, :2], second_grid - far[:, :2]),
            ]
            timing = [time * 4 - 2, time * (1 - time) * 8, get_availability(intervals)]
            evidence = [
                encode_distances(differences),
                encode_signed(differences[0][:, :1], 0.1),
                encode_stillness(previous, first, second, following),
                encode_lengths(vectors, pixel_size),
                encode_outside(first_grid, pixel_size),
                encode_outside(second_grid, pixel_size),
                torch.cat(timing, 1) + flow[:, :1] * 0,
            ]
        context, outer_steps = sample(extras, anchor).split([CONTEXT_CHANNEL_COUNT, 4], 1)
        features = self.encoder(concatenate_features([*evidence, selector_features, context]))
        features = features + self.body(features)
        output = self.head(features).contiguous()
        residual, visibility, controls = output.split([4, 1, CONTROL_COUNT - 1], 1)

        visibility = visibility + context[:, :1] * 0.7 + torch.log(time / (1 - time))
        picture = mix(from_first, from_second, torch.sigmoid(visibility.detach()))
        blurred = mix(picture, average_window(picture, 3, 1), 0.5)
        flows = correct_flows(flows, residual, time, pixel_size)
        return torch.cat([flows, visibility, controls, blurred, outer_steps], 1), features


class AlignNetwork(nn.Module):
    """Doubles the resolution of the fields and fits their boundaries to the pictures' edges."""

    def __init__(self):
        super().__init__()
        self.encoder = create_convolution(27, 16, size=1)
        self.reduce = create_convolution(16, 32, size=4, stride=2)
        self.project = nn.Conv2d(BLEND_FEATURE_COUNT, 32, 1)
        self.body = nn.Sequential(ContextBlock(32, 32), create_convolution(32, 32))
        self.expand = nn.Conv2d(32, 16, 1)
        self.output_counts = [5, 4, CONTROL_COUNT, 1]
        self.head = create_head(16, sum(self.output_counts), size=3)
        self.head.bias.data[0] = 1.2

    def forward(
        self,
        previous: Tensor,
        first: Tensor,
        second: Tensor,
        following: Tensor,
        fields: Tensor,
        features: Tensor,
        time: Tensor,
        intervals: Tensor,
        pixel_grid: Tensor,
        pixel_size: Tensor,
    ) -> Tensor:
        flows, controls, blurred, outer_steps = upsample(fields).split(FIELD_LAYOUT, 1)
        padded = pad_edges(flows, 4)
        offsets = [(3, 0), (-3, 0), (0, 3), (0, -3)]
        neighbours = [padded[:, :, 4 + y : y - 4, 4 + x : x - 4] for x, y in offsets]
        with torch.no_grad():
            lumas, outer_lumas = (first[:, :1], second[:, :1]), (previous[:, :1], following[:, :1])
            from_first, from_second = warp_pair(first, second, flows, pixel_grid)
            outer_flows = extrapolate_flows(flows, intervals)
            from_previous, from_following = warp_pair(*outer_lumas, outer_flows, pixel_grid)
            costs = [torch.sub(*warp_pair(*lumas, other, pixel_grid)) for other in neighbours]
            costs += [from_previous - from_first[:, :1], from_following - from_second[:, :1]]
            # In training, pixel_grid covers only a crop of the images.
            unwarped = torch.cat([mix(*lumas, time), torch.sub(*lumas), torch.sub(*outer_lumas)], 1)
            cross_fade, changes = sample(unwarped, pixel_grid).split([1, 2], 1)
            costs.append(changes)
            details = torch.cat([from_first[:, :1], from_second[:, :1], cross_fade], 1)
            step = flows[:, 2:] - flows[:, :2]
            deviations = [other[:, 2:] - other[:, :2] - step for other in neighbours]
            evidence = [
                encode_cost(torch.cat(costs, 1).abs()),
                encode_distances([from_first - from_second]),
                encode_signed(from_first - from_second, 0.15),
                encode_signed(details - blurred[:, :1], 0.15),
                encode_lengths(deviations, pixel_size),
                encode_signed(step / pixel_size, 8),
                encode_signed(controls[:, :3], 5),
                encode_outside(pixel_grid + flows[:, :2], pixel_size),
                encode_outside(pixel_grid + flows[:, 2:], pixel_size),
                blurred[:, :1] * 4 - 2,
            ]
            picture = mix(from_first, from_second, torch.sigmoid(controls[:, :1]))
        fine = self.encoder(concatenate_features(evidence))
        coarse = self.body(self.reduce(fine) + self.project(features))
        hidden = functional.leaky_relu(fine + upsample(self.expand(coarse)), 0.1)
        output = self.head(hidden).contiguous()
        logits, residual, control_changes, clarity = output.split(self.output_counts, 1)

        flows = select_candidate([flows, *neighbours], logits)
        flows = correct_flows(flows, residual, time, pixel_size)
        blurred = mix(blurred, picture, torch.sigmoid(clarity))
        return torch.cat([flows, controls + control_changes, blurred, outer_steps], 1)
