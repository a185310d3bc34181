import {
  occasionIdOf,
  peopleNamedBy,
  staffName,
  type ChangeMessage,
  type Operation,
  type Viewer,
} from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { cursorFor, type Place } from '../../core/list/cursor';
import { changesFor, isDeletedHost, isNewsTo, readChanges, type StoredChanges } from '../../core/list/read-changes';
import { withPatches } from './patches';

/** Past this many parties or operations, devices are told to pull. */
const FRAME_LIMIT = 500;

/** What happened to an event since its stream last looked. */
export interface News {
  /** Where a reader may be for these changes to bring it up to date. */
  follows: Place[];
  stored: StoredChanges;
  applied: Operation[];
  /** Undefined when there is too much to send. */
  messages: ChangeMessage[] | undefined;
}

export interface Reader {
  viewer: Viewer;
  takesPatches?: boolean;
}

function announce(eventId: string, operation: Operation): Omit<ChangeMessage, 'at' | 'by'> {
  if (operation.kind === 'attendance') {
    return { type: 'attendance', id: operation.deviceOpId, personId: operation.personId, action: operation.action };
  }
  const [personId] = peopleNamedBy(operation);
  return {
    type: personId === undefined ? 'setup' : 'guest',
    id: personId ?? eventId,
    personId,
    action: operation.kind,
  };
}

async function placesBetween(db: Db, eventId: string, from: Place, to: Place): Promise<Place[]> {
  if (to.version - from.version < 2) return [];
  const commits = await db
    .selectFrom('eventVersions')
    .select(['version', 'mark'])
    .where('eventId', '=', eventId)
    .where('version', '>', from.version)
    .where('version', '<', to.version)
    .limit(FRAME_LIMIT)
    .execute();
  return commits.map((commit) => ({ ...commit, reloads: from.reloads }));
}

export async function readNews(db: Db, eventId: string, from: Place): Promise<News> {
  const stored = await readChanges(db, eventId, from, { limit: FRAME_LIMIT });
  if (stored.reset || stored.place.after) return { follows: [], stored, applied: [], messages: undefined };
  const follows = [from, ...(await placesBetween(db, eventId, from, stored.place))];
  const logged = await db
    .selectFrom('operations')
    .select(['operation', 'outcome', 'authorId', 'receivedAt'])
    .where('eventId', '=', eventId)
    .where('version', '>', from.version)
    .where('version', '<=', stored.place.version)
    .orderBy('version')
    .orderBy('position')
    .limit(FRAME_LIMIT + 1)
    .execute();
  const done = logged.filter(({ outcome }) => outcome.status === 'applied');
  const messages = done.map(({ operation, authorId, receivedAt }) => ({
    ...announce(eventId, operation),
    occasionId: occasionIdOf(operation),
    at: new Date(Math.min(operation.at, receivedAt.getTime())).toISOString(),
    by: staffName(stored.setup, authorId),
  }));
  const applied = done.map(({ operation }) => operation);
  return { follows, stored, applied, messages: logged.length > FRAME_LIMIT ? undefined : messages };
}

export function pullFrame(eventId: string, now: number): ChangeMessage[] {
  return [{ type: 'pull', id: eventId, at: new Date(now).toISOString(), by: '' }];
}

/** For a host, most news is of other hosts' guests, and would only move their cursor. */
export function canWait(viewer: Viewer, { follows, stored, messages }: News): boolean {
  if (!messages || stored.setupChanged || follows.length > FRAME_LIMIT) return false;
  return !stored.rows.some((row) => isNewsTo(viewer, stored, row));
}

export function frameFor(
  { viewer, takesPatches }: Reader,
  eventId: string,
  { follows, stored, applied, messages }: News,
  now: number,
): ChangeMessage[] {
  if (!messages || isDeletedHost(viewer, stored.setup)) return pullFrame(eventId, now);
  // The client learns neither who did something nor that it was a check-in.
  const told = viewer.role === 'client' ? [] : messages;
  const last = told.at(-1) ?? { type: 'guest', id: eventId, at: new Date(now).toISOString(), by: '' };
  const whole = { ...changesFor(viewer, stored, now), follows: follows.map((place) => cursorFor(viewer, place)) };
  const changes = takesPatches ? withPatches(whole, applied, viewer, stored.setup) : whole;
  return [...told.slice(0, -1), { ...last, changes }];
}
