import type { ApiError } from '@guestlist/client';
import { useClient, useEvent, useEventState, useFromList, useTexts } from '@guestlist/client/react';
import {
  askedParty,
  findGuests,
  invitedIn,
  isAnswer,
  listHostInvitations,
  recordHostInvitation,
  type EventList,
  type Party,
} from '@guestlist/domain';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { useEffect, useState, type ReactElement } from 'react';
import buttonStyles from './buttons.module.css';
import { FormSheet } from './form-sheet';
import rowStyles from './party-rows.module.css';
import styles from './summary.module.css';

const partiesOf = (list: EventList): Party[] =>
  findGuests(list, {})
    .parties()
    .map((party) => askedParty(list.setup, party));

function stageOf(party: Party): 'answered' | 'sent' | undefined {
  const answers = invitedIn(party).map(({ rsvp }) => rsvp);
  return answers.every(isAnswer) ? 'answered' : answers.includes('none') ? undefined : 'sent';
}

export function InvitationsSheet({ onDone }: { onDone: () => void }): ReactElement {
  const t = useTexts(hostPageTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const parties = useFromList(partiesOf);
  // The server can write only to guests whom it has, at the phones that it has.
  const isAllSent = useEventState((state) => state.pending === 0 || state.connection === 'paused');
  const [chatUrls, setChatUrls] = useState<Record<string, string>>();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    if (!isAllSent) return;
    client.call(listHostInvitations, { params: { eventId } }).then(
      (answer) => setChatUrls(answer.chatUrls),
      (error: ApiError) => setProblem(error.message),
    );
  }, [client, eventId, isAllSent]);

  function markSent(partyId: string): void {
    setProblem(undefined);
    client
      .call(recordHostInvitation, { params: { eventId, partyId } })
      .catch((error: ApiError) => setProblem(error.message));
  }

  function line(party: Party): ReactElement | undefined {
    const { id, name, phone } = party;
    const [href, stage] = [chatUrls?.[id], stageOf(party)];
    if (!href) return undefined;
    return (
      <div key={id} className={styles.invitation}>
        <span>
          <bdi className={rowStyles.guest}>{name}</bdi>
          <small>{stage ? t(stage) : !phone && t('noPhone')}</small>
        </span>
        {!stage && openedIds.includes(id) && (
          <button type="button" className={buttonStyles.main} onClick={() => markSent(id)}>
            {t('markSent')}
          </button>
        )}
        <a
          className={buttonStyles.button}
          href={href}
          target="_blank"
          rel="noreferrer"
          aria-label={t('sendTo', { name })}
          onClick={() => setOpenedIds([...openedIds, id])}
        >
          {t(stage ? 'sendAgain' : 'send')}
        </a>
      </div>
    );
  }

  return (
    <FormSheet
      title={t('invitations')}
      draft={null}
      problem={problem}
      actions={null}
      onSubmit={async () => onDone()}
      onClose={onDone}
    >
      <p>{chatUrls ? t('invitationsHelp') : !problem && t('loading')}</p>
      <div>{parties.map(line)}</div>
    </FormSheet>
  );
}
