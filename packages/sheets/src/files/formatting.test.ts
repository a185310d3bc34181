import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { outline, read, workbook } from '../lists/outline';

const rows = [['Nome'], ['Lia Prado'], ['Rui Vale'], ['Ada Luz'], ['Ivo Reis']];

function edited(type, edits) {
  const parts = unzipSync(workbook({ Lista: { rows } }, type));
  for (const [path, from, to] of edits) {
    const xml = Buffer.from(parts[path]).toString();
    expect(xml).toMatch(from);
    parts[path] = strToU8(xml.replace(from, to));
  }
  return zipSync(parts);
}

const SHEET = 'xl/worksheets/sheet1.xml';
const font = (look) => [
  ['xl/styles.xml', '</fonts>', `<font>${look}</font></fonts>`],
  ['xl/styles.xml', '</cellXfs>', '<xf numFmtId="0" fontId="1"/></cellXfs>'],
  [SHEET, '<c r="A3"', '<c r="A3" s="1"'],
];
const odsStyle =
  '<style:style style:name="gone" style:family="table-cell"><style:text-properties style:text-line-through-style="solid"/></style:style>';

test.each([
  ['struck_rows', 'an .xlsx', () => edited('xlsx', font('<strike/>'))],
  ['hidden_rows', 'an .xlsx', () => edited('xlsx', [[SHEET, '<row r="3"', '<row r="3" hidden="1"']])],
  [
    'struck_rows',
    'an .ods',
    () =>
      edited('ods', [
        ['content.xml', '</office:automatic-styles>', `${odsStyle}$&`],
        ['content.xml', /(<table:table-cell)([^>]*><text:p>Rui)/, '$1 table:style-name="gone"$2'],
      ]),
  ],
  [
    'hidden_rows',
    'an .ods',
    () =>
      edited('ods', [
        ['content.xml', /(<table:table-row)([^>]*>\s*<[^>]*><text:p>Rui)/, '$1 table:visibility="collapse"$2'],
      ]),
  ],
  ['struck_rows', 'a chat', () => 'Nome\nLia Prado\n~Rui Vale~\nAda Luz\nIvo Reis'],
])('asks about %s in %s, and keeps them until answered', async (code, _, file) => {
  const reading = await read(file());
  expect(reading).toMatchObject({
    people: 4,
    sure: false,
    questions: [{ code, rows: [3], options: [{ people: 4 }, { people: 3 }] }],
  });
  const answered = await read(file(), 'BR', ...reading.questions[0].options[1].corrections);
  expect(outline(answered)).toEqual(['Lia Prado', 'Ada Luz', 'Ivo Reis']);
  expect(answered.sure).toBe(true);
});

test('a strike that is switched off is none', async () => {
  expect(await read(edited('xlsx', font('<strike val="0"/>')))).toMatchObject({ people: 4, sure: true });
});
