import { useEventState, useTexts } from '@guestlist/client/react';
import { headsOf } from '@guestlist/domain';
import { liveTexts } from '@guestlist/messages/live';
import type { ReactNode } from 'react';
import { Banner } from '../kit';

/** For everyone at the door. It rests on this device's own list, so it shows offline too. */
export function HeadsWarning(): ReactNode {
  const t = useTexts(liveTexts);
  const contracted = useEventState(({ list, setup }) =>
    list && setup?.headsContracted !== undefined && headsOf(list).runOut ? setup.headsContracted : undefined,
  );
  return contracted !== undefined && <Banner text={t('runOut', { contracted })} />;
}
