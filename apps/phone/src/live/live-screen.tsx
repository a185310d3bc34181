import { useFromList, useTexts } from '@guestlist/client/react';
import { useDoorDevices, useWording } from '@guestlist/client/react/reports';
import { figuresOf, linesOf, tablesOf, type DoorDevice, type EventList, type PersonLine } from '@guestlist/domain';
import {
  curveSection,
  deviceWording,
  entranceSections,
  headsText,
  joined,
  marksText,
} from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { OccasionButton } from '../event/door-occasion';
import { EventBanners } from '../event/event-banners';
import { Counters } from '../guest-list/counters';
import { Button, Screen, Section, space, Text, View } from '../kit';
import { Ledger, LedgerSection } from '../report/ledger';
import { useRoomMap } from '../room/use-room-map';
import { Curve } from './curve';
import { useShowMore } from './use-show-more';

/** With more, only those in trouble are listed at first, so that the arrivals stay in view. */
const FEW_DEVICES = 4;

export function LiveScreen(): ReactElement {
  const t = useTexts(liveTexts);
  // A tab stays mounted behind the guest list, where a check-in must not pay for drawing it.
  const isFocused = useIsFocused();
  return (
    <Screen
      aboveTabs
      title={t('title')}
      actions={isFocused && <OccasionButton />}
      masthead={isFocused && <Counters />}
      fixed
    >
      {isFocused && <EventBanners />}
      {isFocused && <Dashboard />}
    </Screen>
  );
}

function Dashboard(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const figures = useFromList(figuresOf);
  const map = useRoomMap();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg, gap: space.lg }}>
      <Ledger label={t('heads')} value={headsText(figures.heads, say.language)} large />
      {entranceSections(figures, say).map((section) => (
        <LedgerSection key={section.key} section={section} />
      ))}
      <Devices />
      {map && <map.RoomFilling />}
      {figures.curve.length > 0 && <Curve section={curveSection(figures, say)} />}
      <Section title={t('latest')}>
        {figures.latest.length === 0 && <Text tone="faded">{t('nobodyYet')}</Text>}
        <People lines={figures.latest} />
      </Section>
      <Tables />
      <StillMissing count={figures.noShows} />
    </ScrollView>
  );
}

function Devices(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const { devices, status } = useDoorDevices();
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && devices.length > FEW_DEVICES;
  const needsLook = (device: DoorDevice): boolean =>
    device.mayHoldWork || (device.state === 'on_shift' && !device.readyOffline);
  const shown = isFolded ? devices.filter(needsLook) : devices;
  const folded = devices.length - shown.length;
  return (
    <Section title={t('devices')}>
      {status === 'stale' && <Text tone="caution">{t('devicesUnknown')}</Text>}
      <View>
        {shown.map((device) => {
          const { standing, tone, detail } = deviceWording(device, say);
          return (
            <Ledger key={device.userId + device.deviceId} named label={device.displayName} detail={detail}>
              <Text variant="small" strong tone={tone}>
                {standing}
              </Text>
            </Ledger>
          );
        })}
      </View>
      {folded > 0 && (
        <Button kind="plain" label={t('showSoundDevices', { total: folded })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

function People({ lines }: { lines: PersonLine[] }): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  return (
    <View>
      {lines.map((line) => (
        <Ledger
          key={line.id}
          named
          label={say.name(line)}
          value={line.attended ? say.arrival(line) : undefined}
          detail={joined(
            marksText(line, say),
            say.table(line.table),
            line.attended ? t('servedBy', { name: line.servedBy }) : say.company(line),
          )}
        />
      ))}
    </View>
  );
}

function Tables(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const tables = useFromList(tablesOf);
  const { shown, more } = useShowMore(tables.length);
  return (
    <Section title={t('tables')}>
      {tables.length === 0 && <Text tone="faded">{t('noTables')}</Text>}
      <View>
        {tables.slice(0, shown).map(({ key, label, arrived, expected }) => (
          <Ledger key={key} label={say.table(label)} value={t('arrivedOf', { arrived, expected })} />
        ))}
      </View>
      {more}
    </Section>
  );
}

function StillMissing({ count }: { count: number }): ReactElement {
  const t = useTexts(liveTexts);
  const { term } = useWording();
  const { shown, more } = useShowMore(count);
  const lines = useFromList(useCallback((list: EventList) => linesOf(list, 'noShows', 0, shown), [shown]));
  return (
    <Section title={t('missing')}>
      <Text tone="faded">{count === 0 ? t('nobodyMissing') : term('people', { count })}</Text>
      <People lines={lines} />
      {more}
    </Section>
  );
}
