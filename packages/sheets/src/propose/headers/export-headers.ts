import { languages, type ColumnMeaning } from '@guestlist/domain';
import { readId } from '../../apply/exported-rows';
import type { SourceRow } from '../../apply/source-rows';
import { isPersonalLink } from '../../cells/personal-links';
import { exportHeader, ID_COLUMNS, LEADING_COLUMNS, unguardText, type ExportColumn } from '../../export/layout';

let knownHeaders: Map<string, ExportColumn> | undefined;

function exportColumnOf(header: string): ExportColumn | undefined {
  knownHeaders ??= new Map(
    [...LEADING_COLUMNS, ...ID_COLUMNS].flatMap((column) =>
      languages.map((language) => [exportHeader(column, language).toLowerCase(), column] as const),
    ),
  );
  return knownHeaders.get(header.toLowerCase());
}

/** The meaning of each column of one of our own exports, or undefined for any other table. */
export function exportedMeanings(headers: string[], rows: SourceRow[]): ColumnMeaning[] | undefined {
  const known = headers.map(exportColumnOf);
  const personId = known.lastIndexOf('personId');
  if (personId < 0 || !known.includes('partyId') || !known.includes('name')) return undefined;
  if (rows.length > 0 && !rows.some(({ cells }) => readId(unguardText(cells[personId] ?? '')))) return undefined;
  // A custom field may bear the same label as one of our columns, which come before it, but for the ids.
  const placeOf = (own: ExportColumn): number =>
    own === 'partyId' || own === 'personId' ? known.lastIndexOf(own) : known.indexOf(own);
  const holdsLinks = (index: number): boolean => rows.some(({ cells }) => isPersonalLink(cells[index]));
  return known.map((own, index) => (own && index === placeOf(own) ? own : holdsLinks(index) ? 'ignore' : 'field'));
}
