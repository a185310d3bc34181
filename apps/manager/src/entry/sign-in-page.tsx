import { failedWith } from '@guestlist/client';
import { useClient, useEndpoint, useSession, useTexts } from '@guestlist/client/react';
import { serverInfo } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Anchor, Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { FrontPage } from '../kit/page';
import { Problem } from '../kit/states';

const asksForCode = (error: unknown): boolean => failedWith(error, 401) && error.code === 'code_required';

export function SignInForm({ login = '' }: { login?: string }): ReactElement {
  const t = useTexts(shellTexts);
  const client = useClient();
  const form = useForm({ initialValues: { login, password: '', code: '' } });
  const why = useTexts(errors);
  const [needsCode, setNeedsCode] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => client.signIn(form.values.login, form.values.password, form.values.code),
    onError: (refusal) => asksForCode(refusal) && setNeedsCode(true),
    networkMode: 'always',
  });
  return (
    <form onSubmit={form.onSubmit(() => mutate())}>
      <Stack>
        <TextInput
          label={t('login')}
          required
          withAsterisk={false}
          autoFocus={login === ''}
          autoComplete="username"
          autoCapitalize="none"
          {...form.getInputProps('login')}
        />
        <TextInput
          label={t('password')}
          required
          withAsterisk={false}
          type="password"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
        {needsCode && (
          <TextInput
            label={t('code')}
            description={why('code_required')}
            autoFocus
            autoComplete="one-time-code"
            autoCapitalize="none"
            {...form.getInputProps('code')}
          />
        )}
        {!asksForCode(error) && <Problem message={failedWith(error, 0) ? t('signInUnavailable') : error?.message} />}
        <Button type="submit" loading={isPending}>
          {t('signIn')}
        </Button>
      </Stack>
    </form>
  );
}

export function SignInPage(): ReactElement {
  const t = useTexts(shellTexts);
  const server = useEndpoint(serverInfo, {}).data;
  const { revoked } = useSession();
  const hint = revoked ? t('revoked') : server?.hasAdministrator === false && t('noAdministrator');
  return (
    <FrontPage title={t('signIn')} hint={hint}>
      <SignInForm />
      <Text size="sm" c="dimmed" ta="center" mt="lg">
        {t('forgotten')}{' '}
        {server?.openSignup && (
          <Anchor component={Link} href="/join" inherit underline="always">
            {t('createAccount')}
          </Anchor>
        )}
      </Text>
    </FrontPage>
  );
}
