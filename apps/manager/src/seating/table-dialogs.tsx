import { useDraft, useEvent, useFromList, useTexts } from '@guestlist/client/react';
import { limits, tableKey, type EventList, type SeatingTable, type TableUsage } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { Button } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Field, FormDialog } from '../kit/form';
import { Help } from '../kit/lines';
import { useSubmit } from '../kit/use-submit';
import { changeTableIntents, newTables } from './seating-plan';

const MOST = 5000;
/** Leaves room in a label for a space and a number. */
const LONGEST_STEM = limits.tableLength - 10;

function wholeNumber(text: string): number | undefined {
  const number = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return number >= 1 && number <= MOST ? number : undefined;
}

/** Blank is allowed, and means that the table has no set size. */
function isBadCapacity(text: string): boolean {
  return text.trim() !== '' && wholeNumber(text) === undefined;
}

export function AddTablesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(seatingTexts);
  const submit = useSubmit();
  const [typed, setTyped] = useState({ count: '10', seats: '10', name: '' });
  const [wasTried, setTried] = useState(false);
  const tables = useFromList(
    useCallback(
      (list: EventList) => newTables(list, wholeNumber(typed.count) ?? 0, typed.name, wholeNumber(typed.seats)),
      [typed],
    ),
  );
  const count = tables.length;
  const problem = (field: string, isBad: boolean): string | undefined =>
    wasTried && isBad ? t('wholeNumber', { field, most: MOST }) : undefined;

  function add(): void {
    if (count === 0 || isBadCapacity(typed.seats)) return setTried(true);
    void submit([{ kind: 'tables.edit', set: tables }], t('added', { count }));
    onClose();
  }

  return (
    <FormDialog title={t('add')} action={t('add')} onSubmit={add} onClose={onClose}>
      <Field
        data-autofocus
        inputMode="numeric"
        label={t('howMany')}
        error={problem(t('howMany'), count === 0)}
        value={typed.count}
        onFocus={({ target }) => target.select()}
        onChange={(text) => setTyped({ ...typed, count: text })}
      />
      <Field
        inputMode="numeric"
        label={t('seats')}
        error={problem(t('seats'), isBadCapacity(typed.seats))}
        value={typed.seats}
        onChange={(seats) => setTyped({ ...typed, seats })}
      />
      <Field
        label={t('optionalName')}
        maxLength={LONGEST_STEM}
        value={typed.name}
        onChange={(name) => setTyped({ ...typed, name })}
      />
      {count > 0 && <Help>{t('willAdd', { count, first: tables[0]?.label, last: tables.at(-1)?.label })}</Help>}
    </FormDialog>
  );
}

/** Tables that came with an import or from the client have no seats, and are usually all alike. */
export function SizeTablesDialog({ tables, onClose }: { tables: TableUsage[]; onClose: () => void }): ReactElement {
  const t = useTexts(seatingTexts);
  const submit = useSubmit();
  const [seats, setSeats] = useState('10');
  const [wasTried, setTried] = useState(false);
  const capacity = wholeNumber(seats);

  function size(): void {
    if (capacity === undefined) return setTried(true);
    void submit([{ kind: 'tables.edit', set: tables.map(({ label }) => ({ label, capacity })) }]);
    onClose();
  }

  return (
    <FormDialog title={t('size')} action={t('save')} onSubmit={size} onClose={onClose}>
      <Field
        data-autofocus
        inputMode="numeric"
        label={t('seats')}
        description={t('unsized', { count: tables.length })}
        error={wasTried && capacity === undefined && t('wholeNumber', { field: t('seats'), most: MOST })}
        value={seats}
        onFocus={({ target }) => target.select()}
        onChange={setSeats}
      />
    </FormDialog>
  );
}

interface EditTableDialogProps {
  table: TableUsage;
  tables: TableUsage[];
  onClose: () => void;
}

export function EditTableDialog({ table, tables, onClose }: EditTableDialogProps): ReactElement {
  const t = useTexts(seatingTexts);
  const { state } = useEvent();
  const submit = useSubmit();
  const draft = useDraft(`table/${table.key}`, { label: table.label, seats: String(table.capacity ?? '') });
  const { label, seats } = draft.values;
  const [wasTried, setTried] = useState(false);
  const key = tableKey(label);
  const rival = tables.find((other) => other.key === key && key !== table.key);
  const nameProblem = key === '' ? t('nameNeeded') : rival && t('nameTaken', { table: rival.label });
  const seatsProblem = isBadCapacity(seats) ? t('wholeNumber', { field: t('capacity'), most: MOST }) : undefined;

  async function change(next: SeatingTable | undefined, done: string): Promise<void> {
    const { list, version } = state.getState();
    if (!list || !(await submit(changeTableIntents(list, table, next, version), done))) return;
    draft.discard();
    onClose();
  }

  return (
    <FormDialog
      title={t('edit', { table: table.label })}
      action={t('save')}
      draft={draft}
      otherAction={
        <Button
          variant="outline"
          color="red"
          onClick={() => void change(undefined, t('removed', { table: table.label }))}
        >
          {t('remove')}
        </Button>
      }
      onSubmit={() =>
        nameProblem || seatsProblem ? setTried(true) : change({ label, capacity: wholeNumber(seats) }, t('saved'))
      }
      onClose={onClose}
    >
      <Field
        data-autofocus
        label={t('name')}
        maxLength={limits.tableLength}
        error={wasTried ? nameProblem : undefined}
        value={label}
        onChange={(text) => draft.set({ label: text })}
      />
      <Field
        inputMode="numeric"
        label={t('capacity')}
        error={wasTried ? seatsProblem : undefined}
        value={seats}
        onChange={(text) => draft.set({ seats: text })}
      />
    </FormDialog>
  );
}
