import {
  answerCountsOf,
  countsSchema,
  createEvent,
  deleteEvent,
  doorStaff,
  ERASURE_OFFER_AFTER_MS,
  listEvents,
  newSetup,
  producers,
  readAnswerCounts,
  spanOf,
} from '@guestlist/domain';
import * as v from 'valibot';
import { isSupportedCountry } from '@guestlist/domain/phones';
import { refusalFailure } from '../../base/http/refusal-failure';
import { insertEvent, readSetup, removeEvent } from '../../core/events/event-store';
import { admit, membershipStands } from '../../core/events/memberships';
import { copyPictures } from '../../core/pictures/picture-store';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { copiedSetup } from './copy-event';
import { Staff } from './staff';

export function eventRoutes(router: Router, { db, access, signals, views, now }: Services): void {
  router.serve(listEvents, async ({ caller }) => {
    const rows = await db
      .selectFrom('memberships')
      .innerJoin('events', 'events.id', 'memberships.eventId')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['events.id', 'role', 'setup', 'counts'])
      .where('userId', '=', caller.id)
      .where('role', 'in', doorStaff)
      .where(membershipStands(now()))
      .execute();
    const events = rows.map(({ setup, ...event }) => {
      const { name, startsAt, venue, timeZone, archivedAt } = setup;
      const { endsAt } = spanOf(setup);
      const mayErase = event.role === 'producer' && event.counts.total > 0 && setup.erasure !== 'done';
      return {
        ...event,
        counts: v.parse(countsSchema, event.counts),
        name,
        startsAt,
        endsAt,
        erasureDue: (mayErase && now() >= endsAt + ERASURE_OFFER_AFTER_MS) || undefined,
        venue,
        timeZone,
        archivedAt,
      };
    });
    return { events: events.sort((a, b) => a.startsAt - b.startsAt) };
  });

  router.serve(readAnswerCounts, async ({ eventId }) => answerCountsOf((await views.read(eventId)).list));

  router.serve(createEvent, async ({ caller, request, body }) => {
    const { copyOf, copy = [], venue, timeZone, country, ...details } = body;
    const setup = newSetup({
      ...details,
      venue: venue || undefined,
      timeZone: timeZone ?? undefined,
      country: country ?? undefined,
    });
    if (!isSupportedCountry(setup.country)) throw refusalFailure({ code: 'invalid', field: 'country' });
    if (setup.endsAt <= setup.startsAt) throw refusalFailure({ code: 'ends_before_start', field: 'endsAt' });
    if (copyOf === undefined || !request.bearer) return { id: await insertEvent(db, caller.id, setup, now()) };
    await access.authorise(request.bearer, producers, copyOf);
    const staff = copy.includes('staff') ? await new Staff(db, copyOf, caller.id, now()).list() : [];
    const id = await insertEvent(db, caller.id, { ...setup, ...copiedSetup(await readSetup(db, copyOf), copy) }, now());
    await copyPictures(db, copyOf, id);
    for (const { userId, role, login } of staff) if (login !== undefined) await admit(db, id, userId, role);
    return { id };
  });

  router.serve(deleteEvent, async ({ eventId }) => {
    await removeEvent(db, eventId);
    signals.send('access');
  });
}
