import { useImperativeHandle, useRef } from 'react';

/**
 * FlashList's props for a list that is mounted afresh for each number of `columns`, and returns to
 * the item that was at its top. Left mounted, it would keep the widths of one column in a grid.
 * @param {import('react').Ref<object>} [ref] Also gets the list.
 */
export function useKeptPlace(columns, ref) {
  const list = useRef(null);
  const topIndex = useRef(0);
  const returned = useRef(null);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each number of columns has its own list
  useImperativeHandle(ref, () => list.current, [columns]);

  // The top row counts until half of it has gone.
  function noteTop({ nativeEvent: { contentOffset } }) {
    // Until a new list has returned, what scrolls is itself, or the old one coming to rest.
    if (returned.current !== list.current) return;
    const index = list.current?.getFirstVisibleIndex();
    const row = index >= 0 && list.current.getLayout(index);
    if (!row) return;
    const gone = contentOffset.y - list.current.getFirstItemOffset() - row.y;
    topIndex.current = gone > row.height / 2 ? index + columns : index;
  }

  async function returnToPlace() {
    const loaded = list.current;
    if (topIndex.current > 0) await loaded?.scrollToIndex({ index: topIndex.current });
    if (loaded === list.current) returned.current = loaded;
  }

  return {
    ref: list,
    numColumns: columns,
    onScroll: noteTop,
    onLoad: returnToPlace,
  };
}
