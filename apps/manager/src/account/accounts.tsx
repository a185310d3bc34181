import { useClient, useEndpoint, useEndpointAction, useServerAct, useTexts } from '@guestlist/client/react';
import { changeAccount, listAccounts, makeResetLink, type Account } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { Modal, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Field } from '../kit/form';
import { Awaiting, Help, Line, LineButton, Lines } from '../kit/lines';
import { Problem } from '../kit/states';
import { LinkField } from '../links/link-field';
import { EndingQuestion, type Ending } from './ending-question';

export function Accounts({ selfId }: { selfId: string }): ReactElement {
  const t = useTexts(accountTexts);
  const [q, setQ] = useState('');
  const query = useEndpoint(listAccounts, { query: { q } });
  const reset = useEndpointAction(makeResetLink);
  const { accounts, more } = query.data ?? {};

  const [ending, setEnding] = useState<Ending>();
  const client = useClient();
  const { act } = useServerAct();

  function enable({ id: userId, displayName: name }: Account): void {
    const setDisabled = (disabled: boolean): Promise<unknown> =>
      client.call(changeAccount, { params: { userId }, body: { disabled } });
    void act({ run: () => setDisabled(false), done: t('admin.enabled', { name }), undo: () => setDisabled(true) });
  }

  function lineOf(account: Account): ReactElement {
    const { id, login, displayName: name, administrator, disabled } = account;
    const button = (action: 'reset' | 'enable' | Ending['way'], onClick: () => void): ReactElement => (
      <LineButton label={t(`admin.${action}One`, { name })} onClick={onClick}>
        {t(`admin.${action}`)}
      </LineButton>
    );
    return (
      <Line
        key={id}
        name={name}
        details={[login, administrator && t('admin.administrator'), disabled && t('admin.disabled')]}
      >
        {id !== selfId && (
          <>
            {!disabled && button('reset', () => reset.mutate({ body: { login } }))}
            {disabled
              ? button('enable', () => enable(account))
              : button('disable', () => setEnding({ account, way: 'disable' }))}
            {button('delete', () => setEnding({ account, way: 'delete' }))}
          </>
        )}
      </Line>
    );
  }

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
      {ending && <EndingQuestion {...ending} onClose={() => setEnding(undefined)} />}
      {accounts?.length === 0 && <Help>{t('admin.none')}</Help>}
      {more && <Help>{t('admin.more')}</Help>}
    </>
  );
}
