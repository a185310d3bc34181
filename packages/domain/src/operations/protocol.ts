import { parseOperation } from './operation';

/** Rises by one in each release whose operations differ from the last one's. */
export const PROTOCOL = 2;

/** The path of the first value that parsing left out. */
function droppedFrom(input: unknown, parsed: unknown): string | undefined {
  if (typeof input !== 'object' || input === null || typeof parsed !== 'object' || parsed === null) return undefined;
  for (const [key, value] of Object.entries(input)) {
    // An id that serves as a key is read in lower case.
    const known = key.includes('-') ? key.toLowerCase() : key;
    if (value !== undefined && !Object.hasOwn(parsed, known)) return key;
    const inner = droppedFrom(value, Reflect.get(parsed, known));
    if (inner !== undefined) return `${key}.${inner}`;
  }
  return undefined;
}

/**
 * Reads an operation that another program sent. One with a property that this release does not know is refused whole,
 * since the rest may mean something else without it.
 */
export function parseSentOperation(input: unknown): ReturnType<typeof parseOperation> {
  const parsed = parseOperation(input);
  const field = 'code' in parsed ? undefined : droppedFrom(input, parsed);
  return field === undefined ? parsed : { code: 'invalid', field };
}
