export const messagingErrorMessages = {};
