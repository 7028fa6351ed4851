import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, users, openPath, pressControl, captureScreen }) => {
    const userId = users['alexandria.montgomery_24'].id;
    await openPath(`/sheets/report?targetType=user&targetId=${userId}&userId=${userId}`);
    await page.getByText('Hate speech').waitFor();
    await captureScreen('report-reasons');
    await pressControl('Impersonation or stolen work');
    await captureScreen('report-note');
    await pressControl('Submit report');
    await captureScreen('report-sent');

    await openPath('/notices');
    await page.getByText('Your comment was removed').waitFor();
    await captureScreen('notices');
    await pressControl('Appeal');
    await captureScreen('notices-appeal');
  },
};
