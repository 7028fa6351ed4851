import { callRoutes, type NewCall } from '@short-video/contract/calls';
import type { SendRequest } from '../send-request';

export function createCallsApi(sendRequest: SendRequest) {
  return {
    startCall: (body: NewCall) => sendRequest(callRoutes.startCall, { body }),
    getCall: (id: string) => sendRequest(callRoutes.getCall, { params: { id } }),
    answerCall: (id: string) => sendRequest(callRoutes.answerCall, { params: { id } }),
    endCall: (id: string) => sendRequest(callRoutes.endCall, { params: { id } }),
    getIncomingCall: () => sendRequest(callRoutes.getIncomingCall, {}),
  };
}
