/** `sfuUrl` is the media server that holds the room. */
export interface SfuRoom {
  id: string;
  sfuUrl: string;
}

export interface PublishParams {
  room: SfuRoom;
  feedId: string;
  offerSdp: string;
  /** The peer connection is established, so the feed accepts subscribers. */
  onActive: () => void;
  /** The peer connection or the media server was lost. */
  onClose: () => void;
}

/**
 * A `handle` names one peer connection. Any API server can close it; only the one that created it can use it.
 * Calls throw `media_server_unavailable`, `sdp_rejected`, or `not_found` for a feed or handle that is gone.
 */
export interface SfuClient {
  /** Returns the `sfuUrl` of a media server that responds. */
  selectServer: () => Promise<string>;
  /** Creates the room if it is absent, as it is after a restart of the media server. */
  publishFeed: (params: PublishParams) => Promise<{ handle: string; answerSdp: string }>;
  subscribeToFeed: (params: { room: SfuRoom; feedId: string }) => Promise<{ handle: string; offerSdp: string }>;
  startSubscription: (handle: string, answerSdp: string) => Promise<void>;
  selectLayer: (handle: string, layer: number) => Promise<void>;
  /** Idempotent, as is `destroyRoom`. */
  closeHandle: (handle: string) => Promise<void>;
  destroyRoom: (room: SfuRoom) => Promise<void>;
  close: () => Promise<void>;
}
