import { useWording } from '@guestlist/client/react';
import { fold } from '@guestlist/domain';
import { cellText, type Section } from '@guestlist/messages/documents';
import { Table, Text } from '@mantine/core';
import { useMemo, type ReactElement } from 'react';
import styles from './report.module.css';
import { useShowMore } from '../kit/use-show-more';

export function SectionTable({ section, filter = '' }: { section: Section; filter?: string }): ReactElement {
  const { t, language } = useWording();
  const all = useMemo(() => section.rows(), [section]);
  const wanted = fold(filter.trim());
  const rows = wanted
    ? all.filter(({ cells }) => cells.some((cell) => typeof cell === 'string' && fold(cell).includes(wanted)))
    : all;
  const { shown, more } = useShowMore(rows.length, 100);
  const { columns, chief = columns.length - 1 } = section;
  if (rows.length === 0) return <Text c="dimmed">{t('nothing')}</Text>;
  return (
    <>
      <Table className={styles.table} aria-label={section.title}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ label, numeric }, column) => (
              <Table.Th key={column} className="caps" data-numeric={numeric}>
                {label}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice(0, shown).map(({ cells, style }, row) => (
            <Table.Tr key={row} data-style={style}>
              {cells.map((cell, column) => (
                <Table.Td
                  key={column}
                  data-label={columns[column]?.label}
                  data-numeric={columns[column]?.numeric}
                  data-time={columns[column]?.time}
                  data-chief={column === chief || undefined}
                >
                  {cellText(cell, language)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {more}
    </>
  );
}
