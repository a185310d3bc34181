import { useClient } from '@guestlist/client/react';
import { findGuests, type EventSummary } from '@guestlist/domain';
import { useEffect } from 'react';
import { useDrawnAhead } from '../door/door-screens';
import { usePreferences } from '../shell/connection';

/** Reads the list last used from the device's storage while the user is still choosing: it is the likely choice. */
export function useReadAhead(events: readonly EventSummary[] | undefined): void {
  const client = useClient();
  const eventId = usePreferences(({ lastEventId }) => events?.find(({ id }) => id === lastEventId)?.id);
  const event = eventId === undefined ? undefined : client.event(eventId);
  useDrawnAhead(event);
  useEffect(() => {
    void event?.opened.then(() => {
      const { list } = event.state.getState();
      return list && findGuests(list, {}).rowAt(0);
    });
  }, [event]);
}
