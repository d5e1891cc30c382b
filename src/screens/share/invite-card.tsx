import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { CodeCard } from '../../components/sharing/code-card';
import { CodeCells } from '../../components/sharing/code-cells';
import { Text } from '../../components/text';
import { INVITE_CODE_LENGTH } from '../../domain/code-input';
import { formatDate, formatDateTime } from '../../domain/format-date';
import { formatRemainingDays, type Invite } from '../../domain/invite';
import { useStore } from '../../providers/runtime-context';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const INVITATION = {
  title: 'Invite with this code',
  message: 'They enter it under Join with code.\nNo sign-up needed.',
};

const PLACEHOLDERS = {
  loading: { ...INVITATION, icon: null, caption: 'Making a code…' },
  offline: {
    title: 'Connect to create a code',
    message: 'Inviting needs a connection.\nThe list itself works offline.',
    icon: 'cloud-off-outline',
    caption: 'You’re offline',
  },
  expired: {
    title: 'Your code has expired',
    message: 'Everyone who joined stays in the list.\nMake a new code to invite others.',
    icon: 'clock-outline',
    caption: 'A code works for 7 days',
  },
  missing: {
    title: 'No active code',
    message: 'Make one to invite people.',
    icon: 'clock-outline',
    caption: 'A code works for 7 days',
  },
} as const;

export function InviteCard({ invite }: { invite: Invite }) {
  const now = useStore().getTime();
  // The spaces make a screen reader spell the code.
  const spokenCode = Array.from(invite.code).join(' ');
  return (
    <CodeCard {...INVITATION}>
      <View accessible role="img" aria-label={`Invite code ${spokenCode}`}>
        <CodeCells code={invite.code} cellCount={INVITE_CODE_LENGTH} tone="accent" />
      </View>
      <Text variant="secondary" color="onSurfaceVariant" isCentered>
        {formatExpiry(invite.expiresAt, now)}
      </Text>
    </CodeCard>
  );
}

/** Has the shape of `InviteCard`, so that the screen stays still when the code arrives. */
export function PlaceholderCard({ state }: { state: keyof typeof PLACEHOLDERS }) {
  const { colors } = useTheme();
  const { title, message, icon, caption } = PLACEHOLDERS[state];
  return (
    <CodeCard title={title} message={message}>
      <CodeCells
        code={'·'.repeat(INVITE_CODE_LENGTH)}
        cellCount={INVITE_CODE_LENGTH}
        tone="muted"
      />
      <View style={styles.caption}>
        {icon === null ? (
          <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
        ) : (
          <Icon name={icon} size={16} />
        )}
        <Text variant="secondary" color="onSurfaceVariant" style={styles.captionText}>
          {caption}
        </Text>
      </View>
    </CodeCard>
  );
}

function formatExpiry(expiresAt: number, now: number): string {
  const remainingDays = formatRemainingDays(expiresAt, now);
  return remainingDays === null
    ? `Expires ${formatDateTime(expiresAt, now)}`
    : `Expires in ${remainingDays}, on ${formatDate(expiresAt, now)}`;
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.rowGap,
  },
  captionText: { flexShrink: 1 },
  spinner: { height: 18, transform: [{ scale: 0.8 }] },
});
