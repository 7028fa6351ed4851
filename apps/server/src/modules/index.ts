import type { ServerModule } from '../server-module';
import { authModule } from './auth';
import { feedModule } from './feed';
import { followsModule } from './follows';
import { mediaModule } from './media';
import { rankingModule } from './ranking';
import { serverConfigModule } from './server-config';
import { uploadsModule } from './uploads';
import { usersModule } from './users';
import { videosModule } from './videos';

export const serverModules: ServerModule[] = [
  serverConfigModule,
  authModule,
  feedModule,
  videosModule,
  rankingModule,
  followsModule,
  usersModule,
  uploadsModule,
  mediaModule,
];
