import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/screen';
import { CodeCard } from '../../components/sharing/code-card';
import { CodeField } from '../../components/sharing/code-field';
import { FailureBanner } from '../../components/sharing/failure-banner';
import { buildFailureTexts } from '../../components/sharing/failure-messages';
import { OptionalNameField, useOptionalName } from '../../components/sharing/optional-name-field';
import { useServerAction } from '../../components/sharing/use-server-action';
import { useAnnouncement } from '../../components/use-announcement';
import { INVITE_CODE_LENGTH, parseCodeInput } from '../../domain/code-input';
import { MAX_LIST_COUNT, MAX_MEMBER_COUNT } from '../../domain/limits';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime-context';
import type { JoinListResult } from '../../sync/action-results';

const FAILURE_TEXTS = {
  ...buildFailureTexts('join'),
  notFound: {
    title: 'Code not found or expired',
    message: 'Check it, or ask for a new one.',
  },
  listFull: {
    title: 'This list is full',
    message: `It has ${MAX_MEMBER_COUNT} members. Ask its owner to make room.`,
  },
  tooManyLists: {
    title: 'You have too many lists',
    message: `You can have ${MAX_LIST_COUNT} lists. Delete or leave one first.`,
  },
};

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const linkedCode = parseCodeInput(route.params?.code ?? '', INVITE_CODE_LENGTH).code;

  function openList(listId: string) {
    // The user may have closed the screen while the request was running.
    if (navigation.isFocused()) {
      navigation.replace('ListDetail', { listId });
    }
  }

  return (
    <ScrollScreen title="Join with code" leading="close">
      <JoinForm key={linkedCode} initialCode={linkedCode} onOpenList={openList} />
    </ScrollScreen>
  );
}

interface JoinFormProps {
  initialCode: string;
  onOpenList(listId: string): void;
}

function JoinForm({ initialCode, onOpenList }: JoinFormProps) {
  const { sharing } = useRuntime();
  const [code, setCode] = useState(initialCode);
  const optionalName = useOptionalName();
  const { isRunning, failure, run, clearFailure } = useServerAction<JoinListResult>();
  const canJoin = code.length === INVITE_CODE_LENGTH && optionalName.errorMessage === undefined;
  const isFromLink = initialCode.length === INVITE_CODE_LENGTH && code === initialCode;

  function changeCode(newCode: string) {
    setCode(newCode);
    clearFailure();
  }

  function joinList() {
    if (!canJoin) {
      return;
    }
    Keyboard.dismiss();
    optionalName.saveName();
    void run(
      () => sharing.joinList(code),
      ({ listId }) => onOpenList(listId),
    );
  }

  return (
    <>
      <CodeCard
        title={isFromLink ? 'You’re invited to a list' : 'Enter the invite code'}
        message={
          isFromLink
            ? 'The code from your link is filled in.'
            : 'The list’s owner finds it under Share.'
        }
      >
        <CodeField
          label="Invite code"
          code={code}
          codeLength={INVITE_CODE_LENGTH}
          hasError={failure?.status === 'notFound'}
          autoFocus={!isFromLink}
          onChange={changeCode}
          onSubmit={joinList}
        />
      </CodeCard>
      {failure?.status === 'alreadyMember' ? (
        <AlreadyMember onOpenList={() => onOpenList(failure.listId)} />
      ) : (
        <>
          <FailureBanner failure={failure} texts={FAILURE_TEXTS} />
          <OptionalNameField state={optionalName} />
          <Button label="Join" isDisabled={!canJoin} isLoading={isRunning} onPress={joinList} />
        </>
      )}
    </>
  );
}

function AlreadyMember({ onOpenList }: { onOpenList(): void }) {
  const title = "You're already in this list";
  useAnnouncement(title);
  return (
    <>
      <Banner icon="check-circle-outline" title={title} />
      <Button label="Open list" onPress={onOpenList} />
    </>
  );
}
