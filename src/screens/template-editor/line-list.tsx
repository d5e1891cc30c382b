import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, type FlatList, type ListRenderItemInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';

import { useBottomPadding } from '../../components/screen';
import type { TemplateItem } from '../../domain/template';
import { size, spacing } from '../../theme/metrics';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import type { DraftActions } from './use-draft-items';
import { useLineActions } from './use-line-actions';
import { useLineDrag } from './use-line-drag';

interface LineListProps {
  items: TemplateItem[];
  draft: DraftActions;
  /** Whenever this changes to an id, the list scrolls to its end, where that item is. */
  appendedId: string | null;
}

export const LineList = memo(function LineList({ items, draft, appendedId }: LineListProps) {
  // The last row scrolls clear of a toast.
  const paddingBottom = useBottomPadding() + size.button;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const lineActions = useLineActions(draft);
  const [editedId, setEditedId] = useState<string | null>(null);
  const dragProps = useLineDrag(draft);
  const scrollProps = useScrollToEnd(appendedId);

  // A pull must not remove the line whose sheet is open.
  const openLineSheet = useCallback(
    (itemId: string) => {
      draft.beginEditing();
      setEditedId(itemId);
    },
    [draft],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TemplateItem>) => (
      <LineRow item={item} onEdit={openLineSheet} {...lineActions} />
    ),
    [lineActions, openLineSheet],
  );

  const editedIndex = items.findIndex((item) => item.id === editedId);
  const editedItem = items[editedIndex];
  return (
    <>
      <ReorderableList
        {...scrollProps}
        {...dragProps}
        data={items}
        renderItem={renderItem}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        // An iPhone has no key that hides the keyboard.
        keyboardDismissMode="interactive"
        style={{ marginBottom: keyboardHeight }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {editedItem && (
        <LineSheet
          item={editedItem}
          index={editedIndex}
          itemCount={items.length}
          onChange={draft.replaceItem}
          onMove={lineActions.moveLine}
          onDismiss={() => setEditedId(null)}
        />
      )}
    </>
  );
});

/** A virtualized list grows as its rows are measured, so reaching the end can take several steps. */
function useScrollToEnd(appendedId: string | null) {
  const listRef = useRef<FlatList<TemplateItem>>(null);
  const isScrollPending = useRef(false);
  useEffect(() => {
    isScrollPending.current = appendedId !== null;
  }, [appendedId]);
  return {
    ref: listRef,
    onContentSizeChange(_width: number, height: number) {
      if (isScrollPending.current) {
        listRef.current?.scrollToOffset({ offset: height, animated: false });
      }
    },
    onEndReached() {
      isScrollPending.current = false;
    },
    onEndReachedThreshold: 0.01,
  };
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.margin } });
