import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Network } from '@guestlist/client';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { pino } from 'pino';
import { restoreBackup } from '../../../apps/server/src/app/restore-backup';
import { workerScript } from '../../../apps/server/src/app/worker-script';
import type { Database } from '../../../apps/server/src/base/database/database';
import { migrate, MIGRATIONS_TABLE } from '../../../apps/server/src/base/database/migrate';
import { tableNames } from '../../../apps/server/src/base/database/own-tables';
import { Signals } from '../../../apps/server/src/base/database/signals';
import { handleError } from '../../../apps/server/src/base/http/handle-errors';
import { readSettings } from '../../../apps/server/src/base/settings';
import type { UserRow } from '../../../apps/server/src/core/accounts/users';
import { Router } from '../../../apps/server/src/core/router';
import { createServices, type Services } from '../../../apps/server/src/core/services';
import { accountRoutes } from '../../../apps/server/src/features/accounts/routes';
import { writeBackup } from '../../../apps/server/src/features/backups/write-backup';
import { deviceRoutes } from '../../../apps/server/src/features/devices/routes';
import { erasureRoutes } from '../../../apps/server/src/features/erasure/routes';
import { eventRoutes } from '../../../apps/server/src/features/events/routes';
import { staffRoutes } from '../../../apps/server/src/features/events/staff-routes';
import { handInRoutes } from '../../../apps/server/src/features/hand-ins/routes';
import { linkRoutes } from '../../../apps/server/src/features/links/routes';
import { listRoutes } from '../../../apps/server/src/features/list/routes';
import { StreamHub } from '../../../apps/server/src/features/stream/hub';
import { SWEEP_EVERY_MS } from '../../../apps/server/src/features/stream/route';
import { venueRoutes } from '../../../apps/server/src/features/venue/routes';
import { openTestDatabase } from '../../../apps/server/src/testing/test-database';
import { scratchFolder } from '../../support/command';
import type { Timeline } from './timeline';

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  body: string;
}

export async function openWorldDatabase(): Promise<Database> {
  const database = await openTestDatabase();
  await migrate(database.db, async () => undefined);
  return database;
}

/** The real routes, write path and streams on a real database, with virtual time and no sockets. */
export class VirtualServer {
  services!: Services;
  /** Undefined while the server is down. */
  hub: StreamHub | undefined;
  /** Called when the process ends, which closes its connections. */
  readonly onStop = new Set<() => void>();
  private app: FastifyInstance | undefined;
  private cancelSweep: (() => void) | undefined;
  private readonly folder = scratchFolder();
  private readonly backupFile = path.join(this.folder.path, 'backup.gz');

  constructor(
    private readonly database: Database,
    private readonly timeline: Timeline,
    /** For a laptop: how wrong its clock is, and its way home. */
    private readonly venue?: { clockError?: number; network(isRunning: () => boolean): Network },
  ) {
    const { settle } = timeline;
    timeline.settle = async () => {
      await settle();
      // A laptop acts on home's answers in the background.
      if (venue) await nextTurn();
      await this.hub?.settled;
    };
  }

  async empty(): Promise<void> {
    const tables = (await tableNames(this.database.db)).filter((name) => name !== MIGRATIONS_TABLE);
    await sql`truncate ${sql.join(tables.map((name) => sql.id(name)))}`.execute(this.database.db);
  }

  /** Starts as a new process would: with nothing but the database. */
  async start(): Promise<void> {
    if (this.app) return;
    const { timeline, venue } = this;
    const now = () => timeline.now + (venue?.clockError ?? 0);
    const process = { settings: readSettings({}), log: pino({ level: 'error' }), now };
    this.services = await createServices({ ...this.database, signals: new Signals() }, { ...process, workerScript });
    const app: FastifyInstance = Fastify({ loggerInstance: process.log });
    app.setErrorHandler(handleError);
    const router = new Router(app, this.services.access);
    for (const feature of [
      accountRoutes,
      eventRoutes,
      erasureRoutes,
      staffRoutes,
      linkRoutes,
      listRoutes,
      deviceRoutes,
      handInRoutes,
    ]) {
      feature(router, this.services);
    }
    const clock = { wall: now, monotonic: () => timeline.now, after: (ms, work) => timeline.after(ms, work) };
    await venueRoutes(router, this.services, venue && { clock, network: venue.network(() => this.app === app) });
    await app.ready();
    this.app = app;
    this.hub = new StreamHub(this.services, () => Promise.resolve());
    this.sweepLater();
  }

  async stop(): Promise<void> {
    const { app } = this;
    this.cancelSweep?.();
    this.hub?.close();
    this.app = this.hub = undefined;
    for (const hangUp of this.onStop) hangUp();
    this.onStop.clear();
    await app?.close();
  }

  /** Undefined when nothing is listening. */
  async answer({ method, url, headers, body }: Request): Promise<Reply | undefined> {
    const response = await this.app?.inject({ method, url, headers, payload: body });
    return response && { status: response.statusCode, body: response.body };
  }

  /** A request that no fault touches, and that has to succeed. */
  async request(user: UserRow | undefined, method: Request['method'], url: string, body?: object) {
    const headers = {
      ...(user && { authorization: `Bearer ${(await this.services.sessions.start(user)).token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const reply = await this.answer({ method, url, headers, body: body && JSON.stringify(body) });
    if (!reply || reply.status >= 300) throw new Error(`${method} ${url}: ${JSON.stringify(reply)}`);
    return reply.body === '' ? undefined : JSON.parse(reply.body);
  }

  backUp(): Promise<void> {
    return writeBackup(this.database, this.timeline.now, createWriteStream(this.backupFile));
  }

  /** Leaves the server stopped, with the database as it was at `backUp`. */
  async restore(): Promise<void> {
    await this.stop();
    await restoreBackup(this.database.db, this.backupFile);
  }

  async close(): Promise<void> {
    await this.stop();
    this.folder.remove();
  }

  private sweepLater(): void {
    this.cancelSweep = this.timeline.after(SWEEP_EVERY_MS, () => {
      this.sweepLater();
      return this.hub?.sweep();
    });
  }
}
