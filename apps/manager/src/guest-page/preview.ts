import type { GuestPage } from '@guestlist/domain';
import { withAnswers } from './people';
import { showPage } from './show-page';

/** In the manager's frame the page is handed over whole and has no secret, so what is answered there goes nowhere. */
export function showPreviews(): void {
  addEventListener('message', ({ origin, source, data }: MessageEvent<{ preview?: GuestPage } | null>) => {
    if (origin !== location.origin || source !== parent || !data?.preview) return;
    let page: GuestPage = { ...data.preview, calendarPath: location.hash };
    showPage(page, (people) => Promise.resolve((page = withAnswers(page, people))));
  });
}
