import {
  doorUses,
  editFieldIntents,
  fieldSchema,
  fold,
  isSensitiveField,
  limits,
  type Field,
  type Intent,
  type Language,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { refusalText } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAct } from '../acting/use-act';
import { useClient } from '../client-context';
import { useDraft, type FormDraft } from '../editing/use-draft';
import { useEvent, useEventState } from '../event-context';
import { useLanguage, useTexts } from '../language';
import { audienceOf, optionsOf, valuesOf, type FieldValues } from './field-values';
import { useChoiceFates, type ChoiceQuestions } from './use-choice-fates';

type Errors = Partial<Record<'label' | 'choices' | 'position', string>>;

interface FieldEditor extends Pick<ChoiceQuestions, 'questions' | 'answer'> {
  draft: FormDraft<FieldValues>;
  /** What to show. A label such as "CPF" takes the field off the door as it is typed. */
  values: FieldValues;
  /** Empty until saving has been tried. */
  errors: Errors;
  options: string[];
  kinds: { value: Field['kind']; label: string }[];
  doorChoices: { value: FieldValues['door']; label: string }[];
  problem: string | undefined;
  isBusy: boolean;
  save: () => void;
}

function errorsIn(values: FieldValues, field: Field | undefined, fields: readonly Field[], language: Language): Errors {
  const t = translator(fieldTexts, language);
  const [label, options, limit] = [values.label.trim(), optionsOf(values), limits.nameLength];
  const rival = fields.find((other) => other.id !== field?.id && fold(other.label) === fold(label));
  const errors: Errors = {};
  if (label === '') errors.label = t('nameMissing');
  if (rival) errors.label = refusalText({ code: 'field_exists', field: rival.label }, language);
  if (values.kind === 'choice' && options.length === 0) errors.choices = t('choicesMissing');
  if (options.some(({ length }) => length > limit)) errors.choices = t('choiceTooLong', { limit });
  if (field && !fields[Number(values.position) - 1]) errors.position = t('positionRange', { last: fields.length });
  return errors;
}

/** All of the field editor but its looks. Without a `field` it adds one. */
export function useFieldEditor(field: Field | undefined, onSaved: () => void): FieldEditor {
  const t = useTexts(fieldTexts);
  const words = useTexts(vocabulary);
  const { platform } = useClient();
  const event = useEvent();
  const act = useAct();
  const fields = useEventState((state) => state.setup?.fields) ?? [];
  const complete = useEventState((state) => state.complete);
  const [problem, setProblem] = useState<string>();
  const draft = useDraft(`field/${field?.id ?? 'new'}`, valuesOf(field, fields));
  const values: FieldValues = {
    ...draft.values,
    door: draft.values.door || (isSensitiveField(draft.values.label) ? 'none' : ''),
  };
  const options = optionsOf(values);
  const errors = errorsIn(values, field, fields, useLanguage());
  const { questions, answer, fatesOrAsk } = useChoiceFates(options);

  function addition(): Intent[] {
    const { label, kind } = values;
    return [
      { kind: 'field.add', field: { ...audienceOf(values, values), id: platform.newId(), label, kind, options } },
    ];
  }

  function edit(edited: Field): Intent[] | undefined {
    const { list, version } = event.state.getState();
    const { label, choices, position: place } = draft.changes;
    const fates = list && (choices === undefined ? new Map() : fatesOrAsk(list, edited));
    if (!list || !fates) return undefined;
    const audience = audienceOf(values, draft.changes, edited.private);
    const changes = { label, options: choices === undefined ? undefined : options, ...audience };
    const position = place === undefined ? undefined : Number(place) - 1;
    return editFieldIntents(list, { fieldId: edited.id, changes, position, fates }, version);
  }

  const saving = useMutation({
    networkMode: 'always',
    async mutationFn() {
      if (field && !draft.isDirty) return onSaved();
      if (Object.keys(errors).length > 0) return;
      const intents = field ? edit(field) : addition();
      if (!intents || !(await act(intents, { done: null, onProblem: setProblem }))) return;
      draft.discard();
      onSaved();
    },
  });

  const mayStayUnchosen = valuesOf(field, fields).door === '' && !isSensitiveField(values.label);
  return {
    draft,
    values,
    errors: saving.isSuccess ? errors : {},
    options,
    kinds: fieldSchema.entries.kind.options.map((value) => ({ value, label: words(`fieldKind.${value}`) })),
    doorChoices: [...(mayStayUnchosen ? ['' as const] : []), ...doorUses].map((value) => ({
      value,
      label: t(`doorUse.${value || 'unchosen'}`),
    })),
    questions,
    answer,
    problem,
    // Who holds a choice is known only once the whole list is here.
    isBusy: saving.isPending || (!complete && 'choices' in draft.changes),
    save: () => saving.mutate(),
  };
}
