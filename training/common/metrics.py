"""Error measures for training and validation."""

import torch

from training.common.footage import SOURCE_KINDS


def compute_log_error(error: torch.Tensor, floor: float) -> torch.Tensor:
    """Returns the mean over patches of log(mean squared `error` + `floor`).

    This is the mean PSNR up to sign and scale, so high-contrast patches do not dominate a batch.
    `floor` limits the weight of patches that are already nearly exact.
    """
    return (error.square().mean((1, 2, 3)) + floor).log().mean()


def measure_psnr(error: torch.Tensor) -> torch.Tensor:
    """Returns the PSNR of each tile, capped near 54 dB so that blank tiles do not dominate a mean."""
    return -10 * torch.log10(error.square().mean((1, 2, 3)) + (0.5 / 255) ** 2)


def format_scores(scores: torch.Tensor) -> str:
    """Formats `scores`, which are in equal groups ordered as `SOURCE_KINDS`."""
    means = scores.view(len(SOURCE_KINDS), -1).mean(1)
    groups = ", ".join(f"{kind} {mean:.2f}" for kind, mean in zip(SOURCE_KINDS, means, strict=True))
    return f"{means.mean():.2f} dB ({groups})"
