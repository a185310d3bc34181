import { unescape } from 'node:querystring';
import { emailIn, type MailAccount, type ServerSettings, type WhatsAppAccount } from '@guestlist/domain';
import type { Settings } from '../../base/settings';
import { administrationFailure } from '../../core/server/administration-failure';
import { IMPLICIT_TLS_PORT } from '../../core/server/live-settings';
import type { Saved } from '../../core/server/saved-settings';

const SUBMISSION_PORT = 587;

/** Fills in the secrets that were not typed again from those in use. */
export function wholeWhatsApp(typed: WhatsAppAccount, settings: Settings): Saved['whatsapp'] {
  const secrets = {
    token: typed.token || settings.WHATSAPP_TOKEN,
    appSecret: typed.appSecret || settings.WHATSAPP_APP_SECRET,
    verifyToken: typed.verifyToken || settings.WHATSAPP_VERIFY_TOKEN,
  };
  const [missing] = Object.entries(secrets).find(([, secret]) => !secret) ?? [];
  if (missing) throw administrationFailure(400, 'secret_needed', `account.${missing}`);
  return { ...typed, ...secrets, apiOrigin: new URL(settings.WHATSAPP_API_URL).origin };
}

/** The saved password goes only where it was typed for. Otherwise naming another host would be a way to read it. */
export function wholeMail(typed: MailAccount, saved: MailAccount | undefined): MailAccount {
  if (!emailIn(typed.from)) throw administrationFailure(400, 'not_a_sender', 'account.from');
  if (typed.password && !typed.user) throw administrationFailure(400, 'user_needed', 'account.user');
  if (typed.password || !typed.user) return typed;
  if (!saved?.password) throw administrationFailure(400, 'secret_needed', 'account.password');
  const isSamePlace = saved.host === typed.host && saved.port === typed.port && saved.user === typed.user;
  if (!isSamePlace) throw administrationFailure(400, 'secret_needed_again', 'account.password');
  return { ...typed, password: saved.password };
}

function fixedAmong(parts: Record<string, keyof Settings>, { fromEnvironment }: Settings): string[] {
  return Object.entries(parts).flatMap(([part, name]) => (fromEnvironment.includes(name) ? part : []));
}

export function shownWhatsApp(settings: Settings): ServerSettings['whatsapp'] {
  return {
    fixed: settings.fromEnvironment.includes('WHATSAPP_TOKEN'),
    fixedParts: fixedAmong(
      {
        reminderTemplate: 'WHATSAPP_TEMPLATE_REMINDER',
        dayBeforeTemplate: 'WHATSAPP_TEMPLATE_DAY_BEFORE',
        dailyLimit: 'WHATSAPP_DAILY_LIMIT',
      },
      settings,
    ),
    isSet: settings.WHATSAPP_TOKEN !== undefined,
    values: {
      phoneNumberId: settings.WHATSAPP_PHONE_NUMBER_ID,
      template: settings.WHATSAPP_TEMPLATE,
      reminderTemplate: settings.WHATSAPP_TEMPLATE_REMINDER,
      dayBeforeTemplate: settings.WHATSAPP_TEMPLATE_DAY_BEFORE,
      dailyLimit: settings.WHATSAPP_DAILY_LIMIT,
    },
  };
}

export function shownMail(settings: Settings): ServerSettings['email'] {
  const url = settings.SMTP_URL === undefined ? undefined : new URL(settings.SMTP_URL);
  return {
    fixed: settings.fromEnvironment.includes('SMTP_URL'),
    fixedParts: fixedAmong({ dailyLimit: 'MAIL_DAILY_LIMIT' }, settings),
    isSet: url !== undefined,
    values: {
      host: url?.hostname,
      port: Number(url?.port) || (url?.protocol === 'smtps:' ? IMPLICIT_TLS_PORT : SUBMISSION_PORT),
      user: unescape(url?.username ?? ''),
      from: settings.MAIL_FROM,
      dailyLimit: settings.MAIL_DAILY_LIMIT,
    },
  };
}
