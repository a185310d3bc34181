import { useTexts } from '@guestlist/client/react';
import { venueTexts } from '@guestlist/messages/venue';
import type { ReactElement } from 'react';
import { Awaiting } from '../kit/lines';
import { PageHeader } from '../kit/page';
import { HomeSide } from './home-side';
import { LaptopSide, LaptopStanding } from './laptop-side';
import { Setbacks } from './setbacks';
import { useVenue } from './use-venue';

export function VenuePage(): ReactElement {
  const t = useTexts(venueTexts);
  const venue = useVenue();
  if (!venue.data) return <Awaiting query={venue} />;
  const { atHome, onLaptop, setbacks } = venue.data;
  return (
    <>
      <PageHeader title={t(onLaptop ? 'here.title' : 'home.make')} hint={atHome && t('home.intro')} />
      {onLaptop && <LaptopStanding {...onLaptop} />}
      {setbacks.length > 0 && <Setbacks setbacks={setbacks} />}
      {atHome ? <HomeSide {...atHome} /> : <LaptopSide />}
    </>
  );
}
