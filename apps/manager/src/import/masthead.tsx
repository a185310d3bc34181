import { useEndpoint, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { readUploadProgress, type ImportReview } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { Undo2 } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { PlaceInLine } from '../kit/place-in-line';
import { answersAwaited, withSteps, type Reviewing } from './draft';
import styles from './import.module.css';

const PROGRESS_EVERY_MS = 400;

function Progress({ uploadId }: { uploadId: string }): ReactElement {
  const t = useTexts(importPageTexts);
  const params = { eventId: useEvent().eventId, uploadId };
  const { data } = useEndpoint(readUploadProgress, { params }, { refetchInterval: PROGRESS_EVERY_MS });
  return (
    <label className={styles.progress}>
      {t('importing')}
      <progress value={data?.progress || undefined} />
    </label>
  );
}

interface Props extends Pick<Reviewing, 'draft' | 'onChange'> {
  review: ImportReview | undefined;
  stage: 'reading' | 'failed' | 'ready' | 'importing';
  onCancel: () => void;
  onImport: () => void;
  /** Failures, which must show wherever the page is scrolled to. */
  children: ReactNode;
}

/** The head count and the Import button. It stays in view, so each correction's effect is seen. */
export function Masthead({ review, draft, stage, onChange, onCancel, onImport, children }: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const totalNow = useEventState((state) => state.counts.total);
  const { upload, steps } = draft;
  const people = (count: number): string => word('people', { count });
  const awaited = review ? answersAwaited(review, draft) : 0;

  function status(): ReactNode {
    if (stage === 'reading') return t('reading');
    if (!review) return null;
    if (awaited > 0) return <b className={styles.caution}>{t('awaited', { count: awaited })}</b>;
    if (review.people === 0) return t('nobody');
    const after = t('totalAfter', { people: people(review.total) });
    return totalNow > 0 ? `${after} ${t('totalNow', { total: totalNow })}` : after;
  }

  return (
    <header className={styles.masthead}>
      <div aria-live="polite">
        <h1>{upload.name || t('pastedText')}</h1>
        {review && (
          <h2>
            {t('headCount', {
              people: people(review.people),
              parties: word('parties', { count: review.counts.parties }),
            })}
          </h2>
        )}
        <p>{status()}</p>
      </div>
      {stage === 'importing' ? (
        <Progress uploadId={upload.id} />
      ) : (
        <div className={styles.actions}>
          {steps.length > 0 && (
            <Button
              variant="subtle"
              px="xs"
              aria-label={t('undoCorrection')}
              leftSection={<Undo2 size={16} />}
              onClick={() => onChange(withSteps(draft, steps.slice(0, -1)))}
            >
              {t('past.undo')}
            </Button>
          )}
          <Button variant="default" onClick={onCancel}>
            {t('cancel')}
          </Button>
          <Button disabled={stage !== 'ready' || !review?.people || awaited > 0} onClick={onImport}>
            {t('import')}
          </Button>
        </div>
      )}
      {(stage === 'reading' || stage === 'importing') && <PlaceInLine />}
      <div className={styles.failure}>{children}</div>
    </header>
  );
}
