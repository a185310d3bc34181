import { useClient, useTexts } from '@guestlist/client/react';
import {
  health,
  restoreShelvedBackup,
  summariseRestore,
  type RestoreSummary,
  type ShelvedBackup,
} from '@guestlist/domain';
import { backupTexts } from '@guestlist/messages/backups';
import { Button, Modal, Text } from '@mantine/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmByPassword } from '../account/confirm-by-password';
import { Awaiting, Help } from '../kit/lines';
import { useMoment } from '../kit/use-moment';

export const BACKUP_TIMEOUT_MS = 10 * 60_000;
const UNTIL_REOPENED = { retry: 120, retryDelay: 500 };
const UNCACHED = { gcTime: 0, networkMode: 'always' } as const;

export function RestoreQuestion({ backup, onClose }: { backup: ShelvedBackup; onClose: () => void }): ReactElement {
  const t = useTexts(backupTexts);
  const client = useClient();
  const queries = useQueryClient();
  const [isRestored, setRestored] = useState(false);
  // The question closes itself when its work is done, and then gives way to the news.
  const hasReplaced = useRef(false);
  const call = { params: { reason: backup.reason, name: backup.name }, timeoutMs: BACKUP_TIMEOUT_MS };
  // Not `useEndpoint`, which would first show the summary of an earlier opening.
  const summary = useQuery({
    queryKey: [call],
    queryFn: () => client.call(summariseRestore, call),
    retry: false,
    ...UNCACHED,
  });

  async function restore(currentPassword: string): Promise<void> {
    await client.call(restoreShelvedBackup, { ...call, body: { currentPassword } });
    await queries.fetchQuery({
      queryKey: [health.path],
      queryFn: () => client.call(health, {}),
      ...UNTIL_REOPENED,
      ...UNCACHED,
    });
    hasReplaced.current = true;
  }

  if (isRestored) return <Restored />;
  return (
    <ConfirmByPassword
      title={t('question.title')}
      action={t('question.action')}
      disabled={!summary.data}
      onConfirm={restore}
      onClose={() => (hasReplaced.current ? setRestored(true) : onClose())}
    >
      {summary.data ? <Summary {...summary.data} /> : <Awaiting query={summary} />}
    </ConfirmByPassword>
  );
}

function startAfresh(): void {
  location.assign('/manager/');
}

/** Said before the page reloads, since a restore may end this session, which alone would read as a failure. */
function Restored(): ReactElement {
  const t = useTexts(backupTexts);
  return (
    <Modal opened title={t('restored.title')} onClose={startAfresh}>
      <Text mb="md">{t('restored.next')}</Text>
      <Button data-autofocus onClick={startAfresh}>
        {t('restored.action')}
      </Button>
    </Modal>
  );
}

function Summary({ createdAt, administrator, accounts, changedEvents, unchangedEvents }: RestoreSummary): ReactElement {
  const t = useTexts(backupTexts);
  const moment = useMoment();
  return (
    <>
      <Text>{t('question.lead', { when: moment(createdAt) })}</Text>
      {changedEvents.map(({ id, name, current, restored }) => (
        <div key={id}>
          <b className="serif">{name}</b>
          <Text size="sm">
            {current ? t('question.now', { figures: t('question.figures', current) }) : t('question.back')}
          </Text>
          <Text size="sm" c={restored ? undefined : 'var(--danger)'}>
            {restored ? t('question.after', { figures: t('question.figures', restored) }) : t('question.lost')}
          </Text>
        </div>
      ))}
      {unchangedEvents > 0 && <Help>{t('question.unchanged', { count: unchangedEvents })}</Help>}
      <Help>
        {t('question.accounts', accounts)} {administrator && t('question.signIn', { login: administrator })}
      </Help>
      <Help>{t('question.kept')}</Help>
    </>
  );
}
