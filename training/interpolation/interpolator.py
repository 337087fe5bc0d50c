"""Connects the networks for training and validation, as src/services/interpolation does."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layers import apply_low_pass, create_grid, create_pixel_size, resize
from .motion import MotionStep, estimate_motion, refine_motion
from .rendering import DetailNetwork, FieldDecoder, LumaRenderer
from .synthesis import AlignNetwork, BlendNetwork, warp_pair
from .trajectory import TrajectoryNetwork

ACCURACIES = ("normal", "medium", "high")

Crop = Callable[[Tensor], Tensor]
"""Cuts the same region out of a batch of planes of any resolution."""


@dataclass
class Window:
    """A batch of four consecutive frames with their motion. The second axis counts frames or pairs."""

    lumas: Tensor
    images: Tensor
    """YUV at half size."""
    flows: Tensor
    state: Tensor
    intervals: Tensor

    def remove_neighbours(self, has_previous: bool, has_next: bool) -> "Window":
        """Substitutes the pair's own frames for missing ones, as at the ends of a shot."""
        indices = [0 if has_previous else 1, 1, 2, 3 if has_next else 2]
        intervals = self.intervals * torch.tensor([has_previous, has_next]).view(1, 2, 1, 1)
        lumas, images = self.lumas[:, indices], self.images[:, indices]
        return Window(lumas, images, self.flows, self.state, intervals)


@dataclass
class Prediction:
    luma: Tensor
    stillness: Tensor
    """The logit of how readily each pixel is taken from the unwarped frames."""


@torch.no_grad()
def analyze_frames(motion: MotionStep, frames: Tensor, finest_step: MotionStep | None = None) -> list[Window]:
    """Returns the window of each pair in frames, which are YUV 4:4:4 with sides divisible by 8.

    finest_step, if given, replaces motion on the finest pyramid level.
    """
    images = functional.avg_pool2d(torch.cat([apply_low_pass(frames[:, :1]), frames[:, 1:]], 1), 2)
    (flows, states), coarser, *_ = estimate_motion(motion, images[:-1], images[1:])
    if finest_step:
        flows, states = refine_motion(finest_step, images[:-1], images[1:], *coarser)
    windows = []
    for index in range(len(flows)):
        frame_indices = torch.arange(index - 1, index + 3).clamp(0, len(frames) - 1)
        pair_indices = torch.arange(index - 1, index + 2).clamp(0, len(flows) - 1)
        intervals = torch.tensor([index > 0, index < len(flows) - 1]).float().view(2, 1, 1)
        parts = frames[frame_indices, :1], images[frame_indices], flows[pair_indices], states[index]
        windows.append(Window(*(part[None] for part in (*parts, intervals))))
    return windows


class Synthesizer(nn.Module):
    """Everything after motion estimation."""

    def __init__(self):
        super().__init__()
        self.trajectory = TrajectoryNetwork()
        self.blend = BlendNetwork()
        self.align = AlignNetwork()
        self.decoder = FieldDecoder()
        self.renderer = LumaRenderer()
        self.detail = DetailNetwork()

    def forward(self, window: Window, time: Tensor, crop: Crop = lambda x: x) -> list[Prediction]:
        """Returns the frame at time for each of ACCURACIES."""
        images, intervals = window.images.unbind(1), window.intervals
        size = images[0].shape[2:]
        pixel_size = create_pixel_size(*size)
        cell_grid = create_grid(*window.state.shape[2:])
        trajectories = self.trajectory(
            *window.flows.unbind(1), window.state, intervals, cell_grid, pixel_size
        )
        outputs = self.blend(*images, trajectories, time, intervals, cell_grid, pixel_size)
        fields, features = map(crop, outputs)
        pixel_grid = crop(create_grid(*size))
        aligned = self.align(*images, fields, features, time, intervals, pixel_grid, pixel_size)
        normal = self.render(window, fields, time, crop, is_detailed=False)
        return normal + self.render(window, aligned, time, crop, is_detailed=True)

    def render(
        self, window: Window, fields: Tensor, time: Tensor, crop: Crop, is_detailed: bool
    ) -> list[Prediction]:
        """Returns the rendered frame and, if is_detailed, the detail network's correction of it."""
        previous, first, second, following = window.lumas.unbind(1)
        grid = crop(create_grid(*first.shape[2:]))
        planes = self.decoder(fields, time, create_pixel_size(*first.shape[2:]))
        flows, outer_flows, *controls, blurred = planes
        size = grid.shape[2:]
        controls = [resize(plane, size) for plane in (*controls, blurred[:, :1])]
        unwarped = crop(first), crop(second)
        warped = warp_pair(first, second, resize(flows, size), grid)
        luma, _ = self.renderer(crop(previous), *unwarped, crop(following), *warped, *controls, time)
        lumas = [luma]
        if is_detailed:
            outer = warp_pair(previous, following, resize(outer_flows, size), grid)
            lumas.append(self.detail(luma, *unwarped, outer[0], *warped, outer[1], time))
        return [Prediction(luma, stillness=controls[3]) for luma in lumas]


def load_synthesizer(work_directory: Path) -> Synthesizer:
    synthesizer = Synthesizer()
    synthesizer.load_state_dict(torch.load(work_directory / "synthesis.pt"))
    return synthesizer
