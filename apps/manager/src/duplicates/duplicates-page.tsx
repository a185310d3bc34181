import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import {
  areRuledDistinct,
  distinctPeopleIntents,
  likelyDuplicates,
  stillListed,
  type EventList,
  type LikelyDuplicate,
} from '@guestlist/domain';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Tabs } from '@mantine/core';
import { RefreshCw } from 'lucide-react';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { PageHeader } from '../kit/page';
import { Empty, Loading } from '../kit/states';
import { useShowMore } from '../kit/use-show-more';
import { useSubmit } from '../kit/use-submit';
import styles from './duplicates.module.css';
import { MergeDialog } from './merge-dialog';
import { PeopleTable } from './people-table';

const GROUPS_AT_FIRST = 20;

export function DuplicatesPage(): ReactElement {
  const t = useTexts(duplicateTexts);
  const list = useEventState((state) => (state.complete ? state.list : undefined));
  const [found, setFound] = useState<LikelyDuplicate[]>();
  // The search reads the whole list, so it runs once, after the page has been drawn.
  useEffect(() => {
    if (found || !list) return undefined;
    const timer = setTimeout(() => setFound(likelyDuplicates(list)));
    return () => clearTimeout(timer);
  }, [found, list]);

  return (
    <>
      <PageHeader title={useTexts(shellTexts)('page.duplicates')} hint={t('hint')}>
        <Button variant="default" leftSection={<RefreshCw size={16} />} onClick={() => setFound(undefined)}>
          {t('lookAgain')}
        </Button>
      </PageHeader>
      {found ? <Groups found={found} /> : <Loading />}
    </>
  );
}

function Groups({ found }: { found: LikelyDuplicate[] }): ReactElement {
  const t = useTexts(duplicateTexts);
  const submit = useSubmit();
  const [tab, setTab] = useState<string | null>('open');
  const [merging, setMerging] = useState<{ group: LikelyDuplicate; keptId: string }>();
  const groups = useFromList(
    useCallback(
      (list: EventList) =>
        found.flatMap((group) => {
          const people = stillListed(list, group.people);
          return people.length > 1 ? [{ ...group, people, isDistinct: areRuledDistinct(list, people) }] : [];
        }),
      [found],
    ),
  );
  const open = groups.filter(({ isDistinct }) => !isDistinct);
  const distinct = groups.filter(({ isDistinct }) => isDistinct);
  const shown = tab === 'open' ? open : distinct;
  const { shown: most, more } = useShowMore(shown.length, GROUPS_AT_FIRST);

  return (
    <Tabs value={tab} onChange={setTab}>
      <Tabs.List>
        <Tabs.Tab value="open">{t('toReview', { count: open.length })}</Tabs.Tab>
        <Tabs.Tab value="distinct">{t('ruledOut', { count: distinct.length })}</Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value={tab ?? ''}>
        {shown.length === 0 &&
          (tab === 'open' ? <Empty title={t('empty')}>{t('emptyHint')}</Empty> : <Empty title={t('noneRuledOut')} />)}
        {shown.slice(0, most).map((group) => (
          <article key={group.key} className={styles.group}>
            <header>
              <h2>{t(`reason.${group.reason}`)}</h2>
              {!group.isDistinct && (
                <Button
                  variant="subtle"
                  size="compact-sm"
                  onClick={() => void submit(distinctPeopleIntents(group.people), t('markedDifferent'))}
                >
                  {t('different')}
                </Button>
              )}
            </header>
            <PeopleTable people={group.people} onKeep={(keptId) => setMerging({ group, keptId })} />
          </article>
        ))}
        {more}
      </Tabs.Panel>
      {merging && (
        <MergeDialog people={merging.group.people} keptId={merging.keptId} onClose={() => setMerging(undefined)} />
      )}
    </Tabs>
  );
}
