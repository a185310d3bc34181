import { useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EventBanners } from '../event/event-banners';
import { useEventPath, useIsProducer, useSetup } from '../event/use-open-event';
import { Button, Fill, IconButton, Row, Screen, Touchable, WhileInFront } from '../kit';
import { useScreenAwake } from '../platform/feedback';
import { Readiness } from '../shift/readiness';
import { Counters } from './counters';
import { useAdmission, useSearch } from './door-state';
import { FilterBar } from './filter-bar';
import { GuestRows } from './guest-rows';
import { PlaceCard } from './place-card';
import { SearchBox } from './search-box';
import { useIsCrowded, useIsShort } from './use-is-crowded';
import { useWarmUp } from './use-warm-up';

export function GuestListScreen(): ReactElement {
  useScreenAwake();
  useWarmUp();
  return (
    <WhileInFront>
      <GuestList />
    </WhileInFront>
  );
}

function GuestList(): ReactElement {
  const t = useTexts(phoneDoor);
  const path = useEventPath();
  const isProducer = useIsProducer();
  const isCrowded = useIsCrowded();
  const isShort = useIsShort();
  const cardNeedsRoom = useAdmission(({ admission }) => isShort && admission !== undefined);

  function registerWalkIn(): void {
    const name = useSearch.getState().query?.trim();
    router.push({ pathname: `${path}/walk-in`, params: name ? { name } : {} });
  }

  const footer = (
    <Row>
      <Fill>
        <Touchable onPress={() => router.push(`${path}/shift`)}>
          <Readiness />
        </Touchable>
      </Fill>
      <Button icon="walkIn" label={t('walkIn')} onPress={registerWalkIn} />
    </Row>
  );
  return (
    <Screen
      fixed
      aboveTabs={isProducer && !isCrowded}
      title={useSetup().name}
      onBack={() => router.dismissTo('/events')}
      actions={
        isProducer && <IconButton icon="add" label={t('addGuest')} onPress={() => router.push(`${path}/guest/new`)} />
      }
      masthead={!isCrowded && <Counters />}
      footer={footer}
    >
      <SearchBox />
      {!isCrowded && !cardNeedsRoom && <FilterBar />}
      <EventBanners />
      <PlaceCard />
      <GuestRows onWalkIn={registerWalkIn} />
    </Screen>
  );
}
