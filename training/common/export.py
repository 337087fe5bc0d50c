"""Writes PyTorch layers as ONNX nodes.

`torch.onnx.export` emits shape arithmetic for dynamic sizes, which the app's GPU compiler does not
accept. The graphs written here contain none.
"""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn

from training.common.layers import ResidualBlock

OPSET_VERSION = 18
IR_VERSION = 8


class ModelWriter:
    """Collects the nodes of one model. Tensors are referred to by name."""

    def __init__(self) -> None:
        self.inputs: list[onnx.ValueInfoProto] = []
        self.outputs: list[onnx.ValueInfoProto] = []
        self.nodes: list[onnx.NodeProto] = []
        self.initializers: list[onnx.TensorProto] = []

    def add_input(self, name: str, channel_count: int) -> str:
        self.inputs.append(describe_tensor(name, channel_count))
        return name

    def add_output(self, name: str, tensor: str, channel_count: int) -> None:
        """Renames `tensor`, which no node may consume, to `name` and declares it an output."""
        next(node for node in self.nodes if node.output[0] == tensor).output[0] = name
        self.outputs.append(describe_tensor(name, channel_count))

    def add_constant(self, values: torch.Tensor | np.ndarray) -> str:
        name = f"constant_{len(self.initializers)}"
        array = values.detach().numpy() if isinstance(values, torch.Tensor) else np.asarray(values)
        self.initializers.append(numpy_helper.from_array(array, name))
        return name

    def add_node(self, operator: str, *inputs: str | float, **attributes: object) -> str:
        """Adds a single-output operator. A number among `inputs` becomes a float scalar."""
        names = [
            value if isinstance(value, str) else self.add_constant(np.float32(value)) for value in inputs
        ]
        name = f"{operator.lower()}_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, names, [name], **attributes))
        return name

    def add_convolution(
        self, tensor: str, weight: torch.Tensor, bias: torch.Tensor | None = None, **attributes: object
    ) -> str:
        constants = [self.add_constant(values) for values in (weight, bias) if values is not None]
        return self.add_node("Conv", tensor, *constants, kernel_shape=weight.shape[2:], **attributes)

    def add_crop(self, tensor: str, border: int) -> str:
        if border == 0:
            return tensor
        starts_ends_axes = np.array([[border, border], [-border, -border], [2, 3]], np.int64)
        return self.add_node("Slice", tensor, *map(self.add_constant, starts_ends_axes))

    def add_channel_slice(self, tensor: str, start: int, end: int) -> str:
        starts_ends_axes = np.array([[start], [end], [1]], np.int64)
        return self.add_node("Slice", tensor, *map(self.add_constant, starts_ends_axes))

    def add_average_pool(self, tensor: str, size: int) -> str:
        return self.add_node("AveragePool", tensor, kernel_shape=[size, size], strides=[size, size])

    def add_upsample(self, tensor: str, factor: int) -> str:
        scales = self.add_constant(np.array([1, 1, factor, factor], np.float32))
        return self.add_node("Resize", tensor, "", scales, mode="linear")

    def add_layers(self, tensor: str, layers: nn.Sequential) -> str:
        for layer in layers:
            if isinstance(layer, ResidualBlock):
                residual = self.add_layers(tensor, nn.Sequential(layer.first, nn.ReLU(), layer.second))
                tensor = self.add_node("Add", residual, self.add_crop(tensor, 2))
            elif isinstance(layer, nn.ReLU):
                tensor = self.add_node("Relu", tensor)
            elif isinstance(layer, nn.Hardtanh):
                tensor = self.add_node("Clip", tensor, layer.min_val, layer.max_val)
            else:
                tensor = self.add_convolution(tensor, layer.weight, layer.bias, dilations=layer.dilation)
        return tensor

    def save(self, path: Path, **metadata: int) -> None:
        graph = helper.make_graph(self.nodes, path.stem, self.inputs, self.outputs, self.initializers)
        opsets = [helper.make_opsetid("", OPSET_VERSION)]
        model = helper.make_model(graph, opset_imports=opsets, ir_version=IR_VERSION)
        helper.set_model_props(model, {key: str(value) for key, value in metadata.items()})
        onnx.checker.check_model(model, full_check=True)
        onnx.save(model, path)
        print(path.name, metadata)


def describe_tensor(name: str, channel_count: int) -> onnx.ValueInfoProto:
    shape = [1, channel_count, f"{name}_height", f"{name}_width"]
    return helper.make_tensor_value_info(name, onnx.TensorProto.FLOAT, shape)


def count_weights(module: nn.Module) -> int:
    return sum(layer.weight.numel() for layer in module.modules() if isinstance(layer, nn.Conv2d))
