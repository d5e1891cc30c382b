import { getActiveItems } from '../src/db/item-queries';
import { addItems, completeItem } from '../src/db/items';
import { createList } from '../src/db/lists';
import { parseQuickAdd } from '../src/domain/quick-add';
import { createTestStore } from './create-test-store';
import { FakeClock } from './fakes/fake-clock';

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

export function createTitles(titleCount) {
  return Array.from({ length: titleCount }, (_, index) => `Item ${index + 1}`);
}

export function getActiveTitles(store, listId) {
  return getActiveItems(store, listId).map((item) => item.title);
}
