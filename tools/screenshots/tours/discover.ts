import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await pressControl('Discover', 'tab');
    await page.getByText('Trending hashtags').waitFor();
    await captureScreen('discover');
    await page.getByText('Under 5 km').first().scrollIntoViewIfNeeded();
    await captureScreen('discover-sounds-and-nearby');
    await pressControl('See all: Nearby');
    await captureScreen('nearby');
    await pressControl('Back');

    await pressControl('Search');
    await page.getByRole('searchbox').fill('mo');
    await page.getByRole('heading', { name: 'Videos' }).waitFor();
    await captureScreen('search');
    await pressControl('#mountains');
    await captureScreen('hashtag');

    await openPath('/search?tab=sounds');
    await pressControl('Sound: Window Seat');
    await captureScreen('sound');

    await openPath('/create');
    await pressControl('Add sound');
    await pressControl('Play: Window Seat');
    await captureScreen('sound-picker');
    await pressControl('Your tracks', 'tab');
    await pressControl('Upload a track');
    await captureScreen('sound-upload');
  },
};
