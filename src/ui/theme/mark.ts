/** Side of the square in which the mark is drawn. */
export const MARK_SIZE = 100;

const PIXEL_SIZE = 17;
const PIXELS = [
  { x: 27, y: 10, opacity: 0.9 },
  { x: 27, y: 31, opacity: 0.68 },
  { x: 27, y: 52, opacity: 0.9 },
  { x: 27, y: 73, opacity: 0.68 },
  { x: 6, y: 10, opacity: 0.3 },
  { x: 6, y: 52, opacity: 0.42 },
];
const BOWLS =
  'M50 10h17a19 19 0 0 1 0 38H50a2 2 0 0 1-2-2V12a2 2 0 0 1 2-2z' +
  'M50 52h22a19 19 0 0 1 0 38H50a2 2 0 0 1-2-2V54a2 2 0 0 1 2-2z';

/** SVG elements of the Burnish mark: a B that starts as pixels and ends as smooth curves. */
export function buildMarkElements(fill: string): string {
  const pixels = PIXELS.map(
    ({ x, y, opacity }) =>
      `<rect x="${x}" y="${y}" width="${PIXEL_SIZE}" height="${PIXEL_SIZE}" rx="2" opacity="${opacity}"/>`,
  );
  return `<g fill="${fill}">${pixels.join('')}<path d="${BOWLS}"/></g>`;
}
