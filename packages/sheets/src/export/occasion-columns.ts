import { limits, otherOccasions, personAt, rsvpOf, type Language, type Person, type Setup } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { occasionTexts } from '@guestlist/messages/occasions';
import { vocabulary } from '@guestlist/messages/vocabulary';

/** Follows an occasion's name, so that an import does not take its column for a custom field. */
export function occasionMark(kind: 'main' | 'other', language: Language): string {
  return ` [${occasionTexts[language].mark[kind]}]`;
}

function headerOf(name: string, mark: string): string {
  const room = limits.fieldLabelLength - mark.length;
  return (name.length > room ? `${name.slice(0, room - 1).replace(/[\uD800-\uDBFF]$/, '')}…` : name) + mark;
}

/** The answers to each other occasion, and who is left out of the main one if anybody is. */
export function occasionColumns(
  setup: Setup,
  people: readonly Person[],
  language: Language,
): { header: string; cell: (person: Person) => string }[] {
  const { notInvited } = occasionWords[language];
  const others = otherOccasions(setup).map((occasion) => ({
    header: headerOf(occasion.name, occasionMark('other', language)),
    cell(person: Person) {
      const there = personAt(person, occasion);
      return there.invited === false ? notInvited : vocabulary[language].rsvp[rsvpOf(there)];
    },
  }));
  const main = {
    header: headerOf(setup.mainOccasionName ?? setup.name, occasionMark('main', language)),
    cell: ({ invited }: Person) => (invited === false ? notInvited : ''),
  };
  return people.some(main.cell) ? [main, ...others] : others;
}
