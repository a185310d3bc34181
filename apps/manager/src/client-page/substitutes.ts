import { fold, tellingWords, type PartyForm, type PersonForm } from '@guestlist/domain';

/** By person, what the user said of a changed name: true if it is someone else's. */
export type SubstituteChoices = Record<string, boolean>;

/** Whose name was typed over, if anyone's. */
export function replacedName(live: PartyForm, { id, name }: PersonForm): string | undefined {
  const before = [live, ...live.companions].find((each) => each.id === id)?.name;
  return before && name.trim() && fold(before) !== fold(name.trim()) ? before : undefined;
}

/** Two full names with no word that even starts alike. A lone word may be a nickname, so it shows nothing. */
function areUnrelated(one: string, other: string): boolean {
  const startsOf = (name: string): string[] => tellingWords(name).map((word) => word.slice(0, 3));
  const [ones, others] = [startsOf(one), startsOf(other)];
  return ones.length > 1 && others.length > 1 && !ones.some((start) => others.includes(start));
}

/** Until the user says, an unrelated name is another person, who must not inherit a phone or an identity number. */
export function isSubstitute(live: PartyForm, person: PersonForm, choices: SubstituteChoices): boolean {
  const replaced = replacedName(live, person);
  return replaced !== undefined && (choices[person.id] ?? areUnrelated(replaced, person.name));
}
