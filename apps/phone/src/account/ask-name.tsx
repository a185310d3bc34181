import { failedWith } from '@guestlist/client';
import { useSession, useTexts } from '@guestlist/client/react';
import { describeLink, fold, nameSchema } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Banner, Button, Empty, Field, Text } from '../kit';
import { clientFor, remember, usePreferences } from '../shell/connection';
import { startAt } from '../shell/start-at';
import type { DoorLink } from './addresses';
import { ContinueButton } from './continue-button';
import { mayLeave } from './may-leave';
import { OpenInApp } from './open-in-app';
import { Welcome } from './welcome';

const nameForm = v.object({ displayName: nameSchema });

export function AskName({ link, onAnother }: { link: DoorLink; onAnother: () => void }): ReactElement {
  const t = useTexts(phoneAccount);
  const common = useTexts(phoneCommon);
  const { user } = useSession();
  const about = useQuery({
    queryKey: [link.url],
    queryFn: async () => {
      const client = await clientFor(link.serverUrl);
      const described = await client.call(describeLink, { body: { secret: link.secret } });
      const directory = client.session.state.getState().user && client.directory;
      await directory?.refresh();
      return { ...described, isMember: (await directory?.has(described.eventId ?? '')) ?? false };
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  // With no network, the link that this user joined by leads straight to the list on the phone.
  const { doorLink, lastEventId } = usePreferences();
  const isUnanswered = about.isError && !failedWith(about.error, 404);
  const storedEventId = isUnanswered && user?.kind === 'door' && doorLink === link.url ? lastEventId : undefined;
  useEffect(() => {
    if (storedEventId !== undefined) startAt(`/events/${storedEventId}`);
  }, [storedEventId]);

  if (about.data?.kind === 'door' || about.data?.kind === 'producer') return <NameForm link={link} {...about.data} />;
  return about.isPending ? (
    <Welcome detail="">
      <Empty loading title={common('loading')} />
      <ContinueButton />
    </Welcome>
  ) : (
    <Welcome detail={about.error?.message ?? t('badLink')}>
      <ContinueButton isMain />
      <Button kind={user ? 'outline' : 'main'} label={common('retry')} onPress={about.refetch} />
      <Button label={t('anotherLink')} onPress={onAnother} />
    </Welcome>
  );
}

interface NameFormProps {
  link: DoorLink;
  eventId?: string;
  eventName?: string;
  /** Whoever is signed in is on this event already. */
  isMember: boolean;
}

function NameForm({ link, eventId, eventName, isMember }: NameFormProps): ReactElement {
  const t = useTexts(phoneAccount);
  const { user, expired } = useSession();
  const canContinue = isMember && !expired;
  const isDoorUser = user?.kind === 'door';
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(nameForm),
    defaultValues: { displayName: isDoorUser && !canContinue ? user.displayName : '' },
  });
  const join = useMutation({
    networkMode: 'always',
    mutationFn: async (displayName: string) => {
      const client = await clientFor(link.serverUrl);
      const isSamePerson = user !== undefined && fold(user.displayName) === fold(displayName);
      if (isSamePerson && canContinue) return startAt(`/events/${eventId}`);
      const again = isSamePerson && isDoorUser && eventId === usePreferences.getState().lastEventId;
      if (!again && !(await mayLeave(client))) return;
      await client.join(link.secret, { displayName, again });
      remember({ doorLink: link.url, lastEventId: eventId });
      startAt(`/events/${eventId}`);
    },
  });
  const submit = handleSubmit(({ displayName }) => join.mutate(displayName));
  return (
    <Welcome title={eventName} detail={t('joinDetail')}>
      {canContinue && <ContinueButton isMain eventId={eventId} />}
      <Field
        control={control}
        name="displayName"
        label={t('yourName')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {user && (
        <Text variant="small" tone="caution">
          {t('replacesUser', { name: user.displayName })}
        </Text>
      )}
      {join.error && <Banner tone="danger" text={join.error.message} />}
      <Button kind={canContinue ? 'outline' : 'main'} label={t('join')} busy={join.isPending} onPress={submit} />
      <OpenInApp link={link} />
      {!canContinue && join.isError && <ContinueButton />}
    </Welcome>
  );
}
