import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openFile } from './files/read-grids';
import { outline, read } from './lists/outline';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const samples = JSON.parse(fixture('expected.json').toString()).filter(
  ({ file }) => !/450|merged|sheets|chat/.test(file),
);
const names = (reading) => outline(reading).map((party) => party.toLowerCase().split(' / ').sort());

test.each(samples)('$file reads the same in another column order, case and separator', async ({ file, country }) => {
  const [{ rows }] = (await openFile(fixture(file)))();
  const expected = names(await read(fixture(file), country));
  const width = Math.max(...rows.map((row) => row.length));
  const order = fc.shuffledSubarray([...Array(width).keys()], { minLength: width });
  const casing = fc.constantFrom('toUpperCase', 'toLowerCase', 'toString');
  const property = fc.asyncProperty(
    order,
    casing,
    fc.constantFrom(',', ';', '\t'),
    async (columns, change, delimiter) => {
      const table = rows.map((row) => columns.map((column) => (row[column] ?? '')[change]()));
      expect(names(await read(Buffer.from(Papa.unparse(table, { delimiter })), country))).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 25 });
});
