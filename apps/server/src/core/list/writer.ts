import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits, peopleNamedBy, type Author, type Operation, type Outcome } from '@guestlist/domain';
import { BulkTurns } from '../../base/bulk-turns';
import type { Signals } from '../../base/database/signals';
import type { Db } from '../../base/database/tables';
import { ListTransaction, type AuthoredOperation } from './list-transaction';
import { firstWithin, linkRestMs, peopleIn, weightOf } from './weight';

/** Up to this weight, a request from staff goes straight in, as a door's does. */
const QUICK_WEIGHT = 30;
/** How much bulk work goes into one commit. */
const PIECE_WEIGHT = { doorsOpen: 60, doorsClosed: 1000 };

interface Request {
  operations: AuthoredOperation[];
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

/** The one write path of a list. */
export class ListWriter {
  readonly turns = new BulkTurns();
  private readonly waiting = new Map<string, Request[]>();

  constructor(
    private readonly db: Db,
    private readonly signals: Signals,
    private readonly now: () => number,
  ) {}

  /**
   * Resolves after the last commit. Small requests from staff that arrive while an event is being written commit together
   * next. Large ones, and all from links, go a piece at a time, and `onStored` hears how many people each rewrote.
   */
  submit(
    eventId: string,
    author: Author,
    given: readonly Operation[],
    onStored?: (people: number) => void,
  ): Promise<Outcome[]> {
    const operations = given.map((operation) => ({ author, operation }));
    const weight = given.reduce((sum, operation) => sum + weightOf(operation), 0);
    if (author.role === 'client' || weight > QUICK_WEIGHT)
      return this.commitInPieces(eventId, author, operations, onStored);
    if (given.some(({ kind }) => kind === 'attendance')) this.turns.noteCheckIn();
    return new Promise((resolve, reject) => {
      const request = { operations, resolve, reject };
      const queue = this.waiting.get(eventId);
      if (queue) queue.push(request);
      else void this.drain(eventId, [request]);
    });
  }

  /** For work that must commit with operations. The door waits meanwhile: keep it short, and off the network. */
  async transact<Result>(eventId: string, work: (transaction: ListTransaction) => Promise<Result>): Promise<Result> {
    const { result, changed } = await this.db.transaction().execute(async (db) => {
      const transaction = await ListTransaction.begin(db, eventId, this.now);
      return { result: await work(transaction), changed: await transaction.store() };
    });
    if (changed) this.signals.send(`list:${eventId}`);
    return result;
  }

  private async commitInPieces(
    eventId: string,
    { role }: Author,
    operations: AuthoredOperation[],
    onStored?: (people: number) => void,
  ): Promise<Outcome[]> {
    const outcomes: Outcome[] = [];
    const applyNext = async (transaction: ListTransaction): Promise<Outcome[]> => {
      const { draft } = transaction;
      const most = this.turns.doorsAreOpen ? PIECE_WEIGHT.doorsOpen : PIECE_WEIGHT.doorsClosed;
      const next = firstWithin(operations.slice(outcomes.length), most, ({ operation }) => weightOf(operation));
      await transaction.load(next.flatMap(({ operation }) => peopleNamedBy(operation)));
      const applied = await transaction.apply(firstWithin(next, most, ({ operation }) => weightOf(operation, draft)));
      onStored?.(peopleIn(draft.changed.values()));
      return applied;
    };
    for (let next = operations[0]; next; next = operations[outcomes.length]) {
      const restMs = role === 'client' ? linkRestMs(weightOf(next.operation)) : 0;
      outcomes.push(
        ...(await this.turns.take(`write ${eventId} ${role}`, () => this.transact(eventId, applyNext), restMs)),
      );
    }
    return outcomes;
  }

  private async drain(eventId: string, queue: Request[]): Promise<void> {
    this.waiting.set(eventId, queue);
    while (queue.length > 0) {
      // The embedded database never yields by itself, so no group would form without this.
      await nextTurn();
      const group = firstWithin(queue, limits.operationsPerRequest, ({ operations }) => operations.length);
      await this.commit(eventId, queue.splice(0, group.length));
    }
    this.waiting.delete(eventId);
  }

  private async commit(eventId: string, group: Request[]): Promise<void> {
    let wasLocked = false;
    try {
      const outcomes = await this.transact(eventId, (transaction) => {
        wasLocked = true;
        return transaction.apply(group.flatMap(({ operations }) => operations));
      });
      for (const request of group) request.resolve(outcomes.splice(0, request.operations.length));
    } catch (error) {
      // If the database was there, one request may be to blame, and it must not take the others with it.
      if (wasLocked && group.length > 1) for (const request of group) await this.commit(eventId, [request]);
      else for (const request of group) request.reject(error);
    }
  }
}
