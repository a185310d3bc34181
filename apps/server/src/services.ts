import type { FastifyBaseLogger } from 'fastify';
import { Access } from './accounts/access';
import { Sessions } from './accounts/sessions';
import { Tokens } from './accounts/tokens';
import type { Database } from './database/database';
import { generatedSecret } from './database/secrets';
import type { Signals } from './database/signals';
import type { Db } from './database/tables';
import { DeviceRegister } from './devices/device-register';
import { ListViews } from './list/views';
import { ListWriter } from './list/writer';
import type { Settings } from './settings';

/** What features are built from. None of it holds state that another server process needs. */
export interface Services {
  settings: Settings;
  database: Database;
  db: Db;
  signals: Signals;
  log: FastifyBaseLogger;
  now: () => number;
  tokens: Tokens;
  sessions: Sessions;
  access: Access;
  writer: ListWriter;
  views: ListViews;
  devices: DeviceRegister;
}

export async function createServices(
  database: Database,
  { settings, log, now }: Pick<Services, 'settings' | 'log' | 'now'>,
): Promise<Services> {
  const { db, signals } = database;
  const tokens = new Tokens(await generatedSecret(db, 'signing'), now);
  return {
    settings,
    database,
    db,
    signals,
    log,
    now,
    tokens,
    sessions: new Sessions(db, tokens, signals, now),
    access: new Access(db, tokens, now),
    writer: new ListWriter(db, signals, now),
    views: new ListViews(db),
    devices: new DeviceRegister(db, signals, now),
  };
}
