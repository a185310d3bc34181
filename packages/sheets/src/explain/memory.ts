import { createHash } from 'node:crypto';
import { carriesOver, type Correction, type Remembered } from '@guestlist/domain';
import type { ResultSheet } from '../apply/apply-layout';
import { wordingKey } from '../apply/wordings';
import type { Grid } from '../files/grid';
import { subjectOf } from '../propose/decider';
import { ROWS_SEARCHED } from '../propose/headers/header-row';

// What is remembered outlives the event, so it holds no text of the file: headers, sheet names and wordings are digests.

const MOST_WORDINGS_TRIED = 5000;

function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The same whichever separator the line was cut at. */
function headersDigest(cells: string[]): string {
  return digest(
    cells
      .join()
      .toLowerCase()
      .replace(/[;\t|]/g, ',')
      .replace(/["\s]/g, '')
      .replace(/(?<!,),+$/, ''),
  );
}

/** An entry for each sheet with a header. One without corrections says that there is nothing to remember. */
export function toRemember(sheets: ResultSheet[], corrections: Correction[]): Remembered[] {
  const entries = new Map<string, Map<string, Correction>>();
  for (const { grid, layout } of sheets) {
    const cells = grid.rows[layout.headerRow - 1];
    if (!cells) continue;
    const kept = entries.get(headersDigest(cells)) ?? new Map<string, Correction>();
    for (const correction of corrections.filter(carriesOver)) {
      if (correction.kind === 'answer')
        kept.set(subjectOf(correction), { ...correction, wording: digest(wordingKey(correction.wording)) });
      else if (!('sheet' in correction)) kept.set(subjectOf(correction), correction);
      else if (correction.sheet === grid.name)
        kept.set(`${subjectOf(correction)} ${grid.name}`, { ...correction, sheet: digest(grid.name) });
    }
    if (layout.used || [...kept.values()].some(({ kind }) => kind === 'sheet')) entries.set(headersDigest(cells), kept);
  }
  return Array.from(entries, ([headers, kept]) => ({ headers, corrections: [...kept.values()] }));
}

/** The remembered corrections whose headers this file has, made to fit its sheets and rows. */
export function recall(grids: Grid[], remembered: Remembered[]): Correction[] {
  if (remembered.length === 0) return [];
  const byHeaders = new Map(remembered.map(({ headers, corrections }) => [headers, corrections]));
  return grids.flatMap(({ name: sheet, rows }) => {
    const index = rows
      .slice(0, 2 * ROWS_SEARCHED)
      .findIndex((cells) => cells.length > 0 && byHeaders.has(headersDigest(cells)));
    const kept = (index >= 0 && byHeaders.get(headersDigest(rows[index] ?? []))) || [];
    const names = kept.flatMap((correction) => ('sheet' in correction ? correction.sheet : []));
    // Sheets with the same headers may have been corrected in different ways.
    const source = names.includes(digest(sheet)) ? digest(sheet) : names[0];
    const wordings = kept.some(({ kind }) => kind === 'answer') ? wordingsIn(rows) : undefined;
    return kept.flatMap((correction): Correction[] => {
      if (correction.kind === 'answer') {
        const wording = wordings?.get(correction.wording);
        return wording === undefined ? [] : [{ ...correction, wording }];
      }
      if (!('sheet' in correction)) return [correction];
      if (
        correction.sheet !== source ||
        (correction.kind === 'sheet' && (source !== digest(sheet) || grids.length === 1))
      )
        return [];
      return [correction.kind === 'headerRow' ? { ...correction, sheet, row: index + 1 } : { ...correction, sheet }];
    });
  });
}

/** The file's commonest texts, by digest. */
function wordingsIn(rows: string[][]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const cells of rows) for (const cell of cells) if (cell) counts.set(cell, (counts.get(cell) ?? 0) + 1);
  const commonest = [...counts].sort((a, b) => b[1] - a[1]).slice(0, MOST_WORDINGS_TRIED);
  return new Map(commonest.map(([text]) => [digest(wordingKey(text)), text]));
}
