/** The statuses of an appeal and of a badge request. */
export const decisionLabels = { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' };
export type DecisionStatus = keyof typeof decisionLabels;
