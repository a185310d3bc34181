import { everyoneIn } from '../model/party';
import type { ListSource } from './draft';
import { peopleNamedBy, type Operation } from './operation';

/** Two clocks that differ by less than this agree. */
const SLACK_MS = 5000;

function latestRecordedTime(list: ListSource, personIds: readonly string[]): number {
  let latest = 0;
  for (const party of new Set(personIds.map((id) => list.partyOf(id)))) {
    for (const { entries, edits } of party ? everyoneIn(party) : []) {
      latest = Math.max(latest, entries[entries.length - 1]?.at ?? 0);
      for (const field in edits) latest = Math.max(latest, edits[field]?.at ?? 0);
    }
  }
  return latest;
}

/**
 * When an operation counts as having happened: at its door time, capped at `now`.
 *
 * If its parties hold a later time than `now`, the server's clock has stepped back, and the cap would put a check-out
 * before its check-in. Then the cap is just after that time, and so is an operation that is happening now.
 */
export function timeOf(operation: Operation, list: ListSource, now: number): number {
  const latest = latestRecordedTime(list, peopleNamedBy(operation));
  if (latest < now + SLACK_MS) return Math.min(operation.at, now);
  const isHappeningNow = Math.abs(operation.at - now) < SLACK_MS;
  return isHappeningNow ? latest + 1 : Math.min(operation.at, latest + 1);
}
