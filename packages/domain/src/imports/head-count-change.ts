import { countedIn } from '../attendance/invitation';
import type { Party } from '../model/party';
import { MAIN_PLACE } from './place-cells';
import type { PlannedPerson } from './preview';

function headsFor({ fate, cells, changes }: PlannedPerson): number {
  const isLeftOut = cells[MAIN_PLACE] === 'uninvited';
  if (fate === 'added') return isLeftOut ? 0 : 1;
  return changes?.some(({ field }) => field === MAIN_PLACE) ? (isLeftOut ? -1 : 1) : 0;
}

/** What one party of the file adds to the head count. A party counts for nothing while it is on the waiting list. */
export function headCountChange(people: PlannedPerson[], host: Party | undefined): number {
  const [guest] = people;
  const moves = guest?.changes?.some(({ field }) => field === 'waiting');
  const waits = host && !moves ? host.waiting : guest?.cells.waiting === true || undefined;
  const added = waits ? 0 : people.reduce((sum, person) => sum + headsFor(person), 0);
  return host && moves ? added + countedIn({ ...host, waiting: waits }).length - countedIn(host).length : added;
}
