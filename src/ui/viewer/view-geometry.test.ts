import { expect, test } from 'vitest';
import { FULL_RECT } from '../../domain/geometry';
import {
  getCloseUpZoom,
  getPictureRect,
  getVisibleRect,
  panCamera,
  WHOLE_PICTURE,
  zoomCamera,
} from './view-geometry';

const stage = { width: 400, height: 400 };
const bounds = { stage, fitted: { width: 400, height: 200 }, maxZoom: 8 };
const stageCenter = { x: 200, y: 200 };

test('the whole picture is visible at zoom 1', () => {
  expect(getVisibleRect(WHOLE_PICTURE, bounds)).toEqual(FULL_RECT);
});

test('the visible region has the shape of the stage once the picture covers it', () => {
  const camera = zoomCamera(WHOLE_PICTURE, 4, stageCenter, bounds);
  expect(getVisibleRect(camera, bounds)).toEqual({ x: 0.375, y: 0.25, width: 0.25, height: 0.5 });
});

test('zooming keeps the picture still at the focus', () => {
  const focus = { x: 100, y: 175 };
  const picture = getPictureRect(zoomCamera(WHOLE_PICTURE, 4, focus, bounds), bounds);
  expect({ x: picture.x + 0.25 * picture.width, y: picture.y + 0.375 * picture.height }).toEqual(focus);
});

test.each([
  [100, 8],
  [0.01, 1],
])('a zoom factor of %d is clamped to %d', (factor, expected) => {
  expect(zoomCamera(WHOLE_PICTURE, factor, stageCenter, bounds).zoom).toBe(expected);
});

test('panning stops at the edge of the picture', () => {
  const camera = panCamera({ ...WHOLE_PICTURE, zoom: 4 }, { x: 5000, y: 5000 }, bounds);
  expect(getPictureRect(camera, bounds)).toMatchObject({ x: 0, y: 0 });
});

test('a letterboxed axis stays centred while panning', () => {
  expect(panCamera({ ...WHOLE_PICTURE, zoom: 1.5 }, { x: 0, y: 80 }, bounds).y).toBe(0.5);
});

test('the close-up gives each pixel of a large source two points', () => {
  expect(getCloseUpZoom({ width: 2000, height: 1000 }, stage)).toBe(10);
});

test('the close-up of a small source covers the stage', () => {
  expect(getCloseUpZoom({ width: 250, height: 125 }, stage)).toBe(2);
});

test('the close-up of a tiny source stops short of covering the stage', () => {
  expect(getCloseUpZoom({ width: 100, height: 50 }, stage)).toBe(1.5);
});
