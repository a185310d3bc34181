import { answerMeanings, type Correction } from '@guestlist/domain';
import type { Applied, ResultSheet } from '../apply/apply-layout';
import type { SheetLog } from '../apply/sheet-log';
import { doubtOf, MOST_QUESTIONS, type Doubt } from './doubt';

/** Where no more than this share of the rows name several people, the list is kept a person to a row. */
const RARE = 0.01;

/** What only reading the cells brings up: one name or two, an answer that is not understood, and old mobiles. */
export function doubtsOfCells({ sheets, wordings }: Applied, corrections: Correction[]): Doubt[] {
  const doubts: Doubt[] = [];
  const add = (...doubt: Parameters<typeof doubtOf>): unknown => doubts.push(doubtOf(...doubt));
  for (const result of sheets) {
    const { sheet, doubtfulNames } = result.log;
    const doubtful = [...doubtfulNames, ...rareCouples(result)];
    for (const split of [true, false]) {
      const cells = doubtful.filter((cell) => cell.split === split);
      const rows = cells.map(({ row }) => row);
      const said = { kind: 'names', sheet, rows, split } as const;
      if (cells.length > 0)
        add(sheet, { code: 'one_or_two', value: cells[0]?.text, rows }, said, { ...said, split: !split });
    }
  }
  const first = sheets.find(({ layout }) => layout.used)?.layout.name ?? '';
  for (const { wording } of wordings.filter(({ known }) => !known).slice(0, MOST_QUESTIONS)) {
    const rivals = answerMeanings
      .filter((meaning) => meaning !== 'none')
      .map((meaning) => ({ kind: 'answer' as const, wording, meaning }));
    add(first, { code: 'answer', value: wording }, { kind: 'answer', wording, meaning: 'none' }, ...rivals);
  }
  const guessed = sheets.flatMap(({ log }) => log.warnings).find(({ code }) => code === 'ninth_digit_added');
  if (guessed && !corrections.some(({ kind }) => kind === 'ninthDigit')) {
    add(
      guessed.sheet,
      { code: 'ninth_digit', value: guessed.value },
      { kind: 'ninthDigit', add: true },
      { kind: 'ninthDigit', add: false },
    );
  }
  return doubts;
}

/** A lone "Akua & Janet" among hundreds of single people may be one ticket, or a firm. */
function rareCouples({ log, grid, layout }: ResultSheet): SheetLog['doubtfulNames'] {
  const [added, ...others] = log.tallies.filter(({ code, people }) => code !== 'rows' && people > 0);
  const [table] = layout.tables;
  if (added?.code !== 'namesInCell' || others.length > 0 || added.rows.length > log.fates.size * RARE || table?.split)
    return [];
  const settled = new Set(
    [...(table?.rows.filter(({ split, size }) => split ?? size) ?? []), ...log.doubtfulNames].map(({ row }) => row),
  );
  return added.rows
    .filter((row) => !settled.has(row))
    .map((row) => ({ row, text: grid.rows[row - 1]?.[added.column?.index ?? 0] ?? '', split: true }));
}
