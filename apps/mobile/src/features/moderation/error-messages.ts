export const moderationErrorMessages = {
  staff_protected: 'Only an admin can do that to a staff account.',
  already_resolved: 'Another moderator has already handled this.',
  already_appealed: 'You’ve already appealed this decision.',
  blocked_term: 'That has a word that isn’t allowed here. Try rewording it.',
};
