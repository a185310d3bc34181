import { useEvent, useTexts } from '@guestlist/client/react';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { ActionIcon } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Redo2, Undo2 } from 'lucide-react';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { announce } from '../kit/use-submit';
import { undoStackOf } from './undo-stack';

export const UndoButtons = memo(function UndoButtons(): ReactElement {
  const t = useTexts(guestTexts);
  const stack = undoStackOf(useEvent());
  const steps = useStore(stack.state);
  const go = (direction: 'undo' | 'redo') => (): void => void stack.step(direction).then(announce);
  useHotkeys(
    [
      ['mod+Z', go('undo')],
      ['mod+shift+Z', go('redo')],
      ['mod+Y', go('redo')],
    ],
    ['INPUT', 'TEXTAREA'],
  );
  return (
    <>
      {(['undo', 'redo'] as const).map((direction) => (
        <ActionIcon
          key={direction}
          variant="default"
          size="input-sm"
          aria-label={t(direction)}
          title={t(direction)}
          disabled={steps[direction].length === 0}
          onClick={go(direction)}
        >
          {direction === 'undo' ? <Undo2 size={16} /> : <Redo2 size={16} />}
        </ActionIcon>
      ))}
    </>
  );
});
