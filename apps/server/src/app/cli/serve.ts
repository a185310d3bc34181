import { fileURLToPath } from 'node:url';
import { readSettings } from '../../base/settings';
import { hasAdministrator } from '../../core/accounts/users';
import { startServer } from '../start-server';
import { desktopTasks } from './desktop/desktop-tasks';
import { keepAwakeForDoors } from './desktop/keep-awake';
import { lanLines } from './lan';
import { openOperatorChannel } from './operator-channel';
import { operatorTasks, startPage } from './operator-commands';
import { localOriginOf, originOf } from './origin';

/** The command is built into `dist/server`, beside the front ends. */
const FRONT_ENDS = fileURLToPath(new URL('..', import.meta.url));

export async function serve({ lan, keepAwake }: { lan?: boolean; keepAwake?: boolean }): Promise<void> {
  const settings = { ...readSettings(lan ? { ...process.env, HOST: '0.0.0.0' } : process.env), lan };
  const server = await startServer({ settings, frontEnds: FRONT_ENDS });
  const origin = originOf(settings, server.port);
  const { db, database } = server.services;
  if (keepAwake) keepAwakeForDoors(server.services);

  const lines = [
    'Guest List is running.',
    `  Manager  ${origin}/manager/`,
    `  Door app ${origin}/app/`,
    `  Data     ${settings.DATABASE_URL ? 'the Postgres in DATABASE_URL' : settings.DATA_DIR}`,
  ];
  if (lan || settings.lanUrl) lines.push(...(await lanLines(origin, server.network.status.candidates)));
  if (!(await hasAdministrator(db))) {
    lines.push('', 'Create the administrator with this one-time link:', `  ${await startPage(db, origin)}`);
  }

  let stopping: Promise<void> | undefined;
  const stopOnce = (): void => void (stopping ??= stop());
  const tasks = { ...operatorTasks, ...desktopTasks(localOriginOf(settings, server.port), stopOnce) };
  const closeChannel =
    database.dataDir === undefined
      ? undefined
      : await openOperatorChannel(database.dataDir, tasks, {
          database,
          get origin() {
            return originOf(settings, server.port);
          },
        });
  async function stop(): Promise<void> {
    await closeChannel?.();
    await server.stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopOnce);
  console.log(lines.join('\n'));
}
