import type { MessageStatus } from '@guestlist/domain';
import type { RsvpContext } from '../context';
import type { Report } from '../providers/provider';
import type { MessageRow } from '../tables';

const MOST_ATTEMPTS = 6;

/** The statuses that each report may replace. Reports repeat and come in any order, and none moves a message back. */
const REPLACES: Record<Report['status'], MessageStatus[]> = {
  queued: ['sending'],
  unknown: ['sending'],
  sent: ['sending', 'unknown', 'cancelled'],
  failed: ['sending', 'unknown', 'sent'],
  delivered: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled'],
  read: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled', 'delivered'],
};

/** A message as it stands after one report. */
export function advanced({ keys, now }: RsvpContext, before: MessageRow, report: Report): MessageRow {
  const { status, problem = null, errorCode = null } = report;
  const row = { ...before };
  if (status !== 'failed') row.providerMessageId ??= report.providerMessageId ?? null;
  if (report.waId) row.waHash ??= keys.phoneHash(report.waId);
  if (report.userId) row.userHash ??= keys.userHash(report.userId);
  // Meta may report an earlier try's failure again, and a repeated "sent" may trail the failure that led to a retry.
  const isOfAnotherTry =
    status === 'failed' && (row.providerMessageId ?? report.providerMessageId) !== report.providerMessageId;
  const isOutdated = status === 'sent' && row.status === 'cancelled' && row.problem !== 'unknown_outcome';
  if (isOfAnotherTry || isOutdated || !REPLACES[status].includes(row.status)) return row;

  if (status === 'queued' && row.attempts < MOST_ATTEMPTS) {
    return { ...row, status, sentAt: null, dueAt: new Date(now() + 1000 * 4 ** (row.attempts - 1)) };
  }
  if (status !== 'queued' && status !== 'failed') return { ...row, status, problem, errorCode };
  // What Meta refused outright reached nobody, and does not count against the daily limit.
  const sentAt = report.providerMessageId || problem === 'held_back' ? row.sentAt : null;
  return { ...row, status: 'failed', problem: problem ?? 'refused', errorCode, sentAt };
}
