import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits, type Author, type Operation, type Outcome } from '@guestlist/domain';
import type { Signals } from '../../base/database/signals';
import type { Db } from '../../base/database/tables';
import { ListTransaction, type AuthoredOperation } from './list-transaction';

interface Request {
  operations: AuthoredOperation[];
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

/** The one write path of a list. */
export class ListWriter {
  private readonly waiting = new Map<string, Request[]>();

  constructor(
    private readonly db: Db,
    private readonly signals: Signals,
    private readonly now: () => number,
  ) {}

  /** Resolves after the commit. Requests that arrive while an event is being written commit together next. */
  submit(eventId: string, author: Author, operations: readonly Operation[]): Promise<Outcome[]> {
    return new Promise((resolve, reject) => {
      const request = { operations: operations.map((operation) => ({ author, operation })), resolve, reject };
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

  private async drain(eventId: string, queue: Request[]): Promise<void> {
    this.waiting.set(eventId, queue);
    while (queue.length > 0) {
      // The embedded database never yields by itself, so no group would form without this.
      await nextTurn();
      let size = 0;
      const firstLeftOut = queue.findIndex(
        ({ operations }) => (size += operations.length) > limits.operationsPerRequest,
      );
      await this.commit(eventId, queue.splice(0, firstLeftOut === -1 ? queue.length : Math.max(firstLeftOut, 1)));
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
