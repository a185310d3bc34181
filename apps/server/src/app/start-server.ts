import { createServer, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { Database } from '../base/database/database';
import { migrate } from '../base/database/migrate';
import { openDatabase } from '../base/database/open-database';
import { messageOf, OperatorError } from '../base/operator-error';
import type { Settings } from '../base/settings';
import type { Router } from '../core/router';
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
}

export interface RunningServer {
  app: FastifyInstance;
  router: Router;
  services: Services;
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

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, frontEnds, now = Date.now, open = openDatabase } = options;
  await checkPort(settings);
  const database = await open(settings);
  try {
    const shelf = database.dataDir === undefined ? undefined : new BackupShelf(database, database.dataDir);
    await migrate(database.db, async () => shelf?.add('before-upgrade', now()));
    const log = pino({ level: settings.LOG_LEVEL });
    const services = await createServices(database, { settings, now, log, workerScript });
    const { app, router } = await buildApp(services, frontEnds);
    await app.listen({ port: settings.PORT, host: settings.HOST }).catch(async (error: unknown) => {
      await app.close();
      throw listenFailure(error, settings);
    });
    const stop = async (): Promise<void> => {
      await app.close();
      await database.close();
    };
    return { app, router, services, port: (app.server.address() as AddressInfo).port, stop };
  } catch (error) {
    await database.close();
    throw error;
  }
}
