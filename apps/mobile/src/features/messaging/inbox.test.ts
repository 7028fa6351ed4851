import { discoveryRoutes } from '@short-video/contract/discovery';
import { messagingRoutes } from '@short-video/contract/messaging';
import { notificationEvents, notificationRoutes, notificationTypeSchema } from '@short-video/contract/notifications';
import { userRoutes } from '@short-video/contract/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, launchApp, pressAlertButton, pressControl, setAppState } from '../../../test/app-driver';
import { buildConversation, buildNotification, me, peer } from '../../../test/messaging-builders';
import { createMockedPhone, mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { endSession } from '../../session/session-store';

const PROFILE_TEXT = 'The bio of the target profile';

beforeEach(() => void mockRoute(userRoutes.getProfile, () => ({ ...peer, bio: PROFILE_TEXT })));

describe('the Inbox', () => {
  async function openConversationMenu() {
    await openScreen('/inbox', me);
    await fireEvent(await screen.findByRole('button', { name: 'Maya, Hello' }), 'longPress');
  }

  it('mutes a conversation', async () => {
    const conversation = buildConversation();
    mockList(messagingRoutes.listConversations, [conversation]);
    mockRoute(messagingRoutes.muteConversation, () => (conversation.isMuted = true));
    await openConversationMenu();

    await pressControl('Mute');

    expect(await screen.findByRole('button', { name: 'Maya, Hello, muted' })).toBeOnTheScreen();
  });

  it('deletes a conversation after a confirmation', async () => {
    const conversations = [buildConversation()];
    mockList(messagingRoutes.listConversations, conversations);
    mockRoute(messagingRoutes.deleteConversation, () => conversations.pop());
    await openConversationMenu();

    await pressControl('Delete chat');
    await pressAlertButton('Delete');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('starts a chat with a user who is found by search', async () => {
    mockList(discoveryRoutes.searchUsers, [{ ...peer, followerCount: 0 }]);
    await openScreen('/new-chat', me);
    const replaceRoute = jest.spyOn(router, 'replace').mockImplementationOnce(() => undefined);

    await enterText('Search people', 'may');
    await pressControl(/^Maya, @/);

    expect(replaceRoute).toHaveBeenLastCalledWith(`/chats/${peer.id}`);
  });

  it('declines a request', async () => {
    const requests = [buildConversation({ state: 'request' })];
    mockList(messagingRoutes.listConversations, requests);
    mockRoute(messagingRoutes.declineConversation, () => requests.pop());
    await openScreen('/inbox', me);
    await pressControl('Requests', 'tab');

    await pressControl('Decline Maya');

    expect(await screen.findByText('No requests')).toBeOnTheScreen();
  });

  it('clears the count of Activity when the list is shown', async () => {
    const unreadCounts = { messages: 0, requests: 0, activity: 1 };
    mockRoute(messagingRoutes.getUnreadCounts, () => unreadCounts);
    mockRoute(notificationRoutes.markNotificationsRead, () => (unreadCounts.activity = 0));
    mockList(notificationRoutes.listNotifications, [buildNotification()]);
    await openScreen('/inbox', me);

    await pressControl('Activity (1)', 'tab');

    expect(await screen.findByRole('tab', { name: 'Activity' })).toBeOnTheScreen();
  });
});

it('opens the target of a banner', async () => {
  const phone = await openScreen('/', me);
  await screen.findByRole('tab', { name: 'For You' });
  await phone.realtime.emitServerEvent(notificationEvents.notificationReceived, {
    notification: buildNotification(),
    isSilent: false,
  });

  await pressControl('Maya started following you');

  expect(await screen.findByText(PROFILE_TEXT)).toBeOnTheScreen();
});

describe('push', () => {
  async function expectRegistration(setPushToken, token: string) {
    await waitFor(() => expect(setPushToken.mock.lastCall?.[0].body).toEqual({ platform: 'ios', token }));
  }

  it('registers the token, and again after it changes', async () => {
    const setPushToken = mockRoute(notificationRoutes.setPushToken);
    const { push } = await openScreen('/inbox', me);
    await expectRegistration(setPushToken, push.token);

    await act(push.rotateToken);

    await expectRegistration(setPushToken, push.token);
  });

  it('unregisters the phone at sign-out', async () => {
    const { push } = await openScreen('/inbox', me);
    await waitFor(() => expect(push.isRegistered).toBe(true));

    await act(endSession);

    await waitFor(() => expect(push.isRegistered).toBe(false));
  });

  it('opens its target from a cold start', async () => {
    const phone = await createMockedPhone(me);
    phone.push.tapPush({ targetPath: `/users/${peer.id}` });

    await launchApp(phone);

    expect(await screen.findByText(PROFILE_TEXT)).toBeOnTheScreen();
  });

  it('tells the server when the app goes to the background', async () => {
    const phone = await openScreen('/inbox', me);
    await screen.findByRole('heading', { name: 'Inbox' });

    await setAppState('background');

    expect(phone.realtime.sentEvents).toContainEqual({ name: 'presence:set', payload: { isForeground: false } });
  });
});

describe('the notification settings', () => {
  beforeEach(() => void mockRoute(notificationRoutes.getNotificationSettings, () => ({ disabledTypes: [] })));

  it('have a switch for every type', async () => {
    await openScreen('/settings/notifications', me);

    expect(await screen.findAllByRole('switch')).toHaveLength(notificationTypeSchema.options.length);
  });

  it('roll a switch back when its save fails', async () => {
    mockError(notificationRoutes.disableNotificationType, 'internal_error');
    await openScreen('/settings/notifications', me);

    await fireEvent(await screen.findByRole('switch', { name: 'Likes' }), 'valueChange', false);

    await screen.findByText('Something went wrong. Try again.');
    expect(await screen.findByRole('switch', { name: 'Likes', checked: true })).toBeOnTheScreen();
  });
});
