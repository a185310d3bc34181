import { expect, test } from 'vitest';
import { timesAfterStep } from './clock-step';

const HOUR = 3_600_000;
const workAt = (...hours) => hours.map((hour) => ({ at: hour * HOUR, receivedAt: hour * HOUR }));
const corrected = (work, [from, to], correction, offset = correction) =>
  timesAfterStep(work, { from: from * HOUR, to: to * HOUR, correction: correction * HOUR, offset: offset * HOUR }).map(
    ({ at }) => at / HOUR,
  );

test('a clock that changed on the way to the venue has the whole night put right', () => {
  expect(corrected(workAt(20, 21), [14, 33], -1)).toEqual([19, 20]);
  expect(corrected(workAt(18, 19), [14, 33], 1)).toEqual([19, 20]);
});

test('a clock that changed during the night has only the later work put right', () => {
  expect(corrected(workAt(19, 19.5, 18.75), [14, 33], 1)).toEqual([19.75]);
  expect(corrected(workAt(19, 19.5, 20.75), [18.5, 21], -1)).toEqual([19.75]);
});

test('a clock that set itself on finding the internet changes nothing', () => {
  expect(corrected(workAt(19, 20), [14, 33], -1, 0)).toEqual([]);
});

test('a phone that had not taken up the wrong time keeps its own', () => {
  expect(corrected([{ at: 19.25 * HOUR, receivedAt: 20.5 * HOUR }], [19, 21], -1)).toEqual([]);
});
