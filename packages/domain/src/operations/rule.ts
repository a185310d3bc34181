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
  /** Everyone it reads or creates. The server loads their parties and no others. */
  people?(operation: Op): readonly string[];
  /** Changes the workspace, or returns why not. A refusal discards whatever was changed. */
  apply(work: Workspace, operation: Op): Refusal | undefined;
}

/** One kind of change to a list: its shape, who may make it, and its effect. Devices and the server share it. */
export function defineRule<const Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
  behaviour: Behaviour<v.InferOutput<OperationSchema<Kind, Entries>>>,
): typeof behaviour & { kind: Kind; schema: OperationSchema<Kind, Entries> } {
  return { ...behaviour, kind, schema: v.object({ ...envelope, kind: v.literal(kind), ...entries }) };
}
