import { expect, test } from 'vitest';
import { readTypedHosts } from './typed-hosts';

const phone = '+5551999990000';

test.each([
  ['Ana Lima', { name: 'Ana Lima' }],
  ['Ana Lima, 15, (51) 99999-0000', { name: 'Ana Lima', quota: 15, phone }],
  ['Ana Lima\t51999990000\t15', { name: 'Ana Lima', quota: 15, phone }],
  ['Ana Lima 15 (51) 99999-0000', { name: 'Ana Lima', quota: 15, phone }],
  ['Ana Lima 15 +55 51 99999-0000', { name: 'Ana Lima', quota: 15, phone }],
  ['Ana Lima 51 99999-0000', { name: 'Ana Lima', phone }],
  ['Ana Lima 55 51 99999-0000', { name: 'Ana Lima', phone }],
  ['3. Ana Lima - 12 convites', { name: 'Ana Lima', quota: 12 }],
  ['Turma 3; 0', { name: 'Turma 3', quota: 0 }],
  ['Medicina 2027', { name: 'Medicina 2027' }],
  ['Prado, Reis & Cia\t10', { name: 'Prado, Reis & Cia', quota: 10 }],
  ['Ana Lima, 9999-000', { name: 'Ana Lima', problem: 'phone' }],
  ['1\tAna Lima\t15', { name: 'Ana Lima', quota: 1, problem: 'numbers' }],
  ['15', { name: '', quota: 15, problem: 'name' }],
])('reads %j', (line, host) => {
  expect(readTypedHosts(`Nome\tCota\tTelefone\n\n${line}`, 'BR')).toEqual([{ line: 3, ...host }]);
});
