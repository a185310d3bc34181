import type { shellTexts } from '@guestlist/messages/manager-shell';
import {
  Activity,
  ScrollText,
  Columns3,
  Copy,
  List,
  Armchair,
  FileUp,
  History,
  IdCard,
  MailCheck,
  Settings,
  Share2,
  type LucideIcon,
} from 'lucide-react';
import { lazyPart, type LazyPart } from '../kit/lazy-part';

export type PageName = keyof typeof shellTexts.en.page;

/** An event's pages. The navigation lists them in the order of their titles in `shellTexts.page`. */
// prettier-ignore
export const eventPages: Record<PageName, { icon: LucideIcon; Page: LazyPart }> = {
  rsvp: { icon: MailCheck, Page: lazyPart(async () => (await import('../rsvp/rsvp-page')).RsvpPage) },
  import: { icon: FileUp, Page: lazyPart(async () => (await import('../import/import-page')).ImportPage) },
  seating: { icon: Armchair, Page: lazyPart(async () => (await import('../seating/seating-page')).SeatingPage) },
  staff: { icon: IdCard, Page: lazyPart(async () => (await import('../staff/staff-page')).StaffPage) },
  share: { icon: Share2, Page: lazyPart(async () => (await import('../share/share-page')).SharePage) },
  history: { icon: History, Page: lazyPart(async () => (await import('../history/history-page')).HistoryPage) },
  guests: { icon: List, Page: lazyPart(async () => (await import('../guests/guests-page')).GuestsPage) },
  duplicates: { icon: Copy, Page: lazyPart(async () => (await import('../duplicates/duplicates-page')).DuplicatesPage) },
  fields: { icon: Columns3, Page: lazyPart(async () => (await import('../fields/fields-page')).FieldsPage) },
  live: { icon: Activity, Page: lazyPart(async () => (await import('../live/live-page')).LivePage) },
  report: { icon: ScrollText, Page: lazyPart(async () => (await import('../report/report-page')).ReportPage) },
  settings: { icon: Settings, Page: lazyPart(async () => (await import('../events/settings-page')).SettingsPage) },
};
