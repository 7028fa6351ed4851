import { createAuthApi } from './api/auth';
import { createFeedApi } from './api/feed';
import { createFollowsApi } from './api/follows';
import { createServerConfigApi } from './api/server-config';
import { createUploadsApi } from './api/uploads';
import { createUsersApi } from './api/users';
import { createVideosApi } from './api/videos';
import { type ClientOptions, createSendRequest } from './send-request';

export function createApiClient(options: ClientOptions) {
  const sendRequest = createSendRequest(options);
  return {
    ...createAuthApi(sendRequest),
    ...createFeedApi(sendRequest),
    ...createFollowsApi(sendRequest),
    ...createServerConfigApi(sendRequest),
    ...createUploadsApi(sendRequest, options.fetch),
    ...createUsersApi(sendRequest),
    ...createVideosApi(sendRequest),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
