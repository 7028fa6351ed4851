import { createAccountApi } from './api/account';
import { createAnalyticsApi } from './api/analytics';
import { createAuthApi } from './api/auth';
import { createBattlesApi } from './api/battles';
import { createBlocksApi } from './api/blocks';
import { createCallsApi } from './api/calls';
import { createCommentsApi } from './api/comments';
import { createDiscoveryApi } from './api/discovery';
import { createErrorReportsApi } from './api/error-reports';
import { createFeedApi } from './api/feed';
import { createFeedControlsApi } from './api/feed-controls';
import { createFollowsApi } from './api/follows';
import { createGiftsApi } from './api/gifts';
import { createLiveApi } from './api/live';
import { createMessagingApi } from './api/messaging';
import { createModerationApi } from './api/moderation';
import { createNotificationsApi } from './api/notifications';
import { createRoomsApi } from './api/rooms';
import { createServerConfigApi } from './api/server-config';
import { createSharingApi } from './api/sharing';
import { createShopApi } from './api/shop';
import { createSoundsApi } from './api/sounds';
import { createStaffApi } from './api/staff';
import { createStoriesApi } from './api/stories';
import { createSubscriptionsApi } from './api/subscriptions';
import { createUploadsApi } from './api/uploads';
import { createUsersApi } from './api/users';
import { createVideosApi } from './api/videos';
import { createWalletApi } from './api/wallet';
import { type ClientOptions, createSendRequest } from './send-request';

export function createApiClient(options: ClientOptions) {
  const sendRequest = createSendRequest(options);
  return {
    ...createAccountApi(sendRequest),
    ...createAnalyticsApi(sendRequest),
    ...createAuthApi(sendRequest),
    ...createBattlesApi(sendRequest),
    ...createBlocksApi(sendRequest),
    ...createCallsApi(sendRequest),
    ...createCommentsApi(sendRequest),
    ...createDiscoveryApi(sendRequest),
    ...createErrorReportsApi(sendRequest),
    ...createFeedApi(sendRequest),
    ...createFeedControlsApi(sendRequest),
    ...createFollowsApi(sendRequest),
    ...createGiftsApi(sendRequest),
    ...createLiveApi(sendRequest),
    ...createMessagingApi(sendRequest),
    ...createModerationApi(sendRequest),
    ...createNotificationsApi(sendRequest),
    ...createRoomsApi(sendRequest),
    ...createServerConfigApi(sendRequest),
    ...createSharingApi(sendRequest),
    ...createShopApi(sendRequest),
    ...createSoundsApi(sendRequest),
    ...createStaffApi(sendRequest),
    ...createStoriesApi(sendRequest),
    ...createSubscriptionsApi(sendRequest),
    ...createUploadsApi(sendRequest, options.fetch),
    ...createUsersApi(sendRequest),
    ...createVideosApi(sendRequest),
    ...createWalletApi(sendRequest),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
