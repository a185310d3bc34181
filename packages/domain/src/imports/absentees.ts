import { everyoneIn, isListed, type Party, type Person } from '../model/party';
import { hasAttendedAnyOccasion } from '../occasions/places';
import type { PartyPlan } from './plan-party';
import type { Absentee } from './preview';
import { sketchOfKnown, type Known } from './sides';

export interface Absences {
  byParty: Map<Party, Absentee[]>;
  /** The deletions that the producer asked for. */
  plans: PartyPlan[];
}

/** Finds who is on the list and not in the file. Deleting a guest deletes their party, so all of it must be free to go. */
export function planAbsences(everyone: Known[], matched: ReadonlySet<Known>, remove: readonly string[] = []): Absences {
  const inFile = new Set([...matched].map(({ person }) => person));
  const asked = new Set(remove);
  const mayGo = (person: Person): boolean =>
    !inFile.has(person) && !(isListed(person) && hasAttendedAnyOccasion(person));
  const byParty = new Map<Party, Absentee[]>();
  const plans = new Map<Party, PartyPlan>();
  for (const known of everyone) {
    const { id, party, person, record } = known;
    if (id !== person.id || inFile.has(person) || !isListed(person) || person.origin === 'walk_in') continue;
    const goesWhole = (person === party || asked.has(party.id)) && everyoneIn(party).every(mayGo);
    const removable = person === party ? goesWhole : mayGo(person);
    const removed = (removable && asked.has(id)) || (goesWhole && asked.has(party.id));
    const absentee = { ...sketchOfKnown(known), id, removable, removed };
    if (!byParty.get(party)?.push(absentee)) byParty.set(party, [absentee]);
    if (!removed) continue;
    const plan = plans.get(party) ?? { intents: [], records: [] };
    plan.intents.push({ kind: 'people.delete', personIds: [id] });
    plan.records.push({ personId: id, said: record?.said ?? {}, removed: true });
    plans.set(party, plan);
  }
  return { byParty, plans: [...plans.values()] };
}
