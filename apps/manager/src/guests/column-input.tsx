import { useAskBeforeUnload } from '@guestlist/client/react';
import type { NamedPerson } from '@guestlist/domain';
import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { GuestColumn } from './columns';
import { useListActions } from './use-list-actions';

/** Saves when it is left, by the browser's Back too. Text that is refused stays in it, with the reason. */
export function ColumnInput({ row, column }: { row: NamedPerson; column: GuestColumn }): ReactElement {
  const actions = useListActions();
  const [draft, setDraft] = useState<{ text: string; problem?: string }>();
  const shown = column.text(row);
  const unsaved = useRef<string>(undefined);
  useAskBeforeUnload(draft !== undefined);

  async function save(text: string): Promise<void> {
    unsaved.current = undefined;
    const changes = text === shown ? undefined : column.read?.(text);
    if (typeof changes === 'string') return setDraft({ text, problem: changes });
    if (!changes || (await actions.edit([{ rows: [row], changes }], null)))
      setDraft((now) => (now?.text === text ? undefined : now));
  }

  const saveTyped = useEffectEvent(() => unsaved.current !== undefined && save(unsaved.current));
  useEffect(() => () => void saveTyped(), []);

  const field = { label: column.label, error: draft?.problem, value: draft?.text ?? shown };
  if (column.options) {
    return (
      <NativeSelect
        {...field}
        data={[...new Set([...column.options, shown])]}
        onChange={({ target }) => void save(target.value)}
      />
    );
  }
  const typing = {
    onChange({ target }: { target: { value: string } }) {
      unsaved.current = target.value;
      setDraft({ text: target.value });
    },
    onBlur: () => void save(field.value),
  };
  if (column.key === 'notes') return <Textarea {...field} {...typing} autosize style={{ gridColumn: '1 / -1' }} />;
  return <TextInput {...field} {...typing} onKeyDown={({ key }) => key === 'Enter' && void save(field.value)} />;
}
