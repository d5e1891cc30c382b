import { StyleSheet, View } from 'react-native';

import { getInitial } from '../domain/format';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { fontFamily } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TileProps {
  /** The tile shows its first letter or emoji. */
  name?: string;
  /** Shown when `name` is absent or empty. */
  icon?: IconName;
  size?: number;
  isRound?: boolean;
}

/** A decorative square in the accent colour, or with `isRound` an avatar. */
export function Tile({ name = '', icon, size = 48, isRound = false }: TileProps) {
  const { colors } = useTheme();
  const initial = getInitial(name);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.pill : size / 4,
          backgroundColor: colors.primaryContainer,
        },
      ]}
    >
      {initial === '' && icon ? (
        <Icon name={icon} size={Math.round(size * 0.46)} color="primary" />
      ) : (
        <Text
          color="primary"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: Math.round(size * 0.4), lineHeight: size * 0.6 }]}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fontFamily.bold },
});
