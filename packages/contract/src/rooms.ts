export const roomErrorStatuses = {} as const;
