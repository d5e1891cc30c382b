import { addItems, completeItem, updateItem } from '../src/db/items';
import { createList } from '../src/db/lists';
import { setDisplayName } from '../src/db/profile';
import type { Store } from '../src/db/store';
import { copyToTemplate } from '../src/db/templates';
import { HOUR_MS } from '../src/domain/time';
import type { Seed, SeedItem, SeedList } from './seed-types';

/** Writes `seed` through the app's own mutations, so that it syncs like a user's data. */
export async function applySeed(store: Store, seed: Seed): Promise<void> {
  const { displayName, lists = [], templates = [] } = seed;
  store.write(() => {
    if (displayName) {
      setDisplayName(store, displayName);
    }
    templates.forEach(({ name, items }) => copyToTemplate(store, name, items.map(normalizeItem)));
  });
  for (const list of lists) {
    store.write(() => addList(store, list));
    // Lists are ordered by creation time, so each needs a millisecond of its own.
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}

function addList(store: Store, { name, color = null, items = [] }: SeedList): void {
  const listId = createList(store, { name, color });
  for (const { title, recurrence, note, doneHoursAgo } of items.map(normalizeItem)) {
    const [itemId] = addItems(store, listId, [{ title, recurrence }]) as [string];
    if (note) {
      updateItem(store, itemId, { note });
    }
    if (doneHoursAgo !== undefined) {
      completeItem(store, itemId, store.getTime() - doneHoursAgo * HOUR_MS);
    }
  }
}

function normalizeItem(item: string | SeedItem) {
  const fields: SeedItem = typeof item === 'string' ? { title: item } : item;
  return { ...fields, recurrence: fields.recurrence ?? null };
}
