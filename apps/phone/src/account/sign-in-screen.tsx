import { failedWith } from '@guestlist/client';
import { useClient, useSession, useTexts } from '@guestlist/client/react';
import { signIn } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Banner, Button, Field, hideToast, toast } from '../kit';
import { canChooseServer } from '../platform/device';
import { clientFor, remember } from '../shell/connection';
import { startAt } from '../shell/start-at';
import { serverUrlIn } from './addresses';
import { ContinueButton } from './continue-button';
import { mayLeave } from './may-leave';
import { Welcome } from './welcome';

const formSchema = v.object({
  ...signIn.body.entries,
  server: v.pipe(v.string(), v.nonEmpty(), v.transform(serverUrlIn), v.string()),
});

export function SignInScreen(): ReactElement {
  const t = useTexts(phoneAccount);
  const common = useTexts(phoneCommon);
  const why = useTexts(errors);
  const client = useClient();
  const { user, revoked } = useSession();
  /** What the server said of the code. Until it has, the account may need none. */
  const [aboutCode, setAboutCode] = useState<string>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { server: client.serverUrl, login: user?.login ?? '', password: '', code: '' },
  });

  const submit: () => Promise<void> = handleSubmit(async ({ server, login, password, code }) => {
    hideToast();
    if (login !== user?.login && !(await mayLeave(client))) return;
    try {
      await (await clientFor(server)).signIn(login, password, code);
      remember({ doorLink: undefined });
      startAt('/events');
    } catch (error) {
      if (failedWith(error, 401, 429) && error.body.field === 'code') {
        setAboutCode(error.message);
        if (code) setError('code', { type: error.code }, { shouldFocus: true });
        return;
      }
      const text = failedWith(error, 0, 502, 503) ? t('unavailable') : (error as Error).message;
      toast({ text, failed: true, action: { label: common('retry'), run: submit } });
    }
  });

  return (
    <Welcome detail={t('tagline')}>
      {revoked && <Banner text={t('revoked')} />}
      {canChooseServer && (
        <Field
          control={control}
          name="server"
          label={t('server')}
          invalid={t('badServer')}
          hint={t('serverHint')}
          inputMode="url"
          autoCapitalize="none"
        />
      )}
      <Field
        control={control}
        name="login"
        label={t('login')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <Field
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {aboutCode && (
        <Field
          control={control}
          name="code"
          label={t('code')}
          hint={why('code_required')}
          invalid={aboutCode}
          autoFocus
          autoCapitalize="none"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
      )}
      <Button kind="main" label={t('signIn')} busy={formState.isSubmitting} onPress={submit} />
      <Button label={t('joinByLink')} onPress={() => router.push('/join')} />
      <ContinueButton />
    </Welcome>
  );
}
