import { compareText, fold, readPendingRsvp, type Obstacle } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useCallback } from 'react';
import { useEventState, useFromList } from '../event-context';
import { useTexts } from '../language';
import { useEndpoint } from '../use-endpoint';
import { LONG_WORK_MS, useEventParams } from './use-rsvp-status';

/** The server walks the whole list to answer, so a longer list is asked about less often. */
const REFRESH = { leastMs: 3000, msPerPerson: 2 };

export interface LeftOutGroup {
  reason: Obstacle;
  heading: string;
  partyIds: string[];
}

/** Everyone who has yet to answer is counted in `summary` as due a message, or is in one of the `groups`. */
export function usePendingGuests(): { summary: string; groups: LeftOutGroup[] } | undefined {
  const t = useTexts(rsvpTexts);
  const refetchInterval = useEventState(({ counts }) => Math.max(REFRESH.leastMs, counts.total * REFRESH.msPerPerson));
  const call = { params: useEventParams(), timeoutMs: LONG_WORK_MS };
  const { data, isError } = useEndpoint(readPendingRsvp, call, { refetchInterval });
  if (!data || isError) return undefined;
  const { due, leftOut } = data;
  return {
    summary: due.invitation + due.reminder + leftOut.length > 0 ? t('pending.due', due) : t('pending.nobody'),
    groups: leftOut.map(({ reason, partyIds }) => ({
      reason,
      partyIds,
      heading: t('pending.notDue', { count: partyIds.length, reason: t(`obstacle.${reason}`) }),
    })),
  };
}

/** From A to Z. */
export function useGuestNames(partyIds: readonly string[]): string[] {
  return useFromList(
    useCallback(
      (list) =>
        partyIds
          .flatMap((id) => list.party(id) ?? [])
          .map(({ name }) => ({ name, order: fold(name) }))
          .sort((a, b) => compareText(a.order, b.order))
          .map(({ name }) => name),
      [partyIds],
    ),
  );
}
