import { isBlank } from '../../cells/answers';
import { readCount } from '../../cells/counts';
import type { SourceRow } from '../../apply/source-rows';
import { columnLetter } from '../../files/grid';
import { SEATS } from '../headers/header-words';
import type { HeaderClue, HeaderKind } from '../headers/read-header';

const MOST_ROWS = 600;
const MOST_CELLS = 40_000;
const VALUES_TESTED = 80;

/** How many rows a layout is judged by, so that judging costs the same however long the list is. */
export function sampleSize(width: number): number {
  return Math.min(MOST_ROWS, Math.ceil(MOST_CELLS / Math.max(width, 1)));
}

type Test = (value: string) => unknown;

/** What one column looks like. */
export class Profile {
  readonly index: number;
  /** Empty where the file has none. */
  readonly header: string;
  readonly clue: HeaderClue;
  /** One for each sampled row, empty where it is blank. */
  readonly cells: string[];
  /** The filled ones. A column that is filled only further down has some of those. */
  readonly values: string[];
  /** The share of rows that are filled, and of values that differ. */
  readonly fill: number;
  readonly variety: number;
  readonly #shares = new Map<Test, number>();

  constructor(index: number, header: string, clue: HeaderClue, rows: SourceRow[], size: number) {
    const cellOf = ({ cells }: SourceRow): string =>
      isBlank(cells[index] ?? '') ? '' : (cells[index] ?? '').slice(0, 300);
    this.index = index;
    this.header = header;
    this.cells = rows.slice(0, size).map(cellOf);
    this.values = this.cells.filter(Boolean);
    this.fill = this.values.length / (this.cells.length || 1);
    for (let place = size; place < rows.length && this.values.length < 20; place++) {
      const row = rows[place];
      if (row?.cells[index] && cellOf(row)) this.values.push(cellOf(row));
    }
    this.variety = new Set(this.values).size / (this.values.length || 1);
    // "Guests" may stand over names or over numbers.
    const counts = clue.kind === 'name' && SEATS.test(clue.words) && this.share(readCount) >= 0.6;
    this.clue = counts ? { ...clue, kind: 'partySize', rank: 1 } : clue;
  }

  get title(): string {
    return this.header || columnLetter(this.index);
  }

  /** The share of values that pass, judged from some that are spread evenly over the sample. */
  share(test: Test): number {
    let share = this.#shares.get(test);
    if (share === undefined) {
      const some = spread(this.values);
      this.#shares.set(test, (share = some.filter((value) => test(value)).length / (some.length || 1)));
    }
    return share;
  }

  /** The points that the header gives. */
  hint(points: Partial<Record<HeaderKind, number>>, otherwise = NEVER): number {
    return points[this.clue.kind] ?? otherwise;
  }
}

/** A score that no other evidence can make up for. */
export const NEVER = -20;

export function spread<Item>(items: Item[]): Item[] {
  const step = items.length / VALUES_TESTED;
  return step <= 1 ? items : items.filter((_, place) => Math.floor(place / step) !== Math.floor((place - 1) / step));
}
