import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { isFolderInUse } from '../../../base/database/embedded';
import { OperatorError } from '../../../base/operator-error';
import type { Settings } from '../../../base/settings';
import { callRunningServer, forgetDeadServer } from '../operator-channel';
import { choosePort } from './choose-port';
import type { DesktopTask, PageToOpen } from './desktop-tasks';
import { say } from './wording';

const LOOK_EVERY_MS = 100;
const QUIT_WITHIN_MS = 60_000;
/** As much of the log's end as a message box has room for. */
const SHOWN_CHARACTERS = 500;

/** Shortcuts take turns, so that an impatient second click finds the server that the first one started. */
async function waitForTurn(dataDir: string): Promise<void> {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(dataDir, 'shortcut.lock'), 'a+');
  while (!tryLock(descriptor)) await pause(LOOK_EVERY_MS);
}

/** Starts a server that outlives this command, and returns a check that throws if it has died. */
async function startDetached(settings: Settings): Promise<() => void> {
  const PORT = process.env.PORT || String(await choosePort(settings));
  const log = path.join(settings.DATA_DIR, 'server.log');
  if (fs.existsSync(log)) fs.copyFileSync(log, path.join(settings.DATA_DIR, 'server.previous.log'));
  const output = fs.openSync(log, 'w', 0o600);
  const server = spawn(process.execPath, [...process.argv.slice(1, 2), 'serve', '--keep-awake'], {
    detached: true,
    windowsHide: true,
    stdio: ['ignore', output, output],
    env: { ...process.env, PORT },
  });
  server.unref();
  return () => {
    if (server.exitCode === null && server.signalCode === null) return;
    const reason = fs.readFileSync(log, 'utf8').slice(-SHOWN_CHARACTERS);
    throw new OperatorError(`${say('cannotStart', { log })}\n\n${reason}`);
  };
}

/** Asks the server for a page, and starts it first if none is running. */
export async function pageFromServer(settings: Settings, task: Exclude<DesktopTask, 'quit'>): Promise<PageToOpen> {
  await waitForTurn(settings.DATA_DIR);
  forgetDeadServer(settings.DATA_DIR);
  let checkAlive: (() => void) | undefined;
  for (;;) {
    const response = await callRunningServer(settings.DATA_DIR, task);
    if (response) return (await response.json()) as PageToOpen;
    checkAlive ??= await startDetached(settings);
    checkAlive();
    await pause(LOOK_EVERY_MS);
  }
}

/** Resolves once the database is closed. False if no server was running. */
export async function stopServer({ DATA_DIR }: Settings): Promise<boolean> {
  await waitForTurn(DATA_DIR);
  if (!isFolderInUse(DATA_DIR)) return false;
  await callRunningServer(DATA_DIR, 'quit' satisfies DesktopTask);
  const deadline = Date.now() + QUIT_WITHIN_MS;
  while (isFolderInUse(DATA_DIR)) {
    if (Date.now() > deadline) throw new OperatorError(say('stillRunning'));
    await pause(LOOK_EVERY_MS);
  }
  return true;
}
