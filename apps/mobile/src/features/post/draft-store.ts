import type { SpeedFactor } from '@short-video/contract/edit-spec';
import { randomUUID } from 'expo-crypto';
import { proxy, ref } from 'valtio';
import type { FileSystem } from '../../dependencies/file-system';
import type { PickedMedia } from '../../dependencies/media-library';
import type { LocalDatabase } from '../../storage/local-database';
import type { EditState } from '../studio/edit-state';
import { type Draft, type DraftSegment, getDraftDirectory } from './draft';
import { createSerialQueue } from './serial-queue';

const PHOTO_TIMING = { durationSec: 5, speedFactor: 1 } as const;

interface DraftState {
  isLoaded: boolean;
  drafts: Record<string, ReturnType<typeof ref<Draft>>>;
}

/** The drafts of one account. Every change shows in `state` at once, and is written to SQLite. */
export class DraftStore {
  readonly state = proxy<DraftState>({ isLoaded: false, drafts: {} });

  // expo-sqlite does not keep the order of concurrent statements, and the last keystroke must win.
  private readonly runInWriteQueue = createSerialQueue();

  constructor(
    private readonly database: LocalDatabase,
    private readonly fileSystem: FileSystem,
    private readonly accountId: string,
  ) {}

  async loadDrafts(): Promise<void> {
    const rows = await this.database.getAllAsync<{ id: string; json: string }>(
      'select id, json from drafts where account_id = ?',
      [this.accountId],
    );
    for (const { id, json } of rows) this.state.drafts[id] = ref(JSON.parse(json) as Draft);
    this.state.isLoaded = true;
  }

  /** Returns the id of an empty draft. It is stored with its first segment. */
  createDraft(fields: Pick<Draft, 'mode' | 'audience' | 'caption' | 'remix'>): string {
    const id = randomUUID();
    this.state.drafts[id] = ref<Draft>({
      ...fields,
      id,
      postId: randomUUID(),
      segments: [],
      editState: { items: [], strokes: [] },
      overlayFile: null,
      commentsOn: true,
      geo: null,
      status: 'editing',
      failureMessage: null,
      updatedAt: new Date().toISOString(),
    });
    return id;
  }

  /** Does nothing when the draft has been deleted. */
  async updateDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
    const currentDraft = this.state.drafts[draftId];
    if (!currentDraft) return;
    const draft: Draft = { ...currentDraft, ...changes, updatedAt: new Date().toISOString() };
    this.state.drafts[draftId] = ref(draft);
    if (draft.segments.length === 0) return this.deleteRow(draftId);
    await this.runWrite('insert or replace into drafts values (?, ?, ?)', [
      draftId,
      this.accountId,
      JSON.stringify(draft),
    ]);
  }

  replaceEditState(draftId: string, editState: EditState): Promise<void> {
    return this.updateDraft(draftId, { editState, overlayFile: null });
  }

  async updateEditState(draftId: string, changes: Partial<EditState>): Promise<void> {
    const draft = this.state.drafts[draftId];
    if (draft) await this.replaceEditState(draftId, { ...draft.editState, ...changes });
  }

  /** Moves the file of `media` into the draft's directory. */
  async addSegment(draftId: string, media: PickedMedia, speedFactor: SpeedFactor): Promise<void> {
    const { type, uri, width, height, durationSec } = media;
    const uploadId = randomUUID();
    // AVFoundation chooses the container format by the extension.
    const path = `${getDraftDirectory(draftId)}/${uploadId}${/\.\w+$/.exec(uri)?.[0] ?? '.mp4'}`;
    await this.fileSystem.importFile(uri, path);
    const timing = type === 'image' ? PHOTO_TIMING : { durationSec, speedFactor };
    await this.updateSegments(draftId, (segments) => [...segments, { type, uploadId, path, width, height, ...timing }]);
  }

  async deleteLastSegment(draftId: string): Promise<void> {
    const segment = this.state.drafts[draftId]?.segments.at(-1);
    if (!segment) return;
    await this.updateSegments(draftId, (segments) => segments.slice(0, -1));
    this.fileSystem.deletePath(segment.path);
  }

  async saveOverlayFile(draftId: string, pngBytes: Uint8Array): Promise<void> {
    const path = `${getDraftDirectory(draftId)}/overlay.png`;
    await this.fileSystem.writeFile(path, pngBytes);
    await this.updateDraft(draftId, { overlayFile: { type: 'image', uploadId: randomUUID(), path } });
  }

  async deleteDraft(draftId: string): Promise<void> {
    delete this.state.drafts[draftId];
    await this.deleteRow(draftId);
    this.fileSystem.deletePath(getDraftDirectory(draftId));
  }

  /** Resets the trim and the cover, whose times refer to the previous timeline. */
  private async updateSegments(draftId: string, update: (segments: DraftSegment[]) => DraftSegment[]): Promise<void> {
    const draft = this.state.drafts[draftId];
    if (!draft) return;
    const editState = { ...draft.editState, trim: undefined, coverTimeSec: undefined };
    await this.updateDraft(draftId, { segments: update(draft.segments), editState, overlayFile: null });
  }

  private deleteRow(draftId: string): Promise<void> {
    return this.runWrite('delete from drafts where id = ?', [draftId]);
  }

  private async runWrite(sql: string, params: string[]): Promise<void> {
    await this.runInWriteQueue(() => this.database.runAsync(sql, params));
  }
}
