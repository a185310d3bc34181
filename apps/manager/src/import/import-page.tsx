import { useClient, useDraft, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { discardUpload, type PastImport } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { PageHeader } from '../kit/page';
import { ExportButtons } from './downloads';
import type { ImportDraft, Upload } from './draft';
import styles from './import.module.css';
import { PastImports } from './past-imports';
import { Preview } from './preview';
import { Source } from './source';

const NOTHING_BEGUN: { pasted: string; draft: ImportDraft | null } = { pasted: '', draft: null };

export function ImportPage(): ReactElement {
  const t = useTexts(importPageTexts);
  const client = useClient();
  const event = useEvent();
  const hasGuests = useEventState((state) => state.counts.total > 0);
  const {
    values: { pasted, draft },
    set: keep,
  } = useDraft('import', NOTHING_BEGUN);
  const [done, setDone] = useState<PastImport>();

  function begin(upload: Upload): void {
    setDone(undefined);
    keep({ draft: { upload, steps: [], choices: {} } });
  }

  function cancel({ id }: Upload): void {
    // The server drops it within a day in any case.
    client.call(discardUpload, { params: { eventId: event.eventId, uploadId: id } }).catch(() => undefined);
    keep({ draft: null });
  }

  function finish(imported: PastImport): void {
    keep({ draft: null, pasted: imported.fileName === '' ? '' : pasted });
    setDone(imported);
    void event.sync();
  }

  return (
    <div className={styles.page}>
      {!draft && <PageHeader title={t('title')}>{hasGuests && <ExportButtons />}</PageHeader>}
      <div role="status">
        {done && (
          <p className={styles.done}>
            {t('done', { added: done.added, updated: done.updated, unchanged: done.unchanged })}{' '}
            {done.removed ? `${t('doneRemoved', { count: done.removed })} ` : ''}
            <Link href={`/events/${event.eventId}/guests`}>{t('seeGuests')}</Link>
          </p>
        )}
      </div>
      {draft ? (
        <Preview
          key={draft.upload.id}
          draft={draft}
          onChange={(changed) => keep({ draft: changed })}
          onCancel={() => cancel(draft.upload)}
          onImported={finish}
        />
      ) : (
        <>
          <Source pasted={pasted} onPastedChange={(text) => keep({ pasted: text })} onUploaded={begin} />
          <PastImports onUndone={() => setDone(undefined)} />
        </>
      )}
    </div>
  );
}
