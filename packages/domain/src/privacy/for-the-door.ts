import type { Person } from '../model/party';
import { properties, propertyNames } from '../model/properties';
import type { Viewer } from '../model/roles';
import type { Field, Setup } from '../model/setup';
import { lastFourOf, masks } from './masks';
import { isIdentityLabel, isSensitiveValue } from './sensitive';

type Filter = (text: string) => string | undefined;

const whole: Filter = (text) => text;

function filterOf(viewer: Viewer, field: Field, { startsAt }: Setup): Filter {
  if (viewer.role !== 'receptionist') return whole;
  const mask = viewer.byDoorLink ? masks[isIdentityLabel(field.label) ? 'identity' : 'value'] : whole;
  // Until the producer has chosen, each value is judged too: a field can be filled long after it was made.
  return field.door ? mask : (value) => (isSensitiveValue(value, startsAt) ? undefined : mask(value));
}

/** Cuts a person's custom values down to what a viewer gets. `seen` is the setup as they see it. */
export function valuesFilter(viewer: Viewer, seen: Setup): <P extends Person>(person: P) => P {
  const filters = new Map(seen.fields.map((field) => [field.id, filterOf(viewer, field, seen)]));
  return (person) => {
    const values: Person['values'] = {};
    let isCut = false;
    for (const [id, value] of Object.entries(person.values)) {
      const left = filters.get(id)?.(value);
      if (left !== undefined) values[id] = left;
      isCut ||= left !== value;
    }
    return isCut ? { ...person, values } : person;
  };
}

const OWN_MASKS: Record<string, Filter> = { name: masks.name, phone: lastFourOf, email: () => undefined };
const PERSONAL = propertyNames.filter((name) => properties[name].personal !== 'no');

/** Anyone may be handed the door link, so no personal property reaches it with a phone or an e-mail inside. */
export function withoutContacts<P extends Person>(person: P): P {
  const shown = { ...person };
  for (const name of PERSONAL) {
    const text: unknown = Reflect.get(person, name);
    if (typeof text === 'string') Reflect.set(shown, name, (OWN_MASKS[name] ?? masks.text)(text));
  }
  shown.inPlaceOf &&= shown.inPlaceOf.map((holder) => ({ ...holder, name: masks.name(holder.name) }));
  shown.doorNames &&= shown.doorNames.map((given) => ({ ...given, name: masks.name(given.name) }));
  return shown;
}
