/** An admission is what one visit to a party made at the door: its check-ins, and the walk-ins and substitutes added for them. */
import {
  checkInsOfStay,
  listedIn,
  reinstateIntents,
  undoIntents,
  withdrawWalkInIntents,
  type Entry,
  type Intent,
  type Operation,
  type Party,
  type Person,
} from '@guestlist/domain';

function checkInsAmong(operations: readonly Operation[], person: Person): Entry[] {
  return checkInsOfStay(person).filter(({ id }) => operations.some(({ deviceOpId }) => deviceOpId === id));
}

/** Those whom the operations let in, and who are still inside. */
export function admittedBy(party: Party, operations: readonly Operation[]): Person[] {
  return listedIn(party).filter((person) => checkInsAmong(operations, person).length > 0);
}

/** Takes back the check-ins, and takes off the list whoever was added with them. */
export function undoAdmissionIntents(party: Party, operations: readonly Operation[], authorId: string): Intent[] {
  if (operations.some((made) => made.kind === 'party.add' && made.party.id === party.id))
    return withdrawWalkInIntents(party, party, authorId);
  return admittedBy(party, operations).flatMap((person) => {
    if (operations.some((made) => made.kind === 'companion.add' && made.companion.id === person.id))
      return withdrawWalkInIntents(party, person, authorId);
    const undos = checkInsAmong(operations, person).flatMap(({ id }) => undoIntents(person, id));
    const tookSeat = operations.some(({ deviceOpId }) => deviceOpId === person.inPlaceOf?.at(-1)?.id);
    return tookSeat ? [...undos, ...reinstateIntents(person)] : undos;
  });
}
