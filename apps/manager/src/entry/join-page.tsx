import { ApiError, failedWith } from '@guestlist/client';
import { useClient, useEndpointAction, useSession, useTexts } from '@guestlist/client/react';
import { acceptInvitation, createAccount, describeLink, limits, MIN_PASSWORD_LENGTH } from '@guestlist/domain';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Stack, TextInput } from '@mantine/core';
import { hasLength, isNotEmpty, useForm } from '@mantine/form';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'wouter';
import { FrontPage } from '../kit/page';
import { Loading, Problem } from '../kit/states';
import { withLinkSecret } from '../links/with-link-secret';
import { SignInForm } from './sign-in-page';

interface Joining {
  /** Missing where sign-up is open. */
  secret: string | undefined;
  onJoined: () => void;
}

function NewAccountForm({ secret, onJoined }: Joining): ReactElement {
  const t = useTexts(shellTexts);
  const client = useClient();
  const [problem, setProblem] = useState<string>();
  const passwordRule = t('passwordRule', { count: MIN_PASSWORD_LENGTH });
  const form = useForm({
    initialValues: { displayName: '', login: '', password: '' },
    validate: {
      displayName: isNotEmpty(t('required')),
      login: isNotEmpty(t('required')),
      password: hasLength({ min: MIN_PASSWORD_LENGTH }, passwordRule),
    },
  });
  const { mutateAsync, isPending } = useEndpointAction(createAccount);

  async function create(account: typeof form.values): Promise<void> {
    setProblem(undefined);
    try {
      await client.session.begin(await mutateAsync({ body: { ...account, invite: secret } }));
      onJoined();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { field = '' } = error.body;
      if (field in account) form.setFieldError(field, error.message);
      else setProblem(error.message);
    }
  }

  return (
    <form onSubmit={form.onSubmit(create)}>
      <Stack>
        <TextInput
          label={t('yourName')}
          autoComplete="name"
          maxLength={limits.nameLength}
          {...form.getInputProps('displayName')}
        />
        <TextInput
          label={t('login')}
          description={t('loginHint')}
          autoComplete="username"
          autoCapitalize="none"
          {...form.getInputProps('login')}
        />
        <TextInput
          label={t('password')}
          description={passwordRule}
          type="password"
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
        <Problem message={problem} />
        <Button type="submit" loading={isPending}>
          {t('createAccount')}
        </Button>
      </Stack>
    </form>
  );
}

function OwnAccount({ secret = '', onJoined }: Joining): ReactElement {
  const t = useTexts(shellTexts);
  const { user, expired } = useSession();
  const { mutate, isPending, error } = useEndpointAction(acceptInvitation);
  const problem = error?.message;
  const hasEnded = failedWith(error, 401);
  if (user?.kind !== 'account' || expired) {
    return (
      <Stack>
        {hasEnded && <Problem message={problem} />}
        <SignInForm login={user?.login} />
      </Stack>
    );
  }
  return (
    <Stack>
      <Problem message={hasEnded ? undefined : problem} />
      <Button loading={isPending} onClick={() => mutate({ body: { secret } }, { onSuccess: onJoined })}>
        {t('acceptAs', { name: user?.displayName })}
      </Button>
    </Stack>
  );
}

/** Where the administrator's link and invitations lead. */
export const JoinPage = withLinkSecret(Join);

function Join({ secret }: Pick<Joining, 'secret'>): ReactElement {
  const t = useTexts(shellTexts);
  const word = useTexts(vocabulary);
  const [, navigate] = useLocation();
  const hasAccount = useSession().user?.kind === 'account';
  const [usesOwnAccount, setUsesOwnAccount] = useState(hasAccount);
  const client = useClient();
  // Read once: after it is used the link is spent, and asking again would flash an error on the way out.
  const { data: link, error } = useQuery({
    queryKey: [describeLink.path, secret],
    queryFn: secret === undefined ? skipToken : () => client.call(describeLink, { body: { secret } }),
    staleTime: 'static',
    retry: false,
  });

  function onJoined(): void {
    if (link?.role === 'receptionist') location.replace('/app/');
    else navigate(link?.eventId ? `/events/${link.eventId}` : '/', { replace: true });
  }

  if (error) {
    return (
      <FrontPage title={t('createAccount')}>
        <Problem message={error.message} />
        <Button component={Link} href="/" variant="default" fullWidth>
          {t('signIn')}
        </Button>
      </FrontPage>
    );
  }
  if (secret !== undefined && !link) return <Loading />;
  const role = word(link?.role === 'producer' ? 'role.producer' : 'role.receptionist');
  const hint = link?.kind === 'setup' ? t('setupHint') : link?.eventName && t('invitedAs', { role });
  const mayUseOwnAccount = link?.kind === 'invite';
  const Form = mayUseOwnAccount && usesOwnAccount ? OwnAccount : NewAccountForm;
  return (
    <FrontPage title={link?.eventName ?? t('welcome')} hint={hint}>
      <Form secret={secret} onJoined={onJoined} />
      {mayUseOwnAccount && (
        <Button variant="subtle" fullWidth mt="md" onClick={() => setUsesOwnAccount(!usesOwnAccount)}>
          {t(usesOwnAccount ? 'newAccount' : 'haveAccount')}
        </Button>
      )}
    </FrontPage>
  );
}
