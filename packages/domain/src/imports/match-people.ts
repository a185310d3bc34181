import { hasAttendedAnyOccasion } from '../occasions/places';
import { isListed } from '../model/party';
import { isFullName, likenessKeys } from './alike-names';
import type { Cells } from './cells';
import {
  companionKeys,
  evidence,
  isBarePlace,
  knownCompanionKeys,
  likenessOf,
  mayBeNamesakes,
  movesCheckIn,
  versionsOf,
} from './evidence';
import { isNewIssue } from './new-issue';
import { Pairing, type Pass } from './pairing';
import type { Incoming, Known } from './sides';

export interface Matching {
  pairing: Pairing;
  /** The file is a new issue of the list that is there, and not another list to add to it. */
  isReissue: boolean;
}

function wording(cells: Cells): string {
  return JSON.stringify(Object.entries(cells).sort(([a], [b]) => (a < b ? -1 : 1)));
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

/** A row of an export may have been copied or typed over, so its id goes first to a row that still has the name. */
function matchExportedRows(pairing: Pairing, rows: Incoming[], everyone: Known[]): void {
  if (rows.length === 0) return;
  const run = (judge: Pass['judge']): void => pairing.run(rows, everyone, { ...byId, judge });
  run(({ key }, { keys }) => (keys.includes(key) ? 'same' : 'different'));
  run((row, known) => (likenessOf(row, known) === 'respelled' && !movesCheckIn(row, known) ? 'same' : 'different'));
  const unmatchedNames = new Set(everyone.flatMap((known) => (pairing.taken.has(known) ? [] : known.keys)));
  run((row, known) => {
    const { person } = known;
    if (row.key === '' || person.name === undefined || person.erased) return 'same';
    // Whoever was typed over the row may be on the list by now, and is then found by name.
    if (unmatchedNames.has(row.key)) return 'different';
    const likeness = likenessOf(row, known);
    return { reason: 'same_row', likely: likeness ? likeness !== 'relative' : isBarePlace(person) };
  });
}

/** Namesakes are told apart by what else they share with a row. What is left of them pairs in file order. */
function matchByName({ pairing, isReissue }: Matching, guests: Incoming[], leaders: Known[]): void {
  const unchanged: Pass = {
    incomingKeys: (each) => [`${wording(each.cells)} ${companionKeys(each).join()}`],
    knownKeys: (known) => [known.record && `${wording(known.record.said)} ${knownCompanionKeys(known).join()}`],
  };
  const judge: NonNullable<Pass['judge']> = (incoming, known) => {
    const { phone, companion } = evidence(incoming, known);
    if (phone === true || companion === true) return 'same';
    if (phone === false) return 'different';
    return isReissue ? 'same' : { reason: 'same_name', likely: !mayBeNamesakes(incoming, known) };
  };
  const byCompanion = byNameAnd(companionKeys, knownCompanionKeys);
  for (const pass of [unchanged, byNameAndCell('phone'), byCompanion, byWholeRow, byNameAndCell('table')]) {
    pairing.run(guests, leaders, { ...pass, judge });
  }
  pairing.run(guests, leaders, {
    ...byName,
    judge(incoming, known, rivals) {
      const verdict = judge(incoming, known, rivals);
      return verdict === 'same' && rivals > 1 ? { reason: 'namesake', likely: true } : verdict;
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
      const { phone, companion } = evidence(incoming, known);
      const likeness = likenessOf(incoming, known);
      const signs = [phone, companion, likeness].filter(Boolean).length - (phone === false ? 1 : 0);
      if (signs < 1) return 'different';
      const reason = likeness ? 'similar_name' : phone ? 'same_phone' : 'same_companion';
      // An erased guest has no name or phone left to give a second sign.
      const oneSignServes = isReissue && (likeness === 'respelled' || known.person.erased === true);
      return { reason, likely: likeness !== 'relative' && (signs > 1 || oneSignServes) };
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
  run((incoming, known) => {
    const likeness = likenessOf(incoming, known);
    if (likeness === 'respelled' && !movesCheckIn(incoming, known)) return 'same';
    return likeness ? { reason: 'similar_name', likely: likeness !== 'relative' } : 'different';
  });
  // A name in the file fills a seat that has none, and a bare "+1" is whoever the list has since named.
  run(({ key }, { person }) => (key === '' || (person.name === undefined && isListed(person)) ? 'same' : 'different'));
  run((_, { person, record }) =>
    record && isListed(person)
      ? { reason: 'same_seat', likely: isReissue && (person.erased ?? isBarePlace(person)) }
      : 'different',
  );
}

/** Where the file has fewer seats than the list, those left over should be the ones that nobody has used. */
function usedFirst(seats: Known[]): Known[] {
  const isUsed = ({ person }: Known): boolean =>
    isListed(person) && (person.name !== undefined || !isBarePlace(person));
  return [...seats.filter(isUsed), ...seats.filter((seat) => !isUsed(seat))];
}

/** Decides who in the file is who on the list. */
export function matchPeople(parties: Incoming[][], everyone: Known[], answers?: Record<string, boolean>): Matching {
  const pairing = new Pairing(answers);
  matchExportedRows(
    pairing,
    parties.flat().filter(({ exportedAs }) => exportedAs),
    everyone,
  );
  const guests = parties.flatMap((party) => party.slice(0, 1));
  const companions = parties.flatMap((party) => party.slice(1));
  // A name says nothing of someone who was deleted or merged away, unless they were in a file or came to the door.
  const known = everyone.filter(
    ({ id, person, record }) => record ?? (id === person.id && (isListed(person) || hasAttendedAnyOccasion(person))),
  );
  const leaders = known.filter(({ leads }) => leads);
  const seats = usedFirst(known.filter(({ leads }) => !leads));
  const isReissue = isNewIssue(guests, known, pairing.pairs);
  const matching = { pairing, isReissue };
  const matchCompanions = (): void => {
    pairing.run(companions, seats, withinParty(pairing, byWholeRow));
    pairing.run(companions, known, withinParty(pairing, byName));
  };
  const byFullName = (isLikely: (incoming: Incoming, other: Known) => boolean): Pass => ({
    ...byName,
    judge: (incoming, other) =>
      isFullName(incoming.cells.name) ? { reason: 'other_party', likely: isLikely(incoming, other) } : 'different',
  });
  const changedRole = byFullName((incoming, other) => {
    const { table, group } = evidence(incoming, other);
    return isReissue || (table !== false && group !== false);
  });

  matchByName(matching, guests, leaders);
  matchCompanions();
  pairing.run(guests, seats, changedRole);
  matchDoubtfulGuests(matching, guests, leaders);
  matchCompanions();
  pairing.run(companions, leaders, changedRole);
  pairing.run(
    companions,
    seats,
    byFullName(() => isReissue),
  );
  matchSeats(matching, companions, seats);
  return matching;
}
