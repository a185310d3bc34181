import { useEvent, useFromList, useTexts, useWording } from '@guestlist/client/react';
import {
  fold,
  linesOf,
  paperMarkIntents,
  presenceOf,
  undoIntents,
  type EventList,
  type Person,
  type PersonLine,
} from '@guestlist/domain';
import { joined } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Checkbox, Group, Text, TextInput } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useMemo, useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import styles from './report.module.css';
import { useShowMore } from '../kit/use-show-more';

const notArrived = (list: EventList): PersonLine[] => linesOf(list, 'listed').filter(({ attended }) => !attended);

/** In the door list's order, so that the eye can go down paper and screen together. */
export function PaperMarks(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const event = useEvent();
  const submit = useSubmit();
  const ticked = useSet<string>();
  const [entered, setEntered] = useState<string[]>([]);
  const [filter, setFilter] = useState('');
  const unmarked = useFromList(notArrived);
  const lines = useMemo(() => {
    const wanted = fold(filter.trim());
    return unmarked.filter(({ name, companionOf }) => !wanted || fold(joined(name, companionOf)).includes(wanted));
  }, [unmarked, filter]);
  const { shown, more } = useShowMore(lines.length, 150);
  const isAllTicked = lines.length > 0 && lines.every(({ id }) => ticked.has(id));

  const peopleOf = (ids: Iterable<string>): Person[] =>
    [...ids].flatMap((id) => event.state.getState().list?.person(id) ?? []);
  const tick = (id: string, on: boolean): unknown => (on ? ticked.add(id) : ticked.delete(id));

  async function enter(): Promise<void> {
    const ids = [...ticked];
    if (!(await submit(paperMarkIntents(peopleOf(ids))))) return;
    ticked.clear();
    setEntered(ids);
  }

  async function undo(): Promise<void> {
    const intents = peopleOf(entered).flatMap((person) => {
      const mark = presenceOf(person).standing.find(({ paper }) => paper);
      return mark ? undoIntents(person, mark.id) : [];
    });
    if (await submit(intents)) setEntered([]);
  }

  return (
    <Section title={t('paper.marks')} hint={t('paper.marksHint')}>
      <Group pos="sticky" top="calc(-1 * var(--space-xl))" py="xs" bg="var(--paper)" style={{ zIndex: 1 }}>
        <TextInput
          type="search"
          aria-label={t('filter')}
          placeholder={t('filter')}
          value={filter}
          onChange={({ target }) => setFilter(target.value)}
        />
        <Checkbox
          label={t('paper.allShown', { count: lines.length })}
          checked={isAllTicked}
          onChange={() => lines.forEach(({ id }) => tick(id, !isAllTicked))}
        />
        <Button disabled={ticked.size === 0} onClick={() => void enter()}>
          {t('paper.enter', { count: ticked.size })}
        </Button>
        {entered.length > 0 && (
          <>
            <output>{t('paper.entered', { count: entered.length })}</output>
            <Button variant="subtle" onClick={() => void undo()}>
              {t('paper.undo')}
            </Button>
          </>
        )}
      </Group>
      {unmarked.length === 0 && <Text c="dimmed">{t('paper.nobody')}</Text>}
      <div className={styles.marks}>
        {lines.slice(0, shown).map((line) => (
          <Checkbox
            key={line.id}
            label={say.name(line)}
            description={joined(say.table(line.table), say.company(line))}
            checked={ticked.has(line.id)}
            onChange={({ target }) => tick(line.id, target.checked)}
          />
        ))}
      </div>
      {more}
    </Section>
  );
}
