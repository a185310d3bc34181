import { useEventState, useTexts } from '@guestlist/client/react';
import { fieldSchema, limits, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox, NativeSelect, NumberInput, Stack, Textarea, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormDialog } from '../kit/form';
import { Banner, Problem } from '../kit/states';
import { useFieldForm } from './use-field-form';

interface Props {
  /** Missing for a new field. */
  field: Field | undefined;
  fields: readonly Field[];
  onClose: () => void;
}

/** No choice has a line break, so none can be mistaken for this. */
const CLEAR = '\n';

export function FieldDialog({ field, fields, onClose }: Props): ReactElement {
  const t = useTexts(fieldTexts);
  const shell = useTexts(shellTexts);
  const words = useTexts(vocabulary);
  const complete = useEventState((state) => state.complete);
  const { form, draft, options, questions, answer, save } = useFieldForm(field, fields);
  const { mutate, isPending, error } = useMutation({
    mutationFn: save,
    onSuccess(isSaved) {
      if (!isSaved) return;
      draft.discard();
      onClose();
    },
    networkMode: 'always',
  });
  const fates = [
    { value: '', label: t('choose') },
    ...options.map((choice) => ({ value: choice, label: t('changeTo', { choice }) })),
    { value: CLEAR, label: t('clear') },
  ];

  return (
    <FormDialog
      title={t(field ? 'edit' : 'add')}
      action={shell('save')}
      draft={draft}
      // Who holds a choice is known only once the whole list is here.
      isBusy={isPending || (!complete && 'choices' in draft.changes)}
      onSubmit={() => form.onSubmit(() => mutate())()}
      onClose={onClose}
    >
      <Stack w="100%">
        <TextInput
          data-autofocus
          label={t('name')}
          maxLength={limits.fieldLabelLength}
          {...form.getInputProps('label')}
        />
        {field ? (
          <NumberInput label={t('position')} allowDecimal={false} hideControls {...form.getInputProps('position')} />
        ) : (
          <NativeSelect
            label={t('kind')}
            description={t('kindHint')}
            data={fieldSchema.entries.kind.options.map((value) => ({ value, label: words(`fieldKind.${value}`) }))}
            {...form.getInputProps('kind')}
          />
        )}
        {form.values.kind === 'choice' && (
          <Textarea
            label={t('choices')}
            description={t('choicesHint')}
            rows={5}
            resize="vertical"
            {...form.getInputProps('choices')}
          />
        )}
        {questions.length > 0 && <Banner tone="caution">{t('stranded')}</Banner>}
        {questions.map(({ choice, count, fate }) => (
          <NativeSelect
            key={choice}
            label={t('fateOf', { choice, count })}
            data={fates}
            value={fate === null ? CLEAR : (fate ?? '')}
            error={fate === undefined && form.errors[`fate:${choice}`]}
            onChange={({ target: { value } }) => answer(choice, value === CLEAR ? null : value || undefined)}
          />
        ))}
        <Checkbox
          label={t('private')}
          description={t('privateHint')}
          {...form.getInputProps('private', { type: 'checkbox' })}
        />
        <Checkbox
          label={t('asked')}
          description={t('askedHint')}
          {...form.getInputProps('asked', { type: 'checkbox' })}
        />
        <Problem message={error?.message} />
      </Stack>
    </FormDialog>
  );
}
