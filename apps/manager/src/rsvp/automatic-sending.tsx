import { useTexts } from '@guestlist/client/react';
import {
  canRetry,
  mayHaveArrived,
  useRsvpControls,
  useRsvpParty,
  useRsvpSend,
  useRsvpWording,
} from '@guestlist/client/react/rsvp';
import type { FailedMessage, MessageKind, RsvpStatus } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Checkbox, Group, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { Banner, Problem } from '../kit/states';
import { RehearsalPanel } from './rehearsal-panel';
import styles from './rsvp.module.css';

function SendPreview({
  kind,
  provider,
  onClose,
}: {
  kind: MessageKind;
  provider: RsvpStatus['provider'];
  onClose: () => void;
}): ReactElement {
  const t = useTexts(rsvpTexts);
  const { preview, consent, canSend, isSending, problem, send } = useRsvpSend(kind, provider, onClose);
  return (
    <>
      {preview?.message && <blockquote>{preview.message}</blockquote>}
      <div role="status">
        {!preview && !problem && t('loading')}
        {preview?.facts.map((fact) => (
          <p key={fact}>{fact}</p>
        ))}
      </div>
      {consent && (
        <Checkbox label={t('consent')} checked={consent.given} onChange={({ target }) => consent.set(target.checked)} />
      )}
      <Problem message={problem} />
      <Group gap="xs">
        {preview && (
          <Button
            variant={provider === 'cloud' ? 'filled' : 'default'}
            disabled={!canSend}
            loading={isSending}
            onClick={send}
          >
            {preview.confirmLabel}
          </Button>
        )}
        <Button variant="default" onClick={onClose}>
          {t('cancel')}
        </Button>
      </Group>
    </>
  );
}

function Failure({ message, onResend }: { message: FailedMessage; onResend: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  return (
    <li className={styles.row}>
      <div>
        <span className="serif">{useRsvpParty(message.partyId)?.name}</span>
        <p className={styles.failed}>{useRsvpWording().failure(message)}</p>
      </div>
      {mayHaveArrived(message) && (
        <Button variant="default" onClick={onResend}>
          {t('resend')}
        </Button>
      )}
    </li>
  );
}

function Progress({ status }: { status: RsvpStatus }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const controls = useRsvpControls();
  const { provider, messages, pausedFor, delay, failures } = status;
  const done = messages.sent + messages.failed;
  const summary = t(`${provider}.progress`, messages);
  return (
    <>
      {messages.waiting > 0 && <progress aria-label={summary} value={done} max={done + messages.waiting} />}
      <p role="status">{summary}</p>
      {pausedFor && <Banner tone="danger">{t('paused', { reason: t(`problem.${pausedFor}`) })}</Banner>}
      {delay && <Banner tone="caution">{wording.delay(delay)}</Banner>}
      {failures.length > 0 && (
        <ul aria-label={t('failures')} className={styles.failures} tabIndex={0}>
          {failures.map((message) => (
            <Failure key={message.id} message={message} onResend={() => controls.retry(message.id)} />
          ))}
        </ul>
      )}
      <Group gap="xs">
        {canRetry(status) && (
          <Button variant="default" disabled={controls.isBusy} onClick={() => controls.retry()}>
            {t(pausedFor ? 'resume' : 'retryAll')}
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

export function AutomaticSending({ status }: { status: RsvpStatus }): ReactElement {
  const t = useTexts(rsvpTexts);
  const [kind, setKind] = useState<MessageKind>();
  const { provider, messages } = status;
  return (
    <Section title={t(`${provider}.title`)}>
      <Stack gap="sm">
        <p className={styles.faded}>{t(`${provider}.about`)}</p>
        {kind && <SendPreview kind={kind} provider={provider} onClose={() => setKind(undefined)} />}
        {!kind && status.open && (
          <Group gap="xs">
            <Button variant={provider === 'cloud' ? 'filled' : 'default'} onClick={() => setKind('invitation')}>
              {t(`${provider}.invitation`)}
            </Button>
            <Button variant="default" onClick={() => setKind('reminder')}>
              {t(`${provider}.reminder`)}
            </Button>
          </Group>
        )}
        {(status.pausedFor || Object.values(messages).some(Boolean)) && <Progress status={status} />}
        {provider === 'rehearsal' && messages.sent > 0 && <RehearsalPanel />}
      </Stack>
    </Section>
  );
}
