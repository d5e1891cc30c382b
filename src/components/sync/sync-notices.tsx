import { useEffect } from 'react';

import { restoreLostText } from '../../db/sync/lost-text';
import { deleteNotices, getListRemovals, getLostTexts } from '../../db/sync/notices';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { useIsForeground } from '../../providers/use-sync-status';
import { ConfirmDialog } from '../confirm-dialog';
import { showToast } from '../toast';
import { tryWrite } from '../try-write';
import { describeListRemovals, describeLostText } from './sync-messages';

/** Reports which lists and edits a sync removed. In the background, notices are deferred. */
export function SyncNotices() {
  useListRemovalToast();
  return <LostTextDialog />;
}

function useListRemovalToast() {
  const store = useStore();
  const removals = useQuery('notices', getListRemovals);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground && removals.length > 0) {
      tryWrite(() => deleteNotices(store, removals));
      showToast(describeListRemovals(removals));
    }
  }, [isForeground, removals, store]);
}

/** A dialog, because the next toast would replace a toast and with it the only copy of the text. */
function LostTextDialog() {
  const store = useStore();
  const losses = useQuery('notices', getLostTexts);
  if (losses.length === 0) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible
      isAnswerRequired
      {...describeLostText(losses)}
      confirmLabel="Restore"
      cancelLabel="Discard"
      onConfirm={() => tryWrite(() => restoreLostText(store, losses))}
      onDismiss={() => tryWrite(() => deleteNotices(store, losses))}
    />
  );
}
