import { useDraft, useEventState, useTexts } from '@guestlist/client/react';
import { lookTexts } from '@guestlist/messages/look';
import { Stack } from '@mantine/core';
import { useMemo, type ReactElement } from 'react';
import { PageHeader } from '../kit/page';
import { LivePreview } from './live-preview';
import styles from './look-editor.module.css';
import { LookForm } from './look-form';
import { lookOf, valuesOf } from './look-values';
import { PublishSeating } from './publish-seating';

export function LookPage(): ReactElement {
  const t = useTexts(lookTexts);
  const draft = useDraft('look', valuesOf(useEventState((state) => state.setup?.look)));
  const look = useMemo(() => lookOf(draft.values), [draft.values]);
  return (
    <Stack maw="64rem">
      <PageHeader title={t('title')} hint={t('hint')} />
      <div className={styles.columns}>
        <Stack>
          <LookForm draft={draft} />
          <PublishSeating />
        </Stack>
        <LivePreview look={look} />
      </div>
    </Stack>
  );
}
