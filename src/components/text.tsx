import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/metrics';
import { useTheme, type ColorToken } from '../theme/theme';
import { typography, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
