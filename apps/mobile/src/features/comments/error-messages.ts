export const commentErrorMessages = {};
