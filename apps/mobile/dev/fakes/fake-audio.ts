import type { Audio, AudioPlayer, AudioPlayerStatus } from '../../src/dependencies/audio';
import type { FakeDeviceOptions } from './fake-device';
import { createToneWav } from './tone-wav';

export interface FakeAudioPlayer extends AudioPlayer {
  uri: string;
  isPlaying: boolean;
  positionSec: number;
  rate: number;
  volume: number;
  isLooping: boolean;
  isReleased: boolean;
  /** The fake has no clock. This reports progress, the end of the file or an error. */
  emitStatus: (status: Partial<AudioPlayerStatus>) => void;
}

export interface FakeAudio extends Audio {
  /** Every player that was created, released ones included. */
  players: FakeAudioPlayer[];
  isPermissionGranted: boolean;
  isRecording: boolean;
  /** Replaces the elapsed time as the duration of the current recording. */
  recordedDurationSec: number | null;
}

function createFakePlayer(uri: string): FakeAudioPlayer {
  const listeners = new Set<(status: AudioPlayerStatus) => void>();

  function updatePlayer(update: Partial<FakeAudioPlayer>): void {
    if (player.isReleased) throw new Error(`the player of uri=${uri} was used after release()`);
    Object.assign(player, update);
  }

  function emitStatus(update: Partial<AudioPlayerStatus>): void {
    const { didFinish = false, hasError = false, positionSec = player.positionSec } = update;
    const isPlaying = update.isPlaying ?? (player.isPlaying && !didFinish && !hasError);
    updatePlayer({ isPlaying, positionSec });
    listeners.forEach((listener) => listener({ isPlaying, positionSec, didFinish, hasError }));
  }

  const player: FakeAudioPlayer = {
    uri,
    isPlaying: false,
    positionSec: 0,
    rate: 1,
    volume: 1,
    isLooping: false,
    isReleased: false,
    emitStatus,
    play: () => emitStatus({ isPlaying: true }),
    pause: () => emitStatus({ isPlaying: false }),
    seekTo: (positionSec) => Promise.resolve(emitStatus({ positionSec })),
    setRate: (rate) => updatePlayer({ rate: Math.min(2, Math.max(0.1, rate)) }),
    setVolume: (volume) => updatePlayer({ volume }),
    setLoop: (isLooping) => updatePlayer({ isLooping }),
    addStatusListener: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    release: () => updatePlayer({ isPlaying: false, isReleased: true }),
  };
  return player;
}

/** Its players are silent, and its recordings hold a tone. */
export function createFakeAudio({ fileSystem }: FakeDeviceOptions): FakeAudio {
  const audio: FakeAudio = {
    players: [],
    isPermissionGranted: true,
    isRecording: false,
    recordedDurationSec: null,
    createPlayer: (uri) => {
      const player = createFakePlayer(uri);
      audio.players.push(player);
      return player;
    },
    startRecording: () => {
      if (!audio.isPermissionGranted) return Promise.resolve(null);
      const startedAtMs = Date.now();
      const getDurationSec = (): number => audio.recordedDurationSec ?? (Date.now() - startedAtMs) / 1000;
      audio.isRecording = true;
      return Promise.resolve({
        getStatus: () => {
          if (!audio.isRecording) throw new Error('the recorder was used after stop()');
          return { durationSec: getDurationSec(), level: Math.abs(Math.sin(getDurationSec() * 4)) };
        },
        stop: () => {
          audio.isRecording = false;
          return Promise.resolve(fileSystem.addCacheFile(createToneWav(getDurationSec())));
        },
      });
    },
  };
  return audio;
}
