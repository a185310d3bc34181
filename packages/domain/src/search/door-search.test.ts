import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ListBench } from '../testing';
import { findGuests } from './find-guests';

const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

test('the party meant is among the first three rows for 99% of what is typed at a door', () => {
  const bench = new ListBench();
  const lines = fixture('guests.csv').trim().split(/\r?\n/).slice(1);
  bench.addAll(
    lines.map((line) => {
      const [name, phone, table, companions] = line.split(',');
      const names = companions ? companions.split(';') : [];
      return { id: bench.newId(), name, phone, table, companions: names.map((name) => ({ id: bench.newId(), name })) };
    }),
  );
  expect(findGuests(bench.list, {}).length).toBe(lines.length);

  const queries = JSON.parse(fixture('queries.json'));
  const misses = queries.filter(({ query, phone }) => {
    const found = findGuests(bench.list, { query });
    return ![0, 1, 2].some((row) => found.rowAt(row)?.party.phone === phone);
  });
  expect(misses.length / queries.length, JSON.stringify(misses)).toBeLessThanOrEqual(0.01);
});
