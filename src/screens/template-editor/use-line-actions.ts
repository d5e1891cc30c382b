import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import { quoteText } from '../../domain/format';
import type { TemplateItem } from '../../domain/template';
import type { DraftActions } from './use-draft-items';

export interface LineActions {
  removeLine(item: TemplateItem): void;
  /** Does nothing at the first or last index. */
  moveLine(item: TemplateItem, offset: -1 | 1): void;
}

/** The actions of one line with their feedback. They keep their identity, so rows can memoize. */
export function useLineActions(draft: DraftActions): LineActions {
  return useMemo(() => {
    const getIndex = ({ id }: TemplateItem) => draft.getItems().findIndex((item) => item.id === id);
    return {
      removeLine(item) {
        const index = getIndex(item);
        if (index === -1) {
          return;
        }
        draft.removeItems([item.id]);
        showToast(`Removed ${quoteText(item.title)}`, {
          onUndo: () => tryWrite(() => draft.insertItems([item], index)),
        });
      },
      moveLine(item, offset) {
        const index = getIndex(item);
        const itemCount = draft.getItems().length;
        if (index + offset >= 0 && index + offset < itemCount) {
          draft.moveItem(index, index + offset);
          AccessibilityInfo.announceForAccessibility(`Line ${index + offset + 1} of ${itemCount}`);
        }
      },
    };
  }, [draft]);
}
