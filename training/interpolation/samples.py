"""Random crops of real footage, their teacher flow, and the augmentation of all samples."""

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from .footage import Clip

CUT_DIFFERENCE = 22
CUT_DIFFERENCE_RATIO = 1.8


class ClipSampler:
    def __init__(self, clips: list[Clip], random: Generator):
        self.clips = clips
        self.random = random
        # Long clips with much motion are drawn more often, but do not crowd out the others.
        weights = np.sqrt([np.minimum(clip.differences, 5).sum() for clip in clips], dtype=float)
        self.probabilities = weights / weights.sum()

    def choose_frames(self, offsets: list[int]) -> list[np.ndarray]:
        """Returns training frames at ascending offsets from a random start, within one shot."""
        while True:
            clip = self.clips[self.random.choice(len(self.clips), p=self.probabilities)]
            start = self.random.integers(len(clip.frames) - offsets[-1])
            end = start + offsets[-1]
            excluded = clip.validation_range
            is_held_out = start < excluded.stop and end >= excluded.start
            if not is_held_out and is_continuous(clip.differences[start:end]):
                return [clip.frames[start + offset] for offset in offsets]

    def crop_frames(self, frames: list[np.ndarray], size: int, reduction: float) -> np.ndarray:
        """Crops the most changing of a few random squares and reduces it to size."""
        height, width = frames[0].shape[:2]
        side = min(int(size * reduction), height)
        corners = self.random.integers(0, (height - side + 1, width - side + 1), (3, 2))

        def measure_change(corner: np.ndarray) -> float:
            top, left = corner + side // 6
            region = np.s_[top : top + side * 2 // 3 : 6, left : left + side * 2 // 3 : 6, 0]
            return np.square(frames[0][region].astype(np.float32) - frames[-1][region]).mean()

        top, left = max(corners, key=measure_change)
        crops = [frame[top : top + side, left : left + side] for frame in frames]
        crops = [cv2.resize(crop, (size, size), interpolation=cv2.INTER_AREA) for crop in crops]
        rotated = np.rot90(np.stack(crops), self.random.integers(4), (1, 2))
        return rotated[:, :, :: self.random.choice([1, -1])]


def is_continuous(differences: np.ndarray) -> bool:
    """False if the frame differences indicate a cut or a repeated frame."""
    largest, smallest = differences.max(), differences.min()
    has_cut = largest > CUT_DIFFERENCE and largest > CUT_DIFFERENCE_RATIO * smallest
    return not has_cut and smallest > 0.12 * largest


class FlowTeacher:
    """OpenCV's DIS flow. It sees the true middle frame, which makes it better than the student."""

    def __init__(self):
        self.estimator = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_MEDIUM)
        self.estimator.setFinestScale(0)
        self.estimator.setPatchStride(4)
        self.estimator.setGradientDescentIterations(12)
        self.estimator.setVariationalRefinementIterations(3)

    def compute_flows(self, first: np.ndarray, middle: np.ndarray, second: np.ndarray) -> np.ndarray:
        """Returns the displacement in pixels from middle to both frames: [4, height, width]."""
        first, middle, second = (frame[..., 0].copy() for frame in (first, middle, second))
        flows = [self.estimator.calc(middle, frame, None) for frame in (first, second)]
        return np.concatenate(flows, 2).transpose(2, 0, 1)


def convert_frames(frames: np.ndarray) -> Tensor:
    """Converts uint8 [frame, height, width, 3] to float32 [frame, 3, height, width]."""
    return torch.from_numpy(frames.transpose(0, 3, 1, 2).copy()) / 255


def augment_frames(frames: Tensor, times: list[float], random: Generator) -> Tensor:
    """Varies contrast and colour, and adds a fade to some samples."""
    signs = [random.choice([1, -1], p=[0.8, 0.2]), *random.choice([1, -1], 2)]
    saturation = random.choice([0, 1, 1, 1, 1, 1.5])
    gains = random.uniform(0.55, 1.1, 3) * signs * (1, saturation, saturation)
    frames = (frames - 0.5) * torch.tensor(gains).float().view(3, 1, 1) + 0.5
    if random.random() < 0.05:
        frames[:, 0] *= random.uniform(0.15, 0.5)
    if random.random() < 0.12:
        frames[:, 0] *= 0.9 + torch.tensor(times).float().view(-1, 1, 1) * random.normal(0, 0.08)
    return frames.clamp_(0, 1)
