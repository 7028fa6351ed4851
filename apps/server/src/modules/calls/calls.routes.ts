import { callRoutes } from '@short-video/contract/calls';
import { handleRoute } from '../../infra/http/route-handler';
import { endCall, getCall } from './calls.service';
import { answerCall, getIncomingCall, startCall } from './ringing.service';

export const callHandlers = [
  handleRoute(callRoutes.startCall, startCall),
  handleRoute(callRoutes.getCall, (context, { viewerId, params }) => getCall(context, { viewerId, callId: params.id })),
  handleRoute(callRoutes.answerCall, (context, { viewerId, params }) =>
    answerCall(context, { viewerId, callId: params.id }),
  ),
  handleRoute(callRoutes.endCall, (context, { viewerId, params }) => endCall(context, { viewerId, callId: params.id })),
  handleRoute(callRoutes.getIncomingCall, (context, { viewerId }) => getIncomingCall(context, viewerId)),
];
