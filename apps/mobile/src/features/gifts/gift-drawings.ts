import type { GiftId } from '@short-video/contract/gifts';

/** The attributes of an SVG path in a view box of 64 by 64. */
interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

const HIGHLIGHT = 'rgba(255, 255, 255, 0.65)';

function fillPath(fill: string, d: string): Shape {
  return { d, fill };
}

function strokePath(stroke: string, strokeWidth: number, d: string): Shape {
  return { d, stroke, strokeWidth, fill: 'none' };
}

function fillEllipse(fill: string, x: number, y: number, radiusX: number, radiusY = radiusX): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return fillPath(fill, `M${x - radiusX} ${y} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0z`);
}

function drawBalloon(color: string, shadeColor: string, x: number, y: number): Shape[] {
  return [
    strokePath('#E9E4F5', 0.9, `M${x} ${y + 16} Q${x} ${y + 24} 32 55`),
    fillPath(shadeColor, `M${x} ${y + 12} l2.6 4.6 h-5.2z`),
    fillEllipse(shadeColor, x, y, 11.5, 14),
    fillEllipse(color, x - 1.2, y - 1.3, 10.1, 12.5),
    strokePath(HIGHLIGHT, 2, `M${x - 7.5} ${y - 3} q0.8 -5.5 5 -7.2`),
  ];
}

function rotateShapes(degrees: number, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform: `rotate(${degrees} 32 32)` }));
}

/** Shapes are listed from back to front. */
export const GIFT_DRAWINGS: Record<GiftId, Shape[]> = {
  rose: rotateShapes(16, [
    strokePath('#2FA36B', 3, 'M32 34 Q30 48 33 61'),
    fillPath('#4CCB8B', 'M32 52 C34 43 41 40 49 41 C47 49 40 53 32 52z'),
    fillPath('#2FA36B', 'M31 48 C28 41 22 39 16 40 C18 46 24 49 31 48z'),
    fillPath('#2FA36B', 'M23 32 H41 Q38 40 32 39 Q26 40 23 32z'),
    fillPath('#A50F37', 'M20 8 Q25 1 32 4 Q40 1 44 8 L43 26 H21z'),
    fillPath('#D61F4C', 'M24 10 Q32 3 40 10 L38 24 H26z'),
    strokePath('#8C0A2D', 1.4, 'M27 10 Q32 15 37 10 Q33 7 31 10'),
    fillPath('#E62E58', 'M48 10 C38 11 28 18 26 34 C42 40 51 26 48 10z'),
    fillPath('#FF5476', 'M16 10 C26 11 38 20 39 34 C24 41 13 28 16 10z'),
    strokePath(HIGHLIGHT, 1.6, 'M19.5 16 Q19.5 23 23 28'),
  ]),
  heart: [
    fillPath('#E0296B', 'M32 58 C14 46 4 35 4 23 C4 7 25 3 32 17 C39 3 60 7 60 23 C60 35 50 46 32 58z'),
    fillPath('#FF5C93', 'M28 52 C13 43 4 34 4 23 C4 7 25 3 32 17 C38 5 55 7 55 21 C55 32 45 42 28 52z'),
    strokePath(HIGHLIGHT, 3.4, 'M10.5 23 Q11 15 18 14'),
    fillEllipse(HIGHLIGHT, 12.5, 30, 1.8),
  ],
  ice_cream: rotateShapes(12, [
    fillPath('#F2B566', 'M19 34 H45 L34 61 Q32 64 30 61z'),
    strokePath('#C9822E', 1.3, 'M23 38 L37 52 M32 38 L40 45 M41 38 L27 52 M32 38 L24 45'),
    fillEllipse('#7EE0C0', 32, 27, 15, 12),
    ...[20, 28, 36, 44].map((x) => fillEllipse('#7EE0C0', x, 34, 4.8)),
    fillEllipse('#FF9CC2', 32, 17, 12, 10),
    ...[23, 29, 35, 41].map((x) => fillEllipse('#FF9CC2', x, 23, 4)),
    strokePath(HIGHLIGHT, 1.6, 'M25 15 l2 -2 M32 18 l2.5 1 M38 14 l1 2.2 M26 22 l2 0.5 M38 22 l2 -1'),
    fillEllipse('#F02D55', 32, 6, 4),
    fillEllipse(HIGHLIGHT, 30.7, 4.8, 1),
  ]),
  coffee: [
    strokePath('#CFC8DE', 2.4, 'M20 17 q-4 -4 0 -8 M30 16 q-4 -3.5 0 -7 t0 -6 M40 17 q-4 -4 0 -8'),
    fillEllipse('#B9AFD4', 31, 55, 27, 6),
    fillEllipse('#E9E4F5', 31, 53.5, 25, 5),
    strokePath('#D9D2EC', 4.4, 'M49 31 C63 28 61 45 45 44'),
    fillPath('#D9D2EC', 'M9 27 H51 C51 44 43 54 30 54 C17 54 9 44 9 27z'),
    fillPath('#FFFFFF', 'M9 27 H45 C45 42 39 52 28 54 C16 53 9 43 9 27z'),
    fillEllipse('#FFFFFF', 30, 27, 21, 6.5),
    fillEllipse('#7A4322', 30, 27, 18, 4.6),
    fillEllipse('#C98B55', 30, 27.4, 10, 2.2),
    fillPath('#FF5C93', 'M29 48 C19 42 24 34 29 39.5 C34 34 39 42 29 48z'),
  ],
  balloons: [
    ...drawBalloon('#5CC8FF', '#2E9BE0', 16, 24),
    ...drawBalloon('#FFD166', '#EDA52B', 48, 24),
    ...drawBalloon('#FF5C93', '#E0296B', 32, 16),
    strokePath('#E9E4F5', 0.9, 'M32 55 q-3 4 0 8'),
    fillPath('#B79CFF', 'M32 55 l-6 -3.5 v7z M32 55 l6 -3.5 v7z'),
  ],
  crown: [
    fillPath('#8E2BC9', 'M13 42 C10 17 54 17 51 42z'),
    fillPath('#FFD166', 'M6 20 L20 33 L32 12 L44 33 L58 20 L52 49 H12z'),
    fillPath('#F5B53A', 'M32 12 L44 33 L58 20 L52 49 H32z'),
    strokePath('#DE9520', 8, 'M13 51 H51'),
    fillEllipse('#FFE7A3', 6, 19, 3.8),
    fillEllipse('#FFE7A3', 32, 10, 4.4),
    fillEllipse('#FFE7A3', 58, 19, 3.8),
    fillPath('#F02D55', 'M32 28 l5.5 7.5 -5.5 7.5 -5.5 -7.5z'),
    fillPath('#FF8AA3', 'M32 28 v7.5 h-5.5z'),
    ...[18.5, 45.5].map((x) => fillEllipse('#2E9BE0', x, 40.5, 2.6)),
    ...[16, 24, 32, 40, 48].map((x) => fillEllipse('#FFE7A3', x, 51, 1.5)),
  ],
  diamond: [
    fillPath('#5CC8FF', 'M16 10 H48 L61 26 L32 59 L3 26z'),
    fillPath('#A8E6FF', 'M16 10 L20 26 H3z'),
    fillPath('#E3F8FF', 'M32 10 L44 26 H20z'),
    fillPath('#8BDBFF', 'M48 10 L61 26 H44z M20 26 H44 L32 59z'),
    fillPath('#3FB0F2', 'M3 26 H20 L32 59z'),
    fillPath('#2482D6', 'M44 26 H61 L32 59z'),
    fillPath('#FFFFFF', 'M50 2 q1 7 8 8 q-7 1 -8 8 q-1 -7 -8 -8 q7 -1 8 -8z'),
    fillPath('#FFFFFF', 'M11 41 q0.6 4.4 5 5 q-4.4 0.6 -5 5 q-0.6 -4.4 -5 -5 q4.4 -0.6 5 -5z'),
  ],
  rocket: [
    fillPath('#FF8A3D', 'M25 47 H39 Q40 56 32 64 Q24 56 25 47z'),
    fillPath('#FFE08A', 'M28.5 47 H35.5 Q36 53 32 58 Q28 53 28.5 47z'),
    fillPath('#FF5476', 'M22 28 Q10 36 12 52 L25 43z'),
    fillPath('#D61F4C', 'M42 28 Q54 36 52 52 L39 43z'),
    fillPath('#7C7594', 'M25 43 H39 L40 48 H24z'),
    fillPath('#FFFFFF', 'M32 1 C45 11 46 30 41 45 H23 C18 30 19 11 32 1z'),
    fillPath('#D9D2EC', 'M32 1 C45 11 46 30 41 45 H35 C40 30 39 12 32 1z'),
    fillPath('#FF5476', 'M32 0.5 Q38.5 5.5 41.2 13 Q32 10.5 22.8 13 Q25.5 5.5 32 0.5z'),
    fillEllipse('#7C7594', 32, 23, 6.5),
    fillEllipse('#5CC8FF', 32, 23, 4.6),
    strokePath(HIGHLIGHT, 1.4, 'M29.3 22.6 q0.4 -2 2.2 -2.3'),
    strokePath('#FF5476', 2.8, 'M32 36 V48'),
  ],
};
