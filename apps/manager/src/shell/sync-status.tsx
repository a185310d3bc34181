import { noticeText, stuckChanges, type ReplicaState } from '@guestlist/client';
import { useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { refusals } from '@guestlist/messages/refusals';
import { Button } from '@mantine/core';
import { Check, CloudOff, RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { Banner } from '../kit/states';
import styles from './shell.module.css';

function standingOf({ connection, complete, pending }: ReplicaState): 'paused' | 'loading' | 'saving' | 'live' {
  if (connection === 'paused') return 'paused';
  if (!complete || connection === 'connecting') return 'loading';
  return pending > 0 ? 'saving' : 'live';
}

export function SyncStatus(): ReactElement {
  const t = useTexts(shellTexts);
  const standing = useEventState(standingOf);
  const stuck = useEventState(stuckChanges);
  const Icon = { paused: CloudOff, loading: RefreshCw, saving: RefreshCw, live: Check }[standing];
  return (
    <output className={styles.status} data-standing={standing}>
      <Icon size={15} />
      <span>
        {t(`sync.${standing}`)}
        {stuck > 0 && ` · ${t('sync.waiting', { count: stuck })}`}
      </span>
    </output>
  );
}

export function Notices(): ReactElement {
  const t = useTexts(shellTexts);
  const language = useLanguage();
  const event = useEvent();
  const notices = useEventState((state) => state.notices);
  const setup = useEventState((state) => state.setup);
  const storageFailed = useEventState((state) => state.storageFailed);
  const serverOutdated = useEventState((state) => state.serverOutdated);
  const [first] = notices;
  const dismissAll = (): void => notices.forEach(({ id }) => event.dismiss(id));
  return (
    <>
      {storageFailed && <Banner tone="danger">{t('storageFailed')}</Banner>}
      {serverOutdated && <Banner tone="danger">{refusals[language].serverOutdated}</Banner>}
      {first && (
        <Banner tone={'refusal' in first ? 'danger' : 'caution'}>
          <span>{noticeText(first, setup, language)}</span>
          <Button size="compact-sm" variant="subtle" onClick={() => event.dismiss(first.id)}>
            {t('dismiss')}
          </Button>
          {notices.length > 1 && (
            <Button size="compact-sm" variant="subtle" onClick={dismissAll}>
              {t('dismissAll', { count: notices.length })}
            </Button>
          )}
        </Banner>
      )}
    </>
  );
}
