import { utils } from '@e965/xlsx';
import { noFormatting, type Formatting } from './grid';

// Neither spreadsheet library reports fonts, so bold and struck-through cells are found in the workbook's own XML.

type Parts = Record<string, Uint8Array>;
type Look = 'bold' | 'struck';
const LOOKS = ['bold', 'struck'] as const;

function textOf(part: Uint8Array | undefined): string {
  return part ? Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1') : '';
}

/** From each opening tag with this name up to the next. */
function elements(xml: string, name: string): string[] {
  return xml.split(new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])`)).slice(1);
}

function within(xml: string, name: string): string {
  return elements(xml, name)[0]?.split(`${name}>`, 1)[0] ?? '';
}

function attribute(element: string, name: string): string | undefined {
  const start = element.indexOf(`${name}="`);
  if (start < 0 || start > element.indexOf('>')) return undefined;
  return element.slice(start + name.length + 2).split('"', 1)[0];
}

function mark(cells: Formatting[Look], row: number, column: number): void {
  cells.set(row, (cells.get(row) ?? new Set<number>()).add(column));
}

const XLSX_LOOKS: Record<Look, RegExp> = {
  bold: /<(?:\w+:)?b(?: val="(?:1|true)")? ?\/?>/,
  struck: /<(?:\w+:)?strike(?: val="(?:1|true)")? ?\/?>/,
};

/** For each sheet of an .xlsx, in the workbook's order. */
export function xlsxFormatting(parts: Parts): Formatting[] {
  const styles = textOf(parts['xl/styles.xml']);
  const fonts = elements(within(styles, 'fonts'), 'font');
  const cellFonts = elements(within(styles, 'cellXfs'), 'xf').map((xf) => fonts[Number(attribute(xf, 'fontId'))] ?? '');
  const relations = elements(textOf(parts['xl/_rels/workbook.xml.rels']), 'Relationship');
  const struckTexts = struckSharedStrings(textOf(parts['xl/sharedStrings.xml']));
  return elements(textOf(parts['xl/workbook.xml']), 'sheet').map((sheet) => {
    const relation = relations.find((each) => attribute(each, ' Id') === attribute(sheet, ':id')) ?? '';
    const xml = textOf(parts[`xl/${attribute(relation, 'Target')?.replace(/^\/?xl\//, '')}`]);
    const formatting = noFormatting();
    const markCell = (look: Look, tag: string): void => {
      const { r, c } = utils.decode_cell(attribute(tag, ' r') ?? '');
      mark(formatting[look], r + 1, c);
    };
    for (const [tag] of xml.matchAll(/<(?:\w+:)?row [^<>]*hidden="(?:1|true)"[^<>]*>/g)) {
      formatting.hidden.add(Number(attribute(tag, ' r')));
    }
    for (const look of LOOKS) {
      const ids = cellFonts.flatMap((font, id) => (XLSX_LOOKS[look].test(font) ? id : []));
      if (ids.length === 0) continue;
      for (const { index } of xml.matchAll(new RegExp(` s="(?:${ids.join('|')})"`, 'g'))) {
        const tag = xml.slice(xml.lastIndexOf('<', index), xml.indexOf('>', index) + 1);
        if (/^<(?:\w+:)?c /.test(tag)) markCell(look, tag);
      }
    }
    for (const [tag, id] of struckTexts.size > 0 ? xml.matchAll(/<c [^<>]*t="s"[^<>]*><v>(\d+)/g) : []) {
      if (struckTexts.has(Number(id))) markCell('struck', tag);
    }
    return formatting;
  });
}

/** Texts of which some words were struck through inside the cell. */
function struckSharedStrings(xml: string): Set<number> {
  const texts = XLSX_LOOKS.struck.test(xml) ? elements(xml, 'si') : [];
  return new Set(texts.flatMap((text, id) => (XLSX_LOOKS.struck.test(text) ? id : [])));
}

const ODS_LOOKS: Record<Look, RegExp> = { bold: /fo:font-weight="bold"/, struck: /text-line-through-style="(?!none)/ };

/** For each sheet of an .ods. OpenDocument hides a whole sheet through its style too. */
export function odsFormatting(parts: Parts): { formatting: Formatting; hidden: boolean }[] {
  const content = textOf(parts['content.xml']);
  const styles = elements(within(content, 'automatic-styles'), 'style');
  const named = (pattern: RegExp): Set<string | undefined> =>
    new Set(styles.flatMap((style) => (pattern.test(style) ? (attribute(style, 'style:name') ?? []) : [])));
  const looks = { bold: named(ODS_LOOKS.bold), struck: named(ODS_LOOKS.struck) };
  const hiding = named(/table:display="false"/);
  return elements(content, 'table').map((table) => {
    const formatting = noFormatting();
    let number = 1;
    for (const row of elements(table, 'table-row')) {
      if (/^(?:collapse|filter)$/.test(attribute(row, 'table:visibility') ?? '')) formatting.hidden.add(number);
      let column = 0;
      for (const cell of looks.bold.size + looks.struck.size > 0 ? elements(row, '(?:covered-)?table-cell') : []) {
        const used = Array.from(cell.matchAll(/style-name="([^"]*)"/g), ([, name]) => name);
        for (const look of LOOKS)
          if (used.some((name) => looks[look].has(name))) mark(formatting[look], number, column);
        column += Number(attribute(cell, 'number-columns-repeated') ?? 1);
      }
      number += Number(attribute(row, 'number-rows-repeated') ?? 1);
    }
    return { formatting, hidden: hiding.has(attribute(table, 'table:style-name')) };
  });
}
