import { randomUUID } from 'node:crypto';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, users, videos, openPath, pressControl, captureScreen }) => {
    const { checkoutUrl } = await users.maya.api.createCoinPurchase({ id: randomUUID(), packCoins: 500 });
    await openPath('/wallet?requiredCoins=2500');
    await page.getByText('Processing').waitFor();
    await captureScreen('wallet');
    for (const label of ['History', 'Subscriptions', 'Creator fund']) {
      await pressControl(label);
      await captureScreen(`wallet-${label.toLowerCase().replace(' ', '-')}`);
      await pressControl('Back');
    }
    await pressControl('Earnings');
    await captureScreen('wallet-earnings');
    await pressControl('Request a payout');
    await captureScreen('wallet-payout');

    await openPath('/wallet/subscribers');
    await pressControl('Your price');
    await captureScreen('wallet-subscription-price');
    await openPath(`/users/${users.leo.id}`);
    await pressControl('Subscribe');
    await captureScreen('wallet-subscribe');

    await openPath(`/videos/${videos.find((video) => video.authorId === users.leo.id)?.id}`);
    await pressControl('Send a gift');
    await pressControl('Crown, 200 coins');
    await captureScreen('gift-tray');
    await pressControl('Send');
    await captureScreen('gift-burst');
    await pressControl('Send a gift');
    await pressControl('Rocket, 1,000 coins');
    await pressControl('Send');
    await captureScreen('gift-rise');

    await page.goto(checkoutUrl);
    await captureScreen('fake-checkout');
    await pressControl('Pay $5.99');
    await page.getByText('Payment complete').waitFor();
  },
};
