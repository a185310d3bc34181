import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WorkerPool } from '../../../base/workers/worker-pool';
import { startTestServer } from '../../../testing';
import { sheetCaps } from './caps';
import { StagedBatch } from './staged-batch';
import { sweepImports } from './sweep';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { db } = server.services;
const producer = await server.signUp('Paula');
afterAll(() => server.stop());

const wedding = readFileSync(new URL('../../../../../../packages/sheets/fixtures/wedding-450.xlsx', import.meta.url));
const longList = (rows, table = 1) =>
  Buffer.from(['Nome;Mesa', ...Array.from({ length: rows }, (_, at) => `Ana Prado ${at}x +1;${table}`)].join('\n'));
const send = (eventId, bytes) => producer.send('POST', `/events/${eventId}/imports?name=list`, bytes);
const totalOf = async (eventId) => (await producer.must('GET', `/events/${eventId}/counts`)).total;
const rowsIn = async (table, eventId) =>
  (await db.selectFrom(table).select('eventId').where('eventId', '=', eventId).execute()).length;
const later = (ms) => ({ ...server.services, now: () => Date.now() + ms });

/** Makes the database refuse rows, as a full disk would. */
async function breakTable(table, allowed) {
  await sql.raw(`alter table ${table} add constraint broken check (${allowed}) not valid`).execute(db);
  const mend = async () => {
    await sql.raw(`alter table ${table} drop constraint if exists broken`).execute(db);
  };
  onTestFinished(mend);
  return mend;
}

test('imports that race, or are repeated, double nobody and leave nothing behind', async () => {
  const eventId = await producer.createEvent();
  const { id } = await producer.must<{ id: string }>('POST', `/events/${eventId}/uploads?name=list.xlsx`, wedding);
  const commit = () => producer.must('POST', `/events/${eventId}/uploads/${id}/import`, {});
  const [first, second, ...direct] = await Promise.all([
    commit(),
    commit(),
    send(eventId, wedding),
    send(eventId, wedding),
  ]);
  expect([second, await commit()]).toEqual([first, first]);
  expect(first.added + direct[0].body.added + direct[1].body.added).toBe(450);
  expect([await totalOf(eventId), await rowsIn('parties', eventId), await rowsIn('people', eventId)]).toEqual([
    450, 210, 240,
  ]);
  expect((await producer.must('GET', `/events/${eventId}/imports`)).imports).toHaveLength(3);
  const upload = await db.selectFrom('importUploads').select('bytes').where('id', '=', id).execute();
  expect(upload).toEqual([{ bytes: null }]);
});

test('an import that fails while staging or publishing changes nothing', async () => {
  const eventId = await producer.createEvent();
  for (const [table, allowed] of [
    ['import_records', 'position < 2'],
    ['imports', 'false'],
  ]) {
    const mend = await breakTable(table, allowed);
    expect((await send(eventId, longList(500))).status).toBe(500);
    await mend();
    for (const each of ['parties', 'people', 'stagedBatches']) expect(await rowsIn(each, eventId)).toBe(0);
  }
  expect(await totalOf(eventId)).toBe(0);
});

test('edits that a failure cut short after the publishing commit are finished by the sweep', async () => {
  const eventId = await producer.createEvent();
  await send(eventId, longList(150));
  const mend = await breakTable('import_records', 'pending is not null or position < 1');
  const { id } = await producer.must<{ id: string }>('POST', `/events/${eventId}/uploads`, longList(150, 2));
  expect(await producer.must('POST', `/events/${eventId}/uploads/${id}/import`, {})).toMatchObject({ updated: 300 });
  const tables = async () => new Set((await producer.guests(eventId)).map(({ table }) => table));
  expect(await tables()).toEqual(new Set(['1', '2']));
  await mend();
  await sweepImports(server.services);
  expect(await tables()).toEqual(new Set(['2']));
});

test('the sweep clears abandoned batches and old uploads, and leaves live ones', async () => {
  const eventId = await producer.createEvent();
  await producer.must('POST', `/events/${eventId}/uploads`, wedding);
  const otherId = await producer.createEvent();
  await send(otherId, longList(1));
  const batch = new StagedBatch(eventId);
  await batch.open(db, Date.now());
  await batch.add(
    db,
    0,
    { parties: JSON.stringify(await producer.guests(otherId)), records: '[]', pending: null },
    Date.now(),
  );
  expect(await producer.guests(eventId)).toEqual([]);
  const left = () =>
    Promise.all(['parties', 'people', 'importRecords', 'importUploads'].map((table) => rowsIn(table, eventId)));
  await sweepImports(later(60_000));
  expect(await left()).toEqual([1, 1, 1, 1]);
  await sweepImports(later(25 * 3_600_000));
  expect(await left()).toEqual([0, 0, 0, 0]);
  await expect(batch.publish(db, 2)).rejects.toThrow('interrupted');
  expect(await totalOf(otherId)).toBe(2);
});

test.each([
  [400, 'empty_file', Buffer.alloc(0)],
  [400, 'pdf_file', Buffer.from('%PDF-1.7')],
  [400, 'damaged_file', wedding.subarray(0, 3000)],
  [400, 'no_guests', Buffer.from('Nome;Telefone\n')],
  [413, 'too_many_rows', Buffer.from('Ana\n'.repeat(200_002))],
])('%i %s changes nothing', async (status, code, bytes) => {
  const eventId = await producer.createEvent();
  expect(await send(eventId, bytes)).toMatchObject({ status, body: { code } });
  expect(await rowsIn('stagedBatches', eventId)).toBe(0);
});

test.each([
  ['seconds', { memoryMb: 512, seconds: 0.01 }],
  ['memory', { memoryMb: 48, seconds: 100 }],
])('a worker is ended at its cap on %s', async (cause, caps) => {
  const workers = new WorkerPool(server.services.workerScript, caps.memoryMb);
  onTestFinished(() => workers.close());
  const run = workers.runner({ ...sheetCaps, ...caps });
  await expect(run('read', { bytes: longList(90_000), country: 'BR' })).rejects.toThrow(cause);
});

test('an export holds only the people asked for, and the template imports nobody', async () => {
  const eventId = await producer.createEvent();
  const ana = await producer.addGuest(eventId, 'Ana Prado', {}, ['Rui Prado', 'Lia Prado']);
  const bia = await producer.addGuest(eventId, 'Bia Lemos');
  await producer.addGuest(eventId, 'Caio Neves');
  const personIds = [bia.id, ana.id, ana.companions[1].id];
  const csv = await (await producer.fetch('POST', `/events/${eventId}/export`, { format: 'csv', personIds })).text();
  expect(
    csv
      .trim()
      .split('\n')
      .map((line) => line.split(',')[0]),
  ).toEqual(['Name', 'Bia Lemos', 'Ana Prado', 'Lia Prado']);
  const template = await (await producer.fetch('GET', `/events/${eventId}/template`)).arrayBuffer();
  expect((await send(eventId, Buffer.from(template))).body).toMatchObject({ code: 'no_guests' });
});

test("the client's link can have pasted text read, within limits, and cannot import", async () => {
  const eventId = await producer.createEvent();
  const client = await producer.admitByLink(eventId, 'client');
  const read = (text) => client.send('POST', `/events/${eventId}/readings`, { text });
  expect((await read('Marina Costa +1\nPaulo Reis')).body).toMatchObject({
    people: 3,
    parties: [{ name: 'Marina Costa' }, {}],
  });
  expect((await read('a'.repeat(50_001))).body).toMatchObject({ code: 'paste_too_long' });
  expect((await read('Ana Prado +9\n'.repeat(201))).body).toMatchObject({ code: 'too_many_people' });
  expect((await client.send('POST', `/events/${eventId}/imports`, wedding)).status).toBe(403);
  expect(await totalOf(eventId)).toBe(0);
});
