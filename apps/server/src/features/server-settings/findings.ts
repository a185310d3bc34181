import type { Language, TestResult } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { findingTexts } from '@guestlist/messages/server-findings';

export type Finding = Pick<TestResult, 'finding' | 'detail'>;

export function resultOf({ finding, detail }: Finding, language: Language): TestResult {
  return { works: finding.endsWith('_works'), finding, message: translator(findingTexts, language)(finding), detail };
}

/** A service may quote what it was sent, as Meta does with a malformed token, and the quotation may be cut short. */
export function withoutSecret(detail: string | undefined, secret: string | undefined): string | undefined {
  const at = secret ? (detail?.indexOf(secret.slice(0, 8)) ?? -1) : -1;
  return at < 0 ? detail : `${detail?.slice(0, at)}•••`;
}
