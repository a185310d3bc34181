import { useTexts, useUndoRedo } from '@guestlist/client/react';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { ActionIcon } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Redo2, Undo2 } from 'lucide-react';
import { memo, type ReactElement } from 'react';

export const UndoButtons = memo(function UndoButtons(): ReactElement {
  const t = useTexts(guestTexts);
  const { can, go } = useUndoRedo();
  useHotkeys(
    [
      ['mod+Z', () => go('undo')],
      ['mod+shift+Z', () => go('redo')],
      ['mod+Y', () => go('redo')],
    ],
    ['INPUT', 'TEXTAREA'],
  );
  return (
    <>
      {(['undo', 'redo'] as const).map((direction) => (
        <ActionIcon
          key={direction}
          data-repeats
          variant="default"
          size="input-sm"
          aria-label={t(direction)}
          title={t(direction)}
          disabled={!can(direction)}
          onClick={() => go(direction)}
        >
          {direction === 'undo' ? <Undo2 size={16} /> : <Redo2 size={16} />}
        </ActionIcon>
      ))}
    </>
  );
});
