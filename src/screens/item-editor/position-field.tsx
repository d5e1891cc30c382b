import { Divider } from '../../components/card';
import { PositionRow } from '../../components/position-row';
import { getActiveItemIds } from '../../db/item-queries';
import { getListTopic } from '../../db/topics';
import type { Item } from '../../domain/item';
import { useQuery } from '../../providers/use-query';

interface PositionFieldProps {
  item: Item;
  /** The chosen index among the active items, or null while it is unchanged. */
  index: number | null;
  onChange(index: number | null): void;
}

/** Reorders an active item without a drag. */
export function PositionField({ item, index, onChange }: PositionFieldProps) {
  const activeIds = useQuery(getListTopic(item.listId), getActiveItemIds, item.listId);
  const savedIndex = activeIds.indexOf(item.id);
  if (savedIndex === -1 || activeIds.length === 1) {
    return null;
  }
  const shownIndex = Math.min(index ?? savedIndex, activeIds.length - 1);
  const moveTo = (newIndex: number) => onChange(newIndex === savedIndex ? null : newIndex);
  return (
    <>
      <Divider />
      <PositionRow
        index={shownIndex}
        itemCount={activeIds.length}
        onMove={(offset) => moveTo(shownIndex + offset)}
      />
    </>
  );
}
