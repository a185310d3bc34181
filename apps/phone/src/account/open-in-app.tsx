import { useClient, useTexts } from '@guestlist/client/react';
import { serverInfo } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../kit';
import { appLinkFor, type DoorLink } from './addresses';

/** Phones hand a link to the app by themselves only from its own HTTPS server, and never from a laptop's address. */
export function OpenInApp({ link }: { link: DoorLink }): ReactNode {
  const t = useTexts(phoneAccount);
  const client = useClient();
  const { data } = useQuery({
    queryKey: ['server'],
    queryFn: () => client.call(serverInfo, {}),
    enabled: Platform.OS === 'web',
  });
  return (
    data?.hasNativeApp && (
      <Button kind="plain" label={t('openInApp')} onPress={() => Linking.openURL(appLinkFor(link))} />
    )
  );
}
