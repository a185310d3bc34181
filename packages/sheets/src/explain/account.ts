import { accountCodes, rowMarks, type AccountLine, type Correction } from '@guestlist/domain';
import type { ResultSheet } from '../apply/apply-layout';
import type { Tally } from '../apply/sheet-log';
import { shorten, SHOWN_LENGTH } from '../words/shorten';

/** Where a sheet's head count comes from. The lines add up to it. */
export function accountOf({ log }: ResultSheet): AccountLine[] {
  const { sheet } = log;
  return log.tallies
    .toSorted(
      (a, b) =>
        accountCodes.indexOf(a.code) - accountCodes.indexOf(b.code) || (a.column?.index ?? 0) - (b.column?.index ?? 0),
    )
    .map((tally) => {
      const { code, column, people } = tally;
      const rows = [...new Set(tally.rows)].sort((a, b) => a - b);
      return {
        code,
        sheet,
        column: column && shorten(column.header, SHOWN_LENGTH),
        people,
        rows,
        off: switchOff({ ...tally, rows }, sheet),
      };
    });
}

function switchOff({ code, column, rows }: Tally, sheet: string): Correction[] {
  const mark = rowMarks.find((each) => each === code);
  if (mark) return [{ kind: 'marked', sheet, mark, keep: true }];
  if (code === 'rows') return sheet ? [{ kind: 'sheet', sheet, used: false }] : [];
  if (code === 'nameless') return [];
  if (code === 'seatsAdded') return [{ kind: 'sizes', sheet, sizes: rows.map((row) => ({ row })) }];
  if (code === 'namesInCell' || code === 'seatsInCell') return [{ kind: 'names', sheet, rows, split: false }];
  return [
    column
      ? { kind: 'column', sheet, column: column.index, meaning: 'field' }
      : { kind: 'rows', sheet, rows, role: 'guest' },
  ];
}
