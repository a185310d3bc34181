import { translator } from '@guestlist/messages';
import { inputErrors } from '@guestlist/messages/input-errors';
import * as v from 'valibot';
import { failure, HttpError } from './http-error';

function problemOf({ type, input }: v.BaseIssue<unknown>): keyof typeof inputErrors.en {
  if (input === undefined || type === 'non_empty') return 'missing';
  return type === 'min_length' || type === 'max_length' ? type : 'wrong';
}

/** Throws a 400 whose `message` is in the caller's language. The library's English goes in `detail`, for programmers. */
export function parseInput<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue);
  // The library's message ends by quoting what it received, which may be a password.
  const detail = issue.message.replace(/ but received .*|: Received .*/s, '');
  if (field === null) throw failure(400, 'invalid', { detail });
  const values = { field, limit: typeof issue.requirement === 'number' ? issue.requirement : undefined };
  throw new HttpError(400, (language) => ({
    code: 'invalid',
    message: translator(inputErrors, language)(problemOf(issue), values),
    field,
    detail,
  }));
}
