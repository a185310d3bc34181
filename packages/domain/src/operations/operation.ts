import * as v from 'valibot';
import { addCompanion, addParty } from './add-people';
import { deletePeople, restorePeople } from './delete-people';
import {
  addAdjustment,
  closeStatement,
  dismissLookAlike,
  editContract,
  removeAdjustment,
  reopenStatement,
} from './edit-billing';
import { addHost, deleteHost, editHost, restoreHost } from './edit-hosts';
import { addOccasion, deleteOccasion, editOccasion, invite, restoreOccasion } from './edit-occasions';
import { editPeople, recordRsvp } from './edit-people';
import { editPlan, layOutPlan, setPair } from './edit-plan';
import { addField, deleteField, editEvent, editField, editTables } from './edit-setup';
import { mergePeople } from './merge-people';
import { recordAttendance } from './record-attendance';
import { atAnyOccasion, type Behaviour } from './rule';
import { reinstate, substitute } from './substitutes';
import { unmergePeople } from './unmerge-people';
import { nameSeat, settleSeat } from './unnamed-seats';
import { unsettleSeat } from './unsettle-seat';

export const rules = [
  atAnyOccasion(recordAttendance),
  atAnyOccasion(addParty),
  atAnyOccasion(addCompanion),
  atAnyOccasion(editPeople),
  atAnyOccasion(recordRsvp),
  deletePeople,
  restorePeople,
  mergePeople,
  unmergePeople,
  atAnyOccasion(substitute),
  atAnyOccasion(reinstate),
  nameSeat,
  atAnyOccasion(settleSeat),
  atAnyOccasion(unsettleSeat),
  editEvent,
  addField,
  editField,
  deleteField,
  atAnyOccasion(editTables),
  atAnyOccasion(editPlan),
  atAnyOccasion(layOutPlan),
  setPair,
  atAnyOccasion(editContract),
  atAnyOccasion(addAdjustment),
  atAnyOccasion(removeAdjustment),
  atAnyOccasion(closeStatement),
  atAnyOccasion(reopenStatement),
  atAnyOccasion(dismissLookAlike),
  addOccasion,
  editOccasion,
  deleteOccasion,
  restoreOccasion,
  atAnyOccasion(invite),
  addHost,
  editHost,
  deleteHost,
  restoreHost,
] as const;

export const operationSchema = v.variant(
  'kind',
  rules.map(({ schema }) => schema),
);
export type Operation = v.InferOutput<typeof operationSchema>;

type Unstamped<Op> = Op extends unknown ? Omit<Op, 'deviceOpId' | 'at'> : never;
/** An operation before it is given its id and time. */
export type Intent = Unstamped<Operation>;

const rulesByKind = new Map<string, Behaviour<never>>(rules.map((rule) => [rule.kind, rule]));

export function ruleOf(operation: Intent): Behaviour<Operation> {
  return rulesByKind.get(operation.kind) as Behaviour<Operation>;
}

export function peopleNamedBy(operation: Operation): readonly string[] {
  return ruleOf(operation).people?.(operation) ?? [];
}

/** Checks and tidies an operation, and leaves out what it does not know. The refusal names the first field at fault. */
export function parseOperation(input: unknown): Operation | { code: 'invalid'; field?: string } {
  const parsed = v.safeParse(operationSchema, input, { abortEarly: true });
  return parsed.success ? parsed.output : { code: 'invalid', field: v.getDotPath(parsed.issues[0]) ?? undefined };
}
