import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';

import { useBottomPadding } from '../../components/screen';
import { usePullToRefresh } from '../../components/sync/use-pull-to-refresh';
import { size } from '../../theme/metrics';
import { DoneHeader } from './done-header';
import { DraggableItemRow } from './item-row';
import { AllDoneState, NoItemsState } from './list-states';
import { RowLayouts } from './row-layouts';
import { useFrozenValue } from './use-frozen-value';
import { useRowActions } from './use-row-actions';
import { useRowDrag } from './use-row-drag';
import { DONE_HEADER_ID, useRowIds } from './use-row-ids';
import { useScrollToRow } from './use-scroll-to-row';

declare module 'react-native' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- must match the merged interface
  interface FlatListProps<ItemT> {
    /** Memoizes the item renderer. FlatList has this prop, but its TypeScript types omit it. */
    strictMode?: boolean;
  }
}

/** The rendered window, in viewport heights. */
const WINDOW_SIZE = 3;
const MIN_ROWS_PER_VIEWPORT = 4;

export interface ItemListHandle {
  scrollToItem(itemId: string): void;
}

interface ItemListProps {
  listId: string;
  ref: Ref<ItemListHandle>;
}

/** The active items, the Done header and the done items, in one virtualized list. */
export function ItemList({ listId, ref }: ItemListProps) {
  const { rowIds: storedRowIds, isDoneExpanded, toggleDone, loadMoreDone } = useRowIds(listId);
  const [rowIds, freezeControls] = useFrozenValue(storedRowIds);
  const [layouts] = useState(() => new RowLayouts());
  const actions = useRowActions(listId, freezeControls);
  const { drag, dragProps } = useRowDrag(listId, rowIds, freezeControls);
  const { listRef, scrollToRow, correctScroll } = useScrollToRow(rowIds);
  const refreshControl = usePullToRefresh(drag === null);
  const { listStyle, contentStyle } = useListStyles();

  useImperativeHandle(ref, () => ({
    scrollToItem(itemId) {
      freezeControls.unfreeze();
      scrollToRow(itemId);
    },
  }));

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: rowId, index }) => (
      <View onLayout={(event) => layouts.setHeight(rowId, event.nativeEvent.layout.height)}>
        {rowId === DONE_HEADER_ID ? (
          <>
            {index === 0 && <AllDoneState listId={listId} />}
            <DoneHeader listId={listId} isExpanded={isDoneExpanded} onToggle={toggleDone} />
          </>
        ) : (
          <DraggableItemRow itemId={rowId} actions={actions} />
        )}
      </View>
    ),
    [listId, isDoneExpanded, toggleDone, layouts, actions],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={rowIds}
      renderItem={renderRow}
      // Unchanged cells skip their render, except after a drag, which must reset them.
      strictMode
      extraData={drag === null}
      onEndReached={loadMoreDone}
      getItemLayout={layouts.getItemLayout}
      ListEmptyComponent={rowIds.length === 0 ? <NoItemsState listId={listId} /> : null}
      initialNumToRender={12}
      windowSize={getWindowSize(drag ? Math.abs(drag.to - drag.from) : 0)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onContentSizeChange={correctScroll}
      style={listStyle}
      contentContainerStyle={contentStyle}
      {...dragProps}
    />
  );
}

/** The window grows during auto-scroll, because the dragged row would vanish outside it. */
function getWindowSize(dragRowDistance: number): number {
  return WINDOW_SIZE + 2 * Math.floor(dragRowDistance / MIN_ROWS_PER_VIEWPORT);
}

/** The list ends above the keyboard, and its last row scrolls clear of a toast and the home bar. */
function useListStyles() {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = useBottomPadding() + size.button;
  return useMemo(
    () => ({
      listStyle: { marginBottom: keyboardHeight },
      contentStyle: [styles.content, { paddingBottom }],
    }),
    [keyboardHeight, paddingBottom],
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
