import { useState } from 'react';

import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import { deleteList, getMemberCount } from '../../db/lists';
import { getListTopic } from '../../db/topics';
import { formatCount, quoteText } from '../../domain/format';
import type { List } from '../../domain/list';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';

/** Once the list is deleted, the navigator returns to Lists by itself. */
export function DeleteListButton({ list }: { list: List }) {
  const store = useStore();
  const otherMemberCount = useQuery(getListTopic(list.id), getMemberCount, list.id) - 1;
  const [isConfirming, setIsConfirming] = useState(false);
  const affectedPeople =
    otherMemberCount > 0 ? ` for you and ${formatCount(otherMemberCount, 'other member')}` : '';

  function confirmDeletion() {
    setIsConfirming(false);
    tryWrite(
      () => deleteList(store, list.id),
      () => showToast(`Deleted ${quoteText(list.name)}`),
    );
  }

  return (
    <>
      <Button
        label="Delete list"
        icon="trash-can-outline"
        variant="text"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${quoteText(list.name)}?`}
        message={`The list and all its items will be deleted${affectedPeople}. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
