import * as v from 'valibot';
import { renamingsAfter } from '../model/entrances';
import { movedWithStart } from '../model/reschedule';
import { producers } from '../model/roles';
import { chargeRuleSchema, eventDetailsSchema, fieldSchema, seatingTableSchema, type Field } from '../model/setup';
import { tableKey, tableLabel } from '../model/tables';
import { countSchema, idSchema, tableSchema } from '../model/values';
import { doorUseOf, isFieldSeenBy, isIdentityLabel, isSensitiveField } from '../privacy';
import { fold } from '../text/fold';
import { assignChanges } from './assign-changes';
import type { Refusal } from './outcome';
import { defineRule } from './rule';

const details = eventDetailsSchema.entries;

/** Only what changed. Null clears a detail. */
const eventChangesSchema = v.object({
  ...v.partial(eventDetailsSchema).entries,
  venue: v.nullish(details.venue.wrapped),
  mainOccasionName: v.nullish(details.mainOccasionName.wrapped),
  entrances: v.nullish(details.entrances.wrapped),
  archivedAt: v.nullish(details.archivedAt.wrapped),
  clientClosesAt: v.nullish(details.clientClosesAt.wrapped),
  clientHeadCap: v.nullish(details.clientHeadCap.wrapped),
  rsvpClosesAt: v.nullish(details.rsvpClosesAt.wrapped),
  messages: v.nullish(details.messages.wrapped),
  look: v.nullish(details.look.wrapped),
  seatingPublished: v.nullish(details.seatingPublished.wrapped),
  chargeRule: v.optional(v.partial(chargeRuleSchema)),
});
export type EventChanges = v.InferOutput<typeof eventChangesSchema>;

export const editEvent = defineRule(
  'event.edit',
  { changes: eventChangesSchema },
  {
    roles: producers,
    apply(work, { changes: { chargeRule = {}, ...changes } }) {
      const setup = work.openSetup();
      assignChanges(setup.chargeRule, chargeRule);
      if (changes.startsAt !== undefined) Object.assign(setup, movedWithStart(setup, changes.startsAt, work.at));
      if (changes.entrances) setup.renamedEntrances = renamingsAfter(setup, changes.entrances);
      assignChanges(setup, changes);
      if (!setup.clientSeesArrivals !== !work.list.setup.clientSeesArrivals) setup.reloads += 1;
      return setup.endsAt > setup.startsAt ? undefined : { code: 'ends_before_start' };
    },
  },
);

function checkLabelIsFree(fields: Field[], field: Field): Refusal | undefined {
  const wanted = fold(field.label);
  const taken = fields.some(({ id, label }) => id !== field.id && fold(label) === wanted);
  return taken ? { code: 'field_exists', field: field.label } : undefined;
}

/** Stored, and not worked out afresh, so that renaming "CPF" does not send it to the door. */
function doorByLabel({ door, label }: Field): Pick<Field, 'door'> {
  return !door && isSensitiveField(label) ? { door: 'none' } : {};
}

/** All that decides which of a field's values devices hold. */
function reachOf(field: Field): string {
  const atDoor = doorUseOf(field) !== 'none' && [field.door === undefined, isIdentityLabel(field.label)];
  return JSON.stringify([atDoor, isFieldSeenBy('client', field)]);
}

export const addField = defineRule(
  'field.add',
  { field: fieldSchema },
  {
    roles: producers,
    apply(work, { field }) {
      const { fields } = work.list.setup;
      if (fields.some(({ id }) => id === field.id)) return { code: 'id_taken' };
      work.openSetup().fields.push({ ...field, ...doorByLabel(field) });
      return checkLabelIsFree(fields, field);
    },
  },
);

export const editField = defineRule(
  'field.edit',
  { fieldId: idSchema, changes: v.partial(v.omit(fieldSchema, ['id', 'kind'])), position: v.optional(countSchema) },
  {
    roles: producers,
    apply(work, { fieldId, changes, position }) {
      const setup = work.openSetup();
      const field = setup.fields.find(({ id }) => id === fieldId);
      if (!field) return { code: 'unknown_field' };
      const reachBefore = reachOf(field);
      assignChanges(field, changes);
      assignChanges(field, doorByLabel(field));
      if (reachOf(field) !== reachBefore) setup.reloads += 1;
      if (position !== undefined) {
        setup.fields.splice(setup.fields.indexOf(field), 1);
        setup.fields.splice(position, 0, field);
      }
      return checkLabelIsFree(setup.fields, field);
    },
  },
);

/** Values without a field are never shown or sent. `deleteFieldIntents` also clears them, a few hundred at a time. */
export const deleteField = defineRule(
  'field.delete',
  { fieldId: idSchema },
  {
    roles: producers,
    apply(work, { fieldId }) {
      const setup = work.openSetup();
      setup.fields = setup.fields.filter(({ id }) => id !== fieldId);
      return undefined;
    },
  },
);

/** Declares tables or sets their capacity, and withdraws declarations. Nobody is moved. */
export const editTables = defineRule(
  'tables.edit',
  { set: v.optional(v.array(seatingTableSchema)), remove: v.optional(v.array(tableSchema)) },
  {
    roles: producers,
    apply(work, { set = [], remove = [] }) {
      const tables = new Map(work.list.setup.tables.map((table) => [tableKey(table.label), table]));
      for (const label of remove) tables.delete(tableKey(label));
      for (const { label, capacity } of set) tables.set(tableKey(label), { label: tableLabel(label), capacity });
      work.openSetup().tables = [...tables.values()];
      return undefined;
    },
  },
);
