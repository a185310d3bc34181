import type { ReadingQuestionCode, RowLayout, RowMark, TableLayout } from '@guestlist/domain';
import { rowSummary, type SourceRow } from '../../apply/source-rows';
import type { Formatting } from '../../files/grid';
import type { CorrectionOf, Decider, Topic } from '../decider';
import type { Survey } from '../survey';
import { findRepeats, type RepeatedRow } from './repeats';

/** Close enough to be asked about, and not enough to change the reading. */
const WORTH_ASKING = -1;

/** A question knows a row by its name, and not by the time or the code before it. */
function fromFirstWord(cells: string[]): string[] {
  return cells.slice(
    Math.max(
      0,
      cells.findIndex((cell) => /\p{L}{2}/u.test(cell)),
    ),
  );
}

function about(code: ReadingQuestionCode, rows: SourceRow[]): Topic {
  return { code, value: rowSummary(fromFirstWord(rows[0]?.cells ?? [])), rows: rows.map(({ number }) => number) };
}

function leaveOut(mark: RowMark, rows: RepeatedRow[], score: number, decider: Decider): RowLayout[] {
  if (rows.length === 0) return [];
  const said = (keep: boolean): CorrectionOf<'marked'> => ({ kind: 'marked', sheet: decider.sheet, mark, keep });
  const { keep } = decider.choose(
    about(`${mark}_rows`, rows),
    { correction: said(true), score: 0 },
    { correction: said(false), score },
  );
  return keep ? [] : rows.map(({ number, againAt }) => ({ row: number, role: mark, againAt }));
}

/** People strike or hide a row for a guest who is out, but also for one who is dealt with. Both stay until answered. */
export function chooseFormatted(
  rows: SourceRow[],
  nameAt: number,
  { struck, hidden }: Formatting,
  decider: Decider,
): RowLayout[] {
  if (struck.size + hidden.size === 0) return [];
  return [
    ...leaveOut(
      'hidden',
      rows.filter(({ number }) => hidden.has(number)),
      WORTH_ASKING,
      decider,
    ),
    ...leaveOut(
      'struck',
      rows.filter(({ number }) => struck.get(number)?.has(nameAt)),
      WORTH_ASKING,
      decider,
    ),
  ];
}

/** The rows that give no guests. */
export function chooseSkipped(table: Survey, { parties }: Pick<TableLayout, 'parties'>, decider: Decider): RowLayout[] {
  const { skipped, oddGuests, oddSkips } = table.sorted;
  const corrected = new Set(decider.pinned('rows').flatMap(({ rows }) => rows));
  for (const [odd, role, other] of [
    [oddGuests, 'guest', 'heading'],
    [oddSkips, 'heading', 'guest'],
  ] as const) {
    const topic = about(
      'rows_are_guests',
      odd.filter(({ number }) => !corrected.has(number)),
    );
    const { rows = [] } = topic;
    const said = (as: 'guest' | 'heading'): CorrectionOf<'rows'> => ({
      kind: 'rows',
      sheet: decider.sheet,
      rows,
      role: as,
    });
    if (rows.length > 0)
      decider.choose(topic, { correction: said(role), score: 0 }, { correction: said(other), score: WORTH_ASKING });
  }
  const repeats = table.once(`repeats ${parties.by} ${parties.column}`, () => findRepeats(table, parties));
  return [...skipped, ...leaveOut('repeated', repeats.rows, repeats.score, decider)];
}
