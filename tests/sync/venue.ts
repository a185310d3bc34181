import { noticeText } from '@guestlist/client';
import { checkInIntents, type Intent, type NewParty, type Role } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { afterAll, expect, onTestFinished } from 'vitest';
import type { App } from '../simulation/world/device';
import { openWorldDatabase } from '../simulation/world/virtual-server';
import { World } from '../simulation/world/world';

const database = await openWorldDatabase();
afterAll(() => database.close());

export const noticesOf = ({ state }: App): string[] =>
  state.notices.map((notice) => noticeText(notice, state.setup, 'en'));

/** An event that starts at 19:00 with `size` guests, on the real server code in virtual time. */
export async function openVenue(size = 60) {
  const guests: NewParty[] = generateGuests(size * 3, 7)
    .slice(0, size)
    .map((party, index) => ({ ...party, companions: index === 0 ? [{ id: SEAT }] : [] }));
  const world = await World.create(database, 1, guests);
  onTestFinished(() => world.server.close());
  const { timeline } = world;

  async function submit(app: App, intents: Intent[]) {
    expect((await timeline.wait(app.submit(intents))).status).toBe('saved');
  }

  return {
    world,
    timeline,
    guests,
    ids: guests.map(({ id }) => id),
    pass: (ms = 2000) => timeline.pass(ms),
    counts: () => world.ask('GET', '/counts'),
    entries: async () => (await world.ask('GET', '/attendance')).entries,
    submit,

    checkIn: async (app: App, ...personIds: string[]) => {
      for (const id of personIds) await submit(app, checkInIntents([app.state.list!.person(id)!]));
    },

    /** Someone new on a device of their own, with the list loaded and live. */
    staff: async (name: string, role: Role | 'door' = 'receptionist', clockError = 0) => {
      const user = await world.hire(name, role);
      const device = Object.assign(world.newDevice(), { clockError });
      const app = await device.launch(await world.signIn(user));
      await timeline.pass(1000);
      expect(app.state).toMatchObject({ complete: true, connection: 'live' });
      return { user, device, wire: device.wire, app };
    },
  };
}

/** The first guest's unnamed companion. */
export const SEAT = '00000000-0000-4000-8000-000000000001';
