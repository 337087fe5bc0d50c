"""The loss of the synthesis networks: pixel error, plus terms for what viewers notice beyond it."""

import torch
from torch import Tensor
from torch.nn import functional

from .interpolator import Crop, Prediction, Window
from .layers import create_grid, sample

ABSOLUTE_ERROR_WEIGHT = 0.6
STILL_ERROR_WEIGHT = 1.5
"""Extra weight on pixels that do not change, such as captions and the background beside an object."""

OPEN_GATE_WEIGHT = 0.005
"""The cost of readiness to copy pixels where the picture moves, which draws thin false contours."""

SHARPNESS_WEIGHT = 1.2
SHARPNESS_TOLERANCE = 0.02
BLOCK_SIZE = 16
CODE = 1 / 255


def measure_sharpness(luma: Tensor) -> Tensor:
    """Returns the root mean square gradient of each block, with a floor that hides faint noise."""
    padded = functional.pad(luma, (0, 1, 0, 1), mode="replicate")
    energy = (padded[..., :-1, 1:] - luma).square() + (padded[..., 1:, :-1] - luma).square()
    return (functional.avg_pool2d(energy, BLOCK_SIZE) + (2 * CODE) ** 2).sqrt()


def measure_mismatch(window: Window) -> Tensor:
    """Returns the luma difference that the estimated motion leaves in each cell."""
    flow = window.flows[:, 1]
    grid = create_grid(*flow.shape[2:])
    return (sample(window.images[:, 1, :1], grid - flow) - sample(window.images[:, 2, :1], grid + flow)).abs()


class SynthesisLoss:
    """Compares predictions with one batch of cropped targets.

    Pixel error alone teaches the networks to blur under camera shake, where the true position cannot
    be predicted, and soft frames between sharp ones flicker. So lost sharpness is penalised wherever
    the motion was found. Elsewhere the picture stays free to go soft.
    """

    def __init__(self, window: Window, target: Tensor, crop: Crop):
        self.target = target
        change = (crop(window.lumas[:, 1:3, 0]) - target).abs().amax(1, keepdim=True)
        self.absolute_weights = ABSOLUTE_ERROR_WEIGHT + STILL_ERROR_WEIGHT * (change < 2 * CODE)
        self.gate_weights = OPEN_GATE_WEIGHT * (change > 4 * CODE)
        self.minimum_sharpness = measure_sharpness(target) * (1 - SHARPNESS_TOLERANCE)
        mismatch = functional.avg_pool2d(crop(measure_mismatch(window)), BLOCK_SIZE // 4)
        self.sharpness_weights = SHARPNESS_WEIGHT * (1.5 - 1.5 * mismatch / self.minimum_sharpness).clamp(
            0, 1
        )

    def evaluate(self, prediction: Prediction) -> Tensor:
        luma = prediction.luma
        squared_error = (luma - self.target).square() + 1e-6
        root_mean_square = squared_error.mean((1, 2, 3)).sqrt().mean()
        absolute_error = (squared_error.sqrt() * self.absolute_weights).mean()
        lost_sharpness = torch.relu(self.minimum_sharpness - measure_sharpness(luma))
        sharpness_cost = (lost_sharpness * self.sharpness_weights).mean()
        gate_cost = (torch.sigmoid(prediction.stillness * 0.5 + 1) * self.gate_weights).mean()
        return root_mean_square + absolute_error + sharpness_cost + gate_cost
