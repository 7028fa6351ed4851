import type { Video } from '@short-video/contract/videos';
import type { ServerWithFakes } from '../fake-server';
import type { DemoUsers } from './accounts.seed';

/** What the seed of each feature builds on. */
export interface DemoData {
  server: ServerWithFakes;
  users: DemoUsers;
  videos: Video[];
}
