import pg from 'pg';

/**
 * A connection can go silent without closing, as when a network drops its packets. Then Postgres would keep its locks,
 * and this process would keep waiting, for a quarter of an hour. Neither side waits much longer than `patienceMs` here.
 */
export class SilenceGuard {
  private readonly backends = new WeakMap<pg.ClientBase, number | undefined>();

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly patienceMs: number,
  ) {}

  /** Postgres's side, for each new connection. These are not start-up parameters, since PgBouncer refuses those. */
  async setUp(client: pg.ClientBase): Promise<void> {
    await client.query(`
      set idle_in_transaction_session_timeout = ${this.patienceMs};
      set lock_timeout = ${2 * this.patienceMs};
      set tcp_keepalives_idle = ${Math.ceil(this.patienceMs / 1000)};
      set tcp_keepalives_interval = 2;
      set tcp_keepalives_count = 3`);
    const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
    this.backends.set(client, rows[0]?.pid);
  }

  /** This side. A query may take any time while Postgres works on it; else its connection is cut, which fails it. */
  watch<Answer>(client: pg.Client, answer: Promise<Answer>): Promise<Answer> {
    let isAwaited = true;
    const cutIfSilent = async (): Promise<void> => {
      if (!(await this.isWorking(client)) && isAwaited) client.connection.stream.destroy();
    };
    const timer = setInterval(() => void cutIfSilent(), this.patienceMs);
    return answer.finally(() => {
      isAwaited = false;
      clearInterval(timer);
    });
  }

  /** Asks on a new connection, since all of the pool's may be silent. */
  private async isWorking(client: pg.Client): Promise<boolean> {
    const asker = new pg.Client({ ...this.config, query_timeout: this.patienceMs }).on('error', () => undefined);
    try {
      await asker.connect();
      const { rowCount } = await asker.query(
        `select from pg_stat_activity where pid = $1
         and (wait_event is distinct from 'ClientRead' or state_change > now() - interval '1 second')`,
        [this.backends.get(client)],
      );
      return rowCount === 1;
    } catch (error) {
      // A refusal, such as for too many connections, is no sign of silence.
      return error instanceof pg.DatabaseError;
    } finally {
      void asker.end();
    }
  }
}
