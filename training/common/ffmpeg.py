"""Decodes, scales and compresses raw frames with the ffmpeg executable."""

import subprocess
from pathlib import Path

import numpy as np


def run_ffmpeg(arguments: list[str], stdin: bytes = b"") -> bytes:
    """Runs ffmpeg on one thread and returns its standard output."""
    command = ["ffmpeg", "-v", "fatal", "-threads", "1", "-filter_threads", "1", *arguments]
    return subprocess.run(command, input=stdin, stdout=subprocess.PIPE, check=True).stdout


def read_video(path: Path, frame_limit: int) -> np.ndarray:
    """Returns the first `frame_limit` frames as uint8 YUV 4:4:4, shaped [T, 3, H, W]."""
    probe = "ffprobe -v fatal -select_streams v:0 -show_entries stream=width,height -of csv=p=0"
    fields = subprocess.check_output([*probe.split(), str(path)], text=True).split(",")
    width, height = int(fields[0]), int(fields[1])
    output = f"-frames:v {frame_limit} -fps_mode passthrough -pix_fmt yuv444p -f rawvideo -"
    samples = run_ffmpeg(["-noautorotate", "-i", str(path), *output.split()])
    return np.frombuffer(samples, np.uint8).reshape(-1, 3, height, width)


def describe_raw_input(pixel_format: str, height: int, width: int) -> list[str]:
    return f"-f rawvideo -pix_fmt {pixel_format} -s {width}x{height} -r 30 -i -".split()


def scale_luma(luma: np.ndarray, size: int, scale_filter: str) -> np.ndarray:
    """Scales uint8 frames [T, H, W] to [T, size, size] with the libswscale `scale_filter`."""
    output = f"-vf scale={size}:{size}:flags={scale_filter} -f rawvideo -"
    arguments = describe_raw_input("gray", *luma.shape[1:]) + output.split()
    return np.frombuffer(run_ffmpeg(arguments, luma.tobytes()), np.uint8).reshape(-1, size, size)


def compress_h264(luma: np.ndarray, chroma: np.ndarray, crf: float) -> tuple[np.ndarray, np.ndarray]:
    """Encodes and decodes uint8 `luma` [T, H, W] and `chroma` [T, 2, H/2, W/2] with libx264."""
    frame_count, height, width = luma.shape
    frames = np.concatenate([luma.reshape(frame_count, -1), chroma.reshape(frame_count, -1)], 1)
    encoder = f"-c:v libx264 -threads 1 -crf {crf:.1f} -f h264 -".split()
    stream = run_ffmpeg(describe_raw_input("yuv420p", height, width) + encoder, frames.tobytes())
    samples = run_ffmpeg(["-f", "h264", "-i", "-", "-f", "rawvideo", "-"], stream)
    decoded = np.frombuffer(samples, np.uint8).reshape(frames.shape)
    decoded_luma, decoded_chroma = np.split(decoded, [height * width], axis=1)
    return decoded_luma.reshape(luma.shape), decoded_chroma.reshape(chroma.shape)
