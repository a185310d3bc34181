import { Client } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';
import { checkInIntents } from '@guestlist/domain';

/** What a test can do in a tab that runs the real client on the browser's own storage. */
export interface Tab {
  client: Client;
  checkIn(eventId: string, personId: string): Promise<unknown>;
}

const client = new Client({ platform: browserPlatform(), serverUrl: location.origin, language: () => 'en' });
const tab: Tab = {
  client,
  checkIn(eventId, personId) {
    const event = client.event(eventId);
    return event.submit(checkInIntents([event.state.getState().list!.person(personId)!]));
  },
};
Object.assign(window, { tab });
