"""Writes the trained networks as ONNX files and prints their cost.

Usage: python -m training.interpolation.export WORK_DIRECTORY assets/models
"""

import argparse
import inspect
import io
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import numpy_helper
from onnx.reference import ReferenceEvaluator
from torch import Tensor, nn

from .interpolator import load_synthesizer
from .motion import FULL_ARCHITECTURE, SMALL_ARCHITECTURE, STATE_CHANNEL_COUNT, load_motion_step
from .rendering import ChromaRenderer
from .synthesis import BLEND_FEATURE_COUNT, FIELD_LAYOUT
from .trajectory import TRAJECTORY_LAYOUT

OPSET_VERSION = 18
FRAME_SIZE, IMAGE_SIZE, CELL_COUNT = 64, 32, 16

INPUT_SHAPES = {
    **dict.fromkeys(["previous", "first", "second", "following"], (3, IMAGE_SIZE)),
    **dict.fromkeys(["previous_flow", "flow", "next_flow", "cell_grid"], (2, CELL_COUNT)),
    **dict.fromkeys(["intervals", "pixel_size", "frame_pixel_size"], (2, 1)),
    "time": (1, 1),
    "pixel_grid": (2, IMAGE_SIZE),
    "state": (STATE_CHANNEL_COUNT, CELL_COUNT),
    "trajectories": (sum(TRAJECTORY_LAYOUT), CELL_COUNT),
    "fields": (sum(FIELD_LAYOUT), CELL_COUNT),
    "features": (BLEND_FEATURE_COUNT, CELL_COUNT),
}
"""Channel count and side of the reduced-size inputs, for tracing with a frame of FRAME_SIZE."""

RENDERING_INPUT_SHAPES = {"time": (1, 1), "sharpening": (2, FRAME_SIZE)}


@dataclass
class Part:
    name: str
    module: nn.Module
    output_names: list[str]
    is_full_size: bool = False

    def create_inputs(self) -> dict[str, Tensor]:
        shapes = RENDERING_INPUT_SHAPES if self.is_full_size else INPUT_SHAPES
        inputs = {}
        for name in inspect.signature(self.module.forward).parameters:
            channel_count, side = shapes.get(name, (1, FRAME_SIZE))
            inputs[name] = torch.rand(1, channel_count, side, side)
        return inputs


def list_parts(work_directory: Path) -> list[Part]:
    model = load_synthesizer(work_directory)
    estimate = ["refined_flow", "refined_state"]
    planes = ["flows", "outer_flows", "weight", "sharpening", "softness", "stillness", "blurred"]
    return [
        Part(FULL_ARCHITECTURE.name, load_motion_step(FULL_ARCHITECTURE, work_directory), estimate),
        Part(SMALL_ARCHITECTURE.name, load_motion_step(SMALL_ARCHITECTURE, work_directory), estimate),
        Part("trajectory", model.trajectory, ["trajectories"]),
        Part("blend", model.blend, ["fields", "features"]),
        Part("align", model.align, ["aligned_fields"]),
        Part("decode", model.decoder, planes),
        Part("luma", model.renderer, ["luma", "still_weight"], is_full_size=True),
        Part("chroma", ChromaRenderer(), ["chroma"], is_full_size=True),
        Part("detail", model.detail, ["detailed_luma"], is_full_size=True),
    ]


def fold_constants(graph: onnx.GraphProto) -> None:
    """Replaces every node that has only constant inputs with an initializer."""
    constants = {tensor.name: numpy_helper.to_array(tensor) for tensor in graph.initializer}
    for node in list(graph.node):
        if all(name in constants for name in node.input):
            results = ReferenceEvaluator(node).run(None, {name: constants[name] for name in node.input})
            constants.update(zip(node.output, map(np.asarray, results), strict=True))
            graph.node.remove(node)
    used_names = {name for node in graph.node for name in node.input}
    del graph.initializer[:]
    graph.initializer.extend(
        numpy_helper.from_array(value, name) for name, value in constants.items() if name in used_names
    )


def count_multiply_adds(model: onnx.ModelProto) -> int:
    """Counts all convolutions, those with fixed kernels included."""
    graph = onnx.shape_inference.infer_shapes(model, strict_mode=True).graph
    shapes = {value.name: value.type.tensor_type.shape.dim for value in graph.value_info}
    weight_counts = {tensor.name: np.prod(tensor.dims) for tensor in graph.initializer}
    return sum(
        weight_counts[node.input[1]] * np.prod([dim.dim_value for dim in shapes[node.output[0]][2:]])
        for node in graph.node
        if node.op_type == "Conv"
    )


def export_part(part: Part, output_directory: Path) -> None:
    inputs = part.create_inputs()
    buffer = io.BytesIO()
    torch.onnx.export(
        part.module,
        tuple(inputs.values()),
        buffer,
        input_names=list(inputs),
        output_names=part.output_names,
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    model = onnx.load_from_string(buffer.getvalue())
    fold_constants(model.graph)
    cost = count_multiply_adds(model) / FRAME_SIZE**2
    weight_count = sum(parameter.numel() for parameter in part.module.parameters())
    print(f"{part.name}: {weight_count} weights, {cost:.0f} multiply-adds per frame pixel")

    # No node reads a size, so the traced height and width can be replaced by symbols.
    for value in [*model.graph.input, *model.graph.output]:
        height, width = value.type.tensor_type.shape.dim[2:]
        height.dim_param, width.dim_param = f"{value.name}_height", f"{value.name}_width"
    onnx.checker.check_model(model)
    onnx.save(model, output_directory / f"interpolate-{part.name}.onnx")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    for part in list_parts(arguments.work_directory):
        export_part(part, arguments.output_directory)
