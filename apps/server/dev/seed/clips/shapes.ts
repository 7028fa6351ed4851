/** SVG fragments for the demo scenes. Each tiles horizontally, so that it can scroll without a seam. */
import type { Random } from '../../seeded-random';

export const SCENE_WIDTH = 540;
export const SCENE_HEIGHT = 960;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join(' ');
}

export function drawSky(colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${(0.7 * index) / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>`;
}

export function drawSun(random: Random, color: string): string {
  const center = `cx="${150 + random() * 240}" cy="${290 + random() * 130}"`;
  return `<radialGradient id="glow"><stop stop-color="${color}" stop-opacity=".7"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle ${center} r="270" fill="url(#glow)"/><circle ${center} r="${50 + random() * 35}" fill="${color}"/>`;
}

export function drawParticles(random: Random, count: number, maxRadius: number, color = '#fff'): string {
  return repeatShape(count, () => {
    const [x, y] = [SCENE_WIDTH, SCENE_HEIGHT].map((length) => maxRadius + random() * (length - 2 * maxRadius));
    return `<circle cx="${x}" cy="${y}" r="${maxRadius * (0.3 + 0.7 * random())}" fill="${color}" opacity="${0.3 + 0.6 * random()}"/>`;
  });
}

export function drawRidge(
  random: Random,
  { y, height, harmonicCount, color }: { y: number; height: number; harmonicCount: number; color: string },
): string {
  const phases = Array.from({ length: harmonicCount }, () => random() * 2 * Math.PI);
  const getOffset = (x: number): number =>
    phases.reduce(
      (sum, phase, index) => sum + Math.sin((2 * Math.PI * (index + 1) * x) / SCENE_WIDTH + phase) / (index + 1) ** 1.2,
      0,
    );
  const points = repeatShape(SCENE_WIDTH / 6 + 1, (index) => `${6 * index},${y + height * getOffset(6 * index)}`);
  return `<polygon points="${points} ${SCENE_WIDTH},${SCENE_HEIGHT} 0,${SCENE_HEIGHT}" fill="${color}"/>`;
}

export function drawPines(random: Random, { y, count, color }: { y: number; count: number; color: string }): string {
  const width = SCENE_WIDTH / count;
  const outline =
    '0,-3 .22,-2.2 .11,-2.2 .36,-1.3 .2,-1.3 .5,-.3 .06,-.3 .06,.1 -.06,.1 -.06,-.3 -.5,-.3 -.2,-1.3 -.36,-1.3 -.11,-2.2 -.22,-2.2';
  const pines = repeatShape(
    count,
    (index) =>
      `<polygon points="${outline}" transform="translate(${(index + 0.5) * width} ${y}) scale(${width} ${width * (0.55 + 0.45 * random())})"/>`,
  );
  return `<g fill="${color}">${pines}<rect y="${y}" width="100%" height="100%"/></g>`;
}

export function drawSkyline(
  random: Random,
  { y, color, windowColor }: { y: number; color: string; windowColor: string },
): string {
  return repeatShape(9, (buildingIndex) => {
    const [left, top] = [60 * buildingIndex, y - 150 * random()];
    const windows = repeatShape(60, (index) =>
      random() < 0.35
        ? `<rect x="${left + 9 + 15 * (index % 3)}" y="${top + 14 + 22 * Math.floor(index / 3)}" width="7" height="10" fill="${windowColor}" opacity=".8"/>`
        : '',
    );
    return `<rect x="${left}" y="${top}" width="56" height="100%" fill="${color}"/>${windows}`;
  });
}

export function drawBalloons(random: Random, colors: readonly string[]): string {
  return repeatShape(
    colors.length,
    (index) => `<g transform="translate(${80 + random() * 380} ${90 + index * 230}) scale(${0.5 + random() * 0.7})">
      <path d="M-12 62C-88-4-50-66 0-66S88-4 12 62Z" fill="${colors[index]}"/>
      <path d="M-5 62C-34-4-22-66 0-66S34-4 5 62Z" fill="#fff" opacity=".75"/>
      <path d="M-11 62-7 78M11 62 7 78" stroke="#3b2a20"/><rect x="-9" y="77" width="18" height="13" rx="3" fill="#5b3a24"/></g>`,
  );
}
