import { useDoorDevices, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { disableVenueLink, enableVenueLink, LAPTOP_USER_ID, type AtHome } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import { venueErrors } from '@guestlist/messages/venue-errors';
import { Button, Stack, Text } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Help } from '../kit/lines';
import { Section } from '../kit/page';
import { Problem } from '../kit/states';
import { LinkField } from '../links/link-field';
import { useContactTime } from './use-venue';

function Laptops({ madeBy, onOtherRelease }: AtHome): ReactNode {
  const t = useTexts(venueTexts);
  const error = useTexts(venueErrors);
  const time = useContactTime();
  const laptops = useDoorDevices().devices.filter(({ userId }) => userId === LAPTOP_USER_ID);
  if (laptops.length === 0 && !madeBy) return null;
  return (
    <Section title={t('home.laptops')}>
      <Stack align="start" maw="44rem">
        {laptops.length === 0 && <Help>{t('home.none')}</Help>}
        {laptops.map(({ deviceId, state, heardAt, waiting }) => (
          <div key={deviceId}>
            <Text fw={600}>{t(`home.${state}`)}</Text>
            <Help>{`${t('spokeAt', { time: time(heardAt) })} · ${t('waiting', { count: waiting })}`}</Help>
            {state === 'on_shift' && onOtherRelease.includes(deviceId) && <Problem message={error('other_release')} />}
          </div>
        ))}
      </Stack>
    </Section>
  );
}

export function HomeSide(atHome: AtHome): ReactElement {
  const t = useTexts(venueTexts);
  const call = { params: { eventId: useEvent().eventId } };
  const make = useEndpointAction(enableVenueLink);
  const revoke = useEndpointAction(disableVenueLink);
  const [isRevoking, setRevoking] = useState(false);
  const { link, madeBy } = atHome;
  return (
    <>
      <Section title={t('home.before')}>
        <Stack align="start" maw="44rem">
          {link && <LinkField label={t('home.link')} link={link} isMain />}
          {madeBy && <Help>{link ? t('home.steps') : t('home.madeBy', { name: madeBy })}</Help>}
          {madeBy ? (
            <Button variant="outline" color="red" onClick={() => setRevoking(true)}>
              {t('home.revoke')}
            </Button>
          ) : (
            <Button onClick={() => make.mutate(call)}>{t('home.make')}</Button>
          )}
          <Problem message={make.error?.message} />
        </Stack>
      </Section>
      <Laptops {...atHome} />
      {isRevoking && (
        <Confirm
          title={t('home.revoke')}
          action={t('home.revoke')}
          onConfirm={() => revoke.mutateAsync(call)}
          onClose={() => setRevoking(false)}
        >
          <Help>{t('home.revokeQuestion')}</Help>
        </Confirm>
      )}
    </>
  );
}
