import { expect, test } from 'vitest';
import { headerCandidates } from '../headers/header-row';
import { judgeRow } from './not-guests';

test.each([
  [3, [['Lista de convidados'], ['Total', '12'], ['Nome', 'Mesa'], ['Lia', '1']]],
  [2, [['Lista de convidados'], ['Nome'], ['Lia']]],
  [undefined, [['Zuzu Prado', 'Família da noiva', 'Mesa 4', 'Confirmado']]],
])('finds the header at %s', (row, rows) => expect(headerCandidates(rows)[0]?.row).toBe(row));

const usual = { bulleted: false, wide: false, upperCase: false };
const setting = { inNameColumn: true, others: [], afterBlank: false, spans: false, next: 'Lia', usual };

test.each([
  ['heading', ['Mesa 3', 'Amigos do noivo', 'Work friends', 'Pedal:']],
  ['total', ['TOTAL', 'Confirmados: 12']],
  ['text', ['Obs: falta conferir', 'Please fill in every column', '-----']],
  ['guest', ['Tia Zuzu', 'Marido da Ada', 'Pai da noiva', 'Suma Rao', 'Família Prado']],
])('lone cells that are a %s', (kind, texts) => {
  expect(texts.map((text) => judgeRow({ ...setting, text }).kind)).toEqual(texts.map(() => kind));
});
