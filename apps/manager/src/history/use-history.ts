import type { ApiError } from '@guestlist/client';
import { useClient, useEvent, useEventState } from '@guestlist/client/react';
import { readHistory, type HistoryScope, type OutputOf } from '@guestlist/domain';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

type Page = OutputOf<typeof readHistory.response>;

/** A busy door changes the list many times a second. */
const FOLLOW_AFTER_MS = 400;

/** Pages of history. It follows the list until older pages are asked for, and then holds still to be read. */
export function useHistory(
  scope: HistoryScope,
  personId?: string,
): UseInfiniteQueryResult<InfiniteData<Page>, ApiError> {
  const client = useClient();
  const { eventId, user } = useEvent();
  const version = useEventState((state) => state.version);
  const history = useInfiniteQuery<Page, ApiError, InfiniteData<Page>, unknown[], string | undefined>({
    queryKey: [user.id, readHistory.path, eventId, scope, personId],
    queryFn: ({ pageParam: before }) =>
      client.call(readHistory, { params: { eventId }, query: { scope, personId, before } }),
    initialPageParam: undefined,
    getNextPageParam: ({ next }) => next,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  const { data, refetch, isFetching, isError } = history;
  const [first, ...older] = data?.pages ?? [];
  const isBehind = first !== undefined && first.version < version && older.length === 0 && !isFetching && !isError;
  useEffect(() => {
    if (!isBehind) return undefined;
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), FOLLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isBehind, refetch]);
  return history;
}
