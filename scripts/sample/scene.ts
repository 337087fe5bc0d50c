/** Runs in the browser page. The camera pans right, and nearer layers slide faster. */
import { DURATION_SECONDS, WIDTH } from './format';
import { drawBalloon, drawFerrisWheel, drawGull, drawSailboat, drawSkyAndSea } from './harbour';
import { hashSeed, Painter } from './painter';
import { drawStreet, drawTram, RAIL_Y } from './street';
import { drawTown } from './town';

/** Pixels per second across the picture. */
const TRAM_SPEED = 84;
const STREET_SPEED = 30;

const painter = new Painter();

/** Returns the frame at `time` (in seconds) as a base64 JPEG. */
export function renderFrame(time: number): string {
  drawSkyAndSea(painter, time);
  painter.drawAt(352 - time * 3, 74 - time * 4, 1.05, () => drawBalloon(painter));
  painter.drawAt(430 - time * 2, 44 - time * 2, 0.45, () => drawBalloon(painter));
  painter.drawAt(590 - time * 22, 334, 1.1, () => drawSailboat(painter));
  painter.drawAt(430 - time * 14, 312, 0.6, () => drawSailboat(painter));
  painter.drawAt(536 - time * 12, 124, 1, () => drawFerrisWheel(painter, time));
  painter.drawAt(-time * 10, 0, 1, () => drawTown(painter));
  for (let index = 0; index < 5; index++) {
    const x = 150 + index * 22 + time * 34;
    const y = 70 + hashSeed(index) * 34 - time * 3;
    painter.drawAt(x, y, 0.6 + hashSeed(index + 9) * 0.4, () => drawGull(painter, time * 8 + index * 2));
  }
  painter.drawAt(-time * STREET_SPEED, 0, 1, () => drawStreet(painter, time));
  // The tram is centred at the clip's midpoint, which is the frame that the Editor previews first.
  const tramX = WIDTH / 2 + (time - DURATION_SECONDS / 2) * TRAM_SPEED;
  painter.drawAt(tramX, RAIL_Y, 0.92, () => drawTram(painter, time * (TRAM_SPEED + STREET_SPEED)));
  return painter.canvas.toDataURL('image/jpeg', 0.98).split(',')[1]!;
}
