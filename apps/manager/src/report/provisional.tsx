import { useEndpointAction, useEvent, useTexts, useWording } from '@guestlist/client/react';
import {
  differentPeopleIntents,
  personLineOf,
  samePersonIntents,
  writeOffDevice,
  type Caveat,
  type Intent,
  type LookAlikeWalkIn,
} from '@guestlist/domain';
import { whoText } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Section } from '../kit/page';
import { Banner } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { useShowMore } from '../kit/use-show-more';

export function Provisional({ caveats }: { caveats: Caveat[] }): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const { eventId } = useEvent();
  const writeOff = useEndpointAction(writeOffDevice);
  const [lost, setLost] = useState<Extract<Caveat, { kind: 'device' }>>();
  return (
    <>
      {caveats.length > 0 && (
        <Banner tone="caution">
          <Stack gap={0} flex={1}>
            <strong>{say.t('provisional')}</strong>
            {caveats.map((caveat, index) => (
              <Group key={index} justify="end" gap={0}>
                <Text span inherit flex="1 1 16rem">
                  {say.caveat(caveat)}
                </Text>
                {caveat.kind === 'device' && (
                  <Button size="compact-sm" variant="subtle" flex="none" onClick={() => setLost(caveat)}>
                    {t('writeOff')}
                  </Button>
                )}
              </Group>
            ))}
          </Stack>
        </Banner>
      )}
      {lost && (
        <Confirm
          title={t('writeOffTitle', { name: lost.displayName })}
          action={t('writeOff')}
          onConfirm={() => writeOff.mutateAsync({ params: { eventId, deviceId: lost.deviceId, userId: lost.userId } })}
          onClose={() => setLost(undefined)}
        >
          {t('writeOffDetail')}
        </Confirm>
      )}
    </>
  );
}

export function LookAlikes({ lookAlikes }: { lookAlikes: LookAlikeWalkIn[] }): ReactNode {
  const t = useTexts(reportScreens);
  const say = useWording();
  const submit = useSubmit();
  const [merging, setMerging] = useState<{ intents: Intent[]; name?: string }>();
  const { shown, more } = useShowMore(lookAlikes.length, 3);
  if (lookAlikes.length === 0) return null;
  const who = ({ party, person }: LookAlikeWalkIn['walkIn']): ReactElement => (
    <Text span size="sm" c="dimmed">
      {whoText(personLineOf(party, person, say.setup), say)}
    </Text>
  );
  return (
    <Section title={t('lookAlikes.title')}>
      <Stack>
        {lookAlikes.slice(0, shown).map((found) => (
          <Stack key={found.key} gap="xs">
            <Group justify="space-between">
              <div>
                {t('lookAlikes.question', { name: found.walkIn.person.name })} {who(found.walkIn)}
              </div>
              <Button
                variant="default"
                size="compact-sm"
                onClick={() =>
                  void submit(
                    differentPeopleIntents(found),
                    t('lookAlikes.keptApart', { name: found.walkIn.person.name }),
                  )
                }
              >
                {t('lookAlikes.different')}
              </Button>
            </Group>
            {found.resembles.map((other) => (
              <Group key={other.person.id} justify="space-between" pl="lg">
                <div>
                  <span className="serif">{other.person.name}</span> {who(other)}
                </div>
                <Button
                  variant="default"
                  size="compact-sm"
                  onClick={() =>
                    setMerging({ intents: samePersonIntents(found, other.person.id), name: other.person.name })
                  }
                >
                  {t('lookAlikes.same')}
                </Button>
              </Group>
            ))}
          </Stack>
        ))}
      </Stack>
      {more}
      {merging && (
        <Confirm
          title={t('lookAlikes.same')}
          action={t('lookAlikes.same')}
          onConfirm={() => submit(merging.intents, t('lookAlikes.merged', { name: merging.name }))}
          onClose={() => setMerging(undefined)}
        >
          {t('lookAlikes.mergeDetail')}
        </Confirm>
      )}
    </Section>
  );
}
