import { useClient, useEvent, useLanguage, useTexts, type FormDraft } from '@guestlist/client/react';
import { editFieldIntents, fold, limits, strandedChoices, type Field, type FieldChanges } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { refusalText } from '@guestlist/messages/refusals';
import type { UseFormReturnType } from '@mantine/form';
import { useState } from 'react';
import { useLiveForm } from '../kit/use-live-form';
import { useSubmitOrThrow } from '../kit/use-submit-or-throw';

/** What becomes of a removed choice that people hold. */
export interface Question {
  choice: string;
  count: number;
  /** Null clears the value. Undefined until it is answered. */
  fate?: string | null;
}

interface Values {
  label: string;
  kind: Field['kind'];
  choices: string;
  private: boolean;
  asked: boolean;
  position: number | string;
}

interface FieldForm {
  form: UseFormReturnType<Values>;
  draft: FormDraft<Values>;
  options: string[];
  questions: Question[];
  answer: (choice: string, fate: Question['fate']) => void;
  /** Resolves to false when it has a question to ask first. */
  save: () => Promise<boolean>;
}

function optionsOf({ kind, choices }: Values): string[] {
  const lines = kind === 'choice' ? choices.split('\n').map((line) => line.trim()) : [];
  return [...new Set(lines.filter(Boolean))];
}

export function useFieldForm(field: Field | undefined, fields: readonly Field[]): FieldForm {
  const t = useTexts(fieldTexts);
  const required = useTexts(shellTexts)('required');
  const language = useLanguage();
  const { platform } = useClient();
  const event = useEvent();
  const submit = useSubmitOrThrow();
  const [asked, setAsked] = useState<Question[]>([]);
  const { form, draft } = useLiveForm<Values>(
    `field/${field?.id ?? 'new'}`,
    {
      label: field?.label ?? '',
      kind: field?.kind ?? 'text',
      choices: field?.options.join('\n') ?? '',
      private: field?.private ?? false,
      asked: field?.asked ?? false,
      position: fields.findIndex(({ id }) => id === field?.id) + 1,
    },
    {
      validate: {
        label(typed) {
          const rival = fields.find(({ id, label }) => id !== field?.id && fold(label) === fold(typed.trim()));
          if (rival) return refusalText({ code: 'field_exists', field: rival.label }, language);
          return typed.trim() === '' ? required : null;
        },
        choices(_, values) {
          const options = optionsOf(values);
          if (values.kind === 'choice' && options.length === 0) return t('choicesMissing');
          const limit = limits.nameLength;
          return options.some(({ length }) => length > limit) ? t('choiceTooLong', { limit }) : null;
        },
        position: (place) => (!field || fields[Number(place) - 1] ? null : t('positionRange', { last: fields.length })),
      },
    },
  );
  const { values } = form;
  const options = optionsOf(values);
  // Typing on can bring a choice back, or remove the one that was to replace it.
  const questions = asked
    .filter(({ choice }) => !options.includes(choice))
    .map((each) => (each.fate && !options.includes(each.fate) ? { ...each, fate: undefined } : each));

  /** A choice retyped on its own line was probably renamed. */
  function likelyFate(before: readonly string[], choice: string): string | undefined {
    const successor = options[before.indexOf(choice)];
    return successor === undefined || before.includes(successor) ? undefined : successor;
  }

  async function edit({ id: fieldId, options: before }: Field): Promise<boolean> {
    const { list } = event.state.getState();
    const stranded = list && 'choices' in draft.changes ? [...strandedChoices(list, fieldId, options)] : [];
    const known = new Map(questions.map(({ choice, fate }) => [choice, fate]));
    if (stranded.some(([choice]) => known.get(choice) === undefined)) {
      const fateOf = (choice: string): Question['fate'] =>
        known.has(choice) ? known.get(choice) : likelyFate(before, choice);
      setAsked(stranded.map(([choice, holders]) => ({ choice, count: holders.length, fate: fateOf(choice) })));
      const unanswered = questions.filter(({ fate }) => fate === undefined);
      form.setErrors(Object.fromEntries(unanswered.map(({ choice }) => [`fate:${choice}`, t('fateMissing')])));
      return false;
    }
    const { choices, position: place, ...changed } = draft.changes;
    const changes: FieldChanges = { ...changed, options: choices === undefined ? undefined : options };
    const position = place === undefined ? undefined : Number(place) - 1;
    const fates = new Map(stranded.map(([choice]) => [choice, known.get(choice) ?? null]));
    await submit((now, version) => editFieldIntents(now, { fieldId, changes, position, fates }, version));
    return true;
  }

  async function add(): Promise<boolean> {
    const { label, kind } = values;
    const added = { id: platform.newId(), label, kind, options, private: values.private, asked: values.asked };
    await submit(() => [{ kind: 'field.add', field: added }]);
    return true;
  }

  return {
    form,
    draft,
    options,
    questions,
    answer: (choice, fate) => setAsked(asked.map((each) => (each.choice === choice ? { ...each, fate } : each))),
    save: async () => (field ? !draft.isDirty || edit(field) : add()),
  };
}
