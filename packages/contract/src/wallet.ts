export const walletErrorStatuses = {} as const;
