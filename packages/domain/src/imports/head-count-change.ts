import { countedIn } from '../attendance/invitation';
import type { Party } from '../model/party';
import type { PlannedPerson } from './preview';

/** What one party of the file adds to the head count. A party counts for nothing while it is on the waiting list. */
export function headCountChange(people: PlannedPerson[], host: Party | undefined): number {
  const [guest] = people;
  const moves = guest?.changes?.some(({ field }) => field === 'waiting');
  const waits = host && !moves ? host.waiting : guest?.cells.waiting === true || undefined;
  const added = waits ? 0 : people.filter(({ fate }) => fate === 'added').length;
  return host && moves ? added + countedIn({ ...host, waiting: waits }).length - countedIn(host).length : added;
}
