import * as v from 'valibot';
import { isInvited, isWalkIn } from '../attendance/invitation';
import { hasAttended, presenceOf } from '../attendance/presence';
import { hostLabels } from '../hosts/host-labels';
import { isListed } from '../model/party';
import { staffName, type Setup } from '../model/setup';
import { tableKey } from '../model/tables';
import type { NamedPerson } from '../search/found-guests';
import { compareText, fold } from '../text/fold';
import type { Totals } from './figures';
import { isAbsent, isNoShow } from './tallies';

const shareSchema = v.object({
  /** Missing for those with no table, group or value. */
  label: v.optional(v.string()),
  /** The invited, and all others who came. */
  people: v.number(),
  attended: v.number(),
  walkIns: v.number(),
  noShows: v.number(),
  absent: v.number(),
});
export type Share = v.InferOutput<typeof shareSchema>;

export const breakdownsSchema = v.object({
  byTable: v.array(shareSchema),
  byGroup: v.array(shareSchema),
  byHost: v.array(shareSchema),
  byField: v.array(v.object({ id: v.string(), label: v.string(), private: v.boolean(), shares: v.array(shareSchema) })),
  /** Arrivals that each person served, and walk-ins that they registered. */
  byStaff: v.array(v.object({ name: v.string(), served: v.number(), registered: v.number() })),
});
export type Breakdowns = v.InferOutput<typeof breakdownsSchema>;

/** Groups by label, in the order of `keyOf`, with the unlabelled last. Labels with one key are one group. */
export function groupedBy<Item>(
  items: readonly Item[],
  labelOf: (item: Item) => string | undefined,
  keyOf: (label: string) => string = fold,
): { label?: string; items: Item[] }[] {
  const keys = new Map<string | undefined, string>([[undefined, '1']]);
  const groups = new Map<string, { label?: string; items: Item[] }>();
  for (const item of items) {
    const label = labelOf(item);
    const key = keys.get(label) ?? `0${keyOf(label ?? '')}`;
    const group = groups.get(key) ?? { label, items: [] };
    // The same spelling is chosen on every device, whatever order its list is in.
    if (label !== undefined && label < (group.label ?? '')) group.label = label;
    group.items.push(item);
    keys.set(label, key);
    groups.set(key, group);
  }
  return [...groups].sort(([a], [b]) => compareText(a, b)).map(([, group]) => group);
}

/** Where the totals count nobody as a no-show or as absent yet, neither does a share of them. */
function shareOf({ label, items }: { label?: string; items: NamedPerson[] }, totals: Totals): Share {
  const came = items.filter(({ person }) => hasAttended(person));
  return {
    label,
    people: items.length,
    attended: came.length,
    walkIns: came.filter(({ party, person }) => isWalkIn(party, person)).length,
    noShows: totals.noShows && items.filter(({ party, person }) => isNoShow(party, person)).length,
    absent: totals.absent && items.filter(({ party, person }) => isAbsent(party, person)).length,
  };
}

function staffShares(people: readonly NamedPerson[], setup: Setup): Breakdowns['byStaff'] {
  const shares = new Map<string, Breakdowns['byStaff'][number]>();
  function credit(userId: string, work: 'served' | 'registered'): void {
    const share = shares.get(userId) ?? { name: staffName(setup, userId), served: 0, registered: 0 };
    share[work] += 1;
    shares.set(userId, share);
  }
  for (const { party, person } of people) {
    const [arrival] = presenceOf(person).standing;
    if (!arrival) continue;
    credit(arrival.by, 'served');
    if (isWalkIn(party, person)) credit(person.createdBy, 'registered');
  }
  return [...shares.values()].sort((a, b) => b.served - a.served || compareText(fold(a.name), fold(b.name)));
}

export function breakdownsOf(everyone: readonly NamedPerson[], setup: Setup, totals: Totals): Breakdowns {
  const counted = everyone.filter(
    ({ party, person }) => (isListed(person) && isInvited(party, person)) || hasAttended(person),
  );
  const hosts = hostLabels(setup);
  const choiceFields = setup.fields.filter(({ kind }) => kind === 'choice');
  const sharesBy = (labelOf: (item: NamedPerson) => string | undefined, keyOf?: (label: string) => string): Share[] =>
    groupedBy(counted, labelOf, keyOf).map((group) => shareOf(group, totals));
  return {
    byTable: sharesBy(({ person }) => person.table, tableKey),
    byGroup: sharesBy(({ party }) => party.group),
    byHost: hosts.size > 0 ? sharesBy(({ party }) => hosts.get(party.hostId ?? '')) : [],
    byField: choiceFields.map((field) => ({
      id: field.id,
      label: field.label,
      private: field.private ?? false,
      shares: sharesBy(({ person }) => person.values[field.id]),
    })),
    byStaff: staffShares(counted, setup),
  };
}
