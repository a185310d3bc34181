import { editIntents, tableKey, tablesOf } from '@guestlist/domain';
import { ListBench } from '@guestlist/domain/testing';
import { expect, test } from 'vitest';
import { changeTableIntents, newTables, sittersAt, UNSEATED } from './seating-plan';

const namesAt = (bench, key) => sittersAt(bench.list, key).map(({ people }) => people.map(({ name }) => name));

test('new tables carry on from the highest of their kind, declared or only sat at', () => {
  const bench = new ListBench();
  bench.add('Ana', { table: 'Mesa 07' });
  bench.add('Bia', { table: 'Varanda 20' });
  const labels = (count, name) => newTables(bench.list, count, name, 8).map(({ label }) => label);
  expect(labels(2, '')).toEqual(['8', '9']);
  expect(labels(1, 'Mesa')).toEqual(['8']);
  expect(labels(2, 'varanda')).toEqual(['varanda 21', 'varanda 22']);
  expect(labels(1, 'Noivos')).toEqual(['Noivos']);
});

test("a table's people follow its new name, and are unseated when it goes", () => {
  const bench = new ListBench();
  const paulo = bench.add('Paulo', { table: '1' }, [{ name: 'Lia' }, { name: 'Rui' }]);
  bench.add('Ana', { table: '01' });
  expect(namesAt(bench, tableKey('1'))).toEqual([['Ana'], ['Paulo', 'Lia', 'Rui']]);
  bench.apply(editIntents([paulo.companions[1].id], { table: '2' }, bench.version));

  bench.apply(changeTableIntents(bench.list, tablesOf(bench.list)[0], { label: 'Noivos', capacity: 2 }, bench.version));
  expect(tablesOf(bench.list)).toMatchObject([
    { label: '2', seated: 1 },
    { label: 'Noivos', capacity: 2, seated: 3 },
  ]);
  bench.apply(changeTableIntents(bench.list, tablesOf(bench.list)[1], undefined, bench.version));
  expect(tablesOf(bench.list)).toHaveLength(1);
  expect(namesAt(bench, UNSEATED)).toEqual([['Ana'], ['Paulo', 'Lia']]);
});
