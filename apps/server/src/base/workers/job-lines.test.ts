import { expect, onTestFinished, test } from 'vitest';
import { HttpError } from '../http/http-error';
import { JobLines } from './job-lines';

function openLines() {
  const lines = new JobLines(new URL('file:///no-task-is-run.js'));
  onTestFinished(() => lines.close());
  return lines;
}

test('large jobs wait their turn and know their place, small ones pass, and one too many is refused', async () => {
  const lines = openLines();
  const started = [];
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const large = (eventId) => lines.do({ eventId, isLarge: true, work: () => started.push(eventId) && held });
  const waiting = ['a', 'b', 'c', 'd'].map(large);
  await expect(large('e')).rejects.toMatchObject({ status: 503 });
  expect(await lines.do({ eventId: 'f', isLarge: false, work: async () => 'passed' })).toBe('passed');
  expect([started, ['a', 'c', 'f'].map((id) => lines.aheadOf(id))]).toEqual([['a'], [0, 2, 0]]);
  finish();
  await Promise.all(waiting);
  expect([started, lines.aheadOf('d')]).toEqual([['a', 'b', 'c', 'd'], 0]);
});

test('a job that proves too heavy for the small worker gets one more try, in the large one', async () => {
  let tries = 0;
  const work = () =>
    Promise.reject(new HttpError(413, () => ({ code: 'too_heavy', message: '' }))).finally(() => tries++);
  await expect(openLines().do({ eventId: 'a', isLarge: false, work })).rejects.toMatchObject({ status: 413 });
  expect(tries).toBe(2);
});
