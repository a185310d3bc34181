import { producers } from '../model/roles';
import { endpoint } from './endpoint';

/** How long after an event its producers are asked whether to erase its guests. */
export const ERASURE_OFFER_AFTER_MS = 183 * 24 * 3_600_000;

export const erasePerson = endpoint({
  method: 'POST',
  path: '/events/:eventId/people/:personId/erasure',
  summary: "Erases one guest's or companion's personal data for good. They still count in the totals",
  access: producers,
});

export const eraseEvent = endpoint({
  method: 'POST',
  path: '/events/:eventId/erasure',
  summary: "Erases every guest's personal data for good and keeps the totals. If it is cut short, call it again",
  access: producers,
});
