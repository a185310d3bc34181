import { useTexts } from '@guestlist/client/react';
import type { Link } from '@guestlist/domain';
import { phoneManage } from '@guestlist/messages/phone-manage';
import type { ReactElement } from 'react';
import { Banner, Button, Text, toast } from '../kit';
import { shareLink } from '../platform/share-link';

export function useShareLink(): (url: string) => Promise<void> {
  const t = useTexts(phoneManage);
  return async (url) => {
    const sharing = await shareLink(url);
    if (sharing !== 'shared') toast({ text: t(sharing === 'copied' ? 'copied' : 'copyByHand') });
  };
}

export function ShownLink({ link: { url, reachable } }: { link: Pick<Link, 'url' | 'reachable'> }): ReactElement {
  const t = useTexts(phoneManage);
  const share = useShareLink();
  return (
    <>
      <Text selectable variant="small" testID="link">
        {url}
      </Text>
      {!reachable && <Banner text={t('unreachableLink')} />}
      <Button icon="share" label={t('shareLink')} onPress={() => share(url)} />
    </>
  );
}
