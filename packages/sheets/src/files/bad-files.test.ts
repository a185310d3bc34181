import { randomBytes } from 'node:crypto';
import { CFB } from '@e965/xlsx';
import { limits } from '@guestlist/domain';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { outline, read, workbook } from '../lists/outline';
import { readGuestList } from '../read-guest-list';

const list = (type) => workbook({ Lista: { rows: [['Nome'], ['Lia Prado']] } }, type);

function encryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64, 7));
  return CFB.write(container, { type: 'buffer' });
}

function claimingHugeParts() {
  const file = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(250_000) }));
  file.writeUInt32LE(limits.unpackedBytes + 1, file.indexOf('PK\x01\x02', 0, 'latin1') + 24);
  return file;
}

function withSheetXml(change) {
  const parts = unzipSync(list());
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(change(Buffer.from(parts[path]).toString())) });
}

test.each([
  ['no bytes', 'empty_file', () => ''],
  ['only separators', 'empty_file', () => '\uFEFF;;\r\n;;\r\n'],
  ['a workbook without cells', 'empty_file', () => workbook({ Lista: { rows: [] } })],
  ['a PDF', 'pdf_file', () => '%PDF-1.7\n1 0 obj'],
  ['an encrypted .xlsx', 'password_protected', encryptedWorkbook],
  ['half an .xlsx', 'damaged_file', () => list().subarray(0, 2000)],
  ['half an .xls', 'damaged_file', () => list('xls').subarray(0, 2000)],
  ['half an .ods', 'damaged_file', () => list('ods').subarray(0, 2000)],
  ['a text document', 'not_a_spreadsheet', () => zipSync({ 'word/document.xml': strToU8('<w/>') })],
  ['a picture', 'not_a_spreadsheet', () => Buffer.from('89504e470d0a1a0a0000000d494844520000000100000001', 'hex')],
  ['too many bytes', 'file_too_large', () => Buffer.alloc(limits.uploadBytes + 1, 'a')],
  ['too much to unpack', 'unpacked_too_large', claimingHugeParts],
  ['too many rows', 'too_many_rows', () => `Nome\n${'Lia\n'.repeat(limits.uploadRows + 1)}`],
  ['millions of empty lines', 'too_many_rows', () => `${'\n'.repeat(2_000_000)}Lia`],
  ['too many filled columns', 'too_many_columns', () => `Nome,${'a,'.repeat(500)}\nLia,1`],
  ['too many columns', 'too_many_columns', () => `Nome,${'a,'.repeat(3000)}\nLia,1`],
  ['too many seats', 'too_many_people', () => `Nome,Pessoas\n${'Lia,500\n'.repeat(401)}`],
  [
    'a cell in the far corner',
    'too_many_columns',
    () => withSheetXml((xml) => xml.replace('r="2"', 'r="1048576"').replace('r="A2"', 'r="XFD1048576"')),
  ],
])('refuses %s as %s', async (_, code, make) => {
  expect(await readGuestList(Buffer.from(make()), { country: 'BR' })).toMatchObject({ ok: false, failure: { code } });
});

test('formatting that reaches the last row is not a long list', async () => {
  const file = withSheetXml((xml) =>
    xml
      .replace('A1:A2', 'A1:XFD1048576')
      .replace('</sheetData>', '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>'),
  );
  expect(outline(await read(file))).toEqual(['Lia Prado']);
});

test('a stray quote does not swallow the guests below it', async () => {
  expect((await read('Nome,Mesa\n"Lia Prado,1\nRui Vale,2\r\nAda Luz,3')).people).toBe(3);
});

test('reads the dates of a workbook from an old Mac', async () => {
  const parts = unzipSync(
    workbook({
      Lista: {
        rows: [
          ['Nome', 'Data'],
          ['Lia', { t: 'n', v: 42735, z: 'm/d/yy' }],
        ],
      },
    }),
  );
  const book = Buffer.from(parts['xl/workbook.xml']).toString().replace('<workbookPr', '<workbookPr date1904="true"');
  const { parties } = await read(zipSync({ ...parts, 'xl/workbook.xml': strToU8(book) }));
  expect(Object.values(parties[0].values)).toEqual(['2021-01-01']);
});
