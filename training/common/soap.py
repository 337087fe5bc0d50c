"""The SOAP optimiser (Vyas et al. 2024, arXiv:2409.11321)."""

from collections import defaultdict

import torch

MOMENTUM_DECAY = 0.95
VARIANCE_DECAY = 0.99
BASIS_UPDATE_INTERVAL = 40
EPSILON = 1e-10


def compute_eigenbasis(covariance: torch.Tensor) -> torch.Tensor:
    ridge = 1e-20 * torch.eye(len(covariance), dtype=torch.float64)
    return torch.linalg.eigh(covariance.double() + ridge).eigenvectors.float()


class Soap:
    """Adam in the eigenbasis of each gradient's row and column covariance.

    Every parameter is treated as a matrix [output channels, all other axes].
    """

    def __init__(self) -> None:
        self.state: dict[torch.nn.Parameter, dict] = defaultdict(dict)

    def compute_direction(self, parameter: torch.nn.Parameter) -> torch.Tensor:
        """Consumes `parameter.grad`, and returns the update to subtract at a learning rate of 1."""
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
        return (rows @ rotated @ columns.T * bias_correction).view(parameter.shape)

    @staticmethod
    def update_bases(state: dict) -> None:
        """Recomputes both eigenbases and transfers the variance estimate into them."""
        rows = compute_eigenbasis(state["row_covariance"])
        columns = compute_eigenbasis(state["column_covariance"])
        row_overlap = (rows.T @ state["row_basis"]).square()
        column_overlap = (state["column_basis"].T @ columns).square()
        state["variance"] = row_overlap @ state["variance"] @ column_overlap
        state["row_basis"], state["column_basis"] = rows, columns
