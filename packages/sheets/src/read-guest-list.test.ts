import { limits, readingSchema } from '@guestlist/domain';
import { describeWarning } from '@guestlist/messages/sheets';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { outline, read } from './lists/outline';
import { readGuestList } from './read-guest-list';

test('a bad cell costs no guest: it is kept in the notes and reported with its row', async () => {
  const reading = await read(
    'Lista\n\nNome;Fone;Qtd;RSVP\nLia;perguntar;muitos;sim\nRui;5,552E+12;1;viajando\n;51999990000;1;não',
  );
  expect(outline(reading)).toEqual(['Lia confirmed', 'Rui']);
  expect(reading.parties.map(({ notes }) => notes)).toEqual([
    'Qtd: muitos\nFone: perguntar',
    'Fone: 5,552E+12\nRSVP: viajando',
  ]);
  expect(reading.warnings.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '1 text_skipped',
    '4 bad_count',
    '4 bad_phone',
    '5 phone_ruined',
    '5 unknown_value',
    '6 no_name',
  ]);
  expect(describeWarning(reading.warnings[2], 'pt-BR')).toContain('"perguntar" não é um telefone válido');
});

test('other columns become fields of the kind that their values fit', async () => {
  const { fields } = await read(
    'Nome,Prato,Doação,Matrícula\nLia,Peixe,10,007\nRui,Carne,"2,5",12\nAda,Peixe,,\nIvo,Carne,,',
  );
  expect(fields).toMatchObject([
    { label: 'Prato', kind: 'choice', options: ['Peixe', 'Carne'] },
    { label: 'Doação', kind: 'number' },
    { label: 'Matrícula', kind: 'text' },
  ]);
});

test('an over-long name is shortened and kept whole in the notes', async () => {
  const name = `Lia ${'Prado'.repeat(40)}`;
  const { parties, warnings } = await read(`Nome\n${name}`);
  expect(parties).toMatchObject([{ name: `${name.slice(0, limits.nameLength - 1)}…`, notes: name }]);
  expect(warnings).toContainEqual(expect.objectContaining({ code: 'too_long', row: 2 }));
});

test('an order too large for one party is split without losing anyone', async () => {
  const reading = await read(`Pedido,Nome\n${Array.from({ length: 600 }, () => 'A1,Lia').join('\n')}`);
  expect(reading.parties.map(({ companions }) => companions.length)).toEqual([500, 98]);
});

test("says when the file's own total disagrees", async () => {
  const { warnings } = await read('Nome,Pessoas\nLia,2\nRui,2\nTotal,9');
  expect(warnings).toContainEqual(expect.objectContaining({ code: 'total_differs', value: '9', row: 4 }));
});

test('whatever the cells hold, the reading can be stored and every row is a guest or is reported', async () => {
  const headers = fc.uniqueArray(
    fc.constantFrom(
      ...'Sobrenome,Qtd,Acompanhantes,Família,Convite,Mesa,Fone,Crianças,Adultos,RSVP,Idade,Obs,Cor'.split(','),
    ),
    { maxLength: 5 },
  );
  const piece = fc.constantFrom(
    ...'Lia|Prado| e |+|2|(|)| - |,|família|esposa|Total|sim|51999990000|:|🎉|?|\n|/|Mesa 3'.split('|'),
    'x'.repeat(130),
  );
  const cell = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
  const rows = fc.array(fc.array(cell, { minLength: 6, maxLength: 6 }), { maxLength: 6 });
  const property = fc.asyncProperty(headers, rows, async (others, body) => {
    const table = [
      ['Nome', 'E-mail', ...others],
      ...body.map(([name, ...cells]) => [name, '', ...cells.slice(0, others.length)]),
    ];
    const text = table.map((cells) => cells.map((each) => `"${each}"`).join(';')).join('\n');
    const { reading } = await readGuestList(Buffer.from(text), { country: 'BR' });
    expect(v.parse(readingSchema, reading)).toEqual(reading);
    const accounted = [
      ...reading.warnings,
      ...reading.parties,
      ...reading.parties.flatMap(({ companions }) => companions),
    ].map(({ row }) => row);
    body.forEach(([name], index) => {
      if (name.includes('Lia')) expect(accounted).toContain(index + 2);
    });
  });
  await fc.assert(property, { seed: 5, numRuns: 400 });
});

test.each(['Vera Dias +2 (51) 98888-7777', 'Vera Dias +2 51 98888-7777'])(
  '%s has two seats and a phone',
  async (line) => {
    const { parties } = await read(`Hugo Reis\n${line}`);
    expect(parties[1]).toMatchObject({ name: 'Vera Dias', phone: '+5551988887777', companions: { length: 2 } });
  },
);
