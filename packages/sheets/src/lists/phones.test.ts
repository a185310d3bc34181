import { expect, test } from 'vitest';
import { outline, read } from './outline';

const LIST = 'Nome,Fone\nIara Melo,5199990000\nCiro Vaz,51 88880001\nOtto Weiss,5133334444\nUna Dale,9176550123';

test('a ninth digit that is a guess is asked about once, and shown on each row', async () => {
  const reading = await read(LIST);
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
  const { questions } = await read(LIST);
  const answers = Object.fromEntries(questions.map(({ id }) => [id, false]));
  expect(outline(await read(LIST, 'BR', { answers }))).toEqual([
    'Iara Melo',
    'Ciro Vaz',
    'Otto Weiss +555133334444',
    'Una Dale',
  ]);
});
