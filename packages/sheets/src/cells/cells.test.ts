import { expect, test } from 'vitest';
import { readBand, readRsvp } from './answers';
import { readCount } from './counts';
import { splitNames } from './names';
import { readPhone } from './phones';

test.each([
  ['confirmed', ['SIM', 'Confirmada', 'Joyfully Accept', 'Asistirá', "Yes, wouldn't miss it", '✅']],
  ['declined', ['NAO', 'Não comparecerá', 'Regret', 'Cancelado', 'Not attending', 'No podré ir']],
  ['none', ['Pendente', 'Não confirmado', 'No response', 'Talvez', 'Ainda não sei', 'Convite enviado']],
  [undefined, ['viajando', 'Peixe']],
])('answers that mean %s', (rsvp, texts) => expect(texts.map(readRsvp)).toEqual(texts.map(() => rsvp)));

test.each([
  ['2,0', 2],
  ['três', 3],
  ['2 adultos e 1 criança', 3],
  ['eu + 1', 2],
  ['2 a 3', undefined],
  ['1.5', undefined],
  ['-1', undefined],
  ['2027-01-02', undefined],
])('the count in "%s" is %s', (text, people) => expect(readCount(text)?.people).toBe(people));

test('ages and words give bands', () => {
  expect(['8 meses', '7', '15 anos', 'Adulto', 'F'].map(readBand)).toEqual([
    'infant',
    'child',
    'teen',
    'adult',
    undefined,
  ]);
});

test.each([
  ['Ivo Costa e Silva', ['Ivo Costa e Silva']],
  ['Lia Prado e Rui', ['Lia Prado', 'Rui']],
  ['Ana e Maria Clara', ['Ana', 'Maria Clara']],
  ['João e Maria da Luz', ['João da Luz', 'Maria da Luz']],
  ['Téo + esposa Bel', ['Téo', 'Bel']],
  ['Téo e dois filhos', ['Téo', undefined, undefined]],
  ['Prado & Filhos Ltda', ['Prado & Filhos Ltda']],
])('splits "%s"', (text, names) => expect(splitNames(text).people.map(({ name }) => name)).toEqual(names));

test('a cell with two phones gives the first, and is kept', () => {
  expect(readPhone('51 99999-0000 ou 51 3333-4444', { country: 'BR' })).toEqual({
    phone: '+5551999990000',
    leftOver: true,
  });
});
