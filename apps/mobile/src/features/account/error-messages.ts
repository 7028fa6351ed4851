export const accountErrorMessages = {
  confirmation_mismatch: 'That isn’t your username.',
  export_too_soon: 'You can request your data once a day. Try again tomorrow.',
};
