import { stripVTControlCharacters } from 'node:util';
import { expect, test } from 'vitest';
import { lanLines } from './lan';

const at = (address, adapter) => ({ address, adapter, url: `http://${address}:30000`, virtual: false, chosen: false });
const candidates = [at('192.168.100.200', 'Wi-Fi'), at('192.168.56.1', 'Ethernet 2')];
const printed = async (origin) => stripVTControlCharacters((await lanLines(origin, candidates)).join('\n'));

test('names the other addresses, and warns only of plain HTTP, in lines that a terminal does not break', async () => {
  const plain = await printed('http://192.168.100.200:30000');
  expect(plain).toContain('http://192.168.56.1:30000/app/ (Ethernet 2)');
  expect(plain).toContain('reopening it offline needs HTTPS');
  expect(plain.split('\n').filter(({ length }) => length >= 80)).toEqual([]);
  expect(await printed('https://guests.example.com')).not.toContain('HTTP');
});
