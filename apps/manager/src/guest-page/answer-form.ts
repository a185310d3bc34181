import { failedWith } from '@guestlist/client';
import type { GuestPage, PageAnswer } from '@guestlist/domain';
import { element, problemLine } from './element';
import { namePaster } from './paste-names';
import { asksOfSeveral, placesOf, thoseComing, withAnswers } from './people';
import { personPart } from './person-part';
import { keepUnsent, keptUnsent } from './unsent-answers';
import { t } from './words';

/** `byOneTap`: the guest has not yet been shown the names and questions to fill in. */
type Send = (people: PageAnswer[], byOneTap: boolean) => Promise<void>;

/** If `send` fails, the form stays as it was filled in, with the reason. */
export function answerForm(page: GuestPage, step: 'answer' | 'details', send: Send): HTMLElement {
  const typed = withAnswers(page, keptUnsent());
  const asked = page.people.filter((person) => placesOf(page, person).some(({ occasion }) => occasion.open));
  const parts = asked.map((person) => personPart(page, typed, person));
  const changes = (): PageAnswer[] => parts.flatMap((part) => part.changes());
  const paster = namePaster(parts, showChanges);
  const problem = problemLine();

  const isAllConfirmed = page.occasions.every(
    ({ open, places }) => !open || places.every(({ rsvp }) => rsvp === 'confirmed'),
  );
  const sendButton = element('button', {}, t('send'));
  const everyone = element(
    'button',
    { type: 'button', onclick: confirmEveryone },
    t('everyone', { count: parts.length }),
    asksOfSeveral(page) && element('small', {}, t('everywhere')),
  );

  /** Once the guest has begun to answer by person, sending that is the main action. */
  function showChanges(): void {
    const unsent = changes();
    keepUnsent(unsent);
    everyone.classList.toggle('main', unsent.length === 0);
    sendButton.classList.toggle('main', unsent.length > 0 || isAllConfirmed);
  }

  function sendBy(button: HTMLButtonElement): void {
    if (!paster.fillSeats()) return;
    const [unanswered] = parts.filter((part) => !part.isAnswered());
    if (unanswered) return unanswered.node.querySelector('input')?.focus();
    const label = [...button.childNodes];
    button.replaceChildren(t('sending'));
    sendButton.disabled = everyone.disabled = true;
    send(changes(), button === everyone).catch((error: Error) => {
      button.replaceChildren(...label);
      sendButton.disabled = everyone.disabled = false;
      button.after(problem);
      // The server words a full quota for whoever keeps the list.
      problem.textContent = failedWith(error, 409) && error.code === 'head_cap' ? t('placeTaken') : error.message;
    });
  }

  function confirmEveryone(): void {
    for (const part of parts) part.markComing();
    sendBy(everyone);
  }

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    sendBy(sendButton);
  }

  showChanges();
  const recorded = `${t('coming', { count: thoseComing(page).length })} ${t('addDetails')}`;
  return element(
    'form',
    { onsubmit: submit, oninput: showChanges },
    element('h2', { tabIndex: -1 }, t(step === 'details' ? 'thanks' : 'question')),
    step === 'details' && element('p', { className: 'lead' }, recorded),
    ...(isAllConfirmed ? [] : [everyone, element('p', { className: 'lead caps' }, t('orByPerson'))]),
    paster.node,
    ...parts.map(({ node }) => node),
    sendButton,
    problem,
  );
}
