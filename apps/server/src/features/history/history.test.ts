import { randomUUID } from 'node:crypto';
import { editIntents, reversalOf, type OperationEntry } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');
const SEEN_ALL = 1_000_000;

const history = (eventId, query = '') =>
  producer.must<{ entries: OperationEntry[]; next?: string }>('GET', `/events/${eventId}/history?${query}`);
const summary = ({ entries }) => entries.map(({ by, operation }) => `${by} ${operation.action ?? operation.kind}`);

test('pages hold every applied operation once, newest first, though many share a commit', async () => {
  const eventId = await producer.createEvent();
  const parties = generateGuests(250, 7);
  await producer.addGuests(eventId, parties);
  await producer.apply(eventId, editIntents([parties[0].id], { name: null }, SEEN_ALL));
  const ids: string[] = [];
  for (let page = await history(eventId); ; page = await history(eventId, `before=${page.next}`)) {
    ids.push(...page.entries.map(({ personIds }) => personIds[0]));
    if (!page.next) break;
  }
  expect(ids).toEqual(parties.map(({ id }) => id).reverse());
});

test("a party's history has its companions, check-ins and merged people, and nobody else", async () => {
  const eventId = await producer.createEvent();
  const rita = await producer.hire(eventId, 'Rita');
  const paulo = await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  const [twin, other] = [await producer.addGuest(eventId, 'P. Reis'), await producer.addGuest(eventId, 'Otto')];
  await producer.apply(eventId, editIntents([paulo.id, other.id], { table: '4' }, SEEN_ALL));
  for (const { id } of [paulo.companions[0], twin, other]) await rita.checkIn(eventId, id);
  await producer.apply(eventId, [{ kind: 'people.merge', keptId: paulo.id, mergedId: twin.id }]);

  const own = await history(eventId, `personId=${paulo.companions[0].id}`);
  const edits = ['Paula people.edit', 'Paula party.add', 'Paula party.add'];
  expect(summary(own)).toEqual(['Paula people.merge', 'Rita in', 'Rita in', ...edits]);
  expect(own.entries[3].replaced).toEqual([{ personId: paulo.id, field: 'table', from: null, to: '4' }]);
  expect(summary(await history(eventId, 'scope=list'))).toEqual(['Paula people.merge', ...edits, 'Paula party.add']);
  expect(await history(await producer.createEvent(), `personId=${paulo.id}`)).toMatchObject({ entries: [] });
  expect((await rita.send('GET', `/events/${eventId}/history`)).status).toBe(403);
});

test('undoing an edit puts back each old value, but none that changed since', async () => {
  const eventId = await producer.createEvent();
  const menu = randomUUID();
  await producer.apply(eventId, [
    { kind: 'field.add', field: { id: menu, label: 'Menu', kind: 'choice', options: ['Fish', 'Beef', 'Vegan'] } },
  ]);
  const guests = [
    await producer.addGuest(eventId, 'Ana', { table: '1', values: { [menu]: 'Fish' } }),
    await producer.addGuest(eventId, 'Bia', { values: { [menu]: 'Beef' } }),
    await producer.addGuest(eventId, 'Caio', { table: '3', rsvp: 'confirmed' }),
  ];
  const ids = guests.map(({ id }) => id);
  await producer.apply(eventId, [
    { kind: 'rsvp.record', personIds: [ids[0]], rsvp: 'confirmed', rehearsal: true },
    ...editIntents(ids, { table: '9', rsvp: 'declined', values: { [menu]: 'Vegan' } }, SEEN_ALL),
  ]);
  const [edit] = (await history(eventId)).entries;
  await producer.apply(eventId, [
    ...editIntents([ids[2]], { table: '5' }, SEEN_ALL),
    { kind: 'field.edit', fieldId: menu, changes: { options: ['Fish', 'Vegan'] } },
  ]);

  const reversal = async () => reversalOf((await server.services.views.read(eventId)).list, edit, SEEN_ALL);
  const { intents, kept } = await reversal();
  await producer.apply(eventId, intents);
  const rows = (await producer.guests(eventId)).map(({ name, table, rsvp, values }) => [
    name,
    table,
    rsvp,
    values[menu],
  ]);
  expect(rows.sort((a, b) => a[0].localeCompare(b[0]))).toEqual([
    ['Ana', '1', 'none', 'Fish'],
    ['Bia', undefined, 'none', 'Vegan'],
    ['Caio', '5', 'confirmed', undefined],
  ]);
  expect(kept).toBe(2);
  expect((await reversal()).intents).toEqual([]);
});

test("the client's removals are listed until restored, and the producer's own are not", async () => {
  const eventId = await producer.createEvent();
  const client = await producer.admitByLink(eventId, 'client');
  const [ana, bia, caio] = await Promise.all(
    ['Ana', 'Bia', 'Caio'].map((name) => producer.addGuest(eventId, name, {}, ['Plus'])),
  );
  for (const { id } of [ana, bia.companions[0]])
    await client.apply(eventId, [{ kind: 'people.delete', personIds: [id] }]);
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [caio.id] }]);
  await producer.must('DELETE', `/events/${eventId}/links/client`);
  const removed = async () =>
    (await producer.must('GET', `/events/${eventId}/client-removals`)).removals.map(({ personId }) => personId);

  expect(await removed()).toEqual([bia.companions[0].id, ana.id]);
  await producer.apply(eventId, [{ kind: 'people.restore', personIds: [ana.id] }]);
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [ana.id], at: Date.now() - 60_000 }]);
  expect(await removed()).toEqual([bia.companions[0].id]);
});

test('an import is one entry in its place, and shows for the guests that it added', async () => {
  const eventId = await producer.createEvent();
  const otto = await producer.addGuest(eventId, 'Otto');
  await producer.must('POST', `/events/${eventId}/imports?name=list.csv`, new TextEncoder().encode('Name\nAna\nBia\n'));
  const ana = (await producer.guests(eventId)).find(({ name }) => name === 'Ana');
  await producer.checkIn(eventId, ana.id);
  const kinds = async (query = '') =>
    (await history(eventId, query)).entries.map((entry) => entry.operation?.kind ?? entry.fileName);

  expect(await kinds()).toEqual(['attendance', 'list.csv', 'party.add']);
  expect(await kinds(`personId=${ana.id}`)).toEqual(['attendance', 'list.csv']);
  expect(await kinds(`personId=${otto.id}`)).toEqual(['party.add']);
  expect((await history(eventId)).entries[1]).toMatchObject({ by: 'Paula', tally: { added: 2 } });
});
