import type { Tour } from '../tour';

const SCREEN_NAMES_BY_ROW = {
  Privacy: 'settings-privacy',
  'Follow requests': 'settings-follow-requests',
  'Blocked accounts': 'settings-blocked',
  Email: 'settings-email',
  Devices: 'settings-devices',
};

export const tour: Tour = {
  handle: 'sam',
  run: async ({ users, pressControl, captureScreen }) => {
    await users.sam.api.blockUser(users.trailgoods.id);
    await pressControl('Profile', 'tab');
    await pressControl('Settings');
    await captureScreen('settings');
    for (const [rowLabel, screenName] of Object.entries(SCREEN_NAMES_BY_ROW)) {
      await pressControl(rowLabel);
      await captureScreen(screenName);
      await pressControl('Back');
    }

    await pressControl('Back');
    await pressControl('Edit profile');
    await pressControl('Verified badge');
    await captureScreen('settings-badge-request');
  },
};
