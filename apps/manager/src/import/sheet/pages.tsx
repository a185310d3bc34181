import { useTexts } from '@guestlist/client/react';
import { importPageTexts } from '@guestlist/messages/import-page';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Reviewing } from '../draft';
import { RowInput } from './row-input';
import styles from './sheet.module.css';

export function Pages({ review, onView }: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const { sheet, show, page, pages } = review.page;
  if (pages < 2) return null;
  const turn = (label: string, to: number): ReactElement => (
    <Button
      variant="default"
      data-repeats
      disabled={to < 0 || to >= pages}
      onClick={() => onView({ sheet, show, page: to })}
    >
      {label}
    </Button>
  );
  return (
    <div className={styles.bar}>
      <Group gap="sm">
        {turn(t('pages.previous'), page - 1)}
        {turn(t('pages.next'), page + 1)}
        <small>{t('pages.place', { page: page + 1, pages })}</small>
      </Group>
      <RowInput
        key={page}
        w="9rem"
        aria-label={t('pages.goTo')}
        placeholder={t('pages.goTo')}
        row={0}
        onEnter={(row) => onView({ sheet, show: 'all', row })}
      />
    </div>
  );
}
