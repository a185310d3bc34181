import type { MailAccount } from '@guestlist/domain';
import type { Database } from '../../base/database/database';
import type { Settings } from '../../base/settings';
import type { LocalNetwork } from './local-network';
import { readSaved, writeSaved, type Saved } from './saved-settings';

/** RFC 8314's port for mail that is encrypted from the first byte. The others upgrade with STARTTLS. */
export const IMPLICIT_TLS_PORT = 465;

function smtpUrlOf({ host, port, user, password = '' }: MailAccount): string {
  const login = user && `${encodeURIComponent(user)}:${encodeURIComponent(password)}@`;
  return `${port === IMPLICIT_TLS_PORT ? 'smtps' : 'smtp'}://${login}${host}:${port}`;
}

/** Keeps `services.settings` equal to the environment laid over what the administrator has saved. */
export class LiveSettings {
  private readonly atStart: Settings;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Pick<Database, 'db' | 'signals'>,
    private readonly settings: Settings,
    readonly network: LocalNetwork,
  ) {
    this.atStart = { ...settings };
  }

  isFixed(name: keyof Settings): boolean {
    return this.settings.fromEnvironment.includes(name);
  }

  /** The settings as they would be if just this were saved. */
  given({ publicUrl, whatsapp: account, email }: Saved): Settings {
    const whatsapp = account?.apiOrigin === new URL(this.atStart.WHATSAPP_API_URL).origin ? account : undefined;
    const chosen: Partial<Settings> = {
      PUBLIC_URL: publicUrl,
      WHATSAPP_TOKEN: whatsapp?.token,
      WHATSAPP_PHONE_NUMBER_ID: whatsapp?.phoneNumberId,
      WHATSAPP_APP_SECRET: whatsapp?.appSecret,
      WHATSAPP_VERIFY_TOKEN: whatsapp?.verifyToken,
      WHATSAPP_TEMPLATE: whatsapp?.template,
      WHATSAPP_TEMPLATE_REMINDER: whatsapp?.reminderTemplate || undefined,
      WHATSAPP_TEMPLATE_DAY_BEFORE: whatsapp?.dayBeforeTemplate || undefined,
      WHATSAPP_DAILY_LIMIT: whatsapp?.dailyLimit ?? this.atStart.WHATSAPP_DAILY_LIMIT,
      SMTP_URL: email && smtpUrlOf(email),
      MAIL_FROM: email?.from,
      MAIL_DAILY_LIMIT: email?.dailyLimit,
    };
    const free = Object.entries(chosen).filter(([name]) => !this.isFixed(name as keyof Settings));
    return { ...this.settings, ...Object.fromEntries(free) };
  }

  /** It is in force here when this resolves, and in other processes as soon as they hear. */
  async save(changes: Saved): Promise<void> {
    await writeSaved(this.database.db, changes);
    await this.follow();
    this.database.signals.send('settings');
  }

  /** Reads in turn, so that an older reading is never applied over a newer one. */
  follow(): Promise<void> {
    const apply = async (): Promise<void> => {
      const saved = await readSaved(this.database.db);
      Object.assign(this.settings, this.given(saved));
      await this.network.follow(saved.network);
    };
    const turn = this.lastTurn.then(apply, apply);
    this.lastTurn = turn;
    return turn;
  }
}
