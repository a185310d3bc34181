import { useClient, useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { downloadBackup, inviteToServer, listAccounts, makeResetLink, type Account } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { Button, Modal, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import { Field } from '../kit/form';
import { Awaiting, Help, Line, Lines } from '../kit/lines';
import { PageHeader, Section } from '../kit/page';
import { Problem } from '../kit/states';
import { LinkField } from '../links/link-field';

const BACKUP_TIMEOUT_MS = 10 * 60_000;

export function Administration({ selfId }: { selfId: string }): ReactElement {
  const t = useTexts(accountTexts);
  const invite = useEndpointAction(inviteToServer);
  const client = useClient();
  const [today] = useState(() => new Date().toISOString().slice(0, 10));
  return (
    <>
      <PageHeader title={t('admin.title')} />
      <Section title={t('admin.invite')} hint={t('admin.inviteHelp')}>
        <Stack align="start" maw="44rem">
          <Button variant="default" onClick={() => invite.mutate({})}>
            {t('admin.makeInvitation')}
          </Button>
          <Problem message={invite.error?.message} />
          {invite.data && <LinkField label={t('admin.invitation')} link={invite.data} />}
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

function Accounts({ selfId }: { selfId: string }): ReactElement {
  const t = useTexts(accountTexts);
  const [q, setQ] = useState('');
  const query = useEndpoint(listAccounts, { query: { q } });
  const reset = useEndpointAction(makeResetLink);
  const { accounts, more } = query.data ?? {};

  const lineOf = ({ id, login, displayName: name, administrator }: Account): ReactElement => (
    <Line key={id} name={name} details={[login, administrator && t('admin.administrator')]}>
      {id !== selfId && (
        <Button
          variant="subtle"
          size="compact-sm"
          aria-label={t('admin.resetOf', { name })}
          onClick={() => reset.mutate({ body: { login } })}
        >
          {t('admin.reset')}
        </Button>
      )}
    </Line>
  );

  return (
    <>
      <Field
        type="search"
        aria-label={t('admin.find')}
        placeholder={t('admin.find')}
        maxLength={254}
        value={q}
        onChange={setQ}
      />
      <Problem message={reset.error?.message} />
      {accounts ? <Lines>{accounts.map(lineOf)}</Lines> : <Awaiting query={query} />}
      {reset.data && (
        <Modal opened size="lg" title={t('admin.reset')} onClose={reset.reset}>
          <Stack>
            <LinkField
              label={t('admin.resetLink', {
                name: accounts?.find(({ login }) => login === reset.variables.body.login)?.displayName,
              })}
              link={reset.data}
              isMain
            />
            <Help>{t('admin.resetHelp')}</Help>
          </Stack>
        </Modal>
      )}
      {accounts?.length === 0 && <Help>{t('admin.none')}</Help>}
      {more && <Help>{t('admin.more')}</Help>}
    </>
  );
}
