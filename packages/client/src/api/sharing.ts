import { sharingRoutes } from '@short-video/contract/sharing';
import type { SendRequest } from '../send-request';

export function createSharingApi(sendRequest: SendRequest) {
  return {
    recordShare: (id: string) => sendRequest(sharingRoutes.recordShare, { params: { id } }),
  };
}
