import { afterAll, expect, test } from 'vitest';
import { PASSWORD, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

test('a request with no body may still be labelled as JSON', async () => {
  const eventId = await producer.createEvent();
  const rita = await producer.hire(eventId, 'Rita');
  const headers = { authorization: `Bearer ${producer.grant.token}`, 'content-type': 'application/json' };
  const removal = await fetch(`${server.url}/events/${eventId}/staff/${rita.id}`, { method: 'DELETE', headers });
  expect(removal.status).toBe(204);
  expect((await rita.send('GET', `/events/${eventId}/counts`)).status).toBe(404);
});

test('null stands for a detail that is left out', async () => {
  const account = { login: 'otto', password: PASSWORD, displayName: 'Otto', invite: null };
  expect((await server.nobody.send('POST', '/accounts', account)).status).toBe(200);
  const eventId = await producer.createEvent({ venue: null, timeZone: null, country: null });
  const { setup } = await producer.must('GET', `/events/${eventId}/guests`);
  expect(setup).toMatchObject({ timeZone: 'America/Sao_Paulo', country: 'BR' });
});

test.each([
  ['startsAt', '2040-02-30T20:00:00Z', '2040-02-29T23:00:00-03:00'],
  ['country', 'UK', 'GB'],
])("an event's %s cannot be %s, which does not exist", async (field, wrong, right) => {
  const create = (value) =>
    producer.send('POST', '/events', { name: 'Gala', startsAt: '2040-01-01T20:00Z', [field]: value });
  expect(await create(wrong)).toMatchObject({ status: 400, body: { field } });
  expect((await create(right)).status).toBe(200);
});
