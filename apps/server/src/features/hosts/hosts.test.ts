import { randomUUID } from 'node:crypto';
import { editIntents, walkInIntents, type Changes } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

const codes = (outcomes) => outcomes.map(({ status, refusal }) => refusal?.code ?? status);
const party = (name, more = {}) => ({ id: randomUUID(), name, companions: [], ...more });
const adding = (name, more = {}) => ({ kind: 'party.add', party: party(name, more), origin: 'client' });

/** Every text of the second host's holds the word "Secret". */
async function ball(quota = 3) {
  const eventId = await producer.createEvent();
  const [hostId, otherId] = [randomUUID(), randomUUID()];
  const run = async (user, ...intents) => codes(await user.apply(eventId, intents.flat()));
  await run(
    producer,
    { kind: 'host.add', host: { id: hostId, name: 'Ana Lima', quota, phone: '+5551999990001' } },
    { kind: 'host.add', host: { id: otherId, name: 'Secret Host', quota } },
    { kind: 'tables.edit', set: [{ label: 'Secret table' }] },
    { kind: 'event.edit', changes: { clientHeadCap: 2 } },
  );
  const own = await producer.addGuest(eventId, 'Marina Costa', { hostId, vip: true, group: 'Secret group' });
  const others = await producer.addGuest(eventId, 'Secret Guest', { hostId: otherId });
  const host = await producer.admitByLink(eventId, { hostId });
  const pull = (since = '', user = host) => user.must<Changes>('GET', `/events/${eventId}/guests?since=${since}`);
  const edit = (user, { id }, changes) => run(user, editIntents([id], changes, 999));
  return { eventId, at: `/events/${eventId}`, hostId, otherId, own, others, host, run, pull, edit };
}

test("a host learns nothing of another's guests from pulls or refusals", async () => {
  const { eventId, hostId, otherId, own, others, host, run, pull, edit } = await ball();
  const occasionId = randomUUID();
  await run(
    producer,
    { kind: 'occasion.add', occasion: { id: occasionId, name: 'Dinner', startsAt: Date.now() } },
    { kind: 'tables.edit', occasionId, set: [{ label: 'Secret table' }] },
  );
  const first = await pull();
  expect(first.guests.map(({ name }) => name)).toEqual(['Marina Costa']);
  const twin = await producer.addGuest(eventId, 'Secret Twin', { hostId: otherId });
  await run(producer, { kind: 'people.merge', keptId: others.id, mergedId: twin.id });
  await producer.checkIn(eventId, own.id);
  const second = await pull(first.cursor);
  expect(second).toMatchObject({ guests: [], removed: [] });
  expect(JSON.stringify([first, second])).not.toMatch(new RegExp(`Secret|${otherId}|${others.id}`));

  const attempts = (id) =>
    host.apply(eventId, [
      ...editIntents([id], { name: 'Mine' }, 0),
      ...editIntents([id], { hostId }, 0),
      { kind: 'people.delete', personIds: [id] },
      { kind: 'people.substitute', personId: id, name: 'Mine' },
      { kind: 'companion.add', guestId: id, companion: { id: randomUUID() }, origin: 'client' },
    ]);
  expect(new Set(codes(await attempts(others.id)))).toEqual(new Set(['forbidden']));
  expect(await attempts(others.id)).toEqual(await attempts(randomUUID()));
  expect([...(await edit(host, own, { hostId: otherId })), ...(await edit(host, own, { hostId: null }))]).toEqual([
    'forbidden',
    'forbidden',
  ]);
  // The client's cap is reached, and a refusal by it would count the others' guests.
  expect(await run(host, adding('Secret Guest'), adding('Rui', { hostId: otherId }))).toEqual(['applied', 'forbidden']);
});

test('a party that is moved or merged away leaves its host, who hears no more of it', async () => {
  const { eventId, hostId, otherId, own, others, run, pull, edit } = await ball();
  const twin = await producer.addGuest(eventId, 'Twin', { hostId });
  const { cursor } = await pull();
  await edit(producer, own, { hostId: otherId });
  await run(producer, { kind: 'people.merge', keptId: others.id, mergedId: twin.id });
  const after = await pull(cursor);
  expect([after.guests, new Set(after.removed)]).toEqual([[], new Set([own.id, twin.id])]);
  await edit(producer, own, { name: 'Secret now' });
  expect(await pull(after.cursor)).toMatchObject({ guests: [], removed: [] });
  await edit(producer, own, { hostId });
  expect(await pull(after.cursor)).toMatchObject({ guests: [{ id: own.id }], removed: [] });
});

test('the quota holds against additions from several devices at once, and against the client', async () => {
  const { eventId, hostId, own, run, edit, others } = await ball(5);
  const devices = [await producer.admitByLink(eventId, { hostId }), await producer.admitByLink(eventId, { hostId })];
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, at) => run(devices[at % 2], adding(`Guest ${at}`))),
  );
  expect(outcomes.flat().sort((a, b) => a.localeCompare(b))).toEqual([
    ...Array(4).fill('applied'),
    ...Array(16).fill('head_cap'),
  ]);
  await run(producer, { kind: 'event.edit', changes: { clientHeadCap: null } });
  const client = await producer.admitByLink(eventId, 'client');
  const seat = { kind: 'companion.add', guestId: own.id, companion: { id: randomUUID() }, origin: 'client' };
  expect([...(await run(client, seat)), ...(await edit(client, others, { hostId }))]).toEqual(['head_cap', 'head_cap']);
  // The producer may go past it, and the host can still correct a name.
  expect([
    ...(await edit(producer, others, { hostId })),
    ...(await edit(devices[0], own, { name: 'Marina Reis' })),
  ]).toEqual(['applied', 'applied']);
});

test('the waiting list and those who declined take no place, and cannot take one that is gone', async () => {
  const { at, own, host, run, edit } = await ball(1);
  const waiting = adding('Rui', { waiting: true });
  expect(await run(host, waiting)).toEqual(['applied']);
  expect(await edit(host, waiting.party, { waiting: false })).toEqual(['head_cap']);
  const secret = (await producer.must<{ url: string }>('GET', `${at}/rsvp/pages/${own.id}`)).url.split('#')[1];
  const answer = (rsvp) => server.nobody.send('PUT', '/rsvp/page', { secret, people: [{ id: own.id, rsvp }] });
  await answer('declined');
  expect(await edit(host, waiting.party, { waiting: false })).toEqual(['applied']);
  expect(await answer('confirmed')).toMatchObject({ status: 409, body: { code: 'head_cap' } });
  expect(await run(host, { kind: 'people.substitute', personId: own.id, name: 'Bia' })).toEqual(['head_cap']);
  expect(await run(host, { kind: 'people.substitute', personId: waiting.party.id, name: 'Bia' })).toEqual(['applied']);
});

test('a person takes one place for as long as some occasion expects them', async () => {
  const { own, host, run, edit } = await ball(1);
  const occasionId = randomUUID();
  await run(producer, {
    kind: 'occasion.add',
    occasion: { id: occasionId, name: 'Dinner', startsAt: Date.now(), everyone: true },
  });
  await edit(producer, own, { rsvp: 'declined' });
  await run(producer, { kind: 'rsvp.record', personIds: [own.id], rsvp: 'confirmed', occasionId });
  expect(await run(host, adding('Rui'), { ...adding('Rui'), occasionId })).toEqual(['head_cap', 'head_cap']);
  await run(producer, { kind: 'rsvp.record', personIds: [own.id], rsvp: 'declined', occasionId });
  expect(await run(host, adding('Rui'))).toEqual(['applied']);
});

test("the door fills a host's free places, and only a live view shows that anyone came", async () => {
  const { eventId, at, hostId, own, run, pull } = await ball();
  const door = await producer.hire(eventId, 'Secret Door');
  const client = await producer.admitByLink(eventId, 'client');
  const { cursor } = await pull();
  await door.checkIn(eventId, own.id);
  await run(door, walkInIntents(party('Rui', { hostId, companions: [{ id: randomUUID() }, { id: randomUUID() }] })));
  expect(await producer.must('GET', `${at}/counts`)).toMatchObject({ total: 5, present: 4, walkIns: 1 });
  expect(await pull(cursor)).toMatchObject({ guests: [], removed: [] });

  const show = (seesArrivals) => run(producer, { kind: 'host.edit', hostId, changes: { seesArrivals } });
  await show(true);
  const live = await pull(cursor);
  expect(live.guests.find(({ id }) => id === own.id)).toMatchObject({ vip: true, entries: [{ action: 'in', by: '' }] });
  expect(live.guests.find(({ name }) => name === 'Rui')?.companions).toHaveLength(1);
  expect(JSON.stringify(live)).not.toMatch(new RegExp(`Secret|${door.id}`));
  expect((await pull('', client)).guests.flatMap(({ entries }) => entries)).toEqual([]);
  await door.checkIn(eventId, own.id, { action: 'out' });
  expect((await pull(live.cursor)).guests).toMatchObject([{ entries: [{ action: 'in' }, { action: 'out' }] }]);
  await show(false);
  expect(await pull(live.cursor)).toMatchObject({ reset: true, guests: [{ entries: [] }] });
});

test("History names the host, a link ends alone, and erasure takes the hosts' details", async () => {
  const { eventId, at, hostId, otherId, host, run } = await ball();
  await run(host, adding('Rui'));
  expect((await producer.must('GET', `${at}/history`)).entries[0].by).toBe('Ana Lima');
  const [other, client] = [
    await producer.admitByLink(eventId, { hostId: otherId }),
    await producer.admitByLink(eventId, 'client'),
  ];
  const { links, editedAt } = await producer.must('GET', `${at}/host-links`);
  expect(Object.keys(editedAt)).toEqual([hostId]);
  const again = { secret: links[otherId].secret, earlierToken: client.grant.token };
  expect((await server.nobody.must('POST', '/links/join', again)).user.id).not.toBe(client.id);

  const statuses = () =>
    Promise.all([host, other, client].map(async (user) => (await user.send('GET', `${at}/guests`)).status));
  await producer.must('DELETE', `${at}/hosts/${hostId}/link`);
  expect(await statuses()).toEqual([404, 200, 200]);
  await run(
    producer,
    { kind: 'host.edit', hostId, changes: { name: 'Ana Lima Reis' } },
    { kind: 'host.delete', hostId: otherId },
  );
  expect(await statuses()).toEqual([404, 404, 200]);
  expect((await server.nobody.send('POST', '/links/join', again)).status).toBe(404);

  await producer.must('POST', `${at}/erasure`, {});
  const left = [await producer.must('GET', `${at}/guests`), await producer.must('GET', `${at}/history`)];
  expect(JSON.stringify(left)).not.toMatch(/Ana Lima|Secret Host|5551999990001/);
});

test('an import makes hosts from a column, their quota counts its guests, and an export brings them back', async () => {
  const { at, host, run, pull } = await ball(2);
  const file = Buffer.from('Nome;Formando\nRui Prado;ana lima\nBia Nunes;Caio Reis\nEva Matos;Caio Reis');
  const upload = `${at}/uploads/${(await producer.must<{ id: string }>('POST', `${at}/uploads`, file)).id}`;
  const corrections = [{ kind: 'column', sheet: '', column: 1, meaning: 'hostId' }];
  const { parties } = await producer.must('POST', `${upload}/preview`, { corrections });
  expect(parties.map(({ people }) => people[0].cells.hostId)).toEqual(['Ana Lima', 'Caio Reis', 'Caio Reis']);
  const { cursor } = await pull();
  await producer.must('POST', `${upload}/import`, { corrections });
  expect((await pull(cursor)).guests).toMatchObject([{ name: 'Rui Prado' }]);
  expect(await run(host, adding('Gil'))).toEqual(['head_cap']);

  const exported = new Uint8Array(await (await producer.fetch('GET', `${at}/export.xlsx`)).arrayBuffer());
  expect(await producer.must('POST', `${at}/imports`, exported)).toMatchObject({ added: 0, updated: 0 });
  const copy = `/events/${await producer.createEvent()}`;
  await producer.must('POST', `${copy}/imports`, exported);
  const { byHost } = await producer.must('GET', `${copy}/report`);
  expect(byHost.map(({ label, people }) => `${label} ${people}`)).toEqual([
    'Ana Lima 2',
    'Caio Reis 2',
    'Secret Host 1',
  ]);
});
