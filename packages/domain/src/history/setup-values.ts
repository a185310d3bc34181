import { NO_PLAN, pairKey } from '../model/floor-plan';
import { hostsOf, type Host } from '../model/host';
import { eventDetailsSchema, type Occasion, type Setup } from '../model/setup';
import { tableKey } from '../model/tables';
import { findOccasion, intentsAt, setupAt } from '../occasions';
import type { HostChanges } from '../operations/edit-hosts';
import type { PlanChanges } from '../operations/edit-plan';
import type { Intent } from '../operations/operation';
import type { ReplacedValue } from './replaced-values';

/** Stands for the person in a replaced value that is the event's own. Its `from` and `to` are JSON. */
const THE_EVENT = '';
const DETAILS = [...Object.keys(eventDetailsSchema.entries), 'chargeRule'];

/** Every detail is given, so that as an edit it also clears those that were set since. */
function detailsOf(occasion: Occasion): Extract<Intent, { kind: 'occasion.edit' }>['changes'] {
  const { name, startsAt, endsAt = null, venue = null, everyone = false, informationOnly = false } = occasion;
  return { name, startsAt, endsAt, venue, everyone, informationOnly, chargeRule: occasion.chargeRule ?? null };
}

function hostChangesOf({ name, phone, quota, closesAt, seesArrivals = false }: Host): HostChanges {
  return { name, phone: phone ?? null, quota: quota ?? null, closesAt: closesAt ?? null, seesArrivals };
}

/** The parts of a setup that can each be put back without touching the others, as JSON, by "kind/which". */
function partsOf(setup: Setup): Map<string, string> {
  const { contract, adjustments = [] } = setup.billing ?? {};
  const { plan = NO_PLAN, pairs = [] } = setup;
  const parts: (readonly [string, unknown])[] = [
    ...DETAILS.map((name) => [`detail/${name}`, Reflect.get(setup, name)] as const),
    ...setup.tables.map((table) => [`table/${tableKey(table.label)}`, table] as const),
    ...plan.spots.map((spot) => [`spot/${tableKey(spot.label)}`, spot] as const),
    ...plan.fixtures.map((fixture) => [`fixture/${fixture.id}`, fixture] as const),
    ...pairs.map((pair) => [`pair/${pairKey(pair)}`, pair] as const),
    ...adjustments.map((adjustment) => [`adjustment/${adjustment.id}`, adjustment] as const),
    ...Object.entries(contract ?? {}).map(([term, value]) => [`contract/${term}`, value] as const),
    ...hostsOf(setup).map((host) => [`host/${host.id}`, hostChangesOf(host)] as const),
    ...(setup.occasions ?? []).map(
      (each) => [`occasion/${each.id}`, each.deleted ? undefined : detailsOf(each)] as const,
    ),
  ];
  return new Map(parts.flatMap(([name, part]) => (part === undefined ? [] : [[name, JSON.stringify(part)]])));
}

/** Hosts come by the hundred, and an operation changes one. */
function withoutHostsOf(other: Setup, setup: Setup): Setup {
  const shared = new Set(other.hosts);
  return { ...setup, hosts: setup.hosts?.filter((host) => !shared.has(host)) };
}

function replacedParts(before: Setup, after: Setup): ReplacedValue[] {
  const [earlier, later] = [partsOf(withoutHostsOf(after, before)), partsOf(withoutHostsOf(before, after))];
  return [...new Set([...earlier.keys(), ...later.keys()])]
    .map((field) => ({ personId: THE_EVENT, field, from: earlier.get(field) ?? null, to: later.get(field) ?? null }))
    .filter(({ from, to }) => from !== to);
}

/** What an operation replaced in the event's details and occasions, and in the tables and bill of any of them. */
export function replacedInSetup(before: Setup, after: Setup): ReplacedValue[] {
  if (before === after) return [];
  const atOccasions = (after.occasions ?? []).flatMap((occasion) => {
    const earlier = findOccasion(before, occasion.id);
    if (!earlier || earlier === occasion) return [];
    const { tables, plan, billing } = earlier;
    const replaced = replacedParts(setupAt(after, { ...occasion, tables, plan, billing }), setupAt(after, occasion));
    return replaced.map((value) => ({ ...value, occasionId: occasion.id }));
  });
  return [...replacedParts(before, after), ...atOccasions];
}

/** What puts one operation's values back. One that has changed again is `kept` as it is. */
export function setupReversal(setup: Setup, replaced: readonly ReplacedValue[]): { intents: Intent[]; kept: number } {
  const own = replaced.filter(({ personId }) => personId === THE_EVENT);
  if (own.length === 0) return { intents: [], kept: 0 };
  const occasion = findOccasion(setup, own[0]?.occasionId);
  const parts = partsOf(occasion ? setupAt(setup, occasion) : setup);
  const returning = own.filter(({ field, to }) => (parts.get(field) ?? null) === to);
  const intents: Intent[] = [];
  const changes: Extract<Intent, { kind: 'event.edit' }>['changes'] = {};
  const contract: Extract<Intent, { kind: 'contract.edit' }>['contract'] = {};
  const tables = { set: [] as Setup['tables'], remove: [] as string[] };
  const plan: PlanChanges = {};
  for (const { field, ...texts } of returning) {
    const [kind, which = ''] = field.split('/');
    const [from, to] = [JSON.parse(String(texts.from)), JSON.parse(String(texts.to))];
    if (kind === 'detail') Reflect.set(changes, which, from);
    else if (kind === 'table' && from) tables.set.push(from);
    else if (kind === 'table') tables.remove.push(to.label);
    else if (kind === 'spot' && from) (plan.spots ??= []).push(from);
    else if (kind === 'spot') (plan.removeSpots ??= []).push(to.label);
    else if (kind === 'fixture' && from) (plan.fixtures ??= []).push(from);
    else if (kind === 'fixture') (plan.removeFixtures ??= []).push(which);
    else if (kind === 'pair') intents.push({ kind: 'pair.set', ...(from ?? { ...to, rule: null }) });
    else if (kind === 'adjustment' && from) intents.push({ kind: 'adjustment.add', adjustment: from });
    else if (kind === 'adjustment') intents.push({ kind: 'adjustment.remove', adjustmentId: which });
    else if (kind === 'host' && from && to) intents.push({ kind: 'host.edit', hostId: which, changes: from });
    else if (kind === 'host') intents.push({ kind: from ? 'host.restore' : 'host.delete', hostId: which });
    else if (kind === 'occasion' && from && to)
      intents.push({ kind: 'occasion.edit', occasionId: which, changes: from });
    else if (kind === 'occasion')
      intents.push({ kind: from ? 'occasion.restore' : 'occasion.delete', occasionId: which });
    else if (from !== null) Reflect.set(contract, which, from);
  }
  if (Object.keys(contract).length > 0) intents.push({ kind: 'contract.edit', contract });
  // A new start alone would carry the end and the deadlines along with it.
  const { endsAt, rsvpClosesAt, clientClosesAt } = setup;
  const pinned = changes.startsAt !== undefined && { endsAt, rsvpClosesAt, clientClosesAt };
  if (Object.keys(changes).length > 0) intents.unshift({ kind: 'event.edit', changes: { ...pinned, ...changes } });
  if (tables.set.length + tables.remove.length > 0) intents.push({ kind: 'tables.edit', ...tables });
  if (Object.keys(plan).length > 0) intents.push({ kind: 'plan.edit', ...plan });
  return { intents: intentsAt(own[0]?.occasionId, intents), kept: own.length - returning.length };
}
