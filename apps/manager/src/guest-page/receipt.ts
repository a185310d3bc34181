import { isAnswer, type GuestPage } from '@guestlist/domain';
import { element } from './element';
import { asksOfSeveral, nameOf, placesOf, thoseComing, type Person, type Place } from './people';
import { t } from './words';

const line = (label: Node | string, value: Node | string): HTMLElement =>
  element('p', { className: 'line' }, element('span', {}, label), element('span', {}, value));

function answerAt({ rsvp, table }: Place): HTMLElement {
  const answer = element('span', { className: rsvp }, t(isAnswer(rsvp) ? rsvp : 'noAnswer'));
  return element('span', {}, answer, table && ` · ${t('table', { table })}`);
}

function personLines(page: GuestPage, person: Person, isComing: boolean): HTMLElement {
  const name = element('b', {}, nameOf(page, person));
  const hasSeveral = asksOfSeveral(page);
  return element(
    'li',
    {},
    hasSeveral && name,
    ...placesOf(page, person).map((place) => line(hasSeveral ? place.occasion.name : name, answerAt(place))),
    ...(isComing ? page.fields : []).map(({ id, label }) => line(label, person.values[id] || '—')),
  );
}

/** All that the party has chosen. */
export function receipt(page: GuestPage, onChange: () => void): HTMLElement {
  const coming = thoseComing(page);
  const hasAnswered = page.people.every((person) => placesOf(page, person).some(({ rsvp }) => isAnswer(rsvp)));
  return element(
    'div',
    { className: 'receipt' },
    hasAnswered && element('h2', { tabIndex: -1 }, t('thanks')),
    hasAnswered && element('p', { className: 'lead' }, t('coming', { count: coming.length })),
    element('ul', {}, ...page.people.map((person) => personLines(page, person, coming.includes(person)))),
    page.open && element('button', { onclick: onChange }, t('change')),
  );
}
