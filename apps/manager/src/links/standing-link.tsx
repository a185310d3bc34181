import { useEndpoint, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { disableEventLink, enableEventLink, readEventLink, type Link } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { linkTexts } from '@guestlist/messages/links';
import { Button } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Awaiting, Help } from '../kit/lines';
import { Banner, Problem } from '../kit/states';
import { toast } from '../kit/toast';
import { copyLink, LinkField } from './link-field';

interface StandingLinkProps {
  kind: 'door' | 'client';
  words: Record<'label' | 'make' | 'disable' | 'disableQuestion', string>;
  isMain?: boolean;
  children?: (link: Link) => ReactNode;
}

/** The event's one door link or client link: made and copied in one action, and revoked after a question. */
export function StandingLink({ kind, words, isMain, children }: StandingLinkProps): ReactElement {
  const t = useTexts(linkTexts);
  const error = useTexts(errors);
  const call = { params: { eventId: useEvent().eventId, kind } };
  const current = useEndpoint(readEventLink, call);
  const enable = useEndpointAction(enableEventLink);
  const disable = useEndpointAction(disableEventLink);
  const [isAsking, setAsking] = useState(false);
  const link = current.data?.link;
  const onMade = (made: Link): void => void copyLink(made).then((copied) => copied && toast(t('copied')));

  if (!current.data) return <Awaiting query={current} />;
  const ended = current.data.ended && <Banner tone="caution">{error('event_ended')}</Banner>;
  if (!link) {
    return (
      ended ?? (
        <>
          <Button variant={isMain ? 'filled' : 'default'} onClick={() => enable.mutate(call, { onSuccess: onMade })}>
            {words.make}
          </Button>
          <Problem message={enable.error?.message} />
        </>
      )
    );
  }
  return (
    <>
      {ended ?? <LinkField label={words.label} link={link} isMain={isMain} />}
      {!ended && children?.(link)}
      <Button variant="outline" color="red" onClick={() => setAsking(true)}>
        {words.disable}
      </Button>
      {isAsking && (
        <Confirm
          title={words.disable}
          action={words.disable}
          onConfirm={() => disable.mutateAsync(call)}
          onClose={() => setAsking(false)}
        >
          <Help>{words.disableQuestion}</Help>
        </Confirm>
      )}
    </>
  );
}
