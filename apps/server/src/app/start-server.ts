import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { Database } from '../base/database/database';
import { migrate } from '../base/database/migrate';
import { openDatabase } from '../base/database/open-database';
import type { Interfaces } from '../base/network-addresses';
import { messageOf, OperatorError } from '../base/operator-error';
import type { Settings } from '../base/settings';
import type { Router } from '../core/router';
import { LiveSettings } from '../core/server/live-settings';
import { LocalNetwork } from '../core/server/local-network';
import { createServices, type Services } from '../core/services';
import { BackupShelf } from '../features/backups/backup-shelf';
import { buildApp } from './build-app';
import { workerScript } from './worker-script';

export interface ServerOptions {
  settings: Settings;
  /** The folder that holds the built `manager` and `app`. */
  frontEnds: string;
  now?: () => number;
  open?: (settings: Settings) => Promise<Database>;
  interfaces?: () => Interfaces;
}

export interface RunningServer {
  app: FastifyInstance;
  router: Router;
  services: Services;
  network: LocalNetwork;
  port: number;
  /** Finishes the requests under way, then closes the database. */
  stop(): Promise<void>;
}

function listenFailure(error: unknown, { HOST, PORT }: Settings): OperatorError {
  const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  return new OperatorError(
    isTaken
      ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
      : `Cannot listen on ${HOST}:${PORT} (${messageOf(error)}). Check HOST and PORT.`,
  );
}

/** Tried first, so that a start that cannot listen writes nothing. */
export function checkPort(settings: Settings): Promise<void> {
  return new Promise((resolve, reject) => {
    const probe = createServer((socket) => socket.destroy());
    probe.once('error', (error) => reject(listenFailure(error, settings)));
    probe.listen(settings.PORT, settings.HOST, () => probe.close(() => resolve()));
  });
}

async function listen(
  services: Services,
  liveSettings: LiveSettings,
  frontEnds: string,
  port: number,
): Promise<Pick<RunningServer, 'app' | 'router'>> {
  const { settings } = services;
  const { network } = liveSettings;
  // Before the features start, since messages that are waiting need their account at once.
  await liveSettings.follow();
  const { app, router } = await buildApp(services, liveSettings, frontEnds);
  app.addHook('preClose', async () => network.detach());
  await app.listen({ port, host: settings.HOST }).catch(async (error: unknown) => {
    await app.close();
    throw listenFailure(error, settings);
  });
  network.attach(app.server);
  await liveSettings.follow();
  return { app, router };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, frontEnds, now = Date.now, open = openDatabase, interfaces = networkInterfaces } = options;
  await checkPort(settings);
  const database = await open(settings);
  try {
    const shelf = database.dataDir === undefined ? undefined : new BackupShelf(database, database.dataDir);
    await migrate(database.db, async () => shelf?.add('before-upgrade', now()));
    const log = pino({ level: settings.LOG_LEVEL });
    const newServices = (): Promise<Services> => createServices(database, { settings, now, log, workerScript });
    const services = await newServices();
    const liveSettings = new LiveSettings(database, settings, new LocalNetwork(settings, interfaces, now));
    let running = await listen(services, liveSettings, frontEnds, settings.PORT);
    const { port } = running.app.server.address() as AddressInfo;

    /** A restore brings other secrets and other rows, so every feature starts afresh, at the same address. */
    async function reopen(): Promise<void> {
      const closing = running.app.close();
      running.app.server.closeAllConnections();
      await closing;
      // The register stays, since what keeps a laptop awake is listening to it.
      Object.assign(services, await newServices(), { devices: services.devices });
      running = await listen(services, liveSettings, frontEnds, port);
    }
    let reopening: Promise<void> | undefined;
    const stopReopening = database.signals.listen((signal) => {
      // If it fails, the process ends, and whatever supervises it starts it on the restored data.
      if (signal === 'restored') reopening = reopen();
    });

    const stop = async (): Promise<void> => {
      stopReopening();
      await reopening;
      await running.app.close();
      await database.close();
    };
    return { ...running, services, network: liveSettings.network, port, stop };
  } catch (error) {
    await database.close();
    throw error;
  }
}
