import { answers, limits, type Field, type GuestPage, type PageAnswer } from '@guestlist/domain';
import type { Translate } from '@guestlist/messages';
import type { guestPageTexts } from '@guestlist/messages/guest-page';
import { element } from './element';
import { keepUnsent, keptUnsent } from './unsent-answers';

export type Words = Translate<typeof guestPageTexts>;
type Person = GuestPage['people'][number];

function fieldInput(field: Field, value: string, t: Words): HTMLInputElement | HTMLSelectElement {
  if (field.kind !== 'choice') {
    return element('input', {
      value,
      maxLength: limits.valueLength,
      inputMode: field.kind === 'number' ? 'decimal' : 'text',
    });
  }
  const options = [...new Set(['', ...field.options, value])].map((option) =>
    element('option', { value: option, selected: option === value }, option || t('choose')),
  );
  return element('select', {}, ...options);
}

interface PersonPart {
  node: HTMLElement;
  /** Only what the guest changed, so that an answer given elsewhere since the page was opened stays. */
  changes(): Partial<PageAnswer>;
  /** Says why not, if not. */
  isAnswered(): boolean;
}

function personPart(person: Person, place: number, fields: Field[], t: Words): PersonPart {
  const kept = keptUnsent()[person.id];
  const shown = { ...person, ...kept, values: { ...person.values, ...kept?.values } };
  const problem = element('p', { className: 'problem', role: 'alert' });
  const choices = answers.map((answer) => ({
    answer,
    radio: element('input', { type: 'radio', name: person.id, checked: shown.rsvp === answer, onchange: showChoice }),
  }));
  const chosen = (): PageAnswer['rsvp'] | undefined => choices.find(({ radio }) => radio.checked)?.answer;
  const name = element('input', { value: shown.name ?? '', maxLength: limits.nameLength, autocapitalize: 'words' });
  const inputs = fields.map((field) => ({ field, input: fieldInput(field, shown.values[field.id] ?? '', t) }));
  const details = element(
    'div',
    { className: 'details', hidden: shown.rsvp !== 'confirmed' },
    person.mayName && element('label', {}, element('span', { className: 'caps' }, t('name')), name),
    ...inputs.map(({ field, input }) =>
      element('label', {}, element('span', { className: 'caps' }, field.label), input),
    ),
  );
  function showChoice(): void {
    details.hidden = chosen() !== 'confirmed';
    problem.textContent = '';
  }

  const labels = choices.map(({ answer, radio }) => element('label', {}, radio, t(answer)));
  const legend = element('legend', {}, person.name ?? t('seat', { number: place + 1 }));
  return {
    node: element('fieldset', {}, legend, element('div', { className: 'choices' }, ...labels), problem, details),
    changes() {
      const rsvp = chosen() === person.rsvp ? undefined : chosen();
      if (chosen() !== 'confirmed') return { ...(rsvp && { rsvp }) };
      const edited = inputs.filter(({ field, input }) => input.value !== (person.values[field.id] ?? ''));
      const values = Object.fromEntries(edited.map(({ field, input }) => [field.id, input.value.trim() || null]));
      const isRenamed = person.mayName && name.value.trim() !== (person.name ?? '');
      return {
        ...(rsvp && { rsvp }),
        ...(edited.length > 0 && { values }),
        ...(isRenamed && { name: name.value.trim() || null }),
      };
    },
    isAnswered() {
      problem.textContent = chosen() ? '' : t('unanswered');
      return chosen() !== undefined;
    },
  };
}

/** If `send` fails, the form stays as it was filled in, with the reason. */
export function answerForm(page: GuestPage, t: Words, send: (people: PageAnswer[]) => Promise<void>): HTMLElement {
  const parts = page.people.map((person, place) => ({ id: person.id, ...personPart(person, place, page.fields, t) }));
  const keep = (): void => keepUnsent(Object.fromEntries(parts.map((part) => [part.id, part.changes()])));
  const problem = element('p', { className: 'problem', role: 'alert' });
  const button = element('button', { className: 'main' }, t('send'));

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    const [unanswered] = parts.filter((part) => !part.isAnswered());
    if (unanswered) return unanswered.node.querySelector('input')?.focus();
    Object.assign(button, { disabled: true, textContent: t('sending') });
    const changed = parts.filter((part) => Object.keys(part.changes()).length > 0);
    send(changed.map((part) => ({ ...part.changes(), id: part.id }))).then(
      () => keepUnsent({}),
      (error: Error) => {
        problem.textContent = error.message;
        Object.assign(button, { disabled: false, textContent: t('send') });
      },
    );
  }

  const heading = element('h2', { tabIndex: -1 }, t('question'));
  return element(
    'form',
    { onsubmit: submit, oninput: keep },
    heading,
    ...parts.map(({ node }) => node),
    problem,
    button,
  );
}
