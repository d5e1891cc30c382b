import { and, eq } from 'drizzle-orm';

import type { DeletionImpact } from '../domain/account-deletion';
import type { Invite } from '../domain/invite';
import { nameMembers, type Member, type Membership } from '../domain/member';
import { getList, getLists } from './lists';
import type { Profile } from './profile';
import { inviteCodes, lists, members } from './schema';
import type { Store } from './store';

/** Includes the user also before the list's first sync. Topic: `list:<id>`. */
export function getMembers(store: Store, listId: string, profile: Profile): Member[] {
  const list = getList(store, listId);
  if (list === undefined) {
    return [];
  }
  const { displayName } = profile;
  const userId = profile.userId ?? '';
  const rows = store.database.select().from(members).where(eq(members.listId, listId)).all();
  // The profile has a name change that the server has not answered yet; the row does not.
  const memberships: Membership[] =
    rows.length > 0
      ? rows.map((row) => (row.userId === userId ? { ...row, displayName } : row))
      : [{ userId, displayName, role: 'owner', joinedAt: list.createdAt }];
  return nameMembers(memberships, userId);
}

/** Returns the list's unrevoked code, which may have expired. Topic: `list:<id>`. */
export function getInviteCode(store: Store, listId: string): Invite | undefined {
  return store.database
    .select({ code: inviteCodes.code, expiresAt: inviteCodes.expiresAt })
    .from(inviteCodes)
    .where(eq(inviteCodes.listId, listId))
    .get();
}

export function getDeletionImpact(store: Store): DeletionImpact {
  const otherMembers = store.database
    .select({ listId: members.listId, userId: members.userId })
    .from(members)
    .innerJoin(lists, eq(lists.id, members.listId))
    .where(and(eq(lists.isOwner, true), eq(members.role, 'member')))
    .all();
  const sharedListIds = new Set(otherMembers.map((member) => member.listId));
  const allLists = getLists(store);
  return {
    sharedListNames: allLists.filter(({ id }) => sharedListIds.has(id)).map(({ name }) => name),
    affectedMemberCount: new Set(otherMembers.map((member) => member.userId)).size,
    joinedListCount: allLists.filter((list) => !list.isOwner).length,
  };
}
