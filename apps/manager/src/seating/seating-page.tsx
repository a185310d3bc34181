import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { tablesOf, type TableUsage } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { Button, Group } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { Chips } from '../kit/chips';
import { Field } from '../kit/form';
import { lazyPart } from '../kit/lazy-part';
import { PageHeader } from '../kit/page';
import { PublishSeating } from '../look-editor/publish-seating';
import { MoveDialog } from './move-dialog';
import { neighbourOf, SeatingContext, type Moving } from './moving';
import { SeatTheRestButton } from './rest/seat-the-rest-dialog';
import { freeSeats } from './seating-plan';
import styles from './seating.module.css';
import { TableBoard } from './table-board';
import { AddTablesDialog, EditTableDialog, SizeTablesDialog } from './table-dialogs';
import { Unseated } from './unseated';
import { useMoves } from './use-moves';
import { useSearch } from './use-search';

const FILTERS = {
  all: (): boolean => true,
  room: (table: TableUsage): boolean => (freeSeats(table) ?? 1) > 0,
  over: (table: TableUsage): boolean => (freeSeats(table) ?? 0) < 0,
};
type Filter = keyof typeof FILTERS;

const PlanEditor = lazyPart(async () => (await import('../room/plan-editor')).PlanEditor);

export function SeatingPage(): ReactElement {
  const t = useTexts(seatingTexts);
  const { move, swap } = useMoves();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [editing, setEditing] = useState<TableUsage | 'new' | 'unsized'>();
  const [asking, setAsking] = useState<{ moving: Moving; next: HTMLElement | undefined }>();
  const all = useFromList(tablesOf);
  const sought = useSearch(query);
  const { tables = all, found } = sought;
  const hasPlan = useEventState((state) => state.setup?.plan !== undefined);
  const [view, setView] = useState<'list' | 'plan'>(hasPlan ? 'plan' : 'list');
  const isWide = useMediaQuery('(min-width: 64rem)', true, { getInitialValueInEffect: false });
  const showsPlan = isWide && view === 'plan';
  const unsized = all.filter(({ capacity }) => capacity === undefined);
  const overCount = all.filter(FILTERS.over).length;

  function answer(act: (moving: Moving) => Promise<void>): void {
    if (!asking) return;
    // The focus can leave the dialog only once that has closed.
    flushSync(() => setAsking(undefined));
    asking.next?.focus();
    void act(asking.moving);
  }

  const ask = (moving: Moving, handle: HTMLElement): void => setAsking({ moving, next: neighbourOf(handle) });
  const describe = (each: Filter): string =>
    t(`filter.${each}`) + (each === 'over' && overCount > 0 ? ` (${overCount})` : '');
  return (
    <>
      <PageHeader title={t('title')} hint={t(showsPlan ? 'planHint' : 'hint')}>
        {unsized.length > 0 && (
          <Button variant="default" onClick={() => setEditing('unsized')}>
            {t('size')}
          </Button>
        )}
        {unsized.length < all.length && <SeatTheRestButton />}
        <Button onClick={() => setEditing('new')}>{t('add')}</Button>
      </PageHeader>
      <div className={styles.tools}>
        <Group align="end" gap="xs" w="100%">
          <Field type="search" aria-label={t('find')} placeholder={t('find')} value={query} onChange={setQuery} />
          {!showsPlan && (
            <Chips
              label={t('show')}
              value={filter}
              options={['all', 'room', 'over']}
              describe={describe}
              onChange={setFilter}
            />
          )}
          {showsPlan && (
            <Group ml="md" flex={1}>
              <PublishSeating />
            </Group>
          )}
          {isWide && (
            <Group ml="auto">
              <Chips
                label={t('viewAs')}
                value={view}
                options={['list', 'plan']}
                describe={(each) => t(`view.${each}`)}
                onChange={setView}
              />
            </Group>
          )}
        </Group>
      </div>
      <SeatingContext value={{ found, ask, move, swap, edit: setEditing }}>
        {showsPlan ? (
          <PlanEditor sought={sought} />
        ) : (
          <div className={styles.floor}>
            <Unseated />
            <TableBoard
              tables={tables.filter(FILTERS[filter])}
              nothing={t(all.length === 0 ? 'noTables' : 'noMatch')}
            />
          </div>
        )}
      </SeatingContext>
      {!showsPlan && all.length > 0 && (
        <div className={styles.foot}>
          <PublishSeating />
        </div>
      )}
      {asking && (
        <MoveDialog
          moving={asking.moving}
          tables={all}
          onMove={(to) => answer((moving) => move(moving, to))}
          onSwap={(other) => answer((moving) => swap(moving, other))}
          onClose={() => setAsking(undefined)}
        />
      )}
      {editing === 'new' && <AddTablesDialog onClose={() => setEditing(undefined)} />}
      {editing === 'unsized' && <SizeTablesDialog tables={unsized} onClose={() => setEditing(undefined)} />}
      {typeof editing === 'object' && (
        <EditTableDialog
          table={all.find(({ key }) => key === editing.key) ?? editing}
          tables={all}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
