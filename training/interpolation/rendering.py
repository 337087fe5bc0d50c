"""Builds the full-size frame from fields. Only DetailNetwork has weights."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layers import (
    apply_low_pass,
    average_window,
    concatenate_features,
    create_convolution,
    create_head,
    encode_signed,
    mix,
)
from .synthesis import CONTROL_COUNT, FIELD_LAYOUT

SHARPENING_TAPS = [1 / 16, -6 / 16, 10 / 16, -6 / 16, 1 / 16]
"""Added to a bilinear half-pixel sample, this gives H.264's six-tap interpolation filter."""


class FieldDecoder(nn.Module):
    """Turns fields into the planes that rendering needs, before they are enlarged."""

    def forward(self, fields: Tensor, time: Tensor, frame_pixel_size: Tensor) -> tuple[Tensor, ...]:
        flows, controls, blurred, outer_steps = fields.split(FIELD_LAYOUT, 1)
        weight, softness, _, gain, blur = torch.sigmoid(controls).split([1] * CONTROL_COUNT, 1)
        uncertainty = time * (1 - time) * 4

        # Bilinear sampling blurs by phase * (1 - phase) along each axis.
        offsets = flows.detach() / torch.cat([frame_pixel_size, frame_pixel_size], 1)
        phases = offsets - offsets.floor()
        sampling_blur = mix(*(phases * (1 - phases)).split([2, 2], 1), weight)
        sharpening = sampling_blur * gain * 5 - blur * (uncertainty * 0.6)
        outer_flows = (flows + outer_steps).detach()
        softness, stillness = softness * uncertainty, controls[:, 2:3] * 2
        return flows, outer_flows, weight, sharpening, softness, stillness, blurred


class LumaRenderer(nn.Module):
    def __init__(self):
        super().__init__()
        taps = torch.tensor(SHARPENING_TAPS)
        self.register_buffer("row_kernel", taps.view(1, 1, 1, 5), persistent=False)
        self.register_buffer("column_kernel", taps.view(1, 1, 5, 1).clone(), persistent=False)

    def forward(
        self,
        previous: Tensor,
        first: Tensor,
        second: Tensor,
        following: Tensor,
        from_first: Tensor,
        from_second: Tensor,
        weight: Tensor,
        sharpening: Tensor,
        softness: Tensor,
        stillness: Tensor,
        blurred: Tensor,
        time: Tensor,
    ) -> tuple[Tensor, Tensor]:
        """Returns the luma and, for each pixel, the share taken from the unwarped frames."""
        luma = mix(from_first, from_second, weight)
        padded = functional.pad(luma, (2, 2, 0, 0), mode="replicate")
        luma = luma + sharpening[:, :1] * functional.conv2d(padded, self.row_kernel)
        padded = functional.pad(luma, (0, 0, 2, 2), mode="replicate")
        luma = luma + sharpening[:, 1:] * functional.conv2d(padded, self.column_kernel)

        # Deciding per pixel keeps overlay strokes that are thinner than a cell intact. Two moving
        # frames agree by chance along thin contours, so the outer frames must agree as well.
        step = second - first
        change = step.abs() + ((first - previous).abs() + (following - second).abs()) * 0.5
        still_weight = torch.sigmoid(stillness + 0.24 / (change + 0.03) - 6)
        return mix(mix(luma, first + step * time, still_weight), blurred, softness), still_weight


class ChromaRenderer(nn.Module):
    def forward(
        self,
        first: Tensor,
        second: Tensor,
        from_first: Tensor,
        from_second: Tensor,
        weight: Tensor,
        softness: Tensor,
        still_weight: Tensor,
        blurred: Tensor,
        time: Tensor,
    ) -> Tensor:
        chroma = mix(mix(from_first, from_second, weight), mix(first, second, time), still_weight)
        return mix(chroma, blurred, softness)


class DetailNetwork(nn.Module):
    """Corrects the rendered luma pixel by pixel from all four warped frames. Sides must be even."""

    def __init__(self):
        super().__init__()
        self.encoder = create_convolution(7, 24, size=4, stride=2)
        self.body = nn.Sequential(create_convolution(24, 16), create_convolution(16, 16))
        self.head = create_head(40, 7 * 4)

    def forward(
        self,
        luma: Tensor,
        first: Tensor,
        second: Tensor,
        from_previous: Tensor,
        from_first: Tensor,
        from_second: Tensor,
        from_following: Tensor,
        time: Tensor,
    ) -> Tensor:
        with torch.no_grad():
            sources = [from_previous, from_first, from_second, from_following]
            sources += [mix(first, second, time), average_window(luma, 3, 1)]
            differences = torch.cat(sources, 1) - luma
            evidence = encode_signed(concatenate_features([differences, first - second]), 0.12)
        features = self.encoder(evidence)
        output = self.head(torch.cat([features, self.body(features)], 1))
        gains, residual = functional.pixel_shuffle(output, 2).contiguous().split([6, 1], 1)
        # The residual scales with the sources' disagreement, so a flat area keeps its exact level.
        spread = differences.abs().mean(1, keepdim=True)
        correction = (gains * differences).sum(1, keepdim=True) * 0.3 + residual * spread
        # Where the two frames disagree, the finest part of the correction is grain, not detail.
        disagreement = (apply_low_pass((from_first - from_second).abs()) * 25).clamp(0, 1)
        correction = mix(correction, apply_low_pass(correction), disagreement)
        return luma + correction * (time * (1 - time) * 4)
