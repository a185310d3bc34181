import fs from 'node:fs';
import path from 'node:path';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Fastify from 'fastify';
import type { Database } from '../../base/database/database';
import { FolderInUse, isFolderInUse } from '../../base/database/embedded';
import { openDatabase } from '../../base/database/open-database';
import { isOurs } from '../../base/database/own-tables';
import { newSecret } from '../../base/database/secrets';
import { OperatorError } from '../../base/operator-error';
import { isSameSecret } from '../../base/same-secret';
import type { Settings } from '../../base/settings';

/** Work for a command, which writes its result to `output`. */
export type OperatorTask = (context: {
  database: Database;
  origin: string;
  argument: string;
  output: Writable;
}) => Promise<void>;

const ADDRESS_FILE = 'running.json';

/**
 * A running server holds the embedded database's lock, so commands ask it to do their work. It listens for them on
 * loopback, and the secret is in a file that only the data folder's owner can read.
 */
export async function openOperatorChannel(
  dataDir: string,
  tasks: Record<string, OperatorTask>,
  context: { database: Database; origin: string },
): Promise<() => Promise<void>> {
  const secret = newSecret();
  const app = Fastify();
  for (const [name, task] of Object.entries(tasks)) {
    app.post<{ Body: { argument: string } }>(`/${name}`, (request, reply) => {
      if (!isSameSecret(request.headers.authorization ?? '', secret)) return reply.status(401).send();
      const output = new PassThrough();
      task({ ...context, argument: request.body.argument, output }).catch((error: Error) => output.destroy(error));
      return reply.send(output);
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const file = path.join(dataDir, ADDRESS_FILE);
  fs.writeFileSync(file, JSON.stringify({ url, secret }), { mode: 0o600 });
  return async () => {
    fs.rmSync(file, { force: true });
    await app.close();
  };
}

/** Undefined if no server answers for the folder. */
export async function callRunningServer(dataDir: string, name: string, argument = ''): Promise<Response | undefined> {
  const ask = async (): Promise<Response> => {
    const { url, secret } = JSON.parse(fs.readFileSync(path.join(dataDir, ADDRESS_FILE), 'utf8')) as Record<
      'url' | 'secret',
      string
    >;
    // An idle connection would hold up a server that is asked to quit.
    const headers = { authorization: secret, 'content-type': 'application/json', connection: 'close' };
    return fetch(`${url}/${name}`, { method: 'POST', headers, body: JSON.stringify({ argument }) });
  };
  const response = await ask().catch(() => undefined);
  if (!response || response.ok) return response;
  throw new OperatorError(((await response.json()) as { message: string }).message);
}

/** A server that was killed leaves its address behind, and another program may have that port by now. */
export function forgetDeadServer(dataDir: string): void {
  if (!isFolderInUse(dataDir)) fs.rmSync(path.join(dataDir, ADDRESS_FILE), { force: true });
}

async function askRunningServer(dataDir: string, name: string, argument: string, output: Writable): Promise<void> {
  const response = await callRunningServer(dataDir, name, argument);
  if (response?.body) return pipeline(response.body, output);
  throw new OperatorError(`The data folder ${dataDir} is in use, but no server answers for it yet. Try again.`);
}

/** Runs a task on the database, here or in the server that holds it. */
export async function runOperatorTask(
  settings: Settings,
  [name, task]: [name: string, task: OperatorTask],
  given: { origin: string; argument: string; output: Writable },
): Promise<void> {
  if (!settings.DATABASE_URL && !fs.existsSync(path.join(settings.DATA_DIR, 'database'))) {
    throw new OperatorError(`There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  let database: Database;
  try {
    database = await openDatabase(settings);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return askRunningServer(settings.DATA_DIR, name, given.argument, given.output);
  }
  try {
    if (!(await isOurs(database.db))) throw new OperatorError('No guestlist server has used this database.');
    await task({ ...given, database });
  } finally {
    await database.close();
  }
}
