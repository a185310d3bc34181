import { answerProbe } from '@guestlist/domain';
import * as v from 'valibot';
import { newSecret } from '../../base/database/secrets';
import type { Db } from '../../base/database/tables';
import { isPrivateAddress } from '../../base/network-addresses';
import { administrationFailure } from '../../core/server/administration-failure';
import { writeSaved } from '../../core/server/saved-settings';
import type { Finding } from './findings';

const ANSWER_WITHIN_MS = 10_000;
const LONGEST_ANSWER = 1000;
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|lan|internal)$/;
const causeSchema = v.object({ cause: v.object({ code: v.string() }) });

/** Takes an address as people type or paste it: with no `https://`, or with one of our own pages after it. */
export function originIn(typed: string): string {
  const whole = typed.includes('://') ? typed : `https://${typed}`;
  const url = URL.canParse(whole) ? new URL(whole) : undefined;
  if (url && /^https?:$/.test(url.protocol) && !url.username && /^\/((manager|app)(\/.*)?)?$/.test(url.pathname)) {
    return url.origin;
  }
  throw administrationFailure(400, 'not_an_address', 'url');
}

async function startsWithMark({ body }: Response, mark: string): Promise<boolean> {
  let text = '';
  for await (const piece of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    text += piece;
    if (text.length > LONGEST_ANSWER) break;
  }
  return text.includes(mark);
}

function findingOfSilence(error: unknown): Finding {
  const detail = v.is(causeSchema, error) ? error.cause.code : undefined;
  if (detail === 'ENOTFOUND' || detail === 'EAI_AGAIN') return { finding: 'address_unknown', detail };
  return { finding: /CERT|SSL|TLS|SIGNATURE/.test(detail ?? '') ? 'address_certificate' : 'address_silent', detail };
}

/** Asks the address for a mark just put in the database, so that any of our processes passes and no other server does. */
export async function tryAddress(db: Db, origin: string): Promise<Finding> {
  const probeMark = newSecret();
  await writeSaved(db, { probeMark });
  try {
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    const response = await fetch(origin + answerProbe.path, { redirect: 'manual', signal });
    if (!(await startsWithMark(response, probeMark))) return { finding: 'address_of_another' };
  } catch (error) {
    return findingOfSilence(error);
  }
  const { hostname, protocol } = new URL(origin);
  if (LOCAL_NAME.test(hostname) || isPrivateAddress(hostname)) return { finding: 'address_private' };
  return { finding: protocol === 'https:' ? 'address_works' : 'address_plain' };
}
