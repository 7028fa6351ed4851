export const messagingErrorStatuses = {} as const;
