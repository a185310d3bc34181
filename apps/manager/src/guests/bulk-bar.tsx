import { useNaming, useTexts } from '@guestlist/client/react';
import { restoreIntents, type NamedPerson } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { Button, NativeSelect, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { isEditable, type GuestColumn } from './columns';
import styles from './guests.module.css';
import { InvitationButtons } from './invitation-buttons';
import { useRemoval } from './removal';
import { useListActions } from './use-list-actions';

interface Props {
  rows: NamedPerson[];
  columns: GuestColumn[];
  areDeleted: boolean;
  onClear: () => void;
}

function SetForm({ rows, columns }: Pick<Props, 'rows' | 'columns'>): ReactElement {
  const t = useTexts(guestTexts);
  const actions = useListActions();
  const settable = columns.filter(({ key, read }) => read && !['name', 'phone', 'email'].includes(key));
  const [{ key, text, problem }, setForm] = useState<{ key: string; text: string; problem?: string }>({
    key: 'table',
    text: '',
  });
  const column = settable.find((each) => each.key === key);
  const field = {
    'aria-label': t('value'),
    value: text,
    error: problem,
    onChange: ({ target }: { target: { value: string } }) => setForm({ key, text: target.value }),
  };

  function apply(): void {
    const changes = column?.read?.(text) ?? {};
    if (typeof changes === 'string') return setForm({ key, text, problem: changes });
    // A party's own columns are the guest's, so ticking a companion must not reach them.
    const own = rows.filter((row) => column && isEditable(column, row));
    const parties = new Set(own.map(({ party }) => party.id));
    const count = column?.ofParty ? rows.filter(({ party }) => !parties.has(party.id)).length : 0;
    setForm({ key, text, problem: count > 0 ? t('guestsOnly', { field: column?.label, count }) : undefined });
    if (own.length > 0) void actions.edit([{ rows: own, changes }]);
  }

  return (
    <form
      onSubmit={(submitting) => {
        submitting.preventDefault();
        apply();
      }}
    >
      <NativeSelect
        aria-label={t('columnToSet')}
        data={settable.map((each) => ({ value: each.key, label: each.label }))}
        value={key}
        onChange={({ target: { value } }) =>
          setForm({ key: value, text: settable.find((each) => each.key === value)?.options?.[0] ?? '' })
        }
      />
      {column?.options ? (
        <NativeSelect {...field} data={column.options} />
      ) : (
        <TextInput {...field} placeholder={t('emptyClears')} />
      )}
      <Button type="submit" variant="outline">
        {t('apply')}
      </Button>
    </form>
  );
}

export function BulkBar({ rows, columns, areDeleted, onClear }: Props): ReactElement {
  const t = useTexts(guestTexts);
  const actions = useListActions();
  const { remove, dialog } = useRemoval();
  const nameOf = useNaming();
  function restore(): Promise<boolean> {
    const personIds = rows.map(({ person }) => person.id);
    return actions.submit(restoreIntents(personIds), t('restored', { who: nameOf(personIds) }));
  }
  return (
    <section className={styles.bulk} aria-label={t('selection')}>
      <b>{t('selected', { count: rows.length })}</b>
      {!areDeleted && <SetForm rows={rows} columns={columns} />}
      {!areDeleted && <InvitationButtons rows={rows} />}
      <Button
        variant="outline"
        color={areDeleted ? undefined : 'red'}
        onClick={() => (areDeleted ? void restore() : remove(rows))}
      >
        {t(areDeleted ? 'restore' : 'delete')}
      </Button>
      <Button variant="subtle" onClick={onClear}>
        {t('clearSelection')}
      </Button>
      {dialog}
    </section>
  );
}
