import { useTexts } from '@guestlist/client/react';
import {
  canRetry,
  mayHaveArrived,
  useRsvpControls,
  useRsvpParty,
  useRsvpWording,
  type Sending,
} from '@guestlist/client/react/rsvp';
import { wayOf, type FailedMessage, type SendProgress } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner, Problem } from '../kit/states';
import styles from './rsvp.module.css';

type OfProvider = Pick<Sending, 'provider'>;

function Failure({
  message,
  provider,
  onResend,
}: OfProvider & { message: FailedMessage; onResend: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  return (
    <li className={styles.row}>
      <div>
        <span className="serif">{useRsvpParty(message.partyId)?.name}</span>
        <p className={styles.failed}>{useRsvpWording().failure(message, provider)}</p>
      </div>
      {mayHaveArrived(message) && (
        <Button variant="default" onClick={onResend}>
          {t('resend')}
        </Button>
      )}
    </li>
  );
}

export function Progress({ provider, progress }: OfProvider & { progress: SendProgress }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const controls = useRsvpControls(wayOf(provider));
  const { messages, unknown, pausedFor, delay, failures } = progress;
  const done = messages.sent + messages.failed;
  const summary = t(`${provider}.progress`, messages);
  return (
    <>
      {messages.waiting > 0 && <progress aria-label={summary} value={done} max={done + messages.waiting} />}
      <p role="status">{summary}</p>
      {pausedFor && <Banner tone="danger">{wording.pause(progress, provider)}</Banner>}
      {delay && <Banner tone="caution">{wording.delay(delay, provider)}</Banner>}
      {failures.length > 0 && (
        <ul aria-label={t('failures')} className={styles.failures} tabIndex={0}>
          {failures.map((message) => (
            <Failure
              key={message.id}
              message={message}
              provider={provider}
              onResend={() => controls.retry(message.id)}
            />
          ))}
        </ul>
      )}
      <Group gap="xs">
        {canRetry(progress) && (
          <Button variant="default" disabled={controls.isBusy} onClick={() => controls.retry()}>
            {t(pausedFor ? 'resume' : 'retryAll')}
          </Button>
        )}
        {unknown > 1 && (
          <Button variant="default" disabled={controls.isBusy} onClick={controls.resendUnknown}>
            {t('resendUnknown', { count: unknown })}
          </Button>
        )}
        {messages.waiting > 0 && (
          <Button variant="default" disabled={controls.isBusy} onClick={controls.dropQueue}>
            {t('dropQueue')}
          </Button>
        )}
      </Group>
      <Problem message={controls.problem} />
    </>
  );
}
