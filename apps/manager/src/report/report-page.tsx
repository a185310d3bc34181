import { useCaveats, useTexts, useWording } from '@guestlist/client/react';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Tabs } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSearchParams } from 'wouter';
import { PageHeader } from '../kit/page';
import { Downloads } from './downloads';
import { PaperTab } from './paper-tab';
import { LookAlikes, Provisional } from './provisional';
import { ReportTab } from './report-tab';
import styles from './report.module.css';
import { StatementTab } from './statement-tab';

const TABS = ['report', 'statement', 'paper'] as const;

export function ReportPage(): ReactElement {
  const t = useTexts(reportScreens);
  const { setup } = useWording();
  const [search, setSearch] = useSearchParams();
  const { caveats, lookAlikes } = useCaveats();
  const tab = TABS.find((name) => name === search.get('tab')) ?? 'report';
  const isDownloadable = tab === 'report' || (tab === 'statement' && setup.billing?.contract !== undefined);
  return (
    <div className={styles.page}>
      <PageHeader title={t('title')}>{isDownloadable && <Downloads key={tab} main name={tab} />}</PageHeader>
      <Tabs
        value={tab}
        onChange={(name) => setSearch({ tab: name ?? 'report' }, { replace: true })}
        keepMounted={false}
      >
        <Tabs.List mb="lg">
          {TABS.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`tab.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {tab !== 'paper' && <Provisional caveats={caveats} />}
        {tab !== 'paper' && <LookAlikes lookAlikes={lookAlikes} />}
        <Tabs.Panel value="report">
          <ReportTab />
        </Tabs.Panel>
        <Tabs.Panel value="statement">
          <StatementTab />
        </Tabs.Panel>
        <Tabs.Panel value="paper">
          <PaperTab />
        </Tabs.Panel>
      </Tabs>
    </div>
  );
}
