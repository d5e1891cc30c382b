import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { opacity } from '../theme/metrics';
import { Control } from './control';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Control
      {...props}
      style={({ pressed }) => [
        props.disabled && { opacity: opacity.disabled },
        style,
        pressed && { opacity: opacity.pressed },
      ]}
    />
  );
}
