import { useTexts } from '@guestlist/client/react';
import { useInvitationWording } from '@guestlist/client/react/staff';
import type { Link, OpenInvitation } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Help, Line, LineButton, Lines } from '../kit/lines';
import { LinkField } from './link-field';

interface Props {
  invitations: OpenInvitation[];
  /** The link on show, which goes when its invitation does. */
  shown: Link | undefined;
  onShow: (link: Link) => void;
  onCancel: (invitationId: string) => Promise<unknown>;
  /** What goes between that link and the list. */
  children?: ReactNode;
}

export function InvitationList({ invitations, shown, onShow, onCancel, children }: Props): ReactNode {
  const t = useTexts(staffTexts);
  const wordingOf = useInvitationWording();
  const [ending, setEnding] = useState<{ id: string; summary: string }>();
  return (
    <>
      {shown && invitations.some(({ link }) => link?.secret === shown.secret) && (
        <LinkField label={t('invitation')} link={shown} />
      )}
      {children}
      {invitations.length > 0 && (
        <Stack gap={0} w="100%">
          <Text component="h3" size="sm" fw={600}>
            {t('open.title')}
          </Text>
          <Lines>
            {invitations.map((invitation) => {
              const { id, link } = invitation;
              const { name, details } = wordingOf(invitation);
              const summary = [name, ...details].join(' · ');
              return (
                <Line key={id} name={name} details={details}>
                  {link && link.secret !== shown?.secret && (
                    <LineButton label={`${t('open.show')}: ${summary}`} onClick={() => onShow(link)}>
                      {t('open.show')}
                    </LineButton>
                  )}
                  <LineButton label={`${t('open.cancel')}: ${summary}`} onClick={() => setEnding({ id, summary })}>
                    {t('open.cancel')}
                  </LineButton>
                </Line>
              );
            })}
          </Lines>
        </Stack>
      )}
      {ending && (
        <Confirm
          title={t('open.cancelTitle')}
          action={t('open.cancel')}
          onConfirm={() => onCancel(ending.id)}
          onClose={() => setEnding(undefined)}
        >
          {ending.summary}
          <Help>{t('open.cancelQuestion')}</Help>
        </Confirm>
      )}
    </>
  );
}
