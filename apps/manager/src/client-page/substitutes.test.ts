import { expect, test } from 'vitest';
import { isSubstitute } from './substitutes';

const retype = (before, after, choices = {}) =>
  isSubstitute({ id: 'a', name: before, companions: [] } as never, { id: 'a', name: after } as never, choices);

test.each([
  ['Bruno Albuquerque', 'Wagner Pires', true],
  ['Dra. Ana de Souza', 'Dra. Lia de Melo', true],
  ['Bruno Albuquerque', 'Brunno Albuquerqe', false],
  ['Tiago Reis', 'Thiago Reis', false],
  ['Tia Maria', 'Maria Souza', false],
  ['Zé', 'José Silva', false],
  ['', 'José Silva', false],
])('"%s" typed over with "%s" is a substitute: %s', (before, after, expected) => {
  expect(retype(before, after)).toBe(expected);
});

test('what the user says holds, once the name has changed', () => {
  expect(retype('Bruno Reis', 'Wagner Pires', { a: false })).toBe(false);
  expect(retype('Bruno Reis', 'Breno Reis', { a: true })).toBe(true);
  expect(retype('Bruno Reis', 'Bruno Reis', { a: true })).toBe(false);
});
