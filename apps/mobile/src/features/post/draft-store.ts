import type { Audience } from '@short-video/contract/users';
import { randomUUID } from 'expo-crypto';
import { proxy, ref } from 'valtio';
import type { FileSystem } from '../../dependencies/file-system';
import type { LocalDatabase } from '../../storage/local-database';
import { type Draft, type DraftSegment, getDraftDirectory } from './draft';

interface DraftState {
  isLoaded: boolean;
  drafts: Record<string, ReturnType<typeof ref<Draft>>>;
}

type NewSegment = Pick<DraftSegment, 'durationSec' | 'speedFactor'> & { uri: string };

/** The drafts of one account. Every change shows in `state` at once, and is written to SQLite. */
export class DraftStore {
  readonly state = proxy<DraftState>({ isLoaded: false, drafts: {} });

  // expo-sqlite does not keep the order of concurrent statements, and the last keystroke must win.
  private lastWrite: Promise<unknown> = Promise.resolve();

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

  /** Returns the id of an empty draft. It is stored with its first change. */
  createDraft(audience: Audience): string {
    const id = randomUUID();
    this.state.drafts[id] = ref<Draft>({
      id,
      videoId: randomUUID(),
      segments: [],
      editState: {},
      caption: '',
      audience,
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
    await this.runWrite('insert or replace into drafts values (?, ?, ?)', [
      draftId,
      this.accountId,
      JSON.stringify(draft),
    ]);
  }

  /** Moves the file at `uri` into the draft's directory. */
  async addSegment(draftId: string, { uri, ...timing }: NewSegment): Promise<void> {
    const uploadId = randomUUID();
    // AVFoundation chooses the container format by the extension.
    const path = `${getDraftDirectory(draftId)}/${uploadId}${/\.\w+$/.exec(uri)?.[0] ?? '.mp4'}`;
    await this.fileSystem.importFile(uri, path);
    const segments = [...(this.state.drafts[draftId]?.segments ?? []), { uploadId, path, ...timing }];
    await this.updateDraft(draftId, { segments });
  }

  async deleteDraft(draftId: string): Promise<void> {
    delete this.state.drafts[draftId];
    await this.runWrite('delete from drafts where id = ?', [draftId]);
    this.fileSystem.deletePath(getDraftDirectory(draftId));
  }

  private runWrite(sql: string, params: string[]): Promise<unknown> {
    const runStatement = (): Promise<unknown> => this.database.runAsync(sql, params);
    this.lastWrite = this.lastWrite.then(runStatement, runStatement);
    return this.lastWrite;
  }
}
