import type { Item } from './item';
import type { ListFields } from './list';
import type { TemplateFields } from './template';

// A pull response in the app's own terms. Times are milliseconds since the Unix epoch.

export interface PulledList extends ListFields {
  id: string;
  ownerId: string;
  createdAt: number;
}

export interface PulledMembership {
  listId: string;
  userId: string;
  displayName: string;
  role: 'owner' | 'member';
  joinedAt: number;
  removedAt: number | null;
}

export interface PulledItem extends Item {
  deletedAt: number | null;
}

export interface PulledTemplate extends TemplateFields {
  id: string;
  deletedAt: number | null;
}

export interface PulledInviteCode {
  listId: string;
  code: string;
  expiresAt: number;
  revokedAt: number | null;
}

export interface Pull {
  /** The cursor for the next pull, exactly as the server sent it. */
  serverTime: string;
  /** A snapshot holds every live record; a delta holds what changed since the cursor. */
  isSnapshot: boolean;
  user: { id: string; displayName: string; email: string | null };
  accessibleListIds: string[];
  lists: PulledList[];
  memberships: PulledMembership[];
  items: PulledItem[];
  templates: PulledTemplate[];
  inviteCodes: PulledInviteCode[];
}
