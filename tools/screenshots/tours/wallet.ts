import { randomUUID } from 'node:crypto';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, users, openPath, pressControl, captureScreen }) => {
    await users.maya.api.createCoinPurchase({ id: randomUUID(), packCoins: 500 });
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
    await openPath(`/sheets/subscribe?creatorId=${users.leo.id}`);
    await page.getByText('Cancel any time').waitFor();
    await captureScreen('wallet-subscribe');

    await openPath(`/sheets/gifts?toId=${users.leo.id}`);
    await pressControl('Crown, 200 coins');
    await captureScreen('gift-tray');
    await pressControl('Send');
    await captureScreen('gift-animation');
  },
};
