import { useAct, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { useWording } from '@guestlist/client/react/reports';
import {
  differentPeopleIntents,
  personLineOf,
  samePersonIntents,
  writeOffDevice,
  type Caveat,
  type LookAlikeWalkIn,
} from '@guestlist/domain';
import { whoText } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { reportScreens } from '@guestlist/messages/report-screens';
import type { ReactNode } from 'react';
import { Attention } from '../event/attention';
import { Banner, Button, confirm, Item, Section, Text, toast, View } from '../kit';

export function Provisional({ caveats }: { caveats: Caveat[] }): ReactNode {
  const t = useTexts(liveTexts);
  const say = useWording();
  const { eventId } = useEvent();
  const { mutate } = useEndpointAction(writeOffDevice);

  async function writeOff({ deviceId, userId, displayName: name }: Extract<Caveat, { kind: 'device' }>): Promise<void> {
    if (!(await confirm({ title: t('writeOffTitle', { name }), detail: t('writeOffDetail'), action: t('writeOff') })))
      return;
    mutate(
      { params: { eventId, deviceId, userId } },
      { onError: ({ message }) => toast({ text: message, failed: true }) },
    );
  }

  if (caveats.length === 0) return null;
  return (
    <View>
      <Text variant="label" tone="caution">
        {say.t('provisional')}
      </Text>
      {caveats.map((caveat, index) => (
        <View key={index}>
          <Banner text={say.caveat(caveat)} />
          {caveat.kind === 'device' && <Button kind="plain" label={t('writeOff')} onPress={() => writeOff(caveat)} />}
        </View>
      ))}
      {caveats.some(({ kind }) => kind === 'disputed_seats' || kind === 'hand_in') && <Attention />}
    </View>
  );
}

/** One at a time: answering brings up the next. */
export function LookAlikes({ lookAlikes: [found] }: { lookAlikes: LookAlikeWalkIn[] }): ReactNode {
  const t = useTexts(reportScreens);
  const say = useWording();
  const act = useAct();
  if (!found) return null;
  const { name } = found.walkIn.person;
  const who = ({ party, person }: LookAlikeWalkIn['walkIn']): string =>
    whoText(personLineOf(party, person, say.setup), say);
  const merge = async (personId: string): Promise<void> => {
    const question = { title: t('lookAlikes.same'), detail: t('lookAlikes.mergeDetail'), action: t('lookAlikes.same') };
    if (await confirm(question))
      await act(samePersonIntents(found, personId), { done: t('lookAlikes.merged', { name }) });
  };
  return (
    <Section title={t('lookAlikes.title')}>
      <View>
        <Text>{t('lookAlikes.question', { name })}</Text>
        <Text variant="small" tone="faded">
          {who(found.walkIn)}
        </Text>
        {found.resembles.map((other) => (
          <Item key={other.person.id} title={other.person.name ?? ''} detail={who(other)}>
            <Button label={t('lookAlikes.same')} onPress={() => merge(other.person.id)} />
          </Item>
        ))}
      </View>
      <Button
        label={t('lookAlikes.different')}
        onPress={() => act(differentPeopleIntents(found), { done: t('lookAlikes.keptApart', { name }) })}
      />
    </Section>
  );
}
