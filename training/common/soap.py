"""The SOAP optimiser (Vyas et al. 2024, arXiv:2409.11321)."""

from collections.abc import Iterable

import torch

MOMENTUM_DECAY = 0.95
VARIANCE_DECAY = 0.99
BASIS_UPDATE_INTERVAL = 40
EPSILON = 1e-10


def compute_eigenbasis(covariance: torch.Tensor) -> torch.Tensor:
    ridge = 1e-20 * torch.eye(len(covariance), dtype=torch.float64)
    return torch.linalg.eigh(covariance.double() + ridge).eigenvectors.float()


class Soap(torch.optim.Optimizer):
    """Adam in the eigenbasis of each gradient's row and column covariance.

    Every parameter is treated as a matrix [output channels, all other axes]. On networks this
    small the preconditioner costs a few percent of a step.
    """

    def __init__(self, parameters: Iterable[torch.nn.Parameter], weight_decay: float) -> None:
        super().__init__(parameters, {"lr": 0.0, "weight_decay": weight_decay})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for parameter in group["params"]:
                if parameter.grad is not None:
                    direction = self.compute_direction(parameter)
                    parameter.mul_(1 - group["lr"] * group["weight_decay"])
                    parameter.sub_(direction.view(parameter.shape), alpha=group["lr"])

    def compute_direction(self, parameter: torch.nn.Parameter) -> torch.Tensor:
        gradient = parameter.grad.reshape(len(parameter), -1)
        state = self.state[parameter]
        if not state:
            row_count, column_count = gradient.shape
            state["step"] = 0
            state["momentum"] = torch.zeros_like(gradient)
            state["variance"] = torch.zeros_like(gradient)
            state["row_covariance"] = torch.zeros(row_count, row_count)
            state["column_covariance"] = torch.zeros(column_count, column_count)
            state["row_basis"] = torch.eye(row_count)
            state["column_basis"] = torch.eye(column_count)

        state["step"] += 1
        step = state["step"]
        state["row_covariance"].addmm_(gradient, gradient.T, beta=VARIANCE_DECAY)
        state["column_covariance"].addmm_(gradient.T, gradient, beta=VARIANCE_DECAY)
        if step % BASIS_UPDATE_INTERVAL == 0 or step in (1, 4, 12):
            self.update_bases(state)

        rows, columns = state["row_basis"], state["column_basis"]
        state["momentum"].lerp_(gradient, 1 - MOMENTUM_DECAY)
        state["variance"].lerp_((rows.T @ gradient @ columns).square_(), 1 - VARIANCE_DECAY)
        rotated = rows.T @ state["momentum"] @ columns / (state["variance"].sqrt() + EPSILON)
        bias_correction = (1 - VARIANCE_DECAY**step) ** 0.5 / (1 - MOMENTUM_DECAY**step)
        return rows @ rotated @ columns.T * bias_correction

    @staticmethod
    def update_bases(state: dict) -> None:
        """Recomputes both eigenbases and transfers the variance estimate into them."""
        rows = compute_eigenbasis(state["row_covariance"])
        columns = compute_eigenbasis(state["column_covariance"])
        row_overlap = (rows.T @ state["row_basis"]).square()
        column_overlap = (state["column_basis"].T @ columns).square()
        state["variance"] = row_overlap @ state["variance"] @ column_overlap
        state["row_basis"], state["column_basis"] = rows, columns
