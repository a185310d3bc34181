import { useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { router } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { AlreadyIn } from '../check-in/already-in';
import { OccasionButton } from '../event/door-occasion';
import { EventBanners } from '../event/event-banners';
import { useEventPath, useIsProducer, useSetup } from '../event/use-open-event';
import { AfterFirstFrame, afterPaint, Button, Fill, IconButton, Row, Screen, Touchable, View } from '../kit';
import { Readiness } from '../shift/readiness';
import { Counters } from './counters';
import { choose, useAdmission, useSearch, type Found } from './door-state';
import { EntranceButton, EntranceQuestion } from './entrance';
import { FilterBar } from './filter-bar';
import { GuestRows } from './guest-rows';
import { PartyPane } from './party-pane';
import { PlaceCard } from './place-card';
import { RepeatedWalkIn } from './repeated-walk-in';
import { SearchBox } from './search-box';
import { useIsCrowded, useRoomForCard } from './use-is-crowded';
import { useRowCheckIn } from './use-row-check-in';
import { useWarmUp } from './use-warm-up';

/** Two phones' widths, which the smallest tablets have when upright. */
const SIDE_BY_SIDE_WIDTH = 720;

interface Props {
  isInFront: boolean;
  /** Shows a party on a screen of its own. */
  onOpen: (found: Found) => void;
}

export function GuestListScreen({ isInFront, onOpen }: Props): ReactElement {
  useWarmUp(isInFront);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const input = useRef<TextInput>(null);
  const { admission } = useAdmission();
  // Raising the keyboard is slow, so the table shows first.
  useEffect(
    () => (admission && isInFront ? afterPaint(() => input.current?.focus()) : undefined),
    [admission, isInFront],
  );
  return (
    <View style={styles.sides}>
      <GuestList input={input} onOpen={isWide ? choose : onOpen} />
      {isWide && <PartyPane />}
    </View>
  );
}

const GuestList = memo(function GuestList({
  input,
  onOpen,
}: Pick<Props, 'onOpen'> & { input: RefObject<TextInput | null> }): ReactElement {
  const t = useTexts(phoneDoor);
  const path = useEventPath();
  const isProducer = useIsProducer();
  const isCrowded = useIsCrowded();
  const { hidesCounters, hidesFilters } = useRoomForCard();
  const [refusedId, setRefusedId] = useState<string>();
  const checkIn = useRowCheckIn(setRefusedId);

  function registerWalkIn(): void {
    const typed = useSearch.getState().query?.trim();
    router.push({ pathname: `${path}/walk-in`, params: typed ? { typed } : {} });
  }

  const footer = (
    <Row>
      <Fill>
        <Touchable onPress={() => router.push(`${path}/shift`)}>
          <AfterFirstFrame>
            <Readiness />
          </AfterFirstFrame>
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
        <>
          <OccasionButton />
          <EntranceButton />
          {isProducer && (
            <IconButton icon="add" label={t('addGuest')} onPress={() => router.push(`${path}/guest/new`)} />
          )}
        </>
      }
      masthead={!isCrowded && !hidesCounters && <Counters />}
      footer={footer}
    >
      <SearchBox input={input} onCheckIn={checkIn} />
      {!isCrowded && !hidesFilters && <FilterBar />}
      <EventBanners />
      {!isProducer && !isCrowded && <EntranceQuestion />}
      <RepeatedWalkIn />
      <PlaceCard />
      <GuestRows onOpen={onOpen} onCheckIn={checkIn} onWalkIn={registerWalkIn} />
      {refusedId && <AlreadyIn personId={refusedId} onClose={() => setRefusedId(undefined)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: 'row' } });
