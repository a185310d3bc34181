import { expect, test } from 'vitest';
import { seededRandom } from '../testing';
import { OrderedSet } from './ordered-set';

test('slices as a sorted array does, while it grows over many blocks, empties and fills again', () => {
  const random = seededRandom(4);
  const some = (count: number) => Array.from({ length: count }, () => ({ order: String(random()) }));
  const held = some(600);
  const set = new OrderedSet([...held]);
  function compare() {
    const sorted = held.toSorted((a, b) => (a.order < b.order ? -1 : 1));
    for (const range of [[], [-20], [-5000], [0, 300], [250, 900]])
      expect(set.slice(...range)).toEqual(sorted.slice(...range));
  }
  for (const [added, removed] of [
    [1500, 0],
    [0, 2090],
    [0, 10],
    [30, 0],
  ] as const) {
    for (const item of some(added)) {
      held.push(item);
      set.add(item);
    }
    for (const item of held.splice(0, removed)) set.delete(item);
    compare();
  }
});
