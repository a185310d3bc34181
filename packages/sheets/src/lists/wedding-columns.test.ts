import { expect, test } from 'vitest';
import { findOccasions } from '../find-occasions';
import { read } from './outline';

test.each([
  ['Nome;Jantar\nAna Lima;Sim\nRui Paz;\nBia Luz;Não', ['none', 'uninvited']],
  ['Nome;RSVP;Jantar\nAna Lima;Confirmado;Sim\nBia Luz;Confirmado;Não', ['confirmed', 'declined']],
])('a yes under an occasion invites, until the file has answers: %j', async (file, meanings) => {
  const [dinner] = findOccasions(await read(file));
  expect([...dinner.meanings.values()]).toEqual(meanings);
});

test('"Grupo" is the group, although "Lado" comes first', async () => {
  const { parties } = await read('Nome;Lado;Grupo\nAna Lima;Noiva;Amigos\nRui Paz;Noivo;Trabalho');
  expect(parties.map(({ group }) => group)).toEqual(['Amigos', 'Trabalho']);
});

test('of a column of A and B marked as the waiting list, only the B waits', async () => {
  const mark = { kind: 'column', sheet: '', column: 1, meaning: 'waiting' } as const;
  const { parties } = await read('Nome;Lista\nAna Lima;A\nRui Paz;Lista B\nBia Luz;B', 'BR', mark);
  expect(parties.map(({ waiting, notes }) => notes ?? waiting)).toEqual([undefined, true, true]);
});
