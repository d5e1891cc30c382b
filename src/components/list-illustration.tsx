import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, size } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { CheckMark } from './check-mark';
import { Icon, type IconName } from './icon';

const ROWS = [
  { rotate: '-4deg', lineWidth: 120 },
  { rotate: '2deg', lineWidth: 150 },
  { rotate: '-2deg', lineWidth: 96 },
];

/** Below this window height only two rows are drawn, to leave room for the text. */
const COMPACT_WINDOW_HEIGHT = 640;

interface ListIllustrationProps {
  /** How many of the three rows are checked. */
  checkedCount?: number;
  /** Drawn at the end of the last row. */
  icon?: IconName;
}

/** A loose stack of list rows in the accent colour. */
export function ListIllustration({ checkedCount = 1, icon = 'repeat' }: ListIllustrationProps) {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const rows = isCompact ? ROWS.slice(0, 2) : ROWS;
  return (
    <View style={styles.stack}>
      {rows.map(({ rotate, lineWidth }, index) => (
        <View
          key={rotate}
          style={[
            styles.row,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              boxShadow: `0 8px 18px -10px ${colors.primaryShadow}`,
              transform: [{ rotate }],
            },
          ]}
        >
          <CheckMark isChecked={index < checkedCount} />
          <View
            style={[styles.line, { width: lineWidth, backgroundColor: colors.surfaceVariant }]}
          />
          {index === rows.length - 1 && <Icon name={icon} size={20} color="primary" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 3, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: 266,
    height: 48,
    paddingHorizontal: 14,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  line: { height: 9, marginEnd: 'auto', borderRadius: radius.pill },
});
