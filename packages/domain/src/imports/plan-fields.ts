import { limits } from '../model/limits';
import type { Field, Setup } from '../model/setup';
import type { Intent } from '../operations/operation';
import { isNumberText } from '../operations/person-input';
import { isFieldSeenBy, isSensitiveField } from '../privacy';
import { fold } from '../text/fold';
import type { ImportedField } from './import-record';
import type { ReadField, Reading } from './reading';

export interface FieldPlan {
  /** By `ReadField.key`. `spell` gives a value as the field takes it. */
  targets: Map<string, { field: Field; isNew: boolean; spell: (value: string) => string }>;
  imported: ImportedField[];
  intents: Intent[];
}

function valuesByKey({ parties, fields }: Reading): Map<string, Set<string>> {
  const values = new Map(fields.map(({ key }) => [key, new Set<string>()]));
  for (const person of parties.flatMap((party) => [party, ...party.companions])) {
    for (const [key, value] of Object.entries(person.values ?? {})) values.get(key)?.add(value);
  }
  return values;
}

function canHold(field: Field, column: ReadField, values: string[]): boolean {
  if (column.private && isFieldSeenBy('client', field)) return false;
  if (field.kind === 'number') return values.every(isNumberText);
  return field.kind === 'text' || values.every(({ length }) => length <= limits.nameLength);
}

function numbered(label: string, number: number): string {
  // Half of a surrogate pair could not be stored.
  const stem = label.slice(0, limits.fieldLabelLength - 7).replace(/[\uD800-\uDBFF]$/, '');
  return number === 1 ? label : `${stem} (${number})`;
}

/** Adds the options that a choice field lacks. "Vegan" in the file is the field's "vegan". */
function withOptions(field: Field, values: string[]): { field: Field; spell: (value: string) => string } {
  if (field.kind !== 'choice') return { field, spell: (value) => value };
  const exact = new Set(field.options);
  const folded = new Map(field.options.map((option) => [fold(option), option]));
  const spell = (value: string): string => (exact.has(value) ? value : (folded.get(fold(value)) ?? value));
  const lacking = values.filter((value) => !folded.has(fold(value)));
  return { field: lacking.length > 0 ? { ...field, options: [...field.options, ...lacking] } : field, spell };
}

/** Sends each custom column to the event's field of that label, or to a new one if that cannot hold its values. */
export function planFields(
  reading: Reading,
  { fields, startsAt }: Setup,
  earlier: readonly ImportedField[],
  newId: () => string,
): FieldPlan {
  const plan: FieldPlan = { targets: new Map(), imported: [], intents: [] };
  const byLabel = new Map(fields.map((field) => [fold(field.label), field]));
  const earlierIds = new Map(earlier.map(({ column, fieldId }) => [fold(column), fieldId]));
  const allValues = valuesByKey(reading);
  for (const column of reading.fields) {
    const values = [...(allValues.get(column.key) ?? [])];
    const fits = (field: Field | undefined): field is Field =>
      !!field && !plan.imported.some(({ fieldId }) => fieldId === field.id) && canHold(field, column, values);
    const followed = fields.find(({ id }) => id === earlierIds.get(fold(column.label)));
    let existing = [byLabel.get(fold(column.label)), followed].find(fits);
    let label = column.label;
    for (let number = 2; !existing && byLabel.has(fold(label)); number++) {
      label = numbered(column.label, number);
      existing = [byLabel.get(fold(label))].find(fits);
    }
    const { key, ...described } = column;
    const { field: fitted, spell } = withOptions(existing ?? { ...described, id: newId(), label }, values);
    const door = !fitted.door && isSensitiveField(fitted.label, values, startsAt) ? 'none' : undefined;
    const field: Field = door ? { ...fitted, door } : fitted;
    if (!existing) plan.intents.push({ kind: 'field.add', field });
    else if (field !== existing) {
      plan.intents.push({ kind: 'field.edit', fieldId: field.id, changes: { options: field.options, door } });
    }
    byLabel.set(fold(field.label), field);
    plan.targets.set(key, { field, spell, isNew: !existing });
    plan.imported.push({ column: column.label, fieldId: field.id, added: existing ? undefined : true });
  }
  return plan;
}
