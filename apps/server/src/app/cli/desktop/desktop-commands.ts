import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { homedir } from 'node:os';
import { OperatorError } from '../../../base/operator-error';
import { readSettings, type Settings } from '../../../base/settings';
import { pageFromServer, stopServer } from './background-server';
import { systemPrograms } from './system-programs';
import { say } from './wording';

function laptopSettings(): Settings {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL)
    throw new OperatorError('This is for the embedded database. With DATABASE_URL, use serve.');
  return settings;
}

async function openBrowser(address: string): Promise<void> {
  // A browser that started in the program's folder would keep Windows from replacing that folder.
  const browser = spawn(...systemPrograms.browser(address), { cwd: homedir(), detached: true, stdio: 'ignore' });
  await once(browser, 'spawn').catch(() => {
    throw new OperatorError(say('noBrowser', { address }));
  });
  browser.unref();
}

export async function open({ resetPassword }: { resetPassword?: boolean }): Promise<void> {
  const { url, login } = await pageFromServer(laptopSettings(), resetPassword ? 'reset-administrator' : 'open');
  await openBrowser(url);
  console.log(login ? say('reset', { login }) : say('running', { address: url }));
}

export async function quit(): Promise<void> {
  console.log(say((await stopServer(laptopSettings())) ? 'stopped' : 'notRunning'));
}
