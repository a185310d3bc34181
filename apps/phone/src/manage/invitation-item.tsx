import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { useInvitationWording } from '@guestlist/client/react/staff';
import { cancelEventInvitation, type OpenInvitation } from '@guestlist/domain';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { staffTexts } from '@guestlist/messages/staff-page';
import type { ReactElement } from 'react';
import { confirm, IconButton, Item } from '../kit';
import { useShareLink } from './shown-link';
import { toastOnError } from './toast-on-error';

export function InvitationItem({ invitation }: { invitation: OpenInvitation }): ReactElement {
  const t = useTexts(staffTexts);
  const manage = useTexts(phoneManage);
  const share = useShareLink();
  const { id: invitationId, link } = invitation;
  const params = { eventId: useEvent().eventId, invitationId };
  const cancellation = useEndpointAction(cancelEventInvitation);
  const { name, details } = useInvitationWording()(invitation);

  async function cancel(): Promise<void> {
    const question = { title: t('open.cancelTitle'), detail: t('open.cancelQuestion'), action: t('open.cancel') };
    if (await confirm(question)) cancellation.mutate({ params }, toastOnError);
  }

  return (
    <Item title={name} detail={details.join(' · ')}>
      {link && <IconButton icon="share" label={`${manage('shareLink')}: ${name}`} onPress={() => share(link.url)} />}
      <IconButton icon="delete" label={`${t('open.cancel')}: ${name}`} onPress={cancel} />
    </Item>
  );
}
