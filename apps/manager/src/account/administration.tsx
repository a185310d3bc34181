import { useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { cancelServerInvitation, inviteToServer, listServerInvitations, type Link } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { PageHeader, Section } from '../kit/page';
import { Problem } from '../kit/states';
import { InvitationList } from '../links/invitation-list';
import { Accounts } from './accounts';
import { SignInLog } from './sign-in-log';

export function Administration({ selfId }: { selfId: string }): ReactElement {
  const t = useTexts(accountTexts);
  const invite = useEndpointAction(inviteToServer);
  const cancel = useEndpointAction(cancelServerInvitation);
  const { invitations = [] } = useEndpoint(listServerInvitations, {}).data ?? {};
  const [shown, setShown] = useState<Link>();
  return (
    <>
      <PageHeader title={t('admin.title')} />
      <Section title={t('admin.invite')} hint={t('admin.inviteHelp')}>
        <Stack align="start" maw="44rem">
          <Button variant="default" onClick={() => invite.mutate({}, { onSuccess: setShown })}>
            {t('admin.makeInvitation')}
          </Button>
          <Problem message={invite.error?.message} />
          <InvitationList
            invitations={invitations}
            shown={shown}
            onShow={setShown}
            onCancel={(invitationId) => cancel.mutateAsync({ params: { invitationId } })}
          />
        </Stack>
      </Section>
      <Section title={t('admin.accounts')} hint={t('admin.accountsHelp')}>
        <Stack align="start" maw="44rem">
          <Accounts selfId={selfId} />
        </Stack>
      </Section>
      <SignInLog whose="all" />
    </>
  );
}
