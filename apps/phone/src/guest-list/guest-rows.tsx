import { useEvent, useEventState, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { SHORTEST_QUERY, type EventList, type GuestSearch } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsProducer, useList } from '../event/use-open-event';
import { usePullToRefresh } from '../events/use-pull-to-refresh';
import { Banner, Button, Empty, space, Text, typeScale, View } from '../kit';
import { clearFilters, useMarkedRow, useSearch, type RowTarget } from './door-state';
import { findAtDoor } from './find-at-door';
import { GuestLine } from './guest-line';
import type { Slot } from './row-layout';
import { wordRow } from './row-wording';
import { SlotList } from './slot-list';

interface Props {
  onOpen: (target: RowTarget) => void;
  onCheckIn: (target: RowTarget) => unknown;
  onWalkIn: () => void;
}

export function GuestRows({ onWalkIn, ...actions }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const language = useLanguage();
  const event = useEvent();
  const list = useList();
  const search = useSearch();
  const { marked } = useMarkedRow();
  const found = useFromList(useCallback((current: EventList) => findAtDoor(current, search), [search]));
  const pendingParties = useEventState((state) => state.pendingParties);
  const refresh = usePullToRefresh(() => event.sync());

  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil((typeScale.name.line + typeScale.small.line) * fontScale) + space.lg + 1;
  const { size } = useMemo(() => StyleSheet.create({ size: { height: rowHeight } }), [rowHeight]);
  const headingHeight = Math.ceil(typeScale.label.line * fontScale) + space.lg;

  // No keys here: on a phone the list reuses a row's views for the next row, which a key would prevent.
  function renderSlot(item: Slot): ReactNode {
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
    const wording = wordRow(row, list, pendingParties.has(row.party.id), language);
    return <GuestLine row={wording} size={size} isMarked={marked?.partyId === row.party.id} {...actions} />;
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
        markedRow={marked?.place}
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
