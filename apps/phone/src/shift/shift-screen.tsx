import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneShift } from '@guestlist/messages/phone-shift';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { EventBanners } from '../event/event-banners';
import { useEventPath } from '../event/use-open-event';
import { Banner, Button, goBack, Item, Screen, Section, Text } from '../kit';
import { ShownLink } from '../manage/shown-link';
import { usePreferences } from '../shell/connection';
import { Readiness } from './readiness';

export function ShiftScreen(): ReactElement {
  const t = useTexts(phoneShift);
  const door = useTexts(phoneDoor);
  const event = useEvent();
  const path = useEventPath();
  const pending = useEventState((state) => state.pending);
  const { doorLink } = usePreferences();
  const sync = useMutation({ networkMode: 'always', mutationFn: () => event.sync() });
  const end = useMutation({ networkMode: 'always', mutationFn: () => event.endShift() });
  const isInBrowser = Platform.OS === 'web';

  const footer = (
    <>
      {end.data?.status === 'unsent' && pending > 0 && <Banner tone="danger" text={t('shiftUnsent')} />}
      <Text variant="small" tone="faded">
        {t('endShiftDetail')}
      </Text>
      <Button kind="main" label={t('endShift')} busy={end.isPending} onPress={() => end.mutate()} />
    </>
  );
  return (
    <Screen title={t('shift')} onBack={() => goBack(path)} footer={footer}>
      <EventBanners />
      <Item title={door('unsent', { count: pending })} detail={event.user.displayName} />
      <Readiness />
      {isInBrowser && !isSecureContext && <Banner text={t('keepOpen')} />}
      <Button label={t('sendNow')} busy={sync.isPending} onPress={() => sync.mutate()} />
      {isInBrowser && event.user.kind === 'door' && doorLink && (
        <Section title={t('install')}>
          <Text tone="faded">{t('installDetail')}</Text>
          <ShownLink link={{ url: doorLink, reachable: true }} />
        </Section>
      )}
    </Screen>
  );
}
