export const walletErrorMessages = {
  signature_invalid: 'That payment couldn’t be verified.',
  insufficient_coins: 'You don’t have enough coins.',
  insufficient_earnings: 'That’s more than you’ve earned.',
  country_unsupported: 'Coins aren’t available in your country.',
  recipient_unavailable: 'This account isn’t accepting that right now. You weren’t charged.',
  price_changed: 'The price has changed. Check it and try again.',
  pack_unknown: 'That coin pack is no longer on sale.',
  payout_below_minimum: 'That’s less than the smallest payout.',
};
