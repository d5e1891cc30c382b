import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationMs, radius } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './row';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch, named by its title. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={{
          ...styles.thumb,
          backgroundColor: colors.switchThumb,
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : durationMs.short,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
