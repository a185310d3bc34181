import { separators, type Separator } from '@guestlist/domain';
import Papa from 'papaparse';
import { SUFFIX } from '../cells/couples';
import { hasBullet, withoutChatStamps } from '../cells/remarks';
import { headerCandidates, scoreHeader } from '../propose/headers/header-row';
import { isNameLike } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import { checkSize, noFormatting, rowText, type Grid } from './grid';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;
/** All that Excel can save. Empty lines do not count as rows, but each takes memory. */
const MAX_LINES = 2 ** 20 + 1;

/** The cells of a delimited file, or one cell a line for a list that someone typed. */
export function splitText(source: string, chosen?: Separator): Grid {
  checkLineCount(source);
  const declared = /^"?sep=(.)"?[,;\t]*\r?\n?/i.exec(source);
  // Excel does not show the sep= line, so it is not counted as a row.
  const text = withoutChatStamps(source.slice(declared?.[0].length));
  const delimiter = chosen ?? declared?.[1] ?? chooseDelimiter(text.slice(0, SAMPLE_LENGTH)) ?? 'none';
  const rows = delimiter === 'none' ? typedLines(text) : parse(text, delimiter);
  const formatting = noFormatting();
  // A chat strikes a name through with tildes.
  rows.forEach(([first = ''], index) => {
    if (/^[^\p{L}~]{0,8}~[^~]+~/u.test(first)) formatting.struck.set(index + 1, new Set([0]));
  });
  const separator = separators.find((each) => each === delimiter) ?? 'none';
  return { name: '', hidden: false, rows, merges: [], formatting, separator };
}

function typedLines(text: string): string[][] {
  const lines = text.split(/\r\n|[\r\n]/).map((line) => unquoted(withoutChatStamps(line.trim())));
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
  const width = data.find((cells) => cells.length > 1)?.length ?? 1;
  if (delimiter === ',') for (const cells of data) if (cells.length > width) rejoinSuffix(cells);
  if (!errors.some(({ type }) => type === 'Quotes')) return data.map(rowText);
  // A stray quote may swallow the rows below it. Reading each line by itself then gives more whole rows.
  const lines = text.split(/\r\n|[\r\n]/).map((line) => {
    const row = Papa.parse<string[]>(line, { delimiter });
    return row.errors.some(({ code }) => code === 'MissingQuotes') ? line.split(delimiter) : (row.data[0] ?? []);
  });
  // A program that does not double the quotes inside a cell still ends the cell with a quote and a separator.
  const mark = delimiter === '\t' ? delimiter : `\\${delimiter}`;
  const cell = new RegExp(`(?<=^|[${mark}\\n])"((?:[^"]|"(?!${mark}|\\n"|\\n?$)){0,5000})"`, 'g');
  const doubled = even.replace(cell, (_, inside: string) => `"${inside.replaceAll('"', '""')}"`);
  const mended = Papa.parse<string[]>(doubled, { delimiter, newline: '\n' }).data;
  const whole = (rows: string[][]): number => rows.filter((cells) => cells.length === width).length;
  return (whole(mended) >= whole(lines) ? mended : lines).map(rowText);
}

/** "Victor Jessop, Jr." without quotes would push the rest of its row one column along. */
function rejoinSuffix(cells: string[]): void {
  const at = cells.findIndex((cell) => cell.startsWith(' ') && SUFFIX.test(wordsOf(cell)));
  if (at > 0) cells.splice(at - 1, 2, `${cells[at - 1]},${cells[at]}`);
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

/** Above 0 where the mark cuts the lines into a table. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const raw = Papa.parse<string[]>(sample, { delimiter, preview: 200, skipEmptyLines: true }).data;
  const rows = raw.map(rowText);
  const top = (headerCandidates(rows)[0]?.row ?? 0) - 1;
  const headerWidth = rows[top]?.filter(Boolean).length ?? 0;
  const split = shareOf(raw, (cells) => cells.length > 1);
  // A row of guests cut at the wrong mark can pass for a header, but the rows around it are then not cut at all.
  const isHeader = (raw[top]?.length ?? 0) > 1 && (split >= 0.5 || scoreHeader(rows[top] ?? []).namesGuests);
  if (isHeader) return 1 + headerWidth * split;
  // Marks that only trail the lines are worth less than those with something after them.
  const worth = (split + shareOf(rows, (cells) => cells.length > 1)) / 2;
  if (delimiter === '\t') return split >= 0.3 ? 0.3 + worth : 0;
  if (split < 0.6 || shareOf(raw, ([first = '']) => hasBullet(first)) > 0.5) return 0;
  // People put a space after a comma, and programs do not.
  const typed = raw.every(
    ([first = '', ...others]) =>
      /\p{L}/u.test(first) && others.every((cell) => cell.startsWith(' ') && isTypedName(cell)),
  );
  return typed && delimiter !== '|' ? 0 : worth;
}
