import { columnMeanings, type ColumnLayout, type ColumnMeaning } from '@guestlist/domain';
import type { CorrectionOf, Decider, Option } from '../decider';
import type { Evidence, Survey } from '../survey';
import { countEvidence, sumsOthers } from './count-evidence';
import { detailEvidence } from './detail-evidence';
import { nameMeaning } from './name-column';
import { nameEvidence } from './name-evidence';
import { assignOwners } from './owners';
import { listsTheGuest, peopleEvidence } from './people-evidence';
import type { Profile } from './profile';

const EVIDENCE: Evidence = { ...nameEvidence, ...peopleEvidence, ...countEvidence, ...detailEvidence };

/** Only the best column gets one of these. The others become custom fields, so that nothing is lost. */
const ONE_COLUMN_EACH = new Set<ColumnMeaning>([
  'name',
  'firstName',
  'rsvp',
  'confirmedCount',
  'table',
  'partySize',
  'label',
  'group',
  'band',
  'charge',
]);
/** These bear on who comes and where they sit, so a close call is worth a question. */
const WEIGHTY = new Set<ColumnMeaning>([
  'lastName',
  'companions',
  'childNames',
  'partySize',
  'companionCount',
  'adults',
  'children',
  'rsvp',
  'table',
]);
const COUNTS = new Set<ColumnMeaning>(['partySize', 'companionCount', 'adults']);
/** No check of the result makes up for less. */
const HOPELESS = -5;

interface Candidate {
  meaning: ColumnMeaning;
  score: number;
}

function candidatesFor(column: Profile, table: Survey): Candidate[] {
  if (column.values.length === 0) {
    // An empty template still shows what its columns are for.
    const meaning = columnMeanings.find(
      (each) =>
        each === column.clue.kind &&
        each !== 'field' &&
        !(column.clue.slot && column.clue.loose) &&
        !/name$/i.test(each),
    );
    return [...(meaning ? [{ meaning, score: 0.2 }] : []), { meaning: 'ignore', score: 0.1 }];
  }
  return columnMeanings
    .map((meaning) => ({ meaning, score: meaning === 'field' ? 0 : (EVIDENCE[meaning]?.(column, table) ?? HOPELESS) }))
    .filter(({ score }) => score > HOPELESS)
    .sort((a, b) => b.score - a.score || Number(b.meaning === 'field') - Number(a.meaning === 'field'));
}

/** Gives each column its corrected meaning, or else its best one. The columns with the most evidence choose first. */
export function chooseMeanings(table: Survey, decider: Decider): ColumnLayout[] {
  const pins = new Map(decider.pinned('column').map((pin) => [pin.column, pin]));
  const meanings = new Map<Profile, ColumnMeaning>();
  /** The score of the column that has each meaning. */
  const taken = new Map<ColumnMeaning, number>();
  for (const column of table.columns) {
    const pin = pins.get(column.index);
    const meaning = pin?.meaning ?? (column === table.name ? nameMeaning(column) : undefined);
    if (meaning) meanings.set(column, meaning);
    if (meaning && (pin?.person ?? 1) === 1) taken.set(meaning, Infinity);
  }
  const ranked = table.once(chooseMeanings, () =>
    table.columns
      .map((column) => ({ column, candidates: column === table.name ? [] : candidatesFor(column, table) }))
      .sort((a, b) => (b.candidates[0]?.score ?? 0) - (a.candidates[0]?.score ?? 0)),
  );
  for (const { column, candidates } of ranked) {
    if (meanings.has(column)) continue;
    const isCounted = [...COUNTS].some((meaning) => taken.has(meaning));
    const [first, ...others] = candidates
      .map(({ meaning, score }): Option<CorrectionOf<'column'>> => {
        const holder = ONE_COLUMN_EACH.has(meaning) && !column.clue.slot ? taken.get(meaning) : undefined;
        // A second count that is only a guess, or that lost to a better one, would count the same people again.
        const isSpare =
          COUNTS.has(meaning) && holder === undefined && isCounted && !/^(?:companion|adults)/.test(column.clue.kind);
        return {
          correction: { kind: 'column', sheet: decider.sheet, column: column.index, meaning },
          score: isSpare ? HOPELESS : holder === undefined ? score : Math.min(score - holder, 0) - 0.01,
        };
      })
      .sort((a, b) => b.score - a.score);
    if (!first) continue;
    const isWeighty = ({ correction }: Option<CorrectionOf<'column'>>): boolean =>
      WEIGHTY.has(correction.meaning) && column.values.length > 0;
    const harmless = others.find((option) => !isWeighty(option));
    const rivals = others.filter((option) => isWeighty(option) || (option === harmless && isWeighty(first)));
    const { meaning } = decider.choose(
      { code: 'column_meaning', column: column.title, value: column.values[0] },
      first,
      ...rivals,
    );
    meanings.set(column, meaning);
    if ((!column.clue.slot || COUNTS.has(meaning)) && !taken.has(meaning)) taken.set(meaning, first.score);
  }

  const counts = table.columns.filter((column) =>
    ['adults', 'children', 'companionCount'].includes(meanings.get(column) ?? ''),
  );
  const columns = table.columns.map((column): ColumnLayout => {
    const meaning = meanings.get(column) ?? 'field';
    const overlaps =
      meaning === 'companions'
        ? table.once(`lists the guest ${column.index}`, () => listsTheGuest(column, table))
        : meaning === 'companionCount' &&
          sumsOthers(
            column,
            counts.filter((other) => other !== column),
          );
    return { index: column.index, header: column.title, meaning, ...(overlaps && { overlaps }) };
  });
  assignOwners(columns, table, pins);
  const isMobile = ({ index, meaning }: ColumnLayout): number =>
    Number(meaning === 'phone' && table.at(index)?.clue.rank === 2);
  return columns.sort((a, b) => isMobile(b) - isMobile(a));
}
