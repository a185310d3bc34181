import { useEndpoint, useEndpointAction, useEvent, useEventState } from '@guestlist/client/react';
import { enableHostLinks, listHostLinks, type Link } from '@guestlist/domain';
import { useDebouncedValue } from '@mantine/hooks';
import { useEffect } from 'react';

const QUIET_MS = 1000;

export interface HostLinks {
  /** By host id. Missing until the server has answered. */
  links?: Record<string, Link>;
  editedAt?: Record<string, number>;
  problem?: string;
  make: (hostIds: string[]) => void;
}

export function useHostLinks(): HostLinks {
  const event = useEvent();
  const params = { eventId: event.eventId };
  const { data, error, refetch } = useEndpoint(listHostLinks, { params });
  const enable = useEndpointAction(enableHostLinks);
  // Any change may be a host's, and so move their last edit.
  const [version] = useDebouncedValue(
    useEventState((state) => state.version),
    QUIET_MS,
  );
  useEffect(() => {
    if (version > 0) void refetch({ cancelRefetch: false });
  }, [version, refetch]);
  return {
    ...data,
    problem: (enable.error ?? error)?.message,
    make(hostIds) {
      // The server must have a host before it can make their link.
      if (hostIds.length > 0) void event.sync().then(() => enable.mutate({ params, body: { hostIds } }));
    },
  };
}
