import { useClient, useLanguage, useSession, useTexts } from '@guestlist/client/react';
import { languages } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { Button, Choice, goBack, Item, Screen } from '../kit';
import { remember } from '../shell/connection';
import { mayLeave } from './may-leave';
import { PrivacyLink } from './privacy-link';

export function SettingsScreen(): ReactElement {
  const t = useTexts(phoneAccount);
  const words = useTexts(vocabulary);
  const client = useClient();
  const { user } = useSession();

  async function signOut(): Promise<void> {
    if (!(await mayLeave(client))) return;
    remember({ doorLink: undefined });
    await client.signOut();
  }

  return (
    <Screen title={t('settings')} onBack={() => goBack('/events')}>
      <Item title={user?.displayName ?? ''} detail={[user?.login, client.serverUrl].filter(Boolean).join('\n')} />
      <Choice
        label={t('language')}
        options={languages.map((value) => ({ value, label: words(`language.${value}`) }))}
        value={useLanguage()}
        onChange={(language) => remember({ language })}
      />
      <Button icon="left" label={t('signOut')} onPress={signOut} />
      <PrivacyLink />
    </Screen>
  );
}
