import type { Layout, ReadField, ReadParty, SheetLayout, Wording } from '@guestlist/domain';
import type { Grid } from '../files/grid';
import { applySheet, checkHeadCount, headCount, type AppliedSheet } from './apply-sheet';
import { gatherFields } from './fields';
import { SheetLog } from './sheet-log';
import { Wordings } from './wordings';

export interface ResultSheet extends AppliedSheet {
  grid: Grid;
  layout: SheetLayout;
}

export interface Applied {
  people: number;
  parties: ReadParty[];
  fields: ReadField[];
  wordings: Wording[];
  /** A sheet that is not used has no parties. */
  sheets: ResultSheet[];
}

/** Reads a file as its layout says. */
export function applyLayout(grids: Grid[], { sheets: layouts, answers, ninthDigit }: Layout, country: string): Applied {
  const wordings = new Wordings(answers);
  const sheets = layouts.flatMap((layout): ResultSheet[] => {
    const grid = grids.find(({ name }) => name === layout.name);
    if (!grid) return [];
    const applied = layout.used
      ? applySheet(grid, layout, { country, wordings, ninthDigit })
      : { parties: [], log: new SheetLog(grid.name) };
    return [{ grid, layout, ...applied }];
  });
  const parties = sheets.flatMap((sheet) => sheet.parties);
  const people = headCount(parties);
  checkHeadCount(people);
  const used = layouts.filter((layout) => layout.used);
  const fields = gatherFields(
    used.map(({ name, tables }) => ({ name, columns: tables.flatMap(({ columns }) => columns) })),
    parties,
  );
  return { people, parties, fields, wordings: wordings.list(), sheets };
}
