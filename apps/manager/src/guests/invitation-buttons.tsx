import { useEvent, useFromList, useMoveWaiting, useNaming, useOccasions, useTexts } from '@guestlist/client/react';
import { inviteIntents, type EventList, type NamedPerson, type ScheduledOccasion } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { occasionTexts } from '@guestlist/messages/occasions';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { Button, Menu } from '@mantine/core';
import { useCallback, type ReactElement } from 'react';
import { useLocation } from 'wouter';
import { useSubmit } from '../kit/use-submit';

/** For the ticked rows: occasions take the people ticked, and messages and the waiting list take their whole parties. */
export function InvitationButtons({ rows }: { rows: NamedPerson[] }): ReactElement {
  const t = useTexts(occasionTexts);
  const waiting = useTexts(waitingTexts);
  const submit = useSubmit();
  const nameOf = useNaming();
  const [, navigate] = useLocation();
  const { eventId } = useEvent();
  const move = useMoveWaiting();
  const { occasions, shownId } = useOccasions();
  // While another occasion is shown, an invitation without an id would go to that one and not to the main one.
  const offered = occasions.filter(({ id, informationOnly }) => !informationOnly && (id !== undefined || !shownId));
  const parties = useFromList(
    useCallback((list: EventList) => [...new Set(rows.flatMap(({ party }) => list.party(party.id) ?? []))], [rows]),
  );

  function item({ id, name }: ScheduledOccasion, invited: boolean): ReactElement {
    function invite(): void {
      const ids = rows.map(({ person }) => person.id);
      void submit(inviteIntents(id, ids, invited), t(invited ? 'invited' : 'uninvited', { name, who: nameOf(ids) }));
    }
    return (
      <Menu.Item key={id ?? ''} onClick={invite}>
        {t(invited ? 'invite' : 'uninvite', { name })}
      </Menu.Item>
    );
  }

  return (
    <>
      <Button
        variant="default"
        onClick={() => navigate(`/events/${eventId}/rsvp`, { state: { partyIds: parties.map(({ id }) => id) } })}
      >
        {useTexts(guestTexts)('sendMessage')}
      </Button>
      {offered.some(({ id }) => id) && (
        <Menu position="top-start">
          <Menu.Target>
            <Button variant="default">{t('inviteTo')}</Button>
          </Menu.Target>
          <Menu.Dropdown>
            {offered.map((occasion) => item(occasion, true))}
            <Menu.Divider />
            {offered.map((occasion) => item(occasion, false))}
          </Menu.Dropdown>
        </Menu>
      )}
      {parties.some((party) => !party.waiting) && (
        <Button variant="default" onClick={() => void move(parties, true)}>
          {waiting('moveTo')}
        </Button>
      )}
      {parties.some((party) => party.waiting) && (
        <Button variant="default" onClick={() => void move(parties, false)}>
          {waiting('moveFrom')}
        </Button>
      )}
    </>
  );
}
