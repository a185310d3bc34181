import { failedWith } from '@guestlist/client';
import { useClient, useEndpoint, useEvent, useTexts } from '@guestlist/client/react';
import {
  importUpload,
  previewUpload,
  readUploadProgress,
  type ImportChoices,
  type PastImport,
} from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Problem } from '../kit/states';
import type { Editing } from './choices';
import { Columns } from './columns';
import { Missing, Warnings } from './findings';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';
import { Parties } from './parties';
import { Doubts, Questions } from './questions';
import type { Upload } from './source';

const PROGRESS_EVERY_MS = 400;

type Params = { eventId: string; uploadId: string };

function Progress({ params }: { params: Params }): ReactElement {
  const t = useTexts(importPageTexts);
  const { data } = useEndpoint(readUploadProgress, { params }, { refetchInterval: PROGRESS_EVERY_MS });
  return (
    <label className={styles.progress}>
      {t('importing')}
      <progress value={data?.progress || undefined} />
    </label>
  );
}

function Findings(editing: Editing): ReactElement {
  const { preview } = editing;
  // A revised file is checked by what it changes, a first one by how it was read. The order then holds still.
  const [isRevision] = useState(preview.tally.unchanged + preview.tally.updated > 0);
  return (
    <>
      <Questions {...editing} />
      <Doubts {...editing} />
      {isRevision && <Parties preview={preview} />}
      <Columns {...editing} />
      <Warnings preview={preview} />
      {!isRevision && <Parties preview={preview} />}
      <Missing people={preview.missing} />
    </>
  );
}

interface Props {
  upload: Upload;
  onCancel: () => void;
  onImported: (done: PastImport) => void;
}

export function Preview({ upload, onCancel, onImported }: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const client = useClient();
  const params = { eventId: useEvent().eventId, uploadId: upload.id };
  const [choices, setChoices] = useState<ImportChoices>({});
  const call = { params, body: choices, timeoutMs: LONG_WORK_MS };
  const reading = useQuery({
    queryKey: [previewUpload.path, call],
    queryFn: () => client.call(previewUpload, call),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const importing = useMutation({
    networkMode: 'always',
    mutationFn: () => client.call(importUpload, call),
    onSuccess: onImported,
  });
  const preview = reading.data;
  const editing = preview && { preview, choices, onChange: setChoices };
  const people = (count: number): string => word('people', { count });

  return (
    <>
      <header className={styles.masthead}>
        <div aria-live="polite">
          <h1>{upload.name || t('pastedText')}</h1>
          {preview && (
            <h2>
              {t('headCount', {
                people: people(preview.people),
                parties: word('parties', { count: preview.parties.length }),
              })}
            </h2>
          )}
          {reading.isFetching ? (
            <p>{t('reading')}</p>
          ) : (
            preview && <p>{preview.people > 0 ? t('totalAfter', { people: people(preview.total) }) : t('nobody')}</p>
          )}
        </div>
        {importing.isPending ? (
          <Progress params={params} />
        ) : (
          <div className={styles.line}>
            <Button variant="default" onClick={onCancel}>
              {t('cancel')}
            </Button>
            <Button disabled={!preview?.people || reading.isFetching} onClick={() => importing.mutate()}>
              {t('import')}
            </Button>
          </div>
        )}
        <div className={styles.failure}>
          <Problem message={importing.error?.message} />
        </div>
      </header>
      <Problem
        message={reading.error?.message}
        onRetry={failedWith(reading.error, 400, 404, 413) ? undefined : reading.refetch}
      />
      {editing && (
        <fieldset className={styles.body} disabled={importing.isPending}>
          <Findings {...editing} />
        </fieldset>
      )}
    </>
  );
}
