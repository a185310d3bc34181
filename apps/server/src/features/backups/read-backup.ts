import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import * as v from 'valibot';
import { refuseIfNewer } from '../../base/database/migrate';
import { BACKUP_FORMAT, headerSchema, isSealed, Seal, type BackupHeader } from './backup-format';

const headerLineSchema = v.pipe(v.string(), v.parseJson(), headerSchema);

/** Not by `readline`, which on Node 24 also ends a line at U+2028, as found in pasted notes. */
async function* linesOf(file: string): AsyncGenerator<string, undefined> {
  // A failure of either stream reaches the reader through the last one.
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  let unfinished = '';
  for await (const chunk of input.setEncoding('utf8') as AsyncIterable<string>) {
    const [first = '', ...others] = chunk.split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished !== '') yield unfinished;
}

async function* sealedRows(headerLine: string, lines: AsyncIterable<string>): AsyncGenerator<string> {
  const seal = new Seal();
  seal.cover(`${headerLine}\n`);
  let last: string | undefined;
  for await (const line of lines) {
    if (last !== undefined) {
      seal.cover(`${last}\n`);
      yield last;
    }
    last = line;
  }
  if (last !== seal.line()) throw new Error('it is not whole: it was cut short, or changed after it was made');
}

/** `rows` throws at its end if they are not those that were sealed. */
export async function readBackup(file: string): Promise<{ header: BackupHeader; rows: AsyncIterable<string> }> {
  const lines = linesOf(file);
  const { value: first = '' } = await lines.next();
  const parsed = v.safeParse(headerLineSchema, first);
  if (!parsed.success) throw new Error('it is not a guestlist backup');
  const header = parsed.output;
  refuseIfNewer(header.format > BACKUP_FORMAT ? ['format'] : header.migrations, 'This backup');
  return { header, rows: isSealed(header) ? sealedRows(first, lines) : lines };
}

export async function startsAsBackup(file: string): Promise<boolean> {
  const lines = linesOf(file);
  const first = await lines.next().catch(() => undefined);
  await lines.return(undefined);
  return v.is(headerLineSchema, first?.value);
}
