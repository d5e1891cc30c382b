import type { Item } from './item';
import type { TemplateFields } from './template';

/**
 * - `accessEnded`: the owner deleted the list or removed the user.
 * - `deletedElsewhere`: the user deleted their own list on another device.
 * - `refused`: the server never accepted the list.
 */
export type ListRemovalReason = 'accessEnded' | 'deletedElsewhere' | 'refused';

export interface ListRemovalNotice {
  kind: 'listRemoved';
  listName: string;
  reason: ListRemovalReason;
}

/**
 * Typed text that the server could not store, with what a restore needs. `wasDeleted` is false for
 * a new record that exceeded a limit.
 */
export type LostTextNotice = { wasDeleted: boolean } & (
  { kind: 'itemLost'; item: Item } | { kind: 'templateLost'; template: TemplateFields }
);

/** A list or an edit that a sync removed. The user is told once. */
export type Notice = ListRemovalNotice | LostTextNotice;
