import { answers, limits, type Field, type GuestPage, type PageAnswer } from '@guestlist/domain';
import type { Translate } from '@guestlist/messages';
import type { guestPageTexts } from '@guestlist/messages/guest-page';
import { element } from './element';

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

/** One person's part of the form. `read` gives nothing, and says why, until they have chosen. */
function personPart(
  person: Person,
  place: number,
  fields: Field[],
  t: Words,
): { node: HTMLElement; read(): PageAnswer | undefined } {
  const problem = element('p', { className: 'problem', role: 'alert' });
  const choices = answers.map((answer) => ({
    answer,
    radio: element('input', { type: 'radio', name: person.id, checked: person.rsvp === answer, onchange: showChoice }),
  }));
  const chosen = (): PageAnswer['rsvp'] | undefined => choices.find(({ radio }) => radio.checked)?.answer;
  const name = element('input', { value: person.name ?? '', maxLength: limits.nameLength, autocapitalize: 'words' });
  const inputs = fields.map((field) => ({ field, input: fieldInput(field, person.values[field.id] ?? '', t) }));
  const details = element(
    'div',
    { className: 'details', hidden: person.rsvp !== 'confirmed' },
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
    read() {
      const rsvp = chosen();
      problem.textContent = rsvp ? '' : t('unanswered');
      if (rsvp !== 'confirmed') return rsvp && { id: person.id, rsvp };
      const edited = inputs.filter(({ field, input }) => input.value !== (person.values[field.id] ?? ''));
      const values = Object.fromEntries(edited.map(({ field, input }) => [field.id, input.value.trim() || null]));
      return { id: person.id, rsvp, values, name: person.mayName ? name.value.trim() || null : undefined };
    },
  };
}

/** If `send` fails, the form stays as it was filled in, with the reason. */
export function answerForm(page: GuestPage, t: Words, send: (people: PageAnswer[]) => Promise<void>): HTMLElement {
  const parts = page.people.map((person, place) => personPart(person, place, page.fields, t));
  const problem = element('p', { className: 'problem', role: 'alert' });
  const button = element('button', { className: 'main' }, t('send'));

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    const people = parts.map((part) => part.read());
    const unanswered = parts[people.indexOf(undefined)];
    if (unanswered) return unanswered.node.querySelector('input')?.focus();
    Object.assign(button, { disabled: true, textContent: t('sending') });
    send(people.filter((answer) => answer !== undefined)).catch((error: Error) => {
      problem.textContent = error.message;
      Object.assign(button, { disabled: false, textContent: t('send') });
    });
  }

  const heading = element('h2', { tabIndex: -1 }, t('question'));
  return element('form', { onsubmit: submit }, heading, ...parts.map(({ node }) => node), problem, button);
}
