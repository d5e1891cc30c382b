import { act, render, renderHook } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { useScrollToRow } from './use-scroll-to-row';

const ROW_HEIGHT = 60;

/** Returns the hook for `rowIds`, attached to a list that holds `renderedRowIds`. */
function renderScrollHook(rowIds, renderedRowIds) {
  const { result } = renderHook(() => useScrollToRow(rowIds));
  const { listRef } = result.current;
  render(
    <FlatList
      ref={listRef}
      data={renderedRowIds}
      renderItem={() => null}
      getItemLayout={(_data, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
    />,
  );
  const scrollTo = jest.spyOn(listRef.current.getNativeScrollRef(), 'scrollTo').mockClear();
  return { scrollToRow: result.current.scrollToRow, scrollTo };
}

describe('useScrollToRow', () => {
  it('scrolls to a row of the list', () => {
    const { scrollToRow, scrollTo } = renderScrollHook(['first', 'second'], ['first', 'second']);

    act(() => scrollToRow('second'));

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('does not scroll to a row that the list has not received yet', () => {
    const { scrollToRow, scrollTo } = renderScrollHook(['first'], []);

    act(() => scrollToRow('first'));

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
