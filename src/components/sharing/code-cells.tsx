import { StyleSheet, View } from 'react-native';

import { INVITE_CODE_LENGTH } from '../../domain/code-input';
import { radius } from '../../theme/metrics';
import { useTheme, type ColorToken } from '../../theme/theme';
import { Text } from '../text';

const TONES = {
  accent: { content: 'primary', background: 'primaryContainer' },
  neutral: { content: 'onSurface', background: 'surfaceVariant' },
  muted: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorToken; background: ColorToken }>;

interface CodeCellsProps {
  code: string;
  cellCount: number;
  tone: keyof typeof TONES;
  /** The cell that has the focus border. */
  activeIndex?: number;
}

/**
 * Draws a code, hidden from screen readers. The characters ignore the system's text size: they are
 * already as large as one row of the narrowest screen allows.
 */
export function CodeCells({ code, cellCount, tone, activeIndex }: CodeCellsProps) {
  const { colors } = useTheme();
  const { content, background } = TONES[tone];
  const isCompact = cellCount > INVITE_CODE_LENGTH;
  const focusColor = tone === 'error' ? colors.error : colors.primary;

  return (
    <View aria-hidden style={[styles.row, isCompact && styles.compactRow]}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isCompact && styles.compactCell,
            {
              backgroundColor: colors[background],
              borderColor: index === activeIndex ? focusColor : colors[background],
            },
          ]}
        >
          <Text
            variant={isCompact ? 'subhead' : 'code'}
            color={content}
            allowFontScaling={false}
            style={styles.character}
          >
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  compactRow: { gap: 4 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 48,
    height: 62,
    borderWidth: 2,
    borderRadius: 12,
  },
  // At a screen width of 320, a W is wider than the space between the borders.
  character: { marginHorizontal: -2 },
  compactCell: { height: 52, borderRadius: radius.small },
});
