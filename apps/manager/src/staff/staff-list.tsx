import { useEndpoint, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { listStaff, removeStaff, type StaffMember } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Awaiting, Help, Line, Lines } from '../kit/lines';

/** People join by link while the producer watches. */
const LOOK_EVERY_MS = 3000;

export function StaffList(): ReactElement {
  const t = useTexts(staffTexts);
  const word = useTexts(vocabulary);
  const { eventId, user } = useEvent();
  const query = useEndpoint(listStaff, { params: { eventId } }, { refetchInterval: LOOK_EVERY_MS });
  const [leaving, setLeaving] = useState<StaffMember>();
  if (!query.data) return <Awaiting query={query} />;
  const { staff } = query.data;
  const hasOneProducer = staff.filter(({ role }) => role === 'producer').length === 1;
  return (
    <>
      <Lines>
        {staff.map((member) => {
          const { userId, displayName: name, login, role } = member;
          return (
            <Line
              key={userId}
              name={name}
              details={[word(`role.${role}`), login ?? t('byDoorLink'), userId === user.id && t('you')]}
            >
              {!(role === 'producer' && hasOneProducer) && (
                <Button
                  variant="subtle"
                  size="compact-sm"
                  aria-label={t('removeOne', { name })}
                  onClick={() => setLeaving(member)}
                >
                  {t('remove')}
                </Button>
              )}
            </Line>
          );
        })}
      </Lines>
      {leaving && <RemovalQuestion member={leaving} onClose={() => setLeaving(undefined)} />}
    </>
  );
}

function RemovalQuestion({ member, onClose }: { member: StaffMember; onClose: () => void }): ReactElement {
  const t = useTexts(staffTexts);
  const params = { eventId: useEvent().eventId, userId: member.userId };
  const remove = useEndpointAction(removeStaff);
  return (
    <Confirm
      title={t('removeOne', { name: member.displayName })}
      action={t('remove')}
      onConfirm={() => remove.mutateAsync({ params })}
      onClose={onClose}
    >
      <Help>{t('removeQuestion')}</Help>
      {member.login === undefined && <Help>{t('mayRejoin')}</Help>}
    </Confirm>
  );
}
