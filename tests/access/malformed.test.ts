import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { operationSchema, rules } from '@guestlist/domain';
import { MockWhatsApp, startTestServer } from '@guestlist/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const meta = await MockWhatsApp.start();
const { WHATSAPP_API_URL = '' } = meta.settings;
const DATA_DIR = fs.mkdtempSync(`${tmpdir()}/guestlist-`);
const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000', WHATSAPP_API_URL, DATA_DIR });
afterAll(async () => {
  await Promise.all([server.stop(), meta.stop()]);
  fs.rmSync(DATA_DIR, { recursive: true });
});

/** The server connects to what these keys name, so they get only this test's own server, or what is no address at all. */
const DESTINATIONS = {
  url: fc.constantFrom<unknown>(server.url, `${server.url}/x`, '', 'not an address', 'https://', '\0', 1, null),
  host: fc.constantFrom<unknown>('', 'not a host', '\0', 1, null),
};

const ODD = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  '',
  ' ',
  '\0',
  '\ud83d',
  '__proto__',
  'constructor',
  "'; drop table",
  'x'.repeat(6000),
  [],
  {},
];
const odd = fc.constantFrom<unknown>(...ODD, JSON.parse('{"constructor":{"name":1}}'));

/** Input in a schema's own shape, so that it gets past validation and into the handler, with a wrong part now and then. */
function nearlyValid(schema, ids): fc.Arbitrary<unknown> {
  const within = (part) => nearlyValid(part, ids);
  const isId = schema.pipe?.some(({ type }) => type === 'uuid');
  const shapes = {
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(schema.entries).map(([key, part]) => [key, DESTINATIONS[key] ?? within(part)]),
        ),
      ),
    array: () => fc.array(within(schema.item), { maxLength: 2 }),
    record: () => fc.dictionary(fc.constantFrom(...ids), within(schema.value), { maxKeys: 1, noNullPrototype: true }),
    variant: () => fc.oneof(...schema.options.map(within)),
    union: () => fc.oneof(...schema.options.map(within)),
    picklist: () => fc.constantFrom(...schema.options),
    literal: () => fc.constant(schema.literal),
    boolean: () => fc.boolean(),
    number: () => fc.constantFrom(0, 1, 1_900_000_000_000, Number.MAX_SAFE_INTEGER),
    string: () =>
      isId
        ? fc.oneof(fc.constantFrom(...ids), fc.uuid())
        : fc.constantFrom('Ana', '1', '2030-01-01T00:00Z', '+5551999990000', 'a\0b', '\ud83d'),
    unknown: () => within(operationSchema),
  };
  const shaped = schema.wrapped
    ? fc.oneof(fc.constant(undefined), within(schema.wrapped))
    : (shapes[schema.type]?.() ?? odd);
  return fc.oneof({ arbitrary: shaped, weight: 24 }, { arbitrary: odd, weight: 1 });
}

const inUrl = (value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed());

async function eventWithGuest() {
  const producer = await server.signUp('Paula');
  await server.services.db.updateTable('users').set({ administrator: true }).where('id', '=', producer.id).execute();
  const eventId = await producer.createEvent();
  const field = { id: randomUUID(), label: 'Diet', kind: 'text', options: [] };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  const guest = await producer.addGuest(eventId, 'Lia Prado', { phone: '+5551999990000' }, [undefined]);
  return { producer, eventId, ids: [eventId, guest.id, guest.companions[0].id, field.id, producer.id] };
}

test.each(server.router.endpoints)('$method $path answers malformed input without a fault', async (endpoint) => {
  const { producer, eventId, ids } = await eventWithGuest();
  const takesInput = endpoint.body || endpoint.query || /:(?!eventId)/.test(endpoint.path);
  const body = endpoint.body === 'bytes' ? fc.uint8Array() : endpoint.body && nearlyValid(endpoint.body, ids);
  const requests = fc.record({
    param: fc.oneof(fc.constantFrom(...ids, 'door'), odd),
    query: endpoint.query ? nearlyValid(endpoint.query, ids) : fc.constant({}),
    body: body ?? fc.constant(undefined),
  });
  // Routes that start a worker get fewer tries.
  const numRuns = !takesInput
    ? 1
    : endpoint.body === 'bytes' || endpoint.response === 'file' || /readings/.test(endpoint.path)
      ? 3
      : 25;
  for (const request of fc.sample(requests, { seed: 9, numRuns })) {
    const path = endpoint.path.replace(':eventId', eventId).replace(/:\w+/g, () => inUrl(request.param));
    const pairs = Object.entries(request.query ?? {}).filter(([, value]) => value !== undefined);
    const query = pairs
      .slice(0, 9)
      .map(([key, value]) => `${key}=${inUrl(value)}`)
      .join('&');
    const response = await producer.fetch(endpoint.method, `${path}?${query}`, request.body);
    await response.arrayBuffer();
    expect(response.status, JSON.stringify(request).slice(0, 600)).toBeLessThan(500);
  }
});

test('malformed operations get an outcome each, and the list can still be read', async () => {
  const { producer, eventId, ids } = await eventWithGuest();
  const operations = rules.flatMap(({ schema }) => fc.sample(nearlyValid(schema, ids), { seed: 9, numRuns: 40 }));
  const outcomes = await producer.apply(
    eventId,
    operations.map((each) => ({ ...Object(each), deviceOpId: randomUUID() })),
  );
  expect(new Set(outcomes.map(({ status }) => status))).toEqual(new Set(['applied', 'refused']));
  for (const path of ['guests', 'history', 'report', 'search?q=an', 'rsvp']) {
    expect((await producer.send('GET', `/events/${eventId}/${path}`)).status, path).toBe(200);
  }
});
