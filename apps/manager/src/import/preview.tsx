import { failedWith } from '@guestlist/client';
import { useClient, useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import { importUpload, reviewUpload, type ImportReview, type PastImport, type SheetView } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeWarning } from '@guestlist/messages/sheets';
import { Checkbox } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { Problem } from '../kit/states';
import { Missing } from './absentees';
import { Account } from './account';
import { correctionsOf, withChoices, type Reviewing } from './draft';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';
import { Masthead } from './masthead';
import { Doubts } from './questions/doubts';
import { ListQuestions } from './questions/list-questions';
import { OccasionQuestions } from './questions/occasion-questions';
import { ReadingQuestions } from './questions/reading-questions';
import { LongList } from './section';
import { Sheet } from './sheet/sheet';
import { Wordings } from './wordings';

/** What is worth knowing about the file as a whole. */
function Remarks({ review, draft, onChange }: Reviewing): ReactElement {
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  const { afresh = false } = draft.choices;
  return (
    <div className={styles.remarks}>
      {(review.recalled.length > 0 || draft.choices.afresh !== undefined) && (
        <Checkbox
          label={t('recalled')}
          checked={!afresh}
          onChange={() => onChange(withChoices(draft, { afresh: !afresh, matches: undefined }))}
        />
      )}
      <LongList items={review.warnings}>
        {(warning) => <span className={styles.caution}>{describeWarning(warning, language)}</span>}
      </LongList>
    </div>
  );
}

interface Props extends Pick<Reviewing, 'draft' | 'onChange'> {
  onCancel: () => void;
  onImported: (done: PastImport) => void;
}

export function Preview({ draft, onChange, onCancel, onImported }: Props): ReactElement {
  const client = useClient();
  const params = { eventId: useEvent().eventId, uploadId: draft.upload.id };
  const [view, setView] = useState<SheetView>({});
  const sheetId = useId();
  const choices = { ...draft.choices, corrections: correctionsOf(draft) };
  const reading = useQuery({
    queryKey: [reviewUpload.path, params, choices, view],
    queryFn: () => client.call(reviewUpload, { params, body: { ...choices, view }, timeoutMs: LONG_WORK_MS }),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const importing = useMutation({
    networkMode: 'always',
    mutationFn: () => client.call(importUpload, { params, body: choices, timeoutMs: LONG_WORK_MS }),
    onSuccess: onImported,
  });
  // The last review stays while the next is read, and if that fails, so that the correction can be taken back.
  const [review, setReview] = useState<ImportReview>();
  if (reading.data && reading.data !== review) setReview(reading.data);

  function turnTo(next: SheetView): void {
    setView(next);
    const sheet = document.getElementById(sheetId);
    const top = sheet?.getBoundingClientRect().top ?? 0;
    if (top < 0 || top > innerHeight * 0.7) sheet?.scrollIntoView();
  }

  const reviewing = review && { review, draft, onChange, onView: turnTo };
  const stage = importing.isPending ? 'importing' : reading.isFetching ? 'reading' : reading.error ? 'failed' : 'ready';
  return (
    <>
      <Masthead {...{ review, draft, stage, onChange, onCancel }} onImport={() => importing.mutate()}>
        <Problem message={importing.error?.message} />
        <Problem
          message={reading.error?.message}
          onRetry={failedWith(reading.error, 400, 404, 413) ? undefined : reading.refetch}
        />
      </Masthead>
      {reviewing && (
        <fieldset className={styles.body} disabled={importing.isPending} aria-busy={reading.isFetching}>
          <ReadingQuestions {...reviewing} />
          <OccasionQuestions {...reviewing} />
          <Doubts {...reviewing} />
          <ListQuestions {...reviewing} />
          <div className={styles.abreast}>
            <Account {...reviewing} />
            <Wordings {...reviewing} />
          </div>
          <Remarks {...reviewing} />
          <div id={sheetId} className={styles.anchor}>
            <Sheet {...reviewing} view={view} />
          </div>
          <Missing {...reviewing} />
        </fieldset>
      )}
    </>
  );
}
