import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../../base/settings';
import { hasAdministrator } from '../../core/accounts/users';
import { startServer } from '../start-server';
import { desktopTasks } from './desktop/desktop-tasks';
import { keepAwakeForDoors } from './desktop/keep-awake';
import { lanAddress, lanLines } from './lan';
import { openOperatorChannel } from './operator-channel';
import { operatorTasks, startPage } from './operator-commands';
import { localOriginOf, originOf } from './origin';

/** The command is built into `dist/server`, beside the front ends. */
const FRONT_ENDS = fileURLToPath(new URL('..', import.meta.url));

export async function serve({ lan, keepAwake }: { lan?: boolean; keepAwake?: boolean }): Promise<void> {
  const lanHost = lan ? lanAddress(networkInterfaces()) : undefined;
  const settings = readSettings(lan ? { ...process.env, HOST: '0.0.0.0' } : process.env);
  const server = await startServer({ settings, frontEnds: FRONT_ENDS });
  if (lanHost) settings.lanUrl = `http://${lanHost}:${server.port}`;
  const origin = originOf(settings, server.port);
  const { db, database } = server.services;
  if (keepAwake) keepAwakeForDoors(server.services);

  const lines = [
    'Guest List is running.',
    `  Manager  ${origin}/manager/`,
    `  Door app ${origin}/app/`,
    `  Data     ${settings.DATABASE_URL ? 'the Postgres in DATABASE_URL' : settings.DATA_DIR}`,
  ];
  if (lan) lines.push(...(await lanLines(origin)));
  if (!(await hasAdministrator(db))) {
    lines.push('', 'Create the administrator with this one-time link:', `  ${await startPage(db, origin)}`);
  }

  let stopping: Promise<void> | undefined;
  const stopOnce = (): void => void (stopping ??= stop());
  const tasks = { ...operatorTasks, ...desktopTasks(localOriginOf(settings, server.port), stopOnce) };
  const closeChannel =
    database.dataDir === undefined
      ? undefined
      : await openOperatorChannel(database.dataDir, tasks, { database, origin });
  async function stop(): Promise<void> {
    await closeChannel?.();
    await server.stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopOnce);
  console.log(lines.join('\n'));
}
