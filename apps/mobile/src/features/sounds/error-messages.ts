export const soundErrorMessages = {
  sound_unavailable: 'That sound isn’t available anymore. Choose another one or remove it.',
};
