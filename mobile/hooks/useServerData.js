import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { itemsOf, uniqueById } from '../utils/leakLists';

export const useOnline = () => useSelector((state) => state.connection.online);

/** Counts the times that any leak has changed. */
export const useLeakChanges = () => useSelector((state) => state.latestLeaks.changes);

/** A query as pages take it. While in view it is fetched again after a reconnection, and whenever `revision` changes. */
export function useServerData(query, revision) {
  const { currentData, error, isFetching, isUninitialized, refetch } = query;
  const wanted = `${useSelector((state) => state.connection.reconnections)}/${revision}`;
  const fetched = useRef(wanted);

  useFocusEffect(
    useCallback(() => {
      if (isFetching || isUninitialized || fetched.current === wanted) return;
      fetched.current = wanted;
      refetch();
    }, [isFetching, isUninitialized, wanted, refetch]),
  );

  return { data: error?.status === 404 ? undefined : currentData, error, isFetching, refresh: refetch };
}

/** The same for a paged list: `data` is the items of every page so far. */
export function usePagedData(query, revision) {
  const { data, ...rest } = useServerData(query, revision);
  const { hasNextPage, isFetching, fetchNextPage } = query;
  return {
    ...rest,
    data: useMemo(() => data && uniqueById(itemsOf(data.pages)), [data]),
    firstPage: data?.pages[0],
    hasMore: hasNextPage,
    loadMore: hasNextPage && !isFetching && !rest.error ? fetchNextPage : undefined,
  };
}

/** Whether a form may take its first values from these queries: they have data, and no newer is on its way. */
export function useLoaded(queries) {
  const [wereCurrent, setWereCurrent] = useState(false);
  if (!wereCurrent && queries.every((query) => query.data && !query.isFetching)) setWereCurrent(true);
  return wereCurrent && queries.every((query) => query.data);
}

/** Turns an endpoint into a function that always asks the server, and resolves to its reply. */
export function useCall(endpoint) {
  const dispatch = useDispatch();
  return (argument) =>
    dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true, track: false })).unwrap();
}
