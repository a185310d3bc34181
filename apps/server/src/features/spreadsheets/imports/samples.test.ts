import { readFileSync } from 'node:fs';
import { readGuestList, writeTable } from '@guestlist/sheets';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing';

const fixture = (name) => readFileSync(new URL(`../../../../../../packages/sheets/fixtures/${name}`, import.meta.url));
const server = await startTestServer();
const producer = await server.signUp('Paula');
afterAll(() => server.stop());

const sorted = (parties) => parties.map((party) => JSON.stringify(party)).sort();
const gist = ({ name, companions }) => [name, companions.length];
const withoutIds = ({ id: _id, createdAt: _at, version: _version, values, companions = [], ...rest }) => [
  Object.entries(rest).sort(([a], [b]) => a.localeCompare(b)),
  Object.values<string>(values).sort(),
  companions.map(withoutIds),
];

test.each(JSON.parse(fixture('expected.json').toString()))(
  '$file is imported, changes nothing the second time, and survives an export',
  async ({ file, country, people, parties, warns }) => {
    const eventId = await producer.createEvent({ country });
    const send = (to, bytes) => producer.must('POST', `/events/${to}/imports?name=${file}`, bytes);
    const first = await send(eventId, fixture(file));
    expect(first).toMatchObject({ added: people, updated: 0, unchanged: 0 });
    if (warns) expect(first.warnings[0]).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    const guests = await producer.guests(eventId);
    expect(sorted(guests.map(gist))).toEqual(sorted(parties.map(gist)));
    expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: people });

    expect(await send(eventId, fixture(file))).toMatchObject({ added: 0, updated: 0, unchanged: people });

    const format = file.endsWith('.csv') ? 'xlsx' : 'csv';
    const exported = Buffer.from(
      await (await producer.fetch('GET', `/events/${eventId}/export.${format}`)).arrayBuffer(),
    );
    expect(await send(eventId, exported)).toMatchObject({ added: 0, updated: 0, unchanged: people });
    const copyId = await producer.createEvent({ country });
    await send(copyId, exported);
    expect(sorted((await producer.guests(copyId)).map(withoutIds))).toEqual(sorted(guests.map(withoutIds)));
  },
);

test('the same 450 with three added and one changed gives 453', async () => {
  const eventId = await producer.createEvent();
  const send = (bytes) => producer.must('POST', `/events/${eventId}/imports`, bytes);
  await send(fixture('wedding-450.xlsx'));
  const result = await readGuestList(fixture('wedding-450.xlsx'), { country: 'BR' });
  const rows = (result.ok ? result.reading.parties : []).map(({ name, phone = '', companions }, at) => [
    name,
    at === 7 ? '51999990000' : phone,
    companions.map((each) => each.name ?? '+1').join('; '),
  ]);
  const added = [['Iara Fontes'], ['Otto Queiroz'], ['Zilda Amaral']];
  const file = await writeTable([['Nome', 'Telefone', 'Acompanhantes'], ...added, ...rows], {
    format: 'xlsx',
    language: 'pt-BR',
  });
  expect(await send(file)).toMatchObject({ added: 3, updated: 1, unchanged: 449 });
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: 453 });
});
