import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

/** Debian keeps the server's programs off PATH. */
const DEBIAN = '/usr/lib/postgresql';

export function postgresProgram(name: string): string {
  const debian = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN).map((version) => `${DEBIAN}/${version}/bin`) : [];
  const folders = [...debian.reverse(), ...(process.env.PATH?.split(path.delimiter) ?? [])];
  const folder = folders.find((each) => fs.existsSync(path.join(each, name)));
  if (!folder) throw new Error(`This needs a Postgres server: install one, and put its ${name} on PATH.`);
  return path.join(folder, name);
}

/** Postgres refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A throwaway Postgres on a free loopback port, with its default durability. */
export class ScratchPostgres {
  readonly url: string;
  private readonly folder = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-postgres-'));
  private readonly owner = unprivileged();

  private constructor(private readonly port: number) {
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
    if (this.owner) fs.chownSync(this.folder, this.owner.uid, this.owner.gid);
  }

  static async start(): Promise<ScratchPostgres> {
    const postgres = new ScratchPostgres(await freePort());
    await postgres.exec('initdb', [
      '--auth=trust',
      '--username=postgres',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ]);
    await postgres.boot();
    return postgres;
  }

  /** Stops it with no checkpoint, as a crash would, and starts it again. */
  async restart(): Promise<void> {
    await this.exec('pg_ctl', ['stop', '--mode=immediate']);
    await this.boot();
  }

  /** Starts it again with TLS, under a certificate that it signs itself. Returns that certificate's file. */
  async serveTls(): Promise<string> {
    const data = path.join(this.folder, 'data');
    const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=scratch -keyout server.key -out server.crt';
    await promisify(execFile)('openssl', request.split(' '), { cwd: data, ...this.owner });
    fs.appendFileSync(path.join(data, 'postgresql.conf'), 'ssl = on\n');
    await this.restart();
    return path.join(data, 'server.crt');
  }

  async stop(): Promise<void> {
    await this.exec('pg_ctl', ['stop', '--mode=immediate']);
    fs.rmSync(this.folder, { recursive: true, force: true });
  }

  private boot(): Promise<void> {
    const options = `-p ${this.port} -k ${this.folder} -c listen_addresses=127.0.0.1 -c max_connections=200`;
    return this.exec('pg_ctl', ['start', '--log=server.log', `--options=${options}`]);
  }

  private async exec(program: string, args: string[]): Promise<void> {
    await promisify(execFile)(postgresProgram(program), ['--pgdata=data', ...args], {
      cwd: this.folder,
      ...this.owner,
    });
  }
}
