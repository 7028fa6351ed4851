import { createRandom, type Random } from '../../seeded-random';
import { drawBalloons, drawParticles, drawPines, drawRidge, drawSky, drawSkyline, drawSun } from './shapes';

const PALETTES = {
  sunset: { sky: ['#2b1055', '#d5558a', '#ffb56b'], light: '#fff1c9', land: ['#a8487a', '#5f2762', '#25113d'] },
  dawn: { sky: ['#3f6fb5', '#f2a7b5', '#ffe3b3'], light: '#fffbe8', land: ['#8f86c0', '#555c9c', '#242b57'] },
  night: { sky: ['#040720', '#182a66', '#4467b0'], light: '#ffe9a8', land: ['#2c4487', '#16255a', '#080f2e'] },
  lagoon: { sky: ['#0a5a94', '#43bfd6', '#e3f7e0'], light: '#ffffff', land: ['#2fb5c0', '#12809f', '#07456b'] },
  amber: { sky: ['#7a2b3a', '#ec7440', '#ffd98a'], light: '#fff6d6', land: ['#de8b4a', '#a9502f', '#54221f'] },
  moss: { sky: ['#12403f', '#5aa88a', '#e6f2bd'], light: '#fdffe3', land: ['#56a07c', '#276654', '#0c2c28'] },
} as const;
type Palette = (typeof PALETTES)[keyof typeof PALETTES];

/** The speeds are fractions of the frame size per frame. */
export interface Layer {
  svg: string;
  horizontalSpeed?: number;
  verticalSpeed?: number;
}

function createParallax(palette: Palette, drawLayer: (color: string, depth: number) => string): Layer[] {
  return palette.land.map((color, depth) => ({ svg: drawLayer(color, depth), horizontalSpeed: 0.0005 * 2 ** depth }));
}

function createRidges(random: Random, palette: Palette, shape: { height: number; harmonicCount: number }): Layer[] {
  return createParallax(palette, (color, depth) => drawRidge(random, { y: 540 + 115 * depth, color, ...shape }));
}

const FOREGROUNDS = {
  mountains: (random, palette) => createRidges(random, palette, { height: 55, harmonicCount: 14 }),
  waves: (random, palette) =>
    createRidges(random, palette, { height: 16, harmonicCount: 3 }).map((layer, depth) => ({
      ...layer,
      horizontalSpeed: depth === 1 ? -0.004 : 0.003,
    })),
  city: (random, palette) =>
    createParallax(palette, (color, depth) =>
      drawSkyline(random, { y: 570 + 130 * depth, color, windowColor: palette.light }),
    ),
  forest: (random, palette) => [
    ...createParallax(palette, (color, depth) =>
      drawPines(random, { y: 610 + 125 * depth, count: 11 - 3 * depth, color }),
    ),
    { svg: drawParticles(random, 110, 4), horizontalSpeed: 0.001, verticalSpeed: -0.003 },
  ],
  balloons: (random, palette) => [
    { svg: drawBalloons(random, ['#ff5d73', '#ffc145', '#3ec1d3', '#9b7bff']), verticalSpeed: 0.0012 },
    ...createRidges(random, palette, { height: 30, harmonicCount: 2 }).slice(1),
  ],
} satisfies Record<string, (random: Random, palette: Palette) => Layer[]>;

export interface Scene {
  foreground: keyof typeof FOREGROUNDS;
  palette: keyof typeof PALETTES;
  seed: number;
}

/** From back to front. */
export function createLayers(scene: Scene): Layer[] {
  const random = createRandom(scene.seed);
  const palette = PALETTES[scene.palette];
  const stars = scene.palette === 'night' ? drawParticles(random, 160, 1.8) : '';
  return [
    { svg: drawSky(palette.sky) + stars + drawSun(random, palette.light) },
    ...FOREGROUNDS[scene.foreground](random, palette),
  ];
}
