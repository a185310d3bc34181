import { OccasionProvider, useFeedback, useFromList, useOccasions, useTexts } from '@guestlist/client/react';
import { tableKey, tablesOf } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { roomTexts } from '@guestlist/messages/room';
import { seatingTexts } from '@guestlist/messages/seating';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { ArrowLeft } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { RoomView } from '../room/room-view';
import { SeatingContext, useSeating, type Moving } from '../seating/moving';
import { freeSeats } from '../seating/seating-plan';
import { useMoves, useSwaps } from '../seating/use-moves';
import { useSearch } from '../seating/use-search';
import buttonStyles from './buttons.module.css';
import fieldStyles from './fields.module.css';
import { FormSheet } from './form-sheet';
import { ChoiceField } from './person-fields';
import { EventLook } from './sheet';
import styles from './sheet.module.css';
import { SyncNotes } from './sync-notes';
import { Toaster } from './toast';
import { useBackButton } from './use-back-button';

interface Props {
  isClosed: boolean;
  onBack: () => void;
}

/** The client seats guests on the plan. Only a producer moves the furniture. */
export function RoomPage(props: Props): ReactElement {
  const [occasionId, setOccasionId] = useState(useOccasions().shownId);
  useEffect(() => {
    scrollTo(0, 0);
  }, []);
  return (
    <OccasionProvider occasionId={occasionId}>
      <RoomAtOccasion {...props} onOccasion={(id) => setOccasionId(id || undefined)} />
    </OccasionProvider>
  );
}

function RoomAtOccasion({ isClosed, onBack, onOccasion }: Props & { onOccasion: (id: string) => void }): ReactElement {
  const t = useTexts(seatingTexts);
  const title = useTexts(roomTexts)('open');
  const closed = useTexts(clientPageTexts)('closed');
  const { failed } = useFeedback();
  const { occasions, shownId = '' } = useOccasions();
  const names = new Map(
    occasions.flatMap(({ id = '', name, informationOnly }) => (informationOnly ? [] : [[id, name]])),
  );
  const [query, setQuery] = useState('');
  const sought = useSearch(query);
  const moves = useMoves();
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const [moving, setMoving] = useState<Moving>();
  const ask = (asked: Moving): void => (isClosed ? failed(closed) : setMoving(asked));
  useBackButton(() => moving ?? onBack());
  return (
    <main className={`${styles.sheet} ${styles.wide}`}>
      <title>{title}</title>
      <EventLook withoutCover />
      <header>
        <button type="button" className={buttonStyles.plain} aria-label={t('backToList')} onClick={onBack}>
          <ArrowLeft />
        </button>
        <h1>{title}</h1>
        <input
          type="search"
          className={fieldStyles.input}
          aria-label={t('find')}
          placeholder={t('find')}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
      </header>
      {names.size > 1 && (
        <ChoiceField
          label={t('occasion')}
          value={shownId}
          options={[...names.keys()]}
          describe={(id) => names.get(id) ?? ''}
          onChange={onOccasion}
        />
      )}
      <small>{isClosed ? closed : t('clientHint')}</small>
      <SyncNotes>{null}</SyncNotes>
      <SeatingContext value={{ ...moves, found: sought.found, ask }}>
        <RoomView sought={sought} selected={selected} onSelect={setSelected} />
        {moving && <MoveSheet moving={moving} onClose={() => setMoving(undefined)} />}
      </SeatingContext>
      <Toaster />
    </main>
  );
}

function MoveSheet({ moving, onClose }: { moving: Moving; onClose: () => void }): ReactElement {
  const t = useTexts(seatingTexts);
  const word = useTexts(vocabulary);
  const { move, swap } = useSeating();
  const tables = new Map(useFromList(tablesOf).map((table) => [table.key, table]));
  const [key, setKey] = useState(tableKey(moving.table ?? ''));
  const swaps = useSwaps(moving, tables.get(key));

  function describe(option: string): string {
    const table = tables.get(option);
    if (!table) return word('noTable');
    const [name, free] = [word('tableNumber', { table: table.label }), freeSeats(table)];
    return free === undefined ? name : `${name} · ${t(free < 0 ? 'over' : 'free', { count: Math.abs(free) })}`;
  }

  return (
    <FormSheet
      title={t('moveParty', { who: moving.who })}
      draft={null}
      problem={undefined}
      actions={<button className={buttonStyles.main}>{t('move')}</button>}
      onSubmit={() => move(moving, tables.get(key)?.label).then(onClose)}
      onClose={onClose}
    >
      <ChoiceField
        label={t('toTable')}
        value={key}
        options={['', ...tables.keys()]}
        describe={describe}
        onChange={setKey}
      />
      {swaps.map((other) => (
        <button
          key={other.personIds[0]}
          type="button"
          className={buttonStyles.button}
          onClick={() => void swap(moving, other).then(onClose)}
        >
          {t('swapWith', { who: other.who })}
        </button>
      ))}
    </FormSheet>
  );
}
