import * as v from 'valibot';
import { findHost, hostDetailsSchema, hostsOf, type Host } from '../model/host';
import { limits } from '../model/limits';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { assignChanges } from './assign-changes';
import type { Refusal } from './outcome';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

const details = hostDetailsSchema.entries;

/** Only what changed. Null clears a detail. */
const hostChangesSchema = v.object({
  name: v.optional(details.name),
  phone: v.nullish(details.phone.wrapped),
  quota: v.nullish(details.quota.wrapped),
  closesAt: v.nullish(details.closesAt.wrapped),
  seesArrivals: details.seesArrivals,
});
export type HostChanges = v.InferOutput<typeof hostChangesSchema>;

function setHosts(work: Workspace, hosts: Host[]): Refusal | undefined {
  work.openSetup().hosts = hosts;
  const limit = limits.hostsPerEvent;
  return hostsOf({ hosts }).length > limit ? { code: 'too_many_hosts', limit } : undefined;
}

function change(
  work: Workspace,
  hostId: string,
  changes: HostChanges & { deleted?: true | null },
): Refusal | undefined {
  const { hosts = [] } = work.list.setup;
  const before = findHost({ hosts }, hostId);
  if (!before) return { code: 'unknown_host' };
  const after = { ...before };
  assignChanges(after, changes);
  // Arrivals must come to the host's devices, or leave them, though no party has changed.
  if (!after.seesArrivals !== !before.seesArrivals) work.openSetup().reloads += 1;
  return setHosts(
    work,
    hosts.map((host) => (host === before ? after : host)),
  );
}

export const addHost = defineRule(
  'host.add',
  { host: hostDetailsSchema },
  {
    roles: producers,
    apply(work, { host }) {
      const { hosts = [] } = work.list.setup;
      return hosts.some(({ id }) => id === host.id) ? { code: 'id_taken' } : setHosts(work, [...hosts, host]);
    },
  },
);

export const editHost = defineRule(
  'host.edit',
  { hostId: idSchema, changes: hostChangesSchema },
  { roles: producers, apply: (work, { hostId, changes }) => change(work, hostId, changes) },
);

/** Their guests stay on the list and keep the host's id out of sight, so that the host can be restored whole. */
export const deleteHost = defineRule(
  'host.delete',
  { hostId: idSchema },
  { roles: producers, apply: (work, { hostId }) => change(work, hostId, { deleted: true }) },
);

export const restoreHost = defineRule(
  'host.restore',
  { hostId: idSchema },
  { roles: producers, apply: (work, { hostId }) => change(work, hostId, { deleted: null }) },
);
