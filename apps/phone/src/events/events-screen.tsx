import { useClient, useEvents, useEventsByDate, useLanguage, useSession, useTexts } from '@guestlist/client/react';
import { zoneIfKnown, type EventSummary } from '@guestlist/domain';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Linking, ScrollView } from 'react-native';
import { Banner, Button, Empty, IconButton, Item, RefreshControl, Screen, Section, space, Text, View } from '../kit';
import { AppBanners } from '../shell/app-banners';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useReadAhead } from './use-read-ahead';

export function EventsScreen(): ReactElement {
  const t = useTexts(phoneAccount);
  const common = useTexts(phoneCommon);
  const { serverUrl, directory, platform } = useClient();
  const canCreate = useSession().user?.kind === 'account';
  const { events, error, refresh } = useEvents();
  const { upcoming, past } = useEventsByDate(events);
  const current = events && [...upcoming, ...past];
  useReadAhead(current);
  useFocusEffect(
    useCallback(() => {
      void directory.refresh();
      // Events are made in the browser, so the list is read again when the app comes back to the front.
      return platform.network.onReconnect(() => void directory.refresh());
    }, [directory, platform]),
  );

  const create = canCreate && (
    <Button
      kind={current?.length ? 'outline' : 'main'}
      icon="add"
      label={t('createEvent')}
      onPress={() => Linking.openURL(`${serverUrl}/manager/events/new`)}
    />
  );
  const lineOf = (event: EventSummary): ReactElement => (
    <EventLine key={event.id} event={event} isStale={error !== undefined} />
  );
  const retry = <Button kind="plain" label={common('retry')} onPress={refresh} />;
  const empty = current ? (
    <Empty title={t('noEvents')} detail={t(canCreate ? 'noEventsProducer' : 'noEventsDoor')}>
      {create || <Button label={t('joinByLink')} onPress={() => router.push('/join')} />}
    </Empty>
  ) : (
    <Empty loading={!error} title={common(error ? 'notLoaded' : 'loading')} detail={error?.message}>
      {error && retry}
    </Empty>
  );

  return (
    <Screen
      fixed
      title={t('events')}
      actions={<IconButton icon="settings" label={t('settings')} onPress={() => router.push('/settings')} />}
      footer={current?.length ? create : undefined}
    >
      <AppBanners />
      {events && error?.status === 0 && (
        <Banner icon="offline" text={t('eventsOffline')}>
          {retry}
        </Banner>
      )}
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: space.lg }}
        refreshControl={<RefreshControl {...usePullToRefresh(refresh)} />}
      >
        {current?.length ? upcoming.map(lineOf) : empty}
        {past.length > 0 && (
          <View style={{ paddingTop: space.xl }}>
            <Section title={t('pastEvents')}>
              <View>{past.map(lineOf)}</View>
            </Section>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

/** Stale counts are left out: they lack this phone's own unsent check-ins, which would seem lost. */
function EventLine({ event, isStale }: { event: EventSummary; isStale: boolean }): ReactElement {
  const { id, name, startsAt, timeZone, venue, counts } = event;
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const when = new Date(startsAt).toLocaleString(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: zoneIfKnown(timeZone),
    hourCycle: 'h23',
  });
  return (
    <Item title={name} detail={[when, venue].filter(Boolean).join('\n')} onPress={() => router.push(`/events/${id}`)}>
      {!isStale && (
        <Text variant="label" tone="faded" style={{ textAlign: 'right' }}>
          <Text variant="title">{`${counts.present.toLocaleString(language)}/${counts.total.toLocaleString(language)}`}</Text>
          {`\n${words('counts.present')}`}
        </Text>
      )}
    </Item>
  );
}
