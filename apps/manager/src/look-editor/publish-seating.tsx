import { useEventState, useTexts } from '@guestlist/client/react';
import { lookTexts } from '@guestlist/messages/look';
import { Checkbox } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSubmit } from '../kit/use-submit';

export function PublishSeating(): ReactElement {
  const t = useTexts(lookTexts);
  const submit = useSubmit();
  const isPublished = useEventState((state) => state.setup?.seatingPublished ?? false);
  const changes = { seatingPublished: !isPublished };
  return (
    <Checkbox
      label={t('publish')}
      description={t('publishHint')}
      checked={isPublished}
      onChange={() => void submit([{ kind: 'event.edit', changes }], t(isPublished ? 'unpublished' : 'published'))}
    />
  );
}
