import { serverConfigRoutes } from '@short-video/contract/server-config';
import type { SendRequest } from '../send-request';

export function createServerConfigApi(sendRequest: SendRequest) {
  return {
    getServerConfig: () => sendRequest(serverConfigRoutes.getServerConfig, {}),
  };
}
