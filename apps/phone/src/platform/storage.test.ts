import 'fake-indexeddb/auto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { indexedDbStorage } from '@guestlist/client/browser';
import { sqliteStorage } from './sqlite-storage';

const folder = mkdtempSync(path.join(tmpdir(), 'guestlist-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe.each([
  ['op-sqlite', (name: string) => sqliteStorage(path.relative('.', path.join(folder, name)))],
  ['IndexedDB', indexedDbStorage],
])('%s', (_, open) => {
  test('reads a prefix in key order, also after reopening', async () => {
    await open('order').write({
      put: [
        ['a_/2', 'Zé 🎉'],
        ['ab/1', 'no'],
        ['A_/1', 'no'],
        ['a_/1', 'Lia'],
      ],
    });
    expect(await open('order').read('a_/')).toEqual([
      ['a_/1', 'Lia'],
      ['a_/2', 'Zé 🎉'],
    ]);
  });

  test('clears, then removes, then puts', async () => {
    const storage = open('steps');
    await storage.write({
      put: [
        ['a/1', 'old'],
        ['a/2', 'old'],
        ['b', 'old'],
        ['bb', 'kept'],
      ],
    });
    await storage.write({ put: [['a/1', 'new']], remove: ['b'], clear: ['a/'] });
    await storage.write({});
    expect(await storage.read('')).toEqual([
      ['a/1', 'new'],
      ['bb', 'kept'],
    ]);
  });

  test('applies writes in the order they were called', async () => {
    const storage = open('turns');
    for (const value of ['1', '2', '3']) void storage.write({ put: [['key', value]] });
    expect(await storage.read('key')).toEqual([['key', '3']]);
  });
});
