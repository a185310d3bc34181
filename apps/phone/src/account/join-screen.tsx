import { useClient, useSession, useTexts } from '@guestlist/client/react';
import { describeLink, joinByLink, linkPaths, nameSchema } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { Banner, Button, Empty, Field, Text } from '../kit';
import { canChooseServer } from '../platform/device';
import { clientFor, remember } from '../shell/connection';
import { startAt } from '../shell/start-at';
import { doorLinkIn, type DoorLink } from './addresses';
import { Welcome } from './welcome';

const linkForm = v.object({
  link: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((text) => doorLinkIn(text) !== undefined),
  ),
});
const nameForm = v.object({ displayName: nameSchema });

export function JoinScreen(): ReactElement {
  const { serverUrl } = useClient();
  const { '#': secret = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [pasted, setPasted] = useState<{ link?: DoorLink }>();
  const link = pasted ? pasted.link : doorLinkIn(`${serverUrl}${linkPaths.door}#${secret}`);

  function take(text: string): void {
    const found = doorLinkIn(text);
    // A page can talk only to the server that it came from.
    if (found && !canChooseServer && found.serverUrl !== serverUrl) void Linking.openURL(found.url);
    else setPasted({ link: found });
  }

  return link ? <AskName link={link} onAnother={() => setPasted({})} /> : <AskLink onLink={take} />;
}

/** The way in for the native app, and for a copy on an iPhone's home screen, which links never open. */
function AskLink({ onLink }: { onLink: (text: string) => void }): ReactElement {
  const t = useTexts(phoneAccount);
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(linkForm), defaultValues: { link: '' } });
  const submit = handleSubmit(({ link }) => onLink(link));
  return (
    <Welcome detail={t('pasteLink')}>
      <Field
        control={control}
        name="link"
        label={t('doorLink')}
        invalid={t('badLink')}
        inputMode="url"
        autoCapitalize="none"
        onSubmitEditing={() => void submit()}
      />
      <Button kind="main" label={t('continue')} onPress={submit} />
      <Button label={t('haveAccount')} onPress={() => router.dismissTo('/sign-in')} />
    </Welcome>
  );
}

function AskName({ link, onAnother }: { link: DoorLink; onAnother: () => void }): ReactElement {
  const t = useTexts(phoneAccount);
  const common = useTexts(phoneCommon);
  const { user, expired } = useSession();
  const { secret, serverUrl } = link;
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(nameForm),
    defaultValues: { displayName: '' },
  });
  const about = useQuery({
    queryKey: [link.url],
    queryFn: async () => {
      const client = await clientFor(serverUrl);
      const described = await client.call(describeLink, { body: { secret } });
      const directory = client.session.state.getState().user && client.directory;
      await directory?.refresh();
      return { ...described, isMember: directory?.state.getState().events?.some(({ id }) => id === described.eventId) };
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const join = useMutation({
    networkMode: 'always',
    mutationFn: async (displayName: string) => {
      const client = await clientFor(serverUrl);
      const grant = await client.call(joinByLink, { body: { secret, displayName } });
      if (client.session.state.getState().user) await client.signOut();
      await client.session.begin(grant);
      remember({ doorLink: link.url });
      startAt(`/events/${grant.eventId}`);
    },
  });
  const submit = handleSubmit(({ displayName }) => join.mutate(displayName));

  if (about.isPending)
    return (
      <Welcome detail="">
        <Empty loading title={common('loading')} />
      </Welcome>
    );
  if (about.data?.kind !== 'door') {
    return (
      <Welcome detail={about.error?.message ?? t('badLink')}>
        <Button kind="main" label={common('retry')} onPress={about.refetch} />
        <Button label={t('anotherLink')} onPress={onAnother} />
      </Welcome>
    );
  }
  const { eventName, eventId, isMember } = about.data;
  const canContinue = user && isMember && !expired;
  return (
    <Welcome title={eventName} detail={t('joinDetail')}>
      {canContinue && (
        <Button
          kind="main"
          label={t('continueAs', { name: user.displayName })}
          onPress={() => startAt(`/events/${eventId}`)}
        />
      )}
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
    </Welcome>
  );
}
