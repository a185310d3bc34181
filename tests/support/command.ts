import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const BUILT_COMMAND = fileURLToPath(new URL('../../dist/server/guestlist.js', import.meta.url));
// The package test points these at an installed copy.
const { GUESTLIST_NODE = process.execPath, GUESTLIST_COMMAND = BUILT_COMMAND } = process.env;

export interface Finished {
  status: number | null;
  stdout: string;
  stderr: string;
}

/** The built `guestlist` command as a process of its own. It gets no setting from this process's environment. */
export class Command {
  readonly process: ChildProcess;
  readonly finished: Promise<Finished>;
  stdout = '';
  stderr = '';

  constructor(args: string[], settings: Record<string, string>) {
    this.process = spawn(GUESTLIST_NODE, [GUESTLIST_COMMAND, ...args], { env: { PORT: '0', ...settings } });
    const stopWithUs = (): void => void this.process.kill('SIGKILL');
    process.once('exit', stopWithUs);
    this.process.once('close', () => process.off('exit', stopWithUs));
    this.process.stdout?.on('data', (chunk: Buffer) => (this.stdout += chunk.toString()));
    this.process.stderr?.on('data', (chunk: Buffer) => (this.stderr += chunk.toString()));
    this.finished = once(this.process, 'close').then(([status]) => ({
      status,
      stdout: this.stdout,
      stderr: this.stderr,
    }));
  }

  /** Starts `guestlist serve`, and resolves once it has printed its links. */
  static async serve(settings: Record<string, string>): Promise<Command> {
    const command = new Command(['serve'], settings);
    await new Promise<void>((resolve, reject) => {
      command.process.stdout?.on('data', () => command.url && resolve());
      void command.finished.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
    });
    return command;
  }

  get url(): string {
    return /(http:\S+)\/manager\//.exec(this.stdout)?.[1] ?? '';
  }

  /** The link that creates the administrator, if one was printed. */
  get setupLink(): URL | undefined {
    const [link] = /http:\S+#\S+/.exec(this.stdout) ?? [];
    return link === undefined ? undefined : new URL(link);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<Finished> {
    this.process.kill(signal);
    return this.finished;
  }
}

export function scratchFolder(): { path: string; remove(): void } {
  const folder = mkdtempSync(path.join(tmpdir(), 'guestlist-'));
  return { path: folder, remove: () => rmSync(folder, { recursive: true, force: true }) };
}
