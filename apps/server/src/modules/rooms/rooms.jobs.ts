import { handleJob } from '../../infra/jobs/job-handler';
import type { SfuRoom } from '../../infra/sfu/sfu-client';
import { closeSfuHandles, requireSfuClient } from './sfu-handles.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    closeSfuHandles: { handles: string[] };
    destroySfuRoom: SfuRoom;
  }
}

export const roomJobs = [
  handleJob('closeSfuHandles', closeSfuHandles),
  handleJob('destroySfuRoom', (context, room) => requireSfuClient(context).destroyRoom(room)),
];
