import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectionChanged, selectionSet } from '../context/selectionSlice';

const idsOf = (leaks) => leaks.map((leak) => leak.id);

/** Which of the listed leaks are ticked. One that leaves the list, because a colleague took it, no longer counts. */
export function useSelection(leaks, loadMore) {
  const dispatch = useDispatch();
  const ticked = useSelector((state) => state.selection);
  const selected = useMemo(() => {
    const ids = new Set(ticked);
    return leaks.filter((leak) => ids.has(leak.id));
  }, [leaks, ticked]);
  const select = (some) => dispatch(selectionChanged({ ids: idsOf(some), selected: true }));

  return {
    selected,
    clear: () => dispatch(selectionSet([])),
    /** All means the pages not loaded yet too. */
    async selectAll() {
      select(leaks);
      for (let more = Boolean(loadMore); more;) {
        const { data, hasNextPage, isError } = await loadMore();
        select(data.pages.at(-1).items);
        more = hasNextPage && !isError;
      }
    },
  };
}

/** One checkbox that stands for these leaks. Each follows the selection itself, so a tick redraws no other row. */
export function useTick(leaks) {
  const dispatch = useDispatch();
  const checked = useSelector((state) => leaks.every((leak) => state.selection.includes(leak.id)));
  return { checked, onPress: () => dispatch(selectionChanged({ ids: idsOf(leaks), selected: !checked })) };
}
