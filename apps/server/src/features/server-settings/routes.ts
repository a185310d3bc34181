import {
  answerProbe,
  readServerSettings,
  setMail,
  setPublicAddress,
  setWhatsApp,
  testMail,
  testPublicAddress,
  testWhatsApp,
  type MailAccount,
  type WhatsAppAccount,
} from '@guestlist/domain';
import { repeatChore } from '../../base/long-work';
import type { Settings } from '../../base/settings';
import type { Router } from '../../core/router';
import { administrationFailure } from '../../core/server/administration-failure';
import type { LiveSettings } from '../../core/server/live-settings';
import { readSaved, type Saved } from '../../core/server/saved-settings';
import type { Services } from '../../core/services';
import { shownMail, shownWhatsApp, wholeMail, wholeWhatsApp } from './accounts';
import { resultOf } from './findings';
import { networkRoutes } from './network-routes';
import { originIn, tryAddress } from './public-address';
import { tryMail, tryWhatsApp, type ProvidersFor } from './try-accounts';

/** A signal may be lost, and a laptop joins another network without one. */
const LOOK_EVERY_MS = 10_000;

export function serverSettingsRoutes(
  router: Router,
  services: Services,
  liveSettings: LiveSettings,
  providersFor: ProvidersFor,
): void {
  const { db, settings, signals } = services;
  const follow = repeatChore(router.app, 'reading the settings', LOOK_EVERY_MS, () => liveSettings.follow());
  const stopListening = signals.listen((signal) => {
    if (signal === 'settings' || signal === 'missed') follow();
  });
  router.app.addHook('preClose', async () => {
    stopListening();
  });
  networkRoutes(router, services, liveSettings);

  function refuseIfFixed(name: keyof Settings): void {
    if (liveSettings.isFixed(name)) throw administrationFailure(409, 'setting_fixed');
  }

  function whatsAppChange(account: WhatsAppAccount | null): Saved {
    refuseIfFixed('WHATSAPP_TOKEN');
    return { whatsapp: account ? wholeWhatsApp(account, settings) : undefined };
  }

  async function mailChange(account: MailAccount | null): Promise<Saved> {
    refuseIfFixed('SMTP_URL');
    return { email: account ? wholeMail(account, (await readSaved(db)).email) : undefined };
  }

  router.serve(readServerSettings, async () => {
    // Another process may have just saved them.
    await liveSettings.follow();
    const address = { fixed: liveSettings.isFixed('PUBLIC_URL'), url: settings.PUBLIC_URL };
    return { address, whatsapp: shownWhatsApp(settings), email: shownMail(settings) };
  });

  router.serve(setPublicAddress, ({ body: { url } }) => {
    refuseIfFixed('PUBLIC_URL');
    return liveSettings.save({ publicUrl: url ? originIn(url) : undefined });
  });
  router.serve(testPublicAddress, async ({ body, language }) =>
    resultOf(await tryAddress(db, originIn(body.url)), language),
  );
  router.serve(answerProbe, async () => ({ mark: (await readSaved(db)).probeMark }));

  router.serve(setWhatsApp, ({ body }) => liveSettings.save(whatsAppChange(body.account)));
  router.serve(testWhatsApp, async ({ body: { account }, language }) => {
    const tried = account
      ? liveSettings.given({ publicUrl: settings.PUBLIC_URL, ...whatsAppChange(account) })
      : settings;
    return resultOf(await tryWhatsApp(tried, providersFor), language);
  });

  router.serve(setMail, async ({ body }) => liveSettings.save(await mailChange(body.account)));
  router.serve(testMail, async ({ body: { account }, language }) => {
    const tried = account ? liveSettings.given(await mailChange(account)) : settings;
    return resultOf(await tryMail(tried, providersFor), language);
  });
}
