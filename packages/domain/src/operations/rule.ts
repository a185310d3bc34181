import * as v from 'valibot';
import type { Author } from '../model/roles';
import { idSchema, instantSchema } from '../model/values';
import type { Refusal } from './outcome';
import type { Workspace } from './workspace';

const envelope = {
  /** Made by the device. A retry with the same id gets the first outcome and has no second effect. */
  deviceOpId: idSchema,
  /** Door time. */
  at: instantSchema,
};

type OperationSchema<Kind extends string, Entries extends v.ObjectEntries> = v.ObjectSchema<
  typeof envelope & { kind: v.LiteralSchema<Kind, undefined> } & Entries,
  undefined
>;

export interface Behaviour<Op> {
  roles: readonly Author['role'][];
  /** It does its work at the occasion that `occasionId` names. */
  atAnyOccasion?: true;
  /** Everyone it reads or creates. The server loads their parties and no others. */
  people?(operation: Op): readonly string[];
  /** Changes the workspace, or returns why not. A refusal discards whatever was changed. */
  apply(work: Workspace, operation: Op): Refusal | undefined;
}

type Rule<Kind extends string, Entries extends v.ObjectEntries> = Behaviour<
  v.InferOutput<OperationSchema<Kind, Entries>>
> & { kind: Kind; entries: Entries; schema: OperationSchema<Kind, Entries> };

/** One kind of change to a list: its shape, who may make it, and its effect. Devices and the server share it. */
export function defineRule<const Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
  behaviour: Behaviour<v.InferOutput<OperationSchema<Kind, Entries>>>,
): Rule<Kind, Entries> {
  return { ...behaviour, kind, entries, schema: v.object({ ...envelope, kind: v.literal(kind), ...entries }) };
}

/** Left out, it is the main occasion. */
const occasionEntry = { occasionId: v.optional(idSchema) };

/** Gives a rule an `occasionId`. The rule itself is shown the list at that occasion, as if the event had no other. */
export function atAnyOccasion<Kind extends string, Entries extends v.ObjectEntries>(
  rule: Rule<Kind, Entries>,
): Rule<Kind, Entries & typeof occasionEntry> {
  const behaviour: Behaviour<unknown> = { ...rule, atAnyOccasion: true };
  return defineRule(rule.kind, { ...rule.entries, ...occasionEntry }, behaviour);
}
