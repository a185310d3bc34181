import { fold, limits, normalizePhone } from '@guestlist/domain';

export interface TypedHost {
  /** From 1. */
  line: number;
  name: string;
  quota?: number;
  phone?: string;
  problem?: 'name' | 'phone' | 'numbers';
}

const HEADER =
  /^(?:[^;\d]{1,6};)?(?:name|nome(?: completo| d[oa] [a-z()]+)?|hosts?|anfitri(?:ao|oes)|alunos?|formandos?|empresas?|patrocinador(?:es)?)(?:[\t;,]\D*)?$/;
const EMAIL = /^[^\s@]+@\S+$/;
const PHONE = /[+(]*\d[\d ().\u00a0\u2010-\u2015-]{5,}\d/;
const COUNT = /^(\d{1,6})(?: *(?:people|guests?|places?|seats?|pessoas?|convites?|convidados?|lugar(?:es)?))?$/i;

/** An empty text is no quota, and anything but a whole number is undefined. */
export function readQuota(text: string): number | null | undefined {
  if (text.trim() === '') return null;
  const quota = Number(COUNT.exec(text.trim())?.[1]);
  return quota <= limits.peoplePerEvent ? quota : undefined;
}

/** In "15 51 99999-0000" the 15 is a quota, but in "55 51 99999-0000" the 55 is the country. */
function partedPhone(run: string, country: string): string {
  const [, first, rest = ''] = /^(\d+) +(.*)/.exec(run) ?? [];
  const phone = normalizePhone(rest, country);
  return phone && phone !== `+${run.replace(/\D/g, '')}` ? `\t${first}\t${rest}\t` : `\t${run}\t`;
}

/** A number stays in a name such as "Turma 3" only on a line that parts its cells. */
function cellsOf(line: string, country: string): string[] {
  const separator = [/\t/, /[;|]/, /,| [-–—] /].find((each) => each.test(line));
  const parted = line
    .replace(PHONE, (run) => partedPhone(run, country))
    .replace(/ (\d{1,3}(?: \p{L}+)?) *(?=\t|$)/u, (all, count: string) => (COUNT.test(count) ? `\t${count}` : all));
  return (separator ? line.split(separator) : parted.split('\t')).map((cell) => cell.trim()).filter(Boolean);
}

/** "3. Ana Lima: 15" and "Ana Lima (15)" as "Ana Lima 15". */
function undecorated(line: string): string {
  return line
    .replace(/^\s*(?:\d{1,4} ?[.)–—-]+|[-•*])(?:\s+|(?=\p{L}))/u, '')
    .replace(/: +(?=[\d(+])/, ' ')
    .replace(/\((\d{1,3}(?: \p{L}+)?)\) *$/u, '$1');
}

/** Numbers before the names that rise from line to line are a class list's row numbers, and not its quotas. */
function isNumbered(lines: string[][]): boolean {
  const numbers = lines.map(([first]) => Number(first)).filter(Number.isInteger);
  const inSequence = numbers.filter((number, place) => number - 1 === numbers[place - 1]);
  return inSequence.length > 0 && inSequence.length * 2 >= numbers.length;
}

/** One host a line: a name, with a quota and a phone in either order. */
export function readTypedHosts(text: string, country: string): TypedHost[] {
  const lines = text.split(/\r?\n/).map((typed) => cellsOf(undecorated(typed), country));
  const hasRowNumbers = isNumbered(lines);
  const firstFilled = lines.findIndex((cells) => cells.length > 0);
  return lines.flatMap((typed, place): TypedHost[] => {
    const cells = typed
      .slice(hasRowNumbers && /^\d+$/.test(typed[0] ?? '') ? 1 : 0)
      .filter((cell) => !EMAIL.test(cell));
    if (cells.length === 0 || (place === firstFilled && HEADER.test(fold(cells.join(';'))))) return [];
    const counts = cells.filter((cell) => readQuota(cell) !== undefined);
    const phones = cells.filter((cell) => !counts.includes(cell) && /^\P{L}*\d\P{L}*$/u.test(cell));
    const name = cells
      .filter((cell) => !counts.includes(cell) && /\p{L}/u.test(cell))
      .join(', ')
      .slice(0, limits.nameLength);
    const phone = phones[0] && normalizePhone(phones[0], country);
    const problem = !name ? 'name' : counts.length > 1 ? 'numbers' : phones.length > 0 && !phone ? 'phone' : undefined;
    return [{ line: place + 1, name, quota: readQuota(counts[0] ?? '') ?? undefined, phone, problem }];
  });
}
