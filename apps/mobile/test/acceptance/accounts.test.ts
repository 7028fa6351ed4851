import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressAlertButton, pressControl, relaunchApp } from '../app-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

async function requestCode(email: string) {
  const phone = await openAppAs(null);
  await enterText('Email', email);
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  return { phone, ...(await callFactory('readLoginMail', email)) };
}

async function submitAge(email: string, ageYears: number) {
  const { phone, code } = await requestCode(email);
  await enterText('6-digit code', code);
  await enterText('Day', '1');
  await enterText('Month', '1');
  await enterText('Year', String(new Date().getUTCFullYear() - ageYears));
  await pressControl('Next');
  return phone;
}

describe('check 1: a new email with an age of 12', () => {
  it('is refused', async () => {
    await submitAge('child@example.com', 12);

    expect(await screen.findByText('Sorry, you’re not old enough to join yet.')).toBeOnTheScreen();
  });

  it('creates no user', async () => {
    await submitAge('other.child@example.com', 12);
    await screen.findByText(/not old enough/);

    expect(await callFactory('countRows', 'users', { email: 'other.child@example.com' })).toBe(0);
  });
});

describe('signing up', () => {
  it('creates an account with a photo and opens the feed', async () => {
    const phone = await submitAge('grace@example.com', 30);
    phone.mediaLibrary.setNextPick(await callFactory('createImage'), { type: 'image' });

    await pressControl('Add photo');
    await enterText('Name', 'Grace');
    await enterText('Username', '@Grace');
    await pressControl('I agree to the terms', 'checkbox');
    await pressControl('Create account');

    expect(await screen.findByRole('tab', { name: 'For You' })).toBeSelected();
    await waitFor(async () =>
      expect(await phone.api.getMe()).toMatchObject({ handle: 'grace', photoUrl: expect.any(String) }),
    );
  });
});

describe('signing in', () => {
  it('works through the link from a cold start', async () => {
    const { phone, linkToken } = await requestCode((await createUser()).email);

    await relaunchApp(phone, `/login/${linkToken}`);

    expect(await screen.findByRole('tab', { name: 'For You' })).toBeOnTheScreen();
  });

  it('asks to send an expired code again', async () => {
    const { code } = await requestCode('late@example.com');
    await callFactory('advanceClock', 10 * 60_000);

    await enterText('6-digit code', code);

    expect(await screen.findByText('Link expired, send again.')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('lasts across a relaunch', async () => {
    const phone = await openAppAs(await createUser(), '/profile');
    await pressControl('Settings');
    await pressControl('Sign out');
    await pressAlertButton('Sign out');
    await screen.findByLabelText('Email');

    await relaunchApp(phone);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
