import { answers, limits, type Answer, type Field, type GuestPage, type PageAnswer } from '@guestlist/domain';
import { element, labelled, problemLine } from './element';
import { asksOfSeveral, nameOf, placesOf, type Person, type Place } from './people';
import { t } from './words';

function fieldInput(field: Field, value: string): HTMLInputElement | HTMLSelectElement {
  if (field.kind !== 'choice') {
    const inputMode = field.kind === 'number' ? 'decimal' : 'text';
    return element('input', { value, maxLength: limits.valueLength, inputMode });
  }
  const options = [...new Set(['', ...field.options, value])].map((option) =>
    element('option', { value: option, selected: option === value }, option || t('choose')),
  );
  return element('select', {}, ...options);
}

interface Choice {
  node: HTMLElement;
  place: Place;
  chosen(): Answer | undefined;
  choose(rsvp: Place['rsvp'] | undefined): void;
}

function choiceAt(place: Place, isOneOfSeveral: boolean): Choice {
  const name = `${place.personId} ${place.occasion.id}`;
  const options = answers.map((answer) => ({ answer, radio: element('input', { type: 'radio', name }) }));
  const labels = options.map(({ answer, radio }) => element('label', {}, radio, element('span', {}, t(answer))));
  const pair = element('div', { className: 'choices' }, ...labels);
  const legend = element('legend', { className: 'caps' }, place.occasion.name);
  return {
    node: isOneOfSeveral ? element('fieldset', {}, legend, pair) : pair,
    place,
    chosen: () => options.find(({ radio }) => radio.checked)?.answer,
    choose(rsvp) {
      for (const { answer, radio } of options) radio.checked = answer === rsvp;
    },
  };
}

export interface PersonPart {
  node: HTMLElement;
  name: HTMLInputElement;
  /** Only what the guest changed, so that an answer given elsewhere since the page was opened stays. */
  changes(): PageAnswer[];
  isComing(): boolean;
  /** To every occasion of theirs. */
  markComing(): void;
  /** Says why not, if not. */
  isAnswered(): boolean;
}

/** One person's part of the form. `typed` is the page with what the guest has not yet sent. */
export function personPart(page: GuestPage, typed: GuestPage, person: Person): PersonPart {
  const shown = typed.people.find(({ id }) => id === person.id) ?? person;
  const openPlaces = (of: GuestPage): Place[] => placesOf(of, person).filter(({ occasion }) => occasion.open);
  const choices = openPlaces(page).map((place) => choiceAt(place, asksOfSeveral(page)));
  openPlaces(typed).forEach(({ rsvp }, index) => choices[index]?.choose(rsvp));
  const isComing = (): boolean => choices.some((choice) => choice.chosen() === 'confirmed');

  const problem = problemLine();
  const name = element('input', { value: shown.name ?? '', maxLength: limits.nameLength, autocapitalize: 'words' });
  const inputs = page.fields.map((field) => ({ field, input: fieldInput(field, shown.values[field.id] ?? '') }));
  const details = element(
    'div',
    { hidden: !isComing() },
    person.mayName && labelled(t('name'), name),
    ...inputs.map(({ field, input }) => labelled(field.label, input)),
  );
  function showChoice(): void {
    details.hidden = !isComing();
    problem.textContent = '';
  }

  function changedDetails(): PageAnswer[] {
    const edited = inputs.filter(({ field, input }) => input.value !== (person.values[field.id] ?? ''));
    const values = Object.fromEntries(edited.map(({ field, input }) => [field.id, input.value.trim() || null]));
    const isRenamed = person.mayName && name.value.trim() !== (person.name ?? '');
    if (!isComing() || (edited.length === 0 && !isRenamed)) return [];
    return [{ id: person.id, values, ...(isRenamed && { name: name.value.trim() || null }) }];
  }

  const parts = [element('legend', {}, nameOf(page, person)), ...choices.map(({ node }) => node), problem, details];
  return {
    node: element('fieldset', { className: 'person', onchange: showChoice }, ...parts),
    name,
    isComing,
    changes: () => [
      ...choices
        .filter((choice) => choice.chosen() && choice.chosen() !== choice.place.rsvp)
        .map((choice) => ({ id: person.id, occasionId: choice.place.occasion.id, rsvp: choice.chosen() })),
      ...changedDetails(),
    ],
    markComing() {
      for (const choice of choices) choice.choose('confirmed');
      showChoice();
    },
    isAnswered() {
      const isWhole = choices.every((choice) => choice.chosen());
      problem.textContent = isWhole ? '' : t('unanswered');
      return isWhole;
    },
  };
}
