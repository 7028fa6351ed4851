import { creatorFundRoutes } from '@short-video/contract/creator-fund';
import { giftRoutes } from '@short-video/contract/gifts';
import { payoutRoutes } from '@short-video/contract/payouts';
import { subscriptionRoutes } from '@short-video/contract/subscriptions';
import { userRoutes } from '@short-video/contract/users';
import { videoRoutes } from '@short-video/contract/videos';
import { walletEvents, walletRoutes } from '@short-video/contract/wallet';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { enterText, pressControl } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { buildWallet } from '../../../test/wallet-builders';
import { useGiftQueue } from '../gifts/use-gift-queue';
import { parseCoinCount } from './format-coins';

const ROSE = { id: 'rose', name: 'Rose', coinCost: 2, animation: 'pop' };
const creator = buildUser({ name: 'Maya' });

const mockWallet = (fields = {}) => mockRoute(walletRoutes.getWallet, () => buildWallet(fields));

describe('the Wallet', () => {
  it('preselects the first pack that covers the missing coins', async () => {
    mockWallet({ coinBalance: 50 });

    await openScreen('/wallet?requiredCoins=200');

    expect(await screen.findByRole('radio', { name: '500 coins, $5.99' })).toBeChecked();
  });

  it('shows the coins of a payment that completes later', async () => {
    mockWallet({ coinBalance: 0 });
    const phone = await openScreen('/wallet');
    await screen.findByLabelText('Balance: 0 coins');
    mockWallet({ coinBalance: 500 });

    await phone.realtime.emitServerEvent(walletEvents.walletUpdated, {});

    expect(await screen.findByLabelText('Balance: 500 coins')).toBeOnTheScreen();
  });

  it('joins the creator fund', async () => {
    mockWallet();
    const join = mockRoute(creatorFundRoutes.joinCreatorFund);
    mockRoute(creatorFundRoutes.getCreatorFund, () => ({
      isEnrolled: join.mock.calls.length > 0,
      poolCoins: 500,
      viewCount: 12,
    }));
    await openScreen('/wallet');

    await pressControl('Creator fund');
    await pressControl('Join the fund');

    expect(await screen.findByText('You’re in, with 12 views this month.')).toBeOnTheScreen();
  });
});

describe('in an unsupported country', () => {
  async function openRestrictedWallet() {
    mockWallet({ restriction: 'country', coinPacks: [] });
    await openScreen('/wallet');
    await screen.findByText('Coins aren’t available in your country');
  }

  it('hides the purchase and the creator fund', async () => {
    await openRestrictedWallet();

    expect(screen.queryByRole('button', { name: /^Buy|Creator fund/ })).toBeNull();
  });

  it("hides a video's gift button", async () => {
    const video = buildVideo();
    mockRoute(videoRoutes.getVideo, () => video);
    await openRestrictedWallet();

    await act(() => router.push(`/videos/${video.id}`));

    await screen.findByRole('button', { name: 'Like' });
    expect(screen.queryByRole('button', { name: 'Send a gift' })).toBeNull();
  });
});

describe('a payout', () => {
  async function submitPayout(coinsText: string) {
    mockWallet({ earnedCoins: 2000 });
    const payouts = [];
    mockList(payoutRoutes.listPayouts, payouts);
    mockRoute(payoutRoutes.requestPayout, ({ body }) => {
      const createdAt = new Date().toISOString();
      payouts.push({
        ...body,
        amount: body.coins,
        currency: 'USD',
        status: 'requested',
        note: '',
        createdAt,
        decidedAt: null,
      });
      return payouts[0];
    });
    await openScreen('/wallet/earnings');
    await pressControl('Request a payout');
    await enterText('Coins to cash out', coinsText);
    await enterText('Where to send the money', 'IBAN DE00 1234');
    await pressControl(/^Request \$/);
  }

  it('appears in Earnings with its status', async () => {
    await submitPayout('1,500');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
    expect(screen.getByText('$15.00')).toBeOnTheScreen();
  });

  it.each([
    { coinsText: '999', message: 'Payouts start at 1,000 coins' },
    { coinsText: '2001', message: 'You have 2,000 coins available' },
    { coinsText: '', message: 'Enter a whole number of coins' },
  ])('refuses "$coinsText" coins beside the field', async ({ coinsText, message }) => {
    await submitPayout(coinsText);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

it.each([
  [' 1 500 ', 1500],
  ['1.500', 1500],
  ['１５００', 1500],
  ['15.00', NaN],
  ['1e3', NaN],
])('parses the coin count "%s" as %d', (text, expectedCoins) => {
  expect(parseCoinCount(text)).toBe(expectedCoins);
});

describe('a gift', () => {
  const mockGiftSend = () =>
    mockRoute(giftRoutes.sendGift, ({ body }) => ({ ...body, fromId: '', streamId: null, coins: 2, createdAt: '' }));

  async function sendRose() {
    mockWallet();
    mockList(giftRoutes.listGifts, [ROSE]);
    await openScreen(`/sheets/gifts?toId=${creator.id}`);
    await pressControl('Rose, 2 coins');
    await pressControl('Send');
  }

  it('is announced when its animation starts', async () => {
    mockGiftSend();

    await sendRose();

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ada sent Rose'));
  });

  it('is retried with the same id', async () => {
    const failedSend = mockError(giftRoutes.sendGift, 'service_unavailable');
    await sendRose();
    await screen.findByText(/server isn’t available/);
    const retriedSend = mockGiftSend();

    await pressControl('Send');

    await waitFor(() => expect(retriedSend.mock.calls).toEqual(failedSend.mock.calls));
  });

  it('plays before cheaper gifts that are waiting', async () => {
    const { result } = await renderHook(useGiftQueue);
    for (const coinCost of [2, 2, 200]) await act(() => result.current.enqueueGift({ gift: { ...ROSE, coinCost } }));

    await act(() => result.current.dequeueGift());

    expect(result.current.currentGift.gift.coinCost).toBe(200);
  });
});

describe('a subscription', () => {
  /** Opens the creator's profile. The mocked server keeps the status that the requests set. */
  async function openProfile(status: string | null) {
    const ids = { id: 'id', subscriberId: 'id', creatorId: creator.id };
    mockWallet({ coinBalance: 10 });
    mockRoute(userRoutes.getProfile, () => creator);
    mockRoute(subscriptionRoutes.subscribeToCreator, () => (status = 'active'));
    mockRoute(subscriptionRoutes.cancelSubscription, () => (status = 'cancelled'));
    mockRoute(subscriptionRoutes.getSubscriptionOffer, () => ({
      priceCoins: 40,
      subscription: status && { ...ids, creator, status, priceCoins: 40, renewsAt: new Date(2030, 2, 5).toISOString() },
    }));
    await openScreen(`/users/${creator.id}`);
  }

  it("starts from the creator's profile", async () => {
    await openProfile(null);

    await pressControl('Subscribe');
    await pressControl('Subscribe for 40 coins');

    expect(await screen.findByText('Renews Mar 5 for 40 coins')).toBeOnTheScreen();
  });

  it('shows its end date after a cancellation', async () => {
    await openProfile('active');

    await pressControl('Subscribed');
    await pressControl('Cancel subscription');

    expect(await screen.findByText('Ends Mar 5')).toBeOnTheScreen();
  });

  it('opens the Wallet when the balance is too low', async () => {
    await openProfile(null);
    mockError(subscriptionRoutes.subscribeToCreator, 'insufficient_coins');

    await pressControl('Subscribe');
    await pressControl('Subscribe for 40 coins');

    expect(await screen.findByText('Not enough coins. You need 30 more.')).toBeOnTheScreen();
  });
});

describe("a creator's subscription price", () => {
  async function savePrice(priceText: string) {
    let settings = {};
    mockRoute(walletRoutes.getWallet, () => buildWallet(settings));
    mockRoute(walletRoutes.updateCreatorSettings, ({ body }) => buildWallet((settings = body)));
    await openScreen('/wallet/subscribers');
    await pressControl('Your price');
    await enterText('Coins every 30 days', priceText);
    await pressControl('Save price');
  }

  it('is shown after it is saved', async () => {
    await savePrice('40');

    expect(await screen.findByText('40 coins')).toBeOnTheScreen();
  });

  it('must be even', async () => {
    await savePrice('41');

    expect(await screen.findByText('Use an even number from 2 to 10000')).toBeOnTheScreen();
  });
});
