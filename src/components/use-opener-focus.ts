import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';

import { getLastPressedControl, type ControlRef } from './control';
import { FOCUS_DELAY_MS, moveScreenReaderFocus } from './screen-reader-focus';

interface Opener {
  control: ControlRef;
  routeKey: string | undefined;
}

/**
 * Returns the screen reader's focus to the control that opened the first overlay, once the last
 * one has closed. An overlay that led to another screen leaves the focus to that screen.
 */
export function useOpenerFocus(hasOverlay: boolean): void {
  const navigation = useContext(NavigationContainerRefContext);
  const openerRef = useRef<Opener | null>(null);

  useEffect(() => {
    const getRouteKey = () => navigation?.getCurrentRoute()?.key;
    if (hasOverlay) {
      openerRef.current = { control: getLastPressedControl(), routeKey: getRouteKey() };
      return;
    }
    const opener = openerRef.current;
    if (opener === null) {
      return;
    }
    const timer = setTimeout(() => {
      if (opener.routeKey === getRouteKey()) {
        moveScreenReaderFocus(opener.control.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasOverlay, navigation]);
}
