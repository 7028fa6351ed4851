export const messagingErrorMessages = {
  messaging_refused: 'This account isn’t accepting messages from you.',
  request_limit_reached: 'You can send more once your request is accepted.',
  request_text_only: 'You can send only text until your request is accepted.',
};
