import type { SectionSpan } from '@guestlist/domain';
import { topOfRow, windowOf } from './row-layout';

const heights = { row: 60, heading: 30 };
const sections: SectionSpan[] = [
  { section: 'name', start: 0, length: 2 },
  { section: 'similar', start: 2, length: 50_000 },
  { section: 'staff', start: 50_002, length: 1 },
];
const height = 50_003 * 60 + 2 * 30;

test.each([
  [-100, 200, 0, [0, 1, 'similar', 2]],
  [120, 150, 120, ['similar']],
  [150, 211, 150, [2, 3]],
  [height - 100, height + 500, height - 150, [50_001, 'staff', 50_002]],
])('from %i to %i, the window starts at %i and holds only what shows', (from, to, top, slots) => {
  expect(windowOf(sections, heights, from, to)).toEqual({ slots, top, height });
});

test('names and similar names that come a second time have headings of their own', () => {
  const twice = ['name', 'similar', 'name', 'similar'].map((section, start) => ({ section, start, length: 1 }));
  expect(windowOf(twice, heights, 0, 1000).slots).toEqual([0, 'similar', 1, 'partOfName', 2, 'otherSimilar', 3]);
  expect(topOfRow(twice, heights, 2)).toBe(2 * 60 + 2 * 30);
});
