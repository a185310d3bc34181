import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { venueTexts } from '@guestlist/messages/venue';
import { venueErrors } from '@guestlist/messages/venue-errors';
import { Button } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { Banner, Empty } from '../kit/states';
import { useContactTime, useVenue } from './use-venue';

const REFRESH_MS = 2000;

function VenueBanner({ children }: { children: string }): ReactElement {
  const t = useTexts(venueTexts);
  return (
    <Banner tone="caution">
      <span>{children}</span>
      <Button component={Link} href={`/events/${useEvent().eventId}/venue`} size="compact-sm" variant="subtle">
        {t('open')}
      </Button>
    </Banner>
  );
}

/** On every page of an event. One that never went to a venue shows nothing, and is not asked about again. */
export function VenueBanners({ isHidden }: { isHidden: boolean }): ReactNode {
  const t = useTexts(venueTexts);
  const time = useContactTime();
  const { onLaptop, atHome, setbacks = [] } = useVenue().data ?? {};
  useVenue((onLaptop ?? atHome?.madeBy) ? REFRESH_MS : false);
  // Once access ends nothing more is asked, and the last answer would show work as waiting that was handed in.
  const accessEnded = useEventState((state) => state.accessEnded);
  if (isHidden || accessEnded) return null;
  return (
    <>
      {onLaptop?.problem && (
        <VenueBanner>
          {`${t('here.apart', { time: time(onLaptop.caughtUpAt) })} · ${t('waiting', { count: onLaptop.waiting })}`}
        </VenueBanner>
      )}
      {setbacks.length > 0 && <VenueBanner>{t('setbacks.count', { count: setbacks.length })}</VenueBanner>}
    </>
  );
}

/** Wraps a page whose work is not done on a laptop. */
export function OnlyAtHome({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts(venueTexts);
  const error = useTexts(venueErrors);
  return useVenue().data?.onLaptop ? <Empty title={t('here.atHome')}>{error('stays_at_home')}</Empty> : children;
}
