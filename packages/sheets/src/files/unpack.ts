import { utils } from '@e965/xlsx';
import { limits } from '@guestlist/domain';
import { unzipSync } from 'fflate';
import { checkFilledColumns, checkSize, Unreadable } from './grid';

const READ_PARTS = /(?:\.xml|\.rels|\.bin|\.rdf|\.vml|mimetype)$/i;
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/i;
/** The parser fills the whole rectangle up to the last cell, however empty it is. */
const MAX_RECTANGLE = 40_000_000;
const STRETCH_BYTES = 100_000;

/** The parts of a zipped workbook, refused before any is inflated if they claim to be too large. */
export function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let size = 0;
  unzipSync(bytes, {
    filter(part) {
      size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  if (size > limits.unpackedBytes) {
    throw new Unreadable({ code: 'unpacked_too_large', limit: limits.unpackedBytes / 2 ** 20 });
  }

  const parts: Record<string, Uint8Array> = unzipSync(bytes, {
    filter: ({ name }) => READ_PARTS.test(name),
  });
  // An .ods repeats in its content the styles that cells use; the rest only makes SheetJS print complaints.
  if (parts['styles.xml']) parts['styles.xml'] = Buffer.from('<styles/>');
  for (const [path, part] of Object.entries(parts)) {
    if (!/^xl\/.*\.xml$/i.test(path)) continue;
    const raw = Buffer.from(part.buffer, part.byteOffset, part.length);
    let xml = WORKSHEET.test(path) ? filledCells(raw) : textOf(raw);
    // read-excel-file knows only one spelling of the old Mac date system.
    if (path === 'xl/workbook.xml') xml = xml.replace('date1904="true"', 'date1904="1"');
    parts[path] = Buffer.from(xml, 'latin1');
  }
  return parts;
}

/** XML reads a raw CRLF as one line feed, which read-excel-file does not do. */
function textOf(xml: Buffer): string {
  return xml.toString('latin1').replaceAll('\r\n', '\n');
}

/** A worksheet cut between rows, so that a very long one is never all in memory as text. */
function* stretchesOf(sheet: Buffer): Generator<Buffer> {
  for (let start = 0; start < sheet.length;) {
    const nextRow = sheet.indexOf('<row ', start + STRETCH_BYTES);
    const end = nextRow === -1 ? sheet.length : nextRow;
    yield sheet.subarray(start, end);
    start = end;
  }
}

function withoutEmptyCells(rows: string): string {
  return rows
    .replace(/<(?:\w+:)?c r="[A-Z]+\d+"[^<>]*\/>/g, '')
    .replace(/<(?:\w+:)?row r="\d+"[^<>]*(?:\/>|><\/(?:\w+:)?row>)|<(?:\w+:)?dimension [^<>]*\/>/g, '');
}

/** A worksheet without the cells that are only coloured, which can run to the millionth row, checked for size. */
function filledCells(sheet: Buffer): string {
  const xml = Array.from(stretchesOf(sheet), (stretch) => withoutEmptyCells(textOf(stretch))).join('');
  let cellsInRow = 0;
  let rows = 0;
  let lastRow = '0';
  let lastColumn = 'A';
  for (const [, column = '', row = ''] of xml.matchAll(/<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"/g)) {
    if (row !== lastRow) rows += 1;
    cellsInRow = row === lastRow ? cellsInRow + 1 : 1;
    checkFilledColumns(cellsInRow);
    lastRow = row;
    if (column.length > lastColumn.length || (column.length === lastColumn.length && column > lastColumn))
      lastColumn = column;
  }
  const columns = utils.decode_col(lastColumn) + 1;
  checkSize(rows - 1, columns);
  const rowsAllowed = Math.floor(MAX_RECTANGLE / columns);
  if (Number(lastRow) > rowsAllowed) throw new Unreadable({ code: 'too_many_rows', limit: rowsAllowed });
  return xml;
}
