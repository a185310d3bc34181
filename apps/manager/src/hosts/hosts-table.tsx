import { useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import { zoneIfKnown, type Host, type HostCounts, type Setup } from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Checkbox, Table, UnstyledButton } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { useShowMore } from '../kit/use-show-more';
import { LinkSending } from './host-link';
import styles from './hosts.module.css';
import type { HostLinks } from './use-host-links';

const ROWS_AT_FIRST = 60;
type Figure = 'quota' | 'named' | 'confirmed' | 'free' | 'arrived';

const figureOf = (row: HostCounts, figure: Figure): number | undefined =>
  figure === 'quota' ? row.host.quota : row[figure];

interface Props {
  rows: HostCounts[];
  setup: Setup;
  links: HostLinks;
  selected: ReadonlySet<string>;
  onSelect: (hostIds: ReadonlySet<string>) => void;
  onOpen: (host: Host) => void;
}

export function HostsTable({
  rows,
  setup,
  links: { links, editedAt, make },
  selected,
  onSelect,
  onOpen,
}: Props): ReactElement {
  const t = useTexts(hostTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const { eventId } = useEvent();
  const { shown, more } = useShowMore(rows.length, ROWS_AT_FIRST);
  const figures: Figure[] = ['quota', 'named', 'confirmed', 'free'];
  if (rows.some(({ arrived }) => arrived > 0)) figures.push('arrived');
  const timeZone = zoneIfKnown(setup.timeZone);
  const clock = new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  const toggle = (id: string): void =>
    onSelect(new Set(selected.has(id) ? [...selected].filter((each) => each !== id) : [...selected, id]));

  function cell(row: HostCounts, figure: Figure): ReactNode {
    const { host, taken, named } = row;
    const count = figureOf(row, figure);
    if (count === undefined) return '–';
    if (count < 0) return <b className={styles.over}>{t('over', { count: -count })}</b>;
    if (figure !== 'named') return count.toLocaleString(language);
    return (
      <>
        <Link href={`/events/${eventId}/guests?host=${host.id}`} title={t('guestsOf', { name: host.name })}>
          {count.toLocaleString(language)}
        </Link>
        {taken > named && <small>{t('unnamed', { count: taken - named })}</small>}
      </>
    );
  }

  function line(row: HostCounts): ReactElement {
    const { host } = row;
    const [link, edited] = [links?.[host.id], editedAt?.[host.id]];
    const asides = [host.closesAt && t('until', { when: clock.format(host.closesAt) }), host.seesArrivals && t('live')];
    return (
      <Table.Tr key={host.id}>
        <Table.Td>
          <Checkbox
            aria-label={t('select', { name: host.name })}
            checked={selected.has(host.id)}
            onChange={() => toggle(host.id)}
          />
        </Table.Td>
        <Table.Td className={styles.name}>
          <UnstyledButton onClick={() => onOpen(host)}>{host.name}</UnstyledButton>
          <small>{asides.filter(Boolean).join(' · ')}</small>
        </Table.Td>
        {figures.map((figure) => (
          <Table.Td key={figure} data-label={t(figure)} data-numeric>
            {cell(row, figure)}
          </Table.Td>
        ))}
        <Table.Td data-label={t('lastEdit')} className={styles.wide}>
          {edited ? clock.format(edited) : editedAt && <small>{t('never')}</small>}
        </Table.Td>
        <Table.Td className={styles.wide}>
          {link && (
            <LinkSending
              counts={row}
              setup={setup}
              link={link}
              hasEdited={edited !== undefined}
              onShowLink={() => onOpen(host)}
            />
          )}
          {links && !link && (
            <Button variant="subtle" size="compact-sm" onClick={() => make([host.id])}>
              {t('makeLink')}
            </Button>
          )}
        </Table.Td>
      </Table.Tr>
    );
  }

  return (
    <>
      <Table className={styles.table} aria-label={t('title')}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={1}>
              <Checkbox
                aria-label={t('selectAll')}
                checked={rows.every(({ host }) => selected.has(host.id))}
                onChange={({ target }) => onSelect(new Set(target.checked ? rows.map(({ host }) => host.id) : []))}
              />
            </Table.Th>
            <Table.Th className="caps">{word('property.hostId')}</Table.Th>
            {figures.map((figure) => (
              <Table.Th key={figure} className="caps" data-numeric>
                {t(figure)}
              </Table.Th>
            ))}
            <Table.Th className={`caps ${styles.wide}`}>{t('lastEdit')}</Table.Th>
            <Table.Th className={`caps ${styles.wide}`}>{t('link')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>{rows.slice(0, shown).map(line)}</Table.Tbody>
        <Table.Tfoot>
          <Table.Tr>
            <Table.Td />
            <Table.Td className={styles.name}>{t('hosts', { count: rows.length })}</Table.Td>
            {figures.map((figure) => (
              <Table.Td key={figure} data-label={t(figure)} data-numeric>
                {rows.reduce((sum, row) => sum + Math.max(figureOf(row, figure) ?? 0, 0), 0).toLocaleString(language)}
              </Table.Td>
            ))}
            <Table.Td colSpan={2} />
          </Table.Tr>
        </Table.Tfoot>
      </Table>
      {more}
    </>
  );
}
