import { useTexts } from '@guestlist/client/react';
import type { Field } from '@guestlist/domain';
import { fieldAudience, fieldTexts } from '@guestlist/messages/manager-fields';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Table } from '@mantine/core';
import { ArrowDown, ArrowUp, Lock, Pencil, Trash2, type LucideIcon } from 'lucide-react';
import { memo, type ReactElement } from 'react';
import styles from './fields.module.css';

interface ActionProps {
  icon: LucideIcon;
  label: string;
  /** It stays focusable, so that a field moved to either end keeps the keyboard. */
  isIdle?: boolean;
  onClick: () => void;
}

// A plain button: a long list has 800 of them.
function Action({ icon: Icon, label, isIdle, onClick }: ActionProps): ReactElement {
  return (
    <button type="button" aria-label={label} title={label} aria-disabled={isIdle} onClick={onClick}>
      <Icon size={16} />
    </button>
  );
}

interface Props {
  field: Field;
  place: number;
  isLast: boolean;
  onMove: (fieldId: string, step: number) => void;
  onEdit: (field: Field) => void;
  onDelete: (field: Field) => void;
}

export const FieldRow = memo(function FieldRow({ field, place, isLast, onMove, onEdit, onDelete }: Props) {
  const t = useTexts(fieldTexts);
  const words = useTexts(vocabulary);
  const { id, label } = field;
  return (
    <Table.Tr className={styles.row}>
      <Table.Td className="serif">{place + 1}</Table.Td>
      <Table.Th scope="row" className="serif" fz="md">
        {label}
      </Table.Th>
      <Table.Td title={field.options.join('\n')}>
        {words(`fieldKind.${field.kind}`)} <small>{field.options.join(', ')}</small>
      </Table.Td>
      <Table.Td title={fieldAudience(field, t)}>
        {field.private && <Lock size={14} />} {fieldAudience(field, t)}
      </Table.Td>
      <Table.Td>
        <div className={styles.actions}>
          <Action icon={ArrowUp} label={t('moveUp', { label })} isIdle={place === 0} onClick={() => onMove(id, -1)} />
          <Action icon={ArrowDown} label={t('moveDown', { label })} isIdle={isLast} onClick={() => onMove(id, 1)} />
          <Action icon={Pencil} label={t('editNamed', { label })} onClick={() => onEdit(field)} />
          <Action icon={Trash2} label={t('deleteNamed', { label })} onClick={() => onDelete(field)} />
        </div>
      </Table.Td>
    </Table.Tr>
  );
});
