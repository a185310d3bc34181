import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { hostLabels, SHORTEST_QUERY, type Setup } from '@guestlist/domain';
import { erasureTexts } from '@guestlist/messages/erasure';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Checkbox, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Link, useSearchParams } from 'wouter';
import { ExportButtons } from '../import/downloads';
import { PageHeader } from '../kit/page';
import { Banner, Empty, Loading } from '../kit/states';
import { BulkBar } from './bulk-bar';
import { ColumnMenu } from './column-menu';
import { Filters } from './filters';
import { GuestGrid } from './guest-grid';
import styles from './guests.module.css';
import { PartyDrawer } from './party-drawer';
import { QuickAdd } from './quick-add';
import { plainView, type View } from './shown-people';
import { Counters, ShownTotals } from './totals';
import { UndoButtons } from './undo-buttons';
import { useColumnLayout } from './use-column-layout';
import { useColumns } from './use-columns';
import { useShownPeople } from './use-shown-people';

const NOBODY: ReadonlySet<string> = new Set();

function NoRows({ isNarrowed, onShowAll }: { isNarrowed: boolean; onShowAll: () => void }): ReactElement {
  const t = useTexts(guestTexts);
  const { eventId } = useEvent();
  if (!useEventState((state) => state.complete)) return <Loading />;
  if (isNarrowed) {
    return (
      <Empty title={t('noMatch')}>
        <Button variant="default" onClick={onShowAll}>
          {t('showAll')}
        </Button>
      </Empty>
    );
  }
  return (
    <Empty title={t('noGuests')}>
      {t('noGuestsHint')}
      <Button variant="outline" component={Link} href={`/events/${eventId}/import`}>
        {t('importList')}
      </Button>
    </Empty>
  );
}

function Guests({ setup }: { setup: Setup }): ReactElement {
  const t = useTexts(guestTexts);
  const title = useTexts(shellTexts)('page.guests');
  const erased = useTexts(erasureTexts)('done');
  const [asked] = useSearchParams();
  const [view, setView] = useState((): View => {
    const hostId = hostLabels(setup).get(asked.get('host') ?? '');
    return hostId ? { ...plainView, filters: { hostId } } : plainView;
  });
  const [selected, setSelected] = useState(NOBODY);
  const [openId, setOpenId] = useState<string>();
  const columns = useColumns(setup);
  const layout = useColumnLayout(columns);
  const { rows, totals, similarCount } = useShownPeople(columns, view);
  const change = useCallback(
    (changes: Partial<View>) => setView((before) => ({ ...before, edited: plainView.edited, ...changes })),
    [],
  );
  const isFiltered = Object.keys(view.filters).length > 0;
  const keepShown = useCallback(
    (ids: string[]) => isFiltered && setView((before) => ({ ...before, edited: [...before.edited, ...ids] })),
    [isFiltered],
  );
  // Only what is on show counts as picked, so that a bulk change never reaches someone hidden by a filter.
  const picked = useMemo(
    () => (selected.size === 0 ? [] : rows.filter(({ person }) => selected.has(person.id))),
    [rows, selected],
  );
  const isNarrowed = view.query.trim().length >= SHORTEST_QUERY || view.deleted || isFiltered;
  const personIds = useMemo(() => (isNarrowed ? rows.map(({ person }) => person.id) : undefined), [isNarrowed, rows]);

  return (
    <div className={styles.page}>
      <PageHeader title={title}>
        <Counters />
      </PageHeader>
      {setup.erasure ? <Banner tone="caution">{erased}</Banner> : <QuickAdd />}
      <div className={styles.tools}>
        <TextInput
          type="search"
          aria-label={t('search')}
          placeholder={t('search')}
          leftSection={<Search size={16} />}
          value={view.query}
          onChange={({ target }) => change({ query: target.value, similar: false })}
        />
        <Filters columns={columns} filters={view.filters} onChange={change} />
        <ColumnMenu layout={layout} />
        {similarCount > 0 && (
          <Checkbox
            label={t('showSimilar', { count: similarCount })}
            checked={view.similar}
            onChange={({ target }) => change({ similar: target.checked })}
          />
        )}
        <Checkbox
          ml="auto"
          label={t('showDeleted')}
          checked={view.deleted}
          onChange={({ target }) => {
            change({ deleted: target.checked });
            setSelected(NOBODY);
          }}
        />
        <UndoButtons />
      </div>
      <div className={styles.sheet}>
        {rows.length === 0 ? (
          <NoRows isNarrowed={isNarrowed} onShowAll={() => setView(plainView)} />
        ) : (
          <GuestGrid
            rows={rows}
            columns={layout.shown}
            sort={view.sort}
            selected={selected}
            onSort={change}
            onSelect={setSelected}
            onOpen={setOpenId}
            onEdit={keepShown}
          />
        )}
      </div>
      {picked.length > 0 && (
        <BulkBar rows={picked} columns={columns} areDeleted={view.deleted} onClear={() => setSelected(NOBODY)} />
      )}
      <ShownTotals totals={totals}>
        {rows.length > 0 && !view.deleted && <ExportButtons personIds={personIds} />}
      </ShownTotals>
      {openId !== undefined && <PartyDrawer partyId={openId} columns={columns} onClose={() => setOpenId(undefined)} />}
    </div>
  );
}

export function GuestsPage(): ReactElement | undefined {
  const setup = useEventState((state) => state.setup);
  return setup && <Guests setup={setup} />;
}
