import { ApiUser } from './api-user';
import { createTestDevice, type TestDevice } from './create-test-device';
import { seedList } from './list-factories';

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
  const { listId, activeIds: itemIds } = seedList(owner.store, { name, active: itemTitles });
  await addListMember(owner, member, listId);
  return { owner, member, listId, itemIds, server: owner.server };
}
