import { useClient, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { discardUpload, type PastImport } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { PageHeader } from '../kit/page';
import { ExportButtons } from './downloads';
import styles from './import.module.css';
import { PastImports } from './past-imports';
import { Preview } from './preview';
import { Source, type Upload } from './source';

export function ImportPage(): ReactElement {
  const t = useTexts(importPageTexts);
  const client = useClient();
  const event = useEvent();
  const hasGuests = useEventState((state) => state.counts.total > 0);
  const [upload, setUpload] = useState<Upload>();
  const [done, setDone] = useState<PastImport>();
  const [pasted, setPasted] = useState('');

  function begin(next: Upload): void {
    setDone(undefined);
    setUpload(next);
  }

  function cancel({ id }: Upload): void {
    // The server drops it within a day in any case.
    client.call(discardUpload, { params: { eventId: event.eventId, uploadId: id } }).catch(() => undefined);
    setUpload(undefined);
  }

  function finish(imported: PastImport): void {
    if (imported.fileName === '') setPasted('');
    setUpload(undefined);
    setDone(imported);
    void event.sync();
  }

  return (
    <div className={styles.page}>
      {!upload && <PageHeader title={t('title')}>{hasGuests && <ExportButtons />}</PageHeader>}
      <div role="status">
        {done && (
          <p className={styles.done}>
            {t('done', { added: done.added, updated: done.updated, unchanged: done.unchanged })}{' '}
            <Link href={`/events/${event.eventId}/guests`}>{t('seeGuests')}</Link>
          </p>
        )}
      </div>
      {upload ? (
        <Preview key={upload.id} upload={upload} onCancel={() => cancel(upload)} onImported={finish} />
      ) : (
        <>
          <Source pasted={pasted} onPastedChange={setPasted} onUploaded={begin} />
          <PastImports onUndone={() => setDone(undefined)} />
        </>
      )}
    </div>
  );
}
