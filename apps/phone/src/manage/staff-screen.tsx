import { useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { useStaff, type StaffOnScreen } from '@guestlist/client/react/staff';
import { addStaff, doorStaff, inviteToEvent } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { staffTexts } from '@guestlist/messages/staff-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useEventPath } from '../event/use-open-event';
import { Banner, Button, Choice, Empty, Field, goBack, Screen, Section, Text, toast, View } from '../kit';
import { EventLink } from './event-link';
import { InvitationItem } from './invitation-item';
import { ShownLink } from './shown-link';
import { StaffItem } from './staff-item';
import { toastOnError } from './toast-on-error';

export function StaffScreen(): ReactElement {
  const t = useTexts(staffTexts);
  const common = useTexts(phoneCommon);
  const path = useEventPath();
  const staff = useStaff();
  const { query, lines, invitations } = staff;
  return (
    <Screen title={t('title')} onBack={() => goBack(`${path}/manage`)}>
      {query.isPending && <Empty loading title={common('loading')} />}
      {query.error && <Banner tone="danger" text={query.error.message} />}
      <View>
        {lines.map((line) => (
          <StaffItem key={line.userId} line={line} />
        ))}
      </View>
      <AddStaff staff={staff} />
      {invitations.length > 0 && (
        <Section title={t('open.title')}>
          <View>
            {invitations.map((invitation) => (
              <InvitationItem key={invitation.id} invitation={invitation} />
            ))}
          </View>
        </Section>
      )}
      <EventLink kind="door" />
    </Screen>
  );
}

function AddStaff({ staff }: { staff: StaffOnScreen }): ReactElement {
  const t = useTexts(phoneManage);
  const words = useTexts(vocabulary);
  const params = { eventId: useEvent().eventId };
  const addition = useEndpointAction(addStaff);
  const invitation = useEndpointAction(inviteToEvent);
  const made = staff.invitations.find(({ link }) => link?.secret === invitation.data?.secret)?.link;
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: valibotResolver(addStaff.body),
    defaultValues: { login: '', role: 'receptionist' },
  });
  const { field: role } = useController({ control, name: 'role' });
  const add = handleSubmit((body) =>
    addition.mutate(
      { params, body },
      {
        onSuccess(member) {
          reset();
          toast({ text: staff.describeAddition(member) });
        },
        onError: () => setError('login', { type: 'refused' }),
      },
    ),
  );
  return (
    <Section title={t('addStaff')}>
      <Choice
        label={t('role')}
        options={[...doorStaff].reverse().map((value) => ({ value, label: words(`role.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
      <Field
        control={control}
        name="login"
        label={t('staffLogin')}
        invalid={addition.error?.message}
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => void add()}
      />
      <Button kind="main" label={t('invite')} busy={addition.isPending} onPress={add} />
      <Button
        label={t('invitation')}
        busy={invitation.isPending}
        onPress={() => invitation.mutate({ params, body: { role: role.value } }, toastOnError)}
      />
      <Text variant="small" tone="faded">
        {t('invitationDetail')}
      </Text>
      {made && <ShownLink link={made} />}
    </Section>
  );
}
