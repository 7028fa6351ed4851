import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../app-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

const DAY_MS = 24 * 60 * 60 * 1000;

async function requestDeletion() {
  const user = await createUser();
  const video = await callFactory('createPublishedVideo', { author: user });
  await openAppAs(user, '/settings');
  await pressControl('Delete account');
  await enterText(`Type ${user.handle} to confirm`, user.handle);
  await pressControl('Delete my account');
  await screen.findByLabelText('Email');
  return { user, video };
}

async function advanceDays(dayCount: number) {
  await callFactory('advanceClock', dayCount * DAY_MS);
  await callFactory('runJob', 'purgeDeletedAccounts');
  await callFactory('waitForJobs');
}

describe('check 12: a deletion request', () => {
  it('is cancelled by a sign-in on day 10', async () => {
    const { user, video } = await requestDeletion();
    await advanceDays(10);

    await enterText('Email', user.email);
    await pressControl('Send code');
    await screen.findByLabelText('6-digit code');
    await enterText('6-digit code', (await callFactory('readLoginMail', user.email)).code);
    await screen.findByRole('tab', { name: 'For You' });
    await advanceDays(21);

    const viewer = await createUser();
    expect(await viewer.api.getVideo(video.id)).toMatchObject({ author: { id: user.id } });
  });

  it('removes the data without a sign-in by day 31', async () => {
    const { user } = await requestDeletion();

    await advanceDays(31);

    expect(await callFactory('findUserTraces', user)).toEqual([]);
  });
});
