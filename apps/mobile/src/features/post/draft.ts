import type { EditSpec } from '@short-video/contract/edit-spec';
import type { Audience } from '@short-video/contract/users';
import type { Geo } from '@short-video/contract/videos';

export interface DraftSegment {
  /** Stays the same for every attempt, so that the upload resumes. */
  uploadId: string;
  /** Relative to the document directory. */
  path: string;
  durationSec: number;
  speedFactor: EditSpec['segments'][number]['speedFactor'];
}

export interface PostSettings {
  caption: string;
  audience: Audience;
  commentsOn: boolean;
  geo: Geo | null;
}

/** Stored as JSON in SQLite. A change of this shape needs a migration in `local-migrations.ts`. */
export interface Draft extends PostSettings {
  id: string;
  /** The id of the video that the draft becomes. It makes a repeated post request idempotent. */
  videoId: string;
  segments: DraftSegment[];
  editState: Omit<EditSpec, 'segments'>;
  status: 'editing' | 'queued' | 'failed';
  /** The cause of the status `failed`, in the user's words. */
  failureMessage: string | null;
  updatedAt: string;
}

export function getDraftDirectory(draftId: string): string {
  return `drafts/${draftId}`;
}
