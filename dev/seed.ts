import { addItems, updateItem } from '../src/db/items';
import { createList } from '../src/db/lists';
import { setDisplayName } from '../src/db/profile';
import type { Store } from '../src/db/store';
import { createTemplate } from '../src/db/templates';
import { HOUR_MS } from '../src/domain/time';
import type { Seed, SeedItem, SeedList, SeedTemplate } from './seed-types';

/** Writes `seed` through the app's own mutations, so that it syncs like a user's data. */
export async function applySeed(store: Store, seed: Seed): Promise<void> {
  const { displayName, lists = [], templates = [] } = seed;
  store.write(() => {
    if (displayName) {
      setDisplayName(store, displayName);
    }
    templates.forEach((template) => addTemplate(store, template));
  });
  for (const list of lists) {
    store.write(() => addList(store, list));
    // Lists are ordered by creation time, so each needs a millisecond of its own.
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}

function addList(store: Store, { name, color = null, items = [] }: SeedList): void {
  const listId = createList(store, { name, color });
  for (const { title, recurrence = null, note, doneHoursAgo } of items.map(normalizeItem)) {
    const [itemId] = addItems(store, listId, [{ title, recurrence }]) as [string];
    if (note) {
      updateItem(store, itemId, { note });
    }
    if (doneHoursAgo !== undefined) {
      const doneAt = new Date(store.getTime() - doneHoursAgo * HOUR_MS).toISOString();
      updateItem(store, itemId, { doneAt });
    }
  }
}

function addTemplate(store: Store, { name, items }: SeedTemplate): void {
  createTemplate(store, {
    name,
    items: items
      .map(normalizeItem)
      .map(({ title, recurrence = null }) => ({ id: store.createId(), title, recurrence })),
  });
}

function normalizeItem(item: string | SeedItem): SeedItem {
  return typeof item === 'string' ? { title: item } : item;
}
