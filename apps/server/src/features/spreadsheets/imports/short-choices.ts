import type { Correction, ReadingChoices } from '@guestlist/domain';
import type { OpenedList } from '@guestlist/sheets';

/** The API's `sheets` and `columns` are short ways to write corrections. */
export function correctionsIn(
  { sheets, columns = [], corrections = [] }: ReadingChoices,
  file: OpenedList,
  country: string,
): Correction[] {
  const uncorrected = sheets && file.read({ country });
  const names = uncorrected?.ok ? uncorrected.reading.sheets.map(({ name }) => name) : [];
  return [
    ...names.map((sheet): Correction => ({ kind: 'sheet', sheet, used: sheets?.includes(sheet) ?? false })),
    ...columns.map(({ sheet, index, meaning }): Correction => ({ kind: 'column', sheet, column: index, meaning })),
    ...corrections,
  ];
}
