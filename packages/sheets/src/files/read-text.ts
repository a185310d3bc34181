import Papa from 'papaparse';
import { hasBullet, withoutChatStamps } from '../cells/remarks';
import { findHeaderRow, scoreHeader } from '../rows/find-header';
import { isNameLike } from '../words/people-words';
import { shareOf } from '../words/words';
import { checkSize, rowText } from './grid';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;
/** All that Excel can save. Empty lines do not count as rows, but each takes memory. */
const MAX_LINES = 2 ** 20 + 1;

/** The cells of a delimited file, or one cell a line for a list that someone typed. */
export function splitText(source: string): string[][] {
  checkLineCount(source);
  const declared = /^"?sep=(.)"?[,;\t]*\r?\n?/i.exec(source);
  // Excel does not show the sep= line, so it is not counted as a row.
  const text = withoutChatStamps(source.slice(declared?.[0].length));
  const delimiter = declared?.[1] ?? chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  if (delimiter) return parse(text, delimiter);
  const lines = text.split(/\r\n|[\r\n]/).map((line) => unquoted(line.trim()));
  const filled = lines.filter(Boolean);
  const names = filled.length === 1 ? (filled[0]?.split(/[,;]/) ?? []) : [];
  return (names.length > 2 && names.every(isTypedName) ? names : lines).map((line) => rowText([line]));
}

/** A name, perhaps with the address that an e-mail program copies with it. */
function isTypedName(text: string): boolean {
  return isNameLike(text.replace(/<[^<>]*>$/, ''));
}

function checkLineCount(text: string): void {
  let lines = 0;
  for (let at = 0; at < text.length; at++) {
    if (text[at] === '\n' || (text[at] === '\r' && text[at + 1] !== '\n')) lines += 1;
  }
  if (lines > MAX_LINES) checkSize(lines, 0);
}

function unquoted(line: string): string {
  return /^"[^"]*(?:""[^"]*)*"$/.test(line) ? line.slice(1, -1).replaceAll('""', '"') : line;
}

function parse(text: string, delimiter: string): string[][] {
  // Line ends can be mixed. One inside quotes is the cell's own, and stays as it is.
  const even = text.replace(/(?<=^|[,;\t|\r\n])"[^"]*(?:""[^"]*)*"|\r{1,2}\n|\r/g, (found) =>
    found[0] === '"' ? found : '\n',
  );
  const { data, errors } = Papa.parse<string[]>(even, { delimiter, newline: '\n' });
  if (!errors.some(({ type }) => type === 'Quotes')) return data.map(rowText);
  // A stray quote would swallow the rows below it, so each line is read by itself.
  return text.split(/\r\n|[\r\n]/).map((line) => {
    const row = Papa.parse<string[]>(line, { delimiter });
    return rowText(row.errors.length > 0 ? line.split(delimiter) : (row.data[0] ?? []));
  });
}

/** Papaparse's own guess is thrown by title rows, and by the commas between names in a typed list. */
function chooseDelimiter(sample: string): string | undefined {
  let best: { delimiter: string; score: number } | undefined;
  for (const delimiter of DELIMITERS.filter((candidate) => sample.includes(candidate))) {
    const score = scoreDelimiter(sample, delimiter);
    if (score > (best?.score ?? 0)) best = { delimiter, score };
  }
  return best?.delimiter;
}

function scoreDelimiter(sample: string, delimiter: string): number {
  const raw = Papa.parse<string[]>(sample, { delimiter, preview: 200, skipEmptyLines: true }).data;
  const rows = raw.map(rowText);
  const top = findHeaderRow(rows) ?? -1;
  const headerWidth = rows[top]?.filter(Boolean).length ?? 0;
  const split = shareOf(raw, (cells) => cells.length > 1);
  // A row of guests cut at the wrong mark can pass for a header, but the rows around it are then not cut at all.
  const isHeader = (raw[top]?.length ?? 0) > 1 && (split >= 0.5 || scoreHeader(rows[top] ?? []).namesGuests);
  if (isHeader) return 1 + headerWidth * split;
  if (delimiter === '\t') return split >= 0.3 ? 1 : 0;
  if (split < 0.6 || shareOf(raw, ([first = '']) => hasBullet(first)) > 0.5) return 0;
  // People put a space after a comma, and programs do not.
  const typed = raw.every((cells) => cells.slice(1).every((cell) => cell.startsWith(' ') && isTypedName(cell)));
  return typed && delimiter !== '|' ? 0 : split;
}
