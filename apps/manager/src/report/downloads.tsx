import { useClient, useEvent, useTexts, useWording } from '@guestlist/client/react';
import { documentFormats, downloadDocument, type DocumentName, type DocumentQuery } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { LONG_WORK_MS } from '../import/long-work';
import { DownloadButton } from '../kit/download-button';

interface ButtonProps {
  title: string;
  query: DocumentQuery;
  main?: boolean;
  disabled?: boolean;
}

/** Downloads a document of the occasion that is shown. */
export function DocumentButton({ title, query, main, disabled }: ButtonProps): ReactElement {
  const t = useTexts(reportScreens);
  const { setup } = useWording();
  const client = useClient();
  const event = useEvent();
  const { format = 'pdf' } = query;
  return (
    <DownloadButton
      variant={main ? 'filled' : 'default'}
      disabled={disabled}
      aria-label={t('downloadAs', { document: title, format: t(`download.${format}`) })}
      fileName={`${title} - ${setup.name}.${format}`}
      fetchFile={async () => {
        // The server writes the file, so it must first have what was just changed here.
        await event.sync();
        const request = { params: { eventId: event.eventId }, query: { ...query, occasion: setup.occasionId } };
        return client.call(downloadDocument, { ...request, timeoutMs: LONG_WORK_MS });
      }}
    >
      {t(`download.${format}`)}
    </DownloadButton>
  );
}

interface Props {
  name: DocumentName;
  fields?: string[];
  leftOut?: string[];
  /** Its PDF is the page's main action. */
  main?: boolean;
}

export function Downloads({ name, fields = [], leftOut = [], main }: Props): ReactElement {
  const title = useWording().t(`document.${name}`);
  const query = { name, fields: fields.join(','), leftOut: leftOut.join(',') };
  return (
    <Group gap="xs">
      {documentFormats.map((format) => (
        <DocumentButton key={format} title={title} query={{ ...query, format }} main={main && format === 'pdf'} />
      ))}
    </Group>
  );
}
