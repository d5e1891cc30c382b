import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { Row } from '../../components/row';
import { buildFailureTexts, formatFailure } from '../../components/sharing/failure-messages';
import { useServerAction } from '../../components/sharing/use-server-action';
import { showToast } from '../../components/toast';
import { getDeletionImpact } from '../../db/members';
import { describeAccountDeletion } from '../../domain/account-deletion';
import { useRuntime } from '../../providers/runtime-context';
import type { AccountResult } from '../../sync/action-results';
import { spacing } from '../../theme/metrics';

const FAILURE_TEXTS = buildFailureTexts('delete your account');

export function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        <Row
          icon="trash-can-outline"
          title="Delete my account and data"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const { account, store } = useRuntime();
  // Read once, so that the text stays the same while the data is being erased.
  const [message] = useState(() => describeAccountDeletion(getDeletionImpact(store)));
  const { isRunning, failure, run } = useServerAction<AccountResult>();

  function finishDeletion() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Lists' });
    showToast('Your account and data were deleted');
  }

  return (
    <ConfirmDialog
      isVisible
      title="Delete your account?"
      message={message}
      confirmLabel="Delete everything"
      isDestructive
      isLoading={isRunning}
      errorMessage={formatFailure(failure, FAILURE_TEXTS)}
      onConfirm={() => void run(() => account.deleteAccount(), finishDeletion)}
      onDismiss={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.formGap },
});
