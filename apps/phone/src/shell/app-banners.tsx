import { useSession, useTexts } from '@guestlist/client/react';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button } from '../kit';
import { useNewRelease } from '../platform/shell';

export function AppBanners(): ReactElement {
  const t = useTexts(phoneAccount);
  const { expired, user } = useSession();
  const startRelease = useNewRelease();
  return (
    <>
      {expired && (
        <Banner text={t('expired')}>
          <Button
            kind="plain"
            label={t('signIn')}
            onPress={() => router.push(user?.kind === 'door' ? '/join' : '/sign-in')}
          />
        </Banner>
      )}
      {startRelease && (
        <Banner tone="good" icon="ready" text={t('newRelease')}>
          <Button kind="plain" label={t('update')} onPress={startRelease} />
        </Banner>
      )}
    </>
  );
}
