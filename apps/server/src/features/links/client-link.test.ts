import { randomUUID } from 'node:crypto';
import { editIntents, walkInIntents, type Changes } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());

/** An event in which every text that the client may not know holds the word "Secret". */
async function guardedEvent() {
  const producer = await server.signUp('Secret Producer');
  const eventId = await producer.createEvent();
  const door = await producer.hire(eventId, 'Secret Door');
  const fieldId = randomUUID();
  await producer.apply(eventId, [
    {
      kind: 'field.add',
      field: { id: fieldId, label: 'Secret field', kind: 'choice', options: ['Secret'], private: true },
    },
    { kind: 'event.edit', changes: { chargeRule: { adult: 'staff', teen: 'staff', child: 'staff', infant: 'staff' } } },
  ]);
  const hidden = {
    notes: 'Secret',
    label: 'Secret',
    group: 'Secret',
    authorisedBy: 'Secret',
    values: { [fieldId]: 'Secret' },
  };
  const marina = await producer.addGuest(eventId, 'Marina Costa', { ...hidden, vip: true, charge: 'staff' }, ['Lia']);
  const gone = await producer.addGuest(eventId, 'Secret Deleted');
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [gone.id] }]);
  const client = await producer.admitByLink(eventId, 'client');
  const pull = (since = '') => client.must<Changes>('GET', `/events/${eventId}/guests?since=${since}`);
  const walkIn = { id: randomUUID(), name: 'Secret Walk-in', companions: [] };
  const openDoors = async () => {
    await door.checkIn(eventId, marina.id);
    await door.apply(eventId, walkInIntents(walkIn));
  };
  return { producer, door, client, eventId, fieldId, marina, gone, walkIn, pull, openDoors };
}

test('no route tells the client of notes, private fields, staff, charges, walk-ins or attendance', async () => {
  const { producer, door, client, eventId, marina, pull, openDoors } = await guardedEvent();
  await openDoors();
  const reads = server.router.endpoints.filter(({ method, access }) => method === 'GET' && access !== 'anyone');
  let told = '';
  for (const { path } of reads) {
    const filled = path.replace(':eventId', eventId).replace(':kind', 'door').replace(/:\w+/g, marina.id);
    told += await (await client.fetch('GET', `${filled}?q=secret`)).text();
  }
  expect(told).toContain('Marina Costa');
  expect(told).not.toMatch(new RegExp(`Secret|"staff"|"action"|${producer.id}|${door.id}`));

  const { guests } = await pull();
  expect(Object.keys(guests[0]).sort().join(' ')).toBe(
    'band companions createdAt createdBy entries id name origin rsvp values version',
  );
});

test('what the client is sent does not change when people arrive or the producer writes a note', async () => {
  const { producer, eventId, marina, pull, openDoors } = await guardedEvent();
  await producer.addGuest(eventId, 'Otto');
  const before = await pull();
  await openDoors();
  await producer.apply(eventId, editIntents([marina.id], { notes: 'Secret too' }, before.version));
  expect(await pull(before.cursor)).toMatchObject({ guests: [], removed: [] });
  expect((await pull()).guests).toEqual(before.guests);

  await producer.apply(eventId, editIntents([marina.id], { table: '4' }, before.version));
  await producer.checkIn(eventId, marina.companions[0].id);
  expect((await pull(before.cursor)).guests).toMatchObject([{ name: 'Marina Costa', table: '4' }]);
});

test('refusals and remarks name no staff, private field or check-in', async () => {
  const { producer, client, eventId, fieldId, marina, gone, walkIn, openDoors } = await guardedEvent();
  await openDoors();
  await producer.apply(eventId, editIntents([marina.id], { table: '4' }, 0));
  const companionOf = ({ id }) => ({
    kind: 'companion.add',
    guestId: id,
    companion: { id: randomUUID() },
    origin: 'client',
  });
  const [overwrite, ...barred] = await client.apply(eventId, [
    ...editIntents([marina.id], { table: '5' }, 0),
    ...editIntents([marina.id], { values: { [fieldId]: 'A guess' } }, 0),
    ...[{ notes: 'x' }, { rsvp: 'confirmed' }, { charge: 'free' }].flatMap((each) => editIntents([marina.id], each, 0)),
    { kind: 'people.delete', personIds: [marina.id] },
    { kind: 'people.restore', personIds: [gone.id] },
    { kind: 'attendance', personId: marina.id, action: 'in' },
    { kind: 'event.edit', changes: { clientHeadCap: null } },
    companionOf(walkIn),
    companionOf(gone),
  ]);
  expect(overwrite).toMatchObject({ status: 'applied', remarks: [{ code: 'overwrote', by: '' }] });
  expect(barred.map(({ refusal }) => refusal.code)).toEqual(['unknown_field', ...Array(9).fill('forbidden')]);
  expect(JSON.stringify(barred)).not.toContain('Secret');
});
