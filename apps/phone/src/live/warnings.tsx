import { useEventState, useLiveNotices, useTexts } from '@guestlist/client/react';
import { headsOf } from '@guestlist/domain';
import { liveTexts } from '@guestlist/messages/live';
import type { ReactNode } from 'react';
import { Banner, toast } from '../kit';

/** For everyone at the door. It rests on this device's own list, so it shows offline too. */
export function HeadsWarning(): ReactNode {
  const t = useTexts(liveTexts);
  const contracted = useEventState(({ list, setup }) =>
    list && setup?.headsContracted !== undefined && headsOf(list).runOut ? setup.headsContracted : undefined,
  );
  return contracted !== undefined && <Banner text={t('runOut', { contracted })} />;
}

/** For the producer, on whichever of the event's screens is open. */
export function LiveNotices(): null {
  useLiveNotices(({ text, isTrouble }) => toast({ text, failed: isTrouble }));
  return null;
}
