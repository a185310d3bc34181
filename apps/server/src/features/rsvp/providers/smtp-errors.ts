import type { SendProblem } from '@guestlist/domain';
import type { NodemailerError } from 'nodemailer/lib/errors';
import { detailOf, type Fault, type Report } from './provider';

const LOGIN_REQUIRED = 530;
/** RFC 3463's class for refusals by policy, such as relaying or spam, which are not about the mailbox. */
const BY_POLICY = /^\d{3}[ -]5\.7\./;

function problemOf({
  code,
  command,
  response = '',
  responseCode,
  permanent,
  syscall,
  timeoutType,
}: NodemailerError): SendProblem {
  if (responseCode !== undefined && !permanent) return 'busy';
  if (code === 'EAUTH' || code === 'ENOAUTH' || responseCode === LOGIN_REQUIRED) return 'credentials';
  if (responseCode !== undefined) {
    if (command === 'RCPT TO') return BY_POLICY.test(response) ? 'refused' : 'undeliverable';
    return command === 'DATA' ? 'refused' : 'account';
  }
  if (code === 'ETLS') return 'account';
  if (code === 'EENVELOPE') return 'undeliverable';
  const neverConnected = code === 'EDNS' || syscall === 'connect' || (timeoutType && timeoutType !== 'SOCKET_TIMEOUT');
  // A connection that broke with no reply may have broken after the server took the message.
  return neverConnected ? 'busy' : 'unknown_outcome';
}

export function smtpReport(error: NodemailerError): Report & Fault {
  const problem = problemOf(error);
  return {
    status: problem === 'busy' ? 'queued' : problem === 'unknown_outcome' ? 'unknown' : 'failed',
    problem,
    errorCode: error.responseCode,
    detail: detailOf(error.response ?? error.message),
  };
}
