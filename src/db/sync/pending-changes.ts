import { isCreate, type Change } from '../../domain/change';
import { applyChange } from '../apply-change';
import type { Store } from '../store';
import { addLostTextNotice } from './notices';
import { getPendingChanges } from './outbox-queries';

/** The outbox at the time of a pull, by record. The server has seen none of these changes. */
export class PendingChanges {
  private readonly changesByRecordId = new Map<string, Change[]>();

  constructor(private readonly store: Store) {
    for (const change of getPendingChanges(store)) {
      this.changesByRecordId.set(change.entityId, [...this.getChanges(change.entityId), change]);
    }
  }

  hasCreate(recordId: string): boolean {
    return this.getChanges(recordId).some(isCreate);
  }

  hasDelete(recordId: string): boolean {
    return this.getChanges(recordId).some((change) => change.op === 'delete');
  }

  /** Applies the record's changes again, after the server's version has overwritten its row. */
  replayChanges(recordId: string): void {
    for (const change of this.getChanges(recordId)) {
      applyChange(this.store, change);
    }
  }

  /** Call this before deleting the row of a record that the server no longer has. */
  reportLostText(recordId: string): void {
    for (const change of this.getChanges(recordId)) {
      addLostTextNotice(this.store, change);
    }
  }

  private getChanges(recordId: string): Change[] {
    return this.changesByRecordId.get(recordId) ?? [];
  }
}
