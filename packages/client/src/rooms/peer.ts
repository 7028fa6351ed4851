import type { RtcPeerConnection } from './webrtc';

export interface PeerListeners {
  onConnect: () => void;
  /** `error` is undefined when the transport failed. The peer is closed by then. */
  onFailure: (error?: unknown) => void;
}

/**
 * One peer connection to the SFU, which carries one feed in one direction. It calls no listener once it is closed.
 * It sends no ICE candidates: the SFU is an ICE-lite agent, and learns the address from the connectivity checks.
 */
export class Peer {
  isClosed = false;
  private readonly cleanups: (() => void)[] = [];

  constructor(
    readonly connection: RtcPeerConnection,
    private readonly listeners: PeerListeners,
  ) {
    connection.addEventListener('connectionstatechange', () => {
      if (this.isConnected) listeners.onConnect();
      if (['disconnected', 'failed', 'closed'].includes(connection.connectionState)) this.fail();
    });
  }

  get isConnected(): boolean {
    return !this.isClosed && this.connection.connectionState === 'connected';
  }

  /** Returns the offer or the answer. Throws if the peer was closed meanwhile, so that it is never sent. */
  async createLocalSdp(): Promise<string> {
    await this.connection.setLocalDescription();
    const sdp = this.connection.localDescription?.sdp;
    if (this.isClosed || !sdp) throw new Error('the peer connection was closed during negotiation');
    return sdp;
  }

  async setRemoteSdp(type: 'offer' | 'answer', sdp: string): Promise<void> {
    if (this.isClosed) throw new Error('the peer connection was closed during negotiation');
    await this.connection.setRemoteDescription({ type, sdp });
  }

  addCleanup(cleanup: () => void): void {
    if (this.isClosed) cleanup();
    else this.cleanups.push(cleanup);
  }

  fail(error?: unknown): void {
    if (this.isClosed) return;
    this.close();
    this.listeners.onFailure(error);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cleanups.forEach((cleanup) => cleanup());
    this.connection.close();
  }
}
