import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MAX_BAR_FONT_SCALE, radius, size } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { fontFamily } from '../theme/typography';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Lists: 'format-list-checks',
  Templates: 'content-copy',
  Settings: 'cog-outline',
};

// iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  function pressTab({ key, name }: { key: string; name: string }) {
    // The event lets the focused tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
    >
      <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            onPress={() => pressTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ name, isSelected, onPress }: TabProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <Icon name={TAB_ICONS[name]} color={isSelected ? 'onPrimary' : 'onSurfaceVariant'} />
      </View>
      <Text
        variant="captionMedium"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: size.tabBar, borderTopWidth: size.border },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  pill: {
    width: 62,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedLabel: { fontFamily: fontFamily.semiBold },
});
