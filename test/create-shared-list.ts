import { addItems } from '../src/db/items';
import { createList } from '../src/db/lists';
import { ApiUser } from './api-user';
import { createTestDevice, type TestDevice } from './create-test-device';

/** Makes `member` a member of the owner's list, and syncs both devices. */
export async function addListMember(owner: TestDevice, member: TestDevice, listId: string) {
  await owner.sync();
  await member.sync();
  const code = await new ApiUser(owner.server, owner.tokenStore.tokens).createInviteCode(listId);
  await new ApiUser(member.server, member.tokenStore.tokens).join(code);
  await owner.sync();
  await member.sync();
}

/** Returns two synced devices of different users that share one list. */
export async function createSharedList({ name = 'Weekly shop', itemTitles = [], server } = {}) {
  const owner = await createTestDevice({ server });
  const member = await createTestDevice({ server: owner.server });
  const listId = createList(owner.store, { name, color: null });
  const newItems = itemTitles.map((title) => ({ title, recurrence: null }));
  const itemIds = addItems(owner.store, listId, newItems);
  await addListMember(owner, member, listId);
  return { owner, member, listId, itemIds, server: owner.server };
}
