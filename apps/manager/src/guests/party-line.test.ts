import { expect, test } from 'vitest';
import { readPartyLine } from './party-line';

const phone = '+5551999990000';

test.each([
  ['Ana Costa e Silva', { name: 'Ana Costa e Silva', companions: [] }],
  ['Carla Dias +2 mesa 4', { name: 'Carla Dias', companions: [undefined, undefined], table: '4' }],
  ['Carla, Bia & Caio table 12 (51) 99999-0000', { name: 'Carla', companions: ['Bia', 'Caio'], table: '12', phone }],
  ['Carla +55 51 99999-0000 +1', { name: 'Carla', companions: [undefined], phone }],
  ['Carla +2 51 99999-0000', { name: 'Carla', companions: [undefined, undefined], phone }],
  ['Carla +5551999990000 mesa dos Noivos', { name: 'Carla', companions: [], table: 'dos Noivos', phone }],
  ['Carla 99999-0000', { name: 'Carla', companions: [], badPhone: '99999-0000' }],
  ['Ana Mesa', { name: 'Ana Mesa', companions: [] }],
])('%s', (line, party) => {
  expect(readPartyLine(line, 'BR')).toEqual(party);
});
