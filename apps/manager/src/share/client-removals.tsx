import { useEndpoint, useEvent, useFromList, useLanguage, useNaming, useTexts } from '@guestlist/client/react';
import { everyoneIn, isListed, listClientRemovals, restoreIntents, type EventList } from '@guestlist/domain';
import { shareTexts } from '@guestlist/messages/share-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { useCallback, type ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Awaiting, Help, Line, Lines } from '../kit/lines';
import { useSubmit } from '../kit/use-submit';

const LOOK_EVERY_MS = 2000;

export function ClientRemovals(): ReactElement {
  const t = useTexts(shareTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const submit = useSubmit();
  const nameOf = useNaming();
  const query = useEndpoint(
    listClientRemovals,
    { params: { eventId: useEvent().eventId } },
    { refetchInterval: LOOK_EVERY_MS },
  );
  const removals = query.data?.removals;
  const rows = useFromList(
    useCallback(
      (list: EventList) =>
        (removals ?? []).flatMap(({ personId, at }) => {
          const [party, person] = [list.partyOf(personId), list.person(personId)];
          if (!party || !person || isListed(person)) return [];
          const others =
            person === party ? everyoneIn(party).filter(({ deletedAt }) => deletedAt === at).length - 1 : 0;
          return [{ party, person, others, when: dateAndTime(at, list.setup.timeZone, language) }];
        }),
      [removals, language],
    ),
  );
  const restore = (personIds: string[]): void =>
    void submit(restoreIntents(personIds), t('restored', { who: nameOf(personIds) }));

  if (!removals) return <Awaiting query={query} />;
  if (rows.length === 0) return <Help>{t('noneRemoved')}</Help>;
  return (
    <>
      <Lines>
        {rows.map(({ party, person, others, when }) => {
          const name = person.name ?? word('unnamedSeat');
          const details = [person !== party && t('companionOf', { name: party.name }), when];
          return (
            <Line key={person.id} name={others > 0 ? `${name} +${others}` : name} details={details}>
              <Button
                variant="subtle"
                size="compact-sm"
                aria-label={t('restoreOne', { name })}
                onClick={() => restore([person.id])}
              >
                {t('restore')}
              </Button>
            </Line>
          );
        })}
      </Lines>
      {rows.length > 1 && (
        <Button variant="default" onClick={() => restore(rows.map(({ person }) => person.id))}>
          {t('restoreAll', { count: rows.length })}
        </Button>
      )}
    </>
  );
}
