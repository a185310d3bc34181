import { expect, test } from 'vitest';
import { layOver } from './lay-over';

test('what the user left alone follows the live values, and what they changed or cleared stays theirs', () => {
  const seen = { name: 'Ana', table: '1', charge: 'staff', values: { diet: '', seat: 'A' } };
  const typed = { name: 'Ana Lima', table: '1', values: { diet: 'vegan', seat: 'A' } };
  const live = { name: 'Anna', table: '7', charge: 'staff', values: { diet: '', seat: 'B' } };
  expect(layOver(live, seen, typed)).toStrictEqual({
    name: 'Ana Lima',
    table: '7',
    values: { diet: 'vegan', seat: 'B' },
  });
});

test('typing stays with its companion, whoever else comes and goes', () => {
  const person = (id: string, name = '', table = '') => ({ id, name, table });
  const seen = [person('gone elsewhere'), person('bia'), person('removed here')];
  const typed = [person('gone elsewhere', 'Zé'), person('bia', 'Bia'), person('added here')];
  const live = [person('bia', '', '4'), person('removed here'), person('added elsewhere')];
  expect(layOver(live, seen, typed)).toEqual([
    person('bia', 'Bia', '4'),
    person('added here'),
    person('added elsewhere'),
  ]);
});
