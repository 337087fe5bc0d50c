import { hashSeed, pickItem, type Painter } from './painter';

const WALL_COLORS = ['#fff0d6', '#f8c471', '#f0917a', '#fbe0c0', '#8cc7c0', '#f6b3a0', '#e8705a', '#a9c6dd'];
const SHUTTER_COLORS = ['#1f6f6b', '#2d5581', '#7c3b32'];
const ROW_COUNT = 10;
const BAY_WIDTH = 13;
const STOREY_HEIGHT = 17;

/** Terraces of houses that climb a hill to the left, drawn from the farthest to the nearest. */
export function drawTown(painter: Painter): void {
  painter.drawAt(132, 24, 1, () => drawClockTower(painter));
  for (let row = 0; row < ROW_COUNT; row++) {
    const scale = 0.62 + row * 0.05;
    for (let x = -12; x < Math.min(185 + row * 40, 290);) {
      const seed = row * 97 + x;
      const bayCount = pickItem([2, 3, 3, 4], seed);
      const y = 78 + row * 25 + hashSeed(seed + 1) * 16 + Math.max(0, x - 150) * 0.09;
      if (hashSeed(seed + 2) > 0.62) painter.drawAt(x, y + 8, scale, () => drawCypress(painter));
      painter.drawAt(x, y, scale, () => drawHouse(painter, bayCount, seed));
      x += (bayCount * BAY_WIDTH + 11) * scale;
    }
  }
}

function drawHouse(painter: Painter, bayCount: number, seed: number): void {
  const width = bayCount * BAY_WIDTH + 5;
  const height = 90;
  painter.fillRect(-7, 0, width + 7, height, pickItem(WALL_COLORS, seed + 3));
  painter.fillRect(-7, 0, 7, height, '#55305058');
  painter.fillRect(
    -7,
    0,
    width + 7,
    height,
    painter.createVerticalGradient(8, 70, ['#55305000', '#55305070']),
  );
  painter.fillRect(-7, 0, width + 7, 2, '#55305060');
  painter.fillPath(`M-9 0l6-9H${width - 4}l6 9z`, pickItem(['#cf5a38', '#dd6f40', '#b94a36'], seed + 4));
  for (let x = -2; x < width - 3; x += 3.4) {
    painter.strokePath(`M${x}-8.5L${x + (x / width - 0.42) * 9}-0.5`, 0.7, '#7d2f2aa0');
  }
  for (let storey = 0; storey < 4; storey++) {
    for (let bay = 0; bay < bayCount; bay++) {
      const x = 6.5 + bay * BAY_WIDTH;
      const y = 6 + storey * STOREY_HEIGHT;
      const hasShutters = hashSeed(seed + 5) > 0.45;
      const radii = hasShutters ? [0] : [4, 4, 0, 0];
      if (hasShutters) painter.fillRect(x - 3, y, 11, 9, pickItem(SHUTTER_COLORS, seed + 6));
      painter.fillRect(x - 0.9, y - 0.9, 6.8, 10.8, '#fffaf0', radii);
      painter.fillRect(x, y, 5, 9, hashSeed(seed + x * y) > 0.8 ? '#ffd36e' : '#2f3550', radii);
      painter.strokePath(`M${x + 2.5} ${y}v9M${x} ${y + 4}h5`, 0.5, '#fffaf0');
      if (storey === 1) painter.strokePath(`M${x - 2} ${y + 6}h9v5h-9zm3 0v5m3-5v5`, 0.6, '#2b2530');
    }
  }
}

function drawClockTower(painter: Painter): void {
  painter.strokePath('M0-12V2M-3-8h6', 0.9, '#3b2b33');
  painter.fillPath('M-12 18Q-12 4 0 0Q12 4 12 18z', '#1f7f7a');
  painter.strokePath('M0 0Q-6 6-5 18M0 0Q6 6 5 18', 0.6, '#b8e6d5');
  painter.fillRect(-13, 18, 26, 90, '#fff0d6');
  painter.fillRect(-13, 18, 4, 90, '#55305048');
  [17, 36, 60].forEach((y) => painter.fillRect(-15, y, 30, 2, '#d9a583'));
  [-6, 3].forEach((x) => painter.fillRect(x, 23, 6, 12, '#40304a', [3, 3, 0, 0]));
  painter.strokeCircle(1.5, 49, 8, 1, '#40304a');
  painter.strokePath('M1.5 43v6l-3 3', 0.9, '#40304a');
}

function drawCypress(painter: Painter): void {
  painter.fillPath('M0-46Q13-14 5 4H-5Q-13-14 0-46', '#23574b');
  painter.fillPath('M0-46Q13-14 5 4H1Q5-18 0-46', '#4d8552');
}
