import { listedIn, type Field, type Language, type Party, type Person } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { sheetTexts } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { exportHeader, ID_COLUMNS, LEADING_COLUMNS, privateMark, type ExportColumn } from './layout';
import { writeTable, type ExportFormat } from './write-table';

export interface ExportOptions {
  format: ExportFormat;
  language: Language;
  fields: readonly Field[];
  /** Only these people. Without it, everyone who is not deleted. */
  personIds?: ReadonlySet<string>;
}

/** One row per person, in the order given, with the ids that make an import read it literally. */
export function exportList(parties: Iterable<Party>, options: ExportOptions): Promise<Uint8Array> {
  const { fields, language, personIds } = options;
  const rows = [headerRow(LEADING_COLUMNS, fields, language, ID_COLUMNS)];
  const cellsOf = cellWriter(language);
  for (const party of parties) {
    const people = listedIn(party).filter(({ id }) => personIds?.has(id) ?? true);
    for (const person of people) {
      const cells = cellsOf(person, party, person === people[0]);
      rows.push([
        ...LEADING_COLUMNS.map((column) => cells[column] ?? ''),
        ...fields.map(({ id }) => person.values[id] ?? ''),
        party.id,
        person.id,
      ]);
    }
  }
  return writeTable(rows, options);
}

/** An empty list to fill in. It has no example rows, which would come back as guests. */
export function exportTemplate(options: Omit<ExportOptions, 'personIds'>): Promise<Uint8Array> {
  const { fields, language } = options;
  const [name = '', ...others] = headerRow(['name', 'phone', 'table', 'group', 'notes'], fields, language, []);
  return writeTable([[name, translator(vocabulary, language)('property.companions'), ...others]], options);
}

function headerRow(
  before: readonly ExportColumn[],
  fields: readonly Field[],
  language: Language,
  after: readonly ExportColumn[],
): string[] {
  return [
    ...before.map((column) => exportHeader(column, language)),
    ...fields.map((field) => field.label + (field.private ? privateMark(language) : '')),
    ...after.map((column) => exportHeader(column, language)),
  ];
}

type Cells = Partial<Record<ExportColumn, string>>;

function cellWriter(language: Language): (person: Person, party: Party, first: boolean) => Cells {
  const t = translator(vocabulary, language);
  const yes = translator(sheetTexts, language)('file.yes');
  const words = new Map<string, string>();
  const word = (key: Parameters<typeof t>[0]): string => {
    if (!words.has(key)) words.set(key, t(key));
    return words.get(key) ?? '';
  };
  return (person, party, first) => ({
    name: person.name,
    companionOf: person.id === party.id ? undefined : party.name,
    table: person.table,
    // A rehearsal's answer is not the guest's, and an import would make it look real.
    rsvp: word(`rsvp.${person.rehearsal ? 'none' : person.rsvp}`),
    band: word(`band.${person.band}`),
    charge: person.charge && word(`charge.${person.charge}`),
    authorisedBy: person.authorisedBy,
    label: party.label,
    group: party.group,
    ...(first && { phone: party.phone, notes: party.notes, vip: party.vip && yes }),
  });
}
