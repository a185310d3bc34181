import type { Feedback } from '@guestlist/client/react';
import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';

const UNDOABLE_MS = 10_000;

let lastToast: string | undefined;

function hideToast(): void {
  if (lastToast !== undefined) notifications.hide(lastToast);
}

/** Says that something was done. It takes the place of the last one, so that quick work piles up none, and lets clicks through. */
export const toast: Feedback['done'] = (text, undo) => {
  hideToast();
  const message = undo ? (
    <Group justify="space-between" wrap="nowrap" gap="xs">
      <span>{text}</span>
      <Button
        variant="subtle"
        size="compact-sm"
        flex="none"
        style={{ pointerEvents: 'auto' }}
        onClick={() => {
          hideToast();
          undo.run();
        }}
      >
        {undo.label}
      </Button>
    </Group>
  ) : (
    text
  );
  lastToast = notifications.show({
    message,
    color: 'green',
    autoClose: undo && UNDOABLE_MS,
    withCloseButton: false,
    style: { pointerEvents: 'none' },
  });
};

/** Says why something was not done, until it is dismissed. */
export function complain(message: string): void {
  notifications.show({ id: message, message, color: 'red', autoClose: false });
}

export const feedback: Feedback = { done: toast, failed: complain };
