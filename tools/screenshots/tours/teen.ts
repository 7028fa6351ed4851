import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'sam',
  run: async ({ page, pressControl, captureScreen }) => {
    await pressControl('Live streams');
    await pressControl('Start your own LIVE');
    await page.getByRole('button', { name: 'Go LIVE', disabled: true }).waitFor();
    await captureScreen('teen-go-live');
    await pressControl('Close');
    await pressControl('Back');

    await pressControl('Profile', 'tab');
    await captureScreen('teen-profile');
    await pressControl('Settings');
    await pressControl('Wallet');
    await page.getByText('Coins are for ages 18 and up').waitFor();
    await captureScreen('teen-wallet');
  },
};
