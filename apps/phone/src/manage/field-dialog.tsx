import { useAct, useClient, useEvent, useTexts } from '@guestlist/client/react';
import {
  editFieldIntents,
  fieldSchema,
  strandedChoices,
  type ChoiceFates,
  type Field as CustomField,
  type Intent,
} from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useList } from '../event/use-open-event';
import { Banner, Button, Chip, Choice, Dialog, Field, Row, useLiveForm } from '../kit';

const rules = fieldSchema.entries;
const linesOf = (text: string): string[] => [
  ...new Set(
    text
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  ),
];
const areOptions = (lines: string[]): boolean => lines.length > 0 && v.is(rules.options, lines);

const formSchema = v.pipe(
  v.object({ label: rules.label, kind: rules.kind, options: v.string(), private: v.boolean() }),
  v.forward(
    v.check(({ kind, options }) => kind !== 'choice' || areOptions(linesOf(options))),
    ['options'],
  ),
);

export function FieldDialog({ field, onClose }: { field?: CustomField; onClose: () => void }): ReactElement {
  const t = useTexts(phoneManage);
  const common = useTexts(phoneCommon);
  const asking = useTexts(fieldTexts);
  const words = useTexts(vocabulary);
  const { platform } = useClient();
  const event = useEvent();
  const list = useList();
  const act = useAct();
  const [answers, setAnswers] = useState<ChoiceFates>(new Map());
  const [problem, setProblem] = useState<string>();
  const live = {
    label: field?.label ?? '',
    kind: field?.kind ?? 'text',
    options: field?.options.join('\n') ?? '',
    private: field?.private ?? false,
  };
  const { form, draft } = useLiveForm(`phone-field/${field?.id ?? 'new'}`, live, valibotResolver(formSchema));
  const { control, handleSubmit, setValue, formState } = form;
  const [kind, isPrivate, typedOptions] = useWatch({ control, name: ['kind', 'private', 'options'] });
  const options = kind === 'choice' ? linesOf(typedOptions) : [];
  const stranded = field && 'options' in draft.changes ? [...strandedChoices(list, field.id, options)] : [];
  // Typing on can bring a choice back, or remove the one that was to replace it.
  const fates: ChoiceFates = new Map(
    [...answers].filter(([choice, fate]) => !options.includes(choice) && (fate === null || options.includes(fate))),
  );
  const isUnanswered = stranded.some(([choice]) => !fates.has(choice));

  function intentsOf(typed: v.InferOutput<typeof formSchema>): Intent[] {
    const values = { ...typed, options };
    if (!field) return [{ kind: 'field.add', field: { id: platform.newId(), ...values } }];
    const changed = (['label', 'options', 'private'] as const).filter((key) => key in draft.changes);
    const changes = Object.fromEntries(changed.map((key) => [key, values[key]]));
    return editFieldIntents(list, { fieldId: field.id, changes, fates }, event.state.getState().version);
  }

  const save = handleSubmit(async (typed) => {
    if (isUnanswered || !(await act(intentsOf(typed), { done: null, onProblem: setProblem }))) return;
    draft.discard();
    onClose();
  });

  return (
    <Dialog draft={draft} title={t(field ? 'editField' : 'addField')} onClose={onClose}>
      <Field control={control} name="label" label={t('fieldName')} autoFocus />
      {!field && (
        <Choice
          label={t('fieldKind')}
          options={rules.kind.options.map((value) => ({ value, label: words(`fieldKind.${value}`) }))}
          value={kind}
          onChange={(value) => setValue('kind', value)}
        />
      )}
      {kind === 'choice' && (
        <Field control={control} name="options" label={t('options')} invalid={t('badOptions')} multiline />
      )}
      {formState.isSubmitted && stranded.length > 0 && (
        <>
          <Banner text={asking('stranded')} />
          {stranded.map(([choice, holders]) => (
            <Choice
              key={choice}
              label={asking('fateOf', { choice, count: holders.length })}
              options={[...options.map((value) => ({ value, label: value })), { value: null, label: asking('clear') }]}
              value={fates.get(choice)}
              onChange={(fate) => setAnswers(new Map(answers).set(choice, fate ?? null))}
            />
          ))}
        </>
      )}
      <Row>
        <Chip
          label={t('private')}
          icon={isPrivate ? 'present' : 'not_arrived'}
          selected={isPrivate}
          onPress={() => setValue('private', !isPrivate)}
        />
      </Row>
      {problem && <Banner tone="danger" text={problem} />}
      <Button kind="main" label={common('save')} busy={formState.isSubmitting} onPress={save} />
    </Dialog>
  );
}
