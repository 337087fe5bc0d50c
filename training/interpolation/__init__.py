"""Training and export of the frame interpolation networks. See docs/interpolation.md."""
