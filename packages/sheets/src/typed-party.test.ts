import { expect, test } from 'vitest';
import { read } from './lists/outline';
import { readTypedParty } from './typed-party';

const phone = '+5551999990000';
const seat = undefined;
const brief = ({ name, companions, table, phone: number, notes, rsvp }) => ({
  names: [name, ...companions.map((each) => each.name)],
  table,
  phone: number,
  notes,
  rsvp,
});

test.each([
  ['Ana Costa e Silva', { names: ['Ana Costa e Silva'] }],
  ['Carla Dias +2 mesa 4', { names: ['Carla Dias', seat, seat], table: '4' }],
  ['Carla, Bia & Caio table 12 (51) 99999-0000', { names: ['Carla', 'Bia', 'Caio'], table: '12', phone }],
  ['Carla +55 51 99999-0000 +1', { names: ['Carla', seat], phone }],
  ['Carla +2 51 99999-0000', { names: ['Carla', seat, seat], phone }],
  ['Carla +5551999990000 mesa dos Noivos', { names: ['Carla'], table: 'dos Noivos', phone }],
  ['Ana Mesa', { names: ['Ana Mesa'] }],
  ['Marta Mesa Lopes', { names: ['Marta Mesa Lopes'] }],
  ['marta mesa lopes', { names: ['marta mesa lopes'] }],
  ['Vera Luz mesa VIP 2', { names: ['Vera Luz'], table: 'VIP 2' }],
  ['Paulo e Lia Reis mesa 4', { names: ['Paulo Reis', 'Lia Reis'], table: '4' }],
  ['Dr. and Mrs. Owen Alder, Jr.', { names: ['Dr. Owen Alder, Jr.', 'Mrs. Alder'] }],
  ['Sr. e Sra. Rui Vale Filho', { names: ['Sr. Rui Vale Filho', 'Sra. Vale'] }],
  ['Ivo e família (3)', { names: ['Ivo', seat, seat] }],
  ['Vó Nair (cadeirante)', { names: ['Vó Nair'], notes: 'cadeirante' }],
  ['Renata Melo - alérgica a camarão', { names: ['Renata Melo'], notes: 'alérgica a camarão' }],
  ['Fábio Nunes - não vai', { names: ['Fábio Nunes'], rsvp: 'declined' }],
  ['Diego Alves 9999-1234', { names: ['Diego Alves'], notes: '9999-1234' }],
  ['Ana Reis +501', { names: ['Ana Reis'], notes: '+501' }],
])('%s reads the same typed and imported', async (line, party) => {
  expect(brief(readTypedParty(line, 'BR'))).toEqual(party);
  expect(brief((await read(`Hugo Reis\nOlga Luz\n${line}`)).parties[2])).toEqual(party);
});

test('says what a form should refuse', () => {
  expect(readTypedParty('Carla 99999-0000', 'BR').badPhone).toBe('99999-0000');
  expect(readTypedParty('Carla +501', 'BR').badCount).toBe('+501');
  expect(['', '+2', 'mesa 4', '51 99999-0000'].map((line) => readTypedParty(line, 'BR').name)).toEqual([
    '',
    '',
    '',
    '',
  ]);
});
