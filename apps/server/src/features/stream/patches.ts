import {
  everyoneIn,
  patchOf,
  peopleNamedBy,
  showsArrivals,
  type LiveChanges,
  type Operation,
  type Party,
  type Setup,
  type Viewer,
} from '@guestlist/domain';

/** A party with fewer companions is hardly longer than its patch. */
const FEWEST_COMPANIONS = 4;
/** These change the people they name and, as a rule, no other companion. The checksum catches the exceptions. */
const IN_PLACE: Operation['kind'][] = ['attendance', 'seat.name', 'people.edit', 'rsvp.record'];

/** A patch shows whom an operation named, so a link gets one only for what it is shown anyway. */
function patchedKinds(viewer: Viewer, setup: Setup): Operation['kind'][] {
  if (viewer.role !== 'client') return IN_PLACE;
  return showsArrivals(setup, viewer) ? ['attendance'] : [];
}

/** The same changes, with a patch in place of each large party in which the operations changed only some people. */
export function withPatches(changes: LiveChanges, operations: Operation[], viewer: Viewer, setup: Setup): LiveChanges {
  const kinds = patchedKinds(viewer, setup);
  const namedBy = (inPlace: boolean): Set<string> =>
    new Set(operations.filter(({ kind }) => kinds.includes(kind) === inPlace).flatMap(peopleNamedBy));
  const [changedInPlace, changedOtherwise] = [namedBy(true), namedBy(false)];
  const holdsAny = (party: Party, ids: Set<string>): boolean => everyoneIn(party).some(({ id }) => ids.has(id));
  const large = changes.guests.filter(
    (party) =>
      party.companions.length >= FEWEST_COMPANIONS &&
      holdsAny(party, changedInPlace) &&
      !holdsAny(party, changedOtherwise),
  );
  if (large.length === 0) return changes;
  const guests = changes.guests.filter((party) => !large.includes(party));
  return { ...changes, guests, patches: large.map((party) => patchOf(party, changedInPlace)) };
}
