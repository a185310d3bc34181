import type { Db } from '../database/tables';
import { readSetup } from '../events/event-store';
import { refusalFailure } from '../list/refusal-failure';

/** For the ways into an event that are not operations: uploads and staged imports. */
export async function refuseIfErased(db: Db, eventId: string): Promise<void> {
  if ((await readSetup(db, eventId)).erasure) throw refusalFailure({ code: 'erased' });
}
