import { OccasionProvider, useClient, useEvent, useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { answerCountsByGroup, answerCountsByOccasion, answerCountsOf, listAt, type EventList } from '@guestlist/domain';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { overviewTexts } from '@guestlist/messages/overview';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Box, Button } from '@mantine/core';
import { useCallback, type ReactElement } from 'react';
import { Link } from 'wouter';
import { PageHeader, Section } from '../kit/page';
import { Loading } from '../kit/states';
import { AnswerFigures, AnswersTable } from './answers-table';
import { Dates } from './dates';
import { nextStep, stepPages } from './next-step';
import { WaitingList } from './waiting-list';

function Overview(): ReactElement {
  const t = useTexts(overviewTexts);
  const word = useTexts(vocabulary);
  const occasionWord = useTexts(occasionWords);
  const { doorClock } = useClient();
  const { eventId } = useEvent();
  const survey = useCallback(
    (list: EventList) => {
      const now = doorClock.now();
      const whole = listAt(list, undefined);
      return {
        now,
        setup: whole.setup,
        next: nextStep(whole, now),
        counts: answerCountsOf(list),
        groups: answerCountsByGroup(list),
        occasions: answerCountsByOccasion(list),
      };
    },
    [doorClock],
  );
  const { now, setup, next, counts, groups, occasions } = useFromList(survey);
  return (
    <>
      <AnswerFigures counts={counts} />
      <Section title={t('next')} hint={t(`step.${next.step}`, { count: next.count })}>
        <Button component={Link} href={`/events/${eventId}/${stepPages[next.step]}`}>
          {t(`go.${next.step}`)}
        </Button>
      </Section>
      {occasions.length > 1 && (
        <AnswersTable title={t('byOccasion')} heading={occasionWord('occasion')} rows={occasions} />
      )}
      <OccasionProvider>{now < setup.endsAt && <WaitingList />}</OccasionProvider>
      <Dates setup={setup} now={now} />
      {groups.some(({ name }) => name) && (
        <AnswersTable
          title={t('byGroup')}
          heading={word('property.group')}
          rows={groups.map((group) => ({ ...group, name: group.name || t('noGroup') }))}
        />
      )}
    </>
  );
}

export function OverviewPage(): ReactElement {
  const isComplete = useEventState((state) => state.complete);
  return (
    <Box maw="52rem">
      <PageHeader title={useTexts(shellTexts)('page.overview')} />
      {isComplete ? <Overview /> : <Loading />}
    </Box>
  );
}
