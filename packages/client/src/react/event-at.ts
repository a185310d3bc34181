import { countsOf, findOccasion, intentsAt, listAt } from '@guestlist/domain';
import type { ReplicaState } from '../replica/replica-state';
import type { EventSync } from '../sync/event-sync';

function stateAt(state: ReplicaState, occasionId: string): ReplicaState {
  // A restore may take the occasion away. Its screens then read the main one until they close.
  if (!state.list || !findOccasion(state.list.setup, occasionId)) return state;
  const list = listAt(state.list, occasionId);
  return { ...state, list, setup: list.setup, counts: countsOf(list) };
}

function openAt(event: EventSync, occasionId: string): EventSync {
  const shown = new WeakMap<ReplicaState, ReplicaState>();
  function show(state: ReplicaState): ReplicaState {
    const atOccasion = shown.get(state) ?? stateAt(state, occasionId);
    shown.set(state, atOccasion);
    return atOccasion;
  }
  const own: Pick<EventSync, 'state' | 'submit'> = {
    state: {
      ...event.state,
      getState: () => show(event.state.getState()),
      subscribe: (listener) => event.state.subscribe((state, before) => listener(show(state), show(before))),
    },
    submit: (intents) => event.submit(intentsAt(occasionId, intents)),
  };
  return new Proxy(event, { get: (whole, key): unknown => Reflect.get(key in own ? own : whole, key) });
}

const opened = new WeakMap<EventSync, Map<string, EventSync>>();

/** The same event, with one occasion's list, setup and counters as its state. What is submitted goes to that occasion. */
export function eventAt(event: EventSync, occasionId: string | undefined): EventSync {
  if (occasionId === undefined) return event;
  const byOccasion = opened.get(event) ?? new Map<string, EventSync>();
  const atOccasion = byOccasion.get(occasionId) ?? openAt(event, occasionId);
  opened.set(event, byOccasion.set(occasionId, atOccasion));
  return atOccasion;
}
