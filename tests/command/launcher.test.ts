import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiUser } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { scratchFolder } from '../support/command';
import { standInPrograms } from '../support/stand-in-programs';

const scratch = scratchFolder();
const DATA_DIR = path.join(scratch.path, 'João Silva');
// The tests run on what is built, so `npm` has nothing to do.
const programs = standInPrograms(scratch.path, {
  npm: '',
  open: '',
  'xdg-open': '',
  caffeinate: 'cat',
  'systemd-inhibit': 'cat',
});
const opened = () => [...programs.callsOf('open'), ...programs.callsOf('xdg-open')];
const wakeHolds = () => [...programs.callsOf('caffeinate'), ...programs.callsOf('systemd-inhibit')];
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

async function doubleClick(name, more = {}) {
  const env = { PATH: programs.PATH, HOME: scratch.path, DATA_DIR, ...more };
  return (await promisify(execFile)(`install/mac-and-linux/${name}.command`, { env })).stdout;
}

const port = await freePort();
const url = `http://127.0.0.1:${port}`;
fs.mkdirSync(DATA_DIR);
fs.writeFileSync(path.join(DATA_DIR, 'port'), String(port));
afterAll(async () => {
  await doubleClick('Quit Guest List');
  scratch.remove();
});

test('the files start one server, open the right page, keep the laptop awake, reset the password and quit', async () => {
  expect(await doubleClick('Quit Guest List', { LC_ALL: 'pt_BR.UTF-8' })).toContain('não está aberto');
  await Promise.all([doubleClick('Guest List'), doubleClick('Guest List')]);
  await eventually(opened).toHaveLength(2);
  const [setUp, again] = opened();
  expect(again).toBe(setUp);

  const producer = await ApiUser.signUp(url, 'Paula', new URL(setUp).hash.slice(1));
  const eventId = await producer.createEvent();
  await doubleClick('Guest List');
  await eventually(() => opened()[2]).toBe(`${url}/manager/`);

  expect(wakeHolds()).toEqual([]);
  const report = { deviceId: randomUUID(), readyOffline: true, waiting: 0, state: 'on_shift' };
  await producer.must('POST', `/events/${eventId}/devices`, report);
  await eventually(wakeHolds).toHaveLength(1);

  expect(await doubleClick('Reset the password')).toContain(producer.login);
  await eventually(() => opened()[3]).toMatch(/\/reset#./);

  expect(await doubleClick('Quit Guest List')).toContain('has quit');
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

test("another program on the last start's ports is left alone, and a start that fails says why", async () => {
  let asked = 0;
  const other = createServer((_, response) => response.end(String(++asked))).listen(port, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  fs.writeFileSync(path.join(DATA_DIR, 'running.json'), JSON.stringify({ url, secret: 'of a killed server' }));

  await expect(doubleClick('Guest List', { PORT: String(port) })).rejects.toThrow(/could not start[^]*is in use/);
  const [moved] = /http:\S+/.exec(await doubleClick('Guest List'));
  expect(moved).not.toContain(url);
  expect((await fetch(new URL('/health', moved))).status).toBe(200);
  expect(asked).toBe(0);
});
