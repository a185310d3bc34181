import { doorUseOf, isFieldSeenBy, type DoorUse, type Field, type FieldChanges } from '@guestlist/domain';

/** A field as its editor holds it. */
export interface FieldValues {
  label: string;
  kind: Field['kind'];
  choices: string;
  /** Empty until the producer chooses. */
  door: DoorUse | '';
  client: boolean;
  asked: boolean;
  position: number | string;
}

export function valuesOf(field: Field | undefined, fields: readonly Field[]): FieldValues {
  if (!field) return { label: '', kind: 'text', choices: '', door: '', client: true, asked: false, position: 0 };
  return {
    label: field.label,
    kind: field.kind,
    choices: field.options.join('\n'),
    door: field.private || field.door ? doorUseOf(field) : '',
    client: isFieldSeenBy('client', field),
    asked: Boolean(field.asked) && isFieldSeenBy('guest', field),
    position: fields.findIndex(({ id }) => id === field.id) + 1,
  };
}

export function optionsOf({ kind, choices }: FieldValues): string[] {
  const lines = kind === 'choice' ? choices.split('\n').map((line) => line.trim()) : [];
  return [...new Set(lines.filter(Boolean))];
}

/**
 * A field that nobody else sees is stored as `private`, which overrides the three choices. Leaving that state sets all
 * three; otherwise only those that `changed` are sent.
 */
export function audienceOf(values: FieldValues, changed: Partial<FieldValues>, wasPrivate = false): FieldChanges {
  if (values.door === 'none' && !values.client && !values.asked) return wasPrivate ? {} : { private: true };
  const { door, client, asked } = wasPrivate ? values : changed;
  const hiddenFromClient = client === undefined ? undefined : !client;
  return { door: door || undefined, hiddenFromClient, asked, private: wasPrivate ? false : undefined };
}
