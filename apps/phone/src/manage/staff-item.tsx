import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import type { StaffLine } from '@guestlist/client/react/staff';
import { removeStaff } from '@guestlist/domain';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { staffTexts } from '@guestlist/messages/staff-page';
import { useState, type ReactElement } from 'react';
import { Button, confirm, Dialog, IconButton, Item, Text } from '../kit';
import { toastOnError } from './toast-on-error';

export function StaffItem({ line }: { line: StaffLine }): ReactElement {
  const { userId, displayName: name, details, roleSwitch, mayRemove } = line;
  const t = useTexts(phoneManage);
  const staff = useTexts(staffTexts);
  const { eventId } = useEvent();
  const removal = useEndpointAction(removeStaff);
  const [isChoosing, setChoosing] = useState(false);

  async function remove(): Promise<void> {
    const question = { title: `${t('removeName', { name })}?`, detail: t('removeDetail'), action: t('remove') };
    if (await confirm(question)) removal.mutate({ params: { eventId, userId } }, toastOnError);
  }

  function switchRole(): void {
    setChoosing(false);
    roleSwitch?.run();
  }

  return (
    <Item title={name} detail={details.join(' · ')}>
      {roleSwitch && <IconButton icon="edit" label={t('roleOf', { name })} onPress={() => setChoosing(true)} />}
      {mayRemove && <IconButton icon="delete" label={t('removeName', { name })} onPress={remove} />}
      {roleSwitch && isChoosing && (
        <Dialog title={t('roleOf', { name })} onClose={() => setChoosing(false)}>
          <Text>{staff('teamHelp')}</Text>
          <Button kind="main" label={roleSwitch.label} onPress={switchRole} />
        </Dialog>
      )}
    </Item>
  );
}
