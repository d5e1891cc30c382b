import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '../theme/metrics';
import { useTheme, type ColorToken } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const TONES = {
  accent: { content: 'primary', background: 'primaryContainer' },
  neutral: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorToken; background: ColorToken }>;

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  /** An error is also announced. */
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps) {
  const { colors } = useTheme();
  const { content, background } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={20} color={content} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="detailStrong" color={content}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="detail" color={content}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="detailStrong" color={isError ? 'error' : 'primary'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ErrorBanner(props: Omit<BannerProps, 'icon' | 'tone'>) {
  return <Banner {...props} tone="error" icon="alert-circle-outline" />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.margin,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 1 },
  action: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: size.touchTarget,
    marginTop: -12,
    paddingHorizontal: spacing.margin,
  },
});
