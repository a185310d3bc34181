import { answers, limits, type GuestPage, type Intent, type PageAnswer } from '@guestlist/domain';
import { rsvpFailure } from '../context';

const DETAILS_WITH_THE_ANSWER = 30;

type Edit = Omit<Extract<Intent, { kind: 'people.edit' }>, 'kind' | 'seenVersion'>;

function renames(person: { name?: string }, name: PageAnswer['name']): boolean {
  return name !== undefined && (name ?? undefined) !== person.name;
}

/** Refuses whatever the page, as it is now, does not offer. */
function checkOffered(page: GuestPage, { id, occasionId, rsvp, name, values = {} }: PageAnswer): void {
  const person = page.people.find((each) => each.id === id);
  const isAsked = (fieldId: string): boolean => page.fields.some((field) => field.id === fieldId);
  const occasion = page.occasions.find((each) => each.id === occasionId);
  const hasPlace = occasion?.places.some(({ personId }) => personId === id);
  if (
    !person ||
    (rsvp && !hasPlace) ||
    (renames(person, name) && !person.mayName) ||
    !Object.keys(values).every(isAsked)
  ) {
    throw rsvpFailure(409, 'invitation_changed');
  }
  if (rsvp && !occasion?.open) throw rsvpFailure(409, 'answers_closed');
}

/** One edit for each person, however often they are listed. The last word on each detail stands. */
function detailEdits(page: GuestPage, given: readonly PageAnswer[]): Edit[] {
  const details = new Map<string, Pick<PageAnswer, 'name' | 'values'>>();
  for (const { id, name = details.get(id)?.name, values } of given) {
    details.set(id, { name, values: { ...details.get(id)?.values, ...values } });
  }
  return page.people.flatMap((person) => {
    const { name, values = {} } = details.get(person.id) ?? {};
    const changed = Object.entries(values).filter(
      ([fieldId, value]) => (value ?? undefined) !== person.values[fieldId],
    );
    const changes = {
      ...(renames(person, name) && { name }),
      ...(changed.length > 0 && { values: Object.fromEntries(changed) }),
    };
    return Object.keys(changes).length > 0 ? [{ personIds: [person.id], changes }] : [];
  });
}

/** One edit for each occasion and answer. Refusals go first, since they free places in a host's quota. */
function rsvpEdits(page: GuestPage, given: readonly PageAnswer[]): Edit[] {
  const edits: Edit[] = [];
  for (const rsvp of [...answers].reverse()) {
    for (const { id: occasionId } of page.occasions) {
      const answered = given.filter((each) => each.occasionId === occasionId && each.rsvp === rsvp);
      const ids = [...new Set(answered.map(({ id }) => id))];
      while (ids.length > 0)
        edits.push({ occasionId, personIds: ids.splice(0, limits.peoplePerEdit), changes: { rsvp } });
    }
  }
  return edits;
}

/** `first` stands or falls as one. In a very large party the other people's details come `later`, so that doors need not wait. */
export function answerIntents(
  page: GuestPage,
  given: readonly PageAnswer[],
  seenVersion: number,
): { first: Intent[]; later: Intent[] } {
  for (const answer of given) checkOffered(page, answer);
  const asIntent = (edit: Edit): Intent => ({ ...edit, kind: 'people.edit', seenVersion });
  const details = detailEdits(page, given).map(asIntent);
  const later = details.splice(DETAILS_WITH_THE_ANSWER);
  return { first: [...details, ...rsvpEdits(page, given).map(asIntent)], later };
}
