import { useImperativeHandle, useRef } from 'react';

/**
 * FlashList's props for a list that is mounted afresh for each number of `columns`, and returns to
 * the item that was at its top. Left mounted, it would keep the widths of one column in a grid.
 * @param {import('react').Ref<object>} [ref] Also gets the list.
 */
export function useKeptPlace(columns, ref) {
  const list = useRef(null);
  const topIndex = useRef(0);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each number of columns has its own list
  useImperativeHandle(ref, () => list.current, [columns]);
  return {
    ref: list,
    numColumns: columns,
    onScroll: () => void (topIndex.current = list.current?.getFirstVisibleIndex()),
    onLoad: () => topIndex.current > 0 && list.current?.scrollToIndex({ index: topIndex.current }),
  };
}
