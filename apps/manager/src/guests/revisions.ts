import { everyoneIn, type ListIndex, type Party, type Person } from '@guestlist/domain';

/** How often each kind of change has happened, so that a check-in does not make the grid filter and sort again. */
export interface Revisions extends ListIndex {
  /** People were added, deleted, restored or merged. */
  members: number;
  details: number;
  attendance: number;
}

/** An index is rebuilt after a large change, and must not then repeat a number. */
let latest = 0;

function differ(before: Party | undefined, after: Party | undefined, aspect: (person: Person) => unknown): boolean {
  const describe = (party: Party | undefined): string => JSON.stringify(party && everyoneIn(party).map(aspect));
  return describe(before) !== describe(after);
}

export function revisionsIndex(): Revisions {
  latest += 1;
  return {
    members: latest,
    details: latest,
    attendance: latest,
    update(before, after) {
      latest += 1;
      if (differ(before, after, ({ id, deletedAt }) => [id, deletedAt])) this.members = latest;
      if (differ(before, after, ({ entries }) => entries.length)) this.attendance = latest;
      if (differ(before, after, (person) => ({ ...person, entries: 0, companions: 0, version: 0 })))
        this.details = latest;
    },
  };
}
