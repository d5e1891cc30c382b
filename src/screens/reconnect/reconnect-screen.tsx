import { useState } from 'react';

import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { EmptyState } from '../../components/empty-state';
import { ScrollScreen } from '../../components/screen';
import { buildFailureTexts, formatFailure } from '../../components/sharing/failure-messages';
import { useServerAction } from '../../components/sharing/use-server-action';
import { Tile } from '../../components/tile';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime-context';
import { useProfile } from '../../providers/use-profile';
import { useNeedsReconnect } from '../../providers/use-sync-status';
import type { AccountResult } from '../../sync/action-results';

const FAILURE_TEXTS = buildFailureTexts('make a new account');

export function ReconnectScreen({ navigation }: ScreenProps<'Reconnect'>) {
  const needsReconnect = useNeedsReconnect();
  const hasEmail = useProfile().email !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const returnToLists = () => navigation.popTo('Tabs', { screen: 'Lists' });

  function finishOnNewAccount() {
    returnToLists();
    showToast('Your lists are syncing again');
  }

  const signInButton = (
    <Button
      key="signIn"
      label="Sign in with e-mail"
      variant={hasEmail ? 'filled' : 'tonal'}
      onPress={() => navigation.navigate('LinkEmail', { purpose: 'signIn' })}
    />
  );
  const newAccountButton = (
    <Button
      key="newAccount"
      label="Continue on a new account"
      variant={hasEmail ? 'tonal' : 'filled'}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <ScrollScreen title="Reconnect" leading="close">
      {needsReconnect || isConfirming ? (
        <EmptyState
          illustration={<Tile icon="sync-alert" size={88} />}
          title="Sync is paused"
          message="This phone was signed out. Your lists, templates and changes are safe here, whichever you choose."
        >
          {hasEmail ? [signInButton, newAccountButton] : [newAccountButton, signInButton]}
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<Tile icon="check" size={88} isRound />}
          title="You’re connected"
          message="Your lists are syncing again."
        >
          <Button label="Done" onPress={returnToLists} />
        </EmptyState>
      )}
      {isConfirming && (
        <NewAccountDialog onSuccess={finishOnNewAccount} onClose={() => setIsConfirming(false)} />
      )}
    </ScrollScreen>
  );
}

function NewAccountDialog({ onSuccess, onClose }: { onSuccess(): void; onClose(): void }) {
  const { account } = useRuntime();
  const { isRunning, failure, run } = useServerAction<AccountResult>();
  return (
    <ConfirmDialog
      isVisible
      title="Continue on a new account?"
      message="You keep every list and template. Shared lists become private copies until you share or join them again."
      confirmLabel="Continue"
      isLoading={isRunning}
      errorMessage={formatFailure(failure, FAILURE_TEXTS)}
      onConfirm={() => void run(() => account.continueOnNewAccount(), onSuccess)}
      onDismiss={onClose}
    />
  );
}
