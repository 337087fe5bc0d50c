import { HEIGHT, SUPERSAMPLING, WIDTH } from './format';

type Paint = string | CanvasGradient;

/** Drawing primitives on a canvas, in the clip's coordinates. Paths use SVG syntax. */
export class Painter {
  readonly canvas = document.createElement('canvas');
  private readonly context: CanvasRenderingContext2D;

  constructor() {
    this.canvas.width = WIDTH * SUPERSAMPLING;
    this.canvas.height = HEIGHT * SUPERSAMPLING;
    this.context = this.canvas.getContext('2d', { willReadFrequently: true })!;
    this.context.scale(SUPERSAMPLING, SUPERSAMPLING);
  }

  fillRect(x: number, y: number, width: number, height: number, paint: Paint, radii: number[] = [0]): void {
    this.context.fillStyle = paint;
    this.context.beginPath();
    this.context.roundRect(x, y, width, height, radii);
    this.context.fill();
  }

  fillEllipse(x: number, y: number, radiusX: number, radiusY: number, paint: Paint): void {
    this.context.fillStyle = paint;
    this.context.beginPath();
    this.context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    this.context.fill();
  }

  /** `color` is `#rrggbb`. */
  fillGlow(x: number, y: number, radius: number, color: string): void {
    const gradient = this.context.createRadialGradient(x, y, 0, x, y, radius);
    gradient.addColorStop(0, `${color}ee`);
    gradient.addColorStop(0.35, `${color}60`);
    gradient.addColorStop(1, `${color}00`);
    this.fillEllipse(x, y, radius, radius, gradient);
  }

  fillPath(path: string, paint: Paint): void {
    this.context.fillStyle = paint;
    this.context.fill(new Path2D(path));
  }

  /** Lasts until the enclosing `drawAt` returns. */
  clipToPath(path: string): void {
    this.context.clip(new Path2D(path));
  }

  strokePath(path: string, lineWidth: number, paint: Paint): void {
    Object.assign(this.context, { strokeStyle: paint, lineWidth, lineCap: 'round', lineJoin: 'round' });
    this.context.stroke(new Path2D(path));
  }

  strokeCircle(x: number, y: number, radius: number, lineWidth: number, paint: Paint): void {
    this.strokePath(`M${x} ${y - radius}a${radius} ${radius} 0 1 0 0.01 0z`, lineWidth, paint);
  }

  fillText(text: string, x: number, y: number, fontSize: number, paint: Paint): void {
    Object.assign(this.context, {
      fillStyle: paint,
      font: `${fontSize}px Manrope`,
      letterSpacing: `${fontSize / 10}px`,
      textAlign: 'center',
    });
    this.context.fillText(text, x, y);
  }

  createVerticalGradient(top: number, bottom: number, stops: string[]): CanvasGradient {
    const gradient = this.context.createLinearGradient(0, top, 0, bottom);
    stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
    return gradient;
  }

  drawAt(x: number, y: number, scale: number, draw: () => void): void {
    this.context.save();
    this.context.translate(x, y);
    this.context.scale(scale, scale);
    draw();
    this.context.restore();
  }
}

/** A repeatable pseudo-random number in [0, 1) for `seed`. */
export function hashSeed(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 311.7) * 43758.5453) % 1;
}

export function pickItem<Item>(items: Item[], seed: number): Item {
  return items[Math.floor(hashSeed(seed) * items.length)]!;
}
