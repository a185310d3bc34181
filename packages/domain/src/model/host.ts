import * as v from 'valibot';
import { limits } from './limits';
import { countSchema, e164Schema, idSchema, instantSchema, nameSchema } from './values';

/** Someone who brings guests: a family, a sponsor, a graduate. A host is not a person on the list. */
export const hostDetailsSchema = v.object({
  id: idSchema,
  name: nameSchema,
  phone: v.optional(e164Schema),
  /** How many people they may bring. `placesTakenBy` says who counts. */
  quota: v.optional(v.pipe(countSchema, v.maxValue(limits.peoplePerEvent))),
  /** Their link turns read-only at this time. Without it, when the client's does. */
  closesAt: v.optional(instantSchema),
  /** Their link shows which of their guests have come. */
  seesArrivals: v.optional(v.boolean()),
});
export type HostDetails = v.InferOutput<typeof hostDetailsSchema>;

export const hostSchema = v.object({ ...hostDetailsSchema.entries, deleted: v.optional(v.literal(true)) });
export type Host = v.InferOutput<typeof hostSchema>;

interface WithHosts {
  hosts?: Host[];
}

const byId = new WeakMap<Host[], Map<string, Host>>();

/** A deleted one too. */
export function findHost({ hosts }: WithHosts, hostId: string | undefined): Host | undefined {
  if (!hosts || hostId === undefined) return undefined;
  if (!byId.has(hosts)) byId.set(hosts, new Map(hosts.map((host) => [host.id, host])));
  return byId.get(hosts)?.get(hostId);
}

/** The host of a party, a viewer or an author. A deleted host's parties have none. */
export function hostOf(setup: WithHosts, { hostId }: { hostId?: string }): Host | undefined {
  const host = findHost(setup, hostId);
  return host?.deleted ? undefined : host;
}

/** In the order in which they were added. */
export function hostsOf({ hosts = [] }: WithHosts): Host[] {
  return hosts.filter(({ deleted }) => !deleted);
}
