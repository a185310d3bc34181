import {
  applyOperation,
  draftOver,
  everyoneIn,
  intentsAt,
  joinReversals,
  occasionIdOf,
  replacedInSetup,
  replacedValues,
  restoreIntents,
  reversalOf,
  undoIntents,
  withEachLog,
  type Author,
  type EventList,
  type Intent,
  type Operation,
  type ReplacedValue,
  type Reversal,
} from '@guestlist/domain';

interface Change {
  operation: Operation;
  replaced: ReplacedValue[];
  /** For a restoration: the check-ins that those restored already had. */
  seenCheckIns: string[];
}

/** What one action of the user's did. */
export type Step = Change[];

/** Tries intents on a copy of the list, to learn what they are about to replace. */
export function rehearse(list: EventList, intents: readonly Intent[], author: Author): Step {
  const draft = draftOver(list);
  const now = Number.MAX_SAFE_INTEGER;
  return intents.map((intent, place) => {
    const operation = { ...intent, deviceOpId: String(place), at: now };
    const { setup } = draft;
    const effect = applyOperation(draft, operation, { author, now, version: 0 });
    const restored = intent.kind === 'people.restore' ? intent.personIds.flatMap((id) => list.partyOf(id) ?? []) : [];
    const entries = [...new Set(restored)]
      .flatMap(everyoneIn)
      .flatMap(withEachLog)
      .flatMap((person) => person.entries);
    return {
      operation,
      replaced: [...replacedValues(effect), ...replacedInSetup(setup, draft.setup)],
      seenCheckIns: entries.map(({ id }) => id),
    };
  });
}

function opposite(list: EventList, { operation, replaced, seenCheckIns }: Change): Intent[] | undefined {
  // These vouch for no later check-in, so someone who has arrived meanwhile is not deleted.
  if (operation.kind === 'party.add') return [{ kind: 'people.delete', personIds: [operation.party.id] }];
  if (operation.kind === 'companion.add') return [{ kind: 'people.delete', personIds: [operation.companion.id] }];
  if (operation.kind === 'people.restore' && replaced.length > 0)
    return [{ kind: 'people.delete', personIds: operation.personIds, seenCheckIns }];
  // A deletion's time is not known until it is made, so `reversalOf` would not recognise it.
  if (operation.kind === 'people.delete') return restoreIntents(replaced.map(({ personId }) => personId));
  const arrival = operation.kind === 'attendance' && operation.action !== 'undo' && list.person(operation.personId);
  return arrival ? undoIntents(arrival, operation.deviceOpId) : undefined;
}

/** These may find their work done already, and then leave nothing to take back. */
const EDITS = new Set<Intent['kind']>([
  'people.edit',
  'people.delete',
  'rsvp.record',
  'event.edit',
  'tables.edit',
  'plan.edit',
  'pair.set',
  'contract.edit',
]);

/** False if part of the step is of a kind that nothing takes back, such as a merge. */
export function isWhollyReversible(list: EventList, step: Step): boolean {
  const changedNothing = ({ operation, replaced }: Change): boolean =>
    EDITS.has(operation.kind) && replaced.length === 0;
  return step.every((change) => changedNothing(change) || reversalOfStep(list, [change], 0).intents.length > 0);
}

/** What takes a step back, leaving alone any value that someone has changed since. */
export function reversalOfStep(list: EventList, step: Step, seenVersion: number): Reversal {
  return joinReversals(
    [...step].reverse().map((change) => {
      const intents = opposite(list, change);
      return intents
        ? { intents: intentsAt(occasionIdOf(change.operation), intents), kept: 0 }
        : reversalOf(list, change, seenVersion);
    }),
  );
}
