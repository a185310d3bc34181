import { ApiUser, startTestServer, Uplink } from '@guestlist/server/testing';
import { setupLink } from '../../apps/server/src/core/links/links';

/** An event at home, and a laptop that has only its administrator so far. */
export async function startTwoServers() {
  const home = await startTestServer();
  const uplink = await Uplink.to(home.url);
  const laptop = await startTestServer();
  const paula = await home.signUp('Paula');
  const eventId = await paula.createEvent();
  const admin = await ApiUser.signUp(laptop.url, 'Vera', (await setupLink(laptop.services.db)).secret);
  async function stop() {
    await laptop.stop();
    uplink.close();
    await home.stop();
  }
  return { home, laptop, uplink, paula, admin, eventId, at: `/events/${eventId}`, stop };
}
