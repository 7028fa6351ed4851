import { isTransientError } from '@short-video/client/http';
import { hasErrorCode } from '@short-video/contract/errors';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { proxy, subscribe } from 'valtio';
import { getErrorMessage } from '../../errors/error-messages';
import type { Draft } from './draft';
import type { DraftStore } from './draft-store';
import { getPostRequests, publishDraft, type PublishOptions, waitMs } from './publish-draft';

/** The waits between attempts that make no progress. After the last one, the post fails. */
const RETRY_DELAYS_MS = [500, 1500, 3000];

interface PostQueueOptions extends Pick<PublishOptions, 'api' | 'fileSystem'> {
  store: DraftStore;
  onPublished: (draft: Draft) => void;
  onError: (error: unknown) => void;
}

/** Posts the drafts that have the status `queued`, one at a time, while the phone is online. */
export class PostQueue {
  /** The draft that is being posted, and its upload progress from 0 to 1. */
  readonly state = proxy({ draftId: null as string | null, progress: 0 });

  private isStarted = false;
  private controller = new AbortController();

  constructor(private readonly options: PostQueueOptions) {}

  /** Returns the function that stops the queue. */
  startQueue(): () => void {
    this.isStarted = true;
    const advanceQueue = (): void => this.advanceQueue();
    const unsubscribeFunctions = [
      subscribe(this.options.store.state, advanceQueue),
      onlineManager.subscribe(advanceQueue),
      focusManager.subscribe(advanceQueue),
    ];
    advanceQueue();
    return () => {
      this.isStarted = false;
      this.controller.abort();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** The system closes the connections of an app in the background, so a failure there is not the post's fault. */
  private canAttempt(): boolean {
    return this.isStarted && onlineManager.isOnline() && focusManager.isFocused();
  }

  private advanceQueue(): void {
    const { drafts } = this.options.store.state;
    if (this.state.draftId !== null) {
      if (drafts[this.state.draftId]?.status !== 'queued') this.controller.abort();
      return;
    }
    const draft = Object.values(drafts).find(({ status }) => status === 'queued');
    if (!draft || !this.canAttempt()) return;

    this.controller = new AbortController();
    Object.assign(this.state, { draftId: draft.id, progress: 0 });
    void this.postDraft(draft, this.controller.signal)
      .catch(this.options.onError)
      .finally(() => {
        this.state.draftId = null;
        this.advanceQueue();
      });
  }

  private async postDraft(draft: Draft, signal: AbortSignal): Promise<void> {
    const { store, onPublished } = this.options;
    try {
      if (!(await this.publishWithRetries(draft, signal))) return;
    } catch (error) {
      await store.updateDraft(draft.id, { status: 'failed', failureMessage: getErrorMessage(error) });
      throw error;
    }
    await store.deleteDraft(draft.id);
    onPublished(draft);
  }

  /** Returns false when the draft stays queued for a later run. */
  private async publishWithRetries(draft: Draft, signal: AbortSignal): Promise<boolean> {
    let retryCount = 0;
    const onProgress = (progress: number): void => {
      if (progress <= this.state.progress) return;
      this.state.progress = progress;
      retryCount = 0;
    };
    while (!signal.aborted && this.canAttempt()) {
      try {
        await publishDraft(draft, { ...this.options, signal, onProgress });
        return true;
      } catch (error) {
        if (signal.aborted || !this.canAttempt()) break;
        if (hasErrorCode(error, 'id_conflict', 'render_failed')) await this.discardPostedVersion(draft);
        if (hasErrorCode(error, 'id_conflict')) break;

        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (!isTransientError(error) || delayMs === undefined) throw error;
        retryCount += 1;
        await waitMs(delayMs);
      }
    }
    return false;
  }

  /** The server holds a failed render or an earlier edit of the draft under its postId. */
  private async discardPostedVersion(draft: Draft): Promise<void> {
    await getPostRequests(this.options.api, draft).deletePost();
    await this.options.store.updateDraft(draft.id, { postId: randomUUID() });
  }
}
