import {
  checkInIntents,
  checkOutIntents,
  deleteIntents,
  disputedEntries,
  editIntents,
  everyoneIn,
  letInAnywayIntents,
  listedIn,
  presenceOf,
  undoIntents,
  walkInCompanionIntents,
  walkInIntents,
  withdrawWalkInIntents,
  type Intent,
} from '@guestlist/domain';
import type { App } from './world/device';
import type { Dice } from './world/dice';

/** Something that the device's user might do, given what their screen shows. */
export function randomWork(
  { state: { list, role, version }, event }: App,
  dice: Dice,
  settlesSeats: boolean,
): Intent[] {
  if (!list) return [];
  const parties = [...list.parties()]
    .filter((each) => listedIn(each).length > 0)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const party = dice.pick(parties);
  const person = party && dice.pick(listedIn(party));
  if (!party || !person) return [];
  const name = `Pessoa ${dice.below(1000)}`;
  const newcomer = { id: dice.id(), name };
  const isInside = presenceOf(person).status === 'present';
  const [dispute] = parties.flatMap(everyoneIn).flatMap((seat) => disputedEntries(seat).map(({ id }) => [seat.id, id]));

  const atTheDoor: (() => Intent[])[] = [
    () => checkInIntents([person]),
    () => checkInIntents([person]),
    () => checkInIntents(listedIn(party)),
    () => (isInside ? letInAnywayIntents(person) : checkInIntents([person])),
    () => checkOutIntents([person]),
    () => undoIntents(person),
    () => walkInIntents({ ...newcomer, companions: dice.chance(0.5) ? [{ id: dice.id() }] : [] }),
    () => walkInCompanionIntents(party.id, newcomer),
    () => (person.name ? [] : [{ kind: 'seat.name', personId: person.id, name }]),
    () => editIntents([person.id], dice.chance(0.5) ? { name } : { table: String(dice.below(9) + 1) }, version),
    () => (person.origin === 'walk_in' ? withdrawWalkInIntents(party, person, event.user.id) : []),
  ];
  const atTheDesk: (() => Intent[])[] = [
    () => [{ kind: 'party.add', party: { ...newcomer, companions: [] }, origin: 'list' }],
    () => deleteIntents(list, [person.id]),
    () => deleteIntents(list, [person.id]),
    () => editIntents([person.id], { rsvp: 'declined' }, version),
    () => [{ kind: 'people.merge', keptId: dice.pick(parties)!.id, mergedId: person.id }],
  ];
  if (settlesSeats && dispute && dice.chance(0.5)) {
    const secondPersonId = dice.chance(0.6) ? newcomer.id : undefined;
    return [{ kind: 'seat.settle', personId: dispute[0]!, entryId: dispute[1]!, secondPersonId }];
  }
  return dice.pick(role === 'producer' && dice.chance(0.5) ? atTheDesk : atTheDoor)!();
}
