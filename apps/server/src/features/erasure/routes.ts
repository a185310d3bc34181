import { eraseEvent, erasePerson } from '@guestlist/domain';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { eraseWholeEvent } from './erase-event';
import { eraseOnePerson } from './erase-person';

/** Each erasure's ids are logged at the default level, so that it can be repeated if an older backup is restored. */
export function erasureRoutes(router: Router, services: Services): void {
  router.serve(erasePerson, async ({ eventId, author, params: { personId } }) => {
    await services.writer.transact(eventId, (transaction) => eraseOnePerson(transaction, personId));
    services.log.warn({ eventId, personId, userId: author.id }, 'person erased');
  });

  router.serve(eraseEvent, async ({ eventId, author }) => {
    await eraseWholeEvent(services, eventId);
    services.log.warn({ eventId, userId: author.id }, 'event erased');
  });
}
