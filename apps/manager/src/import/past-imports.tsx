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
import { LongTable, Section } from './section';

const COUNTED = ['added', 'updated', 'unchanged'] as const;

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
  if (past.added + past.updated === 0) return <span className={styles.faded}>{t('fate.unchanged')}</span>;
  const title = t('past.undoOf', { file: past.fileName || t('pastedText') });
  return (
    <>
      <Button variant="default" size="compact-sm" aria-label={title} onClick={() => setAsking(true)}>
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
      <LongTable
        headers={[
          t('past.when'),
          t('past.file'),
          t('past.by'),
          ...COUNTED.map((fate) => t(`tally.${fate}`)),
          t('past.undo'),
        ]}
        items={data.imports}
        rows={(past) => (
          <tr key={past.id}>
            <td className={styles.short}>{dateAndTime(past.at, timeZone, language)}</td>
            <td>{past.fileName || t('pastedText')}</td>
            <td>{past.by}</td>
            {COUNTED.map((fate) => (
              <td key={fate}>{past[fate].toLocaleString(language)}</td>
            ))}
            <td className={styles.undo}>
              <Undo past={past} onUndone={onUndone} />
            </td>
          </tr>
        )}
      />
    </Section>
  );
}
