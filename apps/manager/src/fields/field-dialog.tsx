import { useTexts } from '@guestlist/client/react';
import { useFieldEditor } from '@guestlist/client/react/fields';
import { limits, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Checkbox, NativeSelect, NumberInput, Stack, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../kit/form';
import { Banner, Problem } from '../kit/states';

interface Props {
  /** Missing for a new field. */
  field: Field | undefined;
  onClose: () => void;
}

/** No choice has a line break, so none can be mistaken for this. */
const CLEAR = '\n';

export function FieldDialog({ field, onClose }: Props): ReactElement {
  const t = useTexts(fieldTexts);
  const shell = useTexts(shellTexts);
  const editor = useFieldEditor(field, onClose);
  const { draft, values, errors, kinds, doorChoices, questions } = editor;
  const fates = [
    { value: '', label: t('choose') },
    ...editor.options.map((choice) => ({ value: choice, label: t('changeTo', { choice }) })),
    { value: CLEAR, label: t('clear') },
  ];

  return (
    <FormDialog
      title={t(field ? 'edit' : 'add')}
      action={shell('save')}
      draft={draft}
      isBusy={editor.isBusy}
      onSubmit={editor.save}
      onClose={onClose}
    >
      <Stack w="100%">
        <TextInput
          data-autofocus
          label={t('name')}
          maxLength={limits.fieldLabelLength}
          value={values.label}
          error={errors.label}
          onChange={({ target }) => draft.set({ label: target.value })}
        />
        {field ? (
          <NumberInput
            label={t('position')}
            allowDecimal={false}
            hideControls
            value={values.position}
            error={errors.position}
            onChange={(position) => draft.set({ position })}
          />
        ) : (
          <NativeSelect
            label={t('kind')}
            description={t('kindHint')}
            data={kinds}
            value={values.kind}
            onChange={({ target }) => draft.set({ kind: kinds[target.selectedIndex]?.value })}
          />
        )}
        {values.kind === 'choice' && (
          <Textarea
            label={t('choices')}
            description={t('choicesHint')}
            rows={5}
            resize="vertical"
            value={values.choices}
            error={errors.choices}
            onChange={({ target }) => draft.set({ choices: target.value })}
          />
        )}
        {questions.length > 0 && <Banner tone="caution">{t('stranded')}</Banner>}
        {questions.map(({ choice, count, fate, isOverdue }) => (
          <NativeSelect
            key={choice}
            label={t('fateOf', { choice, count })}
            data={fates}
            value={fate === null ? CLEAR : (fate ?? '')}
            error={fate === undefined && isOverdue && t('fateMissing')}
            onChange={({ target: { value } }) => editor.answer(choice, value === CLEAR ? null : value || undefined)}
          />
        ))}
        <NativeSelect
          label={t('atDoor')}
          description={t(values.door ? 'doorHint' : 'unchosenHint')}
          inputWrapperOrder={['label', 'input', 'description']}
          data={doorChoices}
          value={values.door}
          onChange={({ target }) => draft.set({ door: doorChoices[target.selectedIndex]?.value })}
        />
        <Checkbox
          label={t('client')}
          description={t('clientHint')}
          checked={values.client}
          onChange={({ target }) => draft.set({ client: target.checked })}
        />
        <Checkbox
          label={t('asked')}
          description={t('askedHint')}
          checked={values.asked}
          onChange={({ target }) => draft.set({ asked: target.checked })}
        />
        <Problem message={editor.problem} />
      </Stack>
    </FormDialog>
  );
}
