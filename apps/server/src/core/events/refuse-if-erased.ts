import type { Db } from '../../base/database/tables';
import { refusalFailure } from '../../base/http/refusal-failure';
import { readSetup } from './event-store';

/** For the ways into an event that are not operations: uploads and staged imports. */
export async function refuseIfErased(db: Db, eventId: string): Promise<void> {
  if ((await readSetup(db, eventId)).erasure) throw refusalFailure({ code: 'erased' });
}
