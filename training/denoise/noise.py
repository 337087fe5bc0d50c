"""Adds synthetic noise to uint8 4:2:0 sequences: luma [T, H, W] and chroma [T, 2, H/2, W/2]."""

import cv2
import numpy as np

from training.common.graphics import sample_log_uniform

Sequence = tuple[np.ndarray, np.ndarray]


def generate_noise(shape: tuple[int, ...], blur_sigma: float, rng: np.random.Generator) -> np.ndarray:
    """Returns unit-variance Gaussian noise, correlated in space by a blur of `blur_sigma` pixels."""
    noise = rng.standard_normal(shape, np.float32)
    if blur_sigma > 0:
        noise = cv2.GaussianBlur(noise.reshape(-1, shape[-1]), (0, 0), blur_sigma).reshape(shape)
    return noise / noise.std()


def quantize(samples: np.ndarray) -> np.ndarray:
    return np.clip(np.rint(samples), 0, 255).astype(np.uint8)


def add_white_noise(luma: np.ndarray, chroma: np.ndarray, rng: np.random.Generator) -> Sequence:
    luma_sigma = rng.triangular(1.5, 5, 16)
    chroma_sigma = luma_sigma * rng.choice([1, rng.uniform(0, 1.3)])
    return (
        quantize(luma + luma_sigma * generate_noise(luma.shape, 0, rng)),
        quantize(chroma + chroma_sigma * generate_noise(chroma.shape, 0, rng)),
    )


def add_camera_noise(luma: np.ndarray, chroma: np.ndarray, rng: np.random.Generator) -> Sequence:
    """Adds sensor noise or film grain: correlated, and strongest in the shadows or the midtones."""
    peak_sigma = sample_log_uniform(rng, 2.5, 13)
    peak_level = rng.uniform(20, 150)
    sigma_by_level = peak_sigma * (0.4 + 0.6 * np.exp(-(((np.arange(256) - peak_level) / 80) ** 2)))
    sigma = sigma_by_level.astype(np.float32)[luma]
    is_monochrome = rng.random() < 0.25
    chroma_sigma = sigma[:, None, ::2, ::2] * (0 if is_monochrome else rng.uniform(0.2, 0.9))
    return (
        quantize(luma + sigma * generate_noise(luma.shape, rng.uniform(0.3, 0.9), rng)),
        quantize(chroma + chroma_sigma * generate_noise(chroma.shape, rng.uniform(0.3, 1.5), rng)),
    )
