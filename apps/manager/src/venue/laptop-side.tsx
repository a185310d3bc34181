import { useEndpoint, useEndpointAction, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { inviteProducersPhone, readEventLink, type OnLaptop } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import { venueErrors } from '@guestlist/messages/venue-errors';
import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Help } from '../kit/lines';
import { Section } from '../kit/page';
import { Banner, Problem } from '../kit/states';
import { LinkField } from '../links/link-field';
import { DoorPoster, LinkCode } from '../staff/door-poster';
import { Finish } from './finish';
import { useContactTime } from './use-venue';

/** The code must follow the laptop's address when it joins the venue's network. */
const POLLING = { refetchInterval: 5000 };

export function LaptopStanding({ home, caughtUpAt, waiting, problem }: OnLaptop): ReactElement {
  const t = useTexts(venueTexts);
  const error = useTexts(venueErrors);
  const time = useContactTime()(caughtUpAt);
  const count = useEventState((state) => state.counts.total);
  const { host } = new URL(home);
  return (
    <Stack component="output" gap="xs" mb="lg" maw="44rem">
      <Text className="serif" fz="xl" fw={600}>
        {t('here.ready', { count, time })}
      </Text>
      <Help>{`${problem ? t('spokeAt', { time }) : t('here.connected', { home: host })} · ${t('waiting', { count: waiting })}`}</Help>
      {problem === 'unreachable' ? (
        <Banner tone="caution">{t('here.offline', { home: host })}</Banner>
      ) : (
        <Problem message={problem && error(problem)} />
      )}
    </Stack>
  );
}

export function LaptopSide(): ReactElement {
  const t = useTexts(venueTexts);
  const { eventId } = useEvent();
  const door = useEndpoint(readEventLink, { params: { eventId, kind: 'door' } }, POLLING).data;
  const invite = useEndpointAction(inviteProducersPhone);
  return (
    <>
      <Section title={t('here.door')} hint={t('here.doorHint')}>
        <Stack align="start" maw="44rem">
          {door?.link && <DoorPoster link={door.link} />}
          {door &&
            (door.link ? (
              <LinkField label={t('here.doorLink')} link={door.link} />
            ) : (
              <Problem message={t('here.noDoorLink')} />
            ))}
        </Stack>
      </Section>
      <Section title={t('here.producer')} hint={t('here.producerHint')}>
        <Stack align="start" maw="44rem">
          <Button variant="default" onClick={() => invite.mutate({ params: { eventId } })}>
            {t('here.showProducerCode')}
          </Button>
          {invite.data && <LinkCode link={invite.data} title={t('here.producerLink')} />}
          {invite.data && <LinkField label={t('here.producerLink')} link={invite.data} />}
          <Problem message={invite.error?.message} />
        </Stack>
      </Section>
      <Finish />
    </>
  );
}
