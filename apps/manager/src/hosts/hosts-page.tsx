import { useClient, useEvent, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { countsByHost, exportHostLinks, fold, type EventList, type HostCounts, type Setup } from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { Button, Group, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import { Field } from '../kit/form';
import { PageHeader } from '../kit/page';
import { Empty, Problem } from '../kit/states';
import { Unreachable } from '../links/link-field';
import { AddHosts } from './add-hosts';
import { EditHosts } from './edit-hosts';
import { HostLink } from './host-link';
import { HostsTable } from './hosts-table';
import { SharedGuests } from './shared-guests';
import { useHostLinks } from './use-host-links';

const hostsOn = (list: EventList): { setup: Setup; all: HostCounts[] } => ({
  setup: list.setup,
  all: countsByHost(list),
});

export function HostsPage(): ReactElement {
  const t = useTexts(hostTexts);
  const client = useClient();
  const params = { eventId: useEvent().eventId };
  const { setup, all } = useFromList(hostsOn);
  const hostLinks = useHostLinks();
  const { links, problem, make } = hostLinks;
  const [query, setQuery] = useState('');
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const [isAdding, setAdding] = useState(false);

  const collator = new Intl.Collator(useLanguage(), { numeric: true });
  const rows = all
    .filter(({ host }) => fold(host.name).includes(fold(query.trim())))
    .sort((a, b) => collator.compare(a.host.name, b.host.name));
  const pickedIds = rows.map(({ host }) => host.id).filter((id) => selected.has(id));
  const hosts = all.map(({ host }) => host);
  const unlinkedIds = hosts.map(({ id }) => id).filter((id) => links && !links[id]);
  const edited = hosts.filter(({ id }) => editedIds.includes(id));
  const only = edited.length === 1 ? edited[0] : undefined;
  const onlyLink = only && links?.[only.id];
  const add = !setup.erasure && <Button onClick={() => setAdding(true)}>{t('add')}</Button>;

  return (
    <>
      <PageHeader title={t('title')} hint={t('intro')}>
        {all.length > 0 && (
          <Group gap="xs">
            <DownloadButton
              fileName={`${t('title')} - ${setup.name}.xlsx`}
              fetchFile={() => client.call(exportHostLinks, { params })}
            >
              {t('export')}
            </DownloadButton>
            {add}
          </Group>
        )}
      </PageHeader>
      {all.length === 0 ? (
        <Empty title={t('empty')}>
          {t('emptyHelp')}
          {add}
        </Empty>
      ) : (
        <Stack gap="sm" mt="md">
          <Problem message={problem} />
          {Object.values(links ?? {}).some(({ reachable }) => !reachable) && <Unreachable />}
          <SharedGuests />
          <Group gap="xs">
            <Field
              type="search"
              maw="18rem"
              aria-label={t('search')}
              placeholder={t('search')}
              value={query}
              onChange={setQuery}
            />
            {pickedIds.length > 0 && (
              <Button variant="outline" onClick={() => setEditedIds(pickedIds)}>
                {t('change', { count: pickedIds.length })}
              </Button>
            )}
            {unlinkedIds.length > 1 && (
              <Button variant="default" onClick={() => make(unlinkedIds)}>
                {t('makeLinks', { count: unlinkedIds.length })}
              </Button>
            )}
          </Group>
          {rows.length === 0 ? (
            <Empty title={t('noMatch')} />
          ) : (
            <HostsTable
              rows={rows}
              setup={setup}
              links={hostLinks}
              selected={selected}
              onSelect={setSelected}
              onOpen={({ id }) => setEditedIds([id])}
            />
          )}
        </Stack>
      )}
      {isAdding && <AddHosts setup={setup} onAdded={make} onClose={() => setAdding(false)} />}
      {edited.length > 0 && (
        <EditHosts hosts={edited} setup={setup} onClose={() => setEditedIds([])}>
          {onlyLink && <HostLink host={only} link={onlyLink} />}
        </EditHosts>
      )}
    </>
  );
}
