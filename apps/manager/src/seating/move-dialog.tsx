import { useTexts } from '@guestlist/client/react';
import { limits, tableKey, type TableUsage } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Field, FormDialog } from '../kit/form';
import { Help } from '../kit/lines';
import type { Moving } from './moving';
import { freeSeats } from './seating-plan';
import { useSwaps } from './use-moves';

const SUGGESTIONS = 8;

interface MoveDialogProps {
  moving: Moving;
  tables: TableUsage[];
  onMove: (table: string | undefined) => void;
  onSwap: (other: Moving) => void;
  onClose: () => void;
}

export function MoveDialog({ moving, tables, onMove, onSwap, onClose }: MoveDialogProps): ReactElement {
  const t = useTexts(seatingTexts);
  const word = useTexts(vocabulary);
  const [typed, setTyped] = useState('');
  const [isBlank, setBlank] = useState(false);
  const [key, from] = [tableKey(typed), tableKey(moving.table ?? '')];
  const chosen = tables.find((table) => table.key === key);
  const swaps = useSwaps(moving, chosen);
  const size = moving.personIds.length;
  const roomy = tables.filter((table) => table.key !== from && (freeSeats(table) ?? 0) >= size).slice(0, SUGGESTIONS);

  function forecast(): string | undefined {
    if (!chosen) return key ? t('newTable') : undefined;
    const free = freeSeats(chosen);
    if (free === undefined) return undefined;
    return free < 0 ? t('over', { count: -free }) : t('free', { count: free });
  }

  return (
    <FormDialog
      title={t('moveParty', { who: moving.who })}
      action={t('move')}
      draft={null}
      otherAction={
        moving.table !== undefined && (
          <Button variant="default" onClick={() => onMove(undefined)}>
            {t('unseat')}
          </Button>
        )
      }
      onSubmit={() => (key ? onMove(chosen?.label ?? typed) : setBlank(true))}
      onClose={onClose}
    >
      <Field
        data-autofocus
        label={t('toTable')}
        maxLength={limits.tableLength}
        description={forecast()}
        error={isBlank && !key ? t('nameNeeded') : undefined}
        value={typed}
        onChange={setTyped}
      />
      {swaps.length > 0 && (
        <Group gap="xs" w="100%">
          {swaps.map((other) => (
            <Button variant="default" key={other.personIds[0]} onClick={() => onSwap(other)}>
              {t('swapWith', { who: other.who })}
            </Button>
          ))}
        </Group>
      )}
      {roomy.length > 0 && (
        <>
          <Help>{t('withRoom')}</Help>
          <Group align="end" gap="xs" w="100%">
            {roomy.map((table) => (
              <Button variant="default" key={table.key} onClick={() => onMove(table.label)}>
                {word('tableNumber', { table: table.label })} · {t('free', { count: freeSeats(table) })}
              </Button>
            ))}
          </Group>
        </>
      )}
    </FormDialog>
  );
}
