import {
  AudioModule,
  createAudioPlayer,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';

const STATUS_INTERVAL_MS = 100;
/** The level that is drawn as silence. The native meters go down to -160 dB. */
const SILENCE_DB = -50;

const VOICE_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

export interface AudioPlayerStatus {
  isPlaying: boolean;
  positionSec: number;
  /** True in the one status that follows the end of the file. */
  didFinish: boolean;
  hasError: boolean;
}

export interface AudioPlayer {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => Promise<void>;
  /** The native players limit `rate` to the range from 0.1 to 2. */
  setRate: (rate: number) => void;
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
  setLoop: (isLooping: boolean) => void;
  /** Returns the function that removes the listener. */
  addStatusListener: (listener: (status: AudioPlayerStatus) => void) => () => void;
  /** Stops playback and frees the native player. Any later call throws. */
  release: () => void;
}

export interface AudioRecording {
  /** `level` is the current input level, from 0 to 1. */
  getStatus: () => { durationSec: number; level: number };
  /** Releases the microphone. Returns the URI of an M4A file in the cache directory, or null when there is none. */
  stop: () => Promise<string | null>;
}

export interface Audio {
  /** The player starts paused. The caller releases it. */
  createPlayer: (uri: string) => AudioPlayer;
  /** Returns null when the user refuses the microphone permission. */
  startRecording: () => Promise<AudioRecording | null>;
}

function createPlayer(uri: string): AudioPlayer {
  // Deactivating the audio session on a pause would also silence a video or a call.
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate),
    setVolume: (volume) => {
      player.volume = volume;
    },
    setLoop: (isLooping) => {
      player.loop = isLooping;
    },
    addStatusListener: (listener) => {
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        listener({
          isPlaying: status.playing,
          positionSec: status.currentTime,
          didFinish: status.didJustFinish,
          hasError: Boolean(status.error),
        }),
      );
      return () => subscription.remove();
    },
    release: () => {
      player.pause();
      player.remove();
      player.release();
    },
  };
}

async function startRecording(): Promise<AudioRecording | null> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return null;

  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
  const recorder = new AudioModule.AudioRecorder(VOICE_OPTIONS);
  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await setAudioModeAsync(PLAYBACK_MODE);
  }

  try {
    // Unlike the constructor, prepareToRecordAsync applies the `ios` and `android` parts of the options.
    await recorder.prepareToRecordAsync(VOICE_OPTIONS);
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
  return {
    getStatus: () => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      return { durationSec: durationMillis / 1000, level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DB)) };
    },
    stop: () =>
      recorder
        .stop()
        .then(() => recorder.uri)
        .finally(releaseRecorder),
  };
}

export function createDeviceAudio(): Audio {
  // The default session of iOS obeys the silent switch. Setting this per player would end the microphone of a call.
  void setAudioModeAsync(PLAYBACK_MODE);
  return { createPlayer, startRecording };
}
