import { useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { likelyDuplicates, listedIn, type LikelyDuplicate, type NamedPerson } from '@guestlist/domain';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Group, Radio, Table } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { useMemo, useState, type ReactElement } from 'react';
import { guestColumns, type GuestColumn } from '../guests/columns';
import { freshRow } from '../guests/shown-people';
import { useListAt } from '../guests/use-shown-people';
import { Confirm } from '../kit/confirm';
import { PageHeader, Section } from '../kit/page';
import { Empty } from '../kit/states';
import { useSubmit } from '../kit/use-submit';

const GROUPS_AT_A_TIME = 25;
const COMPARED = ['table', 'phone', 'rsvp', 'presence', 'origin'];

function othersWith({ party, person }: NamedPerson): string {
  return listedIn(party)
    .flatMap(({ id, name }) => (id === person.id ? [] : (name ?? '+1')))
    .join(', ');
}

function Candidates({
  group,
  columns,
  onDistinct,
}: {
  group: LikelyDuplicate;
  columns: GuestColumn[];
  onDistinct: () => void;
}): ReactElement {
  const t = useTexts(duplicateTexts);
  const submit = useSubmit();
  const { list } = useEvent().state.getState();
  const people = group.people.map((row) => (list ? freshRow(list, row) : row));
  const [keptId, setKeptId] = useState(people[0]?.person.id ?? '');
  const [merging, setMerging] = useState<NamedPerson>();
  const kept = people.find(({ person }) => person.id === keptId)?.person.name;
  return (
    <Section title={`${t(`reason.${group.reason}`)}: ${people[0]?.person.name ?? ''}`}>
      <Table layout="fixed">
        <Table.Thead>
          <Table.Tr>
            {[t('keep'), t('party'), ...columns.map(({ label }) => label)].map((label, place) => (
              <Table.Th key={label} className="caps" w={place < 2 ? '19%' : undefined}>
                {label}
              </Table.Th>
            ))}
            <Table.Td />
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {people.map((row) => (
            <Table.Tr key={row.person.id}>
              <Table.Td>
                <Radio
                  name={group.key}
                  label={row.person.name}
                  checked={row.person.id === keptId}
                  onChange={() => setKeptId(row.person.id)}
                />
              </Table.Td>
              <Table.Td c="dimmed">{othersWith(row)}</Table.Td>
              {columns.map((column) => (
                <Table.Td key={column.key}>{column.text(row)}</Table.Td>
              ))}
              <Table.Td ta="end">
                {row.person.id !== keptId && (
                  <Button size="compact-sm" variant="outline" onClick={() => setMerging(row)}>
                    {t('merge')}
                  </Button>
                )}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <Group mt="xs">
        <Button size="compact-sm" variant="subtle" onClick={onDistinct}>
          {t('distinct')}
        </Button>
      </Group>
      {merging && (
        <Confirm
          title={t('mergeTitle', { merged: merging.person.name, kept })}
          action={t('merge')}
          onConfirm={() => submit([{ kind: 'people.merge', keptId, mergedId: merging.person.id }], t('merged'))}
          onClose={() => setMerging(undefined)}
        >
          {t('mergeWarning')}
        </Confirm>
      )}
    </Section>
  );
}

export function DuplicatesPage(): ReactElement {
  const t = useTexts(duplicateTexts);
  const title = useTexts(shellTexts)('page.duplicates');
  const language = useLanguage();
  const { eventId } = useEvent();
  const setup = useEventState((state) => state.setup);
  const current = useListAt(({ members }) => members);
  const found = useMemo(() => likelyDuplicates(current.list), [current]);
  const columns = useMemo(
    () => (setup ? guestColumns(setup, language).filter(({ key }) => COMPARED.includes(key)) : []),
    [setup, language],
  );
  const [distinct, setDistinct] = useLocalStorage<string[]>({ key: `distinct/${eventId}`, defaultValue: [] });
  const [shown, setShown] = useState(GROUPS_AT_A_TIME);
  const groups = found.filter(({ key }) => !distinct.includes(key));
  return (
    <div>
      <PageHeader title={title} hint={t('hint')}>
        {groups.length < found.length && (
          <Button variant="subtle" onClick={() => setDistinct([])}>
            {t('showDismissed', { count: found.length - groups.length })}
          </Button>
        )}
      </PageHeader>
      {groups.length === 0 && <Empty title={t('none')} />}
      {groups.slice(0, shown).map((group) => (
        <Candidates
          key={group.key}
          group={group}
          columns={columns}
          onDistinct={() => setDistinct([...distinct, group.key])}
        />
      ))}
      {groups.length > shown && (
        <Button variant="default" onClick={() => setShown(shown + GROUPS_AT_A_TIME)}>
          {t('more', { count: groups.length - shown })}
        </Button>
      )}
    </div>
  );
}
