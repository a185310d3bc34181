import { useClient, useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import { limits, uploadFile } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeFailure } from '@guestlist/messages/sheets';
import { Button, FileButton, Textarea } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { Problem } from '../kit/states';
import { TemplateButton } from './downloads';
import type { Upload } from './draft';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';

const MEGABYTES = limits.uploadBytes / 2 ** 20;

interface Props {
  pasted: string;
  onPastedChange: (text: string) => void;
  onUploaded: (upload: Upload) => void;
}

export function Source({ pasted, onPastedChange, onUploaded }: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  const client = useClient();
  const { eventId } = useEvent();
  const forgetFile = useRef<() => void>(null);
  const [isOver, setOver] = useState(false);
  const sending = useMutation({
    networkMode: 'always',
    async mutationFn(file: File): Promise<Upload> {
      if (file.size > limits.uploadBytes)
        throw new Error(describeFailure({ code: 'file_too_large', limit: MEGABYTES }, language));
      const { name } = file;
      const { id } = await client.call(uploadFile, {
        params: { eventId },
        query: { name },
        body: file,
        timeoutMs: LONG_WORK_MS,
      });
      return { id, name };
    },
    onSuccess: onUploaded,
  });

  function send(file: File | null): void {
    if (file && !sending.isPending) sending.mutate(file);
    // Or choosing the same file again, once it is mended, would do nothing.
    forgetFile.current?.();
  }

  function track(drag: DragEvent): void {
    if (!drag.dataTransfer.types.includes('Files')) return;
    drag.preventDefault();
    setOver(drag.type === 'dragover');
    if (drag.type === 'drop') send(drag.dataTransfer.files.item(0));
  }

  return (
    <div onDragOver={track} onDragLeave={track} onDrop={track}>
      <Problem message={sending.error?.message} />
      <div className={styles.sources}>
        <div className={styles.drop} data-over={isOver || undefined}>
          <h2>{t(sending.isPending ? 'reading' : 'source.drop')}</h2>
          <p className={styles.faded}>{t('source.kinds', { megabytes: MEGABYTES })}</p>
          <FileButton resetRef={forgetFile} onChange={send}>
            {(props) => (
              <Button loading={sending.isPending} {...props}>
                {t('source.choose')}
              </Button>
            )}
          </FileButton>
        </div>
        <div className={styles.paste}>
          <Textarea
            label={t('source.paste')}
            placeholder={t('source.example')}
            rows={7}
            resize="vertical"
            value={pasted}
            onChange={({ target }) => onPastedChange(target.value)}
          />
          <Button
            variant="default"
            disabled={pasted.trim() === '' || sending.isPending}
            onClick={() => sending.mutate(new File([pasted], ''))}
          >
            {t('source.read')}
          </Button>
        </div>
      </div>
      <div className={styles.line}>
        <span className={styles.faded}>{t('source.noTemplate')}</span> <TemplateButton />
      </div>
    </div>
  );
}
