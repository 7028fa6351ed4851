import { SUSPENDED_DEMO_HANDLE } from '../../../apps/server/dev/seed/moderation.seed';
import { enterLoginCode, requestLoginCode } from '../steps';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: null,
  run: async (context) => {
    const { page, openPath, captureScreen } = context;
    await openPath('/');
    await requestLoginCode(context, `${SUSPENDED_DEMO_HANDLE}@example.com`);
    await enterLoginCode(context);
    await page.getByText('Your account is suspended').waitFor();
    await captureScreen('suspended');
  },
};
