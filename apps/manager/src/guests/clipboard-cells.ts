/** A cell is quoted only if its closing quote ends it. Spreadsheets copy `"Tia" Maria` as it is, which no CSV parser takes. */
const CELL = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\r\n]*))(\t|\r\n?|\n|$)/gy;

/** Reads a block copied from a spreadsheet, as lines of cells. */
export function cellsIn(copied: string): string[][] {
  const lines: string[][] = [[]];
  for (const [, quoted, plain = '', end] of copied.replace(/\r?\n$/, '').matchAll(CELL)) {
    lines.at(-1)?.push(quoted?.replaceAll('""', '"') ?? plain);
    if (end === '') break;
    if (end !== '\t') lines.push([]);
  }
  return lines;
}
