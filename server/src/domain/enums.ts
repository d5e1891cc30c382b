export const LIST_COLORS = [
  'blue',
  'teal',
  'green',
  'amber',
  'orange',
  'red',
  'pink',
  'violet',
] as const;

export const RECURRENCE_UNITS = ['hours', 'days', 'weeks'] as const;
export type RecurrenceUnit = (typeof RECURRENCE_UNITS)[number];

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const CHANGE_STATUSES = ['ok', 'conflict', 'forbidden'] as const;
export type ChangeStatus = (typeof CHANGE_STATUSES)[number];
