import { useEventState, useHasPassed, useTexts, useWording } from '@guestlist/client/react';
import { reportOf, type Report } from '@guestlist/domain';
import {
  breakdownSections,
  cellText,
  curveSection,
  logSection,
  peopleSections,
  totalsSection,
} from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Group, NativeSelect, Tabs, Text, TextInput } from '@mantine/core';
import { useThrottledValue } from '@mantine/hooks';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { BigFigures } from './big-figures';
import { CurveChart } from './curve-chart';
import { SectionTable } from './section-table';

const PEOPLE_PER_MS_OF_REST = 5;

/** The report walks the whole list, so while the door is busy a longer list is read again less often. */
function useReport(): Report {
  const list = useEventState((state) => state.list);
  const rest = useEventState((state) => (state.complete ? state.counts.total / PEOPLE_PER_MS_OF_REST : 500));
  const revision = useThrottledValue(
    useEventState((state) => state.revision),
    rest,
  );
  const started = useHasPassed(useWording().setup.startsAt);
  const snapshot = useMemo(() => ({ list, revision }), [list, revision]);
  return useMemo(() => {
    if (!snapshot.list) throw new Error('The list is not on this device yet');
    return reportOf(snapshot.list, { started });
  }, [snapshot, started]);
}

export function ReportTab(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const report = useReport();
  const [chosen, choose] = useState<string | null>(null);
  const [filter, setFilter] = useState('');
  const settledFilter = useDeferredValue(filter);
  const sections = useMemo(
    () => [...peopleSections(report, say), ...breakdownSections(report, say), logSection('log', report.log, say)],
    [report, say],
  );
  const current = sections.find(({ key }) => key === chosen) ?? sections[0];
  // Fields share one tab, since there may be hundreds.
  const fields = sections.filter(({ key }) => report.byField.some(({ id }) => id === key));
  const field = fields.find((each) => each === current) ?? fields[0];
  const tabs = sections.filter((section) => section === field || !fields.includes(section));
  const totals = totalsSection(report, say)
    .rows()
    .map(({ cells }) => cells.map((cell) => cellText(cell, say.language)));
  return (
    <>
      <BigFigures figures={totals.map(([label = '', value = '']) => ({ label, value }))} />
      <CurveChart section={curveSection(report, say)} />
      {current && (
        <Tabs value={current.key} onChange={choose}>
          <Tabs.List>
            {tabs.map(({ key, title }) => (
              <Tabs.Tab key={key} value={key}>
                {key === field?.key && fields.length > 1 ? t('byField') : title}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={current.key}>
            <Group my="sm">
              {current === field && fields.length > 1 && (
                <NativeSelect
                  aria-label={t('field')}
                  data={fields.map(({ key, title }) => ({ value: key, label: title }))}
                  value={field.key}
                  onChange={({ target }) => choose(target.value)}
                />
              )}
              <TextInput
                type="search"
                flex="0 1 20rem"
                aria-label={t('filter')}
                placeholder={t('filter')}
                value={filter}
                onChange={({ target }) => setFilter(target.value)}
              />
              {current.note && <Text size="sm">{current.note}</Text>}
            </Group>
            <SectionTable key={current.key} section={current} filter={settledFilter} />
          </Tabs.Panel>
        </Tabs>
      )}
    </>
  );
}
