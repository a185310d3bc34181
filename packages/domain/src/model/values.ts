import * as v from 'valibot';
import { limits } from './limits';

/** Postgres stores neither NUL nor half of a surrogate pair. */
const STORABLE = /^(?:[^\0\uD800-\uDFFF]|[\uD800-\uDBFF][\uDC00-\uDFFF])*$/;
const LAST_INSTANT = Date.UTC(2200, 0);

export function textSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength), v.regex(STORABLE, 'Invalid character'));
}

export function filledTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(textSchema(maxLength), v.nonEmpty());
}

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** Milliseconds since 1970, UTC. */
export const instantSchema = v.pipe(countSchema, v.maxValue(LAST_INSTANT));
/** An ISO 8601 time with its offset, read as an instant. */
export const isoInstantSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/, 'Expected an ISO time with an offset'),
  // Date.parse would take 30 February for a day in March.
  v.check((iso) => new Date(iso.slice(0, 10)).getUTCDate() === Number(iso.slice(8, 10)), 'No such day'),
  v.transform((iso) => Date.parse(iso)),
  instantSchema,
);
export const nameSchema = filledTextSchema(limits.nameLength);
export const tableSchema = filledTextSchema(limits.tableLength);
export const notesSchema = filledTextSchema(limits.notesLength);
export const e164Schema = v.pipe(v.string(), v.regex(/^\+[1-9]\d{5,16}$/, 'Expected an E.164 phone'));
/** One bare address, with nothing in it that a mail header could take for a second. */
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(254),
  v.rfcEmail('Expected an e-mail address'),
  v.regex(/@.+\./, 'Expected an e-mail address'),
);

/** The first address in some text, as in "Ana <ana@example.com>". */
export function emailIn(text: string): string | undefined {
  return text.split(/[\s<>(),;:"]+/).find((word) => word.includes('@') && v.is(emailSchema, word));
}

/** When a field was last edited, at which list version, and by whom. It settles concurrent edits. */
const editStampSchema = v.object({ at: v.number(), version: v.number(), by: v.string() });
export const editStampsSchema = v.record(v.string(), editStampSchema);
