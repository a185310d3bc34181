import { setTimeout as sleep } from 'node:timers/promises';
import { checkInIntents } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { ApiUser } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { ScratchPostgres } from '../../scripts/postgres';
import { Command } from '../support/command';
import { startDevice, until } from '../support/device';

const postgres = await ScratchPostgres.start();
const ports = [await freePort(), await freePort()];
const serve = (port: number) =>
  Command.serve({ DATABASE_URL: postgres.url, PORT: String(port), OPEN_SIGNUP: 'true', REQUESTS_PER_MINUTE: '100000' });
const servers = await Promise.all(ports.map(serve));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await postgres.stop();
});
const producer = await ApiUser.signUp(servers[0].url, 'Paula');
const through = (server: number, { grant }: ApiUser) => new ApiUser(servers[server % 2].url, grant);

async function openLive(user: ApiUser, eventId: string) {
  const client = await startDevice(user);
  onTestFinished(() => client.close());
  const event = client.event(eventId);
  event.watch();
  await until(event, (state) => state.complete && state.connection === 'live');
  return event;
}

test('of fifty simultaneous check-ins through two processes, one stands', async () => {
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Marina Costa');
  const answers = await Promise.all(Array.from({ length: 50 }, (_, n) => through(n, producer).checkIn(eventId, id)));
  expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, ...Array(49).fill(409)]);
  const { entries } = await producer.must('GET', `/events/${eventId}/attendance`);
  expect(entries.filter(({ stands }) => stands)).toHaveLength(1);
});

test('a killed process and a Postgres crash in mid-rush lose nothing, and the streams recover', async () => {
  const eventId = await producer.createEvent();
  const guests = generateGuests(6000, 1).map((party) => ({ ...party, companions: [] }));
  await producer.addGuests(eventId, guests);
  const queueing = guests.map(({ id }) => id);
  const rita = await producer.hire(eventId, 'Rita');
  const doors = await Promise.all([0, 1, 2, 3].map((n) => openLive(through(n, rita), eventId)));
  const admitted: string[] = [];

  async function checkIn(door: (typeof doors)[number]) {
    const id = queueing.pop()!;
    const submission = await door.submit(checkInIntents([door.state.getState().list!.person(id)!]));
    expect(submission.status).toBe('saved');
    admitted.push(id);
  }
  const everyoneAgrees = () =>
    Promise.all(
      doors.map((door) =>
        until(door, (now) => now.connection === 'live' && now.pending === 0 && now.counts.present === admitted.length),
      ),
    );
  await checkIn(doors[0]);
  await everyoneAgrees();
  expect((await through(1, producer).must('GET', `/events/${eventId}/devices`)).devices).toHaveLength(4);

  // An integration keeps no queue, so what it was told is all that stands between it and a loss.
  const acknowledged: string[] = [];
  const rush = { isOn: true };
  const rushing = Promise.all(
    doors.map(async (door, n) => {
      while (rush.isOn && queueing.length > 20) {
        await checkIn(door);
        const id = crypto.randomUUID();
        const party = { id, name: 'Ana', companions: [] };
        const adding = through(n, rita).apply(eventId, [{ kind: 'party.add', party, origin: 'walk_in' }]);
        if ((await adding.catch(() => []))[0]?.status === 'applied') acknowledged.push(id);
        await sleep(40);
      }
    }),
  );
  await sleep(700);
  await servers[1].stop('SIGKILL');
  await sleep(700);
  await postgres.restart();
  servers[1] = await serve(ports[1]);
  await sleep(700);
  rush.isOn = false;
  await rushing;
  await everyoneAgrees();

  const { entries } = await through(1, producer).must('GET', `/events/${eventId}/attendance`);
  expect(entries.map(({ personId }) => personId).sort()).toEqual(admitted.toSorted());
  const listed = new Set((await producer.guests(eventId)).map(({ id }) => id));
  expect(acknowledged.length).toBeGreaterThan(0);
  expect(acknowledged.filter((id) => !listed.has(id))).toEqual([]);
  for (const door of doors) {
    await checkIn(door);
    await everyoneAgrees();
  }
});
