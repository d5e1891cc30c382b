import { ConfirmDialog } from '../../components/confirm-dialog';
import { buildFailureTexts, formatFailure } from '../../components/sharing/failure-messages';
import { useServerAction } from '../../components/sharing/use-server-action';
import { showToast } from '../../components/toast';
import { quoteText } from '../../domain/format';
import type { List } from '../../domain/list';
import type { Member } from '../../domain/member';
import { useRuntime } from '../../providers/runtime-context';
import type { MembershipResult } from '../../sync/action-results';

const REMOVE_FAILURE_TEXTS = {
  ...buildFailureTexts('remove a member'),
  forbidden: { title: 'Only the owner can remove members', message: 'Ask the list’s owner.' },
};

const LEAVE_FAILURE_TEXTS = {
  ...buildFailureTexts('leave this list'),
  forbidden: { title: 'You own this list', message: 'Delete it under Edit list instead.' },
};

interface DialogProps {
  list: List;
  onClose(): void;
}

export function RemoveMemberDialog({ list, member, onClose }: DialogProps & { member: Member }) {
  const { sharing } = useRuntime();
  const { isRunning, failure, run } = useServerAction<MembershipResult>();

  function finishRemoval() {
    onClose();
    showToast(`Removed ${member.name}`);
  }

  return (
    <ConfirmDialog
      isVisible
      title={`Remove ${member.name}?`}
      message={`They will lose access to ${quoteText(list.name)}. Their items stay, and the current invite code stops working.`}
      confirmLabel="Remove"
      isDestructive
      isLoading={isRunning}
      errorMessage={formatFailure(failure, REMOVE_FAILURE_TEXTS)}
      onConfirm={() => void run(() => sharing.removeMember(list.id, member.userId), finishRemoval)}
      onDismiss={onClose}
    />
  );
}

/** Once the user has left, the navigator returns to Lists by itself. */
export function LeaveListDialog({ list, onClose }: DialogProps) {
  const { sharing } = useRuntime();
  const { isRunning, failure, run } = useServerAction<MembershipResult>();

  function leaveList() {
    void run(
      () => sharing.leaveList(list.id),
      () => showToast(`Left ${quoteText(list.name)}`),
    );
  }

  return (
    <ConfirmDialog
      isVisible
      title={`Leave ${quoteText(list.name)}?`}
      message="The list will be removed from your phone and stays for the others. You need an invite code to come back."
      confirmLabel="Leave"
      isDestructive
      isLoading={isRunning}
      errorMessage={formatFailure(failure, LEAVE_FAILURE_TEXTS)}
      onConfirm={leaveList}
      onDismiss={onClose}
    />
  );
}
