import { propertyNames, type ColumnMeaning, type Language } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { sheetTexts } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';

/** Every export has these. Any other property gets a column where someone has it. */
export const USUAL_COLUMNS = [
  'name',
  'companionOf',
  'phone',
  'table',
  'rsvp',
  'band',
  'charge',
  'label',
  'group',
  'vip',
  'notes',
  'authorisedBy',
] as const satisfies ColumnMeaning[];
/** An export has these columns, then the custom fields, then `ID_COLUMNS`. An import must know each one's meaning. */
export const LEADING_COLUMNS = [...new Set([...USUAL_COLUMNS, ...propertyNames])] satisfies ColumnMeaning[];
export const ID_COLUMNS = ['partyId', 'personId'] as const satisfies ColumnMeaning[];
export type ExportColumn = (typeof LEADING_COLUMNS)[number] | (typeof ID_COLUMNS)[number];

export function exportHeader(column: ExportColumn, language: Language): string {
  // Plain "Host" is a likely label for a custom field, which an earlier export must bring back as one.
  if (column === 'hostId') return translator(sheetTexts, language)('file.hostsList');
  return column === 'companionOf' || column === 'partyId' || column === 'personId'
    ? translator(sheetTexts, language)(`meaning.${column}`)
    : translator(vocabulary, language)(`property.${column}`);
}

/** Follows a private field's label, so that the field is still private after an import. */
export function privateMark(language: Language): string {
  return ` [${translator(sheetTexts, language)('file.private')}]`;
}

const FORMULA_START = /^[=+\-@'＝＋－＠]/;
const NUMBER_OR_DATE = /^[\d.,(][\d\s.,/:%e+()-]*$/i;
const SHOWN_AS_TYPED = /^(?:0|[1-9]\d{0,10})$/;

/** CSV has no cell types: an apostrophe stops a spreadsheet from running or reformatting the text. */
export function guardText(text: string): string {
  return FORMULA_START.test(text) || (NUMBER_OR_DATE.test(text) && !SHOWN_AS_TYPED.test(text)) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && guardText(text.slice(1)) === text ? text.slice(1) : text;
}
