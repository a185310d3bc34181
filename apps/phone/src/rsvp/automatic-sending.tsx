import { useTexts } from '@guestlist/client/react';
import {
  canRetry,
  mayHaveArrived,
  useRsvpControls,
  useRsvpParty,
  useRsvpSend,
  useRsvpWording,
} from '@guestlist/client/react/rsvp';
import { messageKinds, type FailedMessage, type MessageKind, type RsvpStatus } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Dialog, Item, Section, Text } from '../kit';
import { Checkbox } from './checkbox';

const FAILURES_SHOWN = 10;

function SendDialog({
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
    <Dialog title={t(`${provider}.${kind}`)} onClose={onClose}>
      {!preview && !problem && <Text tone="faded">{t('loading')}</Text>}
      {preview?.message ? <Text variant="small">{preview.message}</Text> : null}
      {preview?.facts.map((fact) => (
        <Text key={fact} strong>
          {fact}
        </Text>
      ))}
      {consent && <Checkbox label={t('consent')} checked={consent.given} onChange={consent.set} />}
      {problem && <Banner tone="danger" text={problem} />}
      {preview && (canSend || isSending) && (
        <Button kind="main" label={preview.confirmLabel} busy={isSending} onPress={send} />
      )}
    </Dialog>
  );
}

function Failure({ message, onResend }: { message: FailedMessage; onResend: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  return (
    <>
      <Item title={useRsvpParty(message.partyId)?.name ?? ''} detail={useRsvpWording().failure(message)} />
      {mayHaveArrived(message) && <Button kind="plain" label={t('resend')} onPress={onResend} />}
    </>
  );
}

export function AutomaticSending({ status }: { status: RsvpStatus }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const controls = useRsvpControls();
  const [kind, setKind] = useState<MessageKind>();
  const { provider, messages, pausedFor, delay, failures } = status;
  return (
    <Section title={t(`${provider}.title`)}>
      <Text tone="faded">{t(`${provider}.about`)}</Text>
      {status.open &&
        messageKinds.map((each) => (
          <Button key={each} label={t(`${provider}.${each}`)} onPress={() => setKind(each)} />
        ))}
      {Object.values(messages).some(Boolean) && <Text role="status">{t(`${provider}.progress`, messages)}</Text>}
      {pausedFor && <Banner tone="danger" text={t('paused', { reason: t(`problem.${pausedFor}`) })} />}
      {delay && <Banner text={wording.delay(delay)} />}
      {messages.waiting > 0 && (
        <Button kind="plain" label={t('dropQueue')} busy={controls.isBusy} onPress={controls.dropQueue} />
      )}
      {failures.slice(0, FAILURES_SHOWN).map((message) => (
        <Failure key={message.id} message={message} onResend={() => controls.retry(message.id)} />
      ))}
      {canRetry(status) && (
        <Button label={t(pausedFor ? 'resume' : 'retryAll')} busy={controls.isBusy} onPress={() => controls.retry()} />
      )}
      {controls.problem && <Banner tone="danger" text={controls.problem} />}
      {kind && <SendDialog kind={kind} provider={provider} onClose={() => setKind(undefined)} />}
    </Section>
  );
}
