import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { limits, type Separator } from '@guestlist/domain';
import { checkFilledColumns, checkSize, Unreadable, type Grid } from './grid';
import { splitText } from './read-text';
import { readOtherWorkbook, readZippedWorkbook } from './read-workbook';

/** A file's sheets. Text is cut at the given separator, or else at the one that fits it best. */
export type OpenedFile = (separator?: Separator) => Grid[];

/** Opens a file by what its bytes are, since lists often come with the wrong extension. */
export async function openFile(bytes: Uint8Array): Promise<OpenedFile> {
  if (bytes.length > limits.uploadBytes) {
    throw new Unreadable({ code: 'file_too_large', limit: limits.uploadBytes / 2 ** 20 });
  }
  const content = await open(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  let last: { separator?: Separator; grids: Grid[] } | undefined;
  return (separator) => {
    if (!last || last.separator !== separator) {
      last = { separator, grids: checked(typeof content === 'string' ? [splitText(content, separator)] : content) };
    }
    return last.grids;
  };
}

function checked(grids: Grid[]): Grid[] {
  const filled = grids.flatMap(({ rows }) => rows.filter((row) => row.length > 0));
  if (filled.length === 0) throw new Unreadable({ code: 'empty_file' });
  // The header is not counted, so that the export of a full event can be imported.
  checkSize(
    filled.length - 1,
    filled.reduce((widest, row) => Math.max(widest, row.length), 0),
  );
  for (const row of filled) checkFilledColumns(row.filter(Boolean).length);
  return grids.filter(({ rows }) => rows.some((row) => row.length > 0));
}

async function open(file: Buffer): Promise<Grid[] | string> {
  const start = file.toString('latin1', 0, 16);
  if (start.trimStart().startsWith('%PDF')) throw new Unreadable({ code: 'pdf_file' });
  if (start.startsWith('PK\x03\x04')) return namingFaults(() => readZippedWorkbook(file));
  if (start.startsWith('\xD0\xCF\x11\xE0')) {
    if (file.includes('EncryptedPackage', 0, 'utf16le')) throw new Unreadable({ code: 'password_protected' });
    if (file.includes('WordDocument', 0, 'utf16le')) throw new Unreadable({ code: 'not_a_spreadsheet' });
    return namingFaults(() => readOtherWorkbook(file));
  }
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  const head = text.slice(0, 4096).trimStart();
  // Many web systems save an HTML table or SpreadsheetML under the name .xls.
  if (head.startsWith('<') && /<(?:table|workbook)\b/i.test(text)) return namingFaults(() => readOtherWorkbook(text));
  if (isBinary(head) || /^(?:<(?:[?!]|html|svg)|\{\s*["\\]|\[\s*\{|BEGIN:VCARD)/i.test(head)) {
    throw new Unreadable({ code: 'not_a_spreadsheet' });
  }
  return text;
}

function isBinary(head: string): boolean {
  // oxlint-disable-next-line no-control-regex -- control characters are what it counts
  const controls = head.match(/[\0-\x08\x0E-\x19]/g)?.length ?? 0;
  return controls > 2 && controls > head.length / 20;
}

async function namingFaults(parse: () => Grid[] | Promise<Grid[]>): Promise<Grid[]> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    // SheetJS has no error codes.
    throw new Unreadable({ code: /password|encrypt/i.test(String(error)) ? 'password_protected' : 'damaged_file' });
  }
}
