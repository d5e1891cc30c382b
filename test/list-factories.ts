import { getActiveItems, getItems } from '../src/db/item-queries';
import { addItems, completeItem } from '../src/db/items';
import { createList } from '../src/db/lists';
import { updateReminder } from '../src/db/reminders';
import { parseQuickAdd } from '../src/domain/quick-add';
import { createTestStore } from './create-test-store';
import { FakeClock } from './fakes/fake-clock';

export const MILK = { title: 'Milk', recurrence: null };

/** Returns "Item 1" to "Item <titleCount>". */
export function createTitles(titleCount) {
  return Array.from({ length: titleCount }, (_, index) => `Item ${index + 1}`);
}

export function toNewItems(titles) {
  return titles.map((title) => ({ title, recurrence: null }));
}

/** Creates a list from quick-add lines, such as "Water plants every 2 hours". */
export function seedList(store, { name = 'Weekly shop', active = [], done = [] } = {}) {
  const listId = createList(store, { name, color: null });
  const doneIds = store.write(() =>
    done.map((line) => {
      const [itemId] = addItems(store, listId, [parseQuickAdd(line)]);
      completeItem(store, itemId);
      return itemId;
    }),
  );
  const activeIds = addItems(store, listId, active.map(parseQuickAdd));
  return { listId, activeIds, doneIds };
}

export async function createStoreWithList(lines) {
  const clock = new FakeClock();
  const store = await createTestStore(clock);
  return { store, clock, ...seedList(store, lines) };
}

/** Creates a list with an enabled reminder, by default on Monday and Wednesday at 08:00. */
export function createListWithReminder(
  store,
  { name, itemTitles, weekdays = [1, 3], time = '08:00' } = {},
) {
  const { listId, activeIds } = seedList(store, { name, active: itemTitles });
  updateReminder(store, listId, { isEnabled: true, weekdays, time });
  return { listId, itemIds: activeIds };
}

/** Returns the titles of the active and done items, in position order. */
export function getTitles(store, listId) {
  return getItems(store, listId).map((item) => item.title);
}

export function getActiveTitles(store, listId) {
  return getActiveItems(store, listId).map((item) => item.title);
}
