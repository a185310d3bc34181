import { useEvent, useFromList, useTexts } from '@guestlist/client/react';
import {
  editIntents,
  findGuests,
  fold,
  listedIn,
  tableKey,
  tableLabel,
  tablesOf,
  type EventList,
  type TableUsage,
} from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { Button, Group } from '@mantine/core';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { Chips } from '../kit/chips';
import { Field } from '../kit/form';
import { PageHeader } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import { MoveDialog } from './move-dialog';
import { neighbourOf, SeatingContext, type Moving } from './moving';
import { freeSeats } from './seating-plan';
import styles from './seating.module.css';
import { TableBoard } from './table-board';
import { AddTablesDialog, EditTableDialog, SizeTablesDialog } from './table-dialogs';
import { Unseated } from './unseated';

const FILTERS = {
  all: (): boolean => true,
  room: (table: TableUsage): boolean => (freeSeats(table) ?? 1) > 0,
  over: (table: TableUsage): boolean => (freeSeats(table) ?? 0) < 0,
};
type Filter = keyof typeof FILTERS;

/** A table's own name finds just that table. Anything else finds guests, and the tables that they sit at. */
function search(list: EventList, tables: TableUsage[], text: string): { tables: TableUsage[]; found?: Set<string> } {
  const query = text.trim();
  const key = tableKey(query);
  const named = tables.filter((table) => table.key === key);
  if (named.length > 0) return { tables: named };
  if (query.length < 2) return { tables };
  const parties = findGuests(list, { query }).parties();
  const labels = new Set(parties.flatMap(listedIn).map(({ table = '' }) => table));
  const keys = new Set([...labels].map(tableKey));
  const matching = tables.filter((table) => keys.has(table.key) || fold(table.label).includes(fold(query)));
  return { tables: matching, found: new Set(parties.map(({ id }) => id)) };
}

export function SeatingPage(): ReactElement {
  const t = useTexts(seatingTexts);
  const { state } = useEvent();
  const submit = useSubmit();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [editing, setEditing] = useState<TableUsage | 'new' | 'unsized'>();
  const [asking, setAsking] = useState<{ moving: Moving; next: HTMLElement | undefined }>();
  const all = useFromList(tablesOf);
  const settled = useDeferredValue(query);
  const { tables, found } = useFromList(useCallback((list: EventList) => search(list, all, settled), [all, settled]));
  const unsized = all.filter(({ capacity }) => capacity === undefined);
  const overCount = all.filter(FILTERS.over).length;

  async function move({ who, personIds, table: from }: Moving, to: string | undefined): Promise<void> {
    if (tableKey(to ?? '') === tableKey(from ?? '')) return;
    const done = to === undefined ? t('unseatedNow', { who }) : t('moved', { who, table: tableLabel(to) });
    await submit(editIntents(personIds, { table: to ?? null }, state.getState().version), done);
  }

  function answer(to: string | undefined): void {
    if (!asking) return;
    // The focus can leave the dialog only once that has closed.
    flushSync(() => setAsking(undefined));
    asking.next?.focus();
    void move(asking.moving, to);
  }

  const ask = (moving: Moving, handle: HTMLElement): void => setAsking({ moving, next: neighbourOf(handle) });
  const describe = (each: Filter): string =>
    t(`filter.${each}`) + (each === 'over' && overCount > 0 ? ` (${overCount})` : '');
  return (
    <>
      <PageHeader title={t('title')} hint={t('hint')}>
        {unsized.length > 0 && (
          <Button variant="default" onClick={() => setEditing('unsized')}>
            {t('size')}
          </Button>
        )}
        <Button onClick={() => setEditing('new')}>{t('add')}</Button>
      </PageHeader>
      <div className={styles.tools}>
        <Group align="end" gap="xs" w="100%">
          <Field type="search" aria-label={t('find')} placeholder={t('find')} value={query} onChange={setQuery} />
          <Chips
            label={t('show')}
            value={filter}
            options={['all', 'room', 'over']}
            describe={describe}
            onChange={setFilter}
          />
        </Group>
      </div>
      <SeatingContext value={{ found, ask, move, edit: setEditing }}>
        <div className={styles.floor}>
          <Unseated />
          <TableBoard tables={tables.filter(FILTERS[filter])} nothing={t(all.length === 0 ? 'noTables' : 'noMatch')} />
        </div>
      </SeatingContext>
      {asking && (
        <MoveDialog moving={asking.moving} tables={all} onMove={answer} onClose={() => setAsking(undefined)} />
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
