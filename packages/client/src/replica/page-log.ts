import type { Changes } from '@guestlist/domain';
import type { StorageWrite } from '../platform';

interface Page {
  changes: Changes;
  /** The cursor that the changes were laid over. A reset has none. */
  after?: string;
}

interface Step {
  changes: Changes;
  previous?: Step;
}

/**
 * The confirmed list on disk: the pages as they arrived, each holding its rows and its cursor together, so appending
 * is quick at any list size. Two tabs write the same log, and a write may fail, so pages are read back only along an
 * unbroken chain of cursors: the stored list can be behind, but never has a hole.
 */
export class PageLog {
  length = 0;
  /** Pages were read that follow a lost one. Left there, they could join the chain later from a history since undone. */
  hasStrays = false;

  constructor(readonly prefix: string) {}

  /** The chain of pages that gets furthest, starting with its reset. */
  read(records: [key: string, value: string][]): Changes[] {
    const byStart = new Map<string | undefined, Changes[]>();
    for (const [, text] of records) {
      const { changes, after } = JSON.parse(text) as Page;
      byStart.set(after, [...(byStart.get(after) ?? []), changes]);
    }
    this.length = records.length;
    const steps: Step[] = (byStart.get(undefined) ?? []).map((changes) => ({ changes }));
    let furthest: Step | undefined;
    for (const step of steps) {
      const { cursor, version } = step.changes;
      if (version >= (furthest?.changes.version ?? 0)) furthest = step;
      steps.push(...(byStart.get(cursor) ?? []).map((changes) => ({ changes, previous: step })));
      byStart.delete(cursor);
    }
    this.hasStrays = steps.length < records.length;
    const chain: Changes[] = [];
    for (let step = furthest; step; step = step.previous) chain.push(step.changes);
    return chain.reverse();
  }

  append(changes: Changes, cursorBefore: string | undefined): StorageWrite {
    const page: Page = { changes, after: changes.reset ? undefined : cursorBefore };
    this.length = changes.reset ? 1 : this.length + 1;
    const key = `${this.prefix}${page.after ?? ''}>${changes.cursor}`;
    return { clear: changes.reset ? [this.prefix] : [], put: [[key, JSON.stringify(page)]] };
  }
}
