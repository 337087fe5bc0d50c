"""Samples training patches from the tiles that `prepare` wrote."""

import functools
from pathlib import Path

import numpy as np
import torch
from PIL import Image

# Side of one cell of a tile's error map, in degraded pixels.
ERROR_CELL_SIZE = 8
CENTRE_JITTER = 10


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


class PatchSampler:
    """Draws each tile equally often, and each part of a tile in proportion to its interpolation error.

    With a logarithmic loss, that follows the PSNR of whole tiles and spends little time on flat areas.
    """

    def __init__(self, directory: Path, name: str, rng: np.random.Generator) -> None:
        self.pairs = TilePairs(directory, name)
        self.rng = rng
        # One squared code value keeps flat cells in the training set.
        errors = np.load(directory / f"{name}-errors.npy").astype(np.float64) + 1
        self.error_shape = errors.shape
        self.cumulative_weights = (errors / errors.sum((1, 2), keepdims=True)).cumsum()

    def sample_corners(self, count: int, size: int) -> np.ndarray:
        """Returns `count` rows of tile index, top and left."""
        draws = self.rng.uniform(0, self.cumulative_weights[-1], count)
        indices, *cells = np.unravel_index(self.cumulative_weights.searchsorted(draws), self.error_shape)
        centres = np.stack(cells, 1) * ERROR_CELL_SIZE + ERROR_CELL_SIZE // 2
        centres += self.rng.integers(-CENTRE_JITTER, CENTRE_JITTER + 1, centres.shape)
        corners = (centres - size // 2).clip(0, self.pairs.degraded.shape[-1] - size)
        # Even offsets keep the two pixel grids aligned at a scale of 1.5.
        return np.column_stack([indices, corners // 2 * 2])

    def sample_batch(self, batch_size: int, size: int) -> list[torch.Tensor]:
        """Returns degraded and clean patches [batch_size, 1, H, W] with random orientation and contrast."""
        corners = self.sample_corners(batch_size, size).tolist()
        orientations = self.rng.choice([1, -1], (batch_size, 3)).tolist()
        gain = torch.from_numpy(self.rng.uniform(0.85, 1.2, (batch_size, 1, 1, 1)) / 255).float()
        batches = []
        for tiles, scale in ((self.pairs.degraded, 1), (self.pairs.clean, self.pairs.scale)):
            side = round(size * scale)
            patches = [
                orient_patch(
                    tiles[index, round(top * scale) :, round(left * scale) :][:side, :side], *orientation
                )
                for (index, top, left), orientation in zip(corners, orientations, strict=True)
            ]
            batches.append(torch.from_numpy(np.stack(patches))[:, None] * gain)
        return batches


def orient_patch(patch: np.ndarray, row_step: int, column_step: int, transposition: int) -> np.ndarray:
    flipped = patch[::row_step, ::column_step]
    return flipped.T if transposition > 0 else flipped
