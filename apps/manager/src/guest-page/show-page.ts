import type { GuestPage, PageAnswer } from '@guestlist/domain';
import { longTime } from '@guestlist/messages/invitation';
import { wearLook } from '../look/event-look';
import { answerForm } from './answer-form';
import { element } from './element';
import { invitation, masthead, signature } from './invitation';
import { awaitsAnswers, lacksDetails } from './people';
import { receipt } from './receipt';
import { shortcutTo } from './shortcut';
import { keepUnsent, keptUnsent } from './unsent-answers';
import { t } from './words';

/** Records answers and gives the page as it then is. With none, it only reads. */
export type Exchange = (people: PageAnswer[]) => Promise<GuestPage>;
type Step = 'answer' | 'details' | 'receipt';

export function show(...nodes: Node[]): void {
  document.querySelector('main')?.replaceChildren(...nodes);
}

function firstStep(page: GuestPage): Step {
  const hasUnsent = keptUnsent().some(({ id }) => page.people.some((person) => person.id === id));
  return awaitsAnswers(page) || (page.open && hasUnsent) ? 'answer' : 'receipt';
}

export function showPage(page: GuestPage, exchange: Exchange, step = firstStep(page)): void {
  const { name, language, timeZone } = page.event;
  document.documentElement.lang = language;
  document.title = name;
  wearLook(name, page.look);
  if (page.people.length === 0) return show(masthead(name, t('nothingAsked'), page.look), signature(page.look));

  /** Takes the focus along, so that a screen reader announces the change. */
  function moveTo(latest: GuestPage, next: Step): void {
    showPage(latest, exchange, next);
    document.querySelector<HTMLElement>('.answers h2')?.focus();
    document.querySelector('.answers')?.scrollIntoView({ block: 'nearest' });
  }

  async function send(people: PageAnswer[], byOneTap: boolean): Promise<void> {
    const latest = await exchange(people);
    keepUnsent([]);
    moveTo(latest, byOneTap && lacksDetails(latest) ? 'details' : 'receipt');
  }

  async function change(): Promise<void> {
    const latest = await exchange([]).catch(() => page);
    moveTo(latest, latest.open ? 'answer' : 'receipt');
  }

  const deadline = page.open ? t('until', { time: longTime(page.closesAt, timeZone, language) }) : t('closed');
  const answers = element(
    'section',
    { className: 'answers' },
    step === 'receipt' ? receipt(page, () => void change()) : answerForm(page, step, send),
    element('p', { className: 'deadline' }, deadline),
  );
  show(...invitation(page), ...(step === 'answer' ? [shortcutTo(answers)] : []), answers, signature(page.look));
}
