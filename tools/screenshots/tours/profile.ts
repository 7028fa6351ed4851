import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await pressControl('Profile', 'tab');
    await captureScreen('profile-own');
    await pressControl(/Followers$/);
    await captureScreen('profile-followers');
    await pressControl('Back');

    await pressControl('Edit profile');
    await captureScreen('profile-edit');
    await pressControl('Back');
    await pressControl('QR code');
    await captureScreen('profile-qr');
    // Without a BarcodeDetector, expo-camera loads a decoder from a CDN.
    await page.evaluate('void (window.BarcodeDetector = class { async detect() { return []; } })');
    await pressControl('Scan a code');
    await captureScreen('profile-scan');

    for (const [handle, screenName] of [
      ['alexandria.montgomery_24', 'profile-long-name'],
      ['leo', 'profile-creator'],
      ['trailgoods', 'profile-business'],
    ] as const) {
      await openPath(`/handles/${handle}`);
      await page.getByRole('button', { name: 'Message' }).waitFor();
      await captureScreen(screenName);
    }
  },
};
