import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { fold, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Table, TextInput, VisuallyHidden } from '@mantine/core';
import { Plus, Search } from 'lucide-react';
import { useCallback, useState, type ReactElement } from 'react';
import { PageHeader } from '../kit/page';
import { Empty } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { DeleteField } from './delete-field';
import { EmailOffers } from './email-offer';
import { FieldDialog } from './field-dialog';
import { FieldRow } from './field-row';

/** From this many fields, finding one by name is quicker than by eye. */
const MANY = 10;

export function FieldsPage(): ReactElement {
  const t = useTexts(fieldTexts);
  const event = useEvent();
  const submit = useSubmit();
  const fields = useEventState((state) => state.setup?.fields) ?? [];
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<Field | 'new'>();
  const [deleting, setDeleting] = useState<Field>();
  const wanted = fold(query.trim());
  const shown = [...fields.entries()].filter(([, { label }]) => fold(label).includes(wanted));

  const move = useCallback(
    (fieldId: string, step: number) => {
      const current = event.state.getState().setup?.fields ?? [];
      const position = current.findIndex(({ id }) => id === fieldId) + step;
      if (current[position]) void submit([{ kind: 'field.edit', fieldId, changes: {}, position }], null);
    },
    [event, submit],
  );

  return (
    <>
      <PageHeader title={useTexts(shellTexts)('page.fields')} hint={t('hint')}>
        {(fields.length >= MANY || query !== '') && (
          <TextInput
            type="search"
            aria-label={t('find')}
            placeholder={t('find')}
            leftSection={<Search size={16} />}
            value={query}
            onChange={({ target }) => setQuery(target.value)}
          />
        )}
        <Button leftSection={<Plus size={16} />} onClick={() => setEditing('new')}>
          {t('add')}
        </Button>
      </PageHeader>
      <EmailOffers />
      {fields.length === 0 && <Empty title={t('empty')}>{t('emptyHint')}</Empty>}
      {fields.length > 0 && shown.length === 0 && <Empty title={t('noneFound')} />}
      {shown.length > 0 && (
        <Table.ScrollContainer minWidth={800} type="native" flex="none">
          <Table layout="fixed" highlightOnHover verticalSpacing={4}>
            <Table.Thead>
              <Table.Tr>
                <Table.Th className="caps" w="5.5rem">
                  {t('position')}
                </Table.Th>
                <Table.Th className="caps">{t('name')}</Table.Th>
                <Table.Th className="caps">{t('kind')}</Table.Th>
                <Table.Th className="caps" w="19rem">
                  {t('seenBy')}
                </Table.Th>
                <Table.Th w="10rem" pos="relative">
                  <VisuallyHidden>{t('actions')}</VisuallyHidden>
                </Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {shown.map(([place, field]) => (
                <FieldRow
                  key={field.id}
                  field={field}
                  place={place}
                  isLast={place === fields.length - 1}
                  onMove={move}
                  onEdit={setEditing}
                  onDelete={setDeleting}
                />
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      )}
      {editing && (
        <FieldDialog
          field={editing === 'new' ? undefined : (fields.find(({ id }) => id === editing.id) ?? editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {deleting && <DeleteField field={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
