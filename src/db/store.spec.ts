import { createTestStore } from '../../test/create-test-store';
import { createList, getLists } from './lists';
import { outbox } from './schema';
import { getListTopic } from './topics';

const LIST_FIELDS = { name: 'Weekly shop', color: null };

function createListThenFail(store) {
  store.write(() => {
    createList(store, LIST_FIELDS);
    throw new Error('database or disk is full');
  });
}

describe('Store', () => {
  it('notifies once for nested writes', async () => {
    const store = await createTestStore();
    const listener = jest.fn();
    store.subscribe(listener);

    store.write(() => {
      createList(store, LIST_FIELDS);
      createList(store, LIST_FIELDS);
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('rolls back the row and its outbox entry when a write throws', async () => {
    const store = await createTestStore();

    expect(() => createListThenFail(store)).toThrow('disk is full');

    expect(getLists(store)).toEqual([]);
    expect(store.database.select().from(outbox).all()).toEqual([]);
  });

  it('keeps the version of a topic that a write did not change', async () => {
    const store = await createTestStore();
    const topic = getListTopic(createList(store, LIST_FIELDS));
    const version = store.getVersion(topic);

    createList(store, LIST_FIELDS);

    expect(store.getVersion(topic)).toBe(version);
  });

  it('increases the version of every topic on invalidateAll', async () => {
    const store = await createTestStore();
    const topic = getListTopic(createList(store, LIST_FIELDS));
    const version = store.getVersion(topic);

    store.invalidateAll();

    expect(store.getVersion(topic)).toBeGreaterThan(version);
  });
});
