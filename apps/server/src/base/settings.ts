import { emailIn } from '@guestlist/domain';
import { venueLinkParts } from '@guestlist/domain';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { OperatorError } from './operator-error';

const wholeNumber = v.pipe(v.string(), v.digits('must be a whole number'), v.transform(Number));
const atLeastOne = v.pipe(wholeNumber, v.minValue(1, 'must be at least 1'));
const yesOrNo = v.pipe(
  v.picklist(['true', 'false'], 'must be true or false'),
  v.transform((value) => value === 'true'),
);
const webAddress = v.pipe(
  v.string(),
  v.regex(/^https?:\/\/[^/\s?#]+\/?$/, 'must be an address with no path, such as https://guests.example.com'),
  v.transform((url) => url.replace(/\/$/, '')),
);

const apiAddress = v.pipe(
  v.string(),
  v.regex(/^https?:\/\/[^\s?#]+$/, 'must be an address, such as https://graph.facebook.com/v26.0'),
  v.transform((url) => url.replace(/\/$/, '')),
);
const venueLink = v.pipe(
  v.string(),
  v.check((url) => venueLinkParts(url) !== undefined, 'must be the whole link that "Take to the venue" gives'),
);
const word = v.optional(v.pipe(v.string(), v.trim(), v.regex(/^[!-~]+$/, 'must have no spaces or accents')));
const iosApp = v.pipe(v.string(), v.regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id'));
const androidApp = v.pipe(
  v.string(),
  v.regex(
    /^[\w.]+(,[\dA-F]{2}(:[\dA-F]{2}){31})+$/,
    "must be the package, a comma and its certificate's SHA-256 fingerprint",
  ),
);

/** All or none: with only some, a producer would get a rehearsal while expecting real messages. */
const whatsAppAccount = {
  WHATSAPP_TOKEN: word,
  WHATSAPP_PHONE_NUMBER_ID: word,
  WHATSAPP_APP_SECRET: v.optional(v.string()),
  WHATSAPP_VERIFY_TOKEN: v.optional(v.string()),
  WHATSAPP_TEMPLATE: word,
};

const mailAccount = {
  SMTP_URL: v.optional(
    v.pipe(
      v.string(),
      v.trim(),
      v.check((url) => /^smtps?:\/\/[^/]/.test(url) && URL.canParse(url), 'must be like smtp://user:password@host:587'),
    ),
  ),
  MAIL_FROM: v.optional(
    v.pipe(
      v.string(),
      v.check((from) => emailIn(from) !== undefined, 'must hold an address, such as invitations@example.com'),
    ),
  ),
};

const settingsSchema = v.object({
  PORT: v.optional(v.pipe(wholeNumber, v.maxValue(65_535, 'must be at most 65535')), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string(), () => envPaths('guestlist', { suffix: '' }).data),
  DATABASE_URL: v.optional(v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'))),
  PUBLIC_URL: v.optional(webAddress),
  TRUST_PROXY: v.optional(wholeNumber, '0'),
  OPEN_SIGNUP: v.optional(yesOrNo, 'false'),
  REQUESTS_PER_MINUTE: v.optional(atLeastOne, '3000'),
  RSVP_INBOUND_SECRET: v.optional(v.string()),
  ...mailAccount,
  MAIL_MESSAGES_PER_SECOND: v.optional(atLeastOne, '50'),
  MAIL_DAILY_LIMIT: v.optional(atLeastOne),
  ...whatsAppAccount,
  WHATSAPP_TEMPLATE_REMINDER: word,
  WHATSAPP_TEMPLATE_DAY_BEFORE: word,
  WHATSAPP_API_URL: v.optional(apiAddress, 'https://graph.facebook.com/v26.0'),
  WHATSAPP_DAILY_LIMIT: v.optional(atLeastOne, '250'),
  WHATSAPP_MESSAGES_PER_SECOND: v.optional(atLeastOne, '20'),
  VENUE_LINK: v.optional(venueLink),
  IOS_APP_ID: v.optional(iosApp),
  ANDROID_APP_ID: v.optional(androidApp),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'), 'warn'),
});

export type Settings = v.InferOutput<typeof settingsSchema> & {
  /** The names of those that the environment gave, which the administrator cannot change on screen. */
  fromEnvironment: string[];
  /** Started with `--lan`. */
  lan?: boolean;
  /** While phones are let in. Staff at the venue reach it and guests at home cannot, so no invitation links to it. */
  lanUrl?: string;
};

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  for (const needed of [whatsAppAccount, mailAccount].map((account) => Object.keys(account))) {
    const missing = needed.filter((name) => !given[name]);
    if (missing.length > 0 && missing.length < needed.length) {
      throw new OperatorError(`${missing.join(', ')} must be set too, or else none of ${needed.join(', ')}.`);
    }
  }
  const parsed = v.safeParse(settingsSchema, given, { abortPipeEarly: true });
  const fromEnvironment = Object.keys(settingsSchema.entries).filter((name) => name in given);
  if (parsed.success) return { ...parsed.output, fromEnvironment };
  throw new OperatorError(parsed.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
}
