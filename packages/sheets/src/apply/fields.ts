import { fold, languages, limits, type ColumnLayout, type ReadField, type ReadParty } from '@guestlist/domain';
import { privateMark } from '../export/layout';
import { shorten } from '../words/shorten';

const MAX_OPTIONS = 12;
/** Digits with a leading zero, or too many to be an amount, are a code and stay text. */
const AMOUNT = /^-?(?:0|[1-9]\d{0,6})(?:[.,]\d+)?$/;
const CODE_LABEL = /\b(?:zip|cep|postal|id|codigo|code|cpf|rg)\b/;

/** A column's key until `gatherFields` joins the columns of all sheets. */
export function fieldKey(sheet: string, column: ColumnLayout): string {
  return `${column.index}:${sheet}`;
}

/** One field for each label among the sheets' custom columns. Rekeys the people's values to match. */
export function gatherFields(sheets: { name: string; columns: ColumnLayout[] }[], parties: ReadParty[]): ReadField[] {
  const fields = new Map<string, ReadField>();
  const byColumn = new Map<string, ReadField>();
  for (const { name, columns } of sheets) {
    const taken = new Set<string>();
    for (const column of columns.filter(({ meaning }) => meaning === 'field' || meaning === 'standInName')) {
      const title = column.header;
      const mark = languages.map(privateMark).find((ending) => title.endsWith(ending));
      const label = freeLabel(mark ? title.slice(0, -mark.length).trim() : title, taken);
      const field = fields.get(fold(label)) ?? { key: `f${fields.size}`, label, kind: 'text', options: [] };
      if (mark) field.private = true;
      fields.set(fold(label), field);
      byColumn.set(fieldKey(name, column), field);
    }
  }

  const seen = new Map([...fields.values()].map((field): [ReadField, string[]] => [field, []]));
  for (const person of parties.flatMap((party) => [party, ...party.companions])) {
    if (!person.values) continue;
    const values: Record<string, string> = {};
    for (const [key, value] of Object.entries(person.values)) {
      const field = byColumn.get(key);
      if (!field) continue;
      values[field.key] = value;
      seen.get(field)?.push(value);
    }
    person.values = values;
  }
  return Array.from(seen, ([field, values]) => ({ ...field, ...kindOf(field.label, values) }));
}

function freeLabel(title: string, taken: Set<string>): string {
  let label = shorten(title, limits.fieldLabelLength);
  for (let number = 2; taken.has(fold(label)); number++) {
    label = `${shorten(title, limits.fieldLabelLength - 7)} (${number})`;
  }
  taken.add(fold(label));
  return label;
}

function kindOf(label: string, values: string[]): Pick<ReadField, 'kind' | 'options'> {
  const text = { kind: 'text' as const, options: [] };
  if (values.length === 0 || CODE_LABEL.test(fold(label))) return text;
  if (values.every((value) => AMOUNT.test(value))) return { kind: 'number', options: [] };
  const options = [...new Set(values)];
  const few = options.length > 1 && options.length <= MAX_OPTIONS && values.length >= options.length * 2;
  return few && options.every((option) => option.length <= 60 && !/@|\d{4}/.test(option))
    ? { kind: 'choice', options }
    : text;
}
