import { useEvent, useTexts } from '@guestlist/client/react';
import { deleteFieldIntents, type Field as CustomField } from '@guestlist/domain';
import { fieldAudience, fieldTexts } from '@guestlist/messages/manager-fields';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useState, type ReactElement } from 'react';
import { useEventPath, useList, useSetup } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { Button, confirm, Empty, goBack, IconButton, Item, Screen, View } from '../kit';
import { FieldDialog } from './field-dialog';

export function FieldsScreen(): ReactElement {
  const t = useTexts(phoneManage);
  const shared = useTexts(fieldTexts);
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
            detail={[
              [words(`fieldKind.${field.kind}`), field.options.join(', ')].filter(Boolean).join(' · '),
              `${shared('seenBy')}: ${fieldAudience(field, shared)}`,
            ].join('\n')}
          >
            <IconButton icon="edit" label={`${t('editField')}: ${field.label}`} onPress={() => setEditing({ field })} />
            <IconButton icon="delete" label={`${t('deleteField')}: ${field.label}`} onPress={() => remove(field)} />
          </Item>
        ))}
      </View>
      {editing && (
        <FieldDialog
          field={fields.find(({ id }) => id === editing.field?.id) ?? editing.field}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
