import { useTexts } from '@guestlist/client/react';
import { useFieldEditor } from '@guestlist/client/react/fields';
import { limits, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import type { ReactElement } from 'react';
import { Banner, Button, Chip, Choice, Dialog, LabelledInput, Row, Text } from '../kit';

export function FieldDialog({ field, onClose }: { field?: Field; onClose: () => void }): ReactElement {
  const t = useTexts(phoneManage);
  const common = useTexts(phoneCommon);
  const shared = useTexts(fieldTexts);
  const editor = useFieldEditor(field, onClose);
  const { draft, values, errors, questions } = editor;
  const fates = [...editor.options.map((value) => ({ value, label: value })), { value: null, label: shared('clear') }];

  return (
    <Dialog draft={draft} title={t(field ? 'editField' : 'addField')} onClose={onClose}>
      <LabelledInput
        label={t('fieldName')}
        autoFocus={!field}
        maxLength={limits.fieldLabelLength}
        value={values.label}
        problem={errors.label}
        onChangeText={(label) => draft.set({ label })}
      />
      {!field && (
        <Choice
          label={t('fieldKind')}
          options={editor.kinds}
          value={values.kind}
          onChange={(kind) => draft.set({ kind })}
        />
      )}
      {values.kind === 'choice' && (
        <LabelledInput
          label={t('options')}
          multiline
          value={values.choices}
          problem={errors.choices}
          onChangeText={(choices) => draft.set({ choices })}
        />
      )}
      {questions.length > 0 && <Banner text={shared('stranded')} />}
      {questions.map(({ choice, count, fate }) => (
        <Choice
          key={choice}
          label={shared('fateOf', { choice, count })}
          options={fates}
          value={fate}
          onChange={(chosen) => editor.answer(choice, chosen)}
        />
      ))}
      <Choice
        label={shared('atDoor')}
        options={editor.doorChoices}
        value={values.door}
        onChange={(door) => draft.set({ door })}
      />
      <Text variant="small" tone="faded">
        {shared(values.door ? 'doorHint' : 'unchosenHint')}
      </Text>
      {(['client', 'asked'] as const).map((name) => (
        <Row key={name}>
          <Chip
            label={shared(name)}
            icon={values[name] ? 'present' : 'not_arrived'}
            selected={values[name]}
            onPress={() => draft.set({ [name]: !values[name] })}
          />
        </Row>
      ))}
      {editor.problem && <Banner tone="danger" text={editor.problem} />}
      <Button kind="main" label={common('save')} busy={editor.isBusy} onPress={editor.save} />
    </Dialog>
  );
}
