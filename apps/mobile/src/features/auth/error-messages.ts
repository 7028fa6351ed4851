export const authErrorMessages = {
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'Link expired, send again.',
  signup_token_invalid: 'Your sign-up timed out. Go back and enter your email again.',
  under_minimum_age: 'Sorry, you’re not old enough to join yet.',
  account_suspended: 'This account is suspended.',
  reauthentication_required: 'We need to confirm it’s you again. Go back and start over.',
  age_check_required: 'Enter your birthday first.',
  email_taken: 'Another account uses that address.',
  birth_date_in_future: 'That date is in the future.',
  login_limited: 'Too many tries. Open the link in our latest email to sign in.',
};
