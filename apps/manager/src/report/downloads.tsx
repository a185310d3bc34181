import { useClient, useEvent, useTexts, useWording } from '@guestlist/client/react';
import { DOCUMENT_SECONDS, documentFormats, downloadDocument, type DocumentName } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';

const TIMEOUT_MS = (DOCUMENT_SECONDS + 30) * 1000;

interface Props {
  name: DocumentName;
  fields?: string[];
  /** Its PDF is the page's main action. */
  main?: boolean;
}

export function Downloads({ name, fields = [], main }: Props): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const client = useClient();
  const event = useEvent();
  const document = say.t(`document.${name}`);
  return (
    <Group gap="xs">
      {documentFormats.map((format) => (
        <DownloadButton
          key={format}
          variant={main && format === 'pdf' ? 'filled' : 'default'}
          aria-label={t('downloadAs', { document, format: t(`download.${format}`) })}
          fileName={`${document} - ${say.setup.name}.${format}`}
          fetchFile={async () => {
            // The server writes the file, so it must first have what was just changed here.
            await event.sync();
            const query = { name, format, fields: fields.join(','), occasion: say.setup.occasionId };
            return client.call(downloadDocument, { params: { eventId: event.eventId }, query, timeoutMs: TIMEOUT_MS });
          }}
        >
          {t(`download.${format}`)}
        </DownloadButton>
      ))}
    </Group>
  );
}
