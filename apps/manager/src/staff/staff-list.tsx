import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import type { StaffOnScreen } from '@guestlist/client/react/staff';
import { removeStaff, type StaffMember } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Awaiting, Help, Line, LineButton, Lines } from '../kit/lines';

export function StaffList({ staff: { query, lines } }: { staff: StaffOnScreen }): ReactElement {
  const t = useTexts(staffTexts);
  const [leaving, setLeaving] = useState<StaffMember>();
  if (!query.data) return <Awaiting query={query} />;
  return (
    <>
      <Lines>
        {lines.map((line) => {
          const { userId, displayName: name, details, roleSwitch, mayRemove } = line;
          return (
            <Line key={userId} name={name} details={details}>
              {roleSwitch && (
                <LineButton label={`${roleSwitch.label}: ${name}`} onClick={roleSwitch.run}>
                  {roleSwitch.label}
                </LineButton>
              )}
              {mayRemove && (
                <LineButton label={t('removeOne', { name })} onClick={() => setLeaving(line)}>
                  {t('remove')}
                </LineButton>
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
