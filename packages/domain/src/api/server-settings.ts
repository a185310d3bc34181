import * as v from 'valibot';
import { filledTextSchema, textSchema } from '../model/values';
import { endpoint } from './endpoint';

const word = v.pipe(v.string(), v.trim(), v.maxLength(2000), v.regex(/^[!-~]*$/, 'Must have no spaces or accents'));
const filledWord = v.pipe(word, v.nonEmpty());
const dailyLimit = v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(100_000_000)));

const whatsAppShown = {
  phoneNumberId: v.pipe(filledWord, v.digits()),
  template: filledWord,
  reminderTemplate: v.optional(word),
  dayBeforeTemplate: v.optional(word),
  dailyLimit,
};
/** A secret that is empty or left out stays as it was saved. */
const whatsAppSchema = v.object({
  ...whatsAppShown,
  token: v.optional(word),
  appSecret: v.optional(word),
  verifyToken: v.optional(word),
});
export type WhatsAppAccount = v.InferOutput<typeof whatsAppSchema>;

const mailShown = {
  host: v.pipe(filledWord, v.toLowerCase(), v.regex(/^[a-z\d.-]+$/, 'Not a host name')),
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535)),
  user: v.optional(textSchema(254), ''),
  from: filledTextSchema(254),
  dailyLimit,
};
const mailSchema = v.object({ ...mailShown, password: v.optional(textSchema(1000)) });
export type MailAccount = v.InferOutput<typeof mailSchema>;

/** The environment has set it, so it cannot be changed here. */
const fixed = v.boolean();
/** Those parts of an account that the environment has set. */
const fixedParts = v.array(v.string());

const serverSettingsSchema = v.object({
  address: v.object({ fixed, url: v.optional(v.string()) }),
  whatsapp: v.object({ fixed, fixedParts, isSet: v.boolean(), values: v.partial(v.object(whatsAppShown)) }),
  email: v.object({ fixed, fixedParts, isSet: v.boolean(), values: v.partial(v.object(mailShown)) }),
});
export type ServerSettings = v.InferOutput<typeof serverSettingsSchema>;

// prettier-ignore
const findings = [
  'address_works', 'address_unknown', 'address_silent', 'address_certificate', 'address_of_another', 'address_private', 'address_plain',
  'network_works', 'network_closed', 'network_none', 'network_blocked', 'network_virtual', 'network_unvisited',
  'whatsapp_works', 'whatsapp_token', 'whatsapp_silent', 'whatsapp_refused', 'whatsapp_no_replies',
  'email_works', 'email_login', 'email_silent', 'email_refused',
] as const;
const testResultSchema = v.object({
  works: v.boolean(),
  finding: v.picklist(findings),
  message: v.string(),
  /** How the other side put it. */
  detail: v.optional(v.string()),
});
export type TestResult = v.InferOutput<typeof testResultSchema>;

const networkSchema = v.object({
  fixed,
  open: v.boolean(),
  /** The likeliest first. Links use the `chosen` one. */
  candidates: v.array(
    v.object({ address: v.string(), adapter: v.string(), virtual: v.boolean(), url: v.string(), chosen: v.boolean() }),
  ),
});
export type NetworkStatus = v.InferOutput<typeof networkSchema>;

export const readServerSettings = endpoint({
  method: 'GET',
  path: '/server/settings',
  summary: 'The public address and the WhatsApp and e-mail accounts, without their secrets',
  access: 'administrator',
  response: serverSettingsSchema,
});

export const setPublicAddress = endpoint({
  method: 'PUT',
  path: '/server/address',
  summary: 'Set the address put into links. An empty one removes it',
  access: 'administrator',
  body: v.object({ url: textSchema(300) }),
});

export const testPublicAddress = endpoint({
  method: 'POST',
  path: '/server/address/test',
  summary: 'Find out whether an address leads to this server',
  access: 'administrator',
  body: setPublicAddress.body,
  response: testResultSchema,
});

export const answerProbe = endpoint({
  method: 'GET',
  path: '/server/probe',
  summary: 'The random mark of the latest test of an address, by which the server recognises itself',
  access: 'anyone',
  response: v.object({ mark: v.optional(v.string()) }),
});

export const readNetwork = endpoint({
  method: 'GET',
  path: '/server/network',
  summary: "Whether phones on the local network are let in, and this computer's addresses there",
  access: 'administrator',
  response: networkSchema,
});

export const setNetwork = endpoint({
  method: 'PUT',
  path: '/server/network',
  summary: 'Let phones on the local network in, or shut them out, and choose the address for links',
  access: 'administrator',
  body: v.object({ open: v.boolean(), address: v.optional(v.pipe(v.string(), v.ipv4())) }),
  response: networkSchema,
});

export const testNetwork = endpoint({
  method: 'POST',
  path: '/server/network/test',
  summary: 'Find out whether another device has reached the chosen address',
  access: 'administrator',
  response: testResultSchema,
});

export const setWhatsApp = endpoint({
  method: 'PUT',
  path: '/server/whatsapp',
  summary: 'Set the WhatsApp Business account, or remove it with null',
  access: 'administrator',
  body: v.object({ account: v.nullable(whatsAppSchema) }),
});

export const testWhatsApp = endpoint({
  method: 'POST',
  path: '/server/whatsapp/test',
  summary: 'Try a WhatsApp Business account, or with null the one in use. No message is sent',
  access: 'administrator',
  body: setWhatsApp.body,
  response: testResultSchema,
});

export const setMail = endpoint({
  method: 'PUT',
  path: '/server/email',
  summary: 'Set the e-mail account, or remove it with null. A new host, port or user needs the password again',
  access: 'administrator',
  body: v.object({ account: v.nullable(mailSchema) }),
});

export const testMail = endpoint({
  method: 'POST',
  path: '/server/email/test',
  summary: 'Try an e-mail account, or with null the one in use. No message is sent',
  access: 'administrator',
  body: setMail.body,
  response: testResultSchema,
});
