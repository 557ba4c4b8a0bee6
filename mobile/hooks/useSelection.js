import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectionChanged, selectionSet } from '../context/selectionSlice';

const idsOf = (leaks) => leaks.map((leak) => leak.id);

/** Which of the listed leaks are ticked. One that leaves the list, because a colleague took it, no longer counts. */
export function useSelection(leaks, loadMore) {
  const dispatch = useDispatch();
  const ticked = useSelector((state) => state.selection);
  const ids = useMemo(() => new Set(ticked), [ticked]);
  const selected = useMemo(() => leaks.filter((leak) => ids.has(leak.id)), [leaks, ids]);
  const select = useCallback(
    (some, on) => dispatch(selectionChanged({ ids: idsOf(some), selected: on })),
    [dispatch],
  );

  return {
    ids,
    selected,
    select,
    keepOnly: (some) => dispatch(selectionSet(idsOf(some))),
    /** All means the pages not loaded yet too. */
    async selectAll() {
      select(leaks, true);
      for (let more = Boolean(loadMore); more;) {
        const { data, hasNextPage, isError } = await loadMore();
        select(data.pages.at(-1).items, true);
        more = hasNextPage && !isError;
      }
    },
  };
}
