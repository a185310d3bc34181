import { changeRole, listEventInvitations, listStaff, type OpenInvitation, type StaffMember } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerAct } from '../acting';
import { useClient } from '../client-context';
import { useEvent } from '../event-context';
import { useTexts } from '../language';
import { useEndpoint } from '../use-endpoint';

/** People join by link while the producer watches. */
const WATCHING = { refetchInterval: 3000 };

export interface StaffLine extends StaffMember {
  details: string[];
  mayRemove: boolean;
  /** Gives them the other role, with Undo. Missing where theirs cannot change. */
  roleSwitch?: { label: string; run: () => void };
}

export interface StaffOnScreen {
  query: UseQueryResult;
  lines: StaffLine[];
  invitations: OpenInvitation[];
  /** What adding someone by login came to, since they may have been on the staff already. */
  describeAddition: (member: StaffMember) => string;
}

/** The event's staff and open invitations, with what this producer may do to each person. */
export function useStaff(): StaffOnScreen {
  const t = useTexts(staffTexts);
  const word = useTexts(vocabulary);
  const client = useClient();
  const { act } = useServerAct();
  const { eventId, user } = useEvent();
  const query = useEndpoint(listStaff, { params: { eventId } }, WATCHING);
  const { invitations = [] } = useEndpoint(listEventInvitations, { params: { eventId } }, WATCHING).data ?? {};
  const { staff = [] } = query.data ?? {};
  const mayLeave = staff.some(({ userId, role, disabled }) => userId !== user.id && role === 'producer' && !disabled);

  function roleSwitchOf({ userId, displayName: name, role: was }: StaffMember): StaffLine['roleSwitch'] {
    const other = was === 'producer' ? 'receptionist' : 'producer';
    const give = (role: StaffMember['role']): Promise<unknown> =>
      client.call(changeRole, { params: { eventId, userId }, body: { role } });
    const action = { run: () => give(other), done: t(`made.${other}`, { name }), undo: () => give(was) };
    return { label: t(`make.${other}`), run: () => void act(action) };
  }

  function lineOf(member: StaffMember): StaffLine {
    const { userId, login, role, creator, disabled } = member;
    const isSelf = userId === user.id;
    const marks = [creator && t('creator'), disabled && t('disabled'), isSelf && t('you')];
    return {
      ...member,
      details: [word(`role.${role}`), login ?? t('byDoorLink'), ...marks.filter((mark) => mark !== false)],
      mayRemove: isSelf ? mayLeave : !creator,
      roleSwitch: isSelf || creator || login === undefined ? undefined : roleSwitchOf(member),
    };
  }

  function describeAddition({ userId, displayName: name, role }: StaffMember): string {
    const before = staff.find((member) => member.userId === userId);
    if (!before) return t('added', { name });
    return t(before.role === role ? 'already' : `made.${role}`, { name });
  }

  return { query, lines: staff.map(lineOf), invitations, describeAddition };
}
