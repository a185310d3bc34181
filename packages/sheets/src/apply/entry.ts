import type { AccountCode, ColumnLayout, ColumnMeaning, ReadPerson, TableLayout } from '@guestlist/domain';
import { isBlank } from '../cells/answers';
import { columnLetter } from '../files/grid';
import type { SheetLog } from './sheet-log';
import type { SourceRow } from './source-rows';
import type { Wordings } from './wordings';

export interface EntryPerson extends ReadPerson {
  /** The cell that gave them is in this column of their row. */
  column?: ColumnLayout;
  /** How it gave them. */
  rule: AccountCode;
  vague?: true;
}

/** A head count with the guest, as a row states it. */
export interface StatedSize {
  people: number;
  /** Missing where it is written beside the name. */
  column?: ColumnLayout;
  /** The row counts only some of its people, such as the children. */
  partial?: boolean;
}

/** What one row says. Several entries may make one party. */
export interface Entry {
  source: SourceRow;
  people: EntryPerson[];
  /** What a row without people says of a person, should it turn out to be a seat. */
  seat?: EntryPerson;
  /** The row names no guest of its own: its people, if any, go with someone else. */
  dependent: boolean;
  size?: StatedSize;
  children: number;
  /** A cell that should count people and could not be read. */
  badCount?: { column?: ColumnLayout; text: string };
  /** How many of its people are confirmed, where that is given as a number. */
  coming?: number;
  phone?: string;
  email?: string;
  label?: string;
  group?: string;
  hostName?: string;
  vip?: true;
  waiting?: true;
  partyId?: string;
  notes: string[];
}

/** What reading a cell takes, besides its table's layout. */
export interface CellSettings {
  country: string;
  wordings: Wordings;
  ninthDigit: boolean;
  /** Skips phones, notes and custom fields, which do not bear on who comes. */
  headsOnly?: boolean;
}

/** A name column that belongs to a companion names that companion. */
const OF_A_COMPANION: Partial<Record<ColumnMeaning, ColumnMeaning>> = {
  name: 'companions',
  firstName: 'companions',
  middleName: 'companionLastName',
  lastName: 'companionLastName',
};
const NONE: never[] = [];

/** A table's columns by meaning, with what is needed to read its rows. */
export class RowReader {
  readonly table: TableLayout;
  readonly settings: CellSettings;
  readonly log: SheetLog;
  readonly companionsApart: boolean;
  readonly hasWholeNames: boolean;
  readonly nameColumn: ColumnLayout | undefined;
  readonly #byMeaning = new Map<ColumnMeaning, ColumnLayout[]>();

  constructor(table: TableLayout, settings: CellSettings, log: SheetLog) {
    this.table = table;
    this.settings = settings;
    this.log = log;
    for (const column of table.columns) {
      const meaning = ((column.person ?? 1) > 1 && OF_A_COMPANION[column.meaning]) || column.meaning;
      this.#byMeaning.set(meaning, [...this.columns(meaning), column]);
    }
    this.nameColumn = this.columns('name')[0] ?? this.columns('firstName')[0] ?? this.columns('lastName')[0];
    this.companionsApart = this.has('companions') || this.has('companionCount');
    this.hasWholeNames = !this.has('firstName') && !this.has('middleName') && !this.has('lastName');
  }

  has(meaning: ColumnMeaning): boolean {
    return this.#byMeaning.has(meaning);
  }

  columns(meaning: ColumnMeaning): readonly ColumnLayout[] {
    return this.#byMeaning.get(meaning) ?? NONE;
  }

  /** The row's filled cells that have this meaning. */
  cells(row: SourceRow, meaning: ColumnMeaning): readonly { column: ColumnLayout; text: string }[] {
    const columns = this.#byMeaning.get(meaning);
    if (!columns) return NONE;
    const cells = [];
    for (const column of columns) {
      const text = row.cells[column.index] ?? '';
      if (!isBlank(text)) cells.push({ column, text });
    }
    return cells;
  }

  text(row: SourceRow, meaning: ColumnMeaning): string | undefined {
    for (const { index } of this.columns(meaning)) {
      const text = row.cells[index];
      if (text && !isBlank(text)) return text;
    }
    return undefined;
  }

  /** For what a row has only one of: the first cell. Any others are kept in the notes. */
  only(entry: Entry, meaning: ColumnMeaning): string | undefined {
    if (this.columns(meaning).length < 2) return this.text(entry.source, meaning);
    const cells = this.cells(entry.source, meaning);
    for (const { column, text } of cells.slice(1)) keepInNotes(entry, column, text);
    return cells[0]?.text;
  }

  /** Reports a cell that cannot be used, and keeps it in the notes. */
  refuse(entry: Entry, code: 'bad_count' | 'unknown_value', column: ColumnLayout, text: string): void {
    this.log.warn(code, entry.source.number, text, column);
    if (code === 'bad_count') entry.badCount = { column, text };
    keepInNotes(entry, column, text);
  }
}

export function newEntry(source: SourceRow): Entry {
  return { source, people: [], dependent: false, children: 0, notes: [] };
}

export function withHeader(column: ColumnLayout | undefined, text: string): string {
  const hasHeader = column && column.header !== columnLetter(column.index);
  return hasHeader ? `${column.header.replace(/[ :*]+$/, '')}: ${text}` : text;
}

/** Keeps a cell in view that has no better place. */
export function keepInNotes(entry: Entry, column: ColumnLayout | undefined, text: string): void {
  entry.notes.push(withHeader(column, text));
}
