import { useFromList, useTexts, useWording } from '@guestlist/client/react';
import { deletedButBilled } from '@guestlist/domain';
import { whoText } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';
import { useSubmit } from '../kit/use-submit';

export function DeletedButBilled(): ReactNode {
  const t = useTexts(reportScreens);
  const say = useWording();
  const submit = useSubmit();
  const people = useFromList(deletedButBilled);
  const [chosen, choose] = useState<(typeof people)[number]>();
  const { shown, more } = useShowMore(people.length, 5);
  return (
    <>
      {people.length > 0 && (
        <Section title={t('deleted.title')} hint={t('deleted.hint')}>
          {people.slice(0, shown).map((person) => (
            <Group key={person.line.id} justify="space-between" mb="xs">
              <div>
                <span className="serif">{say.name(person.line)}</span>{' '}
                <Text span size="sm" c="dimmed">
                  {whoText(person.line, say)}
                </Text>
              </div>
              <Button variant="default" size="compact-sm" onClick={() => choose(person)}>
                {t('deleted.takeOff')}
              </Button>
            </Group>
          ))}
          {more}
        </Section>
      )}
      {chosen && (
        <Confirm
          title={t('deleted.takeOff')}
          action={t('deleted.takeOff')}
          onConfirm={() => submit(chosen.takeOff, t('deleted.done', { name: say.name(chosen.line) }))}
          onClose={() => choose(undefined)}
        >
          {t('deleted.detail', { name: say.name(chosen.line) })}
        </Confirm>
      )}
    </>
  );
}
