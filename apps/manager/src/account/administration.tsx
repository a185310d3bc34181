import { useClient, useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import {
  cancelServerInvitation,
  downloadBackup,
  inviteToServer,
  listServerInvitations,
  type Link,
} from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import { PageHeader, Section } from '../kit/page';
import { Problem } from '../kit/states';
import { InvitationList } from '../links/invitation-list';
import { Accounts } from './accounts';

const BACKUP_TIMEOUT_MS = 10 * 60_000;

export function Administration({ selfId }: { selfId: string }): ReactElement {
  const t = useTexts(accountTexts);
  const invite = useEndpointAction(inviteToServer);
  const cancel = useEndpointAction(cancelServerInvitation);
  const { invitations = [] } = useEndpoint(listServerInvitations, {}).data ?? {};
  const [shown, setShown] = useState<Link>();
  const client = useClient();
  const [today] = useState(() => new Date().toISOString().slice(0, 10));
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
      <Section title={t('admin.backup')} hint={t('admin.backupHelp')}>
        <Stack align="start" maw="44rem">
          <DownloadButton
            fileName={`guestlist-${today}.backup.gz`}
            fetchFile={() => client.call(downloadBackup, { timeoutMs: BACKUP_TIMEOUT_MS })}
          >
            {t('admin.download')}
          </DownloadButton>
        </Stack>
      </Section>
      <Section title={t('admin.accounts')} hint={t('admin.accountsHelp')}>
        <Stack align="start" maw="44rem">
          <Accounts selfId={selfId} />
        </Stack>
      </Section>
    </>
  );
}
