import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { assertTemplateCapacity } from '../../db/templates';
import type { TemplateItem } from '../../domain/template';

/** `insertItems` throws a LimitError when the template would be too long. */
export interface DraftActions {
  /** Includes the edits made since the last render. */
  getItems(): TemplateItem[];
  /** Stops following the stored items, as any edit does. */
  beginEditing(): void;
  insertItems(newItems: TemplateItem[], index: number): void;
  replaceItem(item: TemplateItem): void;
  removeItems(itemIds: string[]): void;
  moveItem(fromIndex: number, toIndex: number): void;
}

/**
 * The items being edited. They follow `storedItems` until the first edit, so that saving does not
 * overwrite what another device changed before it. `storedItems` is undefined for a template that
 * is new or deleted.
 */
export function useDraftItems(storedItems: TemplateItem[] | undefined) {
  const [originalItems, setOriginalItems] = useState(storedItems ?? []);
  const [editedItems, setEditedItems] = useState<TemplateItem[] | null>(null);
  if (editedItems === null && storedItems !== undefined && storedItems !== originalItems) {
    setOriginalItems(storedItems);
  }
  const items = editedItems ?? originalItems;

  // Save submits the capture field and reads the items before the next render.
  const latestItems = useRef(items);
  useLayoutEffect(() => {
    latestItems.current = items;
  }, [items]);

  const actions = useMemo<DraftActions>(() => {
    const getItems = () => latestItems.current;
    function setItems(nextItems: TemplateItem[]) {
      latestItems.current = nextItems;
      setEditedItems(nextItems);
    }
    return {
      getItems,
      beginEditing: () => setItems(getItems()),
      insertItems(newItems, index) {
        assertTemplateCapacity(getItems().length + newItems.length);
        setItems([...getItems().slice(0, index), ...newItems, ...getItems().slice(index)]);
      },
      replaceItem: (item) =>
        setItems(getItems().map((other) => (other.id === item.id ? item : other))),
      removeItems: (itemIds) => setItems(getItems().filter((item) => !itemIds.includes(item.id))),
      moveItem: (fromIndex, toIndex) => setItems(reorderItems(getItems(), fromIndex, toIndex)),
    };
  }, []);

  return { items, originalItems, actions };
}
