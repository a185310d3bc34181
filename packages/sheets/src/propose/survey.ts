import type { ColumnMeaning } from '@guestlist/domain';
import type { SourceRow } from '../apply/source-rows';
import type { Formatting } from '../files/grid';
import { besideNames, type Beside } from './columns/beside-names';
import { Profile, sampleSize } from './columns/profile';
import { surnamePoints } from './columns/surname-column';
import { best } from './decider';
import { sortRows, type SortedRows } from './rows/sort-rows';

/** Points for a column having a meaning. Above 0, it beats being a custom field. */
export type Evidence = Partial<Record<ColumnMeaning, (column: Profile, table: Survey) => number>>;

/** What is known of one table once its names are found. It does not change with corrections, so it is worked out once. */
export class Survey {
  readonly country: string;
  readonly sorted: SortedRows;
  /** The sampled rows of guests, and the whole name in each. */
  readonly rows: SourceRow[];
  readonly names: string[];
  /** Over the rows of guests only. */
  readonly columns: Profile[];
  readonly name: Profile | undefined;
  readonly surname: Profile | undefined;
  readonly #found = new Map<unknown, unknown>();

  constructor(
    rows: SourceRow[],
    columns: Profile[],
    name: Profile | undefined,
    formatting: Formatting,
    country: string,
  ) {
    this.country = country;
    this.sorted = sortRows(rows, columns, name, formatting);
    const size = sampleSize(columns.length);
    this.rows = this.sorted.guests.slice(0, size);
    this.columns = columns.map(({ index, header, clue }) => new Profile(index, header, clue, this.sorted.guests, size));
    this.name = this.columns.find(({ index }) => index === name?.index);
    const others = this.columns.filter((column) => column !== this.name && column.values.length > 0);
    const surname = best(others.map((column) => ({ column, score: surnamePoints(column, this) })));
    this.surname = surname && surname.score > 0 ? surname.column : undefined;
    this.names = this.rows.map((row) => this.nameIn(row));
  }

  nameIn({ cells }: SourceRow): string {
    const [name = '', surname = ''] = [cells[this.name?.index ?? -1], cells[this.surname?.index ?? -1]];
    return (name.includes(surname) ? name : `${name} ${surname}`.trim()).slice(0, 300);
  }

  beside(column: Profile): Beside {
    return this.once(column, () => besideNames(column, this.names));
  }

  at(index: number): Profile | undefined {
    return this.once('byIndex', () => new Map(this.columns.map((column) => [column.index, column]))).get(index);
  }

  /** Whether a header that is nobody's own suggests one of these, over some values. */
  has(...kinds: Profile['clue']['kind'][]): boolean {
    const found = this.once(
      'kinds',
      () => new Set(this.columns.flatMap(({ clue, values }) => (!clue.slot && values.length > 0 ? clue.kind : []))),
    );
    return kinds.some((kind) => found.has(kind));
  }

  once<Found>(key: unknown, find: () => Found): Found {
    if (!this.#found.has(key)) this.#found.set(key, find());
    return this.#found.get(key) as Found;
  }
}
