import { useEventState, useFromList, useLanguage, useTexts, useHasPassed } from '@guestlist/client/react';
import {
  hostCountsOf,
  hostOf,
  isListed,
  showsArrivals,
  waitingListOf,
  zoneIfKnown,
  type EventList,
  type HostCounts,
  type Party,
  type Setup,
} from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { roomTexts } from '@guestlist/messages/room';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { useEffect, useState, type ReactElement } from 'react';
import { Arrivals, VipAlerts } from './arrivals';
import { InvitationsSheet } from './invitations-sheet';
import { Toaster } from './toast';
import { answers, countAnswers, type Answer } from './answers';
import buttonStyles from './buttons.module.css';
import styles from './client-list.module.css';
import noteStyles from './notes.module.css';
import { loadPhoneReader } from './load-phone-reader';
import { SearchedRows } from './party-rows';
import { PasteSheet } from './paste-sheet';
import { PartySheet } from './party-sheet';
import { Sheet } from './sheet';
import { SyncNotes } from './sync-notes';
import { Totals } from './totals';
import { WaitingBar } from './waiting-bar';

const setupOf = (list: EventList): Setup => list.setup;

const hasAnyGuest = (list: EventList): boolean => [...list.parties()].some(isListed);

function ownCounts(list: EventList): HostCounts | undefined {
  const host = hostOf(list.setup, list.setup);
  return host && hostCountsOf(list, host);
}

/** The whole list for the client. A host is sent only their part of it. */
export function ClientList({ closesAt, onRoom }: { closesAt: number; onRoom: () => void }): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const setup = useFromList(setupOf);
  const total = useEventState((state) => state.counts.total);
  const closed = useHasPassed(closesAt);
  const [answer, setAnswer] = useState<Answer>();
  const [open, setOpen] = useState<Party | 'new' | 'paste'>();
  const hostText = useTexts(hostPageTexts);
  const roomText = useTexts(roomTexts);
  const own = useFromList(ownCounts);
  const isLive = showsArrivals(setup, setup);
  const hasStarted = useHasPassed(setup.startsAt);
  const [isInviting, setInviting] = useState(false);
  const waitingText = useTexts(waitingTexts);
  const waiting = useFromList(waitingListOf).people;
  const hasGuests = useFromList(hasAnyGuest);
  const [chosen, setTicked] = useState<ReadonlySet<string>>();
  const ticked = closed ? undefined : chosen;
  // Behind the first rows, and in time for a connection that drops later.
  useEffect(() => void requestAnimationFrame(() => void loadPhoneReader()), []);

  const { name, startsAt, venue } = setup;
  const timeZone = zoneIfKnown(setup.timeZone);
  const day = new Date(startsAt).toLocaleDateString(language, { timeZone, dateStyle: 'long' });
  const when = new Date(closesAt).toLocaleString(language, { timeZone, dateStyle: 'long', timeStyle: 'short' });
  const finish = (): void => setOpen(undefined);

  function tick({ id }: Party): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  return (
    <Sheet
      eyebrow={own ? hostText('guestsOf', { name: own.host.name }) : t('eyebrow')}
      title={name}
      subtitle={venue ? `${day} · ${venue}` : day}
    >
      <HeadCount
        total={own?.free === undefined ? total : own.taken}
        cap={own?.host.quota ?? setup.clientHeadCap}
        chosen={answer}
        onChoose={setAnswer}
      />
      {isLive && <Arrivals />}
      <output className={closed && !isLive ? noteStyles.note : styles.aside}>
        {!closed && own?.free !== undefined && `${hostText('free', { count: Math.max(own.free, 0) })} `}
        {closed ? t('closed') : t('openUntil', { when })}
      </output>
      <SyncNotes>{isLive && <VipAlerts />}</SyncNotes>
      <Totals />
      {setup.clientSeesPlan && (
        <button type="button" className={buttonStyles.button} onClick={onRoom}>
          {roomText('open')}
        </button>
      )}
      {own && total > 0 && !hasStarted && (
        <button type="button" className={buttonStyles.button} onClick={() => setInviting(true)}>
          {hostText('invitations')}
        </button>
      )}
      {waiting > 0 && <p className={styles.aside}>{waitingText('waiting', { count: waiting })}</p>}
      {hasGuests ? (
        <SearchedRows answer={answer} ticked={ticked} onOpen={closed ? undefined : ticked ? tick : setOpen}>
          {!closed && (
            <button
              type="button"
              className={buttonStyles.plain}
              disabled={Boolean(ticked)}
              onClick={() => setTicked(new Set())}
            >
              {waitingText('choose')}
            </button>
          )}
        </SearchedRows>
      ) : (
        !closed && (
          <div className={styles.empty}>
            <h2>{t('empty')}</h2>
            <p className={styles.aside}>{t('emptyHelp')}</p>
          </div>
        )
      )}
      {ticked && (
        <div className={`${buttonStyles.actions} ${styles.bar}`}>
          <WaitingBar ticked={ticked} onDone={() => setTicked(undefined)} />
        </div>
      )}
      {!closed && !ticked && (
        <div className={`${buttonStyles.actions} ${styles.bar}`}>
          <button type="button" className={buttonStyles.button} onClick={() => setOpen('paste')}>
            {t('paste')}
          </button>
          <button type="button" className={buttonStyles.main} onClick={() => setOpen('new')}>
            {t('add')}
          </button>
        </div>
      )}
      <Toaster />
      {isInviting && <InvitationsSheet onDone={() => setInviting(false)} />}
      {open === 'paste' && <PasteSheet setup={setup} onDone={finish} />}
      {open && open !== 'paste' && (
        <PartySheet setup={setup} party={open === 'new' ? undefined : open} onDone={finish} />
      )}
    </Sheet>
  );
}

interface HeadCountProps {
  total: number;
  cap: number | undefined;
  chosen: Answer | undefined;
  onChoose: (answer: Answer | undefined) => void;
}

/** The figures are also the filter. */
function HeadCount({ total, cap, chosen, onChoose }: HeadCountProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const counts = useFromList(countAnswers);
  const figure = (answer: Answer | undefined, count: number, label: string): ReactElement => (
    <button key={label} type="button" aria-pressed={answer === chosen} onClick={() => onChoose(answer)}>
      <b>{count.toLocaleString(language)}</b> <span>{label}</span>
    </button>
  );
  return (
    <div className={styles.figures}>
      {figure(undefined, total, cap === undefined ? t('people') : t('peopleOf', { cap }))}
      {answers.map((answer) => figure(answer, counts[answer], t(answer)))}
    </div>
  );
}
