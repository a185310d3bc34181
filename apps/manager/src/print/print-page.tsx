import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { printedPeopleOf, stationeryNames, type EventList, type PrintFilter } from '@guestlist/domain';
import { printTexts } from '@guestlist/messages/print';
import { Text } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { PageHeader, Section } from '../kit/page';
import { DocumentButton } from '../report/downloads';
import { BadgeOptions, type BadgeChoices } from './badge-options';
import { PrintFilterFields } from './print-filter';
import { WorkingPapers } from './working-papers';

export function PrintPage(): ReactElement {
  const t = useTexts(printTexts);
  const [filter, setFilter] = useState<PrintFilter>({});
  const [badges, setBadges] = useState<BadgeChoices>({ sheet: 'pimaco-6183', firstLabel: '1' });
  const people = useFromList(useCallback((list: EventList) => printedPeopleOf(list, filter), [filter]));
  const hasPlan = useEventState((state) => state.setup?.plan !== undefined);
  const unseated = people.filter(({ table }) => table === undefined).length;
  return (
    <>
      <PageHeader title={t('title')} hint={t('hint')} />
      <Section title={t('forWhom')} hint={t('forWhomHint')}>
        <PrintFilterFields filter={filter} onChange={setFilter} />
        <Text role="status" mt="sm">
          {t('people', { count: people.length })} {unseated > 0 && t('unseated', { count: unseated })}
        </Text>
      </Section>
      {stationeryNames
        .filter((name) => hasPlan || name !== 'floor-plan')
        .map((name) => {
          const needsTables = name === 'table-cards' || name === 'seating-chart';
          return (
            <Section key={name} title={t(`name.${name}`)} hint={t(`about.${name}`)}>
              {name === 'badges' && <BadgeOptions choices={badges} onChange={setBadges} />}
              <DocumentButton
                title={t(`name.${name}`)}
                query={{ name, ...filter, ...(name === 'badges' && badges) }}
                disabled={name !== 'floor-plan' && people.length === (needsTables ? unseated : 0)}
              />
            </Section>
          );
        })}
      <WorkingPapers />
    </>
  );
}
