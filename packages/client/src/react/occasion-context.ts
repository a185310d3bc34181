import { findOccasion, occasionsOf, type ScheduledOccasion } from '@guestlist/domain';
import { createContext, createElement, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { EventSync } from '../sync/event-sync';
import { eventAt } from './event-at';
import { EventContext, useEvent, useEventState } from './event-context';

const WholeEventContext = createContext<EventSync | undefined>(undefined);

/** The event at its main occasion, below an `OccasionProvider` too. */
export function useWholeEvent(): EventSync {
  const event = useEvent();
  return useContext(WholeEventContext) ?? event;
}

/**
 * Below it, every hook sees the list at this occasion as if the event had no other, and changes go to that occasion. No
 * id means the main occasion, and so does the id of one that is deleted or for information only.
 */
export function OccasionProvider({
  occasionId,
  children,
}: {
  occasionId?: string;
  children?: ReactNode;
}): ReactElement {
  const whole = useWholeEvent();
  const shownId = useStore(whole.state, ({ setup }) => {
    const occasion = setup && findOccasion(setup, occasionId);
    return occasion && !occasion.deleted && !occasion.informationOnly ? occasion.id : undefined;
  });
  // The key drops what screens hold of one occasion, such as a selection, when another is chosen.
  const shown = createElement(EventContext, { value: eventAt(whole, shownId), key: shownId }, children);
  return createElement(WholeEventContext, { value: whole }, shown);
}

/** The event's occasions in order of time, and the id of the one shown here. The main one has no id. */
export function useOccasions(): { occasions: ScheduledOccasion[]; shownId: string | undefined } {
  const setup = useStore(useWholeEvent().state, (state) => state.setup);
  const occasions = useMemo(() => (setup ? occasionsOf(setup) : []), [setup]);
  return { occasions, shownId: useEventState((state) => state.setup?.occasionId) };
}
