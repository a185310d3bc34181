import type { PartyRule } from '@guestlist/domain';
import { ABOVE, NEW, partyKeys } from '../../apply/party-keys';
import { shareOf } from '../../words/words';
import { areKin, surnamesIn } from '../columns/beside-names';
import type { Survey } from '../survey';

/** How well the groups that a rule makes of the sampled rows look like parties. */
export interface Cohesion {
  /** Each is the places of its rows in the sample. */
  groups: number[][];
  /** Those of several rows. */
  joined: number[][];
  /** The share of members who stand right under another member. */
  together: number;
  /** From -1 to 1: members share a surname, and neighbours in different groups do not. 0 where there are no surnames. */
  kinship: number;
}

export function cohesionOf(rule: PartyRule, { rows, names }: Survey): Cohesion {
  const keys = partyKeys(rows, names, rule);
  const groups: number[][] = [];
  const byKey = new Map<string | undefined, number[]>();
  const groupOf: number[][] = [];
  for (const place of rows.keys()) {
    const key = keys[place];
    let group = key === ABOVE ? groupOf[place - 1] : byKey.get(key);
    if (!group) groups.push((group = []));
    if (key !== undefined && key !== NEW) byKey.set(key, group);
    group.push(place);
    groupOf.push(group);
  }
  const joined = groups.filter((group) => group.length > 1);
  const members = joined.flatMap((group) =>
    group.slice(1).map((place, at) => ({ place, before: group.slice(Math.max(0, at - 2), at + 1) })),
  );
  const nameAt = (place: number): string => names[place] ?? '';
  const hasSurname = (place: number): boolean => surnamesIn(nameAt(place)).length > 0;
  const surnamed = members.filter(({ place, before }) => hasSurname(place) && before.some(hasSurname));
  const kin = shareOf(surnamed, ({ place, before }) => before.some((other) => areKin(nameAt(place), nameAt(other))));
  const borders = groups.flatMap(([place = 0]) => (place > 0 && hasSurname(place) ? place : []));
  const parted = shareOf(borders, (place) => areKin(nameAt(place), nameAt(place - 1)));
  const trust = surnamed.length / (surnamed.length + 2);
  return {
    groups,
    joined,
    together: shareOf(members, ({ place, before }) => before.at(-1) === place - 1),
    kinship: trust * Math.max(-1, Math.min(1, (kin - parted - 0.3) / 0.3)),
  };
}
