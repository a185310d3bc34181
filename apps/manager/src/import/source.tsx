import { useClient, useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import { limits, uploadFile } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeFailure } from '@guestlist/messages/sheets';
import { useMutation } from '@tanstack/react-query';
import { useId, useState, type DragEvent, type ReactElement } from 'react';
import { TemplateButton } from './downloads';
import styles from './import.module.css';
import { LONG_WORK_MS } from './long-work';
import { Problem } from './problem';

const MEGABYTES = limits.uploadBytes / 2 ** 20;

export interface Upload {
  id: string;
  /** Empty for pasted text. */
  name: string;
}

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
  const pasteId = useId();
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

  function send(files: FileList | null): void {
    if (files?.[0] && !sending.isPending) sending.mutate(files[0]);
  }

  function track(drag: DragEvent): void {
    if (!drag.dataTransfer.types.includes('Files')) return;
    drag.preventDefault();
    setOver(drag.type === 'dragover');
    if (drag.type === 'drop') send(drag.dataTransfer.files);
  }

  return (
    <div onDragOver={track} onDragLeave={track} onDrop={track}>
      <Problem error={sending.error} />
      <div className={styles.sources}>
        <div className={styles.drop} data-over={isOver || undefined}>
          <h2>{t(sending.isPending ? 'reading' : 'source.drop')}</h2>
          <p className={styles.faded}>{t('source.kinds', { megabytes: MEGABYTES })}</p>
          <label className={styles.main}>
            {t('source.choose')}
            <input
              type="file"
              className={styles.unseen}
              onChange={({ target }) => {
                send(target.files);
                target.value = '';
              }}
            />
          </label>
        </div>
        <div className={styles.paste}>
          <label htmlFor={pasteId}>{t('source.paste')}</label>
          <textarea
            id={pasteId}
            placeholder={t('source.example')}
            value={pasted}
            onChange={({ target }) => onPastedChange(target.value)}
          />
          <button
            type="button"
            className={styles.button}
            disabled={pasted.trim() === '' || sending.isPending}
            onClick={() => sending.mutate(new File([pasted], ''))}
          >
            {t('source.read')}
          </button>
        </div>
      </div>
      <div className={styles.line}>
        <span className={styles.faded}>{t('source.noTemplate')}</span> <TemplateButton />
      </div>
    </div>
  );
}
