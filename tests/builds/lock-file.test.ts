import { satisfies } from 'semver';
import { expect, test } from 'vitest';
import lock from '../../package-lock.json';
import manifest from '../../package.json';

const needed = Object.entries(lock.packages).filter(([, { optional }]) => !optional);

test('every package accepts every Node that we say is enough', () => {
  const versions = Array.from(
    { length: 10 * 25 * 5 },
    (_, n) => `${20 + (n % 10)}.${Math.floor(n / 50)}.${Math.floor(n / 10) % 5}`,
  );
  const promised = versions.filter((version) => satisfies(version, manifest.engines.node));
  const ranges = new Set(needed.map(([, { engines }]) => engines?.node ?? '*'));
  expect(promised).toContain('20.19.4');
  expect([...ranges].filter((range) => promised.some((version) => !satisfies(version, range)))).toEqual([]);
});

test('installing compiles nothing: the only install scripts pick a program that came built', () => {
  const withScript = needed.filter(([, { hasInstallScript }]) => hasInstallScript).map(([place]) => place);
  expect(withScript).toEqual(['node_modules/argon2', 'node_modules/esbuild']);
});
