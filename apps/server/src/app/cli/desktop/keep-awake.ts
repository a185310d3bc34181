import { spawn, type ChildProcess } from 'node:child_process';
import type { Services } from '../../../core/services';
import { systemPrograms } from './system-programs';

/** A phone in a pocket stops reporting, and a late guest must still find the laptop awake. */
const LULL_MS = 2 * 3_600_000;

/** Keeps the computer from sleeping while a door is working, and through a lull after it was last heard. */
export function keepAwakeForDoors({ devices, log }: Pick<Services, 'devices' | 'log'>): void {
  let holder: ChildProcess | undefined;
  let lull: NodeJS.Timeout | undefined;

  function hold(): ChildProcess {
    const child = spawn(...systemPrograms.stayAwake, { stdio: ['pipe', 'ignore', 'inherit'] });
    return child.on('error', (err) => log.warn({ err }, 'Cannot keep this computer awake'));
  }
  function release(): void {
    holder?.stdin?.destroy();
    holder?.kill();
    holder = undefined;
  }
  devices.onHeard(() => {
    holder ??= hold();
    clearTimeout(lull);
    lull = setTimeout(release, LULL_MS).unref();
  });
}
