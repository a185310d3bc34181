import { wayOf, type MessageStatus } from '@guestlist/domain';
import type { RsvpContext } from '../context';
import type { Report } from '../providers/provider';
import type { MessageRow } from '../tables';
import { haltsSending } from './pauses';

/** The waits between them add up to 6 minutes, and for e-mail to an hour and a half, which outlasts greylisting. */
const MOST_ATTEMPTS = { whatsapp: 6, email: 8 };

/** When to try a message again after a passing fault, unless it has had all its tries. */
export function nextTry({ attempts, channel }: MessageRow, now: number): Date | undefined {
  return attempts < MOST_ATTEMPTS[wayOf(channel)] ? new Date(now + 1000 * 4 ** (attempts - 1)) : undefined;
}

/** The statuses that each report may replace. Reports repeat and come in any order, and none moves a message back. */
const REPLACES: Record<Report['status'], MessageStatus[]> = {
  queued: ['sending'],
  untried: ['sending'],
  unknown: ['sending'],
  sent: ['sending', 'unknown', 'cancelled'],
  failed: ['sending', 'unknown', 'sent'],
  delivered: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled'],
  read: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled', 'delivered'],
};

/** A message as it stands after one report. */
export function advanced({ keys, now }: RsvpContext, before: MessageRow, report: Report): MessageRow {
  const { status, problem = null, errorCode = null, detail = null } = report;
  const row = { ...before };
  if (status !== 'failed') row.providerMessageId ??= report.providerMessageId ?? null;
  if (report.waId) row.waHash ??= keys.phoneHash(report.waId);
  if (report.userId) row.userHash ??= keys.userHash(report.userId);
  // Meta may report an earlier try's failure again, and a repeated "sent" may trail the failure that led to a retry.
  const isOfAnotherTry =
    status === 'failed' && (row.providerMessageId ?? report.providerMessageId) !== report.providerMessageId;
  const isOutdated = status === 'sent' && row.status === 'cancelled' && row.problem !== 'unknown_outcome';
  if (isOfAnotherTry || isOutdated || !REPLACES[status].includes(row.status)) return row;

  // A fault of the account is not this guest's failure: the message waits for the queue to resume.
  if (status === 'untried' || (haltsSending(problem) && !report.providerMessageId)) {
    return {
      ...row,
      status: 'queued',
      sentAt: null,
      attempts: row.attempts - 1,
      dueAt: problem ? new Date(now()) : row.dueAt,
    };
  }
  const dueAt = status === 'queued' && nextTry(row, now());
  if (dueAt) return { ...row, status, sentAt: null, dueAt };
  if (status !== 'queued' && status !== 'failed') return { ...row, status, problem, errorCode, detail };
  // What Meta refused outright reached nobody, and does not count against the daily limit.
  const sentAt = report.providerMessageId || problem === 'held_back' ? row.sentAt : null;
  return { ...row, status: 'failed', problem: problem ?? 'refused', errorCode, detail, sentAt };
}
