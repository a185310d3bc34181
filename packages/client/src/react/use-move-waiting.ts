import { listedIn, waitingIntents, type Party } from '@guestlist/domain';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { useAct, useNaming } from './acting';
import { useEvent } from './event-context';
import { useTexts } from './language';

/** Moves whole parties to the waiting list, or off it. It resolves to whether that was done. */
export function useMoveWaiting(): (parties: readonly Party[], waiting: boolean) => Promise<boolean> {
  const t = useTexts(waitingTexts);
  const { state } = useEvent();
  const act = useAct();
  const nameOf = useNaming();
  return async (chosen, waiting) => {
    const { list, version } = state.getState();
    const parties = chosen.flatMap(({ id }) => list?.party(id) ?? []).filter((each) => !each.waiting === waiting);
    if (parties.length === 0) return true;
    const who = nameOf(parties.flatMap(listedIn).map(({ id }) => id));
    return act(waitingIntents(parties, waiting, version), { done: t(waiting ? 'moved' : 'invited', { who }) });
  };
}
