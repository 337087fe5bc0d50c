import { HEIGHT, WIDTH } from './format';
import { hashSeed, type Painter } from './painter';

const HORIZON_Y = 190;
const SUN = { x: 512, y: 124 };
const FESTIVE_COLORS = ['#e2483d', '#fff3dc', '#17898f', '#f7b733'];

export function drawSkyAndSea(painter: Painter, time: number): void {
  const skyColors = ['#1d6796', '#4fa0b8', '#b9cdbd', '#ffcf95', '#ff9f68'];
  painter.fillRect(0, 0, WIDTH, HORIZON_Y, painter.createVerticalGradient(0, HORIZON_Y, skyColors));
  painter.fillGlow(SUN.x, SUN.y, 190, '#ffe2a0');
  painter.fillEllipse(SUN.x, SUN.y, 21, 21, '#fffbe8');
  for (const [x, y, scale] of [
    [250, 52, 1.1],
    [585, 58, 0.9],
    [425, 118, 0.6],
    [40, 30, 0.7],
  ] as const) {
    painter.drawAt(x - time * 2, y, scale, () => drawCloud(painter));
  }
  painter.fillPath(`M280 ${HORIZON_Y}q70-46 120-26t90 26z`, '#c98f8d');
  painter.fillPath(`M560 ${HORIZON_Y}q40-20 80-22v22z`, '#d79684');

  const seaPaint = painter.createVerticalGradient(HORIZON_Y, HEIGHT, ['#f2b184', '#3f9fa6', '#146a86']);
  painter.fillRect(0, HORIZON_Y, WIDTH, HEIGHT, seaPaint);
  for (let index = 0; index < 260; index++) {
    const depth = hashSeed(index);
    const spread = (hashSeed(index + 0.3) - hashSeed(index + 0.6)) * (50 + depth * 190);
    const halfWidth = (2 + depth * 6) * (1.1 + Math.sin(time * 3 + index)) * 0.6;
    painter.fillEllipse(SUN.x + spread, HORIZON_Y + 1 + depth * 168, halfWidth, 0.45, '#fff0c8c0');
  }
}

export function drawBalloon(painter: Painter): void {
  painter.strokePath('M-5 26l2 9M5 26l-2 9M0 26v9', 0.5, '#40282a');
  [22, 17.5, 11.5, 4].forEach((radius, index) => {
    const neck = radius / 4;
    const outline = `M0-22A${radius} 22 0 0 1 ${radius} 0Q${radius} 12 ${neck} 27H${-neck}Q${-radius} 12 ${-radius} 0A${radius} 22 0 0 1 0-22`;
    painter.fillPath(outline, FESTIVE_COLORS[index % 2]!);
  });
  painter.fillRect(-3.5, 34, 7, 5, '#7a4630', [0, 0, 2, 2]);
}

export function drawSailboat(painter: Painter): void {
  painter.fillPath('M0-34Q12-18 14-4H0zM-2-29L-14-4h12z', '#fff6e4');
  painter.strokePath('M-1-36V0M-1-35L-17-2M-1-35L17-2', 0.5, '#3a2a30');
  painter.fillPath('M-18-2h36l-6 6h-25z', '#8f2f33');
}

export function drawGull(painter: Painter, phase: number): void {
  const tipY = Math.sin(phase) * 4;
  painter.strokePath(`M-8 ${tipY}Q-4-4 0 0Q4-4 8 ${tipY}`, 1.1, '#fffaf0');
}

/** Centred on the origin. */
export function drawFerrisWheel(painter: Painter, time: number): void {
  const radius = 84;
  const spokeCount = 32;
  const steel = '#5b2f3c';
  painter.strokeCircle(0, 0, radius, 1.5, steel);
  [radius - 7, 44, 16].forEach((ringRadius) => painter.strokeCircle(0, 0, ringRadius, 0.8, steel));
  for (let index = 0; index < spokeCount; index++) {
    const angle = (index / spokeCount) * 2 * Math.PI + time * 0.22;
    const x = Math.cos(angle) * radius;
    const y = Math.sin(angle) * radius;
    painter.strokePath(`M0 0L${x} ${y}`, index % 2 ? 0.45 : 0.9, steel);
    if (index % 2) continue;
    painter.fillPath(`M${x - 7} ${y + 4}q7-8 14 0z`, steel);
    painter.strokePath(`M${x - 5} ${y + 4}v5M${x} ${y + 4}v5M${x + 5} ${y + 4}v5`, 0.7, steel);
    painter.fillRect(x - 6, y + 8, 12, 6, FESTIVE_COLORS[(index / 2) % 4]!, [0, 0, 5, 5]);
  }
  painter.strokePath('M-36 122L0 0L36 122', 3, steel);
  painter.strokePath('M-27 92h54L-35 118h70L-27 92', 0.9, steel);
  painter.fillEllipse(0, 0, 6, 6, steel);
  painter.fillEllipse(0, 0, 2.5, 2.5, '#f7b733');
}

export function drawBunting(painter: Painter, span: number, time: number): void {
  const sag = 17;
  const flagCount = 22;
  painter.strokePath(`M0 0q${span / 2} ${sag * 2} ${span} 0`, 0.6, '#20262e');
  for (let index = 1; index < flagCount; index++) {
    const fraction = index / flagCount;
    const sway = Math.sin(time * 5 + index) * 1.5;
    const corner = `${fraction * span - 4} ${4 * sag * fraction * (1 - fraction)}`;
    painter.fillPath(`M${corner}h8l${sway - 4} 10z`, FESTIVE_COLORS[index % 4]!);
  }
}

function drawCloud(painter: Painter): void {
  painter.fillPath(
    'M-58 10q4-10 18-9q4-13 20-9q12-17 30-4q16-4 20 10q22-2 28 12z',
    painter.createVerticalGradient(-18, 10, ['#fff6e6', '#ffd2b4']),
  );
}
