import { useState } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ScrollScreen } from '../../components/screen';
import { Tile } from '../../components/tile';
import { useAnnouncement } from '../../components/use-announcement';
import { CONFIRMATION_CODE_LENGTH, parseCodeInput } from '../../domain/code-input';
import type { ScreenProps } from '../../navigation/routes';
import { useProfile } from '../../providers/use-profile';
import { useNeedsReconnect } from '../../providers/use-sync-status';
import type { Confirmation } from '../../sync/action-results';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { describeOutcome, PURPOSE_TEXTS, type LinkPurpose } from './link-texts';

export function LinkEmailScreen({ route, navigation }: ScreenProps<'LinkEmail'>) {
  const { email: linkedEmail } = useProfile();
  const purpose = useInitialPurpose(route.params?.purpose ?? 'link');
  // A link from the e-mail can also arrive while the screen is open.
  const linkedCode = parseCodeInput(route.params?.code ?? '', CONFIRMATION_CODE_LENGTH).code;
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [recipient, setRecipient] = useState<string | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function showCodeStep(email: string | null) {
    setRecipient(email);
    setIsEnteringCode(true);
  }

  function showAddressStep() {
    navigation.setParams({ code: undefined });
    setIsEnteringCode(false);
  }

  function closeScreen() {
    if (confirmation?.outcome === 'linked') {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Lists' });
    }
  }

  return (
    <ScrollScreen title={PURPOSE_TEXTS[purpose].screenTitle} leading="close">
      {confirmation !== null ? (
        <SuccessStep
          {...describeOutcome(confirmation.outcome, purpose, confirmation.email)}
          onDone={closeScreen}
        />
      ) : isEnteringCode || linkedCode !== '' ? (
        <CodeStep
          key={linkedCode}
          initialCode={linkedCode}
          recipient={recipient}
          onConfirm={setConfirmation}
          onChangeAddress={showAddressStep}
        />
      ) : (
        <AddressStep
          purpose={purpose}
          initialEmail={recipient ?? (purpose === 'reconnect' ? linkedEmail : null) ?? ''}
          onSend={showCodeStep}
          onSkip={() => showCodeStep(recipient)}
        />
      )}
    </ScrollScreen>
  );
}

/** Fixed when the screen opens, because a confirmation changes the state that it derives from. */
function useInitialPurpose(requestedPurpose: LinkPurpose): LinkPurpose {
  const { email } = useProfile();
  const needsReconnect = useNeedsReconnect();
  const [purpose] = useState<LinkPurpose>(() => {
    if (needsReconnect) {
      return 'reconnect';
    }
    return email === null ? requestedPurpose : 'change';
  });
  return purpose;
}

function SuccessStep({
  title,
  message,
  onDone,
}: {
  title: string;
  message: string;
  onDone(): void;
}) {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<Tile icon="check" size={88} isRound />}
      title={title}
      message={message}
    >
      <Button label="Done" onPress={onDone} />
    </EmptyState>
  );
}
