import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import QRCode from 'qrcode';
import { hasAdministrator } from '../accounts/users';
import { presentLink, setupLink } from '../links/links';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { startServer } from '../start-server';
import { openOperatorChannel } from './operator-channel';
import { operatorTasks } from './operator-commands';
import { originOf } from './origin';

/** The command is built into `dist/server`, beside the front ends. */
const FRONT_ENDS = fileURLToPath(new URL('..', import.meta.url));

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? []);
  const outward = addresses.filter(({ family, internal }) => family === 'IPv4' && !internal);
  // Wi-Fi routers hand out 192.168 addresses; the others are often a VPN's or a container bridge's.
  const chosen = outward.find(({ address }) => address.startsWith('192.168.')) ?? outward[0];
  if (!chosen) throw new OperatorError('This computer is not on a network, so --lan has no address to offer.');
  return chosen.address;
}

export async function serve({ lan }: { lan?: boolean }): Promise<void> {
  const lanHost = lan ? lanAddress() : undefined;
  const settings = readSettings(lan ? { ...process.env, HOST: '0.0.0.0' } : process.env);
  const server = await startServer({ settings, frontEnds: FRONT_ENDS });
  if (lanHost) settings.PUBLIC_URL ??= `http://${lanHost}:${server.port}`;
  const origin = originOf(settings, server.port);
  const { db, database } = server.services;
  const closeChannel =
    database.dataDir === undefined
      ? undefined
      : await openOperatorChannel(database.dataDir, operatorTasks, { database, origin });

  const lines = [
    'Guest List is running.',
    `  Manager  ${origin}/manager/`,
    `  Door app ${origin}/app/`,
    `  Data     ${settings.DATABASE_URL ? 'the Postgres in DATABASE_URL' : settings.DATA_DIR}`,
  ];
  if (lan) lines.push('', await QRCode.toString(`${origin}/app/`, { type: 'terminal', small: true }));
  if (lan && origin.startsWith('http:')) {
    lines.push(
      'On plain HTTP the door app works offline only while its tab stays open. Reopening it offline needs HTTPS.',
    );
  }
  if (!(await hasAdministrator(db))) {
    lines.push(
      '',
      'Create the administrator with this one-time link:',
      `  ${presentLink(await setupLink(db), origin).url}`,
    );
  }

  async function stop(): Promise<void> {
    await closeChannel?.();
    await server.stop();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  console.log(lines.join('\n'));
}
