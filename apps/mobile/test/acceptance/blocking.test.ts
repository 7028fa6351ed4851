import { screen } from '@testing-library/react-native';
import { pressAlertButton, pressControl } from '../app-driver';
import { createUser, openAppAs } from '../real-server';

async function blockFromProfile() {
  const [userA, userB] = await Promise.all([createUser(), createUser({ name: 'Bea' })]);
  await openAppAs(userA, `/users/${userB.id}`);
  await pressControl('More');
  await pressControl('Block');
  await pressAlertButton('Block');
  await screen.findByText(/^Blocked/);
  return { userA, userB };
}

describe('check 9: user A blocks B from B’s profile', () => {
  it('keeps B from opening A’s profile', async () => {
    const { userA, userB } = await blockFromProfile();
    await screen.unmount();

    await openAppAs(userB, `/users/${userA.id}`);

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });

  it('hides B’s profile from A at once', async () => {
    await blockFromProfile();

    await screen.findByText('This isn’t available');

    expect(screen.queryByText('Bea')).toBeNull();
  });

  it('ends when A unblocks B in Settings', async () => {
    const { userA, userB } = await blockFromProfile();
    await screen.unmount();
    await openAppAs(userA, '/settings');

    await pressControl('Blocked accounts');
    await pressControl('Unblock Bea');

    await screen.findByText('You haven’t blocked anyone');
    expect(await userB.api.getProfile(userA.id)).toMatchObject({ id: userA.id });
  });
});
