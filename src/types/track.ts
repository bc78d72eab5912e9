export const ACTIVITIES = ['walk', 'run', 'cycle', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];
