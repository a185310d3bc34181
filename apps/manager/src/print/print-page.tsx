import { useFromList, useTexts, useWording } from '@guestlist/client/react';
import { askedFields, printedPeopleOf, stationeryNames, type EventList, type PrintFilter } from '@guestlist/domain';
import { printTexts } from '@guestlist/messages/print';
import { NativeSelect, Text } from '@mantine/core';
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
  const { setup } = useWording();
  const hasPlan = setup.plan !== undefined;
  const questions = askedFields(setup).map(({ id, label }) => ({ value: id, label }));
  const [cards, setCards] = useState<{ detail?: string }>({});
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
              {name === 'place-cards' && questions.length > 0 && (
                <NativeSelect
                  w="fit-content"
                  mb="md"
                  label={t('answerOnCard')}
                  data={[{ value: '', label: t('nothing') }, ...questions]}
                  value={cards.detail ?? ''}
                  onChange={({ target }) => setCards({ detail: target.value || undefined })}
                />
              )}
              <DocumentButton
                title={t(`name.${name}`)}
                query={{ name, ...filter, ...(name === 'badges' && badges), ...(name === 'place-cards' && cards) }}
                disabled={name !== 'floor-plan' && people.length === (needsTables ? unseated : 0)}
              />
            </Section>
          );
        })}
      <WorkingPapers />
    </>
  );
}
