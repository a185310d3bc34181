import { expect, test } from 'vitest';
import { figuresOf } from '../report';
import { ListBench } from '../testing';

function twoEntrances() {
  const bench = new ListBench();
  const name = (...entrances) => bench.apply([{ kind: 'event.edit', changes: { entrances } }]);
  const admit = (entrance) =>
    bench.apply([{ kind: 'attendance', personId: bench.add('Ana').id, action: 'in', entrance }]);
  const totals = () => figuresOf(bench.list).byEntrance.map((each) => `${each.name} ${each.arrivals}`);
  name('Main', 'Garadge');
  admit('Main');
  admit('Garadge');
  return { bench, name, admit, totals };
}

test('a renamed entrance keeps its arrivals, also those from a phone that has not heard of the new name', () => {
  const { bench, name, admit, totals } = twoEntrances();
  name('Main', 'Garage');
  admit('Garage');
  name('Main', 'Car park', 'Stage');
  admit('Garadge');
  expect(totals()).toEqual(['Main 1', 'Car park 3', 'Stage 0']);
  expect(figuresOf(bench.list).latest.filter(({ entrance }) => entrance === 'Car park')).toHaveLength(3);
  name('Main', 'Garage', 'Stage');
  expect(totals()).toEqual(['Main 1', 'Garage 3', 'Stage 0']);
});

test.each([
  [
    ['Garadge', 'Main'],
    ['Garadge 1', 'Main 1'],
  ],
  [
    ['Stage', 'Main', 'Garadge'],
    ['Stage 0', 'Main 1', 'Garadge 1'],
  ],
  [
    ['Garadge', 'Stage'],
    ['Garadge 1', 'Stage 0', 'Main 1'],
  ],
])('moving, adding or removing entrances gives none the arrivals of another: %j', (names, expected) => {
  const { name, totals } = twoEntrances();
  name(...names);
  expect(totals()).toEqual(expected);
});
