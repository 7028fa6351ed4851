export const commentErrorStatuses = {} as const;
