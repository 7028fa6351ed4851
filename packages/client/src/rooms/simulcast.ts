import { TOP_SIMULCAST_LAYER } from '@short-video/contract/rooms';
import type { RtcEncoding, RtcPeerConnection } from './webrtc';

/** Indexed by layer. */
export const SIMULCAST_ENCODINGS: RtcEncoding[] = [
  { active: true, rid: 'l', scaleResolutionDownBy: 4, maxBitrate: 150_000 },
  { active: true, rid: 'm', scaleResolutionDownBy: 2, maxBitrate: 500_000 },
  { active: true, rid: 'h', scaleResolutionDownBy: 1, maxBitrate: 1_500_000 },
];

const SAMPLE_INTERVAL_MS = 2000;
const MAX_TOLERATED_LOSS_RATIO = 0.05;
const GOOD_SAMPLES_PER_UPGRADE = 8;

export interface LayerState {
  layer: number;
  goodSampleCount: number;
  /** Totals since the subscription started. */
  packetsReceived: number;
  packetsLost: number;
}

export const INITIAL_LAYER_STATE: LayerState = {
  layer: TOP_SIMULCAST_LAYER,
  goodSampleCount: 0,
  packetsReceived: 0,
  packetsLost: 0,
};

/** Steps down one layer after a sample with packet loss, and up one after a run of samples without. */
export function applyPacketSample(
  state: LayerState,
  totals: Pick<LayerState, 'packetsReceived' | 'packetsLost'>,
): LayerState {
  const lostCount = totals.packetsLost - state.packetsLost;
  const sentCount = lostCount + totals.packetsReceived - state.packetsReceived;
  if (lostCount > MAX_TOLERATED_LOSS_RATIO * sentCount) {
    return { ...totals, layer: Math.max(0, state.layer - 1), goodSampleCount: 0 };
  }
  const goodSampleCount = state.goodSampleCount + 1;
  if (goodSampleCount < GOOD_SAMPLES_PER_UPGRADE) return { ...totals, layer: state.layer, goodSampleCount };
  return { ...totals, layer: Math.min(TOP_SIMULCAST_LAYER, state.layer + 1), goodSampleCount: 0 };
}

/** Calls `selectLayer` when the received video should change its layer. Returns the function that stops this. */
export function adaptLayer(connection: RtcPeerConnection, selectLayer: (layer: number) => Promise<void>): () => void {
  let state = INITIAL_LAYER_STATE;

  async function samplePackets(): Promise<void> {
    let nextState = state;
    (await connection.getStats()).forEach(({ type, kind, packetsReceived = 0, packetsLost = 0 }) => {
      if (type === 'inbound-rtp' && kind === 'video')
        nextState = applyPacketSample(state, { packetsReceived, packetsLost });
    });
    if (nextState.layer !== state.layer) await selectLayer(nextState.layer);
    state = nextState;
  }

  // A failed sample keeps the state, so the next one repeats the change.
  const timer = setInterval(() => void samplePackets().catch(() => undefined), SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}
