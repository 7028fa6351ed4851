import { hasErrorCode } from '@short-video/contract/errors';
import {
  type Feed,
  type MediaState,
  RECONNECT_TIMEOUT_MS,
  roomClientEvents,
  type RoomCredentials,
  roomServerEvents,
} from '@short-video/contract/rooms';
import type { ApiClient } from '../api-client';
import { isTransientError } from '../http';
import type { RealtimeClient, Unsubscribe } from '../realtime-client';
import { negotiatePublisher, negotiateSubscriber } from './negotiation';
import { Peer } from './peer';
import type { ClosedRoomState, RoomEvent, RoomState } from './room-events';
import type { CreatePeerConnection, RtcStream } from './webrtc';

const RETRY_DELAY_MS = 1500;

export interface RoomDependencies {
  api: Pick<ApiClient, 'createRoomCredentials'>;
  realtime: RealtimeClient;
  createPeerConnection: CreatePeerConnection;
}

/** A request of this kind fails only when the socket is lost, and the next join sends the current state. */
function ignoreError(): void {}

/**
 * One stay in a room. `synchronize` opens whatever is missing: the join, the publisher, or a subscriber for a feed.
 * A failure closes the failed part and schedules `synchronize` again, until RECONNECT_TIMEOUT_MS has passed.
 */
export class RoomSession {
  private state: RoomState = 'connecting';
  private hasLeft = false;
  /** The current join attempt. It has `iceServers` once the server has acknowledged it. */
  private membership: Partial<Pick<RoomCredentials, 'iceServers'>> | null = null;
  private localStream: RtcStream | null = null;
  private mediaState: MediaState = { isMicrophoneOn: true, isCameraOn: true };
  private publisher: { peer: Peer; feedId?: string } | null = null;
  private readonly feeds = new Map<string, Feed>();
  private readonly subscribers = new Map<string, Peer>();
  private readonly subscriptions: Unsubscribe[];
  private retryTimer?: ReturnType<typeof setTimeout>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: RoomDependencies & { roomId: string },
    private readonly emitEvent: (event: RoomEvent) => void,
  ) {
    const { realtime, roomId } = options;
    const { feedUpdate, feedRemove, close } = roomServerEvents;
    this.subscriptions = [
      realtime.addEventListener(feedUpdate, (event) => event.roomId === roomId && this.updateFeed(event.feed)),
      realtime.addEventListener(feedRemove, (event) => event.roomId === roomId && this.removeFeed(event.feedId)),
      realtime.addEventListener(close, (event) => event.roomId === roomId && this.close(event.reason)),
      realtime.addConnectionListener((isConnected) => (isConnected ? this.synchronize() : this.rejoin())),
    ];
    this.startDeadline();
    this.synchronize();
  }

  /** Publishes `stream`, also after each reconnection. null stops publishing. The caller releases the stream. */
  setLocalStream(stream: RtcStream | null): void {
    if (stream === this.localStream) return;
    const { realtime, roomId } = this.options;
    if (this.publisher) realtime.sendEvent(roomClientEvents.unpublish, { roomId }).catch(ignoreError);
    this.publisher?.peer.close();
    this.localStream = stream;
    this.synchronize();
  }

  /** Tells the room which tracks the caller has disabled. */
  setMediaState(mediaState: MediaState): void {
    const { realtime, roomId } = this.options;
    this.mediaState = mediaState;
    if (this.publisher) realtime.sendEvent(roomClientEvents.setMediaState, { roomId, mediaState }).catch(ignoreError);
  }

  /** Idempotent. */
  leave(): void {
    if (this.hasLeft) return;
    this.hasLeft = true;
    clearTimeout(this.retryTimer);
    clearTimeout(this.deadlineTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.dropMembership();
    this.options.realtime.sendEvent(roomClientEvents.leave, { roomId: this.options.roomId }).catch(ignoreError);
  }

  private synchronize(): void {
    if (this.hasLeft || !this.options.realtime.isConnected()) return;
    if (!this.membership) return void this.join();
    if (!this.membership.iceServers) return;

    if (this.localStream && !this.publisher) this.publish(this.localStream);
    for (const feedId of this.feeds.keys()) if (!this.subscribers.has(feedId)) this.subscribe(feedId);
    if (this.listPeers().every((peer) => peer.isConnected)) {
      clearTimeout(this.deadlineTimer);
      this.setState('connected');
    }
  }

  private async join(): Promise<void> {
    const { api, realtime, roomId } = this.options;
    const membership: RoomSession['membership'] = {};
    this.membership = membership;
    try {
      const { realtimeToken, iceServers } = await api.createRoomCredentials();
      if (this.membership !== membership) return;
      const { feeds } = await realtime.sendEvent(roomClientEvents.join, { roomId, realtimeToken });
      if (this.membership !== membership) return;

      membership.iceServers = iceServers;
      for (const feed of feeds) this.feeds.set(feed.id, feed);
      this.synchronize();
    } catch (error) {
      if (this.membership !== membership) return;
      if (isTransientError(error)) this.rejoin();
      else this.close('refused');
    }
  }

  private publish(stream: RtcStream): void {
    const peer = this.createPeer((error) => {
      if (!hasErrorCode(error, 'publish_not_allowed')) return this.scheduleRetry();
      this.setLocalStream(null);
    });
    const publisher: RoomSession['publisher'] = { peer };
    this.publisher = publisher;
    peer.addCleanup(() => (this.publisher = null));
    negotiatePublisher(peer, this.options, stream, () => this.mediaState).then(
      (feedId) => (publisher.feedId = feedId),
      (error: unknown) => peer.fail(error),
    );
  }

  private subscribe(feedId: string): void {
    const peer = this.createPeer((error) =>
      hasErrorCode(error, 'not_found') ? this.removeFeed(feedId) : this.scheduleRetry(),
    );
    this.subscribers.set(feedId, peer);
    peer.addCleanup(() => this.subscribers.delete(feedId));
    negotiateSubscriber(peer, this.options, feedId).then(
      (received) => {
        const feed = this.feeds.get(feedId);
        if (peer.isClosed || !feed) return;
        peer.addCleanup(() => this.emitEvent({ type: 'stream-removed', feedId }));
        this.emitEvent({ type: 'stream-added', remoteStream: { ...feed, ...received } });
      },
      (error: unknown) => peer.fail(error),
    );
  }

  private createPeer(onFailure: (error?: unknown) => void): Peer {
    const iceServers = this.membership?.iceServers ?? [];
    const connection = this.options.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    return new Peer(connection, { onConnect: () => this.synchronize(), onFailure });
  }

  private listPeers(): Peer[] {
    return [...this.subscribers.values(), ...(this.publisher ? [this.publisher.peer] : [])];
  }

  private updateFeed(feed: Feed): void {
    if (this.feeds.has(feed.id)) this.emitEvent({ type: 'stream-changed', feed });
    this.feeds.set(feed.id, feed);
    this.synchronize();
  }

  private removeFeed(feedId: string): void {
    if (feedId === this.publisher?.feedId) return this.publisher.peer.fail();
    this.feeds.delete(feedId);
    this.subscribers.get(feedId)?.close();
    this.synchronize();
  }

  /** The server closes the feed and subscriptions of a socket that disconnects. */
  private dropMembership(): void {
    this.membership = null;
    this.feeds.clear();
    this.listPeers().forEach((peer) => peer.close());
  }

  private rejoin(): void {
    this.dropMembership();
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.synchronize(), RETRY_DELAY_MS);
    if (this.state !== 'connected') return;
    this.startDeadline();
    this.setState('reconnecting');
  }

  private startDeadline(): void {
    this.deadlineTimer = setTimeout(() => this.close('lost'), RECONNECT_TIMEOUT_MS);
  }

  private close(state: ClosedRoomState): void {
    this.leave();
    this.setState(state);
  }

  private setState(state: RoomState): void {
    if (state === this.state) return;
    this.state = state;
    this.emitEvent({ type: 'state-changed', state });
  }
}
