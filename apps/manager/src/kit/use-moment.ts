import { useLanguage } from '@guestlist/client/react';

/** Words a moment that belongs to no event, and so is in the browser's own time zone. */
export function useMoment(): (at: number) => string {
  const format = new Intl.DateTimeFormat(useLanguage(), { dateStyle: 'medium', timeStyle: 'short' });
  return (at) => format.format(at);
}
