import { useClient, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { downloadTemplate, exportEndpoints, exportFormats, exportPeople } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';

export function TemplateButton(): ReactElement {
  const t = useTexts(importPageTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const fetchFile = (): Promise<Blob> =>
    client.call(downloadTemplate, { params: { eventId }, query: {}, timeoutMs: LONG_WORK_MS });
  return (
    <DownloadButton fileName={`${t('export.template')}.xlsx`} fetchFile={fetchFile}>
      {t('source.template')}
    </DownloadButton>
  );
}

/** Exports the whole list, or just `personIds` in their order when the list is filtered. */
export function ExportButtons({ personIds }: { personIds?: string[] }): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const client = useClient();
  const event = useEvent();
  const name = useEventState((state) => state.setup?.name);
  const [links, setLinks] = useState(false);
  const title = personIds
    ? t('export.filtered', { people: word('people', { count: personIds.length }) })
    : t('export.whole');

  async function fetchFile(format: (typeof exportFormats)[number]): Promise<Blob> {
    // The server writes the file, so it must first have the edits that are on screen.
    await event.sync();
    const call = { params: { eventId: event.eventId }, timeoutMs: LONG_WORK_MS };
    return personIds
      ? client.call(exportPeople, { ...call, body: { format, personIds, links } })
      : client.call(exportEndpoints[format], { ...call, query: { links: `${links}` } });
  }

  return (
    <div role="group" aria-label={title} className={styles.line}>
      <span className={styles.faded}>{title}</span>
      {exportFormats.map((format) => (
        <DownloadButton
          key={format}

          fileName={`${name}.${format}`}
          fetchFile={() => fetchFile(format)}
        >
          {t(`export.${format}`)}
        </DownloadButton>
      ))}
      <Checkbox
        size="xs"
        label={t('export.links')}
        wrapperProps={{ title: t('export.linksWarning') }}
        checked={links}
        onChange={({ target }) => setLinks(target.checked)}
      />
    </div>
  );
}
