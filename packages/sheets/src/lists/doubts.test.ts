import { expect, test } from 'vitest';
import { outline, read } from './outline';

const PHONES = 'Nome,Fone\nIara Melo,5199990000\nCiro Vaz,51 88880001\nOtto Weiss,5133334444\nUna Dale,9176550123';

test.each([
  ['people', 'Name,Entourage\nIara Melo,Paul Ames\nCiro Vaz,Mary Best'],
  ['a count', 'Nome,Bocas\nIara Melo,3\nCiro Vaz,2'],
  ['answers', 'Nome,Topa?\nIara Melo,sim\nCiro Vaz,não'],
  ['party keys', 'Nome,Protocolo\nIara Melo,K-70\nRui Melo,K-70\nCiro Vaz,K-71'],
  ['scattered party keys', 'Nome,Protocolo\nIara Melo,a7f3\nCiro Vaz,\nRui Melo,a7f3'],
])('warns of an unknown column that looks like %s', async (_, list) => {
  expect((await read(list)).warnings.map(({ code }) => code)).toEqual(['column_doubtful']);
});

test('asks whether a count includes the children who are counted beside it', async () => {
  const list = 'Nome,Pessoas,Crianças\nIara Melo,2,1';
  const reading = await read(list);
  expect(outline(reading)).toEqual(['Iara Melo / ? child']);
  const answers = Object.fromEntries(reading.questions.map(({ id }) => [id, false]));
  expect(outline(await read(list, 'BR', { answers }))).toEqual(['Iara Melo / ? / ? child']);
});

test('a ninth digit that is a guess is asked about once, and shown on each row', async () => {
  const reading = await read(PHONES);
  expect(outline(reading)).toEqual([
    'Iara Melo +5551999990000',
    'Ciro Vaz +5551988880001',
    'Otto Weiss +555133334444',
    'Una Dale',
  ]);
  expect(reading.questions.map(({ code }) => code)).toEqual(['phones_lack_ninth_digit']);
  expect(reading.warnings.map(({ code }) => code)).toEqual(['ninth_digit_added', 'ninth_digit_added', 'bad_phone']);
  expect(reading.parties[0]?.notes).toBe('Fone: 5199990000');
});

test('no ninth digit is guessed once the producer says no', async () => {
  const { questions } = await read(PHONES);
  const answers = Object.fromEntries(questions.map(({ id }) => [id, false]));
  expect(outline(await read(PHONES, 'BR', { answers }))).toEqual([
    'Iara Melo',
    'Ciro Vaz',
    'Otto Weiss +555133334444',
    'Una Dale',
  ]);
});
