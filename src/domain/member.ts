import { LIST_COLORS, type ListColor } from './list';

// Reordering or extending this array renames every member who has no display name.
const ANIMAL_NAMES = (
  'Badger Bear Beaver Bison Camel Crane Deer Dove Eagle Falcon Finch Fox Gecko Hare Heron Ibis ' +
  'Koala Lemur Llama Lynx Moose Otter Owl Panda Puffin Raven Robin Seal Swan Tiger Wren'
).split(' ');

export interface Membership {
  userId: string;
  /** Empty when the user has not entered one. */
  displayName: string;
  role: 'owner' | 'member';
  joinedAt: number;
}

export interface Member extends Membership {
  /** Never empty, and unique within the list. */
  name: string;
  isCurrentUser: boolean;
}

/**
 * Orders the memberships, the owner first and then by join time, and names them. The result does
 * not depend on the device, so people can refer to each other by these names.
 */
export function nameMembers(memberships: Membership[], currentUserId: string): Member[] {
  const usedNames = new Set<string>();
  return [...memberships].sort(compareMemberships).map((membership) => {
    const baseName = membership.displayName || getAnonymousName(membership.userId);
    let name = baseName;
    for (let suffix = 2; usedNames.has(name); suffix += 1) {
      name = `${baseName} ${suffix}`;
    }
    usedNames.add(name);
    return { ...membership, name, isCurrentUser: membership.userId === currentUserId };
  });
}

export function getAvatarColor(userId: string): ListColor {
  return LIST_COLORS[hashText(userId) % LIST_COLORS.length] ?? 'blue';
}

/** `userId` is empty before the first connection, when the lasting name is not known yet. */
function getAnonymousName(userId: string): string {
  return userId === ''
    ? 'Anonymous'
    : `Anonymous ${ANIMAL_NAMES[hashText(userId) % ANIMAL_NAMES.length]}`;
}

function compareMemberships(first: Membership, second: Membership): number {
  return (
    Number(second.role === 'owner') - Number(first.role === 'owner') ||
    first.joinedAt - second.joinedAt ||
    (first.userId < second.userId ? -1 : 1)
  );
}

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 33 + character.charCodeAt(0)) >>> 0,
    0,
  );
}
