import type { Setup } from '../model/setup';
import { otherOccasions } from '../occasions/occasions';
import type { Intent } from '../operations/operation';
import { fold } from '../text/fold';
import { MAIN_PLACE, placeColumnOf, placeKey, type PlaceCell } from './place-cells';
import type { ImportChoices, ImportPreview } from './preview';

/** A column that was read as a custom field, and that could be an occasion. */
export interface OccasionColumn {
  /** Its `ReadField.key`. */
  key: string;
  label: string;
  name: string;
  /** Set if one of our exports wrote it. A long name is cut short there. */
  exported?: 'main' | 'other';
  meanings: ReadonlyMap<string, PlaceCell | undefined>;
}

export interface OccasionPlan {
  offers: ImportPreview['occasions'];
  /** By `ReadField.key`, for the columns that do become occasions. */
  targets: Map<string, { cellKey: string; read: (value: string) => PlaceCell | undefined }>;
  intents: Intent[];
}

/** A column goes to the event's occasion of that name. Any other stays a custom field, unless it is ours or is chosen. */
export function planOccasions(
  columns: readonly OccasionColumn[],
  setup: Setup,
  { occasions: chosen = [] }: ImportChoices,
  newId: () => string,
): OccasionPlan {
  const plan: OccasionPlan = { offers: [], targets: new Map(), intents: [] };
  const unclaimed = new Set(otherOccasions(setup));
  for (const { key, label, name, exported, meanings } of columns) {
    const known =
      [...unclaimed].find((each) => fold(each.name) === fold(name)) ??
      [...unclaimed].find((each) => name.endsWith('…') && each.name.startsWith(name.slice(0, -1)));
    const isField = setup.fields.some((field) => fold(field.label) === fold(label));
    const used = chosen.find(({ column }) => column === label)?.used ?? Boolean(exported ?? (known && !isField));
    const isNew = !known && exported !== 'main';
    const occasion = known ?? { id: newId(), name, startsAt: setup.startsAt };
    const cellKey = exported === 'main' ? MAIN_PLACE : placeKey(occasion);
    plan.offers.push({ column: label, name: occasion.name, cellKey, isNew, used });
    if (!used) continue;
    if (known) unclaimed.delete(known);
    if (isNew) plan.intents.push({ kind: 'occasion.add', occasion });
    const usual = placeColumnOf(cellKey)?.usual;
    plan.targets.set(key, {
      cellKey,
      read: (value) => (meanings.get(value) === usual ? undefined : meanings.get(value)),
    });
  }
  return plan;
}
