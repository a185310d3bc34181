import { useEvent, useEventState } from '@guestlist/client/react';
import { entrancesOf, presentEntranceName } from '@guestlist/domain';
import { remember, usePreferences } from '../shell/connection';

interface Entrances {
  entrances: string[];
  /** The one that this phone is at. */
  entrance: string | undefined;
  pick: (entrance: string) => void;
}

export function useEntrance(): Entrances {
  const { eventId } = useEvent();
  const setup = useEventState((state) => state.setup) ?? {};
  const entrances = entrancesOf(setup);
  const picked = usePreferences((preferences) => preferences.entrances);
  return {
    entrances,
    entrance: entrances.find((name) => name === presentEntranceName(setup, picked?.[eventId])),
    pick: (entrance) => remember({ entrances: { ...picked, [eventId]: entrance } }),
  };
}
