import { HOUR_MS } from '../../src/domain/time';
import { ApiUser, buildChange, buildItemCreate, createId } from '../api-user';
import { describeContract } from './contract-servers';

describeContract('sync contract', (getServer) => {
  let owner;
  let outsider;
  let listId;

  beforeEach(async () => {
    owner = await ApiUser.create(getServer());
    outsider = await ApiUser.create(getServer());
    listId = await owner.createList('Weekly shop');
  });

  it('returns a list and its owner in a snapshot', async () => {
    const { userId } = owner.tokens;
    const time = expect.any(String);

    expect(await owner.pull()).toEqual({
      serverTime: time,
      isSnapshot: true,
      user: { id: userId, displayName: '', email: null, createdAt: time },
      accessibleListIds: [listId],
      lists: [
        {
          id: listId,
          ownerId: userId,
          name: 'Weekly shop',
          color: null,
          createdAt: time,
          updatedAt: time,
          deletedAt: null,
        },
      ],
      memberships: [
        { listId, userId, displayName: '', role: 'owner', joinedAt: time, removedAt: null },
      ],
      items: [],
      templates: [],
      inviteCodes: [],
    });
  });

  it('derives the status and reactivation time of a completed item', async () => {
    const doneAt = new Date().toISOString();
    const id = await owner.createItem(listId, { recurrence: { value: 2, unit: 'hours' }, doneAt });

    expect((await owner.pull()).items).toEqual([
      {
        id,
        listId,
        title: 'Milk',
        note: '',
        position: 1,
        status: 'done',
        doneAt,
        recurrenceValue: 2,
        recurrenceUnit: 'hours',
        reactivateAt: new Date(Date.parse(doneAt) + 2 * HOUR_MS).toISOString(),
        createdBy: owner.tokens.userId,
        updatedAt: expect.any(String),
        deletedAt: null,
      },
    ]);
  });

  it('returns an item as active after its interval', async () => {
    const doneAt = new Date(Date.now() - 3 * HOUR_MS).toISOString();
    await owner.createItem(listId, { recurrence: { value: 2, unit: 'hours' }, doneAt });

    const { items } = await owner.pull();

    expect(items).toMatchObject([{ status: 'active', doneAt: null, reactivateAt: null }]);
  });

  it('changes only the fields in the payload', async () => {
    const itemId = await owner.createItem(listId, { note: 'Two litres' });

    await owner.push(buildChange('item', itemId, { title: 'Oat milk' }));

    expect((await owner.pull()).items).toMatchObject([{ title: 'Oat milk', note: 'Two litres' }]);
  });

  it('does not apply a repeated change again', async () => {
    const itemId = await owner.createItem(listId);
    const firstRename = buildChange('item', itemId, { title: 'Oat milk' });
    await owner.push(firstRename, buildChange('item', itemId, { title: 'Soy milk' }));

    expect(await owner.push(firstRename)).toEqual(['ok']);

    expect((await owner.pull()).items).toMatchObject([{ title: 'Soy milk' }]);
  });

  it('returns a tombstone in a delta', async () => {
    const itemId = await owner.createItem(listId);
    const { serverTime } = await owner.pull();
    await owner.push(buildChange('item', itemId, {}, 'delete'));

    expect(await owner.pull(serverTime)).toMatchObject({
      isSnapshot: false,
      items: [{ id: itemId, deletedAt: expect.any(String) }],
    });
  });

  it('answers conflict to an update of a deleted item', async () => {
    const itemId = await owner.createItem(listId);
    await owner.push(buildChange('item', itemId, {}, 'delete'));

    expect(await owner.push(buildChange('item', itemId, { title: 'Tea' }))).toEqual(['conflict']);
  });

  it('answers conflict to an update of an unknown item', async () => {
    expect(await owner.push(buildChange('item', createId(), { title: 'Tea' }))).toEqual([
      'conflict',
    ]);
  });

  it("answers forbidden to an outsider's item", async () => {
    expect(await outsider.push(buildItemCreate(listId))).toEqual(['forbidden']);
  });

  it('omits a deleted list from accessibleListIds', async () => {
    await owner.push(buildChange('list', listId, {}, 'delete'));

    expect((await owner.pull()).accessibleListIds).toEqual([]);
  });

  it('returns a template to its owner only', async () => {
    const items = [{ id: createId(), title: 'Passport', recurrence: null }];
    await owner.push(buildChange('template', createId(), { name: 'Travel', items }));

    expect((await owner.pull()).templates).toMatchObject([
      { name: 'Travel', items: [{ title: 'Passport', recurrenceValue: null }] },
    ]);
    expect((await outsider.pull()).templates).toEqual([]);
  });
});
