import { addItems } from '../src/db/items';
import { createList } from '../src/db/lists';
import { updateReminder } from '../src/db/reminders';

/** Creates a list with an enabled reminder, by default on Monday and Wednesday at 08:00. */
export function createListWithReminder(
  store,
  { name = 'Weekly shop', itemTitles = [], weekdays = [1, 3], time = '08:00' } = {},
) {
  const listId = createList(store, { name, color: null });
  const newItems = itemTitles.map((title) => ({ title, recurrence: null }));
  const itemIds = addItems(store, listId, newItems);
  updateReminder(store, listId, { isEnabled: true, weekdays, time });
  return { listId, itemIds };
}
