import { hasAttended } from '../attendance/presence';
import { isListed } from '../model/party';
import { areNamesAlike, isFullName, likenessKeys } from './alike-names';
import { cellIn, type Cells } from './cells';
import { Pairing, type Pass } from './pairing';
import { nameKey, type Incoming, type Known } from './sides';

export interface Matching {
  pairing: Pairing;
  /** Half or more of the file is on the list already, so it is a new issue of that list and not another list. */
  isReissue: boolean;
}

function wording(cells: Cells): string {
  return JSON.stringify(Object.entries(cells).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The cell as last imported and as it is now. */
function versionsOf({ record, person }: Known, field: string): string[] {
  return [record?.said[field], cellIn(person, field)].filter((cell) => typeof cell === 'string');
}

function companionKeys({ party }: Incoming): string[] {
  return party.slice(1).flatMap(({ key }) => key || []);
}

function knownCompanionKeys({ party }: Known): string[] {
  return party.companions.flatMap(({ name }) => nameKey(name) || []);
}

function evidence(incoming: Incoming, known: Known): { phone?: boolean; companion: boolean; name: boolean } {
  const { phone, name } = incoming.cells;
  const phones = versionsOf(known, 'phone');
  const companions = new Set(knownCompanionKeys(known));
  return {
    phone: typeof phone === 'string' && phones.length > 0 ? phones.includes(phone) : undefined,
    companion: companionKeys(incoming).some((key) => companions.has(key)),
    name: known.keys.includes(incoming.key) || versionsOf(known, 'name').some((other) => areNamesAlike(name, other)),
  };
}

const byId: Pass = {
  incomingKeys: ({ exportedAs }) => [exportedAs],
  knownKeys: ({ id, record }) => [id, record?.exportedAs],
};
const byName: Pass = { incomingKeys: ({ key }) => [key], knownKeys: ({ keys }) => keys };
const byWholeRow: Pass = {
  incomingKeys: ({ cells }) => [wording(cells)],
  knownKeys: ({ record }) => [record && wording(record.said)],
};
const unlessPhonesDiffer: Pass['judge'] = (incoming, known) =>
  evidence(incoming, known).phone === false ? 'different' : 'same';

function byNameAnd(inFile: (incoming: Incoming) => unknown[], onList: (known: Known) => string[]): Pass {
  return {
    incomingKeys: (each) =>
      inFile(each).map((detail) => (typeof detail === 'string' ? `${each.key} ${detail}` : undefined)),
    knownKeys: (known) => onList(known).flatMap((detail) => known.keys.map((key) => `${key} ${detail}`)),
  };
}

function byNameAndCell(field: string): Pass {
  return byNameAnd(
    ({ cells }) => [cells[field]],
    (known) => versionsOf(known, field),
  );
}

/** Namesakes are told apart by what else they share with a row. What is left of them pairs in file order. */
function matchSureGuests(pairing: Pairing, guests: Incoming[], leaders: Known[]): void {
  const byCompanion = byNameAnd(companionKeys, knownCompanionKeys);
  const unchanged: Pass = {
    incomingKeys: (each) => [`${wording(each.cells)} ${companionKeys(each).join()}`],
    knownKeys: (known) => [known.record && `${wording(known.record.said)} ${knownCompanionKeys(known).join()}`],
  };
  for (const pass of [unchanged, byNameAndCell('phone'), byCompanion, byWholeRow]) pairing.run(guests, leaders, pass);
  pairing.run(guests, leaders, { ...byNameAndCell('table'), judge: unlessPhonesDiffer });
  pairing.run(guests, leaders, {
    ...byName,
    judge(incoming, known, rivals) {
      if (evidence(incoming, known).phone === false) return 'different';
      return rivals > 1 ? { reason: 'namesake', likely: true } : 'same';
    },
  });
}

function matchDoubtfulGuests({ pairing, isReissue }: Matching, guests: Incoming[], leaders: Known[]): void {
  pairing.run(guests, leaders, { ...byName, judge: () => ({ reason: 'other_phone', likely: isReissue }) });
  pairing.run(guests, leaders, {
    incomingKeys: (each) => [each.cells.phone?.toString(), ...companionKeys(each), ...likenessKeys(each.cells.name)],
    knownKeys: (known) => [
      ...versionsOf(known, 'phone'),
      ...knownCompanionKeys(known),
      ...versionsOf(known, 'name').flatMap(likenessKeys),
    ],
    judge(incoming, known) {
      const { phone, companion, name } = evidence(incoming, known);
      const signs = [phone, companion, name].filter(Boolean).length - (phone === false ? 1 : 0);
      if (signs < 1) return 'different';
      const reason = name ? 'similar_name' : phone ? 'same_phone' : 'same_companion';
      return { reason, likely: signs > 1 || isReissue };
    },
  });
}

/** The same pass, between people whose guests are already a pair. */
function withinParty({ pairs }: Pairing, pass: Pass): Pass {
  const inParty = (partyId: string | undefined, keys: (string | undefined)[]): string[] =>
    partyId === undefined ? [] : keys.flatMap((key) => (key === undefined ? [] : `${partyId} ${key}`));
  return {
    ...pass,
    incomingKeys: (each) => inParty(pairs.get(each.party[0] ?? each)?.party.id, pass.incomingKeys(each)),
    knownKeys: (known) => inParty(known.party.id, pass.knownKeys(known)),
  };
}

function matchSeats({ pairing, isReissue }: Matching, companions: Incoming[], seats: Known[]): void {
  const run = (judge: Pass['judge']): void =>
    pairing.run(companions, seats, withinParty(pairing, { incomingKeys: () => [''], knownKeys: () => [''], judge }));
  run(({ cells }, { person }) => (areNamesAlike(cells.name, person.name) ? 'same' : 'different'));
  // A name in the file fills a seat that has none, and a bare "+1" is whoever the list has since named.
  run(({ key }, { person }) => (key === '' || (person.name === undefined && isListed(person)) ? 'same' : 'different'));
  run((_, { person, record }) =>
    record && isListed(person) ? { reason: 'same_seat', likely: isReissue && !hasAttended(person) } : 'different',
  );
}

/** Decides who in the file is who on the list. */
export function matchPeople(parties: Incoming[][], everyone: Known[], answers?: Record<string, boolean>): Matching {
  const pairing = new Pairing(answers);
  pairing.run(parties.flat(), everyone, byId);
  const guests = parties.flatMap((party) => party.slice(0, 1));
  const companions = parties.flatMap((party) => party.slice(1));
  // A name says nothing of someone who was deleted or merged away without ever having been in a file.
  const known = everyone.filter(({ id, person, record }) => record ?? (id === person.id && isListed(person)));
  const leaders = known.filter(({ leads }) => leads);
  const seats = known.filter(({ leads }) => !leads);

  matchSureGuests(pairing, guests, leaders);
  const isReissue = guests.filter((guest) => pairing.pairs.has(guest)).length * 2 >= guests.length;
  const matching = { pairing, isReissue };
  const matchCompanions = (): void => {
    pairing.run(companions, seats, withinParty(pairing, byWholeRow));
    pairing.run(companions, known, withinParty(pairing, byName));
  };
  const byFullName = (likely: boolean): Pass => ({
    ...byName,
    judge: ({ cells }) => (isFullName(cells.name) ? { reason: 'other_party', likely } : 'different'),
  });
  matchCompanions();
  pairing.run(guests, seats, byFullName(true));
  matchDoubtfulGuests(matching, guests, leaders);
  matchCompanions();
  pairing.run(companions, leaders, byFullName(true));
  pairing.run(companions, seats, byFullName(isReissue));
  matchSeats(matching, companions, seats);
  return matching;
}
