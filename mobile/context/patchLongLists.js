import { isLong, isNarrowed, withChanged } from '../utils/leakLists';
import { leakQueries } from './leakQueries';

const { selectCachedArgsForQuery, updateQueryData } = leakQueries.util;

/** Middleware that writes changed leaks into the long lists, which saves fetching each of their pages again. */
export const patchLongLists = (store) => (next) => (action) => {
  const before = store.getState().latestLeaks.rows;
  const result = next(action);
  const state = store.getState();
  const { rows } = state.latestLeaks;
  if (rows === before) return result;

  const changed = Object.values(rows).filter((leak) => leak !== before[leak.id]);
  for (const filter of selectCachedArgsForQuery(state, 'leakList')) {
    const { data } = leakQueries.endpoints.leakList.select(filter)(state);
    // Only the server knows what matches a narrowed list.
    if (!isLong(data?.pages) || isNarrowed(filter)) continue;
    const pages = withChanged(data.pages, changed, filter.status);
    store.dispatch(updateQueryData('leakList', filter, () => ({ ...data, pages })));
  }
  return result;
};
