import { countsSchema, createEvent, deleteEvent, doorStaff, listEvents, newSetup, producers } from '@guestlist/domain';
import * as v from 'valibot';
import { isSupportedCountry } from '@guestlist/domain/phones';
import { refusalFailure } from '../../base/http/refusal-failure';
import { insertEvent, readSetup, removeEvent } from '../../core/events/event-store';
import { membershipStands } from '../../core/events/memberships';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

export function eventRoutes(router: Router, { db, access, signals, now }: Services): void {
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
    const events = rows.map(({ setup: { name, startsAt, endsAt, venue, timeZone, archivedAt }, ...event }) => {
      return {
        ...event,
        counts: v.parse(countsSchema, event.counts),
        name,
        startsAt,
        endsAt,
        venue,
        timeZone,
        archivedAt,
      };
    });
    return { events: events.sort((a, b) => a.startsAt - b.startsAt) };
  });

  router.serve(createEvent, async ({ caller, request, body: { copyOf, venue, timeZone, country, ...details } }) => {
    let setup = newSetup({
      ...details,
      venue: venue || undefined,
      timeZone: timeZone ?? undefined,
      country: country ?? undefined,
    });
    if (!isSupportedCountry(setup.country)) throw refusalFailure({ code: 'invalid', field: 'country' });
    if (setup.endsAt <= setup.startsAt) throw refusalFailure({ code: 'ends_before_start', field: 'endsAt' });
    if (copyOf !== undefined && request.bearer) {
      await access.authorise(request.bearer, producers, copyOf);
      const { fields, tables, chargeRule } = await readSetup(db, copyOf);
      setup = { ...setup, fields, tables, chargeRule };
    }
    return { id: await insertEvent(db, caller.id, setup, now()) };
  });

  router.serve(deleteEvent, async ({ eventId }) => {
    await removeEvent(db, eventId);
    signals.send('access');
  });
}
