import { namePeople, useDraft, useEvent, useFromList, useTexts, useWording } from '@guestlist/client/react';
import { hasAttended, isListed, paperMarkIntents, SHORTEST_QUERY } from '@guestlist/domain';
import { foundTickGroups, tickGroups, tickLists, type TickList } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Checkbox, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { Unsaved } from '../kit/form';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import { PaperWalkIn } from './paper-walk-in';
import styles from './report.module.css';
import { TickBoxes } from './tick-boxes';

/** Set like the paper, so that the eye can go down paper and screen together. */
export function PaperMarks(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const event = useEvent();
  const submit = useSubmit();
  const draft = useDraft<{ ticked: string[] }>('paper marks', { ticked: [] });
  const [paper, setPaper] = useState<TickList>('door-list');
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const query = useDeferredValue(typed.trim());
  const isSearch = query.length >= SHORTEST_QUERY;
  const groups = useFromList(
    useCallback(
      (list) => (isSearch ? foundTickGroups(query, list, say) : tickGroups(paper, list, say)),
      [isSearch, query, paper, say],
    ),
  );
  const { ticked } = draft.values;
  // Someone may have been checked in or deleted since their box was ticked.
  const toMark = useFromList(
    useCallback(
      (list) =>
        [...new Set(ticked.flatMap((id) => list.person(id) ?? []))].filter(
          (person) => isListed(person) && !hasAttended(person),
        ),
      [ticked],
    ),
  );
  const tickedIds = new Set(toMark.map(({ id }) => id));
  // Whoever is ticked is billed, so those who declined are ticked only one by one.
  const shownIds = new Set(
    groups
      .flatMap(({ lines, isSimilar }) => (isSimilar ? [] : lines))
      .flatMap(({ id, attended, rsvp }) => (attended || rsvp === 'declined' ? [] : id)),
  );
  const isAllTicked = shownIds.size > 0 && [...shownIds].every((id) => tickedIds.has(id));

  function tick(ids: ReadonlySet<string>, isOn: boolean): void {
    draft.set({ ticked: [...[...tickedIds].filter((id) => !ids.has(id)), ...(isOn ? ids : [])] });
  }

  async function enter(): Promise<void> {
    const { list } = event.state.getState();
    const done = list && t('paper.entered', { who: namePeople(list, [...tickedIds]) });
    if (await submit(paperMarkIntents(toMark), done)) draft.discard();
  }

  return (
    <Section title={t('paper.marks')} hint={t('paper.marksHint')}>
      <Group>
        <NativeSelect
          aria-label={t('paper.order')}
          data={tickLists.map((value) => ({ value, label: say.t(`document.${value}`) }))}
          value={paper}
          onChange={({ target }) => setPaper(target.value as TickList)}
        />
        <Button variant="default" onClick={() => setAdding(true)}>
          {t('paper.walkIn')}
        </Button>
        <Checkbox
          label={t('paper.allShown', { count: shownIds.size })}
          checked={isAllTicked}
          onChange={() => tick(shownIds, !isAllTicked)}
        />
      </Group>
      <div className={styles.marksBar}>
        <TextInput
          type="search"
          aria-label={t('paper.search')}
          placeholder={t('paper.search')}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <Button disabled={toMark.length === 0} onClick={() => void enter()}>
          {t('paper.enter', { count: toMark.length })}
        </Button>
      </div>
      {isSearch && groups.length === 0 && <Text c="dimmed">{t('paper.nobody')}</Text>}
      <TickBoxes groups={groups} ticked={tickedIds} onTick={(id, isOn) => tick(new Set([id]), isOn)} />
      <Unsaved draft={draft} />
      {isAdding && <PaperWalkIn onClose={() => setAdding(false)} />}
    </Section>
  );
}
