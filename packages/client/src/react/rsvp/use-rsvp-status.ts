import {
  askedParty,
  cancelRsvp,
  endRsvpRehearsal,
  readRsvpStatus,
  retryRsvp,
  rsvpTalliesOf,
  type AskedParty,
  type EventList,
  type FailedMessage,
  type RsvpCounts,
  type RsvpStatus,
  type SendProgress,
  type SendWay,
} from '@guestlist/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiError } from '../../api/api-error';
import { useEvent, useFromList } from '../event-context';
import { useEndpoint, useEndpointAction } from '../use-endpoint';

const REFRESH_MS = 2000;
/** Queueing, retrying or clearing a very long list takes a while. */
export const LONG_WORK_MS = 180_000;

export function useEventParams(): { eventId: string } {
  return { eventId: useEvent().eventId };
}

export function useRsvpStatus(): UseQueryResult<RsvpStatus, ApiError> {
  return useEndpoint(readRsvpStatus, { params: useEventParams() }, { refetchInterval: REFRESH_MS });
}

/** From the list on this device, so live and there offline. When `rehearsing`, the screen must say so. */
export function useRsvpCounts(): { counts: RsvpCounts; rehearsing: boolean } {
  const { rehearsed, peopleInRehearsal } = useFromList(rsvpTalliesOf);
  return { counts: rehearsed, rehearsing: peopleInRehearsal > 0 };
}

export function useRsvpParty(partyId: string | undefined): AskedParty | undefined {
  const find = useCallback(
    (list: EventList) => {
      const party = list.partyOf(partyId ?? '');
      return party && askedParty(list.setup, party);
    },
    [partyId],
  );
  return useFromList(find);
}

export interface RsvpControls {
  /** With no id, resumes and retries every failure. */
  retry: (messageId?: string) => void;
  /** Sends again all whose outcome is unknown. */
  resendUnknown: () => void;
  dropQueue: () => void;
  endRehearsal: () => void;
  isBusy: boolean;
  problem?: string;
}

export function useRsvpControls(channel?: SendWay): RsvpControls {
  const call = { params: useEventParams(), timeoutMs: LONG_WORK_MS };
  const retrying = useEndpointAction(retryRsvp);
  const dropping = useEndpointAction(cancelRsvp);
  const ending = useEndpointAction(endRsvpRehearsal);
  return {
    retry: (messageId) => retrying.mutate({ ...call, body: { channel, messageId } }),
    resendUnknown: () => retrying.mutate({ ...call, body: { channel, unknown: true } }),
    dropQueue: () => dropping.mutate({ ...call, query: { channel } }),
    endRehearsal: () => ending.mutate(call),
    isBusy: retrying.isPending || dropping.isPending || ending.isPending,
    problem: (retrying.error ?? dropping.error ?? ending.error)?.message,
  };
}

/** It may have been delivered, so `retry()` with no id leaves it alone. */
export function mayHaveArrived({ problem }: FailedMessage): boolean {
  return problem === 'unknown_outcome';
}

/** Whether `retry()` with no id has anything to do. */
export function canRetry({ pausedFor, failures }: SendProgress): boolean {
  const hasFailures = failures.some((message) => !mayHaveArrived(message) && message.problem !== 'stopped');
  return pausedFor !== undefined || hasFailures;
}
