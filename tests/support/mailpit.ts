import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Mailpit {
  settings: Record<string, string>;
  /** A path of its API. */
  read(path: string): Promise<Response>;
  stop(): Promise<void>;
}

async function freeAddresses(count: number): Promise<string[]> {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const addresses = holders.map((holder) => `127.0.0.1:${(holder.address() as AddressInfo).port}`);
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return addresses;
}

/** Starts the `mailpit` on the PATH, on loopback. It keeps what it gets and passes nothing on. */
export async function startMailpit(): Promise<Mailpit> {
  const [smtp, web] = await freeAddresses(2);
  const flags = [`--smtp=${smtp}`, `--listen=${web}`, '--disable-version-check', '--smtp-disable-rdns', '--quiet'];
  const program = spawn('mailpit', flags, { stdio: 'inherit', env: { PATH: process.env.PATH } });
  await once(program, 'spawn');
  const exited = once(program, 'exit');
  const read = (path: string): Promise<Response> => fetch(`http://${web}/api/v1/${path}`);
  while (!(await read('messages').catch(() => undefined))) {
    if (program.exitCode !== null) throw new Error('Mailpit did not start');
    await sleep(50);
  }
  return {
    settings: { SMTP_URL: `smtp://${smtp}`, MAIL_FROM: 'events@example.com' },
    read,
    async stop() {
      program.kill();
      await exited;
    },
  };
}
