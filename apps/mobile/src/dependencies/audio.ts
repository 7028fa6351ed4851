export type Audio = object;

export const deviceAudio: Audio = {};
