import { randomUUID } from 'node:crypto';
import { closeStatementIntents, EventList, changedParties, type Link } from '@guestlist/domain';
import { ApiUser, startTestServer } from '@guestlist/server/testing';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';
import { tableNames } from '../../apps/server/src/base/database/own-tables';
import { RELEASE } from '../../apps/server/src/base/release';
import { setupLink } from '../../apps/server/src/core/links/links';
import { startTwoServers } from './two-servers';

const HOUR = 3_600_000;
const { home, laptop, uplink, paula, admin, stop } = await startTwoServers();
afterAll(stop);
afterEach(() => void Object.assign(uplink, { isUp: true, losesAnswerTo: () => false, rewrite: (text) => text }));

const soon = (read) => expect.poll(read, { timeout: 30_000, interval: 200 });

async function joinDoor(url, eventId, displayName) {
  const { link } = await paula.must('GET', `/events/${eventId}/links/door`);
  return new ApiUser(url, await new ApiUser(url).must('POST', '/links/join', { secret: link.secret, displayName }));
}

async function takeToVenue(maker = async () => paula) {
  const eventId = await paula.createEvent();
  const at = `/events/${eventId}`;
  const guests = [];
  for (const name of ['Lia', 'Rui', 'Bia'])
    guests.push(await paula.addGuest(eventId, `${name} ${eventId.slice(0, 8)}`));
  const producer = await maker(eventId);
  const link = await producer.must<Link>('PUT', `${at}/links/venue`);
  await admin.must('POST', '/venue/events', { url: uplink.through(link.url) });
  const standing = async () => (await admin.must('GET', `${at}/venue`)).onLaptop;
  const cut = async () => {
    uplink.isUp = false;
    await soon(standing).toMatchObject({ problem: 'unreachable' });
  };
  const mend = async () => {
    uplink.isUp = true;
    await soon(standing).toEqual({ home: expect.any(String), caughtUpAt: expect.any(Number), waiting: 0 });
  };
  return {
    eventId,
    at,
    guests,
    producer,
    link,
    standing,
    cut,
    mend,
    door: await joinDoor(laptop.url, eventId, 'Davi'),
  };
}

async function everythingOnLaptop() {
  const { db } = laptop.services;
  const tables = [];
  for (const name of await tableNames(db)) tables.push((await sql`select * from ${sql.id(name)}`.execute(db)).rows);
  return JSON.stringify(tables);
}

const seat = async (user, eventId, { id }, table) => {
  const { version: seenVersion } = await user.must('GET', `/events/${eventId}/guests`);
  return user.apply(eventId, [{ kind: 'people.edit', personIds: [id], changes: { table }, seenVersion }]);
};

test('a night apart comes home once, with its authors, entrances and times, and Finish leaves nothing behind', async () => {
  const { eventId, at, guests, door, standing, cut, mend } = await takeToVenue();
  const [lia, rui, bia] = guests;
  await cut();
  await door.checkIn(eventId, lia.id, { entrance: 'Jardim' });
  await paula.checkIn(eventId, lia.id);
  await seat(admin, eventId, rui, '1');
  await seat(paula, eventId, rui, '2');
  await paula.checkIn(eventId, bia.id);
  await admin.apply(eventId, [{ kind: 'people.delete', personIds: [bia.id] }]);
  const { entries } = await door.must('GET', `${at}/attendance`);
  expect(await standing()).toMatchObject({ waiting: 3 });
  expect((await admin.send('POST', `${at}/venue/finish`)).body.code).toBe('unreachable');

  let answersToLose = 1;
  uplink.losesAnswerTo = (path) => path === '/venue/operations' && answersToLose-- > 0;
  await mend();
  for (const side of [paula, admin]) {
    expect((await side.must('GET', `${at}/attendance`)).entries).toMatchObject([
      { ...entries[0], by: 'Davi', entrance: 'Jardim', stands: true },
      { personId: lia.id, by: 'Paula', stands: false },
      { personId: bia.id, stands: true },
    ]);
    expect(await side.must('GET', `${at}/counts`)).toMatchObject({ total: 3, present: 2 });
    expect((await side.guests(eventId)).find(({ id }) => id === rui.id).table).toBe('2');
    expect((await side.must('GET', `${at}/venue`)).setbacks).toMatchObject([
      { by: 'Vera', outcome: { remarks: [{ code: 'superseded', by: 'Paula' }] } },
      { by: 'Vera', outcome: { refusal: { code: 'has_attended' } } },
    ]);
  }
  expect((await paula.must('GET', `${at}/report`)).caveats).toHaveLength(1);

  const { receipt } = await door.must('GET', `${at}/guests`);
  await admin.must('POST', `${at}/venue/finish`);
  expect((await paula.must('GET', `${at}/report`)).caveats).toEqual([]);
  expect((await door.send('GET', `${at}/guests`)).status).toBe(404);
  expect(await everythingOnLaptop()).not.toContain(lia.name);

  const late = { kind: 'attendance', action: 'in', personId: rui.id, deviceOpId: randomUUID(), at: Date.now() };
  await door.must('POST', '/hand-ins', { secret: receipt, operations: [late] });
  await soon(() => paula.must('GET', `${at}/hand-ins`)).toMatchObject({
    handIns: [{ displayName: 'Davi', checkIns: 1 }],
  });
});

test('a statement closed at the venue is amended at home only by what its closer had not seen', async () => {
  const { eventId, at, guests, door, cut, mend } = await takeToVenue();
  await cut();
  const contract = { currency: 'BRL', heads: 0, headCents: 100, extraCents: 100, staffCents: 0 };
  expect(await admin.apply(eventId, [{ kind: 'contract.edit', contract }])).toMatchObject([{ status: 'applied' }]);
  await door.checkIn(eventId, guests[0].id);
  await paula.checkIn(eventId, guests[1].id);
  const seen = await admin.must('GET', `${at}/guests`);
  const list = new EventList(seen.setup);
  list.put(changedParties(seen));
  await door.checkIn(eventId, guests[2].id);
  await admin.apply(eventId, closeStatementIntents(list, seen.version));
  await mend();
  for (const side of [paula, admin]) {
    const { statement } = await side.must('GET', `${at}/report`);
    expect(statement.amendment.people.map(({ id }) => id)).toEqual([guests[1].id, guests[2].id]);
  }
});

test("megabytes of work go home without meeting a link's rate limit", async () => {
  const { eventId, guests, cut, mend } = await takeToVenue();
  await cut();
  const edit = { kind: 'people.edit', personIds: [guests[0].id], changes: { notes: 'x'.repeat(5000) }, seenVersion: 0 };
  await admin.apply(eventId, Array(150).fill(edit));
  await admin.apply(eventId, Array(150).fill(edit));
  let wasSlowed = false;
  uplink.rewrite = (text) => ((wasSlowed ||= text.includes('too_fast')), text);
  await mend();
  expect(wasSlowed).toBe(false);
});

test('a companion added and admitted at the venue counts, though home had deleted their guest', async () => {
  const { eventId, at, guests, door, cut, mend } = await takeToVenue();
  const [guestId, id] = [guests[0].id, randomUUID()];
  await cut();
  await paula.apply(eventId, [{ kind: 'people.delete', personIds: [guestId] }]);
  await admin.apply(eventId, [{ kind: 'companion.add', guestId, companion: { id, name: 'Noa' }, origin: 'list' }]);
  await door.checkIn(eventId, id);
  await mend();
  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ total: 4, present: 1 });
});

test('a revoked link takes the event off the laptop, and its unsent work is handed in with its rights', async () => {
  const { eventId, at, door, cut } = await takeToVenue();
  await cut();
  const added = await admin.addGuest(eventId, 'Tia Nova');
  await door.checkIn(eventId, added.id);
  await paula.must('DELETE', `${at}/links/venue`);
  uplink.isUp = true;
  await soon(async () => (await paula.must('GET', `${at}/devices`)).devices[0].state).toBe('ended_shift');
  expect(await everythingOnLaptop()).not.toContain('Tia Nova');
  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ total: 3, present: 0 });
  for (const { userId, upTo } of (await paula.must('GET', `${at}/hand-ins`)).handIns) {
    await paula.must('POST', `${at}/hand-ins/${userId}`, { decision: 'accept', upTo });
  }
  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ total: 4, present: 1 });
});

test("the link is its maker's alone, and ends with their place on the event", async () => {
  const { eventId, at, guests, producer, cut } = await takeToVenue((id) => paula.hire(id, 'Caio', 'producer'));
  expect((await paula.must('GET', `${at}/venue`)).atHome).toEqual({ madeBy: 'Caio', onOtherRelease: [] });
  expect((await paula.send('PUT', `${at}/links/venue`)).body.code).toBe('anothers_link');
  await cut();
  await admin.apply(eventId, [{ kind: 'people.delete', personIds: [guests[0].id] }]);
  await paula.must('DELETE', `${at}/staff/${producer.id}`);
  uplink.isUp = true;
  await soon(async () => (await paula.must('GET', `${at}/hand-ins`)).handIns).toHaveLength(1);
  const decision = { decision: 'accept', upTo: 1_000_000 };
  expect(await paula.must('POST', `${at}/hand-ins/${admin.id}`, decision)).toMatchObject({ applied: 0, refused: 1 });
});

test('pictures, an erasure, a revoked door link and a deletion each reach the laptop', async () => {
  const { eventId, at, door, mend } = await takeToVenue();
  const png = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const picture = await paula.must<{ id: string }>('POST', `${at}/pictures?use=cover`, png);
  await paula.apply(eventId, [{ kind: 'event.edit', changes: { look: { coverId: picture.id } } }]);
  const bytesAt = async (user) => Buffer.from(await (await user.fetch('GET', `/pictures/${picture.id}`)).arrayBuffer());
  await soon(() => bytesAt(admin)).toEqual(await bytesAt(paula));

  const added = await admin.addGuest(eventId, 'Zuleica Segredo');
  await mend();
  await paula.must('POST', `${at}/people/${added.id}/erasure`);
  await soon(everythingOnLaptop).not.toContain('Zuleica');
  await paula.must('DELETE', `${at}/links/door`);
  await soon(async () => (await door.send('GET', `${at}/counts`)).status).toBe(404);
  await paula.must('POST', `${at}/erasure`);
  await soon(everythingOnLaptop).not.toContain(` ${eventId.slice(0, 8)}`);
  await paula.must('DELETE', at);
  await soon(async () => (await admin.send('GET', `${at}/counts`)).status).toBe(404);
});

test('servers on different releases say so, and keep their work', async () => {
  const { eventId, at, guests, door, standing, mend } = await takeToVenue();
  uplink.rewrite = (text) => text.replace(RELEASE, '9.0.0');
  await soon(standing).toMatchObject({ problem: 'other_release' });
  await door.checkIn(eventId, guests[0].id);
  await soon(async () => (await paula.must('GET', `${at}/devices`)).devices[0].waiting).toBe(1);
  expect((await paula.must('GET', `${at}/venue`)).atHome.onOtherRelease).toHaveLength(1);
  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ present: 0 });
  uplink.rewrite = (text) => text;
  await mend();
  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ present: 1 });
});

test('what stays at home, and a wrong link, are refused in plain words', async () => {
  const { eventId, at, link } = await takeToVenue();
  const routes = [
    `POST ${at}/imports`,
    'POST /rsvp/send',
    `PUT ${at}/links/client`,
    `PUT ${at}/links/venue`,
    `POST ${at}/erasure`,
    `DELETE ${at}`,
  ];
  for (const route of routes) {
    expect((await admin.send(...route.split(' '), { eventId })).body, route).toMatchObject({
      code: 'stays_at_home',
      message: expect.stringContaining('main server'),
    });
  }
  const paste = async (url) => (await admin.send('POST', '/venue/events', { url })).body.code;
  expect(await paste(`${home.url}/app/join#${link.secret}`)).toBe('not_a_venue_link');
  expect(await paste(link.url.slice(0, -1))).toBe('unknown_link');
  const own = await admin.must('PUT', `/events/${await admin.createEvent()}/links/venue`);
  expect(await paste(own.url)).toBe('event_is_here');
});

test("a producer's code signs one phone in", async () => {
  const { at } = await takeToVenue();
  const { secret } = await admin.must('POST', `${at}/venue/producer-links`);
  const join = () => laptop.nobody.send('POST', '/links/join', { secret, displayName: 'Paula' });
  const phone = new ApiUser(laptop.url, (await join()).body);
  expect(await phone.must('GET', `${at}/guests`)).toMatchObject({ role: 'producer' });
  expect((await join()).status).toBe(404);
  expect((await paula.send('POST', `${at}/venue/producer-links`)).body.code).toBe('not_on_laptop');
});

test('with VENUE_LINK and a clock that is an hour wrong, or goes wrong later, door times are true', async () => {
  const eventId = await paula.createEvent();
  const [lia, rui] = [await paula.addGuest(eventId, 'Lia'), await paula.addGuest(eventId, 'Rui')];
  const { url } = await paula.must('PUT', `/events/${eventId}/links/venue`);
  let error = -HOUR;
  const second = await startTestServer({ VENUE_LINK: uplink.through(url) }, { now: () => Date.now() + error });
  try {
    const vera = await ApiUser.signUp(second.url, 'Vera', (await setupLink(second.services.db)).secret);
    expect((await vera.must('GET', '/events')).events).toMatchObject([{ id: eventId, role: 'producer' }]);
    const errorsAtHome = async () =>
      (await paula.must('GET', `/events/${eventId}/attendance`)).entries.map(({ at }) =>
        Math.abs(Math.round((Date.parse(at) - Date.now()) / HOUR)),
      );
    await vera.checkIn(eventId, lia.id);
    await soon(errorsAtHome).toEqual([0]);

    uplink.isUp = false;
    await soon(() => vera.must('GET', `/events/${eventId}/venue`)).toMatchObject({
      onLaptop: { problem: 'unreachable' },
    });
    error = -2 * HOUR;
    await (await joinDoor(second.url, eventId, 'Davi')).checkIn(eventId, rui.id);
    uplink.isUp = true;
    await soon(errorsAtHome).toEqual([0, 0]);
  } finally {
    await second.stop();
  }
});
