import { randomBytes } from 'node:crypto';
import { viewerKey, type Viewer } from '@guestlist/domain';

/** How far a reader has got in an event's history. */
export interface Place {
  version: number;
  /** The random mark of that commit. After a restore, the same version has another mark. */
  mark: string;
  /** `Setup.reloads` at the time. */
  reloads: number;
  /** Where the next page starts, while there are pages to go. */
  after?: { version: number; id: string };
}

const CURSOR =
  /^([^.]+)\.(\d{1,9})\.(\d{1,9})\.([\da-f]+)(?:\.(\d{1,9})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

export function newMark(): string {
  return randomBytes(6).toString('hex');
}

/** Release 0.1.0 paged for the client in another order and sent no groups, so what it loaded is loaded afresh. */
function audienceOf(viewer: Viewer): string {
  return viewer.role === 'client' ? `${viewerKey(viewer)}-by-id` : viewerKey(viewer);
}

export function cursorFor(viewer: Viewer, { reloads, version, mark, after }: Place): string {
  return [audienceOf(viewer), reloads, version, mark, ...(after ? [after.version, after.id] : [])].join('.');
}

/** Undefined, so that the list starts afresh, for a cursor made for another viewer or not by us. */
export function placeOf(cursor: string | undefined, viewer: Viewer): Place | undefined {
  const [, madeFor, reloads, version, mark, afterVersion, id] = CURSOR.exec(cursor ?? '') ?? [];
  const after = id === undefined ? undefined : { version: Number(afterVersion), id };
  if (madeFor !== audienceOf(viewer) || mark === undefined) return undefined;
  return { reloads: Number(reloads), version: Number(version), mark, after };
}
