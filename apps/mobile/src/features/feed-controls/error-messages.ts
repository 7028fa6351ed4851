export const feedControlErrorMessages = {
  too_many_muted_terms: 'You can mute up to 200 words. Remove one first.',
};
