import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing';

const server = await startTestServer();
const producer = await server.signUp('Paula');
afterAll(() => server.stop());

const HEADER = 'Nome;Telefone;Mesa;Acompanhantes;RSVP';
const ANA = 'Ana Prado;51999990001;1;Rui Prado;';
const BIA = 'Bia Lemos;51999990002;2;;';
const CAIO = 'Caio Neves;;3;;';

/** An event that has imported `rows`. */
async function eventWith(rows, header = HEADER) {
  const id = await producer.createEvent();
  const at = `/events/${id}`;
  const fileOf = (lines, top = header) => Buffer.from([top, ...lines].join('\n'));
  const upload = async (file) =>
    `${at}/uploads/${(await producer.must<{ id: string }>('POST', `${at}/uploads`, file)).id}`;
  const people = async () =>
    (await producer.guests(id)).flatMap((party) => [party, ...party.companions]).filter((each) => !each.deletedAt);
  const person = async (name) => (await people()).find((each) => each.name === name)!;
  const apply = async (intent) => expect(await producer.apply(id, [intent])).toMatchObject([{ status: 'applied' }]);
  const event = {
    id,
    people,
    person,
    apply,
    names: async () => (await people()).map(({ name }) => name ?? '+1').sort(),
    preview: async (lines, choices = {}) => producer.must('POST', `${await upload(fileOf(lines))}/preview`, choices),
    import: async (lines, choices = {}, top = header) =>
      producer.must('POST', `${await upload(fileOf(lines, top))}/import`, choices),
    unattended: (lines, top = header) => producer.must('POST', `${at}/imports`, fileOf(lines, top)),
    export: async () => (await producer.fetch('GET', `${at}/export.csv`)).text(),
    checkIn: async (name) => producer.checkIn(id, (await person(name)).id),
    came: async () => (await people()).filter(({ entries }) => entries.length > 0).map(({ name }) => name),
    undo: (done) => producer.must('POST', `${at}/imports/${done.id}/undo`),
    fields: async () => (await server.services.views.read(id)).list.setup.fields,
    edit: async (name, changes) =>
      apply({ kind: 'people.edit', personIds: [(await person(name)).id], changes, seenVersion: 1000 }),
  };
  return { ...event, first: await event.import(rows) };
}

test('a second import adds and changes what the file did, and keeps all that happened on the list', async () => {
  const event = await eventWith([ANA, BIA, CAIO, 'Davi Rocha;;4;;', 'Eva Matos;;4;;']);
  await producer.checkIn(event.id, (await event.person('Rui Prado')).id);
  await event.apply({ kind: 'rsvp.record', personIds: [(await event.person('Bia Lemos')).id], rsvp: 'confirmed' });
  await event.edit('Caio Neves', { name: 'Dr. Carlos N.', table: '9' });
  await event.apply({ kind: 'people.delete', personIds: [(await event.person('Davi Rocha')).id] });

  const again = ['Nova Lima;;5;;', ANA.replace(';1;', ';7;'), BIA, CAIO, 'Davi Rocha;;4;;'];
  expect(await event.preview(again)).toMatchObject({ total: 6, doubts: [], missing: [{ name: 'Eva Matos' }] });
  expect(await event.import(again)).toMatchObject({ added: 1, updated: 2, unchanged: 2, deleted: 1 });
  expect(await event.names()).toEqual([
    'Ana Prado',
    'Bia Lemos',
    'Dr. Carlos N.',
    'Eva Matos',
    'Nova Lima',
    'Rui Prado',
  ]);
  expect(await event.person('Rui Prado')).toMatchObject({ table: '7', entries: [{ action: 'in' }] });
  expect(await event.person('Bia Lemos')).toMatchObject({ rsvp: 'confirmed' });
  expect(await event.person('Dr. Carlos N.')).toMatchObject({ table: '9' });
  expect(await event.import(again, { addDeleted: true })).toMatchObject({ added: 1, updated: 0 });
  expect(await event.import(again)).toMatchObject({ added: 0, updated: 0, deleted: 0 });
});

test("where both changed a value the list's stays, unless the file is preferred", async () => {
  const event = await eventWith([ANA, BIA]);
  await event.edit('Bia Lemos', { table: '8', rsvp: 'declined' });
  const again = [ANA, 'Bia Lemos;51999990002;5;;sim'];
  expect(await event.preview(again)).toMatchObject({ conflicts: 2, tally: { updated: 0 } });
  await event.import(again, { preferFile: true });
  expect(await event.person('Bia Lemos')).toMatchObject({ table: '5', rsvp: 'confirmed' });
});

test('an emptied cell clears its value, and a column that the file lacks clears nothing', async () => {
  const event = await eventWith([ANA, BIA]);
  await event.import(['Ana Prado;1', 'Bia Lemos;'], {}, 'Nome;Mesa');
  const { phone, table } = (await event.person('Bia Lemos')) as { phone?: string; table?: string };
  expect([phone, table]).toEqual(['+5551999990002', undefined]);
});

test('namesakes stay two, and each follows their own row', async () => {
  const [first, second] = ['João Silva;51999990003;1;;', 'João Silva;51999990004;2;;'];
  const event = await eventWith([first, second, CAIO, CAIO]);
  expect(await event.import([second.replace(';2;', ';6;'), CAIO, first, CAIO])).toMatchObject({ added: 0, updated: 1 });
  expect(await event.people()).toContainEqual(expect.objectContaining({ phone: '+5551999990004', table: '6' }));
  const other = await event.preview(['João Silva;51999990005;3;;']);
  expect(other).toMatchObject({ total: 5, doubts: [{ reason: 'other_phone', same: false }] });
});

test.each([
  ['similar_name', 'Ana Prado;51999990001;1;Rui Prado;', 'Anna Prado;51999990001;1;Rui Prado;'],
  ['similar_name', 'Ana Prado;;1;;', 'Ana Luiza Prado;;1;;'],
  ['same_phone', ANA, 'Nininha;51999990001;1;Rui Prado;'],
  ['other_phone', 'Ana Prado;51999990001;1;;', 'Ana Prado;51999990009;1;;'],
  ['same_seat', ANA, 'Ana Prado;51999990001;1;Leo Antunes;'],
])('%s is asked about: %s becomes %s', async (reason, before, after) => {
  const event = await eventWith([before, BIA, CAIO]);
  const { doubts, tally } = await event.preview([after, BIA, CAIO]);
  expect({ doubts, tally }).toMatchObject({
    doubts: [{ reason, row: 2, same: true }],
    tally: { added: 0, updated: 1 },
  });
  const denied = await event.preview([after, BIA, CAIO], { matches: { [doubts[0].id]: false } });
  expect(denied.tally.added).toBeGreaterThan(0);
  expect(denied.parties[0].dropped ?? denied.missing).not.toEqual([]);
});

test('seats are named from either side, and nobody is doubled by moving or merging', async () => {
  const event = await eventWith(['Ana Prado +1;;1;;', 'Bia Lemos +1;;2;;', CAIO, 'Kaio Nevis;;3;;']);
  const [seat] = (await producer.guests(event.id)).find(({ name }) => name === 'Bia Lemos')!.companions;
  await event.apply({ kind: 'seat.name', personId: seat.id, name: 'Leo Antunes' });
  const [keptId, mergedId] = [(await event.person('Caio Neves')).id, (await event.person('Kaio Nevis')).id];
  await event.apply({ kind: 'people.merge', keptId, mergedId });
  await event.import(['Ana Prado;;1;Rui Prado;', 'Bia Lemos +1;;2;;', CAIO, 'Kaio Nevis;;3;;']);
  const everyone = ['Ana Prado', 'Bia Lemos', 'Caio Neves', 'Leo Antunes', 'Rui Prado'];
  expect(await event.names()).toEqual(everyone);
  await event.import(['Rui Prado;;1;Ana Prado;', 'Bia Lemos;;2;Caio Neves;', 'Leo Antunes;;2;;']);
  expect(await event.names()).toEqual(everyone);
});

test('columns go to the fields that the event has, renamed ones too, or to new ones if they do not fit', async () => {
  const rows = ['Ana Prado;Peixe;12', 'Bia Lemos;Carne;3', 'Caio Neves;Peixe;4', 'Davi Rocha;Carne;5'];
  const event = await eventWith(rows, 'Nome;Prato;Vaga');
  const [dish] = await event.fields();
  await event.apply({ kind: 'field.edit', fieldId: dish.id, changes: { label: 'Menu' } });
  const again = [...rows, 'Eva Matos;Vegano;B7', 'Fabio Reis;PEIXE;007'];
  await event.import(again);
  expect(await event.import(again)).toMatchObject({ updated: 0 });
  expect(await event.fields()).toMatchObject([
    { label: 'Menu', options: ['Peixe', 'Carne', 'Vegano'] },
    { label: 'Vaga', kind: 'number' },
    { label: 'Vaga (2)', kind: 'text' },
  ]);
  expect(Object.values((await event.person('Fabio Reis')).values)).toEqual(['Peixe', '007']);
});

test('rows of an export are taken by id, and what was edited after the export is kept', async () => {
  const event = await eventWith([ANA, BIA, CAIO]);
  await event.edit('Caio Neves', { table: '33' });
  const exported = await (await producer.fetch('GET', `/events/${event.id}/export.csv`)).text();
  await event.edit('Ana Prado', { table: '11', rsvp: 'confirmed' });
  await producer.fetch('GET', `/events/${event.id}/export.xlsx`);
  const edited = exported.replace('Bia Lemos', 'Zuleica e Zeca +2').replace(',33,', ',3,');
  expect(await event.import([], {}, edited)).toMatchObject({ added: 0, updated: 2 });
  expect(await event.names()).toEqual(['Ana Prado', 'Caio Neves', 'Rui Prado', 'Zuleica e Zeca +2']);
  expect(await event.person('Caio Neves')).toMatchObject({ table: '3' });
  expect(await event.person('Ana Prado')).toMatchObject({ table: '11', rsvp: 'confirmed' });
});

test('an undo takes back changes, people and fields, and spares whoever came or was added since', async () => {
  const event = await eventWith([ANA, BIA, CAIO, 'Davi Rocha;;4;Eva Rocha;']);
  const second = await event.import(['Ana Prado;5;Acme', 'Bia Lemos;6;', 'Nova Lima;6;Acme'], {}, 'Nome;Mesa;Empresa');
  await event.edit('Bia Lemos', { table: '9' });
  await event.undo(second);
  expect([(await event.person('Ana Prado')).table, (await event.person('Bia Lemos')).table]).toEqual(['1', '9']);
  expect(await event.fields()).toEqual([]);

  await producer.checkIn(event.id, (await event.person('Rui Prado')).id);
  const companion = { id: randomUUID(), name: 'Lia Neves' };
  await event.apply({
    kind: 'companion.add',
    guestId: (await event.person('Caio Neves')).id,
    companion,
    origin: 'list',
  });
  expect(await event.undo(event.first)).toMatchObject({ spared: 3 });
  expect(await event.undo(event.first)).toMatchObject({ spared: 3 });
  expect(await event.names()).toEqual(['Ana Prado', 'Caio Neves', 'Lia Neves', 'Rui Prado']);
  expect(await event.import([ANA, BIA, CAIO])).toMatchObject({ added: 1, deleted: 0 });
});

const BRIDES = ['Tia Maria;;1;;', 'João;;1;;', 'Ana Prado;;2;;', 'Bia Lemos;;2;;'];
const GROOMS = ['Tia Maria;;8;;', 'João;;9;;', 'Caio Neves', 'Davi Rocha', 'Eva Matos', 'Gil Dias', 'Ivo Sá'];

test.each([
  ["the groom's after the bride's", BRIDES, GROOMS],
  ["the bride's after the groom's", GROOMS, BRIDES],
  ['neither with tables', BRIDES.map((row) => row.split(';')[0]), GROOMS.map((row) => row.split(';')[0])],
  ['with a full name', BRIDES.with(1, 'João Silva;;1;;'), GROOMS.with(1, 'João Silva;;9;;')],
])('namesakes on two lists stay two people, and are asked about: %s', async (_, first, second) => {
  const event = await eventWith(first);
  const asked = { reason: 'same_name', same: false };
  expect(await event.preview(second)).toMatchObject({ total: 11, doubts: [asked, asked] });
  const { sure, warnings } = await event.unattended(second);
  expect([sure, warnings.filter(({ code }) => code === 'doubtful_match').length]).toEqual([false, 2]);
  for (const again of [first, second]) expect(await event.import(again)).toMatchObject({ added: 0, updated: 0 });
  expect(await event.people()).toHaveLength(11);
});

test('a list of first names that is seated anew is still the same list', async () => {
  const event = await eventWith(['Tia Maria;;1;;', 'João;;1;;', 'Lia;;2;;']);
  const seated = ['Tia Maria;;4;;', 'João;;5;;', 'Lia;;6;;'];
  expect(await event.preview(seated)).toMatchObject({ total: 3, doubts: [], tally: { updated: 3 } });
});

test.each([
  ['Paula Reis', 'Paulo Reis'],
  ['Gabriel Reis', 'Gabriela Reis'],
  ['Marcos Reis', 'Marcos Reis Filho'],
  ['Marcos Reis Filho', 'Marcos Reis Neto'],
  ['Sr. Darci Reis', 'Sra. Darci Reis'],
])('%s and %s are two people until the producer says otherwise', async (before, after) => {
  for (const row of [(name) => `${name};51999990007;1;;`, (name) => `Ana Prado;;1;${name};`]) {
    const event = await eventWith([row(before), BIA, CAIO]);
    expect(await event.preview([row(after), BIA, CAIO])).toMatchObject({
      doubts: [{ reason: 'similar_name', same: false }],
      tally: { added: 1, updated: 0 },
    });
  }
});

test.each([
  ['Rui Prado', 'Ruy Prado'],
  ['Rui Prado', 'Leo Antunes'],
  ['Ana Prado', 'Anna Prado'],
  ['Ana Prado', 'Nina Lopes'],
])('the check-in of %s passes to %s only when the producer says so', async (before, after) => {
  const event = await eventWith([ANA, BIA, CAIO]);
  await event.checkIn(before);
  const typedOver = await event.unattended([], (await event.export()).replace(before, after));
  expect([typedOver.sure, await event.came()]).toEqual([false, [before]]);
  await event.undo(typedOver);

  const revised = [ANA.replace(before, after), BIA, CAIO];
  const [doubt] = (await event.preview(revised)).doubts;
  expect(doubt).toMatchObject({ same: false, onList: { name: before, came: true } });
  await event.import(revised, { matches: { [doubt.id]: true } });
  expect(await event.came()).toEqual([after]);
});

test.each(['above', 'below'])('a new guest typed over a copy %s an exported row is someone new', async (place) => {
  const event = await eventWith([ANA, BIA, CAIO]);
  await event.checkIn('Caio Neves');
  const file = (await event.export()).replace(/^Caio Neves(.*)$/m, (row, rest) =>
    (place === 'above' ? [`Zeca Lins${rest}`, row] : [row, `Zeca Lins${rest}`]).join('\r\n'),
  );
  expect(await event.unattended([], file)).toMatchObject({ added: 1, updated: 0 });
  expect(await event.unattended([], file)).toMatchObject({ added: 0, updated: 0 });
  expect(await event.came()).toEqual(['Caio Neves']);
});

test('an older export, imported again, takes back no later edit', async () => {
  const event = await eventWith([ANA, BIA, CAIO]);
  const older = (await event.export()).replace(',2,', ',5,');
  await event.import([], {}, older);
  await event.edit('Caio Neves', { table: '33', notes: 'Cadeirante' });
  await event.export();
  expect(await event.unattended([], older)).toMatchObject({ updated: 0, warnings: [{ code: 'value_kept' }] });
  expect(await event.unattended([], older)).toMatchObject({ updated: 0 });
  expect(await event.person('Caio Neves')).toMatchObject({ table: '33', notes: 'Cadeirante' });
  const newer = (await event.export()).replace(',33,', ',34,').replace(',5,', ',6,');
  expect(await event.import([], {}, newer)).toMatchObject({ updated: 2 });
});

test('whoever is added again is the same person, with the check-in that they had', async () => {
  const event = await eventWith([ANA, BIA, CAIO]);
  await event.checkIn('Ana Prado');
  const ana = await event.person('Ana Prado');
  await event.apply({ kind: 'people.delete', personIds: [ana.id], seenCheckIns: ana.entries.map(({ id }) => id) });
  await event.import(['Ana Prado;51999990001;4;;', BIA, CAIO], { addDeleted: true });
  expect(await event.names()).toEqual(['Ana Prado', 'Bia Lemos', 'Caio Neves']);
  expect(await event.person('Ana Prado')).toMatchObject({ id: ana.id, table: '4', entries: [{ action: 'in' }] });
  expect(await producer.must('GET', `/events/${event.id}/report`)).toMatchObject({ attended: 1 });
});

test('seats that the file dropped are shown, can be removed, and come back with an undo or a later file', async () => {
  const event = await eventWith(['Bruna Dias +3', BIA, CAIO]);
  const [, , used] = (await producer.guests(event.id)).find(({ name }) => name === 'Bruna Dias')!.companions;
  await producer.checkIn(event.id, used.id);
  const fewer = ['Bruna Dias +1', BIA, CAIO];
  expect((await event.unattended(fewer)).warnings).toMatchObject([{ code: 'companions_kept', row: 2 }]);
  const remove = (await event.preview(fewer)).parties[0].dropped.map(({ id }) => id);
  const done = await event.import(fewer, { remove: [...remove, used.id] });
  expect([done.removed, (await event.people()).length, (await event.came()).length]).toEqual([2, 4, 1]);
  await event.undo(done);
  expect(await event.people()).toHaveLength(6);
  await event.import(fewer, { remove });
  expect(await event.import(['Bruna Dias +2', BIA, CAIO])).toMatchObject({ added: 1, deleted: 0 });
});

test('a row of an erased guest changes nothing, says so, and leaves no record of the name', async () => {
  const event = await eventWith([ANA, BIA, CAIO]);
  const exported = await event.export();
  await producer.must('POST', `/events/${event.id}/people/${(await event.person('Ana Prado')).id}/erasure`);
  for (const file of [exported, [HEADER, ANA, BIA, CAIO].join('\n')]) {
    const { added, updated, warnings } = await event.unattended([], file);
    expect([added, updated, warnings.at(-1).code]).toEqual([0, 0, 'stays_erased']);
  }
  const kept = server.services.db.selectFrom('importRecords').selectAll().where('eventId', '=', event.id);
  expect(JSON.stringify(await kept.execute())).not.toContain('Ana Prado');
});
