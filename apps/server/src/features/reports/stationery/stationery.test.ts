import { randomUUID } from 'node:crypto';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiUser, startTestServer, type TestServer } from '../../../testing';

const LONG =
  'Maria da Conceição Aparecida de Albuquerque Cavalcanti Łukaszewicz e Vasconcelos Đorđević de Orléans e Bragança';
const company = randomUUID();
const guest = (name, rest) => ({ id: randomUUID(), name, companions: [], ...rest });
const erica = guest('Érica Reis', { table: '2', group: 'Bride', rsvp: 'confirmed', values: { [company]: 'Acme' } });
const maria = guest(LONG, { table: '2' });
const otto = guest('Otto Declined', { table: '2', rsvp: 'declined' });
let server: TestServer;
let paula: ApiUser;
let eventId: string;

beforeAll(async () => {
  server = await startTestServer();
  paula = await server.signUp('Paula');
  eventId = await paula.createEvent({ name: 'Gala', language: 'en' });
  const contract = { heads: 2, currency: 'BRL', headCents: 18_000, extraCents: 25_050, staffCents: 0 };
  await paula.apply(eventId, [
    { kind: 'field.add', field: { id: company, label: 'Company', kind: 'text', options: [] } },
    { kind: 'contract.edit', contract },
    { kind: 'event.edit', changes: { look: { colour: '#14284b', producer: 'Paula Eventos' } } },
  ]);
  const alvaro = guest('Álvaro Dias', { table: '10', companions: [{ id: randomUUID(), table: '10' }] });
  await paula.addGuests(eventId, [erica, maria, otto, alvaro, guest('Wanda Waiting', { table: '2', waiting: true })]);
});
afterAll(() => server.stop());

const ask = (query) => paula.fetch('GET', `/events/${eventId}/document?${query}`);
const open = async (query) => getDocumentProxy(new Uint8Array(await (await ask(query)).arrayBuffer()));
const pagesOf = async (query) => (await extractText(await open(query))).text.map((page) => page.replace(/\s+/g, ' '));
const namesIn = async (query) => (await pagesOf(query)).join().match(/Érica|Maria|Otto|Wanda|(of )?Álvaro/g);

test('place cards come in table order, with each name on both faces, for those who are expected', async () => {
  const names = ['Érica', 'Maria', 'Álvaro', 'of Álvaro'];
  expect(await namesIn('name=place-cards')).toEqual(names.flatMap((name) => [name, name]));
});

test('the chart goes from A to Z, and a table card names all who sit there', async () => {
  expect(await pagesOf('name=seating-chart')).toEqual([
    `Gala FIND YOUR TABLE A Álvaro Dias 10 E Érica Reis 2 M ${LONG} 2`,
  ]);
  expect(await namesIn('name=table-cards&group=Bride')).toEqual(['Érica', 'Maria', 'Érica', 'Maria']);
});

test.each([
  ['group=Bride', ['Érica']],
  ['rsvp=confirmed', ['Érica']],
  ['table=Mesa 02', ['Érica', 'Maria']],
  [`person=${otto.id}`, ['Otto']],
])('badges follow filter %#', async (filter, names) => {
  expect(await namesIn(`name=badges&${filter}`)).toEqual(names);
});

test('a badge and a place card show the chosen field', async () => {
  expect(await pagesOf(`name=place-cards&person=${erica.id}&detail=${company}`)).toEqual([
    expect.stringContaining('Table 2 · Acme'),
  ]);
  expect(await pagesOf(`name=badges&person=${erica.id}&detail=${company}`)).toEqual(['Gala Érica Reis Acme']);
});

test.each([
  ['pimaco-6183', { left: 110.4, right: 212, top: 63.5, bottom: 114.3 }],
  ['avery-5395', { left: 112.7, right: 198.4, top: 78.3, bottom: 137.6 }],
])('a long name stays whole within the fourth label of %s', async (sheet, label) => {
  const page = await (await open(`name=badges&person=${maria.id}&sheet=${sheet}&firstLabel=4`)).getPage(1);
  const lines = (await page.getTextContent()).items.filter(({ str }) => str.trim());
  expect(lines.map(({ str }) => str).join(' ')).toBe(`Gala ${LONG}`);
  const mm = (points) => (points / 72) * 25.4;
  const outside = lines.filter(({ transform: [, , , , x, y], width, height }) => {
    const baseline = mm(page.view[3] - y);
    return (
      mm(x) < label.left || mm(x + width) > label.right || baseline - mm(height) < label.top || baseline > label.bottom
    );
  });
  expect(outside).toEqual([]);
});

test.each(['name=badges&format=xlsx', 'name=badges&sheet=avery-5395&firstLabel=9'])('%s is refused', async (query) => {
  expect((await ask(query)).status).toBe(400);
});

test('the report has a cover and only the breakdowns chosen, and the statement has lines to sign', async () => {
  const [cover, ...pages] = await pagesOf('name=report&leftOut=byTable');
  expect(cover).toMatch(/Gala .* Paula Eventos$/);
  expect(pages.join().match(/By (group|table)/g)).toEqual(['By group']);
  expect((await pagesOf('name=statement')).join()).toMatch(/Producer Name, signature and date Caterer /);
});

test('the floor plan is one page, with its fixtures and the tables that nobody placed', async () => {
  const stage = { id: randomUUID(), kind: 'stage', x: 0, y: 0, width: 700, height: 300 };
  await paula.apply(eventId, [{ kind: 'plan.edit', fixtures: [stage], spots: [{ label: '2', x: 0, y: 400 }] }]);
  expect(await pagesOf('name=floor-plan')).toEqual(['Gala FLOOR PLAN Stage 2 10']);
});
