import { createTestStore } from '../../test/create-test-store';
import { createListWithReminder } from '../../test/list-factories';
import { LimitError } from '../domain/limits';
import { createList } from './lists';
import { enableReminder, getEnabledReminders, getReminder, updateReminder } from './reminders';
import { outbox } from './schema';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

it('starts disabled, on every day at 08:00', () => {
  const listId = createList(store, { name: 'Shop', color: null });

  expect(getReminder(store, listId)).toEqual({
    isEnabled: false,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    time: '08:00',
  });
});

it('keeps the weekdays and time of a disabled reminder', () => {
  const { listId } = createListWithReminder(store, { weekdays: [6], time: '17:30' });

  updateReminder(store, listId, { isEnabled: false });

  expect(getReminder(store, listId)).toEqual({ isEnabled: false, weekdays: [6], time: '17:30' });
});

it('rejects an empty set of weekdays', () => {
  const { listId } = createListWithReminder(store, { weekdays: [6] });

  expect(() => updateReminder(store, listId, { weekdays: [] })).toThrow(LimitError);
  expect(getReminder(store, listId).weekdays).toEqual([6]);
});

it('adds nothing to the outbox', () => {
  const { listId } = createListWithReminder(store);
  const expectedRows = store.database.select().from(outbox).all();

  updateReminder(store, listId, { time: '09:00' });

  expect(store.database.select().from(outbox).all()).toEqual(expectedRows);
});

it('rejects a reminder that would get no notification', () => {
  createListWithReminder(store);
  createListWithReminder(store);
  const listId = createList(store, { name: 'Third', color: null });

  expect(() => enableReminder(store, listId, 2)).toThrow('This phone can remind you of 2 lists.');
  expect(getEnabledReminders(store)).toHaveLength(2);
});
