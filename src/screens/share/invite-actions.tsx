import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { formatFailure } from '../../components/sharing/failure-messages';
import { useServerAction } from '../../components/sharing/use-server-action';
import { showErrorToast, showToast } from '../../components/toast';
import { buildInviteMessage } from '../../domain/invite';
import type { List } from '../../domain/list';
import { useRuntime } from '../../providers/runtime-context';
import type { CreateInviteResult } from '../../sync/action-results';
import { spacing } from '../../theme/metrics';
import { INVITE_FAILURE_TEXTS } from './invite-failure-texts';

interface InviteActionsProps {
  list: List;
  code: string;
  onBeforeShare(): void;
}

export function InviteActions({ list, code, onBeforeShare }: InviteActionsProps) {
  const { services } = useRuntime();
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);

  async function shareInvite() {
    onBeforeShare();
    try {
      await services.shareText(buildInviteMessage(list.name, code, services.apiUrl));
    } catch {
      showErrorToast('Couldn’t open sharing. Copy the code instead.');
    }
  }

  async function copyCode() {
    onBeforeShare();
    if (await Clipboard.setStringAsync(code)) {
      showToast('Code copied');
    } else {
      showErrorToast('Couldn’t copy the code. Share the invite instead.');
    }
  }

  return (
    <View style={styles.actions}>
      <Button label="Share invite" icon="share-variant" onPress={() => void shareInvite()} />
      <Button
        label="Copy code"
        icon="content-copy"
        variant="tonal"
        onPress={() => void copyCode()}
      />
      <Button
        label="Revoke and make new"
        variant="text"
        onPress={() => setIsConfirmingRevoke(true)}
      />
      {isConfirmingRevoke && (
        <RevokeDialog listId={list.id} onClose={() => setIsConfirmingRevoke(false)} />
      )}
    </View>
  );
}

function RevokeDialog({ listId, onClose }: { listId: string; onClose(): void }) {
  const { sharing } = useRuntime();
  const { isRunning, failure, run } = useServerAction<CreateInviteResult>();

  function finishRevoking() {
    onClose();
    showToast('New code ready');
  }

  return (
    <ConfirmDialog
      isVisible
      title="Revoke this code?"
      message="The code and its link will stop working. Everyone who already joined stays."
      confirmLabel="Revoke"
      isDestructive
      isLoading={isRunning}
      errorMessage={formatFailure(failure, INVITE_FAILURE_TEXTS)}
      onConfirm={() => void run(() => sharing.createInvite(listId), finishRevoking)}
      onDismiss={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.cardGap },
});
