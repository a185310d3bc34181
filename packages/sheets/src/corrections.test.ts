import { columnMeanings } from '@guestlist/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outline, read, workbook } from './lists/outline';
import { readGuestList } from './read-guest-list';

const sheet = '';
const column = (index, meaning, person?) => ({ kind: 'column', sheet, column: index, meaning, person });
const parties = (by, index?) => ({ kind: 'parties', sheet, rule: { by, column: index } });
const rows = (role, ...numbers) => ({ kind: 'rows', sheet, rows: numbers, role });

test.each([
  ['a meaning, whatever the header says', 'Nome,Extra\nLia,4\nRui,5', [column(1, 'table')], ['Lia #4', 'Rui #5']],
  ['the later of two corrections', 'Nome,Cor\nLia,2', [column(1, 'table'), column(1, 'partySize')], ['Lia / ?']],
  ['another column of names', 'Nome,Cor\nLia,Azul', [column(1, 'name')], ['Azul']],
  ['another column of answers', 'Nome,RSVP,Dia 2\nLia,sim,não', [column(2, 'rsvp')], ['Lia declined']],
  [
    'whose a column is',
    'Nome,Xa,Xb,Xc\nLia,Rui,Vale,não',
    [column(1, 'firstName', 2), column(2, 'lastName', 2), column(3, 'rsvp', 2)],
    ['Lia / Rui Vale declined'],
  ],
  [
    "a column that is the guest's alone",
    'Nome,Cônjuge,RSVP\nLia,Rui,sim',
    [column(2, 'rsvp', 1)],
    ['Lia confirmed / Rui none'],
  ],
  ['a header row', 'Lia\nRui\nAda', [{ kind: 'headerRow', sheet, row: 2 }], ['Ada']],
  ['no header', 'Nome\nRui', [{ kind: 'headerRow', sheet, row: 0 }, rows('guest', 1)], ['Nome', 'Rui']],
  ['a last row', 'Nome\nLia\nRui', [{ kind: 'lastRow', sheet, row: 2 }], ['Lia']],
  ['no separator', 'Prado,Lia\nVale,Rui', [{ kind: 'separator', separator: 'none' }], ['Prado,Lia', 'Vale,Rui']],
  ['a separator', 'Ana, Prado\nRui, Vale', [{ kind: 'separator', separator: ',' }], ['Ana Prado', 'Rui Vale']],
  ['a party for each row', 'Nome,Família\nLia,Prado\nRui,Prado', [parties('row')], ['Lia', 'Rui']],
  ['a key that is a custom field', 'Nome,Família\nLia,Prado\nRui,Prado', [column(1, 'field')], ['Lia', 'Rui']],
  ['parties by key', 'Nome,Lado\nLia,Noiva\nAda,Noivo\nRui,Noiva', [parties('key', 1)], ['Lia / Rui', 'Ada']],
  ['a column that is a key', 'Nome,Mesa\nLia,1\nAda,2\nRui,1', [column(1, 'household')], ['Lia / Rui', 'Ada']],
  ['parties by runs', 'Nome,Cor\nLia,a\nIvo,a\nAda,b\nRui,a', [parties('run', 1)], ['Lia / Ivo', 'Ada', 'Rui']],
  [
    'a cell that opens a party',
    'Nome,Email\nLia,l@x.com\nRui,\nAda,a@x.com',
    [parties('opener', 1)],
    ['Lia / Rui', 'Ada'],
  ],
  ['a mark on companions', 'Nome,Cor\nLia,\nRui,x\nAda,', [parties('follower', 1)], ['Lia / Rui', 'Ada']],
  ['links', 'Nome,Cidade\nLia,\nAda,\nRui,Lia', [parties('link', 1)], ['Lia / Rui', 'Ada']],
  ['empty rows between parties', 'Nome\nLia\nRui\n\nAda', [parties('gap')], ['Lia / Rui', 'Ada']],
  [
    "each row's own seats",
    'Nome,Família,Qtd\nLia,Prado,2\nRui,Prado,2',
    [{ kind: 'seats', sheet, rule: 'row' }],
    ['Lia / Rui / ? / ?'],
  ],
  ['counts that add nobody', 'Nome,Qtd,Acompanhante?\nLia,3,sim', [{ kind: 'seats', sheet, rule: 'names' }], ['Lia']],
  [
    'a table that carries down',
    'Nome,Mesa\nLia,3\nRui,',
    [{ kind: 'fillDown', sheet, column: 1, fill: true }],
    ['Lia #3', 'Rui #3'],
  ],
  [
    'rows that are and are not guests',
    'Nome\nPadrinhos\nLia\nRui\nAda',
    [rows('guest', 2), rows('leftOut', 3), rows('companion', 5)],
    ['Padrinhos', 'Rui / Ada'],
  ],
  [
    'one name',
    'Nome\nLia e Rui\nAda e Ivo',
    [{ kind: 'names', sheet, rows: [2], split: false }],
    ['Lia e Rui', 'Ada / Ivo'],
  ],
  ['two names', 'Nome\nIvo Costa e Silva', [{ kind: 'names', sheet, split: true }], ['Ivo Costa / Silva']],
  [
    "a wording's meaning",
    'Nome,RSVP\nLia,OK\nRui,ok!\nAda,sim',
    [{ kind: 'answer', wording: 'Ok', meaning: 'none' }],
    ['Lia', 'Rui', 'Ada confirmed'],
  ],
])('obeys %s', async (_, list, corrections, expected) => {
  expect(outline(await read(list))).not.toEqual(expected);
  expect(outline(await read(list, 'BR', ...corrections))).toEqual(expected);
});

test('obeys the choice of sheets', async () => {
  const file = workbook({ A: { rows: [['Nome'], ['Lia']] }, B: { rows: [['Nome'], ['Rui']], hidden: true } });
  const use = (name, used) => ({ kind: 'sheet', sheet: name, used });
  expect(outline(await read(file, 'BR', use('A', false), use('B', true)))).toEqual(['Rui']);
});

test('accounts for the head count, marks each row, and lists each wording once', async () => {
  const list =
    'Festa\nNome,Qtd,RSVP\nPadrinhos,,\nLia e Rui,3,Sim\nAda +1,,SIM\nAcompanhante,,\nIvo,1,Não vejo a hora de ir\nTotal,7,';
  const { reading, marked } = await readGuestList(Buffer.from(list), { country: 'BR' });
  expect(reading.account.map((line) => [line.code, line.people, line.rows])).toEqual([
    ['rows', 6, [3, 4, 5, 6, 7, 8]],
    ['namesInCell', 1, [4]],
    ['seatsInCell', 1, [5]],
    ['seatsInColumn', 1, [4]],
    ['heading', -1, [3]],
    ['total', -1, [8]],
  ]);
  expect(
    marked()[0]
      .rows.map(({ role, people }) => `${role} ${people}`)
      .join(),
  ).toBe('text 0,header 0,heading 0,guest 3,guest 2,companion 1,guest 1,total 0');
  expect(reading.wordings).toEqual([
    { wording: 'Sim', meaning: 'confirmed', known: true, count: 2 },
    { wording: 'Não vejo a hora de ir', meaning: 'none', known: false, count: 1 },
  ]);
});

test('whatever its column is said to mean, the text of a cell is somewhere in the result', async () => {
  // A second name column is a second list, and a key is used up by making the party.
  const kept = columnMeanings.filter((meaning) => !['ignore', 'name', 'household'].includes(meaning));
  const words = ['Kravel', 'Moktir', 'Blywex', 'Quofen'];
  const said = fc.record({ meaning: fc.constantFrom(...kept), person: fc.constantFrom(undefined, undefined, 2) });
  const property = fc.asyncProperty(fc.array(said, { minLength: 4, maxLength: 4 }), async (columns) => {
    const corrections = columns.map(({ meaning, person }, place) => column(place + 1, meaning, person));
    const reading = await read(`Nome,Xa,Xb,Xc,Xd\nLia,${words.join()}`, 'BR', column(0, 'name'), ...corrections);
    for (const word of words) expect(JSON.stringify(reading.parties)).toContain(word);
    expect(reading.account.reduce((sum, line) => sum + line.people, 0)).toBe(reading.people);
  });
  await fc.assert(property, { seed: 14, numRuns: 500 });
});

test('corrections carry over to a file with the same headers, but for those to single rows', async () => {
  const header = ['Nome', 'Bocas', 'RSVP'];
  const corrections = [
    { ...column(1, 'partySize'), sheet: 'Prado' },
    { ...rows('leftOut', 3), sheet: 'Prado' },
    { kind: 'answer', wording: 'Viajando', meaning: 'declined' },
  ];
  const { remember } = await read(
    workbook({ Prado: { rows: [header, ['Lia', 2, 'Viajando'], ['Rui', 1]] } }),
    'BR',
    ...corrections,
  );
  expect(JSON.stringify(remember)).not.toMatch(/Prado|viajando|Bocas/i);

  const next = async (table) =>
    (await readGuestList(workbook({ Nova: { rows: table } }), { country: 'BR', remembered: remember })).reading;
  const revised = await next([['Revisada'], header, ['Ada', 3, 'viajando']]);
  expect(outline(revised)).toEqual(['Ada declined / ? / ?']);
  expect(revised).toMatchObject({ sure: true, recalled: { length: 2 } });
  expect(
    (
      await next([
        ['Nome', 'Cor', 'RSVP'],
        ['Ada', 3],
      ])
    ).recalled,
  ).toEqual([]);
});
