import { HEIGHT } from './format';
import { drawBunting } from './harbour';
import { pickItem, type Painter } from './painter';

export const RAIL_Y = 240;
const STREET_LENGTH = 900;
const LAMP_SPACING = 290;
const ARCH_SPACING = 152;
const ARCH_RADIUS = 62;
const STONE = '#ffe6c4';
const IRON = '#20262e';
const CREAM = '#fff6e2';
const MAROON = '#6e1f24';

export function drawStreet(painter: Painter, time: number): void {
  for (let x = 0; x < STREET_LENGTH; x += 9) {
    painter.strokePath(`M${x} ${RAIL_Y}v-24`, 0.9, IRON);
    painter.strokeCircle(x + 4.5, RAIL_Y - 19.5, 3.4, 0.6, IRON);
  }
  painter.strokePath(`M0 ${RAIL_Y - 24}h${STREET_LENGTH}M0 ${RAIL_Y - 4}h${STREET_LENGTH}`, 1.5, IRON);
  for (let x = 0; x < STREET_LENGTH; x += ARCH_SPACING) painter.drawAt(x, RAIL_Y, 1, () => drawArch(painter));
  painter.fillRect(0, RAIL_Y, STREET_LENGTH, 10, '#55305050');
  painter.fillRect(0, RAIL_Y, STREET_LENGTH, 6, STONE);
  painter.fillRect(0, RAIL_Y - 1, STREET_LENGTH, 2, IRON);
  for (let x = -55; x < STREET_LENGTH; x += LAMP_SPACING) {
    painter.drawAt(x, RAIL_Y - 92, 1, () => drawBunting(painter, LAMP_SPACING, time));
    painter.drawAt(x, RAIL_Y, 1, () => drawLamp(painter));
  }
}

/** The origin is on the rail, under the middle of the tram. `distance` turns the wheels. */
export function drawTram(painter: Painter, distance: number): void {
  painter.fillEllipse(-8, 3, 104, 5, '#2a182480');
  painter.strokePath('M-44-88l-16-14l16-14l16 14zM-56-117h24', 1.1, IRON);
  [-48, 48].forEach((x) => painter.drawAt(x, -9, 1, () => drawWheel(painter, distance / 9)));
  painter.fillRect(-84, -88, 168, 9, '#d9cdc4', [9, 9, 0, 0]);
  painter.fillRect(-88, -80, 176, 38, CREAM, [4, 4, 0, 0]);
  painter.fillRect(-92, -81.5, 184, 2.6, MAROON, [1]);
  for (let index = 0; index < 7; index++) {
    painter.drawAt(-82 + index * 24, -75, 1, () => drawTramWindow(painter, index));
  }
  const bodyPaint = painter.createVerticalGradient(-45, -12, ['#ffd23f', '#f5a31a']);
  painter.fillRect(-90, -45, 180, 33, bodyPaint, [1, 1, 7, 7]);
  painter.fillRect(-91, -46, 182, 2, MAROON);
  painter.strokePath('M-60-40.5H60v25H-60z', 0.6, MAROON);
  painter.fillText('BURNISH BAY', 0, -27, 12, MAROON);
  painter.fillText('COAST LINE · SINCE 1928', 0, -18.5, 6, MAROON);
  for (const x of [-75, 75]) {
    painter.strokeCircle(x, -28, 8, 0.8, MAROON);
    painter.fillText('24', x + 0.4, -25, 8, MAROON);
  }
  painter.fillRect(-96, -13, 192, 3, IRON, [2]);
  painter.fillRect(-8, -100, 62, 13, IRON, [2]);
  painter.fillText('HARBOUR', 23, -90.3, 9, CREAM);
  painter.fillGlow(92, -28, 16, '#fff2c0');
  painter.fillEllipse(91, -28, 2.2, 4, '#ffffff');
}

/** One span of the viaduct. The origin is on the rail, above the keystone. */
function drawArch(painter: Painter): void {
  const edge = ARCH_SPACING / 2 + 1;
  const centerY = ARCH_RADIUS + 24;
  const outline = `M${-edge} 0H${edge}V${HEIGHT}H${ARCH_RADIUS}V${centerY}A1 1 0 0 0 ${-ARCH_RADIUS} ${centerY}V${HEIGHT}H${-edge}z`;
  painter.clipToPath(outline);
  painter.fillPath(outline, '#6b3438');
  for (let row = 0; row < 20; row++) {
    for (let column = -7; column < 7; column++) {
      const color = pickItem(['#b9584a', '#a84d47', '#c96a52', '#9c4644'], ((column + 12) % 12) + row * 0.37);
      painter.fillRect(((column + (row % 2) / 2) * ARCH_SPACING) / 12, row * 6, 11.7, 5, color, [1]);
    }
  }
  painter.strokePath(`M${ARCH_RADIUS} ${centerY}A1 1 0 0 0 ${-ARCH_RADIUS} ${centerY}`, 16, STONE);
  for (let index = 0; index <= 21; index++) {
    const angle = (index / 21) * Math.PI;
    const radius = ARCH_RADIUS + 8;
    painter.strokePath(
      `M0 ${centerY}l${Math.cos(angle) * radius} ${-Math.sin(angle) * radius}`,
      0.7,
      '#a8705c',
    );
  }
  painter.fillRect(-edge, centerY + 2, 2 * edge, 6, STONE);
}

function drawTramWindow(painter: Painter, index: number): void {
  painter.fillRect(-1, -1, 22, 28, '#8a4a2c', [6, 6, 1, 1]);
  painter.fillRect(0, 0, 20, 26, painter.createVerticalGradient(0, 26, ['#1f4f68', '#63aab0']), [5, 5, 0, 0]);
  if (index % 3 !== 1) {
    painter.fillRect(3.5, 19, 13, 7, pickItem(['#e2483d', CREAM, '#f7b733'], index), [5, 5, 0, 0]);
    painter.fillEllipse(9.4, 13.6, 4.4, 4.4, '#33222a');
    painter.fillEllipse(10.6, 15, 3.5, 3.9, pickItem(['#f3c19d', '#b9794f', '#e0a379'], index + 4));
  }
  painter.fillPath('M0 20L14 0h4L0 26z', '#ffffff28');
  painter.strokePath('M0 7h20M10 0v7', 0.7, CREAM);
}

function drawWheel(painter: Painter, angle: number): void {
  painter.fillEllipse(0, 0, 9, 9, IRON);
  painter.strokeCircle(0, 0, 7, 0.8, '#d9cdc4');
  for (let index = 0; index < 6; index++) {
    const spokeAngle = angle + (index * Math.PI) / 3;
    painter.strokePath(`M0 0L${Math.cos(spokeAngle) * 7} ${Math.sin(spokeAngle) * 7}`, 0.7, '#d9cdc4');
  }
}

function drawLamp(painter: Painter): void {
  painter.fillPath('M-4 0l2.5-26l0.5-74h2l0.5 74L4 0z', IRON);
  painter.fillGlow(0, -108, 22, '#ffe2a0');
  painter.fillPath('M-4-100l-3-14h14l-3 14z', '#fff3c8');
  painter.strokePath('M-4-100l-3-14h14l-3 14zM0-100v-14', 0.8, IRON);
  painter.fillPath('M-9-114l9-8l9 8z', IRON);
}
