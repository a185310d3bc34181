import { linkPaths, type Link, type LinkKind } from '@guestlist/domain';
import type { Selectable } from 'kysely';
import { newSecret } from '../../base/database/secrets';
import type { Db, Tables } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';

export type LinkRow = Selectable<Tables['links']>;

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

export function presentLink({ kind, secret }: Pick<LinkRow, 'kind' | 'secret'>, origin: string): Link {
  return { url: `${origin}${linkPaths[kind]}#${secret}`, secret, reachable: !LOOPBACK.test(origin) };
}

export function insertLink(db: Db, link: Pick<LinkRow, 'kind'> & Partial<LinkRow>): Promise<LinkRow> {
  return db
    .insertInto('links')
    .values({ secret: newSecret(), ...link })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function valid(link: LinkRow | undefined, kinds: readonly LinkKind[], now: number): LinkRow {
  const hasExpired = link?.expiresAt && link.expiresAt.getTime() <= now;
  if (!link || !kinds.includes(link.kind) || hasExpired) throw failure(404, 'link_invalid');
  return link;
}

/** In a transaction, the link cannot be revoked until that ends. */
export async function readLink(db: Db, secret: string, kinds: readonly LinkKind[], now: number): Promise<LinkRow> {
  return valid(
    await db.selectFrom('links').selectAll().where('secret', '=', secret).forShare().executeTakeFirst(),
    kinds,
    now,
  );
}

/** Spends a one-time link. Call it in a transaction, so that a later failure leaves the link good. */
export async function useUpLink(db: Db, secret: string, kinds: readonly LinkKind[], now: number): Promise<LinkRow> {
  const link = valid(
    await db.deleteFrom('links').where('secret', '=', secret).returningAll().executeTakeFirst(),
    kinds,
    now,
  );
  // Processes that start together may each have printed one.
  if (link.kind === 'setup') await db.deleteFrom('links').where('kind', '=', 'setup').execute();
  return link;
}

/** The link that creates the administrator: the same one at every start until it is used. */
export async function setupLink(db: Db): Promise<LinkRow> {
  const existing = await db.selectFrom('links').selectAll().where('kind', '=', 'setup').executeTakeFirst();
  return existing ?? insertLink(db, { kind: 'setup' });
}

/** Revokes an event's door or client link, and ends the access of all who came by it. Send `access` after the commit. */
export async function endLinkAccess(db: Db, eventId: string, kind: 'door' | 'client', now: number): Promise<void> {
  await db.deleteFrom('links').where('eventId', '=', eventId).where('kind', '=', kind).execute();
  await db
    .updateTable('memberships')
    .set({ endedAt: new Date(now) })
    .where('eventId', '=', eventId)
    .where('endedAt', 'is', null)
    .where('hostId', 'is', null)
    .where('userId', 'in', db.selectFrom('users').select('id').where('kind', '=', kind))
    .execute();
}
