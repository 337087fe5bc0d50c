"""Samples training patches from the tiles that `prepare` wrote."""

import functools
from pathlib import Path

import numpy as np
import torch
from PIL import Image


@functools.cache
def create_lanczos_matrix(input_size: int, output_size: int) -> torch.Tensor:
    identity = Image.fromarray(np.eye(input_size, dtype=np.float32))
    return torch.tensor(np.asarray(identity.resize((input_size, output_size), Image.Resampling.LANCZOS)))


def resize_lanczos(tiles: torch.Tensor, size: int) -> torch.Tensor:
    """Resizes square `tiles` with the filter that the app applies after the network."""
    if tiles.shape[-1] == size:
        return tiles
    matrix = create_lanczos_matrix(tiles.shape[-1], size)
    return matrix @ tiles @ matrix.T


class TilePairs:
    """Degraded and clean uint8 tiles, memory-mapped so that concurrent runs share them."""

    def __init__(self, directory: Path, name: str) -> None:
        self.degraded = np.asarray(np.load(directory / f"{name}-degraded.npy", mmap_mode="r"))
        self.clean = np.asarray(np.load(directory / f"{name}-clean.npy", mmap_mode="r"))
        self.scale = self.clean.shape[-1] / self.degraded.shape[-1]

    def sample_patch(self, size: int, rng: np.random.Generator) -> list[np.ndarray]:
        """Returns a degraded patch of `size` pixels and its clean patch, flipped and rotated."""
        index = rng.integers(len(self.degraded))
        # Even offsets keep the two pixel grids aligned at a scale of 1.5.
        top, left = rng.integers((self.degraded.shape[-1] - size) // 2 + 1, size=2) * 2
        row_step, column_step, transposition = rng.integers(2, size=3) * 2 - 1
        patches = []
        for tiles, scale in ((self.degraded, 1), (self.clean, self.scale)):
            rows = slice(round(top * scale), round((top + size) * scale))
            columns = slice(round(left * scale), round((left + size) * scale))
            patch = tiles[index, rows, columns][::row_step, ::column_step]
            patches.append(patch.T if transposition > 0 else patch)
        return patches

    def sample_batch(
        self, batch_size: int, size: int, rng: np.random.Generator
    ) -> tuple[torch.Tensor, torch.Tensor]:
        """Returns degraded and clean patches [batch_size, 1, H, W] with random contrast."""
        degraded, clean = zip(*(self.sample_patch(size, rng) for _ in range(batch_size)), strict=True)
        gain = torch.from_numpy(rng.uniform(0.85, 1.2, (batch_size, 1, 1, 1)) / 255).float()
        return (
            torch.from_numpy(np.stack(degraded))[:, None] * gain,
            torch.from_numpy(np.stack(clean))[:, None] * gain,
        )
