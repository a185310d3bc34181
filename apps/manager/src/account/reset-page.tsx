import { failedWith } from '@guestlist/client';
import { useClient, useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { describeLink, resetPassword, type SessionGrant } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import { errors } from '@guestlist/messages/errors';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Form } from '../kit/form';
import { Awaiting } from '../kit/lines';
import { FrontPage } from '../kit/page';
import { Problem } from '../kit/states';
import { withLinkSecret } from '../links/with-link-secret';
import { NewPasswordField } from './new-password-field';

const HOME = '/manager/';

/** At /manager/reset#secret, signed in or not. */
export const ResetPage = withLinkSecret(Reset);

function Reset({ secret = '' }: { secret: string | undefined }): ReactElement {
  const t = useTexts(accountTexts);
  const error = useTexts(errors);
  const { session } = useClient();
  const [password, setPassword] = useState('');
  const reset = useEndpointAction(resetPassword);
  const link = useEndpoint(describeLink, { body: { secret } }, { enabled: reset.isIdle });
  const isDead = failedWith(link.error, 400, 404) || (link.data && link.data.kind !== 'reset');
  const onSuccess = (grant: SessionGrant): void => void session.begin(grant).then(() => location.replace(HOME));

  const form = (
    <Form onSubmit={() => reset.isPending || reset.mutate({ body: { secret, password } }, { onSuccess })}>
      <NewPasswordField value={password} refusal={reset.error} onChange={setPassword} />
      <Problem message={reset.error?.body.field ? undefined : reset.error?.message} />
      <Button type="submit">{t('reset.submit')}</Button>
    </Form>
  );
  const dead = (
    <>
      <Problem message={error('link_invalid')} />
      <Button variant="default" onClick={() => location.replace(HOME)}>
        {t('reset.toSignIn')}
      </Button>
    </>
  );
  return (
    <FrontPage title={t('reset.title')} hint={t('reset.help')}>
      {isDead ? dead : link.data || !reset.isIdle ? form : <Awaiting query={link} />}
    </FrontPage>
  );
}
