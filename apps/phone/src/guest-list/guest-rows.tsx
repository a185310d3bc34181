import { useEvent, useEventState, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { findGuests, SHORTEST_QUERY, type EventList, type GuestSearch } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { router } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useEventPath, useIsProducer, useList } from '../event/use-open-event';
import { usePullToRefresh } from '../events/use-pull-to-refresh';
import { Banner, Button, Empty, space, Text, typeScale, View } from '../kit';
import { clearFilters, useSearch } from './door-state';
import { GuestLine } from './guest-line';
import type { Slot } from './row-layout';
import { wordRow } from './row-wording';
import { SlotList } from './slot-list';

export function GuestRows({ onWalkIn }: { onWalkIn: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const language = useLanguage();
  const event = useEvent();
  const path = useEventPath();
  const list = useList();
  const search = useSearch();
  const found = useFromList(useCallback((current: EventList) => findGuests(current, search), [search]));
  const pendingParties = useEventState((state) => state.pendingParties);
  const refresh = usePullToRefresh(() => event.sync());

  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil((typeScale.name.line + typeScale.small.line) * fontScale) + space.lg + 1;
  const headingHeight = Math.ceil(typeScale.label.line * fontScale) + space.lg;
  const open = useCallback((partyId: string) => router.navigate(`${path}/party/${partyId}`), [path]);

  function renderSlot(item: Slot): ReactNode {
    if (typeof item === 'string') {
      return (
        <View key={item} style={{ height: headingHeight, justifyContent: 'flex-end', paddingHorizontal: space.lg }}>
          <Text role="heading" aria-level={2} variant="label" tone="accent">
            {t(item)}
          </Text>
        </View>
      );
    }
    const row = found.rowAt(item);
    if (!row) return null;
    const wording = wordRow(row, list, pendingParties.has(row.party.id), language);
    return <GuestLine key={item} row={wording} height={rowHeight} onOpen={open} />;
  }

  return (
    <>
      {found.hiddenByFilters > 0 && (
        <Banner icon="filter" text={t('hidden', { count: found.hiddenByFilters })}>
          <Button kind="plain" label={t('clearFilters')} onPress={clearFilters} />
        </Banner>
      )}
      <SlotList
        found={found}
        subject={search}
        heights={{ row: rowHeight, heading: headingHeight }}
        renderSlot={renderSlot}
        refresh={refresh}
        empty={found.hiddenByFilters > 0 ? undefined : <NoRows search={search} onWalkIn={onWalkIn} />}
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
