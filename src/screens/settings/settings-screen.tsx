import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { ReminderSettingsSection } from '../../components/reminders/reminder-settings-section';
import { Row } from '../../components/row';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { LinkEmailRow } from '../../components/sharing/link-email-row';
import { SyncSettingsSection } from '../../components/sync/sync-settings-section';
import { Text } from '../../components/text';
import { useProfile } from '../../providers/use-profile';
import { spacing } from '../../theme/metrics';
import { DeleteAccountRow } from './delete-account-row';
import { DisplayNameCard } from './display-name-card';

export function SettingsScreen() {
  const { displayName, email } = useProfile();
  return (
    <ScrollScreen title="Settings">
      <DisplayNameCard displayName={displayName} />
      <SectionHeader title="Account" />
      {email === null ? (
        <LinkEmailRow reason="Keep your lists when you change phone" />
      ) : (
        <LinkedEmailRow email={email} />
      )}
      <SyncSettingsSection />
      <ReminderSettingsSection />
      <DeleteAccountRow />
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.version}>
        {`Tickback ${Constants.expoConfig?.version} · No ads, no tracking`}
      </Text>
    </ScrollScreen>
  );
}

function LinkedEmailRow({ email }: { email: string }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="email-check-outline"
        title="Linked e-mail"
        subtitle={email}
        hasChevron
        onPress={() => navigation.navigate('LinkEmail')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  version: { marginVertical: spacing.controlGap },
});
