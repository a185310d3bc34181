import { emailIn } from '@guestlist/domain';
import { createTransport } from 'nodemailer';
import type { NodemailerError } from 'nodemailer/lib/errors';
import type { Settings } from '../../../base/settings';
import { composeMail } from '../mail/compose-mail';
import { SEND_TIMEOUT_MS, type RsvpProvider } from './provider';
import { smtpReport } from './smtp-errors';

/** Some mail services allow no more for one account. */
const CONNECTIONS = 3;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function smtpProvider(settings: Settings): RsvpProvider | undefined {
  const { SMTP_URL: url, MAIL_MESSAGES_PER_SECOND: perSecond, MAIL_DAILY_LIMIT: perDay } = settings;
  const from = emailIn(settings.MAIL_FROM ?? '');
  if (!url || !from) return undefined;
  const { password, hostname, searchParams } = new URL(url);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: CONNECTIONS,
    // The library would send again after a broken connection, when the first may have arrived.
    maxRequeues: 0,
    // A password crosses no network in the clear, unless the address itself says so.
    requireTLS: searchParams.has('requireTLS')
      ? searchParams.get('requireTLS') !== 'false'
      : password !== '' && !THIS_MACHINE.includes(hostname),
    connectionTimeout: SEND_TIMEOUT_MS / 2,
    greetingTimeout: SEND_TIMEOUT_MS / 2,
    socketTimeout: SEND_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    channel: 'email',
    pace: { perSecond, perDay, atOnce: CONNECTIONS },
    async send(letter) {
      try {
        await transport.sendMail(composeMail(letter, from));
        return { status: 'sent' };
      } catch (error) {
        return smtpReport(error as NodemailerError);
      }
    },
    async verify() {
      const report = await transport.verify().then(() => undefined, smtpReport);
      if (!report) return undefined;
      const { status, problem, errorCode, detail } = report;
      return { problem: status === 'unknown' ? 'busy' : problem, errorCode, detail };
    },
    close: () => transport.close(),
  };
}
