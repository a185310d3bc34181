import {
  hostLabels,
  languages,
  listedIn,
  propertyNamed,
  rsvpOf,
  type Field,
  type Host,
  type Language,
  type Party,
  type Person,
  type Setup,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { sheetTexts } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { exportHeader, ID_COLUMNS, LEADING_COLUMNS, privateMark, USUAL_COLUMNS, type ExportColumn } from './layout';
import { occasionColumns } from './occasion-columns';
import { writeTable, type ExportFormat } from './write-table';

export interface ExportOptions {
  format: ExportFormat;
  language: Language;
  fields: readonly Field[];
  hosts?: Host[];
  /** The event whose occasions get a column each. */
  setup?: Setup;
  /** Only these people. Without it, everyone who is not deleted. */
  personIds?: ReadonlySet<string>;
  /** Personal links by party id, for a last column. */
  links?: ReadonlyMap<string, string>;
}

/** One row per person, in the order given, with the ids that make an import read it literally. */
export function exportList(parties: Iterable<Party>, options: ExportOptions): Promise<Uint8Array> {
  const { fields, language, personIds, links } = options;
  const all = [...parties];
  const columns = columnsFor(all, fields);
  const occasions = options.setup ? occasionColumns(options.setup, all.flatMap(listedIn), language) : [];
  const labelled = [...occasions.map(({ header }) => ({ label: header })), ...fields];
  const rows = [headerRow(columns, labelled, language, ID_COLUMNS)];
  if (links) rows[0]?.push(vocabulary[language].personalLink);
  const cellOf = cellWriter(language, hostLabels(options));
  for (const party of all) {
    const people = listedIn(party).filter(({ id }) => personIds?.has(id) ?? true);
    for (const person of people) {
      const row = { person, party, isFirst: person === people[0] };
      rows.push([
        ...columns.map((column) => cellOf(column, row) ?? ''),
        ...occasions.map(({ cell }) => cell(person)),
        ...fields.map(({ id }) => person.values[id] ?? ''),
        party.id,
        person.id,
        ...(links ? [(row.isFirst && links.get(party.id)) || ''] : []),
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
  fields: readonly Pick<Field, 'label' | 'private' | 'hiddenFromClient'>[],
  language: Language,
  after: readonly ExportColumn[],
): string[] {
  return [
    ...before.map((column) => exportHeader(column, language)),
    ...fields.map((field) => field.label + (field.private || field.hiddenFromClient ? privateMark(language) : '')),
    ...after.map((column) => exportHeader(column, language)),
  ];
}

function columnsFor(parties: Party[], fields: readonly Field[]): ExportColumn[] {
  const people = parties.flatMap(listedIn);
  const usual = new Set<ExportColumn>(USUAL_COLUMNS);
  // Without our own column before it, an import would take a custom field of the same label for it.
  const labels = new Set(fields.map(({ label }) => label.toLowerCase()));
  return LEADING_COLUMNS.filter(
    (column) =>
      usual.has(column) ||
      people.some((person) => Reflect.get(person, column)) ||
      languages.some((each) => labels.has(exportHeader(column, each).toLowerCase())),
  );
}

interface Row {
  person: Person;
  party: Party;
  isFirst: boolean;
}

/** A party's other properties are on its first row only. */
const ON_EVERY_ROW = new Set<ExportColumn>(['label', 'group']);

function cellWriter(
  language: Language,
  hosts: ReadonlyMap<string, string>,
): (column: ExportColumn, row: Row) => string | undefined {
  const words = vocabulary[language];
  const yes = translator(sheetTexts, language)('file.yes');
  return (column, { person, party, isFirst }) => {
    if (column === 'companionOf') return person.id === party.id ? undefined : party.name;
    if (column === 'hostId') return hosts.get(party.hostId ?? '');
    if (column === 'rsvp') return words.rsvp[rsvpOf(person)];
    if (column === 'band') return words.band[person.band];
    if (column === 'charge') return person.charge && words.charge[person.charge];
    const isOfParty = propertyNamed(column)?.of === 'party';
    if (isOfParty && !isFirst && !ON_EVERY_ROW.has(column)) return undefined;
    const value: string | boolean | undefined = Reflect.get(isOfParty ? party : person, column);
    return value === true ? yes : value || undefined;
  };
}
