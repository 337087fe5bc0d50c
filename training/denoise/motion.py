"""Writes the model that estimates the motion between two noisy frames. It has no learned weights.

It is pyramidal Lucas-Kanade on cells of 4x4 pixels. Inputs, whose H and W are multiples of 32:
  current, neighbor  [1, 1, H, W]  luma at half resolution
  grid               [1, 2, H, W]  x and y of each pixel centre in GridSample's coordinates
  pixel_size         [1, 2, 1, 1]  2 / W and 2 / H
Output:
  flow  [1, 2, H / 4, W / 4]  offset from `current` to `neighbor`, in half-resolution pixels
"""

from pathlib import Path

import torch

from training.common.arguments import create_parser
from training.common.export import ModelWriter

CELL_SIZE = 4
# One iteration per level: a second one improved the alignment of validation clips by only 0.1 dB.
LEVEL_COUNT = 4
# Squared gradient below which a cell keeps the flow of its surroundings: about 1 code value a pixel.
DAMPING = 2e-5


def add_window_mean(writer: ModelWriter, cells: str) -> str:
    """Averages two-channel `cells` over a 3x3 window."""
    pads = writer.add_constant(torch.tensor([0, 0, 1, 1, 0, 0, 1, 1]))
    taps = torch.tensor([0.3, 0.4, 0.3])
    weight = torch.eye(2).view(2, 2, 1, 1) * torch.outer(taps, taps)
    return writer.add_convolution(writer.add_node("Pad", cells, pads, mode="edge"), weight)


def add_gradient(writer: ModelWriter, picture: str) -> str:
    pads = writer.add_constant(torch.tensor([0, 0, 1, 1, 0, 0, 1, 1]))
    horizontal = torch.outer(torch.tensor([0.1, 0.8, 0.1]), torch.tensor([-0.5, 0, 0.5]))
    weight = torch.stack([horizontal, horizontal.T])[:, None]
    return writer.add_convolution(writer.add_node("Pad", picture, pads, mode="edge"), weight)


def add_channel_swap(writer: ModelWriter, pair: str) -> str:
    return writer.add_node("Concat", *(writer.add_channel_slice(pair, i, i + 1) for i in (1, 0)), axis=1)


def add_level(writer: ModelWriter, inputs: dict[str, str], flow: str | None) -> str:
    """Refines `flow`, in this level's pixels, or estimates it from zero if it is None."""
    add = writer.add_node
    gradient = add_gradient(writer, inputs["current"])
    cross_product = add("Mul", gradient, add_channel_swap(writer, gradient))
    # The 2x2 normal matrix of each cell, as its diagonal (xx, yy) and its off-diagonal (xy, xy).
    diagonal = add("Add", writer.add_average_pool(add("Mul", gradient, gradient), CELL_SIZE), DAMPING)
    off_diagonal = writer.add_average_pool(cross_product, CELL_SIZE)
    window_diagonal = add_window_mean(writer, diagonal)
    window_off_diagonal = add_window_mean(writer, off_diagonal)
    adjugate_diagonal = add_channel_swap(writer, window_diagonal)
    determinant = add(
        "Sub",
        add("Mul", window_diagonal, adjugate_diagonal),
        add("Mul", window_off_diagonal, window_off_diagonal),
    )

    warped = inputs["neighbor"]
    if flow:
        offsets = writer.add_upsample(add("Mul", flow, inputs["pixel_size"]), CELL_SIZE)
        grid = add("Transpose", add("Add", inputs["grid"], offsets), perm=[0, 2, 3, 1])
        warped = add("GridSample", warped, grid, mode="bilinear", padding_mode="border", align_corners=0)
    difference = add("Sub", inputs["current"], warped)
    right_side = writer.add_average_pool(add("Mul", gradient, difference), CELL_SIZE)
    if flow:
        # Solving for the whole flow, not for an increment, keeps the iterations from diverging.
        right_side = add("Add", right_side, add("Mul", diagonal, flow))
        right_side = add("Add", right_side, add("Mul", off_diagonal, add_channel_swap(writer, flow)))
    right_side = add_window_mean(writer, right_side)
    numerator = add(
        "Sub",
        add("Mul", adjugate_diagonal, right_side),
        add("Mul", window_off_diagonal, add_channel_swap(writer, right_side)),
    )
    return add("Div", numerator, determinant)


def write_motion_model(path: Path) -> None:
    writer = ModelWriter()
    channel_counts = {"current": 1, "neighbor": 1, "grid": 2, "pixel_size": 2}
    levels = [{name: writer.add_input(name, count) for name, count in channel_counts.items()}]
    for _ in range(LEVEL_COUNT - 1):
        finer = levels[-1]
        pooled = {name: writer.add_average_pool(finer[name], 2) for name in ("current", "neighbor", "grid")}
        levels.append({**pooled, "pixel_size": writer.add_node("Mul", finer["pixel_size"], 2)})

    flow = None
    for inputs in reversed(levels):
        if flow:
            flow = writer.add_upsample(writer.add_node("Mul", flow, 2), 2)
        flow = add_level(writer, inputs, flow)
    writer.add_output("flow", flow, 2)
    writer.save(path)


def main() -> None:
    parser = create_parser(__doc__, "model")
    write_motion_model(parser.parse_args().model)


if __name__ == "__main__":
    main()
