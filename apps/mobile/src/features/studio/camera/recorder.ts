import { getTimelineDurationSec, MAX_SEGMENT_COUNT, type SpeedFactor } from '@short-video/contract/edit-spec';
import { proxy } from 'valtio';
import type { CameraPreviewProps, CameraSession } from '../../../dependencies/DeviceCameraPreview';
import type { PickedMedia } from '../../../dependencies/media-library';
import type { DraftSegment } from '../../post/draft';

export const CAPTURE_TIMEOUT_MS = 10_000;
/** A camera stops a few frames early or late. */
const MIN_REMAINING_SEC = 0.3;

interface RecorderSettings extends Pick<CameraPreviewProps, 'isTorchOn' | 'zoom'> {
  speedFactor: SpeedFactor;
  /** Of the joined segments, after their speed factors. */
  limitSec: number;
  timerSec: number;
}

interface RecorderState extends RecorderSettings, Pick<CameraPreviewProps, 'facing' | 'mediaType'> {
  phase: 'idle' | 'countdown' | 'recording' | 'saving';
  countdownSec: number;
  /** The React key of the camera preview. */
  sessionId: number;
  isReady: boolean;
}

interface RecorderOptions {
  getSegments: () => DraftSegment[];
  addSegment: (media: PickedMedia, speedFactor: SpeedFactor) => Promise<void>;
  /** Called after a photo, and when a recording reaches the limit. */
  onComplete: () => void;
  onError: (error: unknown) => void;
}

/** How much more may be recorded, after the speed factor. */
export function getRemainingSec(segments: DraftSegment[], limitSec: number): number {
  const remainingSec = limitSec - getTimelineDurationSec(segments);
  return remainingSec < MIN_REMAINING_SEC || segments.length >= MAX_SEGMENT_COUNT ? 0 : remainingSec;
}

/** The camera's state machine. Each finished capture becomes a segment at once, so a later failure cannot lose it. */
export class Recorder {
  readonly state = proxy<RecorderState>({
    speedFactor: 1,
    limitSec: 60,
    timerSec: 0,
    isTorchOn: false,
    zoom: 0,
    facing: 'back',
    mediaType: 'video',
    phase: 'idle',
    countdownSec: 0,
    sessionId: 0,
    isReady: false,
  });

  private session: CameraSession | null = null;
  /** Ends the current phase. */
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectCapture: ((error: Error) => void) | undefined;
  private stopReason: 'user' | 'flip' | 'complete' = 'user';
  private shouldResume = false;

  constructor(private readonly options: RecorderOptions) {}

  updateSettings(changes: Partial<RecorderSettings>): void {
    Object.assign(this.state, changes);
  }

  setMediaType(mediaType: RecorderState['mediaType']): void {
    if (mediaType !== this.state.mediaType) this.restartCamera({ mediaType });
  }

  /** `null` means that the camera was released. */
  setSession(session: CameraSession | null): void {
    this.session = session;
    this.state.isReady = session !== null;
    if (!session || !this.shouldResume) return;
    this.shouldResume = false;
    void this.captureSegment();
  }

  startCapture(): void {
    if (this.state.phase === 'idle') this.runCountdown(this.state.timerSec);
  }

  /** Cancels a countdown, or ends a recording and keeps it. */
  stopCapture(): void {
    this.shouldResume = false;
    if (this.state.phase === 'countdown') this.setPhase('idle');
    else this.stopRecording('user');
  }

  /** A recording cannot span two cameras, so a flip ends its segment and starts the next one. */
  flipCamera(): void {
    const { phase, facing } = this.state;
    if (phase === 'recording') this.stopRecording('flip');
    if (phase === 'idle')
      this.restartCamera({ facing: facing === 'back' ? 'front' : 'back', zoom: 0, isTorchOn: false });
  }

  private restartCamera(changes: Partial<RecorderState> = {}): void {
    this.setSession(null);
    Object.assign(this.state, changes, { sessionId: this.state.sessionId + 1 });
  }

  private setPhase(phase: RecorderState['phase']): void {
    clearTimeout(this.phaseTimer);
    this.state.phase = phase;
  }

  private runCountdown(countdownSec: number): void {
    if (countdownSec === 0) return void this.captureSegment();
    this.setPhase('countdown');
    this.state.countdownSec = countdownSec;
    this.phaseTimer = setTimeout(() => this.runCountdown(countdownSec - 1), 1000);
  }

  private stopRecording(reason: Recorder['stopReason']): void {
    this.stopReason = reason;
    if (this.state.phase !== 'recording') return;
    this.startSaving();
    this.session?.stopRecording();
  }

  private startSaving(): void {
    this.setPhase('saving');
    const error = new Error(`the camera returned no file within timeoutMs=${CAPTURE_TIMEOUT_MS}`);
    this.phaseTimer = setTimeout(() => this.rejectCapture?.(error), CAPTURE_TIMEOUT_MS);
  }

  private takePhoto(session: CameraSession): Promise<PickedMedia> {
    this.stopReason = 'complete';
    this.startSaving();
    return session.takePhoto();
  }

  private recordVideo(session: CameraSession, remainingSec: number): Promise<PickedMedia> {
    this.stopReason = 'user';
    this.setPhase('recording');
    // expo-camera's own maxDuration takes only whole seconds on Android.
    this.phaseTimer = setTimeout(() => this.stopRecording('complete'), 1000 * remainingSec * this.state.speedFactor);
    return session.recordVideo();
  }

  private async captureSegment(): Promise<void> {
    const { session, options } = this;
    const { mediaType, limitSec, speedFactor } = this.state;
    const remainingSec = getRemainingSec(options.getSegments(), limitSec);
    if (!session || remainingSec === 0) return this.setPhase('idle');

    try {
      const media = await new Promise<PickedMedia>((resolve, reject) => {
        this.rejectCapture = reject;
        (mediaType === 'image' ? this.takePhoto(session) : this.recordVideo(session, remainingSec)).then(
          resolve,
          reject,
        );
      });
      this.setPhase('saving');
      await options.addSegment(media, speedFactor);
    } catch (error) {
      // A camera whose recording has not finished refuses the next one.
      this.restartCamera();
      return options.onError(error);
    } finally {
      this.setPhase('idle');
    }

    if (this.stopReason === 'complete') options.onComplete();
    if (this.stopReason === 'flip') {
      this.flipCamera();
      this.shouldResume = true;
    }
  }
}
