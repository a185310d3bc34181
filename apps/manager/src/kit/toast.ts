import { notifications } from '@mantine/notifications';

let lastToast: string | undefined;

/** Says that something was done. It takes the place of the last one, so that quick work piles up none, and lets clicks through. */
export function toast(message: string): void {
  if (lastToast !== undefined) notifications.hide(lastToast);
  lastToast = notifications.show({ message, color: 'green', withCloseButton: false, style: { pointerEvents: 'none' } });
}

/** Says why something was not done, until it is dismissed. */
export function complain(message: string): void {
  notifications.show({ id: message, message, color: 'red', autoClose: false });
}
