import { useTexts } from '@guestlist/client/react';
import { useRecipientChoice } from '@guestlist/client/react/rsvp';
import type { RsvpStatus } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, NativeSelect } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AutomaticSending } from './automatic-sending';
import { OwnWhatsApp } from './own-whatsapp';

/** Whom to send to, and each way of doing so. The rehearsal waits folded at the end, after `children`. */
export function SendingWays({
  status,
  ticked,
  children,
}: {
  status: RsvpStatus;
  ticked?: string[];
  children: ReactNode;
}): ReactElement {
  const t = useTexts(rsvpTexts);
  const { options, value, choose, partyIds } = useRecipientChoice(ticked);
  const { provider, kinds, messages } = status;
  const [isRehearsing, setIsRehearsing] = useState(messages.sent + messages.waiting > 0);
  const whatsApp = <AutomaticSending provider={provider} progress={status} kinds={kinds} partyIds={partyIds} />;
  const rehearse = (
    <Button variant="subtle" mt="lg" onClick={() => setIsRehearsing(true)}>
      {t('rehearsal.title')}
    </Button>
  );
  return (
    <>
      {kinds.length > 0 && (
        <NativeSelect
          my="md"
          label={t('to.label')}
          description={t('to.hint')}
          inputWrapperOrder={['label', 'input', 'description']}
          data={options}
          value={value}
          onChange={({ target }) => choose(target.value)}
        />
      )}
      {provider === 'cloud' && whatsApp}
      {kinds.length > 0 && <OwnWhatsApp isMain={provider !== 'cloud'} kinds={kinds} partyIds={partyIds} />}
      {status.email && <AutomaticSending provider="email" progress={status.email} kinds={kinds} partyIds={partyIds} />}
      {children}
      {provider === 'rehearsal' && (isRehearsing ? whatsApp : rehearse)}
    </>
  );
}
