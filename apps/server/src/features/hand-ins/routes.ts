import {
  checkReceipts,
  decideHandIn,
  handIn,
  limits,
  listHandIns,
  mayYetApply,
  type Operation,
  type Outcome,
  type Role,
} from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import {
  countHeld,
  HAND_IN_FOR_MS,
  heldOperations,
  heldWork,
  holdWork,
  releaseDecided,
} from '../../core/doors/hand-in-store';
import { openReceipt, type Receipt } from '../../core/doors/receipts';
import { parseEach } from '../../core/list/submit-unchecked';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { Throttle } from '../../base/http/throttle';
import { receiptStatuses } from './receipt-statuses';

const CHECKS_PER_MINUTE = 600;
const MOST_HELD_PER_AUTHOR = 20_000;
const PRODUCERS_DOOR_WORK = new Set<Operation['kind']>([
  'seat.settle',
  'seat.unsettle',
  'people.merge',
  'people.unmerge',
]);

export function handInRoutes(router: Router, { db, tokens, writer, devices, now }: Services): void {
  /** Counted from the author's removal, or else from the event's end. */
  async function isInTime({ eventId, userId }: Receipt): Promise<boolean> {
    const event = await db
      .selectFrom('events')
      .leftJoin('memberships', (join) => join.onRef('eventId', '=', 'events.id').on('userId', '=', userId))
      .select(['endsAt', 'endedAt'])
      .where('events.id', '=', eventId)
      .executeTakeFirst();
    return event !== undefined && now() < (event.endedAt ?? event.endsAt).getTime() + HAND_IN_FOR_MS;
  }

  // It answers with no body whatever the operations name, so that it tells nothing of the list.
  router.serve(handIn, async ({ body }) => {
    const receipt = openReceipt(tokens, body.secret);
    if (!receipt || receipt.onlyAsks || !(await isInTime(receipt))) throw failure(404, 'not_found');
    const valid = parseEach(body.operations).filter((each) => 'kind' in each);
    const { eventId, userId, displayName } = receipt;
    if (valid.length > 0 && (await countHeld(db, { eventId, userId })) >= MOST_HELD_PER_AUTHOR) {
      throw failure(413, 'too_large', { limit: `${MOST_HELD_PER_AUTHOR} operations` });
    }
    const work = valid.map((operation) => ({ author: { id: userId, displayName }, operation }));
    await writer.transact(eventId, (transaction) => holdWork(transaction, work));
    if (body.device) await devices.hearIfKnown(receipt, body.device);
  });

  const checks = new Throttle(CHECKS_PER_MINUTE, 60);
  router.serve(checkReceipts, async ({ body, reply }) => {
    const receipts = body.receipts.flatMap((secret) => openReceipt(tokens, secret) ?? []);
    if (!receipts[0]) return { statuses: [] };
    await checks.spend(receipts[0].userId, reply);
    return { statuses: await receiptStatuses(db, receipts, now()) };
  });

  router.serve(listHandIns, async ({ eventId }) => ({ handIns: await heldWork(db, eventId) }));

  router.serve(decideHandIn, async ({ eventId, params, body: { decision, upTo } }) => {
    const producer = await db
      .selectFrom('memberships')
      .select('userId')
      .where('eventId', '=', eventId)
      .where('userId', '=', params.userId)
      .where('role', '=', 'producer')
      .where('endedAt', 'is', null)
      .executeTakeFirst();
    const roleFor = ({ kind }: Operation): Role =>
      producer && PRODUCERS_DOOR_WORK.has(kind) ? 'producer' : 'receptionist';
    const undecided = (await heldOperations(db, eventId))
      .filter(({ userId, position }) => userId === params.userId && position <= upTo)
      .map(({ userId: id, displayName, role, operation }) => ({
        author: { id, displayName, role: role ?? roleFor(operation) },
        operation,
      }));
    const outcomes: Outcome[] = [];
    while (undecided.length > 0) {
      const batch = undecided.splice(0, limits.operationsPerRequest);
      const decided = await writer.transact(eventId, (transaction) =>
        decision === 'accept' ? transaction.apply(batch) : transaction.refuse(batch, { code: 'forbidden' }),
      );
      outcomes.push(...decided);
    }
    await releaseDecided(db, eventId);
    const applied = outcomes.filter(({ status }) => status === 'applied').length;
    const waiting = outcomes.filter(mayYetApply).length;
    return { applied, waiting, refused: outcomes.length - applied - waiting };
  });
}
