import type { ColumnMeaning, ReadPerson } from '@guestlist/domain';
import { isBlank, readRoleOrTick } from '../cells/answers';
import { isFiledBySurname, type NameHints } from '../cells/names';
import { byRank, titleOf, type Column } from '../columns/column';
import type { SourceRow } from '../rows/source-rows';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';

export interface EntryPerson extends ReadPerson {
  /** The companion columns that named them. */
  slot?: string;
  vague?: true;
}

/** What one row says. Several entries may make one party. */
export interface Entry {
  source: SourceRow;
  people: EntryPerson[];
  /** What a row without people says of a person, should it turn out to be a seat. */
  seat?: EntryPerson;
  /** The row names no guest of its own: its people, if any, go with someone else. */
  dependent: boolean;
  /** The head count with the guest, where the row states one, and how many of them are children. */
  size?: number;
  children: number;
  sizeColumn?: Column;
  phone?: string;
  label?: string;
  group?: string;
  vip?: true;
  partyId?: string;
  notes: string[];
}

/** A table's columns by meaning, with what is needed to read its rows. */
export class RowReader {
  readonly log: SheetLog;
  readonly country: string;
  readonly nameHints: NameHints;
  /** The "companion of" column says "guest" or "companion" in place of a name. */
  readonly marksRoles: boolean;
  readonly #byMeaning = new Map<ColumnMeaning, Column[]>();

  constructor(columns: Column[], country: string, log: SheetLog) {
    this.country = country;
    this.log = log;
    for (const column of columns) this.#byMeaning.set(column.meaning, [...this.columns(column.meaning), column]);
    this.#byMeaning.set('phone', byRank(this.columns('phone')));
    this.nameHints = {
      surnameFirst: isFiledBySurname(this.columns('name')[0]?.values ?? []),
      companionsApart: this.columns('companions').length + this.columns('companionCount').length > 0,
    };
    const [link] = this.columns('companionOf');
    this.marksRoles = link !== undefined && link.idsAt === undefined && shareOf(link.values, readRoleOrTick) > 0.5;
  }

  columns(meaning: ColumnMeaning): Column[] {
    return this.#byMeaning.get(meaning) ?? [];
  }

  /** The row's filled cells that have this meaning. */
  cells(row: SourceRow, meaning: ColumnMeaning): { column: Column; text: string }[] {
    const cells = [];
    for (const column of this.columns(meaning)) {
      const text = row.cells[column.index] ?? '';
      if (!isBlank(text)) cells.push({ column, text });
    }
    return cells;
  }

  text(row: SourceRow, meaning: ColumnMeaning): string | undefined {
    return this.cells(row, meaning)[0]?.text;
  }
}

/** Keeps a cell in view that has no better place. */
export function keepInNotes(entry: Entry, column: Column | undefined, text: string): void {
  entry.notes.push(column?.header ? `${titleOf(column).replace(/[ :*]+$/, '')}: ${text}` : text);
}
