import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { deleteFieldIntents, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { ActionIcon, Button, Group, Table, Text } from '@mantine/core';
import { ArrowDown, ArrowUp, Pencil, Trash2 } from 'lucide-react';
import { memo, useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { PageHeader } from '../kit/page';
import { Empty } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { FieldDialog } from './field-dialog';

type Task = { kind: 'edit'; field?: Field } | { kind: 'delete'; field: Field };

interface RowProps {
  field: Field;
  position: number;
  isLast: boolean;
  onTask: (task: Task) => void;
}

const FieldRow = memo(function FieldRow({ field, position, isLast, onTask }: RowProps): ReactElement {
  const t = useTexts(fieldTexts);
  const word = useTexts(vocabulary);
  const submit = useSubmit();
  const moveTo = (place: number): void =>
    void submit([{ kind: 'field.edit', fieldId: field.id, changes: {}, position: place }]);
  const buttons = [
    { name: 'moveUp', Icon: ArrowUp, disabled: position === 0, act: () => moveTo(position - 1) },
    { name: 'moveDown', Icon: ArrowDown, disabled: isLast, act: () => moveTo(position + 1) },
    { name: 'editOne', Icon: Pencil, disabled: false, act: () => onTask({ kind: 'edit', field }) },
    { name: 'deleteOne', Icon: Trash2, disabled: false, act: () => onTask({ kind: 'delete', field }) },
  ] as const;
  return (
    <Table.Tr>
      <Table.Th scope="row" className="serif" fz="md">
        {field.label}
      </Table.Th>
      <Table.Td>
        <Text size="sm" lineClamp={1}>
          {word(`fieldKind.${field.kind}`)}
          {field.kind === 'choice' && `: ${field.options.join(', ')}`}
        </Text>
      </Table.Td>
      <Table.Td c="dimmed">{t(field.private ? 'seenByProducers' : 'seenByAll')}</Table.Td>
      <Table.Td>
        <Group gap={4} justify="end" wrap="nowrap">
          {buttons.map(({ name, Icon, disabled, act }) => (
            <ActionIcon
              key={name}
              variant="subtle"
              color="gray"
              bg="none"
              disabled={disabled}
              title={t(name, { label: field.label })}
              aria-label={t(name, { label: field.label })}
              onClick={act}
            >
              <Icon size={16} />
            </ActionIcon>
          ))}
        </Group>
      </Table.Td>
    </Table.Tr>
  );
});

export function FieldsPage(): ReactElement {
  const t = useTexts(fieldTexts);
  const title = useTexts(shellTexts)('page.fields');
  const event = useEvent();
  const submit = useSubmit();
  const fields = useEventState((state) => state.setup?.fields) ?? [];
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);

  async function remove({ id }: Field): Promise<void> {
    const { list, version } = event.state.getState();
    if (list) await submit(deleteFieldIntents(list, id, version));
  }

  return (
    <div>
      <PageHeader title={title} hint={t('hint')}>
        <Button onClick={() => setTask({ kind: 'edit' })}>{t('add')}</Button>
      </PageHeader>
      {fields.length === 0 && <Empty title={t('none')}>{t('noneHint')}</Empty>}
      <Table aria-label={title}>
        <Table.Tbody>
          {fields.map((field, position) => (
            <FieldRow
              key={field.id}
              field={field}
              position={position}
              isLast={position === fields.length - 1}
              onTask={setTask}
            />
          ))}
        </Table.Tbody>
      </Table>
      {task?.kind === 'edit' && <FieldDialog field={task.field} onClose={close} />}
      {task?.kind === 'delete' && (
        <Confirm
          title={t('deleteOne', { label: task.field.label })}
          action={t('delete')}
          onConfirm={() => remove(task.field)}
          onClose={close}
        >
          {t('deleteWarning')}
        </Confirm>
      )}
    </div>
  );
}
