import { useEvent, useTexts } from '@guestlist/client/react';
import { compareTables, listedIn, type EventList } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Group, NativeSelect, Popover, Select, Stack } from '@mantine/core';
import { ListFilter, X } from 'lucide-react';
import { memo, useMemo, useState, type ReactElement } from 'react';
import type { GuestColumn } from './columns';
import type { View } from './shown-people';

const STATUSES = ['not_arrived', 'present', 'left'] as const;
const OPTIONS_SHOWN = 200;

interface Props {
  columns: GuestColumn[];
  filters: View['filters'];
  onChange: (changes: Pick<View, 'filters'>) => void;
}

function valuesIn(list: EventList, column: GuestColumn): string[] {
  const values = new Set<string>();
  for (const party of list.parties()) for (const person of listedIn(party)) values.add(column.text({ party, person }));
  if (column.key === 'table') return [...values].sort(compareTables);
  return [...values].sort(new Intl.Collator(undefined, { numeric: true }).compare);
}

function useValueLabel(): (column: GuestColumn, value: string) => string {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  return (column, value) => {
    const status = column.key === 'presence' && STATUSES.find((each) => each === value);
    return status ? word(`status.${status}`) : value || t('emptyCell');
  };
}

function FilterForm({
  columns,
  onPick,
}: {
  columns: GuestColumn[];
  onPick: (key: string, value: string) => void;
}): ReactElement {
  const t = useTexts(guestTexts);
  const labelOf = useValueLabel();
  const { list } = useEvent().state.getState();
  const [key, setKey] = useState('rsvp');
  const column = columns.find((each) => each.key === key);
  const values = useMemo(
    () => (key === 'presence' ? STATUSES : list && column ? valuesIn(list, column) : []),
    [key, list, column],
  );
  return (
    <Stack gap="xs">
      <NativeSelect
        label={t('filterBy')}
        data={columns.map((each) => ({ value: each.key, label: each.label }))}
        value={key}
        onChange={({ target }) => setKey(target.value)}
      />
      <Select
        key={key}
        label={t('value')}
        searchable
        limit={OPTIONS_SHOWN}
        comboboxProps={{ withinPortal: false }}
        data={column ? values.map((value, place) => ({ value: String(place), label: labelOf(column, value) })) : []}
        onChange={(place) => onPick(key, values[Number(place)] ?? '')}
      />
    </Stack>
  );
}

export const Filters = memo(function Filters({ columns, filters, onChange }: Props): ReactElement {
  const t = useTexts(guestTexts);
  const labelOf = useValueLabel();
  const [isOpen, setOpen] = useState(false);
  const without = (key: string): View['filters'] =>
    Object.fromEntries(Object.entries(filters).filter(([each]) => each !== key));
  return (
    <Group gap="xs">
      <Popover opened={isOpen} onChange={setOpen} position="bottom-start" width={260} trapFocus returnFocus>
        <Popover.Target>
          <Button variant="default" leftSection={<ListFilter size={16} />} onClick={() => setOpen(!isOpen)}>
            {t('filter')}
          </Button>
        </Popover.Target>
        <Popover.Dropdown>
          <FilterForm
            columns={columns}
            onPick={(key, value) => {
              onChange({ filters: { ...filters, [key]: value } });
              setOpen(false);
            }}
          />
        </Popover.Dropdown>
      </Popover>
      {columns.map((column) => {
        const value = filters[column.key];
        if (value === undefined) return null;
        return (
          <Button
            key={column.key}
            variant="outline"
            maw={280}
            title={t('removeFilter')}
            rightSection={<X size={14} />}
            onClick={() => onChange({ filters: without(column.key) })}
          >
            {column.label}: {labelOf(column, value)}
          </Button>
        );
      })}
    </Group>
  );
});
