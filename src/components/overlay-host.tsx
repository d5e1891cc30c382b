import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOpenerFocus } from './use-opener-focus';

type UpdateOverlayIds = (update: (overlayIds: string[]) => string[]) => void;

const UpdateOverlayIdsContext = createContext<UpdateOverlayIds>(() => {});
const TopOverlayIdContext = createContext<string | undefined>(undefined);

/** Renders sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const hasOverlay = overlayIds.length > 0;
  useOpenerFocus(hasOverlay);
  return (
    <UpdateOverlayIdsContext value={setOverlayIds}>
      <TopOverlayIdContext value={overlayIds.at(-1)}>
        <Portal.Host>
          <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </TopOverlayIdContext>
    </UpdateOverlayIdsContext>
  );
}

/** Registers the calling overlay while it is mounted. Returns whether no other covers it. */
export function useIsTopOverlay(): boolean {
  const overlayId = useId();
  const updateOverlayIds = useContext(UpdateOverlayIdsContext);
  useEffect(() => {
    updateOverlayIds((overlayIds) => [...overlayIds, overlayId]);
    return () => updateOverlayIds((overlayIds) => overlayIds.filter((id) => id !== overlayId));
  }, [overlayId, updateOverlayIds]);
  return useContext(TopOverlayIdContext) === overlayId;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
