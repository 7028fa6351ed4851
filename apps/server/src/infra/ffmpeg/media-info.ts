import { z } from 'zod';

export interface VideoStreamInfo {
  index: number;
  codec: string;
  pixelFormat: string;
  /** Absent when the file does not declare its colour matrix. */
  colorSpace?: string;
  isHdr: boolean;
  hasSquarePixels: boolean;
  /** The display size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  frameRate: number;
}

export interface AudioStreamInfo {
  index: number;
  codec: string;
  channelCount: number;
}

export interface MediaInfo {
  /** Of the video stream if there is one. 0 when the file does not declare it. */
  durationSec: number;
  bitsPerSec: number;
  video?: VideoStreamInfo;
  audio?: AudioStreamInfo;
}

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
/** Recent iPhones add a spatial audio track that ffmpeg cannot decode, beside an AAC track. */
const UNDECODABLE_CODECS = ['unknown', 'none', 'apple_apac'];

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  width: z.number().default(0),
  height: z.number().default(0),
  channels: z.number().default(0),
  pix_fmt: z.string().default('unknown'),
  color_space: z.string().optional(),
  color_transfer: z.string().default('unknown'),
  sample_aspect_ratio: z.string().default('1:1'),
  avg_frame_rate: z.string().default('0/0'),
  duration: z.coerce.number().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
type Stream = z.infer<typeof streamSchema>;

const outputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().default(0), bit_rate: z.coerce.number().default(0) }),
});

/** Returns 0 for an undefined ratio such as `0/0`. */
function parseRatio(text: string): number {
  const [numerator = 0, denominator = 0] = text.split(/[:/]/).map(Number);
  return denominator > 0 ? numerator / denominator : 0;
}

function toVideoStreamInfo(stream: Stream): VideoStreamInfo {
  const pixelAspectRatio = parseRatio(stream.sample_aspect_ratio) || 1;
  const unrotatedWidth = Math.round(stream.width * pixelAspectRatio);
  const isTransposed = stream.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    index: stream.index,
    codec: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    colorSpace: stream.color_space,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
    hasSquarePixels: pixelAspectRatio === 1,
    width: isTransposed ? stream.height : unrotatedWidth,
    height: isTransposed ? unrotatedWidth : stream.height,
    frameRate: parseRatio(stream.avg_frame_rate),
  };
}

/** Reads the JSON of `ffprobe -show_streams -show_format`, and selects one video and one audio stream. */
export function parseMediaInfo(ffprobeJson: string): MediaInfo {
  const { streams, format } = outputSchema.parse(JSON.parse(ffprobeJson));
  const decodableStreams = streams.filter((stream) => !UNDECODABLE_CODECS.includes(stream.codec_name));
  const video = decodableStreams.find(
    (stream) => stream.codec_type === 'video' && stream.width > 0 && !stream.disposition.attached_pic,
  );
  const audio = decodableStreams.find((stream) => stream.codec_type === 'audio' && stream.channels > 0);
  return {
    durationSec: video?.duration ?? format.duration,
    bitsPerSec: format.bit_rate,
    video: video && toVideoStreamInfo(video),
    audio: audio && { index: audio.index, codec: audio.codec_name, channelCount: audio.channels },
  };
}
