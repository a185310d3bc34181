import { unescape } from 'node:querystring';
import type { SendProblem } from '@guestlist/domain';
import type { Settings } from '../../base/settings';
import { administrationFailure } from '../../core/server/administration-failure';
import { withoutSecret, type Finding } from './findings';

interface Provider {
  verify(): Promise<{ problem: SendProblem; detail?: string } | undefined>;
  close?(): void;
}
export type ProvidersFor = (settings: Settings) => { whatsapp: Provider; email?: Provider };

export async function tryWhatsApp(settings: Settings, providersFor: ProvidersFor): Promise<Finding> {
  if (!settings.WHATSAPP_TOKEN) throw administrationFailure(409, 'nothing_to_test');
  const fault = await providersFor(settings).whatsapp.verify();
  if (!fault) return { finding: settings.PUBLIC_URL?.startsWith('https:') ? 'whatsapp_works' : 'whatsapp_no_replies' };
  const detail = withoutSecret(fault.detail, settings.WHATSAPP_TOKEN);
  if (fault.problem === 'credentials') return { finding: 'whatsapp_token', detail };
  return { finding: fault.problem === 'busy' ? 'whatsapp_silent' : 'whatsapp_refused', detail };
}

export async function tryMail(settings: Settings, providersFor: ProvidersFor): Promise<Finding> {
  const { email } = providersFor(settings);
  if (!email || !settings.SMTP_URL) throw administrationFailure(409, 'nothing_to_test');
  const fault = await email.verify().finally(() => email.close?.());
  if (!fault) return { finding: 'email_works' };
  const detail = withoutSecret(fault.detail, unescape(new URL(settings.SMTP_URL).password));
  if (fault.problem === 'credentials') return { finding: 'email_login', detail };
  return { finding: fault.problem === 'busy' ? 'email_silent' : 'email_refused', detail };
}
