import { randomUUID } from 'node:crypto';
import { authRoutes } from '@short-video/contract/auth';
import { userRoutes } from '@short-video/contract/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';

const me = buildUser();

async function openSetting(label: string, user = me) {
  await openScreen('/settings', user);
  await pressControl(label);
}

it('saves a privacy choice', async () => {
  const updateMe = mockRoute(userRoutes.updateMe, () => me);
  await openSetting('Privacy');

  await pressControl('Nobody', 'radio');

  await waitFor(() => expect(updateMe.mock.lastCall?.[0].body).toEqual({ privacy: { messagePermission: 'nobody' } }));
});

it('rolls a failed privacy choice back with a notice', async () => {
  mockError(userRoutes.updateMe, 'internal_error');
  await openSetting('Privacy');

  await pressControl('Nobody', 'radio');

  await screen.findByText('Something went wrong. Try again.');
  expect(await screen.findByRole('radio', { name: 'Nobody', checked: false })).toBeOnTheScreen();
});

it('offers a teen Everyone for posts and the following list, and not for messages', async () => {
  await openSetting('Privacy', buildUser({ ageBand: 'teen' }));

  expect(await screen.findAllByRole('radio', { name: 'Everyone' })).toHaveLength(2);
});

it('signs another device out', async () => {
  const devices = [{ id: randomUUID(), deviceName: 'Pixel 9', isCurrent: false, createdAt: me.createdAt }];
  mockList(authRoutes.listDevices, devices);
  mockRoute(authRoutes.deleteSession, () => devices.pop());
  await openSetting('Devices');

  await pressControl('Sign out Pixel 9');
  await pressAlertButton('Sign out');

  await waitFor(() => expect(screen.queryByText('Pixel 9')).toBeNull());
});

it('changes the email address with a code', async () => {
  mockRoute(authRoutes.requestEmailChange);
  mockRoute(authRoutes.changeEmail, ({ body }) => ({ ...me, email: body.email }));
  await openSetting('Email');
  await enterText('New email', ' New@Example.com');
  await pressControl('Send code');

  await enterText('6-digit code', '123456');

  expect(await screen.findByRole('button', { name: 'Email' })).toHaveAccessibilityValue({ text: 'new@example.com' });
});

it('confirms the current address first when the server requires it', async () => {
  mockError(authRoutes.requestEmailChange, 'reauthentication_required');
  mockRoute(authRoutes.requestReauthenticationCode);
  mockRoute(authRoutes.reauthenticateSession, () => mockRoute(authRoutes.requestEmailChange));
  await openSetting('Email');
  await enterText('New email', 'new@example.com');
  await pressControl('Send code');
  await screen.findByText(/confirm it’s you/);

  await enterText('6-digit code', '123456');

  expect(await screen.findByText('Enter the code we sent to new@example.com.')).toBeOnTheScreen();
});
