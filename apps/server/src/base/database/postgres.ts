import { randomUUID } from 'node:crypto';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { messageOf, OperatorError } from '../operator-error';
import { connect, type Database } from './database';
import { preparingPool } from './prepared';
import { Signals, type Signal } from './signals';
import { SilenceGuard } from './silence';

const CHANNEL = 'guestlist';
const CONNECT_TIMEOUT_MS = 5000;
const PATIENCE_MS = 10_000;
const RELISTEN_MS = 1000;
const COALESCE_MS = 10;
/** Keeps a notification under Postgres's 8,000 bytes. */
const SIGNALS_PER_NOTIFICATION = 60;

/** A lost connection also fails whichever query was using it, and that is where it gets reported. */
const ignore = (): void => undefined;

function relaySignals(pool: pg.Pool, config: pg.ClientConfig): { signals: Signals; stop(): Promise<void> } {
  const sender = randomUUID();
  const outgoing = new Set<Signal>();
  let listener: pg.Client | undefined;
  let stopped = false;

  function flush(): void {
    const pending = [...outgoing];
    outgoing.clear();
    while (pending.length > 0) {
      const payload = [sender, ...pending.splice(0, SIGNALS_PER_NOTIFICATION)].join(' ');
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(ignore);
    }
  }

  const signals = new Signals((signal) => {
    if (outgoing.size === 0) setTimeout(flush, COALESCE_MS);
    outgoing.add(signal);
  });

  function listen(): void {
    if (stopped) return;
    const client = (listener = new pg.Client(config));
    client.on('error', ignore);
    client.once('end', () => setTimeout(listen, RELISTEN_MS).unref());
    client.on('notification', ({ payload = '' }) => {
      const [from, ...received] = payload.split(' ');
      if (from !== sender) for (const signal of received) signals.deliver(signal as Signal);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(() => signals.deliver('missed'))
      .catch(() => client.end().catch(ignore));
  }

  listen();
  return {
    signals,
    async stop() {
      stopped = true;
      flush();
      await listener?.end();
    },
  };
}

/** Unless it is asked to read these modes as psql does, the driver takes them all for `verify-full`. */
function withPsqlSslModes(url: string): string {
  return /[?&]sslmode=(prefer|require|verify-ca)(&|$)/.test(url) ? `${url}&uselibpqcompat=true` : url;
}

export async function openPostgres(url: string, patienceMs = PATIENCE_MS): Promise<Database> {
  const name = `guestlist ${randomUUID()}`;
  const config = {
    application_name: name,
    connectionString: withPsqlSslModes(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: patienceMs,
  };
  const guard = new SilenceGuard(config, patienceMs);
  const pool = new pg.Pool({ ...config, onConnect: (client) => guard.setUp(client) });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(`Cannot use the Postgres in DATABASE_URL: ${messageOf(error)}`);
  }
  const relay = relaySignals(pool, config);
  const db = connect(new PostgresDialect({ pool: preparingPool(pool, guard) }));
  return {
    db,
    signals: relay.signals,
    onOneConnection: (work) => db.connection().execute(work),
    async isShared() {
      const others = `select from pg_stat_activity
        where datname = current_database() and application_name like 'guestlist %' and application_name <> $1`;
      return (await pool.query(others, [name])).rows.length > 0;
    },
    async close() {
      await relay.stop();
      await pool.end();
    },
  };
}
