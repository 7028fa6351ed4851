import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { formatDuration } from '../../src/ui/format';
import { enterText, pressAlertButton, pressControl } from '../app-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

describe('check 7: Go Live on a teen account', () => {
  it('is disabled, and leaves the camera off', async () => {
    const phone = await openAppAs(await createUser({ ageYears: 15 }), '/go-live');

    expect(await screen.findByRole('button', { name: 'Go LIVE' })).toBeDisabled();
    expect(phone.rooms.captures.size).toBe(0);
  });
});

describe('check 9: calls after user A blocks B', () => {
  it('ends their call, and leaves B no way to call again', async () => {
    const [userA, userB] = [await createUser(), await createUser()];
    await callFactory('createConversation', userA, userB);
    const phone = await openAppAs(userB, `/chats/${userA.id}`);
    await waitFor(() => expect(phone.realtime.isConnected()).toBe(true));
    await pressControl('Voice call');
    await waitFor(() => expect(phone.rooms.captures.size).toBe(1));

    await userA.api.blockUser(userB.id);

    await waitFor(() => expect(phone.rooms.captures.size).toBe(0));
    await waitFor(() =>
      expect(screen.queryByLabelText('Voice call', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
    await expect(userB.api.startCall({ id: randomUUID(), calleeId: userA.id, kind: 'voice' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('check 10: a call after A accepts the request of B', () => {
  it('connects, and ends with its duration', async () => {
    const [userA, userB] = [await createUser({ name: 'Ada' }), await createUser()];
    await userA.api.updateMe({ privacy: { messagePermission: 'followers' } });
    const { conversationId } = await callFactory('sendText', userB, userA);
    await userA.api.acceptConversation(conversationId);
    const phone = await openAppAs(userB, `/chats/${userA.id}`);
    await waitFor(() => expect(phone.realtime.isConnected()).toBe(true));

    await pressControl('Video call');
    await screen.findByText('Ringing…');
    const { call } = await userA.api.getIncomingCall();
    await userA.api.answerCall(call.id);
    await callFactory('publishInRoom', userA, call.id);

    expect(await screen.findByLabelText('Video of Ada')).toBeOnTheScreen();
    await pressControl('End call');
    expect(await screen.findByText(/^Call ended · 0:\d\d$/)).toBeOnTheScreen();
  });
});

describe('check 11: ending a live stream', () => {
  it('shows a summary that equals the stored counts', async () => {
    const [host, fan] = [await createUser(), await createUser({ name: 'Fan' })];
    await callFactory('buyCoins', fan);
    await openAppAs(host, '/go-live');
    await enterText('Title', 'Sunrise walk');
    await pressControl('Go LIVE');
    await screen.findByRole('button', { name: 'End LIVE' });
    const [{ id: streamId }] = (await fan.api.listLiveStreams()).items;
    await callFactory('visitStream', fan, streamId, { likeCount: 7, comments: ['One', 'Two'] });
    await callFactory('sendGift', fan, host, { streamId, giftId: 'coffee' });

    await pressControl('End LIVE');
    await pressAlertButton('End now');

    await screen.findByText('Coins earned');
    const stored = await callFactory('getStoredStream', streamId);
    const duration = formatDuration((Date.parse(stored.endedAt) - Date.parse(stored.startedAt)) / 1000);
    expect(stored).toMatchObject({ peakViewerCount: 1, likeCount: 7, commentCount: 2, coinsEarned: 25 });
    for (const label of [`Duration: ${duration}`, 'Peak viewers: 1', 'Likes: 7', 'Comments: 2', 'Coins earned: 25']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Fan')).toBeOnTheScreen();
  });
});
