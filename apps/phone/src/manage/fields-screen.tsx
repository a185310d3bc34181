import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import { deleteFieldIntents, fieldSchema, type Field as CustomField } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { useEventPath, useList, useSetup } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import {
  Banner,
  Button,
  Chip,
  Choice,
  confirm,
  Dialog,
  Empty,
  Field,
  goBack,
  IconButton,
  Item,
  Row,
  Screen,
} from '../kit';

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

export function FieldsScreen(): ReactElement {
  const t = useTexts(phoneManage);
  const words = useTexts(vocabulary);
  const path = useEventPath();
  const event = useEvent();
  const list = useList();
  const submit = useSubmit();
  const { fields } = useSetup();
  const [editing, setEditing] = useState<{ field?: CustomField }>();

  async function remove({ id, label }: CustomField): Promise<void> {
    const question = {
      title: t('deleteFieldTitle', { label }),
      detail: t('deleteFieldDetail'),
      action: t('deleteField'),
    };
    if (await confirm(question)) await submit(deleteFieldIntents(list, id, event.state.getState().version));
  }

  return (
    <Screen
      title={t('fields')}
      onBack={() => goBack(`${path}/manage`)}
      footer={<Button kind="main" icon="add" label={t('addField')} onPress={() => setEditing({})} />}
    >
      {fields.length === 0 && <Empty title={t('noFields')} detail={t('noFieldsDetail')} />}
      <View>
        {fields.map((field) => (
          <Item
            key={field.id}
            title={field.label}
            detail={[words(`fieldKind.${field.kind}`), field.options.join(', '), field.private && t('private')]
              .filter(Boolean)
              .join(' · ')}
          >
            <IconButton icon="edit" label={`${t('editField')}: ${field.label}`} onPress={() => setEditing({ field })} />
            <IconButton icon="delete" label={`${t('deleteField')}: ${field.label}`} onPress={() => remove(field)} />
          </Item>
        ))}
      </View>
      {editing && <FieldDialog field={editing.field} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function FieldDialog({ field, onClose }: { field?: CustomField; onClose: () => void }): ReactElement {
  const t = useTexts(phoneManage);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const { platform } = useClient();
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const defaultValues = {
    label: field?.label ?? '',
    kind: field?.kind ?? 'text',
    options: field?.options.join('\n') ?? '',
    private: field?.private ?? false,
  };
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues,
  });
  const [kind, isPrivate] = useWatch({ control, name: ['kind', 'private'] });

  const save = handleSubmit(async (form) => {
    const values = { ...form, options: form.kind === 'choice' ? linesOf(form.options) : [] };
    const changed = (['label', 'options', 'private'] as const).filter((key) => form[key] !== defaultValues[key]);
    const intent = field
      ? ({
          kind: 'field.edit',
          fieldId: field.id,
          changes: Object.fromEntries(changed.map((key) => [key, values[key]])),
        } as const)
      : ({ kind: 'field.add', field: { id: platform.newId(), ...values } } as const);
    if (await submit([intent], setProblem)) onClose();
  });

  return (
    <Dialog holdsInput title={t(field ? 'editField' : 'addField')} onClose={onClose}>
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
