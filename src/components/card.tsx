import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, size } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Control } from './control';
import type { TouchableProps } from './touchable';

/** A bordered surface without padding. */
export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    />
  );
}

/** A card that is one button. It must not contain other controls. */
export function PressableCard({ style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Control
      {...props}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
        pressed && { backgroundColor: colors.surfaceVariant },
      ]}
    />
  );
}

/** Separates the rows of a card. */
export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: size.border, backgroundColor: colors.outlineVariant }} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: size.border, borderRadius: radius.card, overflow: 'hidden' },
});
