import { answers, limits, type GuestPage, type Intent, type PageAnswer } from '@guestlist/domain';
import { rsvpFailure } from '../context';

type Edit = Omit<Extract<Intent, { kind: 'people.edit' }>, 'kind' | 'seenVersion'>;

/** Refuses whatever the page, as it is now, does not offer. */
function detailEdits(page: GuestPage, { id, occasionId, rsvp, name, values = {} }: PageAnswer): Edit[] {
  const person = page.people.find((each) => each.id === id);
  const renames = name !== undefined && (name ?? undefined) !== person?.name;
  const isAsked = (fieldId: string): boolean => page.fields.some((field) => field.id === fieldId);
  const occasion = page.occasions.find((each) => each.id === occasionId);
  const hasPlace = occasion?.places.some(({ personId }) => personId === id);
  if (!person || (rsvp && !hasPlace) || (renames && !person.mayName) || !Object.keys(values).every(isAsked)) {
    throw rsvpFailure(409, 'invitation_changed');
  }
  if (rsvp && !occasion?.open) throw rsvpFailure(409, 'answers_closed');

  const changed = Object.entries(values).filter(([fieldId, value]) => (value ?? undefined) !== person.values[fieldId]);
  const changes = { ...(renames && { name }), ...(changed.length > 0 && { values: Object.fromEntries(changed) }) };
  return Object.keys(changes).length > 0 ? [{ personIds: [id], changes }] : [];
}

/** One edit for each occasion and answer. Refusals go first, since they free places in a host's quota. */
function rsvpEdits(page: GuestPage, given: readonly PageAnswer[]): Edit[] {
  const edits: Edit[] = [];
  for (const rsvp of [...answers].reverse()) {
    for (const { id: occasionId } of page.occasions) {
      const ids = given.filter((each) => each.occasionId === occasionId && each.rsvp === rsvp).map(({ id }) => id);
      while (ids.length > 0)
        edits.push({ occasionId, personIds: ids.splice(0, limits.peoplePerEdit), changes: { rsvp } });
    }
  }
  return edits;
}

export function answerIntents(page: GuestPage, given: readonly PageAnswer[], seenVersion: number): Intent[] {
  const edits = [...given.flatMap((answer) => detailEdits(page, answer)), ...rsvpEdits(page, given)];
  return edits.map((edit) => ({ ...edit, kind: 'people.edit', seenVersion }));
}
