import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/button';
import { FailureBanner } from '../../components/sharing/failure-banner';
import { useServerAction } from '../../components/sharing/use-server-action';
import { Text } from '../../components/text';
import { FormTextField } from '../../components/text-field';
import { Tile } from '../../components/tile';
import { emailSchema } from '../../domain/email';
import { useRuntime } from '../../providers/runtime-context';
import type { StartLinkResult } from '../../sync/action-results';
import { spacing } from '../../theme/metrics';
import { PURPOSE_TEXTS, SEND_FAILURE_TEXTS, type LinkPurpose } from './link-texts';

const formSchema = z.object({ email: emailSchema });

interface AddressStepProps {
  purpose: LinkPurpose;
  initialEmail: string;
  onSend(email: string): void;
  /** The app may have been closed while the user was reading the e-mail. */
  onSkip(): void;
}

export function AddressStep({ purpose, initialEmail, onSend, onSkip }: AddressStepProps) {
  const { account } = useRuntime();
  const { isRunning, failure, run } = useServerAction<StartLinkResult>();
  // An address is invalid until its last characters, so validation waits for the first submit.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { title, message } = PURPOSE_TEXTS[purpose];

  const submit = handleSubmit(({ email }) =>
    run(
      () => account.startLink(email),
      () => onSend(email),
    ),
  );

  return (
    <>
      <View style={styles.introduction}>
        <Tile icon="email-outline" size={64} />
        <Text role="heading" aria-level={2} variant="subhead" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <FailureBanner failure={failure} texts={SEND_FAILURE_TEXTS} />
      <Button label="Send code" isLoading={isRunning} onPress={() => void submit()} />
      <Button
        label="I already have a code"
        variant="text"
        isDisabled={isRunning}
        onPress={onSkip}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.rowGap, padding: spacing.controlGap },
  title: { marginTop: spacing.cardGap },
});
