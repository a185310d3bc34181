import { useTexts } from '@guestlist/client/react';
import { historyScopes, type HistoryScope } from '@guestlist/domain';
import { historyTexts } from '@guestlist/messages/history';
import { Box } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Chips } from '../kit/chips';
import { PageHeader } from '../kit/page';
import { HistoryList } from './history-list';

export function HistoryPage(): ReactElement {
  const t = useTexts(historyTexts);
  const [scope, setScope] = useState<HistoryScope>('everything');
  const scopes = (
    <Chips
      label={t('show')}
      value={scope}
      options={historyScopes}
      describe={(each) => t(`scope.${each}`)}
      onChange={setScope}
    />
  );
  return (
    <>
      <PageHeader title={t('title')} hint={t('intro')}>
        {scopes}
      </PageHeader>
      <Box maw="60rem">
        <HistoryList scope={scope} />
      </Box>
    </>
  );
}
