import { notifications } from '@mantine/notifications';

/** At the right, clear of the buttons of forms. */
export function toast(message: string): void {
  notifications.show({ message, color: 'green', position: 'bottom-right' });
}
