import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { pressControl } from '../app-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

describe('check 7: the Wallet of a teen account', () => {
  it('hides the purchase of coins', async () => {
    await openAppAs(await createUser({ ageYears: 15 }), '/wallet');

    expect(await screen.findByText('Coins are for ages 18 and up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });
});

describe('check 8: a viewer with 100 coins sends a gift costing 200', () => {
  async function sendUnaffordableGift() {
    const [viewer, video] = [await createUser(), await callFactory('createPublishedVideo')];
    await callFactory('buyCoins', viewer, 100);
    await openAppAs(viewer, `/videos/${video.id}`);
    await pressControl('Send a gift');
    await pressControl('Crown, 200 coins');
    await pressControl('Send');
    return viewer;
  }

  it('opens the Wallet', async () => {
    await sendUnaffordableGift();

    expect(await screen.findByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
    expect(await screen.findByText('Not enough coins. You need 100 more.')).toBeOnTheScreen();
  });

  it('leaves the balance unchanged', async () => {
    const viewer = await sendUnaffordableGift();
    await screen.findByRole('heading', { name: 'Wallet' });

    expect(await screen.findByLabelText('Balance: 100 coins')).toBeOnTheScreen();
    expect((await viewer.api.getWallet()).coinBalance).toBe(100);
  });
});

describe('buying 100 coins', () => {
  async function buyCoinsWithOutcome(outcome: string) {
    jest.mocked(openAuthSessionAsync).mockImplementation((url) => callFactory('completeCheckout', url, outcome));
    await openAppAs(await createUser(), '/wallet');
    await pressControl('Buy 100 coins for $1.29');
  }

  it('shows the coins after the payment', async () => {
    await buyCoinsWithOutcome('paid');

    expect(await screen.findByLabelText('Balance: 100 coins')).toBeOnTheScreen();
  });

  it.each([
    { outcome: 'timeout', statusText: 'Processing' },
    { outcome: 'failed', statusText: 'Failed' },
  ])('shows "$statusText" and no coins after the outcome $outcome', async ({ outcome, statusText }) => {
    await buyCoinsWithOutcome(outcome);

    expect(await screen.findByText(statusText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance: 0 coins')).toBeOnTheScreen();
  });
});
