import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ users, openPath, pressControl, captureScreen }) => {
    await pressControl('Following', 'tab');
    await captureScreen('story-row');
    await pressControl('Your story');
    await pressControl('Pause story');
    await captureScreen('story-own');
    await pressControl(/^\d+ views?$/);
    await captureScreen('story-viewers');
    await pressControl('Close');
    await pressControl('Story options');
    await pressControl('Story insights');
    await captureScreen('story-insights');

    await openPath(`/stories/${users['alexandria.montgomery_24'].id}`);
    await pressControl('Pause story');
    await captureScreen('story-viewer');
  },
};
