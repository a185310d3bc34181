import {
  useEndpoint,
  useEndpointAction,
  useEvent,
  useEventState,
  useLanguage,
  useTexts,
} from '@guestlist/client/react';
import { listImports, undoImport, type PastImport } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Confirm } from '../kit/confirm';
import { Problem } from '../kit/states';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';
import { LongList, Section } from './section';

const COUNTED = ['added', 'updated', 'unchanged', 'removed'] as const;

function Undo({ past, onUndone }: { past: PastImport; onUndone: () => void }): ReactElement {
  const t = useTexts(importPageTexts);
  const { eventId } = useEvent();
  const undoing = useEndpointAction(undoImport);
  const [isAsking, setAsking] = useState(false);
  const { undoneAt, spared } = undoing.data ?? past;
  const undo = (): Promise<void> =>
    undoing.mutateAsync({ params: { eventId, importId: past.id }, timeoutMs: LONG_WORK_MS }).then(onUndone);

  if (undoneAt !== undefined)
    return <span role="status">{spared > 0 ? t('past.spared', { count: spared }) : t('past.undone')}</span>;
  if (past.added + past.updated === 0 && !past.removed)
    return <span className={styles.faded}>{t('fate.unchanged')}</span>;
  const title = t('past.undoOf', { file: past.fileName || t('pastedText') });
  return (
    <>
      <Button variant="default" size="compact-sm" flex="none" aria-label={title} onClick={() => setAsking(true)}>
        {t('past.undo')}
      </Button>
      {isAsking && (
        <Confirm title={title} action={t('past.confirmed')} onConfirm={undo} onClose={() => setAsking(false)}>
          {t('past.confirm')}
        </Confirm>
      )}
    </>
  );
}

export function PastImports({ onUndone }: { onUndone: () => void }): ReactElement | null {
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  const timeZone = useEventState((state) => state.setup?.timeZone ?? 'UTC');
  const { data, error, refetch } = useEndpoint(listImports, { params: { eventId: useEvent().eventId } });
  if (!data?.imports.length) return <Problem message={error?.message} onRetry={refetch} />;
  return (
    <Section title={t('past.title')}>
      <LongList items={data.imports}>
        {(past) => (
          <>
            <div className={styles.grows}>
              <p className={styles.name}>{past.fileName || t('pastedText')}</p>
              <small>
                {[
                  dateAndTime(past.at, timeZone, language),
                  past.by,
                  ...COUNTED.flatMap((fate) =>
                    past[fate] ? `${t(`tally.${fate}`)}: ${past[fate].toLocaleString(language)}` : [],
                  ),
                ].join(' · ')}
              </small>
            </div>
            <Undo key={past.id} past={past} onUndone={onUndone} />
          </>
        )}
      </LongList>
    </Section>
  );
}
