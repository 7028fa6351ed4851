import type { Video } from '@short-video/contract/videos';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { proxy, ref } from 'valtio';

export const TIME_UPDATE_INTERVAL_MS = 250;
/** Small buffers keep three players within Android's memory limit. */
const BUFFER_OPTIONS = {
  preferredForwardBufferDuration: 8,
  minBufferForPlayback: 0.5,
  maxBufferBytes: 8 * 1024 * 1024,
};

/** `key` identifies the row, because an endless feed can hold one video twice. */
export interface PagerItem {
  key: string;
  video: Video;
}

export interface PlaybackListener {
  /** The viewer has left the video, after `watchedMs` of playback. */
  onLeave: (video: Video, watchedMs: number) => void;
  onPlayToEnd: (video: Video) => void;
}

interface PoolState {
  activeKey: string | null;
  isPaused: boolean;
  /** By row key. A player is listed once it has the row's source. */
  players: Record<string, ReturnType<typeof ref<VideoPlayer>>>;
}

interface Slot {
  player: VideoPlayer;
  item: PagerItem;
}

/** Reuses at most three players: for the active row, the next row and the previous row. */
export class PlayerPool {
  readonly state = proxy<PoolState>({ activeKey: null, isPaused: false, players: {} });

  private slots: Slot[] = [];
  private activeItem: PagerItem | undefined;
  private watchedMs = 0;
  /** The position of the active row when its player was released. */
  private resumeTimeSec = 0;
  private listener: PlaybackListener | undefined;

  setListener(listener: PlaybackListener): void {
    this.listener = listener;
  }

  /** Plays `activeItem`, and preloads its one or two `neighbors`. */
  setWindow(activeItem: PagerItem, neighbors: PagerItem[]): void {
    if (activeItem.key !== this.state.activeKey) {
      this.reportLeave();
      const previousPlayer = this.getActivePlayer();
      if (previousPlayer) previousPlayer.currentTime = 0;
      this.state.activeKey = activeItem.key;
      this.state.isPaused = false;
      this.resumeTimeSec = 0;
    }
    this.activeItem = activeItem;

    const items = [activeItem, ...neighbors];
    for (const item of items.filter(({ key }) => !this.findSlot(key))) {
      const freeSlot = this.slots.find((slot) => items.every(({ key }) => key !== slot.item.key));
      void this.loadItem(freeSlot ?? this.createSlot(item), item);
    }
    this.syncPlayback();
  }

  togglePause(): void {
    const player = this.getActivePlayer();
    // The system pauses a player for a phone call or unplugged headphones, and a tap must then resume it.
    const isInterrupted = player?.status === 'readyToPlay' && !player.playing;
    this.state.isPaused = !this.state.isPaused && !isInterrupted;
    this.syncPlayback();
  }

  reloadItem(item: PagerItem): void {
    const slot = this.findSlot(item.key);
    if (slot) void this.loadItem(slot, item);
  }

  /** The next `setWindow` creates new players, and the active row continues from its position. */
  releasePlayers(): void {
    this.reportLeave();
    this.resumeTimeSec = this.getActivePlayer()?.currentTime ?? this.resumeTimeSec;
    this.state.players = {};
    for (const { player } of this.slots.splice(0)) {
      // A mounted view keeps the native player alive after release.
      player.pause();
      player.release();
    }
  }

  private getActivePlayer(): VideoPlayer | undefined {
    const { activeKey, players } = this.state;
    return activeKey === null ? undefined : players[activeKey];
  }

  private findSlot(key: string | null): Slot | undefined {
    return this.slots.find((slot) => slot.item.key === key);
  }

  private createSlot(item: PagerItem): Slot {
    const player = createVideoPlayer(null);
    player.loop = true;
    player.keepScreenOnWhilePlaying = true;
    player.bufferOptions = BUFFER_OPTIONS;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;

    const slot = { player, item };
    player.addListener('playToEnd', () => this.listener?.onPlayToEnd(slot.item.video));
    // Android also emits timeUpdate while paused.
    player.addListener('timeUpdate', () => {
      if (player === this.getActivePlayer() && player.playing) this.watchedMs += TIME_UPDATE_INTERVAL_MS;
    });
    this.slots.push(slot);
    return slot;
  }

  private async loadItem(slot: Slot, item: PagerItem): Promise<void> {
    delete this.state.players[slot.item.key];
    slot.item = item;
    // A failure also sets the player's status, which the row shows.
    await slot.player.replaceAsync({ uri: item.video.mediaUrl ?? undefined, useCaching: true }).catch(() => undefined);
    // The slot may have been released or given to another row while it loaded.
    if (this.findSlot(item.key) !== slot) return;
    if (item.key === this.state.activeKey && this.resumeTimeSec > 0) slot.player.currentTime = this.resumeTimeSec;
    this.state.players[item.key] = ref(slot.player);
    this.syncPlayback();
  }

  private syncPlayback(): void {
    const { activeKey, isPaused, players } = this.state;
    for (const { player, item } of this.slots) {
      if (item.key === activeKey && item.key in players && !isPaused) player.play();
      else player.pause();
    }
  }

  private reportLeave(): void {
    if (this.activeItem) this.listener?.onLeave(this.activeItem.video, this.watchedMs);
    this.activeItem = undefined;
    this.watchedMs = 0;
  }
}
