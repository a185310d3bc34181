import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../base/database/database';
import { generatedSecret } from '../base/database/secrets';
import type { Signals } from '../base/database/signals';
import type { Db } from '../base/database/tables';
import { ServerClock } from '../base/server-clock';
import type { Settings } from '../base/settings';
import { JobLines } from '../base/workers/job-lines';
import { Access } from './accounts/access';
import { Sessions } from './accounts/sessions';
import { Tokens } from './accounts/tokens';
import { DeviceRegister } from './doors/device-register';
import { ListViews } from './list/views';
import { ListWriter } from './list/writer';

/** What features are built from. None of it holds state that another server process needs. */
export interface Services {
  settings: Settings;
  database: Database;
  db: Db;
  signals: Signals;
  log: FastifyBaseLogger;
  clock: ServerClock;
  now: () => number;
  workerScript: URL;
  tokens: Tokens;
  sessions: Sessions;
  access: Access;
  writer: ListWriter;
  views: ListViews;
  jobLines: JobLines;
  devices: DeviceRegister;
}

export async function createServices(
  database: Database,
  { settings, log, now: machineTime, workerScript }: Pick<Services, 'settings' | 'log' | 'now' | 'workerScript'>,
): Promise<Services> {
  const { db, signals } = database;
  const clock = new ServerClock(machineTime);
  const { now } = clock;
  const tokens = new Tokens(await generatedSecret(db, 'signing'), now);
  return {
    settings,
    database,
    db,
    signals,
    log,
    clock,
    now,
    workerScript,
    tokens,
    sessions: new Sessions(db, tokens, signals, now),
    access: new Access(db, tokens, now),
    writer: new ListWriter(db, signals, now),
    views: new ListViews(db),
    jobLines: new JobLines(workerScript),
    devices: new DeviceRegister(db, signals, now),
  };
}
