import { useClient, useSession, useTexts } from '@guestlist/client/react';
import { linkPaths } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { Button, Field } from '../kit';
import { canChooseServer } from '../platform/device';
import { usePreferences } from '../shell/connection';
import { doorLinkIn, type DoorLink } from './addresses';
import { AskName } from './ask-name';
import { ContinueButton } from './continue-button';
import { Welcome } from './welcome';

const linkForm = v.object({
  link: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((text) => doorLinkIn(text) !== undefined),
  ),
});

export function JoinScreen(): ReactElement {
  const { serverUrl } = useClient();
  const { '#': secret = '', link: handed = '' } = useLocalSearchParams<{ '#'?: string; link?: string }>();
  const [pasted, setPasted] = useState<{ link?: DoorLink }>();
  const { user, expired } = useSession();
  const { doorLink = '' } = usePreferences();
  const lapsed = user?.kind === 'door' && expired ? doorLinkIn(doorLink) : undefined;
  const opened = doorLinkIn(canChooseServer && handed ? handed : `${serverUrl}${linkPaths.door}#${secret}`);
  // A stray tap on another server's link must not take someone away from the door that they are working.
  const mustConfirm = user !== undefined && opened !== undefined && opened.serverUrl !== serverUrl;
  const { link } = pasted ?? { link: mustConfirm ? undefined : (opened ?? lapsed) };

  function take(text: string): void {
    const found = doorLinkIn(text);
    // A page can talk only to the server that it came from.
    if (found && !canChooseServer && found.serverUrl !== serverUrl) void Linking.openURL(found.url);
    else setPasted({ link: found });
  }

  return link ? (
    <AskName link={link} onAnother={() => setPasted({})} />
  ) : (
    <AskLink offered={pasted ? undefined : opened?.url} onLink={take} />
  );
}

/** The way in where a link does not open the app, as with a copy on an iPhone's home screen. */
function AskLink({ offered = '', onLink }: { offered?: string; onLink: (text: string) => void }): ReactElement {
  const t = useTexts(phoneAccount);
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(linkForm), defaultValues: { link: offered } });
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
      <ContinueButton />
    </Welcome>
  );
}
