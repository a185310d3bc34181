import { useEvent, useEventState } from '@guestlist/client/react';
import { entrancesOf } from '@guestlist/domain';
import { remember, usePreferences } from '../shell/connection';

interface Entrances {
  entrances: string[];
  /** The one that this phone is at. If the producer renames it, it has to be picked again. */
  entrance: string | undefined;
  pick: (entrance: string) => void;
}

export function useEntrance(): Entrances {
  const { eventId } = useEvent();
  const entrances = entrancesOf(useEventState((state) => state.setup) ?? {});
  const picked = usePreferences((preferences) => preferences.entrances);
  return {
    entrances,
    entrance: entrances.find((name) => name === picked?.[eventId]),
    pick: (entrance) => remember({ entrances: { ...picked, [eventId]: entrance } }),
  };
}
