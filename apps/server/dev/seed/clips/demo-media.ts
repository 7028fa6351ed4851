import { existsSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { runFfmpeg } from '../../../src/infra/ffmpeg/ffmpeg';
import { runInTemporaryDirectory } from '../../../src/infra/temporary-directory';
import { createLayers, type Layer, type Scene } from './scenes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './shapes';

const CACHE_DIRECTORY = fileURLToPath(new URL('../../../../../.data/demo-clips', import.meta.url));
const CLIP_DURATION_SEC = 6;
const OUTPUT_OPTIONS = `-t ${CLIP_DURATION_SEC} -r 30 -c:v libx264 -preset superfast -crf 22 -pix_fmt yuv420p -colorspace bt709 -ac 2`;

function rasterizeLayers(layers: Layer[]): Promise<Buffer> {
  const content = layers.map((layer) => layer.svg).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** An ffmpeg audio source: a plucked pentatonic melody over a bass note. */
export function createMelodySource(seed: number): string {
  const rootHz = 196 * 2 ** ((seed % 7) / 12);
  const notesPerSec = 3 + (seed % 2);
  const noteIndex = `floor(t*${notesPerSec})`;
  const semitone = `floor(2.4*mod(${noteIndex}*${2 + (seed % 3)}+floor(${noteIndex}/4),7))`;
  const noteTime = `mod(t,1/${notesPerSec})`;
  const melody = `0.3*min(1,200*${noteTime})*exp(-14*${noteTime})*sin(2*PI*${rootHz}*2^(1+${semitone}/12)*${noteTime})`;
  return `aevalsrc='${melody}+0.1*sin(PI*${rootHz}*t)*sin(PI*t/2)^2':sample_rate=44100`;
}

function createSceneGraph(layers: Layer[]): string {
  return layers
    .map(({ horizontalSpeed = 0, verticalSpeed = 0 }, index) => {
      const frames = `[${index}]scale=out_color_matrix=bt709,format=yuva420p,loop=-1:1,settb=1/30,setpts=N`;
      if (index === 0) return `${frames}[stack0]`;
      return `${frames},scroll=h=${horizontalSpeed}:v=${verticalSpeed}[layer${index}];[stack${index - 1}][layer${index}]overlay[stack${index}]`;
    })
    .join(';');
}

/** A still PNG of the scene. */
export function createDemoImage(scene: Scene): Promise<Buffer> {
  return rasterizeLayers(createLayers(scene));
}

/** An animated MP4 of the scene with music. It is rendered once and then read from a cache. */
export async function createDemoClip(scene: Scene): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, `${scene.foreground}-${scene.palette}-${scene.seed}.mp4`);
  if (existsSync(cachePath)) return readFile(cachePath);

  await runInTemporaryDirectory(async (directory) => {
    const layers = createLayers(scene);
    const inputArguments: string[] = [];
    for (const [index, layer] of layers.entries()) {
      const layerPath = path.join(directory, `${index}.png`);
      await writeFile(layerPath, await rasterizeLayers([layer]));
      inputArguments.push('-i', layerPath);
    }
    const graph = `${createSceneGraph(layers)};${createMelodySource(scene.seed)}[audio]`;
    const outputOptions = `-map [stack${layers.length - 1}] -map [audio] ${OUTPUT_OPTIONS}`.split(' ');
    const outputPath = path.join(directory, 'clip.mp4');
    await runFfmpeg([...inputArguments, '-filter_complex', graph, ...outputOptions, outputPath]);
    await cp(outputPath, cachePath);
  });
  return readFile(cachePath);
}
