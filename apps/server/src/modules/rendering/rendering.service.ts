import path from 'node:path';
import type { Context } from '../../context';
import { runFfmpeg } from '../../infra/ffmpeg/ffmpeg';
import { runInTemporaryDirectory } from '../../infra/temporary-directory';
import { createMediaKey, type MediaLocation } from '../media/media-keys';
import { createCoverArguments, createRenderArguments, type Rendition } from './ffmpeg-arguments';
import { createRenderPlan, type RenderPlan } from './render-plan';
import { type EditParams, openRenderSources } from './render-sources.service';

const NICENESS: Record<Rendition, number> = { initial: 15, optimized: 19 };

interface RenderParams extends EditParams {
  location: MediaLocation;
  rendition: Rendition;
  signal?: AbortSignal;
}

export interface EditProperties extends Pick<RenderPlan, 'durationSec' | 'width' | 'height'> {
  /** Whether the video has audio, all of it from its own segments. */
  hasOriginalAudio: boolean;
}

export interface RenderedFiles {
  mediaKey: string;
  coverKey: string;
}

async function planRender(context: Context, params: EditParams, workDirectory: string): Promise<RenderPlan> {
  return createRenderPlan(await openRenderSources(context, params, workDirectory), params.editSpec);
}

/** Probes the uploads of an edit without rendering it. Throws an ApiError that names the cause. */
export function validateEdit(context: Context, params: EditParams): Promise<EditProperties> {
  return runInTemporaryDirectory(async (directory) => {
    const { durationSec, width, height, sound, remix, volumes, segments } = await planRender(
      context,
      params,
      directory,
    );
    const hasOriginalAudio = !sound && !remix && volumes.original > 0 && segments.some((segment) => segment.audio);
    return { durationSec, width, height, hasOriginalAudio };
  });
}

/** Renders an edit to faststart H.264 and AAC with a cover, and stores both under new keys. */
export function renderEdit(context: Context, params: RenderParams): Promise<RenderedFiles> {
  const { location, rendition, signal } = params;
  return runInTemporaryDirectory(async (directory) => {
    const plan = await planRender(context, params, directory);
    const videoPath = path.join(directory, 'video.mp4');
    const coverPath = path.join(directory, 'cover.jpg');
    await runFfmpeg(createRenderArguments(plan, rendition, videoPath), { niceness: NICENESS[rendition], signal });
    await runFfmpeg(createCoverArguments(videoPath, plan.coverTimeSec, coverPath), { signal });

    const files = { mediaKey: createMediaKey(location, 'mp4'), coverKey: createMediaKey(location, 'jpg') };
    await Promise.all([
      context.storage.putFile(files.mediaKey, videoPath),
      context.storage.putFile(files.coverKey, coverPath),
    ]);
    return files;
  });
}
