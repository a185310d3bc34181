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
  ['2 - Ana Lima - 51 99999-0000', { name: 'Ana Lima', phone }],
  ['10.Ana Lima', { name: 'Ana Lima' }],
  ['Ana Lima: 15 convites', { name: 'Ana Lima', quota: 15 }],
  ['Ana Lima (15)', { name: 'Ana Lima', quota: 15 }],
  ['Ana Lima, 15, ana@example.com', { name: 'Ana Lima', quota: 15 }],
  ['3º Ano B; 30', { name: '3º Ano B', quota: 30 }],
  ['Turma 3; 0', { name: 'Turma 3', quota: 0 }],
  ['Medicina 2027', { name: 'Medicina 2027' }],
  ['Prado, Reis & Cia\t10', { name: 'Prado, Reis & Cia', quota: 10 }],
  ['Ana Lima, 9999-000', { name: 'Ana Lima', problem: 'phone' }],
  ['1\tAna Lima\t15', { name: 'Ana Lima', quota: 1, problem: 'numbers' }],
  ['15', { name: '', quota: 15, problem: 'name' }],
])('reads %j', (line, host) => {
  expect(readTypedHosts(`Nome\tCota\tTelefone\n\n${line}`, 'BR')).toEqual([{ line: 3, ...host }]);
});

test("a class list's row numbers are not quotas, but quotas may come first", () => {
  const quotas = (text) => readTypedHosts(text, 'BR').map(({ name, quota, problem }) => problem ?? `${name} ${quota}`);
  expect(quotas('Nº\tNome do formando\n1\tAna\n2\tBia\n3\tCaio\t12\n4\t')).toEqual([
    'Ana undefined',
    'Bia undefined',
    'Caio 12',
  ]);
  expect(quotas('15\tAna\n15\tBia\n10\tCaio')).toEqual(['Ana 15', 'Bia 15', 'Caio 10']);
});
