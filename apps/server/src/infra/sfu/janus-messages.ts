import { ApiError, type ErrorCode } from '@short-video/contract/errors';

export interface JanusMessage {
  janus: string;
  transaction?: string;
  /** The handle that an event belongs to. */
  sender?: number;
  data?: { id: number };
  error?: { code: number; reason: string };
  plugindata?: { data: { error_code?: number; error?: string } };
  jsep?: { sdp: string };
}

/** Janus and its VideoRoom plugin number their errors separately, and the ranges overlap. */
const CORE_ERROR_CODES: Record<number, ErrorCode> = {
  458: 'not_found', // JANUS_ERROR_SESSION_NOT_FOUND
  459: 'not_found', // JANUS_ERROR_HANDLE_NOT_FOUND
  465: 'sdp_rejected', // JANUS_ERROR_JSEP_INVALID_SDP
  469: 'invalid_state', // JANUS_ERROR_UNEXPECTED_ANSWER
};
const VIDEO_ROOM_ERROR_CODES: Record<number, ErrorCode> = {
  426: 'not_found', // JANUS_VIDEOROOM_ERROR_NO_SUCH_ROOM
  427: 'id_conflict', // JANUS_VIDEOROOM_ERROR_ROOM_EXISTS
  428: 'not_found', // JANUS_VIDEOROOM_ERROR_NO_SUCH_FEED
  437: 'sdp_rejected', // JANUS_VIDEOROOM_ERROR_INVALID_SDP
};

function createError(errorCodes: Record<number, ErrorCode>, code: number, reason?: string): Error {
  const detail = `Janus responded with code=${code}: ${reason}`;
  const errorCode = errorCodes[code];
  return errorCode ? new ApiError(errorCode, detail) : new Error(detail);
}

export function findJanusError({ error, plugindata }: JanusMessage): Error | undefined {
  if (error) return createError(CORE_ERROR_CODES, error.code, error.reason);
  const pluginErrorCode = plugindata?.data.error_code;
  return pluginErrorCode ? createError(VIDEO_ROOM_ERROR_CODES, pluginErrorCode, plugindata.data.error) : undefined;
}

export function getCreatedId({ janus, data }: JanusMessage): number {
  if (!data) throw new Error(`Janus responded with janus=${janus} and no id`);
  return data.id;
}

export function getSdp({ janus, jsep }: JanusMessage): string {
  if (!jsep) throw new ApiError('sdp_rejected', `Janus responded with janus=${janus} and no SDP`);
  return jsep.sdp;
}
