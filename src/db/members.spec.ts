import { addListMember, createSharedList } from '../../test/create-shared-list';
import { createTestDevice } from '../../test/create-test-device';
import { createList } from './lists';
import { getDeletionImpact, getMembers } from './members';
import { getProfile, setDisplayName } from './profile';

function readMembers({ store }, listId) {
  return getMembers(store, listId, getProfile(store));
}

describe('getMembers', () => {
  it('returns the user as the owner of a list that was never synced', async () => {
    const device = await createTestDevice();
    const listId = createList(device.store, { name: 'Weekly shop', color: null });

    expect(readMembers(device, listId)).toMatchObject([{ role: 'owner', isCurrentUser: true }]);
  });

  it('returns the same names on both devices', async () => {
    const { owner, member, listId } = await createSharedList();
    const [first, second] = readMembers(owner, listId);

    expect(readMembers(member, listId)).toMatchObject([
      { name: first.name, role: 'owner', isCurrentUser: false },
      { name: second.name, role: 'member', isCurrentUser: true },
    ]);
  });

  it('uses a display name that is still in the outbox', async () => {
    const { owner, listId } = await createSharedList();

    setDisplayName(owner.store, 'Maya');

    expect(readMembers(owner, listId)[0].name).toBe('Maya');
  });
});

describe('getDeletionImpact', () => {
  it('counts a member of two owned lists once, and omits private lists', async () => {
    const { owner, member } = await createSharedList();
    owner.clock.advance(1000);
    createList(owner.store, { name: 'Gifts', color: null });
    await addListMember(owner, member, createList(owner.store, { name: 'Chores', color: null }));

    expect(getDeletionImpact(owner.store)).toEqual({
      sharedListNames: ['Weekly shop', 'Chores'],
      affectedMemberCount: 1,
      joinedListCount: 0,
    });
  });

  it('does not count the other members of a joined list', async () => {
    const { member } = await createSharedList();

    expect(getDeletionImpact(member.store)).toEqual({
      sharedListNames: [],
      affectedMemberCount: 0,
      joinedListCount: 1,
    });
  });
});
