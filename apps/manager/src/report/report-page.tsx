import { useCaveats, useTexts, useWording } from '@guestlist/client/react';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Tabs } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSearchParams } from 'wouter';
import { PageHeader } from '../kit/page';
import { WorkingPapers } from '../print/working-papers';
import { Downloads } from './downloads';
import { PaperMarks } from './paper-marks';
import { LookAlikes, Provisional } from './provisional';
import { ReportDownloads } from './report-downloads';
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
  return (
    <div className={styles.page}>
      <PageHeader title={t('title')}>
        {tab === 'report' && <ReportDownloads />}
        {tab === 'statement' && setup.billing?.contract && <Downloads main name="statement" />}
      </PageHeader>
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
          <WorkingPapers />
          <PaperMarks />
        </Tabs.Panel>
      </Tabs>
    </div>
  );
}
