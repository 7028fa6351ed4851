export const soundErrorStatuses = {} as const;
