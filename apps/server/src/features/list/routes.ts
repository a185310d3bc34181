import {
  compareEntries,
  countsOf,
  countsSchema,
  everyoneIn,
  listAttendance,
  postAttendance,
  presenceOf,
  pullChanges,
  pushOperations,
  readCounts,
  staffName,
  type Operation,
} from '@guestlist/domain';
import { remarkText } from '@guestlist/messages/refusals';
import * as v from 'valibot';
import { HttpError } from '../../base/http/http-error';
import { refusalFailure } from '../../base/http/refusal-failure';
import { sealReceipt } from '../../core/doors/receipts';
import { readSetup } from '../../core/events/event-store';
import { atAskedOccasion } from '../../core/list/asked-occasion';
import { submitUnchecked } from '../../core/list/submit-unchecked';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { answerWithPage, PageReader } from './page-reader';

export function listRoutes(router: Router, services: Services): void {
  const { db, writer, views, tokens, now } = services;
  const pages = new PageReader(services);

  router.serve(pullChanges, async ({ eventId, role, viewer, query, reply, author: { id: userId, displayName } }) => {
    const page = await pages.read({ eventId, viewer, since: query.since });
    const receipt = sealReceipt(tokens, { eventId, userId, displayName, onlyAsks: role === 'client' || undefined });
    return answerWithPage(reply, { ...page, now: now(), receipt });
  });

  router.serve(pushOperations, async ({ eventId, author, body, request }) => {
    const onStored = (people: number): number => (request.peopleStored = (request.peopleStored ?? 0) + people);
    return {
      outcomes: await submitUnchecked(body.operations, (valid) => writer.submit(eventId, author, valid, onStored)),
    };
  });

  router.serve(postAttendance, async ({ eventId, author, body }) => {
    const { eventId: _, at, ...given } = body;
    // With no door time it is happening now, and so after everything in the log.
    const timing = typeof at === 'number' ? { at } : { at: now(), seen: 'latest' };
    const operation: Operation = { kind: 'attendance', ...given, ...timing };
    const [outcome] = await writer.submit(eventId, author, [operation]);
    if (outcome?.status !== 'applied') throw refusalFailure(outcome?.refusal ?? { code: 'invalid' });
    const [remark] = outcome.remarks ?? [];
    if (!remark) return { version: outcome.version };
    const setup = await readSetup(db, eventId);
    throw new HttpError(409, (language) => ({
      code: remark.code,
      message: remarkText(remark, setup, language),
      at: new Date(remark.at).toISOString(),
      by: remark.by,
    }));
  });

  router.serve(listAttendance, async ({ eventId, query }) => {
    const list = atAskedOccasion((await views.read(eventId)).list, query.occasion);
    const log = [...list.parties()].flatMap(everyoneIn).flatMap((person) => {
      const { standing } = presenceOf(person);
      return person.entries.map((entry) => ({ entry, personId: person.id, stands: standing.includes(entry) }));
    });
    const entries = log
      .sort((a, b) => compareEntries(a.entry, b.entry))
      .map(({ entry: { id, action, at, by, undoes, entrance, paper }, ...rest }) => {
        const when = new Date(at).toISOString();
        return { deviceOpId: id, action, at: when, by: staffName(list.setup, by), undoes, entrance, paper, ...rest };
      });
    return { entries };
  });

  router.serve(readCounts, async ({ eventId, query }) => {
    if (query.occasion) return countsOf(atAskedOccasion((await views.read(eventId)).list, query.occasion));
    const event = await db.selectFrom('events').select('counts').where('id', '=', eventId).executeTakeFirstOrThrow();
    return v.parse(countsSchema, event.counts);
  });
}
