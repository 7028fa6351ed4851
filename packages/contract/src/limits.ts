export const MAX_REQUEST_BODY_BYTE_COUNT = 256 * 1024;
export const MAX_REQUESTS_PER_MINUTE_PER_USER = 1200;
/** Applies to requests without a session token, and leaves room for a school behind one address. */
export const MAX_REQUESTS_PER_MINUTE_PER_ADDRESS = 3000;

export const MAX_EVENT_BYTE_COUNT = 128 * 1024;
export const MAX_EVENTS_PER_10_SEC_PER_SOCKET = 300;
