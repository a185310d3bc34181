import { eventDetailsSchema, type Setup } from '../model/setup';
import { tableKey } from '../model/tables';
import type { Intent } from '../operations/operation';
import type { ReplacedValue } from './replaced-values';

/** Stands for the person in a replaced value that is the event's own. Its `from` and `to` are JSON. */
const THE_EVENT = '';
const DETAILS = [...Object.keys(eventDetailsSchema.entries), 'chargeRule'];

/** The parts of a setup that can each be put back without touching the others, as JSON, by "kind/which". */
function partsOf(setup: Setup): Map<string, string> {
  const { contract, adjustments = [] } = setup.billing ?? {};
  const parts: (readonly [string, unknown])[] = [
    ...DETAILS.map((name) => [`detail/${name}`, Reflect.get(setup, name)] as const),
    ...setup.tables.map((table) => [`table/${tableKey(table.label)}`, table] as const),
    ...adjustments.map((adjustment) => [`adjustment/${adjustment.id}`, adjustment] as const),
    ['contract/', contract],
  ];
  return new Map(parts.flatMap(([name, part]) => (part === undefined ? [] : [[name, JSON.stringify(part)]])));
}

/** What an operation replaced in the event's details, tables and bill. */
export function replacedInSetup(before: Setup, after: Setup): ReplacedValue[] {
  if (before === after) return [];
  const [earlier, later] = [partsOf(before), partsOf(after)];
  return [...new Set([...earlier.keys(), ...later.keys()])]
    .map((field) => ({ personId: THE_EVENT, field, from: earlier.get(field) ?? null, to: later.get(field) ?? null }))
    .filter(({ from, to }) => from !== to);
}

/** What puts those values back. One that has changed again is `kept` as it is. */
export function setupReversal(setup: Setup, replaced: readonly ReplacedValue[]): { intents: Intent[]; kept: number } {
  const own = replaced.filter(({ personId }) => personId === THE_EVENT);
  if (own.length === 0) return { intents: [], kept: 0 };
  const parts = partsOf(setup);
  const returning = own.filter(({ field, to }) => (parts.get(field) ?? null) === to);
  const intents: Intent[] = [];
  const changes: Extract<Intent, { kind: 'event.edit' }>['changes'] = {};
  const tables = { set: [] as Setup['tables'], remove: [] as string[] };
  for (const { field, ...texts } of returning) {
    const [kind, which = ''] = field.split('/');
    const [from, to] = [JSON.parse(String(texts.from)), JSON.parse(String(texts.to))];
    if (kind === 'detail') Reflect.set(changes, which, from);
    else if (kind === 'table' && from) tables.set.push(from);
    else if (kind === 'table') tables.remove.push(to.label);
    else if (kind === 'adjustment' && from) intents.push({ kind: 'adjustment.add', adjustment: from });
    else if (kind === 'adjustment') intents.push({ kind: 'adjustment.remove', adjustmentId: which });
    else if (from) intents.push({ kind: 'contract.edit', contract: from });
  }
  // A new start alone would carry the end along with it.
  if (changes.startsAt !== undefined) changes.endsAt ??= setup.endsAt;
  if (Object.keys(changes).length > 0) intents.push({ kind: 'event.edit', changes });
  if (tables.set.length + tables.remove.length > 0) intents.push({ kind: 'tables.edit', ...tables });
  return { intents, kept: own.length - returning.length };
}
