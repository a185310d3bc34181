import { picturePath, zoneIfKnown, type GuestPage, type Look, type PageOccasion } from '@guestlist/domain';
import { element } from './element';
import { language, t } from './words';

function dayOf(at: number, { event }: GuestPage, style: Intl.DateTimeFormatOptions): string {
  return new Date(at).toLocaleString(language(), { ...style, timeZone: zoneIfKnown(event.timeZone) });
}

const caption = (text: string): HTMLElement => element('p', { className: 'caps' }, text);

export function masthead(title: string, subtitle: string, { coverId }: Look = {}): HTMLElement {
  const titles = [element('div', { className: 'ornament' }), element('h1', {}, title), element('p', {}, subtitle)];
  return element(
    'header',
    { className: 'masthead' },
    coverId && element('img', { className: 'cover', src: picturePath(coverId), alt: '' }),
    element('div', { className: 'titles' }, ...titles),
  );
}

function occasionItem(page: GuestPage, { name, startsAt, venue, places }: PageOccasion): HTMLElement {
  const tables = [...new Set(places.flatMap(({ table }) => table ?? []))];
  const href = `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(venue ?? '')}`;
  return element(
    'li',
    {},
    (page.occasions.length > 1 || name !== page.event.name) && element('h3', {}, name),
    element('p', { className: 'when' }, dayOf(startsAt, page, { dateStyle: 'full', timeStyle: 'short' })),
    venue && element('p', { className: 'faded' }, venue),
    venue && element('a', { href, target: '_blank', rel: 'noreferrer' }, t('map')),
    tables.length > 0 &&
      element(
        'div',
        { className: 'place-card' },
        caption(t('yourTable', { count: tables.length })),
        element('b', {}, tables.join(' · ')),
      ),
  );
}

/** All that comes before the answers: who is invited, to what, when and where. */
export function invitation(page: GuestPage): HTMLElement[] {
  const { event, look, addressee, occasions, calendarPath } = page;
  return [
    masthead(event.name, dayOf(event.startsAt, page, { dateStyle: 'long' }), look),
    element(
      'section',
      { className: 'greeting' },
      caption(t('invitationFor')),
      element('p', { className: 'addressee' }, addressee),
      look.words && element('p', { className: 'words' }, look.words),
    ),
    element(
      'section',
      { className: 'schedule' },
      element('h2', { className: 'caps' }, t('schedule')),
      element(
        'ul',
        {},
        ...occasions.map((occasion) => occasionItem(page, occasion)),
        look.dressCode && element('li', {}, caption(t('dressCode')), element('p', {}, look.dressCode)),
      ),
      calendarPath && element('a', { className: 'button', href: calendarPath }, t('calendar')),
    ),
  ];
}

function contactLink(contact: string): HTMLElement {
  if (/^[\w.+-]+@[\w.-]+$/.test(contact)) return element('a', { href: `mailto:${contact}` }, contact);
  if (/^\+?[\d ().-]{8,}$/.test(contact))
    return element('a', { href: `tel:${contact.replace(/[^+\d]/g, '')}` }, contact);
  return element('p', { className: 'faded' }, contact);
}

export function signature({ logoId, producer, contact }: Look): HTMLElement {
  return element(
    'footer',
    { hidden: !logoId && !producer && !contact },
    caption(t('producer')),
    logoId && element('img', { src: picturePath(logoId), alt: '' }),
    producer && element('p', {}, producer),
    contact && contactLink(contact),
  );
}
