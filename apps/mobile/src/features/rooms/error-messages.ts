export const roomErrorMessages = {
  realtime_token_invalid: 'Couldn’t connect. Try again.',
  publish_not_allowed: 'Only the host and guests can be on camera.',
  viewer_muted: 'The host has muted you for this LIVE.',
  already_in_call: 'You’re already on a call.',
  already_live: 'You’re already LIVE.',
  callee_busy: 'They’re on another call.',
  stream_ended: 'This LIVE has ended.',
  guest_limit_reached: 'All 4 guest spots are taken.',
  guest_unavailable: 'They’ve left the LIVE.',
  battle_unavailable: 'That battle can’t start right now.',
  sdp_rejected: 'Couldn’t set up audio and video on this phone.',
  media_server_unavailable: 'LIVE and calls aren’t available right now. Try again soon.',
};
