import { expect, test } from 'vitest';
import { instantOfWallTime, wallTime } from './time';

test.each([
  ['America/Sao_Paulo', '2030-03-09T23:30', '2030-03-10T02:30Z'],
  ['America/New_York', '2030-03-10T03:30', '2030-03-10T07:30Z'],
  ['America/New_York', '2030-11-03T01:30', '2030-11-03T05:30Z'],
  ['Europe/Lisbon', '2030-10-27T02:00', '2030-10-27T02:00Z'],
  ['Asia/Kathmandu', '2030-01-01T00:00', '2029-12-31T18:15Z'],
])('a wall time in %s is read and written back', (timeZone, wall, instant) => {
  expect(instantOfWallTime(wall, timeZone)).toBe(Date.parse(instant));
  expect(wallTime(Date.parse(instant), timeZone)).toBe(wall);
});

test('what is not a time reads as none', () => {
  expect(instantOfWallTime('20300-03-09T23:30', 'America/Sao_Paulo')).toBeNaN();
});
