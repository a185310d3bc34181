import * as v from 'valibot';
import { freePlaces } from '../hosts/quota';
import { hostOf } from '../model/host';
import { everyoneIn, isListed, origins, type Origin, type Party } from '../model/party';
import { roles } from '../model/roles';
import { idSchema } from '../model/values';
import { isKnownToClient } from '../model/visibility';
import type { Refusal } from './outcome';
import {
  checkCompanionCount,
  checkHost,
  checkPersonInput,
  checkRoomFor,
  createPerson,
  newPartySchema,
  newPersonSchema,
  type NewPerson,
} from './person-input';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

const ORIGINS_BY_ROLE: Record<string, readonly Origin[]> = {
  producer: ['list', 'walk_in', 'import'],
  receptionist: ['walk_in'],
  client: ['client'],
};

function checkNewPeople(
  work: Workspace,
  people: NewPerson[],
  { origin, waiting }: Pick<Party, 'origin' | 'waiting'>,
): Refusal | undefined {
  if (!ORIGINS_BY_ROLE[work.author.role]?.includes(origin)) return { code: 'forbidden' };
  const ids = new Set(people.map(({ id }) => id));
  if (ids.size < people.length || people.some(({ id }) => work.list.partyOf(id))) return { code: 'id_taken' };
  for (const person of people) {
    const refusal = checkPersonInput(work, person);
    if (refusal) return refusal;
  }
  return checkRoomFor(work, people.length, waiting ? 0 : people.length);
}

/** A walk-in counts even if a field of theirs has since been deleted, or lost in a restore. */
function withoutLostValues<P extends NewPerson>({ list }: Workspace, person: P, origin: Origin): P {
  if (origin !== 'walk_in' || !person.values) return person;
  const kept = Object.entries(person.values).filter(([fieldId]) => list.setup.fields.some(({ id }) => id === fieldId));
  return { ...person, values: Object.fromEntries(kept) };
}

/** A host's walk-ins take that host's free places. Those past them stay walk-ins, since they are in already. */
function seatOnFreePlaces(work: Workspace, party: Party): void {
  for (const person of everyoneIn(party).slice(0, freePlaces(work.list, hostOf(work.list.setup, party)))) {
    person.origin = 'list';
    person.onFreePlace = true;
  }
}

export const addParty = defineRule(
  'party.add',
  { party: newPartySchema, origin: v.picklist(origins) },
  {
    roles,
    people: ({ party }) => [party.id, ...party.companions.map(({ id }) => id)],
    apply(work, { party: sent, origin }) {
      const companions = sent.companions.map((each) => withoutLostValues(work, each, origin));
      const party = { ...withoutLostValues(work, sent, origin), companions };
      // A client may leave a remark with a new party. They can neither read nor change the notes afterwards.
      const guest = work.author.role === 'client' ? { ...party, notes: undefined } : party;
      const refusal =
        checkCompanionCount(party.companions.length) ??
        checkNewPeople(work, [guest, ...party.companions], { origin, waiting: party.waiting }) ??
        // A walk-in counts even if a restore has lost their host.
        (origin === 'walk_in' ? undefined : checkHost(work, party.hostId));
      if (refusal) return refusal;
      const added: Party = {
        ...createPerson(work, party, origin),
        name: party.name,
        companions: party.companions.map((companion) =>
          createPerson(work, { ...companion, table: companion.table ?? party.table }, origin),
        ),
        version: work.version,
      };
      if (work.author.hostId !== undefined) added.hostId = work.author.hostId;
      if (origin === 'walk_in') seatOnFreePlaces(work, added);
      work.addParty(added);
      return undefined;
    },
  },
);

export const addCompanion = defineRule(
  'companion.add',
  {
    guestId: idSchema,
    companion: newPersonSchema,
    origin: v.picklist(origins),
    /** From a venue's laptop, where they have since been checked in. */
    hasCome: v.optional(v.literal(true)),
  },
  {
    roles,
    people: ({ guestId, companion }) => [guestId, companion.id],
    apply(work, { guestId, companion: sent, origin, hasCome }) {
      const companion = withoutLostValues(work, sent, origin);
      const party = work.open(guestId)?.party;
      if (!party) return { code: 'unknown_person' };
      const isClient = work.author.role === 'client';
      if (isClient && !isKnownToClient(party)) return { code: 'forbidden' };
      const refusal =
        checkCompanionCount(party.companions.filter(isClient ? isKnownToClient : isListed).length + 1) ??
        checkNewPeople(work, [companion], { origin, waiting: party.waiting });
      if (refusal) return refusal;
      if (!isListed(party)) {
        // Someone who walked in is really there, so their party must show again.
        if (origin !== 'walk_in' && !hasCome) return { code: 'guest_deleted' };
        delete party.deletedAt;
        party.revivedAt = work.at;
      }
      party.companions.push(createPerson(work, { ...companion, table: companion.table ?? party.table }, origin));
      return undefined;
    },
  },
);
