import type { ServerModule } from '../server-module';
import { accountLifecycleModule } from './account-lifecycle';
import { analyticsModule } from './analytics';
import { auditModule } from './audit';
import { authModule } from './auth';
import { battlesModule } from './battles';
import { blockedTermsModule } from './blocked-terms';
import { blocksModule } from './blocks';
import { callsModule } from './calls';
import { commentsModule } from './comments';
import { consoleModule } from './console';
import { discoveryModule } from './discovery';
import { feedModule } from './feed';
import { feedControlsModule } from './feed-controls';
import { followsModule } from './follows';
import { giftsModule } from './gifts';
import { ledgerModule } from './ledger';
import { liveModule } from './live';
import { mediaModule } from './media';
import { messagingModule } from './messaging';
import { moderationModule } from './moderation';
import { notificationsModule } from './notifications';
import { operationsModule } from './operations';
import { rankingModule } from './ranking';
import { roomsModule } from './rooms';
import { serverConfigModule } from './server-config';
import { sharingModule } from './sharing';
import { shopModule } from './shop';
import { soundsModule } from './sounds';
import { storiesModule } from './stories';
import { subscriptionsModule } from './subscriptions';
import { uploadsModule } from './uploads';
import { usersModule } from './users';
import { videosModule } from './videos';
import { walletModule } from './wallet';

export const serverModules: ServerModule[] = [
  serverConfigModule,
  operationsModule,
  consoleModule,
  moderationModule,
  accountLifecycleModule,
  blocksModule,
  authModule,
  giftsModule,
  subscriptionsModule,
  walletModule,
  liveModule,
  battlesModule,
  callsModule,
  messagingModule,
  feedControlsModule,
  feedModule,
  discoveryModule,
  analyticsModule,
  shopModule,
  storiesModule,
  sharingModule,
  commentsModule,
  videosModule,
  soundsModule,
  rankingModule,
  followsModule,
  usersModule,
  roomsModule,
  notificationsModule,
  ledgerModule,
  uploadsModule,
  mediaModule,
  auditModule,
  blockedTermsModule,
];
