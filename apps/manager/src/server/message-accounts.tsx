import { useClient, useTexts } from '@guestlist/client/react';
import {
  receiveWhatsAppWebhook,
  setMail,
  setWhatsApp,
  testMail,
  testWhatsApp,
  type MailAccount,
  type ServerSettings,
  type WhatsAppAccount,
} from '@guestlist/domain';
import { serverTexts } from '@guestlist/messages/server-page';
import type { ReactElement } from 'react';
import { Field } from '../kit/form';
import { Section } from '../kit/page';
import { AccountForm, type Typed } from './account-form';
import { TEST_TIMEOUT_MS } from './verdict';

/** It is a whole number, so "2.000" and "2,000" both mean two thousand. */
function dailyLimitIn(typed: Typed): number | undefined {
  const digits = typed('dailyLimit').replace(/[\s.,]/g, '');
  return digits === '' ? undefined : Number(digits);
}

function whatsAppIn(typed: Typed | null): { account: WhatsAppAccount | null } {
  return {
    account: typed && {
      phoneNumberId: typed('phoneNumberId'),
      token: typed('token'),
      appSecret: typed('appSecret'),
      verifyToken: typed('verifyToken'),
      template: typed('template'),
      reminderTemplate: typed('reminderTemplate'),
      dayBeforeTemplate: typed('dayBeforeTemplate'),
      dailyLimit: dailyLimitIn(typed),
    },
  };
}

function mailIn(typed: Typed | null): { account: MailAccount | null } {
  return {
    account: typed && {
      host: typed('host'),
      port: Number(typed('port')),
      user: typed('user'),
      password: typed('password'),
      from: typed('from'),
      dailyLimit: dailyLimitIn(typed),
    },
  };
}

export function WhatsAppSection({ whatsapp, address }: ServerSettings): ReactElement {
  const t = useTexts(serverTexts);
  const client = useClient();
  return (
    <Section title={t('whatsapp.title')} hint={t('whatsapp.help')}>
      <AccountForm
        kind="whatsapp"
        fields={[
          'phoneNumberId',
          'token',
          'appSecret',
          'verifyToken',
          'template',
          'reminderTemplate',
          'dayBeforeTemplate',
          'dailyLimit',
        ]}
        account={whatsapp}
        onSave={(typed) => client.call(setWhatsApp, { body: whatsAppIn(typed) })}
        onTest={(typed) => client.call(testWhatsApp, { body: whatsAppIn(typed), timeoutMs: TEST_TIMEOUT_MS })}
      >
        {address.url && (
          <Field readOnly label={t('whatsapp.webhook')} value={address.url + receiveWhatsAppWebhook.path} />
        )}
      </AccountForm>
    </Section>
  );
}

export function MailSection({ email }: ServerSettings): ReactElement {
  const t = useTexts(serverTexts);
  const client = useClient();
  return (
    <Section title={t('email.title')} hint={t('email.help')}>
      <AccountForm
        kind="email"
        fields={['host', 'port', 'user', 'password', 'from', 'dailyLimit']}
        account={email}
        onSave={(typed) => client.call(setMail, { body: mailIn(typed) })}
        onTest={(typed) => client.call(testMail, { body: mailIn(typed), timeoutMs: TEST_TIMEOUT_MS })}
      />
    </Section>
  );
}
