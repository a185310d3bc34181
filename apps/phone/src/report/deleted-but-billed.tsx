import { useAct, useFromList, useTexts } from '@guestlist/client/react';
import { useWording } from '@guestlist/client/react/reports';
import { deletedButBilled } from '@guestlist/domain';
import { whoText } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import type { ReactNode } from 'react';
import { Button, confirm, Item, Section, Text } from '../kit';
import { useShowMore } from '../live/use-show-more';

export function DeletedButBilled(): ReactNode {
  const t = useTexts(reportScreens);
  const say = useWording();
  const act = useAct();
  const people = useFromList(deletedButBilled);
  const { shown, more } = useShowMore(people.length);
  const action = t('deleted.takeOff');

  async function ask({ line, takeOff }: (typeof people)[number]): Promise<void> {
    if (await confirm({ title: action, detail: t('deleted.detail', { name: say.name(line) }), action }))
      await act(takeOff, { done: t('deleted.done', { name: say.name(line) }) });
  }

  if (people.length === 0) return null;
  return (
    <Section title={t('deleted.title')}>
      <Text tone="faded">{t('deleted.hint')}</Text>
      {people.slice(0, shown).map((person) => (
        <Item key={person.line.id} title={say.name(person.line)} detail={whoText(person.line, say)}>
          <Button label={action} onPress={() => ask(person)} />
        </Item>
      ))}
      {more}
    </Section>
  );
}
