import { useClient, useDraft, useEndpointAction, useLanguage, useSession, useTexts } from '@guestlist/client/react';
import { changeName, changePassword, languages, limits, signOutOthers, type User } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { safetyTexts } from '@guestlist/messages/account-safety';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chips } from '../kit/chips';
import { Field, Form } from '../kit/form';
import { PageHeader, Section } from '../kit/page';
import { Problem } from '../kit/states';
import { toast } from '../kit/toast';
import { HomeFrame } from '../shell/home-frame';
import { chooseLanguage } from '../shell/language-choice';
import { Administration } from './administration';
import { NewPasswordField } from './new-password-field';
import { SecondFactor } from './second-factor';
import { SessionList } from './session-list';
import { SignInLog } from './sign-in-log';

export function AccountPage(): ReactNode {
  const t = useTexts(accountTexts);
  const word = useTexts(vocabulary);
  const safety = useTexts(safetyTexts);
  const language = useLanguage();
  const { user } = useSession();
  const signOut = useEndpointAction(signOutOthers);
  if (!user) return null;
  const { login, displayName: name } = user;
  const hasAccount = user.kind === 'account';
  return (
    <HomeFrame>
      <PageHeader title={t('title')} hint={hasAccount ? t('signedInAs', { login }) : t('joinedAs', { name })} />
      {hasAccount && (
        <Section title={word('property.name')} hint={t('nameHelp')}>
          <Stack align="start" maw="44rem">
            <NameForm user={user} />
          </Stack>
        </Section>
      )}
      <Section title={t('language')} hint={t('languageHelp')}>
        <Stack align="start" maw="44rem">
          <Chips
            label={t('language')}
            value={language}
            options={languages}
            describe={(each) => word(`language.${each}`)}
            onChange={chooseLanguage}
          />
        </Stack>
      </Section>
      {hasAccount && (
        <>
          <Section title={t('password')} hint={t('passwordHelp')}>
            <Stack align="start" maw="44rem">
              <PasswordForm user={user} />
            </Stack>
          </Section>
          <Section title={safety('factor.title')} hint={safety('factor.help')}>
            <SecondFactor />
          </Section>
          <Section title={t('devices')} hint={t('devicesHelp')}>
            <Stack align="start" maw="44rem">
              <SessionList />
              <Button
                variant="default"
                onClick={() =>
                  signOut.mutate({}, { onSuccess: ({ ended }) => toast(t('signedOut', { count: ended })) })
                }
              >
                {t('signOutOthers')}
              </Button>
              <Problem message={signOut.error?.message} />
            </Stack>
          </Section>
          <SignInLog whose="own" />
        </>
      )}
      {user.administrator && <Administration selfId={user.id} />}
    </HomeFrame>
  );
}

function NameForm({ user }: { user: User }): ReactElement {
  const t = useTexts(accountTexts);
  const { session } = useClient();
  const draft = useDraft('own-name', { displayName: user.displayName });
  const { displayName } = draft.values;
  const rename = useEndpointAction(changeName);
  function onSuccess(): void {
    toast(t('nameSaved'));
    // The name comes with the tokens. If this renewal fails, the next one brings it.
    session.renew(user.id, session.tokenOf(user.id)).then(draft.discard, draft.discard);
  }
  return (
    <Form onSubmit={() => rename.mutate({ body: { displayName } }, { onSuccess })}>
      <Field
        label={t('name')}
        autoComplete="name"
        maxLength={limits.nameLength}
        error={rename.error?.code === 'invalid' ? t('nameNeeded') : rename.error?.message}
        value={displayName}
        onChange={(typed) => draft.set({ displayName: typed })}
      />
      <Button variant="default" type="submit">
        {t('saveName')}
      </Button>
    </Form>
  );
}

function PasswordForm({ user }: { user: User }): ReactElement {
  const t = useTexts(accountTexts);
  const blank = { currentPassword: '', password: '' };
  const [body, setBody] = useState(blank);
  const { mutate, error, isPending } = useEndpointAction(changePassword);
  const currentProblem = error?.code === 'invalid' ? t('currentNeeded') : error?.message;
  function onSuccess(): void {
    setBody(blank);
    toast(t('changed'));
  }
  return (
    <Form onSubmit={() => isPending || mutate({ body }, { onSuccess })}>
      {/* Tells a password manager whose password this is. */}
      <input hidden readOnly autoComplete="username" value={user.login} />
      <Field
        type="password"
        autoComplete="current-password"
        label={t('current')}
        error={error?.body.field === 'currentPassword' ? currentProblem : undefined}
        value={body.currentPassword}
        onChange={(currentPassword) => setBody({ ...body, currentPassword })}
      />
      <NewPasswordField value={body.password} refusal={error} onChange={(password) => setBody({ ...body, password })} />
      <Problem message={error?.body.field ? undefined : error?.message} />
      <Button variant="default" type="submit">
        {t('change')}
      </Button>
    </Form>
  );
}
