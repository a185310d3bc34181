import { useTexts } from '@guestlist/client/react';
import {
  canRetry,
  mayHaveArrived,
  useRsvpControls,
  useRsvpParty,
  useRsvpSend,
  useRsvpWording,
  type Sending,
} from '@guestlist/client/react/rsvp';
import { wayOf, type FailedMessage, type MessageKind, type SendProgress } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Dialog, Item, Section, Text } from '../kit';
import { Checkbox } from './checkbox';
import { PartyGroups } from './party-groups';

const FAILURES_SHOWN = 10;

function SendDialog({ onClose, ...sending }: Sending & { onClose: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  const { preview, consent, canSend, isSending, problem, send } = useRsvpSend(sending, onClose);
  return (
    <Dialog title={t(`${sending.provider}.${sending.kind}`)} onClose={onClose}>
      {!preview && !problem && <Text tone="faded">{t('loading')}</Text>}
      {preview?.message ? <Text variant="small">{preview.message}</Text> : null}
      {preview && <PartyGroups groups={preview.groups} />}
      {preview?.delay && <Banner text={preview.delay} />}
      {consent && <Checkbox label={t('consent')} checked={consent.given} onChange={consent.set} />}
      {problem && <Banner tone="danger" text={problem} />}
      {preview && (canSend || isSending) && (
        <Button kind="main" label={preview.confirmLabel} busy={isSending} onPress={send} />
      )}
    </Dialog>
  );
}

function Failure({
  message,
  provider,
  onResend,
}: Pick<Sending, 'provider'> & { message: FailedMessage; onResend: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  return (
    <>
      <Item title={useRsvpParty(message.partyId)?.name ?? ''} detail={useRsvpWording().failure(message, provider)} />
      {mayHaveArrived(message) && <Button kind="plain" label={t('resend')} onPress={onResend} />}
    </>
  );
}

export function AutomaticSending({
  provider,
  partyIds,
  kinds,
  progress,
}: Omit<Sending, 'kind'> & { kinds: MessageKind[]; progress: SendProgress }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const controls = useRsvpControls(wayOf(provider));
  const [kind, setKind] = useState<MessageKind>();
  const { messages, unknown, pausedFor, delay, failures } = progress;
  const pause = wording.pause(progress, provider);
  return (
    <Section title={t(`${provider}.title`)}>
      <Text tone="faded">{t(`${provider}.about`)}</Text>
      {kinds.map((each) => (
        <Button key={each} label={t(`${provider}.${each}`)} onPress={() => setKind(each)} />
      ))}
      {Object.values(messages).some(Boolean) && <Text role="status">{t(`${provider}.progress`, messages)}</Text>}
      {pause && <Banner tone="danger" text={pause} />}
      {delay && <Banner text={wording.delay(delay, provider)} />}
      {messages.waiting > 0 && (
        <Button kind="plain" label={t('dropQueue')} busy={controls.isBusy} onPress={controls.dropQueue} />
      )}
      {failures.slice(0, FAILURES_SHOWN).map((message) => (
        <Failure key={message.id} message={message} provider={provider} onResend={() => controls.retry(message.id)} />
      ))}
      {canRetry(progress) && (
        <Button label={t(pausedFor ? 'resume' : 'retryAll')} busy={controls.isBusy} onPress={() => controls.retry()} />
      )}
      {unknown > 1 && (
        <Button
          label={t('resendUnknown', { count: unknown })}
          busy={controls.isBusy}
          onPress={controls.resendUnknown}
        />
      )}
      {controls.problem && <Banner tone="danger" text={controls.problem} />}
      {kind && <SendDialog kind={kind} provider={provider} partyIds={partyIds} onClose={() => setKind(undefined)} />}
    </Section>
  );
}
