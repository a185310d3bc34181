import { useTexts } from '@guestlist/client/react';
import type { NamedPerson } from '@guestlist/domain';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Table } from '@mantine/core';
import type { ReactElement } from 'react';
import styles from './duplicates.module.css';
import { columns, useParticulars } from './use-particulars';

interface Props {
  people: readonly NamedPerson[];
  onKeep: (personId: string) => void;
}

export function PeopleTable({ people, onKeep }: Props): ReactElement {
  const t = useTexts(duplicateTexts);
  const words = useTexts(vocabulary);
  const { labelOf, describe } = useParticulars();
  return (
    <Table.ScrollContainer minWidth={1040} type="native">
      <Table layout="fixed" className={styles.people}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th className="caps" w="30%">
              {words('property.name')}
            </Table.Th>
            {columns.map((column) => (
              <Table.Th key={column} className="caps" w={column === 'phone' ? '11rem' : undefined}>
                {labelOf(column)}
              </Table.Th>
            ))}
            <Table.Td w="9rem" />
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {people.map((who) => {
            const said = describe(who);
            return (
              <Table.Tr key={who.person.id}>
                <Table.Th scope="row">
                  <span className="serif">{said.name}</span> <small>{said.company}</small>
                </Table.Th>
                {columns.map((column) => (
                  <Table.Td key={column}>{said[column] ?? '—'}</Table.Td>
                ))}
                <Table.Td ta="end">
                  <Button
                    variant="default"
                    size="compact-sm"
                    aria-label={t('keepNamed', { name: said.name })}
                    onClick={() => onKeep(who.person.id)}
                  >
                    {t('keep')}
                  </Button>
                </Table.Td>
              </Table.Tr>
            );
          })}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
