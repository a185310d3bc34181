import { useEndpoint, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { addStaff, doorStaff, inviteToEvent, listStaff, removeStaff, type StaffMember } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useEventPath } from '../event/use-open-event';
import {
  Banner,
  Button,
  Choice,
  confirm,
  Empty,
  Field,
  goBack,
  IconButton,
  Item,
  Screen,
  Section,
  Text,
  toast,
  View,
} from '../kit';
import { EventLink } from './event-link';
import { ShownLink } from './shown-link';

const REFRESH_MS = 10_000;
const onError = ({ message }: Error): void => toast({ text: message, failed: true });

export function StaffScreen(): ReactElement {
  const t = useTexts(phoneManage);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const path = useEventPath();
  const { eventId, user } = useEvent();
  const { data, error, isPending } = useEndpoint(listStaff, { params: { eventId } }, { refetchInterval: REFRESH_MS });
  const removal = useEndpointAction(removeStaff);

  async function remove({ userId, displayName: name }: StaffMember): Promise<void> {
    const question = { title: `${t('removeName', { name })}?`, detail: t('removeDetail'), action: t('remove') };
    if (await confirm(question)) removal.mutate({ params: { eventId, userId } }, { onError });
  }

  return (
    <Screen title={t('staff')} onBack={() => goBack(`${path}/manage`)}>
      {isPending && <Empty loading title={common('loading')} />}
      {error && <Banner tone="danger" text={error.message} />}
      <View>
        {data?.staff.map((member) => (
          <Item
            key={member.userId}
            title={member.displayName}
            detail={`${words(`role.${member.role}`)} · ${member.login ?? t('byLink')}`}
          >
            {member.userId !== user.id && (
              <IconButton
                icon="delete"
                label={t('removeName', { name: member.displayName })}
                onPress={() => remove(member)}
              />
            )}
          </Item>
        ))}
      </View>
      <AddStaff />
      <EventLink kind="door" />
    </Screen>
  );
}

function AddStaff(): ReactElement {
  const t = useTexts(phoneManage);
  const words = useTexts(vocabulary);
  const params = { eventId: useEvent().eventId };
  const addition = useEndpointAction(addStaff);
  const invitation = useEndpointAction(inviteToEvent);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: valibotResolver(addStaff.body),
    defaultValues: { login: '', role: 'receptionist' },
  });
  const { field: role } = useController({ control, name: 'role' });
  const add = handleSubmit((body) =>
    addition.mutate(
      { params, body },
      {
        onSuccess({ displayName: name }) {
          reset();
          toast({ text: t('added', { name }) });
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
        onPress={() => invitation.mutate({ params, body: { role: role.value } }, { onError })}
      />
      <Text variant="small" tone="faded">
        {t('invitationDetail')}
      </Text>
      {invitation.data && <ShownLink link={invitation.data} />}
    </Section>
  );
}
