import { useTexts } from '@guestlist/client/react';
import { useRsvpSend, type Sending } from '@guestlist/client/react/rsvp';
import type { MessageKind, SendProgress } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Checkbox, Group, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { Banner, Problem } from '../kit/states';
import { PartyGroups } from './party-groups';
import { RehearsalPanel } from './rehearsal-panel';
import styles from './rsvp.module.css';
import { Progress } from './send-progress';

function SendPreview({ onClose, ...sending }: Sending & { onClose: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  const { preview, consent, canSend, isSending, problem, send } = useRsvpSend(sending, onClose);
  return (
    <>
      {preview?.message && <blockquote>{preview.message}</blockquote>}
      <div role="status">
        {!preview && !problem && t('loading')}
        {preview && <PartyGroups groups={preview.groups} />}
      </div>
      {preview?.delay && <Banner tone="caution">{preview.delay}</Banner>}
      {consent && (
        <Checkbox label={t('consent')} checked={consent.given} onChange={({ target }) => consent.set(target.checked)} />
      )}
      <Problem message={problem} />
      <Group gap="xs">
        {preview && (
          <Button
            variant={sending.provider === 'rehearsal' ? 'default' : 'filled'}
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

interface Props extends Omit<Sending, 'kind'> {
  kinds: MessageKind[];
  progress: SendProgress;
}

export function AutomaticSending({ provider, partyIds, kinds, progress }: Props): ReactElement {
  const t = useTexts(rsvpTexts);
  const [kind, setKind] = useState<MessageKind>();
  const { messages, pausedFor } = progress;
  return (
    <Section title={t(`${provider}.title`)}>
      <Stack gap="sm">
        <p className={styles.faded}>{t(`${provider}.about`)}</p>
        {kind ? (
          <SendPreview kind={kind} provider={provider} partyIds={partyIds} onClose={() => setKind(undefined)} />
        ) : (
          <Group gap="xs">
            {kinds.map((each) => (
              <Button
                key={each}
                variant={provider === 'cloud' && each === kinds[0] ? 'filled' : 'default'}
                onClick={() => setKind(each)}
              >
                {t(`${provider}.${each}`)}
              </Button>
            ))}
          </Group>
        )}
        {(pausedFor || Object.values(messages).some(Boolean)) && <Progress provider={provider} progress={progress} />}
        {provider === 'rehearsal' && messages.sent > 0 && <RehearsalPanel />}
      </Stack>
    </Section>
  );
}
