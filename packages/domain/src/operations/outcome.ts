import * as v from 'valibot';
import { presentEntranceName } from '../model/entrances';
import type { Entry } from '../model/party';
import type { Setup } from '../model/setup';

export const refusalCodes = [
  'invalid',
  'forbidden',
  'unknown_person',
  'unknown_field',
  'unknown_entry',
  'id_taken',
  'name_required',
  'not_a_number',
  'not_a_choice',
  'field_exists',
  'too_many_people',
  'too_many_companions',
  'has_attended',
  'already_came',
  'guest_deleted',
  'erased',
  'client_closed',
  'head_cap',
  'ends_before_start',
  'same_person',
  'too_large',
  'too_many_adjustments',
  'statement_closed',
  'seat_already_named',
  'already_settled',
  'nothing_to_undo',
  'unknown_occasion',
  'information_only',
  'occasion_attended',
  'too_many_occasions',
  'unknown_host',
  'too_many_hosts',
  'plan_full',
  'same_party',
  'too_many_pairs',
  'too_many_entries',
] as const;
export type RefusalCode = (typeof refusalCodes)[number];

export const refusalSchema = v.object({
  code: v.picklist(refusalCodes),
  /** The label or name of the field at fault. */
  field: v.optional(v.string()),
  limit: v.optional(v.number()),
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

/** What a host is told of anyone who is not theirs, whether or not there is such a person. */
export const NOT_THEIR_GUEST: Refusal = { code: 'forbidden', field: 'hostId' };

/** Something the author should know about an operation that went through. `by` is a display name. */
export const remarkSchema = v.object({
  /** `overwrote`: it replaced an edit that the author had not seen. `superseded`: a later edit stays. */
  code: v.picklist(['already_checked_in', 'overwrote', 'superseded']),
  personId: v.string(),
  at: v.number(),
  by: v.string(),
  /** A person's property, or a custom field's id. */
  field: v.optional(v.string()),
  /** Where the earlier check-in was made. */
  entrance: v.optional(v.string()),
  /** The earlier check-in was copied from paper, so `at` is not when the person came. */
  paper: v.optional(v.literal(true)),
});
export type Remark = v.InferOutput<typeof remarkSchema>;

export function alreadyCheckedIn(setup: Setup, personId: string, { at, entrance, paper }: Entry, by: string): Remark {
  return { code: 'already_checked_in', personId, at, by, entrance: presentEntranceName(setup, entrance), paper };
}

export const outcomeSchema = v.variant('status', [
  v.object({ status: v.literal('applied'), version: v.number(), remarks: v.optional(v.array(remarkSchema)) }),
  v.object({ status: v.literal('refused'), refusal: refusalSchema }),
]);
export type Outcome = v.InferOutput<typeof outcomeSchema>;

/** Not a final refusal: after a restore, what the operation names may yet come back from another device's queue. */
export function mayYetApply(outcome: Outcome): boolean {
  return (
    outcome.status === 'refused' &&
    ['unknown_person', 'unknown_entry', 'unknown_occasion'].includes(outcome.refusal.code)
  );
}
