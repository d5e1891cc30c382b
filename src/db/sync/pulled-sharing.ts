import { and, eq } from 'drizzle-orm';
import { deepEqual } from 'fast-equals';

import type { Pull } from '../../domain/pull';
import { inviteCodes, members } from '../schema';
import type { Store } from '../store';
import { getListTopic } from '../topics';

type Member = typeof members.$inferSelect;
type MemberKey = Pick<Member, 'listId' | 'userId'>;
type InviteCode = typeof inviteCodes.$inferSelect;

function getMemberKey({ listId, userId }: MemberKey): string {
  return `${listId}/${userId}`;
}

export function applyPulledMemberships(store: Store, { isSnapshot, memberships }: Pull): void {
  if (!isSnapshot && memberships.length === 0) {
    return;
  }
  const rows = store.database.select().from(members).all();
  const localMembers = new Map(rows.map((row) => [getMemberKey(row), row]));
  const pulledKeys = new Set(memberships.map(getMemberKey));
  const liveKeys = new Set<string>();

  for (const { removedAt, ...member } of memberships) {
    if (removedAt !== null) {
      continue;
    }
    liveKeys.add(getMemberKey(member));
    if (!deepEqual(member, localMembers.get(getMemberKey(member)))) {
      writeMemberRow(store, member);
    }
  }
  for (const [key, member] of localMembers) {
    if (!liveKeys.has(key) && (isSnapshot || pulledKeys.has(key))) {
      deleteMemberRow(store, member);
    }
  }
}

export function applyPulledInviteCodes(store: Store, pull: Pull): void {
  const rows = store.database.select().from(inviteCodes).all();
  const localInvites = new Map(rows.map((row) => [row.listId, row]));
  const pulledCodes = new Set(pull.inviteCodes.map((invite) => invite.code));
  const liveListIds = new Set<string>();

  for (const { revokedAt, ...invite } of pull.inviteCodes) {
    if (revokedAt !== null) {
      continue;
    }
    liveListIds.add(invite.listId);
    if (!deepEqual(invite, localInvites.get(invite.listId))) {
      writeInviteCodeRow(store, invite);
    }
  }
  for (const { listId, code } of rows) {
    if (!liveListIds.has(listId) && (pull.isSnapshot || pulledCodes.has(code))) {
      deleteInviteCodeRow(store, listId);
    }
  }
}

function writeMemberRow(store: Store, { listId, userId, ...fields }: Member): void {
  store.database
    .insert(members)
    .values({ ...fields, listId, userId })
    .onConflictDoUpdate({ target: [members.listId, members.userId], set: fields })
    .run();
  store.markChanged(getListTopic(listId));
}

export function deleteMemberRow(store: Store, { listId, userId }: MemberKey): void {
  store.database
    .delete(members)
    .where(and(eq(members.listId, listId), eq(members.userId, userId)))
    .run();
  store.markChanged(getListTopic(listId));
}

export function writeInviteCodeRow(store: Store, { listId, ...fields }: InviteCode): void {
  store.database
    .insert(inviteCodes)
    .values({ ...fields, listId })
    .onConflictDoUpdate({ target: inviteCodes.listId, set: fields })
    .run();
  store.markChanged(getListTopic(listId));
}

export function deleteInviteCodeRow(store: Store, listId: string): void {
  store.database.delete(inviteCodes).where(eq(inviteCodes.listId, listId)).run();
  store.markChanged(getListTopic(listId));
}
