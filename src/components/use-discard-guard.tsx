import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { DiscardDialog } from './discard-dialog';

/**
 * Asks before the user leaves a screen that has unsaved edits. Render `discardDialog`, and call
 * `allowLeaving` before navigating away after a save. A navigation reset is never intercepted: it
 * means that the edited data no longer exists.
 */
export function useDiscardGuard(hasEdits: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    if (isLeavingAllowed.current || action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  const discardDialog = blockedAction && (
    <DiscardDialog
      isVisible
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, allowLeaving };
}
