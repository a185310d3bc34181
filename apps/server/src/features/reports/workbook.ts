import type { Cell } from '@guestlist/messages/documents';
import { writeSheets, type SheetCell } from '@guestlist/sheets';
import type { ComposedDocument } from './compose-document';

function sheetCell(cell: Cell): SheetCell {
  if (typeof cell === 'boolean') return cell ? 'X' : '';
  return typeof cell === 'object' ? { amount: cell.cents / 100, currency: cell.currency } : cell;
}

/** A sheet for each section. Each says what it is part of, since sheets get printed and forwarded alone. */
export function writeWorkbook({ say, title, facts, caveats, sections }: ComposedDocument): Promise<Uint8Array> {
  const warnings = caveats.map((caveat) => `${say.t('provisional')}: ${caveat}`);
  return writeSheets(
    sections.map((section, index) => {
      const rows = section.rows();
      return {
        name: section.title,
        preface: [
          `${title} · ${say.setup.name}`,
          ...(index === 0 ? [...facts, ...warnings] : warnings.slice(0, 1)),
          ...(section.note ? [section.note] : []),
        ],
        rows: [section.columns.map(({ label }) => label), ...rows.map(({ cells }) => cells.map(sheetCell))],
        isBold: (row) => ['heading', 'total'].includes(rows[row - 1]?.style ?? ''),
      };
    }),
  );
}
