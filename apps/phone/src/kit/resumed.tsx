import { useTexts, type TypedWork } from '@guestlist/client/react';
import { editingTexts } from '@guestlist/messages/editing';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Banner } from './layout';

/** Heads a form, since work kept from an earlier visit would otherwise pass for saved. */
export function Resumed({ draft }: { draft: TypedWork | undefined }): ReactNode {
  const t = useTexts(editingTexts);
  return (
    draft?.isResumed && (
      <Banner text={t('unsaved')}>
        <Button kind="plain" label={t('discard')} onPress={draft.discard} />
      </Banner>
    )
  );
}
