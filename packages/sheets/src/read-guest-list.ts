import { normalizePhone, type Reading, type ReadingChoices, type ReadingFailure } from '@guestlist/domain';
import { Unreadable } from './files/grid';
import { readGrids } from './files/read-grids';

export interface ReadOptions {
  fileName?: string;
  country: string;
  choices?: ReadingChoices;
}

export type ReadResult = { ok: true; reading: Reading } | { ok: false; failure: ReadingFailure };

export async function readGuestList(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  try {
    const [{ name: sheet, rows } = { name: '', rows: [] }] = await readGrids(bytes);
    const top = rows.findIndex((row) => row.some((cell) => /^(?:nome|name)$/i.test(cell)));
    const header = rows[top] ?? [];
    const cell = (row: string[], word: RegExp): string => row[header.findIndex((text) => word.test(text))] ?? '';
    const parties = rows.flatMap((cells, index) => {
      const name = cell(cells, /^n[oa]me$/i);
      if (index <= top || !name) return [];
      const row = index + 1;
      const companions = cell(cells, /compan/i)
        .split(';')
        .filter(Boolean)
        .map((text) => ({ row, name: text.trim() }));
      const phone = normalizePhone(cell(cells, /whats|[fh]one/i), options.country);
      return [{ sheet, row, name, phone, table: cell(cells, /mesa|table/i) || undefined, companions }];
    });
    const people = parties.reduce((sum, party) => sum + 1 + party.companions.length, 0);
    const sheets = [{ name: sheet, used: true, hidden: false, people, columns: [] }];
    return { ok: true, reading: { people, parties, sheets, fields: [], warnings: [], questions: [] } };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, failure: error.failure };
    throw error;
  }
}
