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

export type ListColor = (typeof LIST_COLORS)[number];

export interface ListFields {
  name: string;
  color: ListColor | null;
}

export interface List extends ListFields {
  id: string;
  isOwner: boolean;
  createdAt: number;
}
