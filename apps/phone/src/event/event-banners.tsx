import { noticeText } from '@guestlist/client';
import { useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { refusals } from '@guestlist/messages/refusals';
import { memo, type ReactElement } from 'react';
import { Banner, IconButton } from '../kit';
import { HeadsWarning } from '../live/warnings';
import { AppBanners } from '../shell/app-banners';
import { Attention } from './attention';
import { useSetup } from './use-open-event';

function LivePaused(): ReactElement {
  const t = useTexts(phoneDoor);
  const count = useEventState((state) => state.pending);
  return <Banner icon="offline" text={count > 0 ? `${t('livePaused')} ${t('unsent', { count })}.` : t('livePaused')} />;
}

/** Whatever the user must know before trusting the list. Notices come one at a time, until each is dismissed. */
export const EventBanners = memo(function EventBanners(): ReactElement {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const event = useEvent();
  const setup = useSetup();
  const language = useLanguage();
  const [notice, ...others] = useEventState((state) => state.notices);
  const text = notice ? noticeText(notice, setup, language) : '';
  return (
    <>
      <AppBanners />
      {useEventState((state) => state.storageFailed) && <Banner tone="danger" text={t('storageFailed')} />}
      {useEventState((state) => state.serverOutdated) && (
        <Banner tone="danger" text={refusals[language].serverOutdated} />
      )}
      {useEventState((state) => !state.complete) && <Banner text={t('incomplete')} />}
      {useEventState((state) => state.connection === 'paused') && <LivePaused />}
      <HeadsWarning />
      <Attention />
      {notice && (
        <Banner tone="danger" text={others.length > 0 ? t('moreNotices', { text, count: others.length }) : text}>
          <IconButton icon="close" label={common('dismiss')} onPress={() => event.dismiss(notice.id)} />
        </Banner>
      )}
    </>
  );
});
