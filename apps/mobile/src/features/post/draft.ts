import type { RemixType, Size, SpeedFactor, Trim } from '@short-video/contract/edit-spec';
import type { Audience } from '@short-video/contract/users';
import type { Geo } from '@short-video/contract/videos';
import type { EditState } from '../studio/edit-state';

export type DraftMode = 'post' | 'story';

interface DraftFile {
  type: 'video' | 'image';
  /** Stays the same for every attempt, so that the upload resumes. */
  uploadId: string;
  /** Relative to the document directory. */
  path: string;
}

export interface DraftSegment extends DraftFile, Size {
  /** Before the speed factor. */
  durationSec: number;
  speedFactor: SpeedFactor;
}

export interface DraftRemix {
  type: RemixType;
  sourceVideoId: string;
  authorHandle: string;
  /** For a duet, the whole source. */
  sourceTrim: Trim;
}

export interface PostSettings {
  caption: string;
  audience: Audience;
  commentsOn: boolean;
  /** Undefined leaves the default to the server, as for `stitchOn`. */
  duetOn?: boolean;
  stitchOn?: boolean;
  geo: Geo | null;
}

/** Stored as JSON in SQLite. Any change of this shape but a new optional field needs a migration in `local-migrations.ts`. */
export interface Draft extends PostSettings {
  id: string;
  /** A story ignores the PostSettings. */
  mode: DraftMode;
  /** The id of the video or story that the draft becomes. It makes a repeated post request idempotent. */
  postId: string;
  segments: DraftSegment[];
  remix?: DraftRemix;
  editState: EditState;
  /** The exported text, stickers and drawing. Each change of `editState` resets it. */
  overlayFile: DraftFile | null;
  status: 'editing' | 'queued' | 'failed';
  /** The cause of the status `failed`, in the user's words. */
  failureMessage: string | null;
  updatedAt: string;
}

export function getDraftDirectory(draftId: string): string {
  return `drafts/${draftId}`;
}
