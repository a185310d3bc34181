import { useTexts } from '@guestlist/client/react';
import { useInvitationWording } from '@guestlist/client/react/staff';
import type { Link, OpenInvitation } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { Stack, Title } from '@mantine/core';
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
}

export function InvitationList({ invitations, shown, onShow, onCancel }: Props): ReactNode {
  const t = useTexts(staffTexts);
  const wordingOf = useInvitationWording();
  const [ending, setEnding] = useState<{ id: string; summary: string }>();
  if (invitations.length === 0 && !ending) return null;
  return (
    <>
      {shown && invitations.some(({ link }) => link?.secret === shown.secret) && (
        <LinkField label={t('invitation')} link={shown} />
      )}
      <Stack gap={0} w="100%">
        <Title order={3} size="sm" ff="text">
          {t('open.title')}
        </Title>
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
