import { LIST_COLORS, type ListColor, type ListFields } from './list';

/** Returns the colour that the fewest of `lists` have, so that a new list stands out. */
export function getLeastUsedColor(lists: Pick<ListFields, 'color'>[]): ListColor {
  const countUses = (color: ListColor) =>
    lists.filter((list) => (list.color ?? 'blue') === color).length;
  return LIST_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
