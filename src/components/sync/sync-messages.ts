import { formatCount, quoteNames } from '../../domain/format';
import type { ListRemovalNotice, LostTextNotice } from '../../domain/notice';
import type { SyncError } from '../../domain/sync-error';

const NO_CONNECTION_MESSAGE = 'No connection. Your changes will sync when you’re back online.';

const SYNC_ERROR_MESSAGES: Record<SyncError, string> = {
  network: 'Couldn’t reach the server. Your changes are safe, and Tickback will try again.',
  timeout:
    'The connection is too slow right now. Your changes are safe, and Tickback will try again.',
  invalidResponse:
    'This network is getting in the way. If it’s public Wi-Fi, sign in to it or switch to mobile data.',
  rateLimited: 'The server is busy. Your changes are safe, and Tickback will try again.',
  server: 'The server has a problem. Your changes are safe, and Tickback will try again.',
  session: 'This phone was signed out. Reconnect to sync again.',
  storage: 'Couldn’t save on this phone. Free up some storage and try again.',
};

/** Returns null when sync is working. */
export function describeSyncProblem(
  isConnected: boolean,
  lastError: SyncError | null,
): string | null {
  if (!isConnected) {
    return NO_CONNECTION_MESSAGE;
  }
  return lastError && SYNC_ERROR_MESSAGES[lastError];
}

export function describeListRemovals(removals: ListRemovalNotice[]): string {
  const names = quoteNames(removals.map((removal) => removal.listName));
  if (removals.length > 1) {
    return `You no longer have access to ${names}.`;
  }
  switch (removals[0]?.reason) {
    case 'deletedElsewhere':
      return `${names} was deleted on another of your devices.`;
    case 'refused':
      return `${names} couldn’t be kept, because your account has too many lists.`;
    default:
      return `You no longer have access to ${names}. Its owner deleted it or removed you.`;
  }
}

export function describeLostText(losses: LostTextNotice[]): { title: string; message: string } {
  const names = quoteNames(
    losses.map((loss) => (loss.kind === 'itemLost' ? loss.item.title : loss.template.name)),
  );
  const isSingle = losses.length === 1;
  const cause = losses.every((loss) => loss.wasDeleted)
    ? `${names} ${isSingle ? 'was' : 'were'} deleted on another phone before your edit synced.`
    : `There was no room for ${names}, so delete something first.`;
  return {
    title: isSingle
      ? 'An edit wasn’t saved'
      : `${formatCount(losses.length, 'edit')} weren’t saved`,
    message: `${cause} Restore brings ${isSingle ? 'it' : 'them'} back with what you typed.`,
  };
}
