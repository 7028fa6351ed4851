export const moderationErrorMessages = {};
