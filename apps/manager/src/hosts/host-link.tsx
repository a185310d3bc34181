import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import {
  chatUrl,
  clientClosingTime,
  disableHostLink,
  type Host,
  type HostCounts,
  type Link,
  type Setup,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { hostTexts } from '@guestlist/messages/hosts';
import { linkTexts } from '@guestlist/messages/links';
import { Button } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Confirm } from '../kit/confirm';
import { Help } from '../kit/lines';
import { toast } from '../kit/toast';
import { copyLink, LinkField } from '../links/link-field';

/** In the event's language, like all that is written to those outside the staff. */
function messageTo({ host, free }: HostCounts, kind: 'send' | 'remind', setup: Setup, { url }: Link): string {
  const t = translator(hostTexts, setup.language);
  const when = dateAndTime(clientClosingTime(setup, { hostId: host.id }), setup.timeZone, setup.language);
  const sentences = [
    t(`message.${kind}`, { name: host.name, event: setup.name }),
    ...(free === undefined ? [] : [t('message.free', { count: Math.max(free, 0) })]),
    t('message.until', { when }),
  ];
  return `${sentences.join(' ')}\n\n${url}`;
}

interface SendingProps {
  counts: HostCounts;
  setup: Setup;
  link: Link;
  hasEdited: boolean;
  /** For a browser with no clipboard. */
  onShowLink: () => void;
}

export function LinkSending({ counts, setup, link, hasEdited, onShowLink }: SendingProps): ReactElement {
  const t = useTexts(hostTexts);
  const copied = useTexts(linkTexts)('copied');
  const kind = hasEdited ? 'remind' : 'send';
  // With no phone, WhatsApp asks whom to send it to.
  const { name, phone = '' } = counts.host;
  return (
    <>
      <Button
        component="a"
        target="_blank"
        rel="noreferrer"
        href={chatUrl(phone, messageTo(counts, kind, setup, link))}
        variant="subtle"
        size="compact-sm"
        leftSection={<MessageCircle size={14} />}
        aria-label={t('byWhatsApp', { action: t(kind), name })}
      >
        {t(kind)}
      </Button>
      <Button
        variant="subtle"
        size="compact-sm"
        aria-label={`${t('copy')}: ${name}`}
        onClick={() => void copyLink(link).then((isCopied) => (isCopied ? toast(copied) : onShowLink()))}
      >
        {t('copy')}
      </Button>
    </>
  );
}

export function HostLink({ host, link }: { host: Host; link: Link }): ReactElement {
  const t = useTexts(hostTexts);
  const params = { eventId: useEvent().eventId, hostId: host.id };
  const disable = useEndpointAction(disableHostLink);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <LinkField label={t('link')} link={link} />
      <Button variant="subtle" color="red" size="compact-sm" onClick={() => setAsking(true)}>
        {t('revoke')}
      </Button>
      {isAsking && (
        <Confirm
          title={t('revoke')}
          action={t('revoke')}
          onConfirm={() => disable.mutateAsync({ params })}
          onClose={() => setAsking(false)}
        >
          <Help>{t('revokeQuestion', { name: host.name })}</Help>
        </Confirm>
      )}
    </>
  );
}
