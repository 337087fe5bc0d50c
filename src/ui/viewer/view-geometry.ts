// These functions also run on the UI thread, where a worklet can call only the worklets defined above it.
import { clamp, type NormalizedRect, type Rect, type Size } from '../../domain/geometry';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the picture's point at the middle of the stage, in fractions of the picture. */
export interface Camera extends Point {
  /** 1 shows the whole picture. */
  zoom: number;
}

/** Sizes are in points. */
export interface ViewBounds {
  stage: Size;
  /** The picture at zoom 1. */
  fitted: Size;
  maxZoom: number;
}

export const WHOLE_PICTURE: Camera = { x: 0.5, y: 0.5, zoom: 1 };

/** At this magnification the eye resolves single source pixels on a phone, so added detail is visible. */
const CLOSE_UP_POINTS_PER_PIXEL = 2;
/** Beyond this, even a 4x output looks blurred. */
const MAX_COVER_POINTS_PER_PIXEL = 4;
const MIN_CLOSE_UP_ZOOM = 1.5;

export function fitSize(picture: Size, stage: Size): Size {
  const scale = Math.min(stage.width / picture.width, stage.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** A zoom that fills the stage and makes the gain in detail visible. `source` is in pixels. */
export function getCloseUpZoom(source: Size, stage: Size): number {
  const fitted = fitSize(source, stage);
  const coverZoom = Math.max(stage.width / fitted.width, stage.height / fitted.height);
  const fittedPointsPerPixel = fitted.width / source.width;
  const pointsPerPixel = clamp(
    coverZoom * fittedPointsPerPixel,
    CLOSE_UP_POINTS_PER_PIXEL,
    MAX_COVER_POINTS_PER_PIXEL,
  );
  return Math.max(MIN_CLOSE_UP_ZOOM, pointsPerPixel / fittedPointsPerPixel);
}

function clampCenter(center: number, stageLength: number, pictureLength: number): number {
  'worklet';
  const margin = Math.min(0.5, stageLength / pictureLength / 2);
  return Math.min(Math.max(center, margin), 1 - margin);
}

/** Keeps the zoom in range and the picture's edges from moving into the stage. */
export function clampCamera(camera: Camera, { stage, fitted, maxZoom }: ViewBounds): Camera {
  'worklet';
  const zoom = Math.min(Math.max(camera.zoom, 1), maxZoom);
  return {
    zoom,
    x: clampCenter(camera.x, stage.width, fitted.width * zoom),
    y: clampCenter(camera.y, stage.height, fitted.height * zoom),
  };
}

/** Where the whole picture lies, in stage coordinates. */
export function getPictureRect(camera: Camera, bounds: ViewBounds): Rect {
  'worklet';
  const { x, y, zoom } = clampCamera(camera, bounds);
  const width = bounds.fitted.width * zoom;
  const height = bounds.fitted.height * zoom;
  return { x: bounds.stage.width / 2 - x * width, y: bounds.stage.height / 2 - y * height, width, height };
}

/** Moves the picture by `offset` points. */
export function panCamera(camera: Camera, offset: Point, bounds: ViewBounds): Camera {
  'worklet';
  const { width, height } = getPictureRect(camera, bounds);
  return clampCamera(
    { zoom: camera.zoom, x: camera.x - offset.x / width, y: camera.y - offset.y / height },
    bounds,
  );
}

/** Multiplies the zoom by `factor`, keeping the picture still at the stage point `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, bounds: ViewBounds): Camera {
  'worklet';
  const { stage, fitted } = bounds;
  const picture = getPictureRect(camera, bounds);
  const { zoom } = clampCamera({ x: camera.x, y: camera.y, zoom: camera.zoom * factor }, bounds);
  const x = (focus.x - picture.x) / picture.width + (stage.width / 2 - focus.x) / (fitted.width * zoom);
  const y = (focus.y - picture.y) / picture.height + (stage.height / 2 - focus.y) / (fitted.height * zoom);
  return clampCamera({ x, y, zoom }, bounds);
}

export function getVisibleRect(camera: Camera, bounds: ViewBounds): NormalizedRect {
  'worklet';
  const picture = getPictureRect(camera, bounds);
  const x = Math.max(0, -picture.x / picture.width);
  const y = Math.max(0, -picture.y / picture.height);
  return {
    x,
    y,
    width: Math.min(1 - x, bounds.stage.width / picture.width),
    height: Math.min(1 - y, bounds.stage.height / picture.height),
  };
}
