import { randomUUID } from 'node:crypto';
import { joinRoomAs } from '../../../apps/server/dev/room-participant';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, users: { maya, leo }, pressControl, captureScreen }) => {
    for (const kind of ['video', 'voice'] as const) {
      const call = await leo.api.startCall({ id: randomUUID(), calleeId: maya.id, kind });
      await captureScreen('call-incoming');
      await pressControl('Answer');
      await page.getByRole('button', { name: 'End call' }).waitFor();

      const caller = await joinRoomAs(leo, call.id);
      await caller.publishFeed();
      await pressControl('Mute');
      await captureScreen(`call-${kind}`);
      await pressControl('End call');
      await captureScreen('call-ended');
      await pressControl('Done');
      await caller.leaveRoom();
    }
  },
};
