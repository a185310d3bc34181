import { useClient, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { downloadTemplate, exportEndpoints, exportFormats, exportPeople } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';
import { Problem } from './problem';

interface DownloadProps {
  label: string;
  fileName: string;
  fetchFile: () => Promise<Blob>;
}

function DownloadButton({ label, fileName, fetchFile }: DownloadProps): ReactElement {
  const download = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const href = URL.createObjectURL(await fetchFile());
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), LONG_WORK_MS);
    },
  });
  return (
    <>
      <button type="button" className={styles.button} disabled={download.isPending} onClick={() => download.mutate()}>
        {label}
      </button>
      <Problem error={download.error} />
    </>
  );
}

export function TemplateButton(): ReactElement {
  const t = useTexts(importPageTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const fetchFile = (): Promise<Blob> =>
    client.call(downloadTemplate, { params: { eventId }, query: {}, timeoutMs: LONG_WORK_MS });
  return (
    <DownloadButton label={t('source.template')} fileName={`${t('export.template')}.xlsx`} fetchFile={fetchFile} />
  );
}

/** Exports the whole list, or just `personIds` in their order when the list is filtered. */
export function ExportButtons({ personIds }: { personIds?: string[] }): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const client = useClient();
  const event = useEvent();
  const name = useEventState((state) => state.setup?.name);
  const title = personIds
    ? t('export.filtered', { people: word('people', { count: personIds.length }) })
    : t('export.whole');

  async function fetchFile(format: (typeof exportFormats)[number]): Promise<Blob> {
    // The server writes the file, so it must first have the edits that are on screen.
    await event.sync();
    const call = { params: { eventId: event.eventId }, timeoutMs: LONG_WORK_MS };
    return personIds
      ? client.call(exportPeople, { ...call, body: { format, personIds } })
      : client.call(exportEndpoints[format], call);
  }

  return (
    <div role="group" aria-label={title} className={styles.line}>
      <span className={styles.faded}>{title}</span>
      {exportFormats.map((format) => (
        <DownloadButton
          key={format}
          label={t(`export.${format}`)}
          fileName={`${name}.${format}`}
          fetchFile={() => fetchFile(format)}
        />
      ))}
    </div>
  );
}
