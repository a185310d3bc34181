import { isAnswer, type GuestPage, type PageAnswer, type PageOccasion } from '@guestlist/domain';
import { t } from './words';

export type Person = GuestPage['people'][number];
export type Place = PageOccasion['places'][number] & { occasion: PageOccasion };

export function nameOf(page: GuestPage, person: Person): string {
  return person.name ?? t('seat', { number: page.people.indexOf(person) + 1 });
}

export function placesOf(page: GuestPage, { id }: Person): Place[] {
  return page.occasions.flatMap((occasion) =>
    occasion.places.filter(({ personId }) => personId === id).map((place) => ({ ...place, occasion })),
  );
}

export function asksOfSeveral(page: GuestPage): boolean {
  return page.occasions.filter(({ places }) => places.length > 0).length > 1;
}

export function thoseComing(page: GuestPage): Person[] {
  return page.people.filter((person) => placesOf(page, person).some(({ rsvp }) => rsvp === 'confirmed'));
}

export function awaitsAnswers(page: GuestPage): boolean {
  return page.occasions.some(({ open, places }) => open && places.some(({ rsvp }) => !isAnswer(rsvp)));
}

export function lacksDetails(page: GuestPage): boolean {
  return thoseComing(page).some(({ name, values }) => !name || page.fields.some(({ id }) => !values[id]));
}

/** The page as it would be with these answers. */
export function withAnswers(page: GuestPage, answers: readonly PageAnswer[]): GuestPage {
  const answered = structuredClone(page);
  for (const { id, occasionId, rsvp, name, values = {} } of answers) {
    const person = answered.people.find((each) => each.id === id);
    const occasion = answered.occasions.find((each) => each.id === occasionId);
    const place = occasion?.places.find(({ personId }) => personId === id);
    if (!person) continue;
    if (place && rsvp) place.rsvp = rsvp;
    if (name !== undefined) person.name = name ?? undefined;
    for (const [fieldId, value] of Object.entries(values)) person.values[fieldId] = value ?? '';
  }
  return answered;
}
