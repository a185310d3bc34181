import { useEvent, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import {
  clockTime,
  joinReversals,
  reversalOf,
  type EventList,
  type HistoryEntry,
  type HistoryScope,
  type Language,
  type OperationEntry,
  type Reversal,
  zoneIfKnown,
} from '@guestlist/domain';
import { editingTexts } from '@guestlist/messages/editing';
import { historyTexts } from '@guestlist/messages/history';
import { Button } from '@mantine/core';
import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { Awaiting, Help } from '../kit/lines';
import { useSubmit } from '../kit/use-submit';
import styles from './history.module.css';
import { useHistory } from './use-history';
import { Wording, type Description } from './wording';

const DETAILS_AT_FIRST = 4;

interface Told extends Description {
  entry: HistoryEntry;
  time: string;
  reversal: Reversal | undefined;
}

/** Removing or renaming a table is logged as a line for the table and one for its people. Either undoes both. */
function undoneTogether(entry: OperationEntry, operations: OperationEntry[]): OperationEntry[] {
  const action = operations.filter(({ operation, by }) => operation.at === entry.operation.at && by === entry.by);
  return action.some(({ operation }) => operation.kind === 'tables.edit' && operation.remove?.length)
    ? action
    : [entry];
}

function tellByDay(
  list: EventList,
  entries: HistoryEntry[],
  language: Language,
  version: number,
): { day: string; told: Told[] }[] {
  const { timeZone } = list.setup;
  const wording = new Wording(list, language);
  const dates = new Intl.DateTimeFormat(language, { timeZone: zoneIfKnown(timeZone), dateStyle: 'full' });
  const days: { day: string; told: Told[] }[] = [];
  const operations = entries.filter((entry) => entry.type === 'operation');
  const reversalFor = (entry: OperationEntry): Reversal =>
    joinReversals(undoneTogether(entry, operations).map((each) => reversalOf(list, each, version)));
  for (const entry of entries) {
    const day = dates.format(entry.at);
    if (days.at(-1)?.day !== day) days.push({ day, told: [] });
    const reversal = entry.type === 'operation' ? reversalFor(entry) : undefined;
    days.at(-1)?.told.push({ ...wording.of(entry), entry, time: clockTime(entry.at, timeZone), reversal });
  }
  return days;
}

/** The event's history, or with `personId` that of one party. */
export function HistoryList({
  scope = 'everything',
  personId,
}: {
  scope?: HistoryScope;
  personId?: string;
}): ReactElement {
  const t = useTexts(historyTexts);
  const language = useLanguage();
  const { state } = useEvent();
  const history = useHistory(scope, personId);
  const pages = history.data?.pages;
  const days = useFromList(
    useCallback(
      (list: EventList) =>
        tellByDay(list, pages?.flatMap(({ entries }) => entries) ?? [], language, state.getState().version),
      [pages, language, state],
    ),
  );
  return (
    <div className={styles.history}>
      {pages && days.length === 0 && <Help>{t('empty')}</Help>}
      {days.map(({ day, told }, index) => (
        <Fragment key={index}>
          <h2 className={styles.day}>{day}</h2>
          <ul className={styles.entries}>
            {told.map((each) => (
              <Entry key={each.entry.id} told={each} />
            ))}
          </ul>
        </Fragment>
      ))}
      <Awaiting query={history} />
      {history.hasNextPage && (
        <Button variant="default" disabled={history.isFetchingNextPage} onClick={() => void history.fetchNextPage()}>
          {t('older')}
        </Button>
      )}
    </div>
  );
}

function Entry({ told: { entry, time, headline, mark, details, reversal } }: { told: Told }): ReactElement {
  const t = useTexts(historyTexts);
  const undone = useTexts(editingTexts)('undone', { what: headline });
  const submit = useSubmit();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? details : details.slice(0, DETAILS_AT_FIRST);
  const operation = entry.type === 'operation' ? entry.operation : undefined;
  const isSending = operation?.kind === 'rsvp.record' && (operation.rsvp === 'sent' || operation.rsvp === 'none');
  const { intents = [], kept = 0 } = reversal ?? {};
  return (
    <li>
      <time dateTime={new Date(entry.at).toISOString()}>{time}</time>
      <div>
        <p>
          {headline} {mark && <span className={styles.mark}>· {mark}</span>}
        </p>
        {shown.map(({ label, from, to }, index) => (
          <p key={index} className={styles.detail}>
            {label}:{' '}
            {from !== undefined && (
              <>
                <del>{from}</del> →{' '}
              </>
            )}
            <ins>{to}</ins>
          </p>
        ))}
        {shown.length < details.length && (
          <Button variant="subtle" size="compact-sm" onClick={() => setShowsAll(true)}>
            {t('andMore', { count: details.length - shown.length })}
          </Button>
        )}
      </div>
      <span className={styles.by}>{entry.by || t(isSending ? 'automatic' : 'aGuest')}</span>
      {intents.length > 0 && (
        <Button
          variant="subtle"
          size="compact-sm"
          aria-label={t('undoThis', { what: headline })}
          onClick={() => void submit(intents, kept > 0 ? t('partlyUndone', { count: kept }) : undone)}
        >
          {t('undo')}
        </Button>
      )}
    </li>
  );
}
