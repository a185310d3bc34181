import type { Merge, Person } from '../model/party';

type Changes = Merge['changes'];
type Values = Record<string, unknown>;

function isValues(value: unknown): value is Values {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function areEqual(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function changesAt(path: string[], from: unknown, to: unknown): Changes {
  // A new place is taken key by key, since it goes on to gain entries.
  if (!isValues(to) || (from === undefined && path[0] !== 'occasions'))
    return areEqual(from, to) ? [] : [{ path, from, to }];
  const earlier = isValues(from) ? from : {};
  return Object.keys({ ...earlier, ...to })
    .filter((key) => key !== 'entries' && key !== 'companions')
    .flatMap((key) => changesAt([...path, key], earlier[key], to[key]));
}

/** Each value that a merge changed in someone who stayed. Attendance and companions are undone by rules of their own. */
export function changesOfMerge(before: Person, after: Person): Changes {
  return changesAt([], before, after);
}

function linesOf(notes: unknown): string[] {
  return typeof notes === 'string' ? notes.split('\n') : [];
}

function valueWithout(value: unknown, change: Changes[number], depth = 0): unknown {
  const { path, from, to } = change;
  const key = path[depth];
  if (key !== undefined) {
    const { [key]: inner, ...others } = isValues(value) ? value : {};
    const left = valueWithout(inner, change, depth + 1);
    return left === undefined ? others : { ...others, [key]: left };
  }
  if (areEqual(value, to)) return from;
  if (path[0] !== 'notes') return value;
  const added = linesOf(to).filter((line) => !linesOf(from).includes(line));
  const lines = linesOf(value).filter((line) => !added.includes(line));
  return lines.length > 0 ? lines.join('\n') : undefined;
}

/** A value that was edited after the merge stays. Notes that were edited lose the lines that the merge added. */
export function withoutChanges<P extends Person>(person: P, changes: Changes): P {
  return changes.reduce((left, change) => valueWithout(left, change) as P, person);
}
