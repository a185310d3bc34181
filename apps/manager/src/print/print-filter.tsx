import { useFromList, useTexts, useWording } from '@guestlist/client/react';
import { groupsInUse, hostLabels, similarNames, tablesOf, type EventList, type PrintFilter } from '@guestlist/domain';
import { joined } from '@guestlist/messages/documents';
import { printTexts } from '@guestlist/messages/print';
import { Group, NativeSelect, Select, type ComboboxItem } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';

const SUGGESTIONS = 8;

interface Props {
  filter: PrintFilter;
  onChange: (filter: PrintFilter) => void;
}

function OnePerson({ filter, onChange }: Props): ReactElement {
  const t = useTexts(printTexts);
  const say = useWording();
  const [typed, setTyped] = useState('');
  const people = useFromList(
    useCallback(
      (list: EventList) => {
        const chosen = filter.person ? list.person(filter.person) : undefined;
        const found = similarNames(list, typed, SUGGESTIONS).map(({ person }) => person);
        return [...new Set(chosen ? [chosen, ...found] : found)];
      },
      [typed, filter.person],
    ),
  );
  return (
    <Select
      searchable
      clearable
      flex="1 1 14rem"
      label={t('onePerson')}
      placeholder={t('typeName')}
      clearButtonProps={{ 'aria-label': t('clear') }}
      data={people.map(({ id, name, table }) => ({ value: id, label: joined(name, table && say.table(table)) }))}
      filter={({ options }) => options}
      value={filter.person ?? null}
      onSearchChange={setTyped}
      onChange={(person) => onChange({ ...filter, person: person ?? undefined })}
    />
  );
}

export function PrintFilterFields({ filter, onChange }: Props): ReactElement {
  const t = useTexts(printTexts);
  const { term, setup } = useWording();
  const disabled = filter.person !== undefined;
  const choices: [key: 'group' | 'host' | 'table', label: string, options: (ComboboxItem | string)[]][] = [
    ['group', term('property.group'), useFromList(groupsInUse)],
    ['host', term('property.hostId'), [...hostLabels(setup)].map(([value, label]) => ({ value, label }))],
    ['table', term('property.table'), useFromList(tablesOf).map(({ label }) => label)],
  ];
  return (
    <Group align="end">
      <NativeSelect
        label={t('answer')}
        disabled={disabled}
        data={[
          { value: '', label: t('notDeclined') },
          { value: 'confirmed', label: t('confirmedOnly') },
        ]}
        value={filter.rsvp ?? ''}
        onChange={({ target }) => onChange({ ...filter, rsvp: target.value ? 'confirmed' : undefined })}
      />
      {choices.map(
        ([key, label, options]) =>
          options.length > 0 && (
            <NativeSelect
              key={key}
              w="10rem"
              label={label}
              disabled={disabled}
              data={[{ value: '', label: t('any') }, ...options]}
              value={filter[key] ?? ''}
              onChange={({ target }) => onChange({ ...filter, [key]: target.value || undefined })}
            />
          ),
      )}
      <OnePerson filter={filter} onChange={onChange} />
    </Group>
  );
}
