export const profileErrorMessages = {
  handle_taken: 'That username is taken. Try another.',
};
