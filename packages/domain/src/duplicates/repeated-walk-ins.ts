import type { EventList, ListIndex } from '../list/event-list';
import type { Party } from '../model/party';
import type { NamedPerson } from '../search/found-guests';
import { usualSound } from '../search/sounds';
import { tellingWords } from './likeness';
import { byArrival, walkInsIn } from './look-alike-walk-ins';

export interface RepeatedWalkIn {
  first: NamedPerson;
  second: NamedPerson;
}

/** How a name's first and last words sound: two doors seldom spell a stranger's name alike. */
function keyOf({ person: { name = '' } }: NamedPerson): string {
  const words = tellingWords(name);
  return [...words.slice(0, 1), ...words.slice(1).slice(-1)].map(usualSound).join(' ');
}

function namesakeIndex(parties: Iterable<Party>): ListIndex & { byKey: Map<string, NamedPerson[]> } {
  const byKey = new Map<string, NamedPerson[]>();
  function update(before: Party | undefined, after: Party | undefined): void {
    for (const key of before ? walkInsIn(before).map(keyOf) : []) {
      byKey.set(key, byKey.get(key)?.filter(({ party }) => party !== before) ?? []);
    }
    for (const walkIn of after ? walkInsIn(after) : []) {
      const key = keyOf(walkIn);
      if (key) byKey.set(key, [...(byKey.get(key) ?? []), walkIn]);
    }
  }
  for (const party of parties) update(undefined, party);
  return { byKey, update };
}

/** Walk-ins whose name was registered before. Unlike `lookAlikeWalkIns`, it is cheap enough to ask at every change. */
export function repeatedWalkIns(list: EventList): RepeatedWalkIn[] {
  return [...list.index(namesakeIndex).byKey.values()].flatMap((namesakes) => {
    const [first, ...later] = namesakes.sort((a, b) => byArrival(a.person, b.person));
    return first ? later.map((second) => ({ first, second })) : [];
  });
}
