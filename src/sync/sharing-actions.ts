import { isApiError } from '../api/errors';
import * as sharingApi from '../api/sharing-api';
import { deleteListRow } from '../db/apply-change';
import { getList, getLists } from '../db/lists';
import { getInviteCode } from '../db/members';
import {
  deleteInviteCodeRow,
  deleteMemberRow,
  writeInviteCodeRow,
} from '../db/sync/pulled-sharing';
import { updateSyncState } from '../db/sync/sync-state';
import type { CreateInviteResult, JoinListResult, MembershipResult } from './action-results';
import { runAction, type ActionDependencies } from './run-action';

const JOIN_ERROR_RESULTS = {
  invite_code_not_found: { status: 'notFound' },
  list_full: { status: 'listFull' },
  list_limit_reached: { status: 'tooManyLists' },
} as const;

/** Each action has updated the local rows when it resolves, and none rejects. */
export class SharingActions {
  constructor(private readonly dependencies: ActionDependencies) {}

  /** Revokes the previous code. A list that was made offline is uploaded first. */
  createInvite(listId: string): Promise<CreateInviteResult> {
    return this.runAfterCycle(() => this.requestInvite(listId));
  }

  /** Like `createInvite`, but keeps a code that the cycle brings from another of the user's devices. */
  ensureInvite(listId: string): Promise<CreateInviteResult> {
    return this.runAfterCycle(async () => {
      const invite = getInviteCode(this.dependencies.store, listId);
      return invite ? { status: 'ok', ...invite } : this.requestInvite(listId);
    });
  }

  /** For `ok` and `alreadyMember`, the list is in the local database. */
  joinList(code: string): Promise<JoinListResult> {
    const { store } = this.dependencies;
    const knownListIds = new Set(getLists(store).map((list) => list.id));
    return runAction(this.dependencies, JOIN_ERROR_RESULTS, async (synchronize) => {
      // Changes from before a removal must be refused before access returns.
      await synchronize();
      const { listId, wasMember } = await this.requestJoin(code);
      await synchronize();
      // A retry after a lost response is answered with already_member, but is a join to the user.
      return { status: wasMember && knownListIds.has(listId) ? 'alreadyMember' : 'ok', listId };
    });
  }

  /** Uploads the user's last edits, then leaves. */
  leaveList(listId: string): Promise<MembershipResult> {
    const { store, session } = this.dependencies;
    return this.runAfterCycle(async () => {
      if (getList(store, listId)) {
        updateSyncState(store, { leavingListId: listId });
        await sharingApi.leaveList(session, listId);
        store.write(() => deleteListRow(store, listId));
      }
      return { status: 'ok' };
    });
  }

  /** The server also revokes the list's invite code. */
  removeMember(listId: string, userId: string): Promise<MembershipResult> {
    const { store, session } = this.dependencies;
    return this.runAfterCycle(async () => {
      await sharingApi.removeMember(session, listId, userId);
      store.write(() => {
        deleteMemberRow(store, { listId, userId });
        deleteInviteCodeRow(store, listId);
      });
      return { status: 'ok' };
    });
  }

  private runAfterCycle<Result extends { status: 'ok' }>(action: () => Promise<Result>) {
    const errorResults = { forbidden: { status: 'forbidden' } } as const;
    return runAction(this.dependencies, errorResults, async (synchronize) => {
      await synchronize();
      return action();
    });
  }

  private async requestInvite(listId: string) {
    const { store, session } = this.dependencies;
    const invite = await sharingApi.createInvite(session, listId);
    // The user can delete the list while the request is in flight.
    if (getList(store, listId)) {
      store.write(() => writeInviteCodeRow(store, { ...invite, listId }));
    }
    return { status: 'ok', ...invite } as const;
  }

  private async requestJoin(code: string): Promise<{ listId: string; wasMember: boolean }> {
    try {
      const { listId } = await sharingApi.joinList(this.dependencies.session, code);
      return { listId, wasMember: false };
    } catch (error) {
      if (isApiError(error, 'already_member') && error.listId !== undefined) {
        return { listId: error.listId, wasMember: true };
      }
      throw error;
    }
  }
}
