import { failedWith, Http, standardNetwork, systemClock } from '@guestlist/client';
import { answerGuestPage, readGuestPage, type GuestPage, type Language, type PageAnswer } from '@guestlist/domain';
import { languageOf, translator } from '@guestlist/messages';
import { errors } from '@guestlist/messages/errors';
import { guestPageTexts } from '@guestlist/messages/guest-page';
import { longTime } from '@guestlist/messages/invitation';
import { ignoreSecondClicks } from '../kit/second-clicks';
import '../look/install-look';
import { answerForm, type Words } from './answer-form';
import { element } from './element';
import './guest-page.css';
import { keptUnsent } from './unsent-answers';

const network = standardNetwork(() => () => undefined);
let language: Language = languageOf(navigator.language);
const http = new Http({ network, clock: systemClock }, '', () => language);
const words = (): Words => translator(guestPageTexts, language);
const secret = (): string => location.hash.slice(1);

const read = (): Promise<GuestPage> => http.send(readGuestPage, { body: { secret: secret() } });
const answer = (people: PageAnswer[]): Promise<GuestPage> =>
  people.length === 0 ? read() : http.send(answerGuestPage, { body: { secret: secret(), people } });

function show(...nodes: Node[]): void {
  document.documentElement.lang = language;
  document.querySelector('main')?.replaceChildren(element('div', { className: 'ornament' }), ...nodes);
}

function masthead({ event, addressee }: GuestPage): HTMLElement {
  return element(
    'header',
    {},
    element('h1', {}, event.name),
    element('p', {}, longTime(event.startsAt, event.timeZone, language)),
    event.venue && element('p', { className: 'faded' }, event.venue),
    element('p', { className: 'caps' }, words()('invitationFor')),
    element('p', { className: 'addressee' }, addressee),
  );
}

const hasAnswered = ({ rsvp }: GuestPage['people'][number]): boolean => rsvp === 'confirmed' || rsvp === 'declined';

function summary(page: GuestPage): HTMLElement {
  const t = words();
  const rows = page.people.map(({ name, rsvp }, place) =>
    element(
      'li',
      {},
      element('span', { className: 'name' }, name ?? t('seat', { number: place + 1 })),
      element('span', { className: rsvp }, t(rsvp === 'confirmed' || rsvp === 'declined' ? rsvp : 'noAnswer')),
    ),
  );
  const count = page.people.filter(({ rsvp }) => rsvp === 'confirmed').length;
  const isAnswered = page.people.every(hasAnswered);
  return element(
    'section',
    {},
    isAnswered && element('h2', { tabIndex: -1 }, t('thanks')),
    isAnswered && element('p', {}, t('coming', { count })),
    element('ul', {}, ...rows),
    page.open && element('button', { onclick: async () => moveTo(await read().catch(() => page), true) }, t('change')),
  );
}

function showPage(page: GuestPage, isEditing: boolean): void {
  const t = words();
  const form = (): HTMLElement => answerForm(page, t, async (people) => moveTo(await answer(people), false));
  const deadline = page.open
    ? t('until', { time: longTime(page.closesAt, page.event.timeZone, language) })
    : t('closed');
  show(masthead(page), isEditing ? form() : summary(page), element('p', { className: 'deadline' }, deadline));
}

/** Takes the focus along, so that a screen reader announces the change. */
function moveTo(page: GuestPage, isEditing: boolean): void {
  showPage(page, isEditing);
  document.querySelector('h2')?.focus();
}

async function load(): Promise<void> {
  const t = words();
  show(element('p', { role: 'status' }, t('loading')));
  try {
    const page = await read();
    language = page.event.language;
    document.title = page.event.name;
    const unsent = keptUnsent();
    showPage(page, page.open && page.people.some((person) => !hasAnswered(person) || person.id in unsent));
  } catch (error) {
    const heading = element('h1', {}, t('unavailable'));
    if (failedWith(error, 400, 404)) return show(heading, element('p', {}, errors[language].link_invalid));
    show(heading, element('p', {}, (error as Error).message), element('button', { onclick: load }, t('retry')));
  }
}

ignoreSecondClicks();
addEventListener('hashchange', () => void load());
void load();
