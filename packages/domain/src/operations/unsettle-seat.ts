import * as v from 'valibot';
import { compareEntries } from '../attendance/presence';
import type { Entry, Party, Person } from '../model/party';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import type { Refusal } from './outcome';
import { defineRule } from './rule';
import { isUndone, markUndone } from './undone-rulings';

/** A check-in, and all that was recorded in the knowledge of it. */
function withSequels(log: Entry[], checkIn: Entry): Entry[] {
  const ids = new Set<string | undefined>([checkIn.id]);
  for (const { id, seen, undoes } of log) if (ids.has(undoes ?? seen)) ids.add(id);
  return log.filter(({ id }) => ids.has(id));
}

function cameToAnother({ occasions = {} }: Person, occasionId: string | undefined): boolean {
  return Object.entries(occasions).some(([id, { entries }]) => id !== occasionId && entries);
}

function rejoin(party: Party, seat: Person, second: Person, checkIn: Entry, occasionId?: string): Refusal | undefined {
  const wasAdded = second.origin === 'walk_in' && second.createdAt === checkIn.at && second.createdBy === checkIn.by;
  if (second.aliases || (wasAdded && cameToAnother(second, occasionId))) return { code: 'nothing_to_undo' };
  if (seat.erased || second.erased) return { code: 'erased' };
  const returning = wasAdded ? [...second.entries] : withSequels(second.entries, checkIn);
  seat.entries = [...seat.entries, ...returning].sort(compareEntries);
  second.entries = second.entries.filter((entry) => !returning.includes(entry));
  if (seat.doorNames?.some(({ name }) => name === second.name)) {
    seat.name ??= second.name;
    Object.assign(second, { name: undefined, doorNames: undefined });
  }
  if (!wasAdded) return undefined;
  // A door that is offline may yet check the second person out.
  seat.aliases = [...(seat.aliases ?? []), second.id];
  party.companions.splice(party.companions.indexOf(second), 1);
  return undefined;
}

/** Undoes an answer to "same person or two?", so that it is asked again. */
export const unsettleSeat = defineRule(
  'seat.unsettle',
  {
    /** The `deviceOpId` of the answer. The rest is given as it gave them. */
    settlementId: idSchema,
    personId: idSchema,
    entryId: idSchema,
    secondPersonId: v.optional(idSchema),
  },
  {
    roles: producers,
    people: ({ personId }) => [personId],
    apply(work, { settlementId, personId, entryId, secondPersonId }) {
      const found = work.open(personId);
      if (!found) return { code: 'unknown_person' };
      const { party, person: seat } = found;
      if (isUndone(seat, settlementId)) return undefined;
      markUndone(seat, settlementId);
      if (secondPersonId === undefined) {
        const others = seat.settledEntries?.filter((id) => id !== entryId);
        seat.settledEntries = others?.length ? others : undefined;
        return undefined;
      }
      const second = party.companions.find(({ id }) => id === secondPersonId);
      const checkIn = second?.entries.find(({ id }) => id === entryId);
      if (!second || !checkIn || second === seat) return undefined;
      return rejoin(party, seat, second, checkIn, work.list.setup.occasionId);
    },
  },
);
