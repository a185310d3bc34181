import { useClient, useEventState, useNaming, useTexts } from '@guestlist/client/react';
import {
  checkInIntents,
  checkOutIntents,
  isListed,
  listedIn,
  presenceOf,
  restoreIntents,
  staffName,
  undoIntents,
  type NamedPerson,
  type Party,
} from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Drawer, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { ErasePersonButton } from '../erasure/erase-person-button';
import { GuestHistory } from '../history/guest-history';
import { useReturnFocus } from '../kit/use-return-focus';
import { useSubmit } from '../kit/use-submit';
import { ColumnInput } from './column-input';
import type { GuestColumn } from './columns';
import { DeletedPeople } from './deleted-people';
import styles from './guests.module.css';
import { useRemoval } from './removal';
import { useListActions } from './use-list-actions';

function Attendance({ row, columns }: { row: NamedPerson; columns: GuestColumn[] }): ReactElement {
  const t = useTexts(guestTexts);
  const submit = useSubmit();
  const { person } = row;
  const { status, standing } = presenceOf(person);
  const last = standing.at(-1);
  const by = useEventState(({ setup }) => setup && last && staffName(setup, last.by));
  const who = useNaming()([person.id]);
  const isInside = status === 'present';
  return (
    <>
      <span data-tone={status}>
        {[columns.find(({ key }) => key === 'presence')?.text(row), by].filter(Boolean).join(' · ')}
      </span>
      <Button
        size="compact-sm"
        variant="default"
        onClick={() =>
          void submit(
            (isInside ? checkOutIntents : checkInIntents)([person]),
            t(isInside ? 'checkedOut' : 'checkedIn', { who }),
          )
        }
      >
        {t(isInside ? 'checkOut' : 'checkIn')}
      </Button>
      {last && (
        <Button size="compact-sm" variant="subtle" onClick={() => void submit(undoIntents(person))}>
          {t('undo')}
        </Button>
      )}
    </>
  );
}

function PersonDetails({
  row,
  columns,
  startsOpen,
}: {
  row: NamedPerson;
  columns: GuestColumn[];
  startsOpen: boolean;
}): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  const { remove, dialog } = useRemoval();
  const [isOpen, setOpen] = useState(startsOpen);
  const { party, person } = row;
  const name = person.name ?? word('unnamedSeat');
  const own = columns.filter(({ read, ofParty }) => read && (!ofParty || person.id === party.id));
  return (
    <section className={styles.person} aria-label={name}>
      <header>
        <h3>{name}</h3>
        <Attendance row={row} columns={columns} />
        <Button size="compact-sm" variant="subtle" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
          {t('details')}
        </Button>
      </header>
      {isOpen && (
        <>
          <div className={styles.inputs}>
            {own.map((column) => (
              <ColumnInput key={column.key} row={row} column={column} />
            ))}
          </div>
          <Group gap="xs" mt="sm">
            <Button size="compact-sm" variant="subtle" color="red" onClick={() => remove([row])}>
              {t(person.id === party.id ? 'deleteParty' : 'deleteCompanion')}
            </Button>
            <ErasePersonButton person={person} />
          </Group>
        </>
      )}
      {dialog}
    </section>
  );
}

function PartyDetails({ party, columns }: { party: Party; columns: GuestColumn[] }): ReactElement {
  const t = useTexts(guestTexts);
  const { platform } = useClient();
  const actions = useListActions();
  const [addedId, setAddedId] = useState<string>();

  function addCompanion(): void {
    const companion = { id: platform.newId() };
    setAddedId(companion.id);
    void actions.submit([{ kind: 'companion.add', guestId: party.id, companion, origin: 'list' }]);
  }

  if (!isListed(party)) {
    return (
      <>
        <Group justify="space-between" mb="sm">
          {t('partyDeleted')}
          <Button variant="outline" onClick={() => void actions.submit(restoreIntents([party.id]))}>
            {t('restore')}
          </Button>
        </Group>
        <DeletedPeople party={party} />
      </>
    );
  }
  return (
    <>
      {listedIn(party).map((person) => (
        <PersonDetails
          key={person.id}
          row={{ party, person }}
          columns={columns}
          startsOpen={[party.id, addedId].includes(person.id)}
        />
      ))}
      <Button variant="default" my="md" onClick={addCompanion}>
        {t('addCompanion')}
      </Button>
      <DeletedPeople party={party} />
    </>
  );
}

export function PartyDrawer({
  partyId,
  columns,
  onClose,
}: {
  partyId: string;
  columns: GuestColumn[];
  onClose: () => void;
}): ReactElement | null {
  const party = useEventState(({ list }) => list?.partyOf(partyId));
  useReturnFocus();
  if (!party) return null;

  function close(): void {
    // Leaving a field is what saves it. If that is refused, the drawer stays this once to say why.
    const field = document.activeElement;
    if (!(field instanceof HTMLElement) || field.ariaInvalid === 'true') return onClose();
    flushSync(() => field.blur());
    if (field.ariaInvalid === 'true') field.focus();
    else onClose();
  }

  return (
    <Drawer opened onClose={close} title={party.name} size="lg" overlayProps={{ backgroundOpacity: 0.15 }}>
      <PartyDetails party={party} columns={columns} />
      <GuestHistory partyId={party.id} />
    </Drawer>
  );
}
