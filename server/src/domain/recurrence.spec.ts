import { describe, expect, it } from 'vitest';
import cases from '../../test/fixtures/item-change-cases.json' with { type: 'json' };
import {
  applyCompletionChange,
  type CompletionChange,
  type Recurrence,
  toRecurrenceColumns,
} from './recurrence.js';

function toCompletionState({ recurrence, ...times }: (typeof cases)[number]['item' | 'expected']) {
  return { ...toRecurrenceColumns(recurrence as Recurrence | null), ...times };
}

describe('applyCompletionChange', () => {
  it.each(cases)('$name', ({ item, change, expected }) => {
    const state = applyCompletionChange(
      toCompletionState(item),
      change.payload as CompletionChange,
      change.createdAt,
    );

    expect(state).toEqual(toCompletionState(expected));
  });
});
