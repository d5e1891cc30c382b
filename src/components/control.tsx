import { useRef, type RefObject } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type ControlRef = RefObject<View | null>;

let lastPressedControl: ControlRef = { current: null };

/** A sheet or dialog takes this control as its opener, and returns the focus to it. */
export function getLastPressedControl(): ControlRef {
  return lastPressedControl;
}

/** The unstyled base of the controls: a button, unless `role` says otherwise. */
export function Control({ onPress, ...props }: PressableProps) {
  const controlRef = useRef<View>(null);
  return (
    <Pressable
      role="button"
      {...props}
      ref={controlRef}
      onPress={(event) => {
        lastPressedControl = controlRef;
        onPress?.(event);
      }}
    />
  );
}
