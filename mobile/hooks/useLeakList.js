import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { leakQueries } from '../context/leakQueries';
import { uniqueById } from '../utils/leakLists';
import { asExpected } from '../utils/pendingWork';
import { useLeakChanges, usePagedData } from './useServerData';

/** A list of leaks that keeps itself current, with the user's queued writes applied. No filter, no list. */
export function useLeakList(filter) {
  const query = leakQueries.useLeakListInfiniteQuery(filter ?? skipToken);
  const list = usePagedData(query, useLeakChanges());
  const { rows, writtenAt } = useSelector((state) => state.latestLeaks);
  const queue = useSelector((state) => state.unsent.queue);
  const status = filter?.status;
  const isNarrowed = Boolean(filter?.q || filter?.crew || filter?.building_id);
  const fetchedAt = query.fulfilledTimeStamp;

  const data = useMemo(() => {
    if (!list.data) return undefined;
    const statuses = status?.split(',');
    const isListed = (id) => list.data.some((leak) => leak.id === id);
    // What this user has just sent shows at once, even if the signal goes before the list is fetched again.
    const justSent = Object.keys(isNarrowed ? {} : writtenAt).filter(
      (id) => writtenAt[id] > fetchedAt && rows[id] && !isListed(id),
    );
    return uniqueById([...justSent.reverse().map((id) => rows[id]), ...list.data])
      .map((leak) => asExpected(leak, rows, queue))
      .filter((leak) => !statuses || statuses.includes(leak.confirmed_status ?? leak.status));
  }, [list.data, rows, writtenAt, queue, status, isNarrowed, fetchedAt]);

  return { ...list, data };
}
