import { useCallback, useDeferredValue, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/banner';
import { CaptureField } from '../../components/capture/capture-field';
import { Chip, ChipButton } from '../../components/chip';
import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getActiveItemCount } from '../../db/item-queries';
import { findTitleMatches } from '../../db/item-search';
import { addItems, deleteItems, reopenItemAsLast } from '../../db/items';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import { formatCount, quoteText } from '../../domain/format';
import type { NewItem } from '../../domain/item';
import { MAX_ACTIVE_ITEM_COUNT } from '../../domain/limits';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';

interface QuickAddProps {
  listId: string;
  autoFocus: boolean;
  /** Receives the item to scroll to: the first one of several. */
  onItemAdded(itemId: string): void;
}

/** The capture field of a list, with the list's own suggestions. */
export function QuickAdd({ listId, autoFocus, onItemAdded }: QuickAddProps) {
  const store = useStore();
  const [hasText, setHasText] = useState(false);
  const { discardDialog } = useDiscardGuard(hasText);

  function confirmAddition(itemIds: string[]) {
    const message = `Added ${formatCount(itemIds.length, 'item')}`;
    if (itemIds.length > 1) {
      showToast(message, { onUndo: () => tryWrite(() => deleteItems(store, itemIds)) });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
    if (itemIds[0] !== undefined) {
      onItemAdded(itemIds[0]);
    }
  }

  function submitItems(items: NewItem[]) {
    return tryWrite(() => addItems(store, listId, items), confirmAddition);
  }

  function reopenSuggestion(itemId: string, clear: () => void) {
    if (tryWrite(() => reopenItemAsLast(store, itemId))) {
      clear();
      confirmAddition([itemId]);
    }
  }

  return (
    <View style={styles.container}>
      <CaptureField
        label="Add an item"
        autoFocus={autoFocus}
        onSubmit={submitItems}
        onChangeText={(text) => setHasText(text.trim() !== '')}
        renderHints={(title, clear) => (
          <TitleHints
            listId={listId}
            title={title}
            onSelect={(itemId) => reopenSuggestion(itemId, clear)}
          />
        )}
      />
      {discardDialog}
    </View>
  );
}

interface TitleHintsProps {
  listId: string;
  title: string;
  onSelect(itemId: string): void;
}

function TitleHints({ listId, title, onSelect }: TitleHintsProps) {
  // The keystroke is displayed first, and a fast typist skips searches.
  const searchedTitle = useDeferredValue(title);
  const readMatches = useCallback(
    (store: Store) => findTitleMatches(store, listId, searchedTitle),
    [listId, searchedTitle],
  );
  const { isAlreadyActive, suggestions } = useQuery(getListTopic(listId), readMatches);
  const isFull = useQuery(getListTopic(listId), isListFull, listId);
  if (isFull) {
    return (
      <View style={styles.limit}>
        <Banner
          icon="information-outline"
          tone="neutral"
          title="This list is full"
          message={`A list holds ${MAX_ACTIVE_ITEM_COUNT} open items. Tick or delete one to make room.`}
        />
      </View>
    );
  }
  return (
    <>
      {isAlreadyActive && (
        <View role="status" style={styles.notice}>
          <Chip label="Already on the list" icon="information-outline" />
        </View>
      )}
      {suggestions.map((suggestion) => (
        <ChipButton
          key={suggestion.id}
          label={suggestion.title}
          aria-label={`Add ${quoteText(suggestion.title)} again`}
          icon="history"
          numberOfLines={1}
          onPress={() => onSelect(suggestion.id)}
        />
      ))}
    </>
  );
}

function isListFull(store: Store, listId: string): boolean {
  return getActiveItemCount(store, listId) >= MAX_ACTIVE_ITEM_COUNT;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.margin, paddingBottom: spacing.cardGap },
  notice: { paddingTop: 6, paddingBottom: 4 },
  limit: { width: '100%', paddingTop: 6, paddingBottom: 4 },
});
