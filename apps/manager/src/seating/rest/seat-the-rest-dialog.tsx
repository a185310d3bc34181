import { useEvent, useFromList, useNaming, useTexts } from '@guestlist/client/react';
import { compareTables, editIntents, type EventList } from '@guestlist/domain';
import { proposedSeats, restOf, type SeatingProposal, type UnplacedReason } from '@guestlist/domain/room';
import { restTexts } from '@guestlist/messages/seat-the-rest';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, ScrollArea, Text } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { FormDialog } from '../../kit/form';
import { Help, Line, Lines } from '../../kit/lines';
import { useShowMore } from '../../kit/use-show-more';
import { useSubmit } from '../../kit/use-submit';
import { Pairs } from './pairs';
import { useProposal, useWorkerAtHand } from './use-proposal';

const LINES_AT_FIRST = 50;

interface Outcome {
  seats: [table: string, parties: string[][]][];
  left: { personIds: string[]; reason: UnplacedReason }[];
}

function outcomeOf(list: EventList, proposal: SeatingProposal): Outcome {
  return {
    seats: [...proposedSeats(list, proposal)].sort(([a], [b]) => compareTables(a, b)),
    left: proposal.unplaced.map(({ partyId, reason }) => ({ personIds: restOf(list, list.party(partyId)), reason })),
  };
}

export function SeatTheRestButton(): ReactElement {
  const t = useTexts(restTexts);
  const [isOpen, setOpen] = useState(false);
  useWorkerAtHand();
  return (
    <>
      <Button variant="default" onClick={() => setOpen(true)}>
        {t('title')}
      </Button>
      {isOpen && <SeatTheRestDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function SeatTheRestDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(restTexts);
  const word = useTexts(vocabulary);
  const { state } = useEvent();
  const submit = useSubmit();
  const name = useNaming();
  const proposal = useProposal();
  const { seats, left } = useFromList(
    useCallback(
      (list: EventList): Outcome =>
        typeof proposal === 'object' ? outcomeOf(list, proposal) : { seats: [], left: [] },
      [proposal],
    ),
  );
  const { shown, more } = useShowMore(left.length + seats.length, LINES_AT_FIRST);
  const count = seats.flatMap(([, parties]) => parties.flat()).length;
  const leftCount = left.flatMap(({ personIds }) => personIds).length;

  async function accept(): Promise<void> {
    const { version } = state.getState();
    const intents = seats.flatMap(([table, parties]) => editIntents(parties.flat(), { table }, version));
    onClose();
    if (count > 0) await submit(intents, t('seated', { count }));
  }

  function verdict(): string {
    if (typeof proposal !== 'object') return t(proposal ?? 'working');
    if (count + leftCount === 0) return t('nobody');
    return [count > 0 && t('placed', { count }), leftCount > 0 && t('left', { count: leftCount })]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <FormDialog
      title={t('title')}
      action={t(proposal && count === 0 ? 'done' : 'accept')}
      draft={null}
      isBusy={proposal === undefined}
      onSubmit={() => proposal && accept()}
      onClose={onClose}
    >
      <Text component="output" className="serif" size="lg">
        {verdict()}
      </Text>
      <Help>{t('help')}</Help>
      {count + leftCount > 0 && (
        <ScrollArea.Autosize
          mah="35dvh"
          w="100%"
          type="auto"
          offsetScrollbars="present"
          viewportProps={{ tabIndex: 0 }}
        >
          <Lines>
            {left.slice(0, shown).map(({ personIds, reason }) => (
              <Line key={personIds[0]} name={name(personIds)} details={[]}>
                <Text size="sm" c="var(--danger)">
                  {t(`reason.${reason}`)}
                </Text>
              </Line>
            ))}
            {seats.slice(0, Math.max(shown - left.length, 0)).map(([table, parties]) => (
              <Line key={table} name={word('tableNumber', { table })} details={parties.map(name)}>
                {null}
              </Line>
            ))}
          </Lines>
          {more}
        </ScrollArea.Autosize>
      )}
      <Pairs />
    </FormDialog>
  );
}
