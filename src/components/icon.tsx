import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme, type ColorToken } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONTS = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
