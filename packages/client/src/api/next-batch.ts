import { limits, peopleNamedBy, type Operation } from '@guestlist/domain';

/** A character takes at most three bytes, so this much always fits in a request. */
const BATCH_CHARACTERS = limits.requestBytes / 4;
/** The doors' check-ins wait while the server writes a batch. */
const BATCH_PEOPLE = 1000;

export function nextBatch<Item extends { operation: Operation }>(items: readonly Item[]): Item[] {
  const batch: Item[] = [];
  let [characters, people] = [0, 0];
  for (const item of items.slice(0, limits.operationsPerRequest)) {
    characters += JSON.stringify(item.operation).length;
    people += peopleNamedBy(item.operation).length;
    if ((characters > BATCH_CHARACTERS || people > BATCH_PEOPLE) && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}
