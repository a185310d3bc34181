import type { Endpoint } from '@guestlist/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/api-error';
import type { Answer, Call } from '../api/http';
import { useClient, useSession } from './client-context';

/** Reads something that is not part of the replica, and so needs a connection. Offline it fails, and says so. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  call: Call<E>,
  options: { enabled?: boolean; refetchInterval?: number | false } = {},
): UseQueryResult<Answer<E>, ApiError> {
  const client = useClient();
  const queryKey = [useSession().user?.id, endpoint.path, call];
  const queryFn = (): Promise<Answer<E>> => client.call(endpoint, call);
  return useQuery({ queryKey, queryFn, networkMode: 'always', retry: false, ...options });
}

/** Calls an endpoint on demand. When it succeeds, whatever `useEndpoint` has on screen is read again. */
export function useEndpointAction<E extends Endpoint>(endpoint: E): UseMutationResult<Answer<E>, ApiError, Call<E>> {
  const client = useClient();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (call: Call<E>) => client.call(endpoint, call),
    networkMode: 'always',
    onSuccess: () => void queries.invalidateQueries(),
  });
}
