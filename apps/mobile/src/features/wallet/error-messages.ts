export const walletErrorMessages = {};
