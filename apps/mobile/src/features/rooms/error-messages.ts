export const roomErrorMessages = {};
