import { findOccasion, listAt, type EventList } from '@guestlist/domain';
import { refusalFailure } from '../../base/http/refusal-failure';

/** The list at the occasion that a request's `?occasion=` names. */
export function atAskedOccasion(list: EventList, occasionId: string | undefined): EventList {
  const occasion = findOccasion(list.setup, occasionId);
  if (occasionId && (!occasion || occasion.deleted)) throw refusalFailure({ code: 'unknown_occasion' });
  return listAt(list, occasionId);
}
