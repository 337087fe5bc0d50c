"""The command line that the interpolator's training scripts share."""

import argparse

from training.common.arguments import create_parser
from training.common.trainer import add_training_arguments


def parse_training_arguments(description: str) -> argparse.Namespace:
    parser = create_parser(description, "work_directory")
    add_training_arguments(parser)
    return parser.parse_args()
