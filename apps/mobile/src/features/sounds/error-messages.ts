export const soundErrorMessages = {};
