import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, users, openPath, pressControl, captureScreen }) => {
    await openPath('/inbox');
    await page.getByRole('button', { name: /^Leo Martins,/ }).waitFor();
    await captureScreen('inbox-chats');
    await pressControl(/^Requests/, 'tab');
    await captureScreen('inbox-requests');
    await pressControl(/^Activity/, 'tab');
    await captureScreen('inbox-activity');

    await pressControl(/^Chats/, 'tab');
    await pressControl(/^Leo Martins,/);
    await page.getByRole('button', { name: 'Play voice message' }).waitFor();
    await captureScreen('chat');
    await page.getByRole('button', { name: 'Record voice message' }).hover();
    await page.mouse.down();
    await captureScreen('chat-recording');
    await page.mouse.up();
    await pressControl('Emoji, GIFs and stickers');
    await pressControl('GIFs', 'tab');
    await pressControl('Yes GIF');
    await captureScreen('chat-gifs');
    await pressControl('Emoji, GIFs and stickers');
    await pressControl('Photo');
    await captureScreen('chat-photo');
    await pressControl('Back');
    await pressControl('Back');

    await pressControl(/^Noor Haddad,/);
    await page.getByRole('button', { name: /^Video by/ }).waitFor();
    await captureScreen('chat-shared-video');
    await openPath(`/chats/${users.tomas.id}`);
    await page.getByRole('button', { name: /^Accept/ }).waitFor();
    await captureScreen('chat-request');
    await openPath('/settings/notifications');
    await page.getByText('Follow requests').waitFor();
    await captureScreen('notification-settings');
  },
};
