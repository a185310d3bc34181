import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { useStaff, type StaffOnScreen } from '@guestlist/client/react/staff';
import { addStaff, cancelEventInvitation, inviteToEvent, type Link, type StaffMember } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Chips } from '../kit/chips';
import { Field, Form } from '../kit/form';
import { Help } from '../kit/lines';
import { PageHeader, Section } from '../kit/page';
import { Problem } from '../kit/states';
import { toast } from '../kit/toast';
import { InvitationList } from '../links/invitation-list';
import { StandingLink } from '../links/standing-link';
import { DoorPoster } from './door-poster';
import { StaffList } from './staff-list';

const ROLES = ['receptionist', 'producer'] as const;

export function StaffPage(): ReactElement {
  const t = useTexts(staffTexts);
  const staff = useStaff();
  const door = {
    label: t('door.title'),
    make: t('door.make'),
    disable: t('door.revoke'),
    disableQuestion: t('door.revokeQuestion'),
  };
  return (
    <>
      <PageHeader title={t('title')} />
      <Section title={t('team')} hint={t('teamHelp')}>
        <Stack align="start" maw="44rem">
          <StaffList staff={staff} />
        </Stack>
      </Section>
      <Section title={t('add')} hint={t('addHelp')}>
        <Stack align="start" maw="44rem">
          <AddStaff staff={staff} />
        </Stack>
      </Section>
      <Section title={t('door.title')} hint={t('door.help')}>
        <Stack align="start" maw="44rem">
          <StandingLink kind="door" words={door}>
            {(link) => <DoorPoster link={link} />}
          </StandingLink>
        </Stack>
      </Section>
    </>
  );
}

function AddStaff({ staff }: { staff: StaffOnScreen }): ReactElement {
  const t = useTexts(staffTexts);
  const params = { eventId: useEvent().eventId };
  const [role, setRole] = useState<StaffMember['role']>('receptionist');
  const [login, setLogin] = useState('');
  const [isBlank, setBlank] = useState(false);
  const add = useEndpointAction(addStaff);
  const invite = useEndpointAction(inviteToEvent);
  const cancel = useEndpointAction(cancelEventInvitation);
  const [shown, setShown] = useState<Link>();

  function onAdded(member: StaffMember): void {
    setLogin('');
    toast(staff.describeAddition(member));
  }
  function addByLogin(): void {
    setBlank(login.trim() === '');
    if (login.trim()) add.mutate({ params, body: { login, role } }, { onSuccess: onAdded });
  }
  function choose(chosen: StaffMember['role']): void {
    setRole(chosen);
    // The link on screen gives the other role.
    setShown(undefined);
  }

  return (
    <>
      <Chips label={t('role')} value={role} options={ROLES} describe={(each) => t(`as.${each}`)} onChange={choose} />
      <Button onClick={() => invite.mutate({ params, body: { role } }, { onSuccess: setShown })}>{t('invite')}</Button>
      <Problem message={invite.error?.message} />
      <Help>{t('inviteHelp')}</Help>
      <InvitationList
        invitations={staff.invitations}
        shown={shown}
        onShow={setShown}
        onCancel={(invitationId) => cancel.mutateAsync({ params: { ...params, invitationId } })}
      >
        <Form onSubmit={addByLogin}>
          <Field
            label={t('login')}
            error={isBlank ? t('loginNeeded') : add.error?.message}
            value={login}
            onChange={setLogin}
          />
          <Button variant="default" type="submit">
            {t('addByLogin')}
          </Button>
        </Form>
      </InvitationList>
    </>
  );
}
