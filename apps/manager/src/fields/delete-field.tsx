import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { deleteFieldIntents, holdersByValue, type EventList, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { Text } from '@mantine/core';
import { useCallback, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { useSubmitOrThrow } from '../kit/use-submit-or-throw';

export function DeleteField({ field, onClose }: { field: Field; onClose: () => void }): ReactElement {
  const t = useTexts(fieldTexts);
  const submit = useSubmitOrThrow();
  const complete = useEventState((state) => state.complete);
  const count = useFromList(
    useCallback((list: EventList) => [...holdersByValue(list, field.id).values()].flat().length, [field.id]),
  );
  return (
    <Confirm
      title={t('deleteTitle', { label: field.label })}
      action={t('delete')}
      disabled={!complete}
      onConfirm={() => submit((list, version) => deleteFieldIntents(list, field.id, version))}
      onClose={onClose}
    >
      <Text>{t('deleteLoses', { count })}</Text>
    </Confirm>
  );
}
