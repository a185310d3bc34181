import {
  listClientRemovals,
  personIdsIn,
  readHistory,
  staffName,
  type OperationEntry,
  type Party,
  type Setup,
} from '@guestlist/domain';
import { appliedOperations, type LoggedOperation, type Moment } from '../../core/list/logged-operations';
import { loadPartiesOf } from '../../core/list/party-store';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { clientRemovals } from './client-removals';
import { importEntries } from './logged-imports';

const PAGE_ENTRIES = 50;
const END_OF_TIME = 2 ** 31 - 1;

function momentOf(text: string | undefined): Moment {
  const [version = END_OF_TIME, position = 0] = text?.split('.').map(Number) ?? [];
  return { version, position };
}

function operationEntry(logged: LoggedOperation, setup: Setup, party: Party | undefined): OperationEntry {
  const { id, operation, authorId, receivedAt } = logged;
  const members = party && new Set(personIdsIn(party));
  const isShown = (personId: string): boolean => members?.has(personId) ?? true;
  return {
    type: 'operation',
    id,
    at: Math.min(operation.at, receivedAt.getTime()),
    by: staffName(setup, authorId),
    operation,
    personIds: logged.personIds.filter(isShown),
    replaced: logged.replaced.filter(({ personId }) => isShown(personId)),
  };
}

export function historyRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.serve(readHistory, async ({ eventId, query: { before, scope, personId } }) => {
    const event = db.selectFrom('events').select(['version', 'setup']).where('id', '=', eventId);
    const { version, setup } = await event.executeTakeFirstOrThrow();
    const [party] = await loadPartiesOf(db, eventId, personId === undefined ? [] : [personId]);
    // A device may ask about a guest whom it has yet to send.
    if (personId !== undefined && !party) return { version, entries: [] };
    const query = { eventId, scope, party, before: momentOf(before), limit: PAGE_ENTRIES + 1 };
    const operations = (await appliedOperations(db, query)).map((logged) => {
      return { version: logged.version, position: logged.position, entry: operationEntry(logged, setup, party) };
    });
    const found = [...operations, ...(await importEntries(db, query, setup))];
    const page = found.sort((a, b) => b.version - a.version || b.position - a.position).slice(0, PAGE_ENTRIES);
    const last = found.length > PAGE_ENTRIES ? page.at(-1) : undefined;
    return { version, entries: page.map(({ entry }) => entry), next: last && `${last.version}.${last.position}` };
  });

  router.serve(listClientRemovals, async ({ eventId }) => ({ removals: await clientRemovals(services, eventId) }));
}
