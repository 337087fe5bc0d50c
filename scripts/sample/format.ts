export const WIDTH = 640;
export const HEIGHT = 360;
export const FPS = 24;
export const DURATION_SECONDS = 4;
/** Frames are drawn larger and then downscaled, so that edges look photographed rather than rasterized. */
export const SUPERSAMPLING = 3;
export const SAMPLE_RATE = 48_000;
