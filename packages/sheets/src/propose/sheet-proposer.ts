import type { ColumnLayout, Correction, Layout, SheetLayout, TableLayout } from '@guestlist/domain';
import { applySheet, type AppliedSheet } from '../apply/apply-sheet';
import { rowsWithin, rowSummary } from '../apply/source-rows';
import { Wordings } from '../apply/wordings';
import type { Grid } from '../files/grid';
import { chooseNameColumns, splitLists } from './columns/name-column';
import { Decider, type CorrectionOf, type Decision, type Option } from './decider';
import { chooseAnswers, draftTable } from './draft-table';
import { frameOf, type Frame } from './frame';
import { headerCandidates } from './headers/header-row';
import { chooseFormatted } from './rows/choose-rows';
import { correctRows, sectionNamed } from './rows/correct-rows';
import { Survey } from './survey';

/** A layout of one sheet, with the close calls that went into it. */
export interface Draft {
  layout: SheetLayout;
  answers: Layout['answers'];
  decisions: Decision[];
  /** One for each table, but none for one of our own exports. */
  surveys: Survey[];
}

/** Drafts layouts of one sheet and tries them out. It keeps what it finds, since it is asked about many alike. */
export class SheetProposer {
  readonly grid: Grid;
  readonly #country: string;
  readonly #headers: { row: number; score: number }[];
  readonly #frames = new Map<string, Frame>();
  readonly #surveys = new Map<string, Survey>();
  readonly #trials = new Map<string, AppliedSheet>();

  constructor(grid: Grid, country: string) {
    this.grid = grid;
    this.#country = country;
    this.#headers = headerCandidates(grid.rows, grid.formatting.bold, -1.5).slice(0, 2);
  }

  /** Obeys the corrections, and takes the best-scored option on every other point. */
  draft(corrections: Correction[]): Draft {
    const { name, rows: cells, formatting } = this.grid;
    const decider = new Decider(name, corrections);
    const headerRow = this.#chooseHeader(decider);
    const lastRow = decider.pinned('lastRow')[0]?.row || undefined;
    const frame = cached(this.#frames, `${headerRow} ${lastRow}`, () => frameOf(this.grid, headerRow, lastRow));
    const surveys = frame.exported ? [] : this.#survey(frame, decider);
    const answers: Layout['answers'] = [];
    const drafted = surveys.map((survey) => {
      const table = draftTable(survey, decider);
      const title = survey.name?.header ?? '';
      if (surveys.length > 1) {
        // "Nome (Noiva)" is known by its remark, and "Mesa 3 (reservada)" by what comes before it.
        const [, bare = title, remark = ''] = /^(.*?) ?\((.+)\)$/.exec(title) ?? [];
        table.section = { ...sectionNamed(bare), ...sectionNamed(remark) };
      }
      table.rows = [
        ...frame.skipped,
        ...table.rows,
        ...chooseFormatted(survey.sorted.guests, survey.name?.index ?? 0, formatting, decider),
      ];
      answers.push(...chooseAnswers(survey, table, decider));
      return table;
    });
    const tables = (frame.exported ? [exportedTable(frame, this.grid, decider)] : drafted).map((table) =>
      correctRows(table, cells, decider),
    );
    const placed = new Set(tables.flatMap(({ columns }) => columns.map(({ index }) => index)));
    for (const { index, title } of frame.columns)
      if (!placed.has(index)) tables.at(-1)?.columns.push({ index, header: title, meaning: 'ignore' });
    const { firstRow, moves } = frame;
    return {
      layout: { name, used: true, headerRow, firstRow, lastRow, exported: frame.exported !== undefined, moves, tables },
      answers: [...answers, ...decider.pinned('answer').map(({ wording, meaning }) => ({ wording, meaning }))],
      decisions: decider.decisions,
      surveys,
    };
  }

  /** Who a draft gives, from the whole sheet or from its first rows. */
  tryOut({ layout, answers }: Draft, rows = Infinity): AppliedSheet {
    const lastRow = Math.min(layout.lastRow ?? Infinity, layout.firstRow + rows, this.grid.rows.length);
    const settings = { country: this.#country, wordings: new Wordings(answers), ninthDigit: false, headsOnly: true };
    return cached(this.#trials, JSON.stringify([lastRow, layout, answers]), () =>
      applySheet(this.grid, { ...layout, lastRow }, settings),
    );
  }

  #chooseHeader(decider: Decider): number {
    const option = ({ row, score }: { row: number; score: number }): Option<CorrectionOf<'headerRow'>> => ({
      correction: { kind: 'headerRow', sheet: decider.sheet, row },
      score,
    });
    const [top] = this.#headers;
    const topic = { code: 'header_row', value: top && rowSummary(this.grid.rows[top.row - 1] ?? []) } as const;
    return decider.choose(topic, option({ row: 0, score: 0 }), ...this.#headers.map(option)).row;
  }

  #survey(frame: Frame, decider: Decider): Survey[] {
    const corrected = new Set(decider.pinned('column').map(({ column }) => column));
    const scores = new Map([
      ...frame.nameScores,
      ...frame.sideNotes.filter(({ index }) => corrected.has(index)).map((column) => [column, 0] as const),
    ]);
    const names = chooseNameColumns(scores, decider);
    const lists = splitLists([...scores.keys()], names);
    return lists.map((columns, place) => {
      const key = [frame.headerRow, frame.lastRow, names[place]?.index, ...columns.map(({ index }) => index)].join();
      return cached(this.#surveys, key, () => {
        const rows = lists.length > 1 ? rowsWithin(frame.rows, columns) : frame.rows;
        return new Survey(rows, columns, names[place], this.grid.formatting, this.#country);
      });
    });
  }
}

function exportedTable({ columns: found, exported, rows }: Frame, { formatting }: Grid, decider: Decider): TableLayout {
  const pins = new Map(decider.pinned('column').map((pin) => [pin.column, pin]));
  const columns = found.map(({ index, title }): ColumnLayout => {
    const pin = pins.get(index);
    return { index, header: title, meaning: pin?.meaning ?? exported?.[index] ?? 'field', person: pin?.person };
  });
  const indexOf = (meaning: ColumnLayout['meaning']): number | undefined =>
    columns.find((column) => column.meaning === meaning)?.index;
  return {
    columns,
    // These apply only to the rows that were added by hand.
    parties: decider.pinned('parties')[0]?.rule ?? { by: 'link', column: indexOf('companionOf') },
    seats: decider.pinned('seats')[0]?.rule ?? 'row',
    section: {},
    rows: chooseFormatted(rows, indexOf('name') ?? 0, formatting, decider),
  };
}

function cached<Value>(values: Map<string, Value>, key: string, make: () => Value): Value {
  const value = values.get(key) ?? make();
  values.set(key, value);
  return value;
}
