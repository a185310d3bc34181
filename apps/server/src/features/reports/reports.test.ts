import { randomUUID } from 'node:crypto';
import { documentNames, walkInIntents } from '@guestlist/domain';
import readWorkbook from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiUser, startTestServer, type TestServer } from '../../testing';

const NAMES = ['Zé', 'Łukasz Đorđević', 'Érica Nguyễn', '王小明', 'Ana 🎉 👩🏽‍🚀', 'Álvaro', '=1+1'];
const contract = { heads: 2, currency: 'BRL', headCents: 18_000, extraCents: 25_050, staffCents: 0 } as const;
const [diet, tier] = [randomUUID(), randomUUID()];
let server: TestServer;
let paula: ApiUser;
let rita: ApiUser;
let eventId: string;

beforeAll(async () => {
  server = await startTestServer();
  paula = await ApiUser.signUp(server.url, 'Paula');
  eventId = await paula.createEvent({ startsAt: '2024-03-09T19:00:00-03:00' });
  rita = await paula.hire(eventId, 'Rita');
  await paula.apply(eventId, [
    { kind: 'field.add', field: { id: diet, label: 'Diet: [a/b]?', kind: 'choice', options: ['Vegan'] } },
    { kind: 'field.add', field: { id: tier, label: 'Tier', kind: 'choice', options: ['B list'], private: true } },
    { kind: 'contract.edit', contract },
  ]);
  const values = { [diet]: 'Vegan', [tier]: 'B list' };
  const guests = NAMES.map((name) => ({ id: randomUUID(), name, table: '1', values, companions: [] }));
  await paula.addGuests(eventId, guests);
  for (const { id } of guests.slice(0, 2)) await rita.checkIn(eventId, id, { at: '2024-03-09T19:05:00-03:00' });
  const walkIn = walkInIntents({ id: randomUUID(), name: 'Otto', authorisedBy: 'The bride', companions: [] });
  await rita.apply(
    eventId,
    walkIn.map((intent) => ({ ...intent, at: Date.parse('2024-03-10T00:20:00-03:00') })),
  );
});
afterAll(() => server.stop());

async function download(query: string, event = eventId) {
  const response = await paula.fetch('GET', `/events/${event}/document?${query}`);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function pdfText(name: string, event = eventId) {
  const { text } = await extractText(new Uint8Array(await download(`name=${name}&fields=${diet}`, event)), {
    mergePages: true,
  });
  return text.replace(/\s+/g, ' ');
}

test('the API, the PDF and the workbook give one bill, and door times in the zone of the event', async () => {
  expect(await paula.must('GET', `/events/${eventId}/report`)).toMatchObject({
    attended: 3,
    walkIns: 1,
    provisional: false,
    statement: { bill: { dueCents: 61_050 } },
  });
  const statement = await pdfText('statement');
  expect(statement).toContain('Amount due R$610.50');
  expect(statement).toContain('Otto 00:20 (+1) Full Rita The bride');
  const rows = (await readWorkbook(await download('name=statement&format=xlsx'))).flatMap(({ data }) => data);
  expect(rows).toContainEqual(['Amount due', null, null, 610.5]);
  expect(await pdfText('report')).toContain('Zé 1 19:05 Rita Paula');
}, 60_000);

test('the door list keeps every letter of every name, from A to Z', async () => {
  const text = await pdfText('door-list');
  const printed = ['=1+1', '王小明', 'Álvaro', 'Ana 🎉 👩🏽‍🚀', 'Érica Nguyễn', 'Łukasz Đorđević', 'Otto', 'Zé'];
  const places = printed.map((name) => text.indexOf(name));
  expect(places).not.toContain(-1);
  expect(places).toEqual(places.toSorted((a, b) => a - b));
});

test('every document opens as a workbook, with private fields only where the producer chose them', async () => {
  for (const name of documentNames) {
    const sheets = await readWorkbook(await download(`name=${name}&format=xlsx&fields=${tier}`));
    expect(JSON.stringify(sheets).includes('B list'), name).toBe(name === 'caterer-sheet');
    if (name === 'report') expect(sheets.map(({ sheet }) => sheet)).toContain('By Diet a b');
    if (name === 'door-list') expect(sheets[0]!.data.flat()).toContain('=1+1');
  }
  expect(await pdfText('caterer-sheet')).toMatch(/Issued .* Full 0 7 7 .* Vegan 0 7/);
});

test('a device with unsent work makes both provisional, by name, until it is written off', async () => {
  const deviceId = randomUUID();
  await rita.must('POST', `/events/${eventId}/devices`, {
    deviceId,
    readyOffline: true,
    waiting: 2,
    state: 'on_shift',
  });
  expect(await paula.must('GET', `/events/${eventId}/report`)).toMatchObject({
    provisional: true,
    caveats: [{ kind: 'device', displayName: 'Rita', waiting: 2 }],
  });
  for (const name of ['report', 'statement']) {
    expect(await pdfText(name)).toContain("PROVISIONAL Rita's device had 2 unsent changes");
  }
  await paula.must('POST', `/events/${eventId}/devices/${deviceId}/users/${rita.id}/write-off`);
  expect(await pdfText('statement')).not.toContain('PROVISIONAL');
});

test("the caterer's totals add up to everyone, and a table's heading leaves out who declined", async () => {
  await paula.addGuest(eventId, 'Hugo', { table: '1' });
  await paula.addGuest(eventId, 'Iara', { table: '1', rsvp: 'declined' });
  expect(await pdfText('caterer-sheet')).toMatch(/People 0 8 8 .* Vegan 0 7 Not stated 0 1/);
  expect(await pdfText('table-list')).toContain('Table 1 · 8 people · 1 declined');
});

test('prices never reach a receptionist or the client', async () => {
  const client = await paula.admitByLink(eventId, 'client');
  for (const user of [rita, client]) {
    const seen = [await user.send('GET', `/events/${eventId}/guests`), await user.send('GET', '/events')];
    expect(JSON.stringify(seen)).not.toMatch(/Cents|billing/);
    expect(JSON.stringify(seen).includes('"headsContracted":2')).toBe(user === rita);
    expect((await user.send('GET', `/events/${eventId}/report`)).status).toBe(403);
  }
});

test('there is no statement without a contract', async () => {
  const answer = await paula.send('GET', `/events/${await paula.createEvent()}/document?name=statement`);
  expect(answer).toMatchObject({ status: 409, body: { code: 'no_contract' } });
});

test('everyone who did not come is named with their answer, but only once the event has started', async () => {
  const event = await paula.createEvent({ startsAt: new Date(Date.now() + 86_400_000).toISOString() });
  const ana = await paula.addGuest(event, 'Ana', { rsvp: 'confirmed', table: 'Padrinhos' });
  await paula.addGuest(event, 'Bia', { rsvp: 'declined' });
  await paula.addGuest(event, 'Caio');
  await paula.addGuest(event, 'Davi', { rsvp: 'confirmed' });
  const report = () => paula.must('GET', `/events/${event}/report`);
  expect(await report()).toMatchObject({ started: false, absent: 0, noShows: 0, missing: [], absentees: [] });
  expect(await pdfText('report', event)).toContain('nobody is a no-show yet. None.');

  await paula.apply(event, [{ kind: 'event.edit', changes: { startsAt: Date.now() - 1000 } }]);
  await paula.checkIn(event, ana.id);
  expect(await report()).toMatchObject({ started: true, attended: 1, absent: 3, noShows: 1 });
  const text = await pdfText('report', event);
  expect(text).toContain('Davi Confirmed Caio No answer Bia Declined');
  expect(text).toContain('Ana Padrinhos');
  const sheets = await readWorkbook(await download('name=report&format=xlsx', event));
  const rows = sheets.find(({ sheet }) => sheet === 'Did not come')!.data.slice(-3);
  expect(rows.map((row) => row.slice(0, 2).join(' '))).toEqual(['Davi Confirmed', 'Caio No answer', 'Bia Declined']);
});

test("the door list has a party's notes, tells its seats apart, and has lines for walk-ins", async () => {
  const event = await paula.createEvent();
  const companions = (['adult', 'child', 'infant'] as const).map((band) => ({ id: randomUUID(), band }));
  await paula.addGuest(event, 'Ana', { notes: 'Wheelchair', companions });
  expect(await pdfText('door-list', event)).toMatch(
    /Ana Wheelchair .* Adult .* Child · Half .* · Free Walk-ins Write here/,
  );
});
