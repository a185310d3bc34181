import { fold, listedIn, personFormOf, type EventList, type PartyForm } from '@guestlist/domain';

/** The folded names of everyone on the list. */
export function namesOn(list: EventList): Set<string> {
  return new Set([...list.parties()].flatMap(listedIn).map(({ name = '' }) => fold(name)));
}

/** A name such as "Beto +2" or "Paulo e Lia Reis" as a guest and companions, so that each of them is counted. */
export async function peopleInName(
  form: PartyForm,
  country: string,
  newId: () => string,
): Promise<Pick<PartyForm, 'name' | 'phone' | 'table' | 'companions'> | undefined> {
  const reader = await import('./phone-reader').catch(() => undefined);
  const read = reader?.readTypedParty(form.name, country);
  if (!read?.name || read.companions.length === 0) return undefined;
  const added = read.companions.map((companion) => personFormOf({ ...companion, id: newId() }));
  return {
    name: read.name,
    phone: form.phone || (read.phone ?? read.badPhone ?? ''),
    table: form.table || (read.table ?? ''),
    companions: [...form.companions, ...added],
  };
}
