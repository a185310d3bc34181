import { useEvent, useEventState, useFromList, useTexts } from '@guestlist/client/react';
import {
  findGuests,
  hasNamesake,
  SHORTEST_QUERY,
  type EventList,
  type FoundGuests,
  type GuestSearch,
} from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useEventPath, useIsProducer, useList } from '../event/use-open-event';
import { usePullToRefresh } from '../events/use-pull-to-refresh';
import { Banner, Button, Empty, space, Text, typeScale } from '../kit';
import { clearFilters, useSearch } from './door-state';
import { GuestLine } from './guest-line';

/** A row's place in the results, or the heading above a section. */
type Slot = number | 'similar' | 'field' | 'staff';

/** The list is given this many rows, and more as it scrolls, so a keystroke's cost does not grow with the event. */
const FIRST_WINDOW = 30;
const WINDOW_GROWTH = 3;

function slotsOf({ sections }: FoundGuests, limit: number): Slot[] {
  return sections.flatMap(({ section, start, length }) => {
    const rows = Array.from({ length: Math.min(length, limit - start) }, (_, offset) => start + offset);
    return section === 'all' || section === 'name' || rows.length === 0 ? rows : [section, ...rows];
  });
}

export function GuestRows({ onWalkIn }: { onWalkIn: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const event = useEvent();
  const path = useEventPath();
  const list = useList();
  const search = useSearch();
  const found = useFromList(useCallback((current: EventList) => findGuests(current, search), [search]));
  const pendingParties = useEventState((state) => state.pendingParties);
  const [grown, setGrown] = useState({ search, limit: FIRST_WINDOW });
  const limit = grown.search === search ? grown.limit : FIRST_WINDOW;
  const slots = useMemo(() => slotsOf(found, limit), [found, limit]);
  const refresh = usePullToRefresh(() => event.sync());

  const scroller = useRef<LegendListRef>(null);
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) void scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil((typeScale.name.line + typeScale.small.line) * fontScale) + space.lg + 1;
  const headingHeight = Math.ceil(typeScale.label.line * fontScale) + space.lg;
  const open = useCallback((partyId: string) => router.navigate(`${path}/party/${partyId}`), [path]);

  function renderSlot({ item }: { item: Slot }): ReactNode {
    if (typeof item === 'string') {
      return (
        <View style={{ height: headingHeight, justifyContent: 'flex-end', paddingHorizontal: space.lg }}>
          <Text role="heading" aria-level={2} variant="label" tone="accent">
            {t(item)}
          </Text>
        </View>
      );
    }
    const row = found.rowAt(item);
    if (!row) return null;
    return (
      <GuestLine
        {...row}
        setup={list.setup}
        isPending={pendingParties.has(row.party.id)}
        isNamesake={hasNamesake(list, row.party)}
        height={rowHeight}
        onOpen={open}
      />
    );
  }

  return (
    <>
      {found.hiddenByFilters > 0 && (
        <Banner icon="filter" text={t('hidden', { count: found.hiddenByFilters })}>
          <Button kind="plain" label={t('clearFilters')} onPress={clearFilters} />
        </Banner>
      )}
      <LegendList
        key={fontScale}
        ref={scroller}
        style={{ flex: 1 }}
        data={slots}
        extraData={found}
        keyExtractor={String}
        renderItem={renderSlot}
        recycleItems
        drawDistance={rowHeight * 2}
        estimatedItemSize={rowHeight}
        getFixedItemSize={(slot) => (typeof slot === 'string' ? headingHeight : rowHeight)}
        maintainVisibleContentPosition={false}
        onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
        onEndReached={() => limit < found.length && setGrown({ search, limit: limit * WINDOW_GROWTH })}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={found.hiddenByFilters > 0 ? undefined : <NoRows search={search} onWalkIn={onWalkIn} />}
        testID="guest-rows"
        {...refresh}
      />
    </>
  );
}

function NoRows({
  search: { query = '', ...filters },
  onWalkIn,
}: {
  search: GuestSearch;
  onWalkIn: () => void;
}): ReactElement {
  const t = useTexts(phoneDoor);
  const isProducer = useIsProducer();
  if (query.trim().length >= SHORTEST_QUERY) {
    return (
      <Empty title={t('nobody')}>
        <Button kind="main" icon="walkIn" label={t('registerAsWalkIn')} onPress={onWalkIn} />
        <Text tone="faded" centred>
          {t('nobodyDetail')}
        </Text>
      </Empty>
    );
  }
  if (!Object.values(filters).some(Boolean))
    return <Empty title={t('emptyList')} detail={t(isProducer ? 'emptyProducer' : 'emptyDoor')} />;
  return (
    <Empty title={t('nobodyFits')}>
      <Button label={t('clearFilters')} onPress={clearFilters} />
    </Empty>
  );
}
