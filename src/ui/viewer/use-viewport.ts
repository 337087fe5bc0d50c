import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { NormalizedRect } from '../../domain/geometry';
import {
  getVisibleRect,
  panCamera,
  WHOLE_PICTURE,
  zoomCamera,
  type Camera,
  type Point,
  type ViewBounds,
} from './view-geometry';

const ZOOM_STEP = 1.5;
const PAN_STEP_POINTS = 64;

export type ViewCommand = 'zoomIn' | 'zoomOut' | 'left' | 'right' | 'up' | 'down' | 'reset';

export interface Viewport {
  bounds: ViewBounds;
  /** Follows the fingers on the UI thread. */
  camera: SharedValue<Camera>;
  /** `zoom` and `visibleRect` change when a gesture ends. */
  zoom: number;
  visibleRect: NormalizedRect;
  /** Pan, pinch, and double tap to reset. */
  gesture: ComposedGesture;
  zoomBy(factor: number, focus?: Point): void;
  runCommand(command: ViewCommand): void;
}

export function useViewport(bounds: ViewBounds, initialZoom: number): Viewport {
  const [settledCamera, setSettledCamera] = useState({ ...WHOLE_PICTURE, zoom: initialZoom });
  const camera = useSharedValue(settledCamera);

  function moveCamera(target: Camera): void {
    camera.set(target);
    setSettledCamera(target);
  }

  function zoomBy(factor: number, focus = { x: bounds.stage.width / 2, y: bounds.stage.height / 2 }): void {
    moveCamera(zoomCamera(camera.get(), factor, focus, bounds));
  }

  function panBy(x: number, y: number): void {
    moveCamera(panCamera(camera.get(), { x, y }, bounds));
  }

  const commands: Record<ViewCommand, () => void> = {
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    left: () => panBy(PAN_STEP_POINTS, 0),
    right: () => panBy(-PAN_STEP_POINTS, 0),
    up: () => panBy(0, PAN_STEP_POINTS),
    down: () => panBy(0, -PAN_STEP_POINTS),
    reset: () => moveCamera(WHOLE_PICTURE),
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, bounds)),
    )
    .onEnd(() => scheduleOnRN(setSettledCamera, camera.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, bounds)),
    )
    .onEnd(() => scheduleOnRN(setSettledCamera, camera.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => moveCamera(WHOLE_PICTURE));

  return {
    bounds,
    camera,
    zoom: settledCamera.zoom,
    visibleRect: getVisibleRect(settledCamera, bounds),
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap),
    zoomBy,
    runCommand: (command) => commands[command](),
  };
}
