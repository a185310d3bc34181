import type { Party, Person } from '../model/party';
import { partyProperties, personProperties, properties, type Property, type PropertyName } from '../model/properties';
import { rsvpOf } from '../model/rsvp';

type Holder = Person & Partial<Party>;

const SURENESS = { none: 0, sent: 1, declined: 2, confirmed: 2 };

function isSurer(a: Person, b: Person): boolean {
  return (SURENESS[rsvpOf(a)] - SURENESS[rsvpOf(b)] || (a.edits?.rsvp?.at ?? 0) - (b.edits?.rsvp?.at ?? 0)) > 0;
}

function fill(kept: Holder, merged: Holder, name: PropertyName): void {
  const { initial }: Property = properties[name];
  const isUnset = kept[name] === undefined || (kept[name] === initial && !kept.edits?.[name]);
  if (isUnset) Reflect.set(kept, name, merged[name]);
}

function addLine(kept: Holder, name: PropertyName, line: Holder[PropertyName]): void {
  const lines = [...new Set([kept[name], line])].filter((each) => each !== undefined);
  if (lines.length > 0) Reflect.set(kept, name, lines.join('\n'));
}

const WAYS: Record<Property['merge'], typeof fill> = {
  fill,
  'fill-or-note'(kept, merged, name) {
    fill(kept, merged, name);
    if (kept[name] !== merged[name]) addLine(kept, 'notes', merged[name]);
  },
  join: (kept, merged, name) => addLine(kept, name, merged[name]),
  both(kept, merged, name) {
    if (merged.origin !== 'walk_in' && (kept.origin === 'walk_in' || !merged[name]))
      Reflect.set(kept, name, merged[name]);
  },
  surer(kept, merged) {
    if (!isSurer(merged, kept)) return;
    kept.rsvp = rsvpOf(merged);
    delete kept.rehearsal;
  },
};

export function mergePersonProperties(kept: Person, merged: Person): void {
  for (const name of personProperties) WAYS[properties[name].merge](kept, merged, name);
}

/** A guest who proves to be someone's companion. That party stays its guest's, so what was said of them is noted by name. */
export function mergeIntoOthersParty(kept: Party, merged: Party): void {
  const said = partyProperties.flatMap((name) => {
    const { merge } = properties[name];
    if (merge === 'both') WAYS.both(kept, merged, name);
    const isNoted = (merge === 'join' || merge === 'fill-or-note') && merged[name] !== kept[name];
    return isNoted ? (merged[name] ?? []) : [];
  });
  if (said.length > 0) addLine(kept, 'notes', `${merged.name}: ${said.join(', ')}`);
}

export function mergePartyProperties(kept: Party, merged: Party): void {
  // The notes come first, since others add lines to them.
  for (const name of new Set(['notes', ...partyProperties] as const)) WAYS[properties[name].merge](kept, merged, name);
}
