import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'trailgoods',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await openPath('/shop');
    await page.getByText('Sunrise balloon ride').waitFor();
    await captureScreen('shop');
    await pressControl('Your listings');
    await pressControl(/^Night skyline/);
    await captureScreen('shop-listing');
    await pressControl('Edit listing');
    await captureScreen('shop-edit-listing');
    await openPath('/profile');
    await page.getByText('Lagoon beach towel').waitFor();
    await captureScreen('shop-profile');
  },
};
