import { describeOption, describeQuestion } from '@guestlist/messages/sheets';
import { expect, test } from 'vitest';
import { outline, read } from './outline';

const noted = (remark, header = 'Obs') => `Nome;${header}\nIara Melo;${remark}\nPedro Vaz;vegano`;

test.each([
  ['people_mentioned', noted('vai levar o marido'), [2, 3]],
  ['people_mentioned', noted('vem com a esposa e 2 filhos pequenos'), [2, 5]],
  ['people_mentioned', noted('+1 (Alex)'), [2, 3]],
  ['people_mentioned', noted('vai com a Mariana'), [2, 3]],
  ['people_mentioned', noted('confirmou 4 pessoas'), [2, 5]],
  ['people_mentioned', noted('viene con la novia', 'Detalle'), [2, 3]],
  ['people_mentioned', 'Iara Melo (ela + 3)\nPedro Vaz', [2, 5]],
  ['size_unknown', 'Nome\nPedro Vaz\nFamília Melo', [2, 3, 4]],
  ['size_unknown', 'Name,Party size\nAmy Day & Family,0\nTom Hale,2', [4, 5, 6]],
  ['count_differs', 'Nome;Qtd\nAna e Rui Melo;1\nPedro e Lia Vaz;2\nIvo e Bia Luz;2\nTéo Paz;1\nEva Sá;1', [8, 7]],
  ['bad_count', 'Nome;Qtd\nIara Melo;a ver\nPedro Vaz;2\nAna Luz;1', [4, 5, 6]],
  ['total_differs', 'Nome;Qtd\nIara Melo;2\nPedro Vaz;3\nTotal;5\n\nAna Luz;2', [7, 5]],
  ['total_differs', 'Nome;Qtd\nIara Melo;2\nPedro Vaz;3\nTotal;9', [5]],
  ['column_meaning', 'Nome,Extra\nAna Reis,4\nBia Luz,5\nCaio Paz,6', [3, 18]],
])('asks %s of %j, and is sure of the count that each answer promised', async (code, list, counts) => {
  const { sure, people, questions } = await read(list);
  expect({ sure, people, questions }).toMatchObject({ sure: false, people: counts[0], questions: [{ code }] });
  const [question] = questions;
  expect(question.options.map((option) => option.people)).toEqual(counts);
  for (const option of question.options) {
    expect(await read(list, 'BR', ...option.corrections)).toMatchObject({ sure: true, people: option.people });
    expect(describeQuestion(question, 'pt-BR') + describeOption(option, 'pt-BR')).not.toMatch(/\{\{|undefined|""/);
  }
});

test.each([
  noted('sentar com os pais'),
  noted('não vai levar o marido'),
  noted('amiga da noiva'),
  noted('vai levar 2 garrafas'),
  noted('vem com o Pedro'),
  noted('+55 51 99999-0000'),
  'Nome;Qtd;Obs\nIara Melo;2;vai levar o marido\nPedro Vaz;1;',
])('stays sure of %j, which mentions nobody more', async (list) => {
  expect(await read(list)).toMatchObject({ sure: true });
});

test('a row takes the head count that it is given, and a name that does not fit stays in the notes', async () => {
  const sizes = [
    { row: 2, people: 1 },
    { row: 3, people: 3 },
  ];
  const reading = await read('Nome;Mesa\nAna e Rui Melo;1\nPedro Vaz;2', 'BR', { kind: 'sizes', sheet: '', sizes });
  expect(outline(reading)).toEqual(['Ana Melo #1', 'Pedro Vaz #2 / ? / ?']);
  expect(reading.parties[0].notes).toBe('Rui Melo');
  expect(reading.account).toMatchObject([{ people: 2 }, { code: 'seatsAdded', people: 2 }]);
});

test.each([
  ['a few parties that all differ in size', 'Nome;Qtd\nAna Luz;2\nBia Sá;5\nCaio Paz;1\nDavi Reis;4\nEva Melo;3', 15],
  [
    'chairs for children beside named companions',
    [
      'Nome;Acompanhante;Kids chairs',
      ...['Luz', 'Paz', 'Reis', 'Melo', 'Dias', 'Lima'].map(
        (name, at) => `Ana ${name};Rui ${name};${Number(at === 0)}`,
      ),
    ].join('\n'),
    12,
  ],
  ['one slip in a count', 'Nome;Qtd\nAna e Rui Melo;1\nPedro Vaz;2', 4],
  ['a remark beside the number of a table', 'Mesa 1;Mesa 2 (reservada)\nAna Luz;Caio Paz\nBia Sá;Davi Reis', 4],
  [
    'other names of the same people',
    'Guests;Alternate Names\nMary Hale, Kenneth Hale;Ken Hale\nSarah Su, Timothy Su;Tim Su\nJean Lee;',
    5,
  ],
  [
    'wishes for the seating',
    [
      'Guest,Together1,Together2',
      ...['Alice', 'Bob', 'Charlie', 'David', 'Emma', 'Frank', 'Grace', 'Henry', 'Jack'].map((name, at, all) => [
        name,
        all[(at + 1) % 9],
        all[(at + 3) % 9],
      ]),
    ].join('\n'),
    9,
  ],
])('reads %s', async (_, list, people) => {
  expect(await read(list)).toMatchObject({ people });
});

test('a remark is no part of the number of a table', async () => {
  const reading = await read('Mesa 1;Mesa 2 (reservada)\nAna Luz;Caio Paz\nBia Sá;Davi Reis');
  expect(reading.parties.map(({ table }) => table)).toEqual(['1', '1', '2', '2']);
});

test('tables that were bought are not tables to sit at', async () => {
  const reading = await read('Name,Tables,Tickets\nWendy Hart,2,20\nVictor Ames,1,10\nMary Bell,1,10', 'US');
  expect(reading.parties.map(({ table }) => table)).toEqual([undefined, undefined, undefined]);
});
