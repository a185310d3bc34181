import type { Counts, RestoreSummary, Setup } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { OperatorError } from '../../base/operator-error';
import { administrationFailure } from '../../core/server/administration-failure';
import { readBackup } from './read-backup';

interface EventRow {
  id: string;
  version: number;
  setup: Setup;
  counts: Counts;
}

/** The few tables that a summary needs, by their names in a backup. */
interface Contents {
  users: { login: string | null; administrator: boolean }[];
  events: EventRow[];
  event_versions: { event_id: string; version: number; mark: string }[];
}

/** It reads to the end, so that a damaged backup is found out before anyone is asked to go ahead. */
async function contentsOf(file: string): Promise<Contents & { createdAt: number }> {
  try {
    const { header, rows } = await readBackup(file);
    const found: Record<string, unknown[]> & Contents = { users: [], events: [], event_versions: [] };
    for await (const line of rows) {
      const tab = line.indexOf('\t');
      found[line.slice(0, tab)]?.push(JSON.parse(line.slice(tab + 1)));
    }
    return { ...found, createdAt: Date.parse(header.createdAt) };
  } catch (error) {
    throw administrationFailure(400, error instanceof OperatorError ? 'backup_newer' : 'backup_damaged');
  }
}

function figuresOf(event: EventRow | undefined): RestoreSummary['changedEvents'][number]['current'] {
  return event && { people: event.counts.total, arrived: event.counts.present + event.counts.left };
}

export async function restoreSummary(db: Db, file: string): Promise<RestoreSummary> {
  const backup = await contentsOf(file);
  const events = await db
    .selectFrom('events')
    .leftJoin('eventVersions as head', (join) =>
      join.onRef('head.eventId', '=', 'events.id').onRef('head.version', '=', 'events.version'),
    )
    .select(['id', 'events.version', 'setup', 'counts', 'head.mark'])
    .execute();
  const current = new Map(events.map((event) => [event.id, event]));
  const restored = new Map(backup.events.map((event) => [event.id, event]));
  // After an earlier restore, two histories can reach one version. The marks tell them apart.
  const unchanged = new Set(
    backup.event_versions
      .filter(
        ({ event_id: id, version, mark }) => version === restored.get(id)?.version && mark === current.get(id)?.mark,
      )
      .map(({ event_id: id }) => id),
  );
  const changedEvents = [...new Map([...restored, ...current]).values()]
    .filter(({ id }) => !unchanged.has(id))
    .sort((one, other) => other.setup.startsAt - one.setup.startsAt)
    .map(({ id, setup: { name } }) => ({
      id,
      name,
      current: figuresOf(current.get(id)),
      restored: figuresOf(restored.get(id)),
    }));
  const accounts = await db.selectFrom('users').select('id').where('login', 'is not', null).execute();
  return {
    createdAt: backup.createdAt,
    administrator: backup.users.find(({ administrator }) => administrator)?.login ?? undefined,
    accounts: { current: accounts.length, restored: backup.users.filter(({ login }) => login !== null).length },
    unchangedEvents: unchanged.size,
    changedEvents,
  };
}
