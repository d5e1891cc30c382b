import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { CodeCard } from '../../components/sharing/code-card';
import { CodeField } from '../../components/sharing/code-field';
import { FailureBanner } from '../../components/sharing/failure-banner';
import { useServerAction } from '../../components/sharing/use-server-action';
import { showToast } from '../../components/toast';
import { CONFIRMATION_CODE_LENGTH } from '../../domain/code-input';
import { useRuntime } from '../../providers/runtime-context';
import type { Confirmation, ConfirmLinkResult, StartLinkResult } from '../../sync/action-results';
import { spacing } from '../../theme/metrics';
import { CONFIRM_FAILURE_TEXTS, SEND_FAILURE_TEXTS } from './link-texts';

interface CodeStepProps {
  initialCode: string;
  /** Null when the code was requested before this screen opened. */
  recipient: string | null;
  onConfirm(confirmation: Confirmation): void;
  onChangeAddress(): void;
}

export function CodeStep({ initialCode, recipient, onConfirm, onChangeAddress }: CodeStepProps) {
  const { account } = useRuntime();
  const [code, setCode] = useState(initialCode);
  const confirmAction = useServerAction<ConfirmLinkResult>();
  const resendAction = useServerAction<StartLinkResult>();
  const failureStatus = confirmAction.failure?.status;
  const isExpired = failureStatus === 'expiredCode';
  const canConfirm =
    !isExpired && code.length === CONFIRMATION_CODE_LENGTH && !resendAction.isRunning;
  const isFromLink = initialCode !== '' && code === initialCode;

  function changeCode(newCode: string) {
    setCode(newCode);
    confirmAction.clearFailure();
  }

  function confirmCode() {
    if (canConfirm) {
      Keyboard.dismiss();
      resendAction.clearFailure();
      void confirmAction.run(() => account.confirmLink(code), onConfirm);
    }
  }

  function resendCode(email: string) {
    void resendAction.run(
      () => account.startLink(email),
      () => {
        changeCode('');
        showToast('Sent a new code');
      },
    );
  }

  return (
    <>
      <CodeCard
        title={isFromLink ? 'Confirm your e-mail' : 'Check your e-mail'}
        message={
          isFromLink
            ? 'The code from your link is filled in.'
            : `Use the code or link we sent to\n${recipient ?? 'your address'}`
        }
      >
        <CodeField
          label="Confirmation code"
          code={code}
          codeLength={CONFIRMATION_CODE_LENGTH}
          hasError={failureStatus === 'wrongCode' || isExpired}
          autoComplete="one-time-code"
          autoFocus={!isFromLink}
          onChange={changeCode}
          onSubmit={confirmCode}
        />
      </CodeCard>
      <FailureBanner failure={confirmAction.failure} texts={CONFIRM_FAILURE_TEXTS} />
      <FailureBanner failure={resendAction.failure} texts={SEND_FAILURE_TEXTS} />
      {!isExpired && (
        <Button
          label="Confirm"
          isDisabled={!canConfirm}
          isLoading={confirmAction.isRunning}
          onPress={confirmCode}
        />
      )}
      <View style={styles.alternatives}>
        <Button
          label="Send a new code"
          variant={isExpired ? 'filled' : 'text'}
          isDisabled={confirmAction.isRunning}
          isLoading={resendAction.isRunning}
          onPress={() => (recipient === null ? onChangeAddress() : resendCode(recipient))}
        />
        {recipient !== null && (
          <Button
            label="Use a different address"
            variant="text"
            isDisabled={confirmAction.isRunning || resendAction.isRunning}
            onPress={onChangeAddress}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: { gap: spacing.rowGap },
});
