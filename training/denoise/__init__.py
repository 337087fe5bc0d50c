"""Training of the noise-reduction networks."""
