import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { keepAwakeForDoors } from './keep-awake';

vi.mock('node:child_process', { spy: true });
vi.mock('./system-programs', () => ({
  systemPrograms: { stayAwake: [process.execPath, ['--eval', 'process.stdin.resume()']] },
}));

const HOUR = 3_600_000;

test('sleep is held off from the first door report until two quiet hours have passed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.runAllTimers().useRealTimers());
  let hear;
  keepAwakeForDoors({ devices: { onHeard: (listener) => (hear = listener) } });
  expect(spawn).not.toHaveBeenCalled();

  hear();
  vi.advanceTimersByTime(1.5 * HOUR);
  hear();
  vi.advanceTimersByTime(1.5 * HOUR);
  expect(spawn).toHaveBeenCalledOnce();
  const holder = spawn.mock.results[0].value;
  expect(holder.killed).toBe(false);

  vi.advanceTimersByTime(0.5 * HOUR);
  await once(holder, 'exit');
  hear();
  expect(spawn).toHaveBeenCalledTimes(2);
});
