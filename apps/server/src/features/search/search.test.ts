import { randomUUID } from 'node:crypto';
import { generateGuests } from '@guestlist/domain/testing';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

const search = async (user, eventId, q) =>
  (await user.must('GET', `/events/${eventId}/search?q=${encodeURIComponent(q)}`)).guests;
const names = async (user, eventId, q) => (await search(user, eventId, q)).map(({ name }) => name);

test('rows are ranked, follow changes, and stop at 50', async () => {
  const eventId = await producer.createEvent();
  const ana = await producer.hire(eventId, 'Ana');
  const otto = await producer.addGuest(eventId, 'Otto Reis');
  for (const name of ['Mariana Luz', 'Anna Dias', 'Ana Prado']) await producer.addGuest(eventId, name);
  expect(await names(ana, eventId, 'ana')).toEqual(['Ana Prado', 'Anna Dias', 'Mariana Luz']);
  await ana.checkIn(eventId, otto.id);
  expect(await names(ana, eventId, 'ana')).toEqual(['Ana Prado', 'Anna Dias', 'Mariana Luz', 'Otto Reis']);
  await producer.addGuests(eventId, generateGuests(200, 1));
  expect(await search(ana, eventId, 'paula')).toHaveLength(50);
});

test('a private field neither matches nor shows for a receptionist, and the client cannot search', async () => {
  const eventId = await producer.createEvent();
  const rita = await producer.hire(eventId, 'Rita');
  const field = { id: randomUUID(), label: 'Gift', kind: 'text', options: [] };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  await producer.addGuest(eventId, 'Otto Reis', { values: { [field.id]: 'Toaster' } });
  expect(await names(rita, eventId, 'toast')).toEqual(['Otto Reis']);

  await producer.apply(eventId, [{ kind: 'field.edit', fieldId: field.id, changes: { private: true } }]);
  expect(await names(producer, eventId, 'toast')).toEqual(['Otto Reis']);
  expect(await names(rita, eventId, 'toast')).toEqual([]);
  expect((await search(rita, eventId, 'otto'))[0].values).toEqual({});
  const client = await producer.admitByLink(eventId, 'client');
  expect((await client.send('GET', `/events/${eventId}/search?q=otto`)).status).toBe(403);
});
