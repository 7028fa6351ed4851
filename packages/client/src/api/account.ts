import { accountRoutes } from '@short-video/contract/account';
import type { SendRequest } from '../send-request';

export function createAccountApi(sendRequest: SendRequest) {
  return {
    requestDeletion: (confirmationHandle: string) =>
      sendRequest(accountRoutes.requestDeletion, { body: { confirmationHandle } }),
    requestExport: (id: string) => sendRequest(accountRoutes.requestExport, { body: { id } }),
    getExport: () => sendRequest(accountRoutes.getExport, {}),
  };
}
