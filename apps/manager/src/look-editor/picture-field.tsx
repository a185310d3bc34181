import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import { limits, picturePath, uploadPicture } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { lookTexts } from '@guestlist/messages/look';
import { Button, FileButton, Group, Input } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { LONG_WORK_MS } from '../import/long-work';
import styles from './look-editor.module.css';

const limit = `${limits.uploadBytes / 2 ** 20} MB`;

interface PictureFieldProps {
  use: 'cover' | 'logo';
  /** Empty for none. */
  pictureId: string;
  onChange: (pictureId: string) => void;
}

export function PictureField({ use, pictureId, onChange }: PictureFieldProps): ReactElement {
  const t = useTexts(lookTexts);
  const error = useTexts(errors);
  const client = useClient();
  const { eventId } = useEvent();
  const upload = useMutation({
    networkMode: 'always',
    async mutationFn(file: File) {
      if (file.size > limits.uploadBytes) throw new Error(error('too_large', { limit }));
      return client.call(uploadPicture, { params: { eventId }, query: { use }, body: file, timeoutMs: LONG_WORK_MS });
    },
    onSuccess: ({ id }) => onChange(id),
  });

  return (
    <Input.Wrapper
      role="group"
      aria-label={t(use)}
      label={t(use)}
      labelElement="div"
      description={use === 'cover' && t('coverHint', { limit })}
      error={upload.error?.message}
      errorProps={{ role: 'alert' }}
      inputWrapperOrder={['label', 'input', 'error', 'description']}
    >
      <Group gap="xs" mb="xs">
        {pictureId && <img className={styles.thumbnail} src={picturePath(pictureId)} alt={t(use)} />}
        {/* A fresh input after each try, since a browser says nothing when the same file is chosen again. */}
        <FileButton
          key={upload.submittedAt}
          accept="image/jpeg,image/png,image/webp"
          onChange={(file) => file && upload.mutate(file)}
        >
          {(opener) => (
            <Button {...opener} variant="default" loading={upload.isPending}>
              {t(pictureId ? 'replace' : 'choose')}
            </Button>
          )}
        </FileButton>
        {pictureId && (
          <Button variant="subtle" onClick={() => onChange('')}>
            {t('remove')}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
